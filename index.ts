import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import App from '@/app/App';
import { ignoreStrayClicks } from '@/services/presses';

// App hides the splash once the settings have loaded.
void SplashScreen.preventAutoHideAsync();

// Makes the system's own dialogs dark. A browser takes this from public/index.html.
if (Platform.OS !== 'web') {
    Appearance.setColorScheme('dark');
}

ignoreStrayClicks();
registerRootComponent(App);
