import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

function runJsonCommand(args, cwd = '.') {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    return JSON.parse(execFileSync('npx', ['--no', '--', ...args, '--json'], { cwd, env, encoding: 'utf8' }));
}

const config = runJsonCommand(['expo', 'config', '--type', 'introspect']);
const { ios, android } = config._internal.modResults;

test('both platforms have the app’s identifier', () => {
    expect([config.ios.bundleIdentifier, android.manifest.manifest.$.package]).toEqual([
        'app.saltdeck',
        'app.saltdeck',
    ]);
});

test('every image that the config names exists', () => {
    const imagePaths = readFileSync('app.json', 'utf8').match(/\.\/assets\/[^"]+/g);
    expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

test('an iPad gets all four orientations', () => {
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('iOS has no entitlement and no usage prompt', () => {
    expect(ios.entitlements).toEqual({});
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS refuses cleartext connections to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the privacy manifest declares no tracking', () => {
    expect(config.ios.privacyManifests).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
});

test('Android requests only the permissions that the app uses', () => {
    const requested = android.manifest.manifest['uses-permission']
        .filter((permission) => permission.$['tools:node'] !== 'remove')
        .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
    expect(requested.sort()).toEqual([
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
    ]);
});

test('AsyncStorage on Android may grow to 100 MB', () => {
    expect(android.gradleProperties).toContainEqual({
        type: 'property',
        key: 'AsyncStorage_db_size_in_MB',
        value: '100',
    });
});

test.each(['apple', 'android'])('the dev entry links the same Expo modules as the release on %s', (platform) => {
    const listModules = (cwd) =>
        runJsonCommand(['expo-modules-autolinking', 'resolve', '--platform', platform], cwd).modules.map(
            (module) => module.packageName,
        );
    const releaseModules = listModules('.');
    expect(releaseModules).toContain('expo-notifications');
    expect(listModules('dev')).toEqual(releaseModules);
});
