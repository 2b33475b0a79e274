import type { LocalFields } from '@/almanac/localTime';
import type { ChangeMoment } from '@/hooks/useFutureMoment';
import type { ClockReading } from '@/types/calendar';

export interface MomentPickerProps {
    part: keyof LocalFields;
    label: string;
    fields: LocalFields;
    reading: ClockReading;
    /** Not called when a picker is cancelled. */
    onChange: ChangeMoment;
}
