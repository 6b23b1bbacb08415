import { route } from '../../../functions/services/http.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

const PATIENCE_MS = 10 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;

/**
 * Adds hardware that reports to a secret address. `send({ tail, query, body })` calls that once, and `insist` until it
 * is answered or the device is removed.
 */
export async function addOwnHardware({ time, request, owner }, details) {
    const name = details.hardware;
    const { deviceId: id, address } = await owner.call('hardware.add', { ...details, name });

    function handle(server, { tail = '', query = {}, body }) {
        const path = address.split('/device').at(-1) + tail;
        return route(server, server.deviceRoutes, { method: body ? 'POST' : 'GET', path, headers: {}, query, body });
    }

    const send = (message) => request({ name, body: message, limitMs: PATIENCE_MS }, handle);
    const insist = (message) =>
        send(message).catch(({ reason }) => reason === 'removed' || time.sleep(RETRY_MS).then(() => insist(message)));

    return { id, name, path: devicePath({ ownerId: owner.uid, id }), send, insist };
}
