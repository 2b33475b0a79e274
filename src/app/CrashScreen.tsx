import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Text, View } from 'react-native';
import PillButton from '@/components/Button/PillButton';
import Screen from '@/components/Screen/Screen';
import { layout, typography } from '@/tokens';

export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
    return (
        <Screen title="Something went wrong">
            <View style={[layout.card, layout.notice]}>
                <Text role="alert" style={[typography.body, layout.centredText]}>
                    The almanac could not show this screen. Your latitude and best score are safe.
                </Text>
            </View>
            <PillButton text="Try again" onPress={() => resetErrorBoundary()} />
        </Screen>
    );
}
