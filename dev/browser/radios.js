import './labelCamera.js';
import { pause } from '../../functions/shared/time.js';
import { platform } from '../../services/platform.js';
import { Problem } from '../../utils/problemWords.js';
import { postJson } from '../postJson.js';
import { URLS } from '../standIns/servedFrom.js';

const ADVERTISE_MS = 500;
// Radios take a moment, and without one no step could be read.
const STEP_MS = 700;

async function overTheAir(path, request) {
    const phone = platform.backend.auth.currentUser.phoneNumber;
    const { failure, found } = await postJson(`${URLS.workbench}/api/radios/${path}`, { ...request, phone });
    if (failure) throw new Problem(failure);
    return found;
}

export const bluetooth = {
    prepare: () => overTheAir('scan'),

    scan(onFound, onFailure) {
        const timer = setInterval(
            () => overTheAir('scan').then((found) => found.forEach(onFound), onFailure),
            ADVERTISE_MS,
        );
        return () => clearInterval(timer);
    },
};

// Android binds the whole app to a device's hotspot, so no call reaches the server until the session is closed.
let hotspot = null;
const fetchOnline = window.fetch;
window.fetch = (url, options) =>
    hotspot && String(url).startsWith(URLS.functions)
        ? Promise.reject(new TypeError('Network request failed'))
        : fetchOnline(url, options);

export const provisioning = {
    prepare: async (transport) => transport === 'ble' && bluetooth.prepare(),

    open(target) {
        const session = { ...target };
        // The device acts before the phone hears that it has, so a try that is cancelled can still take effect.
        const send = (part) => overTheAir('session', Object.assign(session, part)).finally(() => pause(STEP_MS));
        return {
            connect(pairingCode) {
                if (target.transport === 'softap') hotspot = session;
                return send({ pairingCode });
            },
            listNetworks: () => send(),
            sendNetwork: (network) => send({ network }),
            close() {
                if (hotspot === session) hotspot = null;
            },
        };
    },
};
