import { createHmac } from 'node:crypto';

import { z } from 'zod';

import { Refusal } from '../../services/refusal.js';
import { keyedHash } from '../../services/secrets.js';
import { CAMERA_KINDS, TOKEN_LIFE_MS } from '../../shared/cameras.js';
import { idSchema } from '../../shared/fields.js';
import { may } from '../../shared/homes.js';
import { ownDevice } from '../devices/records.js';

/**
 * The key with which a camera checks tokens by itself. It is derived, so it is stored nowhere on the server. Each time
 * that somebody loses access the camera is given the key of a new `version`, which voids every token made before.
 */
export function keyOf({ id }, version = 0) {
    const subject = version === 0 ? [id] : [id, version];
    return { id: keyedHash('cameraKeyId', ...subject).slice(0, 16), key: keyedHash('cameraKey', ...subject) };
}

/** Where the camera is, a token for it, and the proof of the `challenge` that only it can give at each address. */
export const openCamera = {
    schema: z.object({ deviceId: idSchema, challenge: idSchema }),
    repeatable: true,
    async run(tx, { deviceId, challenge }, caller) {
        const device = await ownDevice(tx, caller, deviceId, CAMERA_KINDS);
        const { ready, localUrl, remoteUrl } = device.camera;
        if (!ready) throw new Refusal('cameraNotReady', 'The camera has not finished setting up. Check that it is on.');

        const expiresAt = tx.now + TOKEN_LIFE_MS;
        const sign = (text) =>
            createHmac('sha256', keyOf(device, device.camera.heldKey).key).update(text).digest('hex');
        const holder = may(caller.role, 'control') ? 'phone' : 'viewer';
        const token = `${expiresAt}-${sign(`${holder}:${expiresAt}`)}`;
        const proofs = { local: sign(`local:${challenge}`), remote: sign(`remote:${challenge}`) };
        return { localUrl, remoteUrl, expiresAt, token, proofs };
    },
};
