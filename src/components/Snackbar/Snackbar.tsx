import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSnackbar } from '@/stores/snackbar';
import { sizes, spacing, typography } from '@/tokens';
import { styles } from './Snackbar.styles';

export default function Snackbar(): ReactElement | null {
    const { message } = useSnackbar();
    const { bottom } = useSafeAreaInsets();
    useAnnouncement(message);

    return message === null ? null : (
        <View style={[styles.snackbar, { bottom: bottom + sizes.tabBar + spacing.edge }]}>
            <Text role="alert" style={[typography.strong, styles.text]}>
                {message}
            </Text>
        </View>
    );
}
