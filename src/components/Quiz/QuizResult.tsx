import type { ReactElement } from 'react';
import { Text } from 'react-native';
import PillButton from '@/components/Button/PillButton';
import Screen from '@/components/Screen/Screen';
import { ROUND_COUNT } from '@/quiz/rules';
import { leaveQuiz, startQuiz } from '@/stores/quiz';
import { useSettings } from '@/stores/settings';
import { bestScoreText } from '@/text/quiz';
import { layout, typography } from '@/tokens';
import FocusOnArrival from './FocusOnArrival';
import { styles } from './Quiz.styles';

interface QuizResultProps {
    score: number;
    beatBest: boolean;
}

export default function QuizResult({ score, beatBest }: QuizResultProps): ReactElement {
    const best = useSettings(({ settings }) => settings.quizBest);
    return (
        <Screen title="Quiz">
            <FocusOnArrival style={[layout.card, layout.notice]}>
                <Text style={typography.note}>Your score</Text>
                <Text style={typography.figure}>{`${score}/${ROUND_COUNT}`}</Text>
                {/* Saving can find a higher score in a file that was unreadable until now. */}
                {beatBest && best === score && (
                    <Text style={[typography.title, styles.newBest]}>New best!</Text>
                )}
                <Text style={typography.body}>{bestScoreText(best)}</Text>
            </FocusOnArrival>
            <PillButton text="Play again" onPress={startQuiz} />
            <PillButton quiet text="Done" onPress={leaveQuiz} />
        </Screen>
    );
}
