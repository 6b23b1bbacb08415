import { ESPDevice, ESPSecurity, ESPWifiAuthMode } from '@orbital-systems/react-native-esp-idf-provisioning';

import { bluetooth } from './bluetooth.js';
import { mayLookNearby } from './nearbyPermission.js';
import { withTimeLimit } from '../../functions/shared/timeLimit.js';
import { Problem } from '../../utils/problemWords.js';
import { logIfBug } from '../log.js';

const SRP_USERNAME = 'maigadi';
const OPEN_HOTSPOT = '';
// Android's module gives up on a connection after this long, and refuses to begin another until then.
const CONNECT_LIMIT_MS = 30000;

// Espressif's SDKs reach us with words but no codes. Each pattern holds Android's and then iOS's.
const FAILURES = [
    [/AUTH_FAILED|authentication error/, 'wrongPassword'],
    [/NETWORK_NOT_FOUND|network not found/, 'noSuchNetwork'],
    [/create session|initialise session/, 'wrongCode'],
    [/permissions: BLUETOOTH/, 'bluetoothDenied'],
    [/permissions: CHANGE_WIFI_STATE|appears to be offline/, 'localNetworkDenied'],
];

const failAs = (otherwise) => (error) => {
    logIfBug(error, 'setting up a device');
    throw new Problem(FAILURES.find(([pattern]) => pattern.test(error.message))?.[1] ?? otherwise);
};

// A connection that is still being made. Closing its session does not stop it.
let connecting = null;

/** Espressif's provisioning with its "security 2": the code proves possession by SRP, and AES-GCM hides the rest. */
export const provisioning = {
    async prepare(transport) {
        if (transport === 'ble') await bluetooth.prepare();
        else if (!(await mayLookNearby(transport))) throw new Problem('localNetworkDenied');
        if (connecting) await withTimeLimit(connecting, CONNECT_LIMIT_MS).catch(() => (connecting = null));
    },

    /**
     * A wrong code shows in `connect` on iOS, and not until the next call on Android. From `connect` until `close`,
     * Android sends all of the app's traffic to the device's hotspot, where there is no internet.
     */
    open({ transport, name }) {
        const device = new ESPDevice({ name, transport, security: ESPSecurity.secure2 });
        let closed = false;

        function onSettled() {
            connecting = null;
            if (closed) device.disconnect();
        }

        return {
            connect(pairingCode) {
                const connection = device.connect(pairingCode, OPEN_HOTSPOT, SRP_USERNAME);
                connecting = connection.then(onSettled, onSettled);
                return connection.catch(failAs('nothingFound'));
            },

            /** One `{ ssid, rssi, isOpen }` for each access point. On iOS a scan that fails never answers. */
            async listNetworks() {
                const found = await device.scanWifiList().catch(failAs('scanFailed'));
                return found.map(({ ssid, rssi, auth }) => ({ ssid, rssi, isOpen: auth === ESPWifiAuthMode.open }));
            },

            sendNetwork: ({ ssid, password }) => device.provision(ssid, password).catch(failAs('joinFailed')),

            close() {
                closed = true;
                device.disconnect();
            },
        };
    },
};
