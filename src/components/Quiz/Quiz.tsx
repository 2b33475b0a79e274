import type { ReactElement } from 'react';
import ChangeAnnouncer from '@/components/ChangeAnnouncer/ChangeAnnouncer';
import { useQuiz } from '@/stores/quiz';
import { spokenOutcome } from '@/text/quiz';
import QuizPlay from './QuizPlay';
import QuizResult from './QuizResult';
import QuizStart from './QuizStart';

export default function Quiz(): ReactElement {
    const { session, beatBest } = useQuiz();
    const { state } = session;
    return (
        <>
            {state === 'idle' && <QuizStart />}
            {(state === 'answering' || state === 'revealing') && <QuizPlay session={session} />}
            {state === 'finished' && <QuizResult score={session.score} beatBest={beatBest} />}
            <ChangeAnnouncer message={spokenOutcome(session)} />
        </>
    );
}
