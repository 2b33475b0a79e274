import { type ReactElement, useRef, useState } from 'react';
import { Text, type View } from 'react-native';
import PillButton from '@/components/Button/PillButton';
import Screen from '@/components/Screen/Screen';
import { moveFocusTo } from '@/services/focus';
import { startQuiz } from '@/stores/quiz';
import { resetBestScore, useSettings } from '@/stores/settings';
import { bestScoreText } from '@/text/quiz';
import { layout, typography } from '@/tokens';
import Confirmation from './Confirmation';
import FocusOnArrival from './FocusOnArrival';

export default function QuizStart(): ReactElement {
    const best = useSettings(({ settings }) => settings.quizBest);
    const [isConfirming, setConfirming] = useState(false);
    const startRef = useRef<View>(null);
    return (
        <>
            <Screen title="Quiz">
                <FocusOnArrival style={[layout.card, layout.notice]}>
                    <Text style={[typography.body, layout.centredText]}>
                        Name the phase of ten moons.
                    </Text>
                    <Text style={typography.title}>{bestScoreText(best)}</Text>
                </FocusOnArrival>
                <PillButton ref={startRef} text="Start" onPress={startQuiz} />
                <PillButton
                    quiet
                    text="Reset best score"
                    disabled={best === null}
                    onPress={() => setConfirming(true)}
                />
            </Screen>
            <Confirmation
                visible={isConfirming}
                question="Reset your best score?"
                consequence="This cannot be undone."
                answers={[{ text: 'Reset', onChoose: resetBestScore }]}
                // A reset disables the button that the focus would go back to.
                onHidden={() => best === null && moveFocusTo(startRef)}
                onClose={() => setConfirming(false)}
            />
        </>
    );
}
