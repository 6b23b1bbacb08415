import { withSosService, withStorageRoom } from './plugins/android.cjs';
import { PURPOSES, UNUSED_ON_ANDROID } from './plugins/permissions.cjs';

const APP_ID = 'ng.maigadi.app';
const BUILD_NUMBER = 1;
const PAGE = '#09091A';
const BRAND = '#602FBE';
const SOS_RED = '#B00F1A';

const SOS_WIDGET = {
    name: 'Sos',
    label: 'SOS',
    description: 'Starts the SOS countdown with one tap.',
    previewImage: './assets/sos.png',
    minWidth: '40dp',
    minHeight: '40dp',
    targetCellWidth: 1,
    targetCellHeight: 1,
    resizeMode: 'horizontal|vertical',
};

const androidGoogleMapsApiKey = process.env.MAIGADI_ANDROID_MAPS_KEY?.trim() || undefined;
// Apple grants this entitlement on request, and a build that claims it without the grant cannot be signed.
const hasCriticalAlerts = process.env.MAIGADI_IOS_CRITICAL_ALERTS?.trim() === 'true';

export default {
    name: 'Maigadi',
    slug: 'maigadi',
    scheme: 'maigadi',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    icon: './assets/icon.png',
    // Fullscreen video turns to landscape.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: PAGE,
    ios: {
        bundleIdentifier: APP_ID,
        buildNumber: String(BUILD_NUMBER),
        supportsTablet: true,
        entitlements: {
            // Lets an alarm through a Focus mode.
            'com.apple.developer.usernotifications.time-sensitive': true,
            ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
            // Espressif's SDK joins a new device's hotspot, and checks that the phone is on it.
            'com.apple.developer.networking.HotspotConfiguration': true,
            'com.apple.developer.networking.wifi-info': true,
        },
        infoPlist: {
            // An SOS records from a pocket. expo-audio's own option for this would also add a service on Android.
            UIBackgroundModes: ['audio'],
            NSLocalNetworkUsageDescription: PURPOSES.localNetwork,
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        },
    },
    android: {
        package: APP_ID,
        versionCode: BUILD_NUMBER,
        allowBackup: false,
        blockedPermissions: UNUSED_ON_ANDROID,
        adaptiveIcon: {
            foregroundImage: './assets/mark.png',
            monochromeImage: './assets/mark.png',
            backgroundColor: BRAND,
        },
    },
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey), hasCriticalAlerts },
    plugins: [
        'expo-router',
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: PURPOSES.location,
                locationAlwaysAndWhenInUsePermission: PURPOSES.backgroundLocation,
                locationAlwaysPermission: PURPOSES.backgroundLocation,
                motionUsagePermission: false,
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: false,
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: PURPOSES.camera,
                microphonePermission: PURPOSES.microphone,
            },
        ],
        [
            'expo-audio',
            {
                microphonePermission: PURPOSES.microphone,
                enableBackgroundPlayback: false,
            },
        ],
        ['expo-contacts', { contactsPermission: PURPOSES.contacts }],
        ['expo-local-authentication', { faceIDPermission: PURPOSES.faceId }],
        ['expo-secure-store', { faceIDPermission: PURPOSES.faceId }],
        [
            'expo-notifications',
            {
                icon: './assets/mark.png',
                color: BRAND,
                defaultChannel: 'notices',
                sounds: ['./assets/sounds/alarm.wav'],
            },
        ],
        // `neverForLocation` on either of these would cap location at Android 11, and SOS needs it on every version.
        ['react-native-ble-plx', { bluetoothAlwaysPermission: PURPOSES.bluetooth }],
        [
            '@orbital-systems/react-native-esp-idf-provisioning',
            {
                bluetoothAlwaysPermission: PURPOSES.bluetooth,
                locationWhenInUsePermission: PURPOSES.location,
                localNetworkPermission: PURPOSES.localNetwork,
            },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey }],
        // A camera on the home network has no certificate, and Android cannot allow plain HTTP by address range.
        ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
        [
            'expo-quick-actions',
            { androidIcons: { sos_shortcut: { foregroundImage: './assets/sos.png', backgroundColor: SOS_RED } } },
        ],
        ['react-native-android-widget', { fonts: ['./assets/fonts/SpaceGrotesk_700Bold.ttf'], widgets: [SOS_WIDGET] }],
        withSosService,
        withStorageRoom,
    ],
};
