import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import PillButton from '@/components/Button/PillButton';
import Screen from '@/components/Screen/Screen';
import { startQuiz } from '@/stores/quiz';
import { resetBestScore, useSettings } from '@/stores/settings';
import { bestScoreText } from '@/text/quiz';
import { layout, typography } from '@/tokens';
import Confirmation from './Confirmation';
import FocusOnArrival from './FocusOnArrival';

export default function QuizStart(): ReactElement {
    const best = useSettings(({ settings }) => settings.quizBest);
    const [isConfirming, setConfirming] = useState(false);
    return (
        <>
            <Screen title="Quiz">
                <FocusOnArrival style={[layout.card, layout.notice]}>
                    <Text style={[typography.body, layout.centredText]}>
                        Name the phase of ten moons.
                    </Text>
                    <Text style={typography.title}>{bestScoreText(best)}</Text>
                </FocusOnArrival>
                <PillButton text="Start" onPress={startQuiz} />
                <PillButton quiet text="Reset best score" onPress={() => setConfirming(true)} />
            </Screen>
            <Confirmation
                visible={isConfirming}
                question="Reset your best score?"
                consequence="This cannot be undone."
                answers={[{ text: 'Reset', onChoose: resetBestScore }]}
                onClose={() => setConfirming(false)}
            />
        </>
    );
}
