import { platform } from '../../services/platform.js';
import { pause } from '../../utils/pause.js';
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

export const provisioning = {
    prepare: async (transport) => transport === 'ble' && bluetooth.prepare(),

    open(target) {
        const session = { ...target };
        async function send(part) {
            await pause(STEP_MS);
            await overTheAir('session', Object.assign(session, part));
        }
        return {
            connect: (pairingCode) => send({ pairingCode }),
            sendNetwork: (network) => send({ network }),
            close() {},
        };
    },
};
