import { type ReactElement, useEffect, useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { standardAngleOf } from '@/almanac/phaseNames';
import PillButton from '@/components/Button/PillButton';
import SpokenDisc from '@/components/MoonDisc/SpokenDisc';
import Screen from '@/components/Screen/Screen';
import { clamp } from '@/maths';
import { ROUND_COUNT } from '@/quiz/rules';
import { answerRound, endReveal, leaveQuiz, startQuiz } from '@/stores/quiz';
import { layout, typography } from '@/tokens';
import type { QuizSession } from '@/types/quiz';
import Confirmation from './Confirmation';
import FocusOnArrival from './FocusOnArrival';
import { styles } from './Quiz.styles';
import QuizOption from './QuizOption';

interface QuizPlayProps {
    session: QuizSession;
}

const REVEAL_MS = 1000;

/** What everything but the disc needs of the height between the system's bars. */
const HEIGHT_AROUND_DISC = 420;

export default function QuizPlay({ session }: QuizPlayProps): ReactElement {
    const { height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const [isConfirming, setConfirming] = useState(false);
    const round = session.rounds[session.current];

    // The timer belongs to one reveal, so it never fires into a new session or behind the dialog.
    useEffect(() => {
        if (session.state === 'revealing' && !isConfirming) {
            const timer = setTimeout(endReveal, REVEAL_MS);
            return () => clearTimeout(timer);
        }
    }, [session, isConfirming]);

    return (
        <>
            <Screen
                title="Quiz"
                actions={<PillButton quiet text="New quiz" onPress={() => setConfirming(true)} />}
            >
                <FocusOnArrival key={round.index} testID="quiz-question" style={styles.question}>
                    <View style={[layout.spread, styles.progress]}>
                        <Text
                            style={typography.strong}
                        >{`Round ${round.index}/${ROUND_COUNT}`}</Text>
                        <Text style={typography.body}>{`Score: ${session.score}`}</Text>
                    </View>
                    <SpokenDisc
                        phaseAngleDeg={standardAngleOf(round.target)}
                        hemisphere="Northern"
                        size={Math.round(
                            clamp(height - top - bottom - HEIGHT_AROUND_DISC, 72, 240),
                        )}
                    />
                    <Text style={[typography.note, layout.centredText]}>
                        as seen from the Northern Hemisphere
                    </Text>
                </FocusOnArrival>
                {/* Each round has buttons of its own, so a press cannot carry over into the next. */}
                <View key={`options ${round.index}`} style={styles.options}>
                    {round.options.map((name) => (
                        <QuizOption key={name} name={name} round={round} onChoose={answerRound} />
                    ))}
                </View>
            </Screen>
            <Confirmation
                visible={isConfirming}
                question="Start a new quiz?"
                consequence="This one ends, and its score will not count."
                answers={[
                    { text: 'End quiz', onChoose: leaveQuiz },
                    { text: 'Start again', onChoose: startQuiz },
                ]}
                onClose={() => setConfirming(false)}
            />
        </>
    );
}
