import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import Tappable from '@/components/Button/Tappable';
import { timeText } from '@/text/dates';
import { typography } from '@/tokens';
import { styles } from './MomentFields.styles';
import type { MomentPickerProps } from './MomentPicker.types';
import { pickerOptions } from './pickerOptions';

const MONDAY = 1;

/** Opens the dialog by a call, since the component would reopen it whenever a prop changed. */
export default function MomentPicker(props: MomentPickerProps): ReactElement {
    const { part, fields, reading } = props;
    const text = part === 'date' ? fields.date : timeText(fields.time, reading.uses24Hours);
    return (
        <Tappable
            aria-label={props.label}
            aria-valuetext={text}
            onPress={() =>
                DateTimePickerAndroid.open({ ...pickerOptions(props), firstDayOfWeek: MONDAY })
            }
            style={styles.dialogButton}
        >
            <Text style={typography.body}>{text}</Text>
        </Tappable>
    );
}
