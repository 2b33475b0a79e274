import { momentLimits } from '@/almanac/futureMoment';
import { instantOfFields, localFieldsOf } from '@/almanac/localFields';
import { clamp } from '@/almanac/maths';
import type { MomentPickerProps } from './MomentPicker.types';

interface PickerOptions {
    mode: 'date' | 'time';
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    onValueChange: (event: unknown, picked: Date) => void;
}

/** What the pickers of all three platforms have in common. */
export function pickerOptions({ part, fields, now, onChange }: MomentPickerProps): PickerOptions {
    const { first, last } = momentLimits();
    // The library throws when the minimum is after the maximum, as it would be after 2100.
    const minimumDate = new Date(clamp(now.getTime(), first.getTime(), last.getTime()));
    return {
        mode: part,
        value: instantOfFields(fields),
        // Android's time picker ignores limits, so no time picker gets any: checkMoment decides.
        ...(part === 'date' && { minimumDate, maximumDate: last }),
        onValueChange: (_event, picked) => onChange(part, localFieldsOf(picked)[part], 'done'),
    };
}
