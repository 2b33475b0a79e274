import type { LocalFields } from '@/calendar/localTime';
import type { ClockReading } from '@/types/calendar';

export interface MomentPickerProps {
    part: keyof LocalFields;
    label: string;
    fields: LocalFields;
    reading: ClockReading;
    /** A finished choice. Not called when a picker is cancelled. */
    onChoose: (text: string) => void;
}
