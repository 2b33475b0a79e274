import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.lunartide.almanac';

// A development build has to reach the bundler; any other build has no network.
const allowsNetwork = process.env.ALMANAC_DEV_NETWORK === '1';

const config: ExpoConfig = {
    name: 'Lunar Tide Almanac',
    slug: 'lunar-tide-almanac',
    version: '1.0.0',
    orientation: 'portrait',
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
        package: APPLICATION_ID,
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
};

export default config;
