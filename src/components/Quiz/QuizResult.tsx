import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { ROUND_COUNT } from '@/quiz/rules';
import FocusOnArrival from './FocusOnArrival';
import Notice from '@/components/Notice/Notice';
import PillButton from '@/components/Button/PillButton';
import Screen from '@/components/Screen/Screen';
import { leaveQuiz, startQuiz } from '@/stores/quiz';
import { useSettings } from '@/stores/settings';
import { bestScoreText } from '@/text/quiz';
import { typography } from '@/tokens';
import { styles } from './QuizResult.styles';

interface QuizResultProps {
    score: number;
    beatBest: boolean;
}

export default function QuizResult({ score, beatBest }: QuizResultProps): ReactElement {
    const best = useSettings(({ settings }) => settings.quizBest);
    return (
        <Screen title="Quiz">
            <FocusOnArrival>
                <Notice>
                    <Text style={typography.note}>Your score</Text>
                    <Text style={typography.figure}>{`${score}/${ROUND_COUNT}`}</Text>
                    {beatBest && <Text style={[typography.title, styles.newBest]}>New best!</Text>}
                    <Text style={typography.body}>{bestScoreText(best)}</Text>
                </Notice>
            </FocusOnArrival>
            <PillButton text="Play again" onPress={startQuiz} />
            <PillButton quiet text="Done" onPress={leaveQuiz} />
        </Screen>
    );
}
