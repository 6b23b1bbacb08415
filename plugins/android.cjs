const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const STORAGE_MB = '32';

const SERVICE_PERMISSIONS = [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    // React Native's headless service keeps the processor awake, and crashes without this.
    'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const SOS_SERVICE = {
    $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'location|microphone|specialUse',
    },
    property: [
        {
            $: {
                'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
                'android:value': 'Keeps sending an emergency SOS that the user started, when location is not allowed.',
            },
        },
    ],
};

/** react-native-background-actions declares its service with no types, and Android starts only those that are declared. */
const withSosService = (config) =>
    withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, SERVICE_PERMISSIONS), (manifest) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
        const isAnother = ({ $ }) => $['android:name'] !== SOS_SERVICE.$['android:name'];
        application.service = [...(application.service ?? []).filter(isAnother), SOS_SERVICE];
        return manifest;
    });

/** Android gives AsyncStorage 6 MB for all keys together, and a full store could not keep an unsent SOS. */
const withStorageRoom = (config) =>
    withGradleProperties(config, (gradle) => {
        const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
        gradle.modResults = updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', STORAGE_MB);
        return gradle;
    });

module.exports = { withSosService, withStorageRoom };
