import type { ReactElement, RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { moveFocusTo } from '@/services/focus';
import RoundButton from './RoundButton';

interface StepButtonProps {
    step: -1 | 1;
    /** What it steps through, such as "day". */
    unit: string;
    /** Whether there is anything so many steps from here. */
    canStep: (steps: number) => boolean;
    onStep: (step: number) => void;
    /** Takes the focus at the limit, where the arrow is disabled and would drop it. */
    focusAtLimit: RefObject<HostInstance | null>;
    quiet?: boolean;
}

export default function StepButton({
    step,
    unit,
    canStep,
    onStep,
    focusAtLimit,
    quiet,
}: StepButtonProps): ReactElement {
    const isLastStep = !canStep(2 * step);

    function press(): void {
        onStep(step);
        if (isLastStep) {
            moveFocusTo(focusAtLimit);
        }
    }

    return (
        <RoundButton
            repeatable
            quiet={quiet}
            icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
            label={`${step < 0 ? 'Previous' : 'Next'} ${unit}`}
            disabled={!canStep(step)}
            onPress={press}
        />
    );
}
