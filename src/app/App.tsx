import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Snackbar from '@/components/Snackbar/Snackbar';
import { noteTouchStart } from '@/services/doubleTaps';
import { loadSettings, saveUnsaved, useSettings } from '@/stores/settings';
import { colors, layout } from '@/tokens';
import CrashScreen from './CrashScreen';
import Tabs from './Tabs';

export default function App(): ReactElement {
    const isLoaded = useSettings((state) => state.isLoaded);

    useEffect(() => void loadSettings(), []);
    useEffect(() => {
        // The app may not come back from the background, so a failed save gets another try.
        const subscription = AppState.addEventListener(
            'change',
            (state) => state === 'background' && saveUnsaved(),
        );
        return () => subscription.remove();
    }, []);
    useEffect(() => {
        if (isLoaded) {
            SplashScreen.hide();
        }
    }, [isLoaded]);

    return (
        <View
            onTouchStart={noteTouchStart}
            onPointerDown={noteTouchStart}
            style={[layout.root, { backgroundColor: colors.screen }]}
        >
            <StatusBar style="light" />
            {/* On Android 8 and 9 React Native overrides the style that app.config.ts sets. */}
            <NavigationBar style="light" />
            <SafeAreaProvider>
                {/* No disc is drawn before the latitude is known. */}
                <ErrorBoundary FallbackComponent={CrashScreen}>
                    {isLoaded && <Tabs />}
                </ErrorBoundary>
                <Snackbar />
            </SafeAreaProvider>
        </View>
    );
}
