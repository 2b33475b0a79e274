import { type CSSProperties, type KeyboardEvent, type ReactElement, useRef } from 'react';
import { localFieldsOf } from '@/calendar/localTime';
import { colors, radii, sizes, spacing } from '@/tokens';
import type { MomentPickerProps } from './MomentPicker.types';
import { pickerLimits } from './pickerOptions';

interface MomentInputProps extends MomentPickerProps {
    /** A key has changed the field, and more may follow. */
    onType: (text: string) => void;
    /** The Down key has changed the field. */
    onStepDown: (text: string) => void;
    /** Enter was pressed, or the field was left. */
    onFinish: () => void;
}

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

/** A browser's own date or time field. */
export default function MomentInput(props: MomentInputProps): ReactElement {
    const { part, label, fields, reading, onChoose, onType, onStepDown, onFinish } = props;
    const { minimumDate, maximumDate } = pickerLimits(part, reading);
    const heldKey = useRef('');

    function pressKey({ key, altKey }: KeyboardEvent): void {
        // Alt and Down open the pop-up, which takes the key's release.
        heldKey.current = altKey && key === 'ArrowDown' ? '' : key;
        if (key === 'Enter') {
            onFinish();
        }
    }

    function releaseKey(): void {
        heldKey.current = '';
    }

    // A browser reports a whole date after every digit, most of them dates that nobody chose. Any
    // other change, by an arrow key or the pop-up, is a choice.
    function reportChange(text: string): void {
        if (/^(\S|Backspace|Delete)$/.test(heldKey.current)) {
            onType(text);
        } else if (heldKey.current === 'ArrowDown') {
            onStepDown(text);
        } else {
            onChoose(text);
        }
    }

    return (
        <input
            type={part}
            aria-label={label}
            value={fields[part]}
            min={minimumDate && localFieldsOf(minimumDate, reading.zone).date}
            max={maximumDate && localFieldsOf(maximumDate, reading.zone).date}
            onKeyDown={pressKey}
            onKeyUp={releaseKey}
            onFocus={releaseKey}
            onChange={({ target }) => reportChange(target.value)}
            onBlur={onFinish}
            style={FIELD}
        />
    );
}
