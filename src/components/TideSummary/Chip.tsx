import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Icon, { type IconName } from '@/components/Icon/Icon';
import { colors, typography } from '@/tokens';
import { styles } from './TideSummary.styles';

interface ChipProps {
    text: string;
    icon?: IconName;
}

export default function Chip({ text, icon }: ChipProps): ReactElement {
    return (
        <View style={styles.chip}>
            {icon && <Icon name={icon} color={colors.text} size={15} />}
            <Text style={[typography.note, styles.chipText]}>{text}</Text>
        </View>
    );
}
