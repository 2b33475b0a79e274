import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { colors } from '@/tokens';
import { styles } from './MomentFields.styles';
import type { MomentPickerProps } from './MomentPicker.types';
import { pickerOptions } from './pickerOptions';

/** On iOS the compact picker is itself the field, and opens on a tap. */
export default function MomentPicker(props: MomentPickerProps): ReactElement {
    return (
        <DateTimePicker
            {...pickerOptions(props)}
            accessibilityLabel={props.label}
            display="compact"
            themeVariant="dark"
            accentColor={colors.accent}
            style={styles.compactPicker}
        />
    );
}
