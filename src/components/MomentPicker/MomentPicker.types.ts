import type { LocalFields } from '@/almanac/localFields';

export interface MomentPickerProps {
    part: keyof LocalFields;
    label: string;
    fields: LocalFields;
    now: Date;
    /** Not called when a picker is cancelled. */
    onChange: (part: keyof LocalFields, text: string) => void;
}
