import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import ChangeAnnouncer from '@/components/ChangeAnnouncer/ChangeAnnouncer';
import QuizPlay from '@/components/Quiz/QuizPlay';
import QuizResult from '@/components/Quiz/QuizResult';
import QuizStart from '@/components/Quiz/QuizStart';
import { dismissResult, useQuiz } from '@/stores/quiz';
import { spokenOutcome } from '@/text/quiz';

export default function QuizScreen(): ReactElement {
    const { session, beatBest } = useQuiz();

    // On leaving, not on coming back: a result that arrived while away has not been seen yet.
    useFocusEffect(useCallback(() => dismissResult, []));

    return (
        <>
            {session.state === 'idle' ? (
                <QuizStart />
            ) : session.state === 'finished' ? (
                <QuizResult score={session.score} beatBest={beatBest} />
            ) : (
                <QuizPlay session={session} />
            )}
            <ChangeAnnouncer message={spokenOutcome(session)} />
        </>
    );
}
