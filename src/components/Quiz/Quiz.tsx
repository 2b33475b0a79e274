import type { ReactElement } from 'react';
import ChangeAnnouncer from '@/components/ChangeAnnouncer/ChangeAnnouncer';
import { useQuiz } from '@/stores/quiz';
import { spokenOutcome } from '@/text/quiz';
import QuizPlay from './QuizPlay';
import QuizResult from './QuizResult';
import QuizStart from './QuizStart';

export default function Quiz(): ReactElement {
    const { session, beatBest } = useQuiz();
    const view = session.state === 'idle' || session.state === 'finished' ? session.state : 'play';
    return (
        <>
            {view === 'idle' && <QuizStart />}
            {view === 'play' && <QuizPlay session={session} />}
            {view === 'finished' && <QuizResult score={session.score} beatBest={beatBest} />}

            <ChangeAnnouncer message={spokenOutcome(session)} />
        </>
    );
}
