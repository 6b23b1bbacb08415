const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_MB = '32';

/** Android gives AsyncStorage 6 MB for all keys together, and a full store could not keep an unsent SOS. */
const withStorageRoom = (config) =>
    withGradleProperties(config, (gradle) => {
        const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
        gradle.modResults = updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', STORAGE_MB);
        return gradle;
    });

module.exports = { withStorageRoom };
