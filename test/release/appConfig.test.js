import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { EXPO } from '../../dev/launcher/app.js';
import { LOOPBACK_ENV } from '../../dev/launcher/environment.js';

/** Every permission that a release may hold, by what needs it. */
const ANDROID_PERMISSIONS = {
    server: ['INTERNET', 'ACCESS_NETWORK_STATE'],
    alarms: ['POST_NOTIFICATIONS', 'VIBRATE'],
    sosLocation: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION'],
    sosService: ['FOREGROUND_SERVICE', 'WAKE_LOCK', 'RECEIVE_BOOT_COMPLETED'],
    sosServiceTypes: ['LOCATION', 'MICROPHONE', 'SPECIAL_USE'].map((type) => `FOREGROUND_SERVICE_${type}`),
    evidenceAndTalk: ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'],
    endingSos: ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
    contacts: ['READ_CONTACTS'],
    radar: ['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN'],
    wifiSetUp: ['ACCESS_WIFI_STATE', 'CHANGE_WIFI_STATE', 'CHANGE_NETWORK_STATE'],
};
const IOS_PURPOSES = [
    ...['BluetoothAlways', 'Camera', 'Contacts', 'FaceID', 'LocalNetwork'],
    ...['LocationAlways', 'LocationAlwaysAndWhenInUse', 'LocationWhenInUse', 'Microphone'],
];

function readConfig(type, env, cwd) {
    const options = { cwd, env: { ...process.env, ...LOOPBACK_ENV, EXPO_NO_DOTENV: '1', ...env } };
    return JSON.parse(execFileSync(EXPO, ['config', '--type', type, '--json'], options));
}

const config = readConfig('introspect', {
    MAIGADI_ANDROID_MAPS_KEY: 'a-maps-key',
    MAIGADI_IOS_CRITICAL_ALERTS: 'true',
});
const unsetDevConfig = readConfig('public', { MAIGADI_ANDROID_MAPS_KEY: ' ', MAIGADI_IOS_CRITICAL_ALERTS: '' }, 'dev');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const shortName = (name) => name.replace('android.permission.', '');
const asked = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(({ $ }) => ({
    name: shortName($['android:name']),
    capped: 'android:maxSdkVersion' in $,
    removed: $['tools:node'] === 'remove',
}));

/** Gradle merges these in, and introspection does not show them. */
const askedByLibraries = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies)
    .flatMap((name) => ['', 'New'].map((form) => `node_modules/${name}/android/src/main/AndroidManifest${form}.xml`))
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/<uses-permission[^>]+>/g) ?? [])
    .map((tag) => ({ name: shortName(/android:name="([^"]+)"/.exec(tag)[1]), capped: tag.includes('maxSdkVersion') }));
const permissions = [...asked, ...askedByLibraries];

test('the app has its own identifiers, scheme and icons', () => {
    assert.deepEqual([config.android.package, config.ios.bundleIdentifier], ['ng.maigadi.app', 'ng.maigadi.app']);
    assert.ok(ios.infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('maigadi')));
    assert.match(JSON.stringify(application.activity), /"android:scheme":"maigadi"/);
    for (const path of [config.icon, config.android.adaptiveIcon.foregroundImage]) {
        const png = readFileSync(path);
        assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20)], [1024, 1024], path);
    }
});

test('Android holds only the permissions that a feature uses', () => {
    const removed = asked.filter((permission) => permission.removed).map(({ name }) => name);
    const held = new Set(permissions.map(({ name }) => name).filter((name) => !removed.includes(name)));
    assert.deepEqual([...held].sort(), Object.values(ANDROID_PERMISSIONS).flat().sort());
});

test('no Bluetooth plugin or library caps or removes the location that SOS needs', () => {
    const location = permissions.filter(({ name }) => name.endsWith('LOCATION'));
    for (const name of ANDROID_PERMISSIONS.sosLocation) assert.ok(location.some((each) => each.name === name));
    assert.deepEqual(
        location.filter(({ capped, removed }) => capped || removed),
        [],
    );
});

test('Android keeps no backup, reaches cameras over plain HTTP, and has room for the cache', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:usesCleartextTraffic'], 'true');
    assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '32');
});

test('Android has one service for an SOS, with every type that it may ask for, and no other app can start it', () => {
    const typed = application.service.filter(({ $ }) => $['android:foregroundServiceType']);
    assert.deepEqual(
        typed.map(({ $ }) => $),
        [
            {
                'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
                'android:exported': 'false',
                'android:foregroundServiceType': 'location|microphone|specialUse',
            },
        ],
    );
    const source = `${typed[0].$['android:name'].replaceAll('.', '/')}.java`;
    assert.ok(existsSync(`node_modules/react-native-background-actions/android/src/main/java/${source}`));
    assert.equal(typed[0].property[0].$['android:name'], 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
});

test('no other app can tap the widget, and neither system has a fixed shortcut, which could carry no key', () => {
    const widget = application.receiver.find(({ $ }) => $['android:name'] === '.widget.Sos');
    assert.equal(widget.$['android:exported'], 'false');
    assert.doesNotMatch(JSON.stringify(application), /android\.app\.shortcuts/);
    assert.equal(ios.infoPlist.UIApplicationShortcutItems, undefined);
});

test('both systems are built with the scanner that reads a device’s label', () => {
    const switchName = 'expo.camera.barcode-scanner-enabled';
    assert.ok(readFileSync('node_modules/expo-camera/android/build.gradle', 'utf8').includes(switchName));
    assert.notEqual(android.gradleProperties.find(({ key }) => key === switchName)?.value, 'false');
    assert.notEqual(ios.podfileProperties[switchName], 'false');
});

test('iOS gives our own purpose for each permission, and asks for no other', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    assert.deepEqual(purposes.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort(), IOS_PURPOSES);
    for (const [key, words] of purposes) assert.match(words, /Maigadi .{30,}\.$/, key);
});

test('iOS keeps an SOS running in the background, and allows plain HTTP only on the home network', () => {
    for (const mode of ['location', 'audio']) assert.ok(ios.infoPlist.UIBackgroundModes.includes(mode), mode);
    const security = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true };
    assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, security);
});

test('iOS may join the hotspot of a device that is being added', () => {
    for (const name of ['HotspotConfiguration', 'wifi-info']) {
        assert.equal(ios.entitlements[`com.apple.developer.networking.${name}`], true, name);
    }
});

test('the app is told whether Android has a maps key, from the dev entry too', () => {
    const key = application['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
    assert.equal(key.$['android:value'], 'a-maps-key');
    assert.equal(config.extra.hasAndroidMapsKey, true);
    assert.equal(unsetDevConfig.extra.hasAndroidMapsKey, false);
});

test('iOS claims critical alerts only for an operator who has been granted them', () => {
    const entitlement = 'com.apple.developer.usernotifications.critical-alerts';
    assert.deepEqual([ios.entitlements[entitlement], config.extra.hasCriticalAlerts], [true, true]);
    assert.deepEqual(
        [unsetDevConfig.ios.entitlements[entitlement], unsetDevConfig.extra.hasCriticalAlerts],
        [undefined, false],
    );
});
