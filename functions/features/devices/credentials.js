import { BoundedMap } from '../../services/BoundedMap.js';
import { addressOf, bearerOf, whenClosed } from '../../services/http.js';
import { Refusal } from '../../services/refusal.js';
import { keyedHash } from '../../services/secrets.js';

// Any instance may hear from any device, so each can remember the keys of 10,000 households, in about 20 MB.
const MAX_REMEMBERED = 50000;

// A remembered key is safe to use, because the device's own document shows whether it was since removed or reset.
const remembered = new BoundedMap(MAX_REMEMBERED);

export const keyPath = (secretHash) => `deviceKeys/${secretHash}`;

export const removed = () => new Refusal('removed', 'The owner removed this device.', { httpStatus: 410 });

export const hashSecret = (secret) => keyedHash('deviceSecret', secret);

export function secretHashOf(request) {
    const secret = bearerOf(request) ?? '';
    if (/^[\w-]{32,128}$/.test(secret)) return hashSecret(secret);
    const message = 'Send the device secret, 32 to 128 letters and digits, as a bearer token.';
    throw new Refusal('badSecret', message, { status: 'unauthenticated' });
}

/** A route to which a device posts JSON with its secret. */
export const deviceRoute = (path, handle) => ({
    methods: ['POST'],
    path,
    handle: (server, request) =>
        handle(server, {
            secretHash: secretHashOf(request),
            body: request.body,
            address: addressOf(request),
            closed: whenClosed(request),
        }),
});

/** `{ ownerId, deviceId, kind, resets }` for the secret of a claimed device. */
export async function identifyDevice(server, secretHash) {
    if (remembered.has(secretHash)) return remembered.get(secretHash);

    const [{ data: key }] = await server.store.read([keyPath(secretHash)]);
    if (!key) throw new Refusal('unclaimed', 'Nobody has claimed this device.', { status: 'unauthenticated' });
    if (key.removed) throw removed();
    remembered.set(secretHash, key);
    return key;
}
