import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToast } from '@/stores/snackbar';
import { sizes, spacing, typography } from '@/tokens';
import { styles } from './Snackbar.styles';

export default function Toast(): ReactElement | null {
    const { message } = useToast();
    const { bottom } = useSafeAreaInsets();
    useAnnouncement(message);

    return message === null ? null : (
        <View style={[styles.toast, { bottom: bottom + sizes.tabBar + spacing.edge }]}>
            <Text role="alert" style={[typography.strong, styles.text]}>
                {message}
            </Text>
        </View>
    );
}
