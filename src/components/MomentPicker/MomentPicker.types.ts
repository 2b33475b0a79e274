import type { LocalFields } from '@/almanac/localFields';
import type { ChangeMoment } from '@/hooks/useFutureMoment';

export interface MomentPickerProps {
    part: keyof LocalFields;
    label: string;
    fields: LocalFields;
    now: Date;
    /** Not called when a picker is cancelled. */
    onChange: ChangeMoment;
}
