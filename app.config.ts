import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.lunartide.almanac';
const SCREEN_COLOR = '#1E1E1E';

// A development build has to reach the bundler; any other build has no network.
const allowsNetwork = process.env.ALMANAC_DEV_NETWORK === '1';

const config: ExpoConfig = {
    name: 'Lunar Tide Almanac',
    slug: 'lunar-tide-almanac',
    version: '1.2.2',
    orientation: 'portrait',
    icon: './assets/icons/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        userInterfaceStyle: 'dark',
        // Lets month and weekday names follow the device, though the app itself has one language.
        infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
        package: APPLICATION_ID,
        backgroundColor: SCREEN_COLOR,
        adaptiveIcon: {
            foregroundImage: './assets/icons/android-adaptive-icon.png',
            backgroundColor: SCREEN_COLOR,
        },
        allowBackup: false,
        permissions: ['android.permission.VIBRATE'],
        // Expo's template and expo-file-system ask for these.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            ...(allowsNetwork ? [] : ['android.permission.INTERNET']),
        ],
    },
    web: { favicon: './assets/icons/favicon.png', themeColor: SCREEN_COLOR },
    experiments: { reactCompiler: true },
    plugins: [
        // An app built with the iOS 27 SDK stops at launch unless it adopts scenes.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        // Light buttons straight on the app's dark ground, whatever the phone's own mode.
        ['expo-navigation-bar', { style: 'light', enforceContrast: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash/splash-icon.png',
                imageWidth: 160,
                backgroundColor: SCREEN_COLOR,
            },
        ],
    ],
};

export default config;
