import { ESPDevice, ESPSecurity } from '@orbital-systems/react-native-esp-idf-provisioning';

import { bluetooth } from './bluetooth.js';
import { mayLookNearby } from './nearbyPermission.js';
import { Problem } from '../../utils/problemWords.js';

const SRP_USERNAME = 'maigadi';
const OPEN_HOTSPOT = '';

// Espressif's SDKs reach us with words but no codes. Each pattern holds Android's and then iOS's.
const FAILURES = [
    [/AUTH_FAILED|authentication error/, 'wrongPassword'],
    [/NETWORK_NOT_FOUND|network not found/, 'noSuchNetwork'],
    [/create session|initialise session/, 'wrongCode'],
    [/permissions: BLUETOOTH/, 'bluetoothDenied'],
    [/permissions: CHANGE_WIFI_STATE|appears to be offline/, 'localNetworkDenied'],
];

const failAs = (otherwise) => (error) => {
    throw new Problem(FAILURES.find(([pattern]) => pattern.test(error.message))?.[1] ?? otherwise);
};

/** Espressif's provisioning with its "security 2": the code proves possession by SRP, and AES-GCM hides the rest. */
export const provisioning = {
    async prepare(transport) {
        if (transport === 'ble') await bluetooth.prepare();
        else if (!(await mayLookNearby(transport))) throw new Problem('localNetworkDenied');
    },

    /** A wrong code shows in `connect` on iOS, and not until `sendNetwork` on Android. */
    open({ transport, name }) {
        const device = new ESPDevice({ name, transport, security: ESPSecurity.secure2 });
        return {
            connect: (pairingCode) =>
                device.connect(pairingCode, OPEN_HOTSPOT, SRP_USERNAME).catch(failAs('nothingFound')),
            sendNetwork: ({ ssid, password }) => device.provision(ssid, password).catch(failAs('joinFailed')),
            close: () => device.disconnect(),
        };
    },
};
