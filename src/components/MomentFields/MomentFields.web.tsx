import { type ReactElement, useState } from 'react';
import type { LocalFields } from '@/calendar/localTime';
import MomentForm, { type MomentFieldsProps } from './MomentForm';
import MomentInput from './MomentInput';

/** The pickers' library draws nothing in a browser, whose own fields can also be typed into. */
export default function MomentFields({ fields, change, ...rest }: MomentFieldsProps): ReactElement {
    // Typing stays here until it is finished, so that the prediction does not follow each key.
    const [typed, setTyped] = useState<LocalFields | null>(null);

    function choose(part: keyof LocalFields, text: string, isStepDown?: boolean): void {
        setTyped(null);
        change(part, text, isStepDown);
    }

    return (
        <MomentForm
            {...rest}
            fields={fields}
            change={choose}
            prompt={typed ? 'Press Enter when you have finished typing' : undefined}
            renderField={(field) => (
                <MomentInput
                    {...field}
                    fields={typed ?? fields}
                    onStepDown={(text) => choose(field.part, text, true)}
                    onType={(text) => setTyped({ ...fields, [field.part]: text })}
                    onFinish={() => typed && choose(field.part, typed[field.part])}
                />
            )}
        />
    );
}
