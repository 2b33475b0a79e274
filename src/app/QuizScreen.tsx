import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Quiz from '@/components/Quiz/Quiz';
import { dismissResult } from '@/stores/quiz';

// On leaving, not on coming back: a result that arrived while away has not been seen yet.
const dismissOnLeaving = (): (() => void) => dismissResult;

export default function QuizScreen(): ReactElement {
    useFocusEffect(dismissOnLeaving);
    return <Quiz />;
}
