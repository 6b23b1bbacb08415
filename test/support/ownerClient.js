import { randomBytes, randomUUID } from 'node:crypto';

import { callCallable, postJson } from '../../dev/postJson.js';
import { devicePath } from '../../functions/shared/paths.js';

/** A device that has said hello to the functions at `url`. `sync` numbers its reports unless the caller does. */
export async function announceDevice(url, options) {
    const {
        secret = randomBytes(24).toString('hex'),
        pairingCode = randomBytes(6).toString('hex'),
        ...traits
    } = options;
    const post = (path, body) => postJson(`${url}/device/v1/${path}`, body, { token: secret });
    const hello = () => post('hello', { pairingCode, model: 'Test model', heartbeatSec: 3600, ...traits });
    let seq = 0;
    await hello();
    return { secret, pairingCode, hello, sync: (report) => post('sync', { boot: 1, seq: ++seq, ...report }) };
}

/** Calls the functions at `url` as the signed-in `{ uid, idToken }`. With a `safetyPin`, an SOS does not hold it back. */
export function ownerClient(url, session) {
    const through =
        (name) =>
        (action, input, id = randomUUID()) =>
            callCallable(`${url}/${name}`, { action, id, input, safetyPin: session.safetyPin }, session.idToken);
    const call = through('owner');

    async function addDevice({ name = 'Test device', place, ...traits }) {
        const device = await announceDevice(url, traits);
        const { deviceId: id } = await call('devices.claim', { pairingCode: device.pairingCode, name, place });
        return { ...device, id, path: devicePath({ ownerId: session.uid, id }) };
    }

    return { ...session, call, sos: through('sos'), addDevice };
}
