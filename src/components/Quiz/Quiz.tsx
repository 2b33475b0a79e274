import type { ReactElement } from 'react';
import ChangeAnnouncer from '@/components/ChangeAnnouncer/ChangeAnnouncer';
import DoubleTapGuard from '@/components/DoubleTapGuard/DoubleTapGuard';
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
            {/* One view's buttons lie where the last one's were. */}
            <DoubleTapGuard key={view} />
            <ChangeAnnouncer message={spokenOutcome(session)} />
        </>
    );
}
