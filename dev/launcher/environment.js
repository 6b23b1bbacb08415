import { HOST, PROJECT_ID } from '../addresses.js';
import { PORTS, URLS } from '../thisCopy.js';

/** Settings for any process that runs the server's code against this copy's emulators. */
export const SERVER_ENV = {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    FUNCTIONS_EMULATOR: 'true',
    MAIGADI_KEY: 'a-key-for-local-development-only',
    MAIGADI_PUBLIC_URL: URLS.functions,
};

/** Without these, the tools call their makers, a cloud metadata address and the local network. */
export const LOOPBACK_ENV = {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${PORTS.workbench}`,
    NO_UPDATE_NOTIFIER: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_METRO_LAZY: '1',
    BROWSER: 'none',
};
