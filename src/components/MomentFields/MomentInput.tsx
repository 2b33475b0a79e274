import { type CSSProperties, type KeyboardEvent, type ReactElement, useRef } from 'react';
import { localFieldsOf } from '@/calendar/localTime';
import { colors, radii, sizes, spacing } from '@/tokens';
import type { MomentPickerProps } from './MomentPicker.types';
import { pickerLimits } from './pickerOptions';

interface MomentInputProps extends MomentPickerProps {
    /** A key has changed the field, and more may follow. */
    onType: (text: string) => void;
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
    const { part, label, fields, reading, onChoose, onType, onFinish } = props;
    const { minimumDate, maximumDate } = pickerLimits(part, reading);
    // A browser reports a whole date after every digit, most of them dates that nobody chose. Any
    // other change, by an arrow key or the pop-up, is a choice.
    const isTypingKeyDown = useRef(false);

    function pressKey({ key }: KeyboardEvent): void {
        isTypingKeyDown.current = /^(\S|Backspace|Delete)$/.test(key);
        if (key === 'Enter') {
            onFinish();
        }
    }

    function releaseKey(): void {
        isTypingKeyDown.current = false;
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
            onChange={({ target }) => (isTypingKeyDown.current ? onType : onChoose)(target.value)}
            onBlur={onFinish}
            style={FIELD}
        />
    );
}
