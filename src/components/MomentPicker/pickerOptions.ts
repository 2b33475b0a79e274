import { lastMoment, nearestMomentInRange } from '@/almanac/futureMoment';
import { instantsAtWall, localFieldsOf, wallMsOfFields } from '@/almanac/localTime';
import type { ClockReading } from '@/types/calendar';
import type { MomentPickerProps } from './MomentPicker.types';

interface PickerLimits {
    minimumDate?: Date;
    maximumDate?: Date;
}

interface PickerOptions extends PickerLimits {
    mode: 'date' | 'time';
    value: Date;
    onValueChange: (event: unknown, picked: Date) => void;
}

/** Android's time picker ignores limits, so no time picker gets any: checkMoment decides. */
export function pickerLimits(part: 'date' | 'time', { now, zone }: ClockReading): PickerLimits {
    // The library throws when the minimum is after the maximum, as now would be after 2100.
    return part === 'date'
        ? { minimumDate: nearestMomentInRange(now, zone), maximumDate: lastMoment(zone) }
        : {};
}

/** What the system pickers of both phones have in common. */
export function pickerOptions({
    part,
    fields,
    reading,
    onChange,
}: MomentPickerProps): PickerOptions {
    return {
        ...pickerLimits(part, reading),
        mode: part,
        value: instantsAtWall(wallMsOfFields(fields), reading.zone)[0],
        onValueChange: (_event, picked) =>
            onChange(part, localFieldsOf(picked, reading.zone)[part], 'done'),
    };
}
