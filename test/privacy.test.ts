import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');

function runJson(script: string, args: string[], env: object = {}) {
    const output = execFileSync(
        process.execPath,
        [path.join(ROOT, 'node_modules', script), ...args, '--json'],
        {
            cwd: ROOT,
            env: {
                ...process.env,
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                ALMANAC_DEV_NETWORK: '',
                ...env,
            },
            encoding: 'utf8',
        },
    );
    return JSON.parse(output);
}

const resolvedConfig = (env?: object) =>
    runJson('expo/bin/cli', ['config', '--type', 'introspect'], env)._internal.modResults;

/** Every manifest that a release build merges from React Native and the linked libraries. */
function libraryManifests() {
    const linker = 'expo/bin/autolinking';
    const { modules } = runJson(linker, ['resolve', '--platform', 'android']);
    const { dependencies } = runJson(linker, ['react-native-config', '--platform', 'android']);
    const folders: string[] = [
        path.join(ROOT, 'node_modules/react-native/ReactAndroid'),
        ...modules.flatMap((module) => module.projects.map((project) => project.sourceDir)),
        ...Object.values(dependencies).map((library) => library.platforms.android.sourceDir),
    ];
    return folders.flatMap((folder) =>
        readdirSync(folder, { recursive: true, encoding: 'utf8' })
            .filter(
                (file) =>
                    /AndroidManifest\w*\.xml$/.test(file) &&
                    !/\b(debug|androidTest|test)\b/.test(file),
            )
            .map((file) => readFileSync(path.join(folder, file), 'utf8')),
    );
}

const manifests = libraryManifests();
const fromLibraries = manifests.flatMap((xml) =>
    [...xml.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => name),
);

function grantedBy({ android }) {
    const { manifest } = android.manifest;
    const entries = Object.keys(manifest)
        .filter((tag) => tag.startsWith('uses-permission'))
        .flatMap((tag) => manifest[tag].map(({ $ }) => $));
    const names = (list) => list.map((entry) => entry['android:name']);
    const removed = names(entries.filter((entry) => entry['tools:node'] === 'remove'));
    const asked = new Set([...names(entries), ...fromLibraries]);
    return [...asked].filter((name) => !removed.includes(name)).sort();
}

const release = resolvedConfig();

test("the search finds the libraries' manifests and what they ask for", () => {
    expect(manifests.length).toBeGreaterThan(10);
    expect(fromLibraries).toContain('android.permission.INTERNET');
});

test('an Android release gets VIBRATE and nothing else, and has backup off', () => {
    expect(grantedBy(release)).toEqual(['android.permission.VIBRATE']);
    expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a development build can opt back in to the network, and gets no more', () => {
    expect(grantedBy(resolvedConfig({ ALMANAC_DEV_NETWORK: '1' }))).toEqual([
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
    ]);
});

test('iOS has no usage descriptions, entitlements or background modes', () => {
    const keys = Object.keys(release.ios.infoPlist);
    expect(keys).toContain('CFBundleDisplayName');
    expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
    expect(release.ios.entitlements).toEqual({});
});

test('the window and the splash are dark from the first frame', () => {
    const colors = Object.fromEntries(
        release.android.colors.resources.color.map((color) => [color.$.name, color._]),
    );
    expect(colors).toMatchObject({
        activityBackground: '#1E1E1E',
        splashscreen_background: '#1E1E1E',
    });
    expect(release.ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
});

test('iOS adopts scenes, without which an app built for iOS 27 stops at launch', () => {
    const { UISceneConfigurations } = release.ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
        { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
});

test("Android's navigation bar has light buttons and no pale scrim, in either mode", () => {
    const theme = release.android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
    expect(Object.fromEntries(theme.item.map((item) => [item.$.name, item._]))).toMatchObject({
        'android:windowLightNavigationBar': 'false',
        'android:enforceNavigationBarContrast': 'false',
    });
});
