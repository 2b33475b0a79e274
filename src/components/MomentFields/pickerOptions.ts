import { firstMomentOfToday, lastMoment } from '@/calendar/futureMoment';
import { instantsAtWall, localFieldsOf, UTC, wallMsOfFields } from '@/calendar/localTime';
import type { ClockReading } from '@/types/calendar';
import type { MomentPickerProps } from './MomentPicker.types';

interface PickerLimits {
    minimumDate?: Date;
    maximumDate?: Date;
}

interface PickerOptions extends PickerLimits {
    mode: 'date' | 'time';
    value: Date;
    timeZoneName?: string;
    onValueChange: (event: unknown, picked: Date) => void;
}

/** Android's time picker ignores limits, so no time picker gets any: checkMoment decides. */
export function pickerLimits(part: 'date' | 'time', reading: ClockReading): PickerLimits {
    return part === 'date'
        ? { minimumDate: firstMomentOfToday(reading), maximumDate: lastMoment(reading.zone) }
        : {};
}

/** What the system pickers of both phones have in common. */
export function pickerOptions({
    part,
    fields,
    reading,
    onChoose,
}: MomentPickerProps): PickerOptions {
    // Left in the device's zone, a picker would itself move a time that the clocks skip, without a
    // word. So the time is picked in UTC, which skips none, and the date at noon.
    const zone = part === 'time' ? UTC : reading.zone;
    const shown = part === 'time' ? fields : { ...fields, time: '12:00' };
    const [value] = instantsAtWall(wallMsOfFields(shown), zone);
    const { minimumDate, maximumDate } = pickerLimits(part, reading);
    return {
        // Given a minimum after its value, iOS shows the minimum and tells nobody.
        minimumDate: minimumDate && minimumDate > value ? value : minimumDate,
        maximumDate,
        mode: part,
        value,
        timeZoneName: part === 'time' ? 'UTC' : undefined,
        onValueChange: (_event, picked) => onChoose(localFieldsOf(picked, zone)[part]),
    };
}
