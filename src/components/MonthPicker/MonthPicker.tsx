import type { ReactElement } from 'react';
import RoundButton from '@/components/Button/RoundButton';
import Dialog from '@/components/Dialog/Dialog';
import type { CalendarMonth } from '@/types/calendar';
import MonthForm from './MonthForm';

interface MonthPickerProps {
    /** The month that the Calendar is on, or null while the picker is closed. */
    from: CalendarMonth | null;
    onChoose: (month: CalendarMonth) => void;
    onClose: () => void;
    onHidden: () => void;
}

/** The form is mounted afresh each time, so a year that was cancelled is forgotten. */
export default function MonthPicker({
    from,
    onChoose,
    onClose,
    onHidden,
}: MonthPickerProps): ReactElement {
    return (
        <Dialog
            hasTextField
            visible={from !== null}
            title="Go to month"
            action={<RoundButton quiet icon="close" label="Close" onPress={onClose} />}
            onClose={onClose}
            onHidden={onHidden}
        >
            {from && (
                <MonthForm
                    shown={from}
                    onChoose={(chosen) => {
                        onClose();
                        onChoose(chosen);
                    }}
                />
            )}
        </Dialog>
    );
}
