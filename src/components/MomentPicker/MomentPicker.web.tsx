import type { CSSProperties, ReactElement } from 'react';
import { localFieldsOf } from '@/almanac/localTime';
import { colors, radii, sizes, spacing } from '@/tokens';
import type { MomentPickerProps } from './MomentPicker.types';
import { pickerLimits } from './pickerOptions';
import { useTyping } from './useTyping';

const FIELD: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: sizes.target,
    padding: `0 ${spacing.gap}px`,
    border: 0,
    borderRadius: radii.field,
    background: colors.card,
    color: colors.text,
    // Any smaller, and Safari on a phone zooms in on the field.
    font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export default function MomentPicker(props: MomentPickerProps): ReactElement {
    const { part, label, fields, reading, onChange } = props;
    const { minimumDate, maximumDate } = pickerLimits(part, reading);
    const typing = useTyping();

    function finishTyping(): void {
        if (typing.finish()) {
            onChange(part, fields[part], 'done');
        }
    }

    return (
        <input
            type={part}
            aria-label={label}
            value={fields[part]}
            min={minimumDate && localFieldsOf(minimumDate, reading.zone).date}
            max={maximumDate && localFieldsOf(maximumDate, reading.zone).date}
            onKeyDown={(event) =>
                event.key === 'Enter' ? finishTyping() : typing.onKeyDown(event)
            }
            onChange={(event) => onChange(part, event.target.value, typing.takeStage())}
            onBlur={finishTyping}
            style={FIELD}
        />
    );
}
