/** Who may watch a camera: its key, and the tokens and passes that phones are given. */
import { createHmac } from 'node:crypto';

import { z } from 'zod';

import { relayRefusal } from './relay/allowance.js';
import { requireVisibleDevice, updatePart } from '../../records/devices.js';
import { peekHousehold } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import { keyedHash, sameHash } from '../../services/secrets.js';
import { CAMERA_KINDS, hasCamera, PASS_LIFE_MS, TOKEN_LIFE_MS } from '../../shared/cameras.js';
import { idSchema } from '../../shared/fields.js';
import { homeIdOf, may } from '../../shared/homes.js';
import { userPath } from '../../shared/paths.js';
import { nextRevision } from '../devices/requests.js';

export const REPLACE_KEYS_TASK = 'cameras.replaceKeys';

const WATCH_CAPABILITIES = ['localRecord', 'ptz', 'talk'];

/**
 * The key with which a camera checks tokens by itself. It is derived, so it is stored nowhere on the server. Each time
 * that somebody loses access the camera is given the key of a new `version`, which voids every token and pass made before.
 */
export function keyOf({ id }, version = 0) {
    const subject = version === 0 ? [id] : [id, version];
    return { id: keyedHash('cameraKeyId', ...subject).slice(0, 16), key: keyedHash('cameraKey', ...subject) };
}

const wantedKeyOf = (device) => device.camera.wantedKey ?? 0;

/** The rest of the household keeps using the old key until the camera says that it has the new one. */
export function replaceKey(tx, device) {
    if (device.recorder) return;
    updatePart(tx, device, 'camera', { wantedKey: wantedKeyOf(device) + 1, keyRev: nextRevision(tx, device) });
}

/** A phone that was signed out from elsewhere may be in a thief's hands, and still holds its passes. */
export const voidPassesOf = (tx, uid) => tx.schedule({ type: REPLACE_KEYS_TASK, key: uid, at: tx.now, ownerId: uid });

export async function replaceKeys(tx, { ownerId: uid }) {
    const { memberships } = await peekHousehold(tx, uid);
    for (const ownerId of new Set([uid, ...Object.values(memberships).map((membership) => membership.ownerId)])) {
        const cameras = (await tx.list(userPath(ownerId, 'devices'), { peek: true })).filter(hasCamera);
        for (const device of cameras) if (ownerId === uid || memberships[homeIdOf(device)]) replaceKey(tx, device);
    }
}

const signWatch = (fields) => keyedHash('watchToken', ...fields.map(String)).slice(0, 32);

/** The token for the relay and for stills. It says what the camera can do, so that a bad request costs no read. */
function watchTokenFor(device, holder, expiresAt) {
    const { ownerId, id, kind, capabilities } = device;
    const abilities = capabilities.filter((each) => WATCH_CAPABILITIES.includes(each)).join('-');
    const fields = [ownerId, id, kind, abilities, holder, wantedKeyOf(device), expiresAt];
    return [...fields, signWatch(fields)].join('.');
}

const badToken = () =>
    new Refusal('badCameraToken', 'Open the camera again to go on watching.', { status: 'unauthenticated' });

/** Gives a watch token's watcher, or throws. It reads nothing, so `checkWatcher` must follow. */
export function readWatchToken(token, now) {
    const fields = token.split('.');
    const signature = fields.pop();
    const [ownerId, id, kind, abilities, holder, keyVersion, expiresAt] = fields;
    const isSigned = /^[0-9a-f]{32}$/.test(signature) && sameHash(signature, signWatch(fields));
    if (!isSigned || Number(expiresAt) <= now) throw badToken();
    return { ownerId, id, kind, capabilities: abilities.split('-'), holder, keyVersion: Number(keyVersion) };
}

/** A watch token is void from the moment that anybody loses access, whether or not the camera is online. */
export function checkWatcher({ keyVersion }, device) {
    if (!device || wantedKeyOf(device) !== keyVersion) throw badToken();
}

/**
 * Gives where the camera is, a `token` for it, the proof of the `challenge` that only it can give at each address, a
 * `pass` for when there is no internet, and a `watchToken`. `noRelay` says why the relay cannot be used, if it cannot.
 */
export const openCamera = {
    schema: z.object({ deviceId: idSchema, challenge: idSchema }),
    repeatable: true,
    async run(tx, { deviceId, challenge }, caller) {
        const device = await requireVisibleDevice(tx, caller, deviceId, CAMERA_KINDS);
        const { ready, localUrl, remoteUrl, heldKey = 0 } = device.camera;
        if (!ready) throw new Refusal('cameraNotReady', 'The camera has not finished setting up. Check that it is on.');

        const sign = (text) => createHmac('sha256', keyOf(device, heldKey).key).update(text).digest('hex');
        const holder = may(caller.role, 'control') ? 'phone' : 'viewer';
        const expiresAt = tx.now + TOKEN_LIFE_MS;
        const passId = `${holder}-${tx.now + PASS_LIFE_MS}`;
        const refusal = relayRefusal(tx.server, device);
        return {
            ...{ localUrl, remoteUrl, expiresAt },
            token: `${expiresAt}-${sign(`${holder}:${expiresAt}`)}`,
            proofs: { local: sign(`local:${challenge}`), remote: sign(`remote:${challenge}`) },
            pass: { id: passId, secret: sign(`pass:${passId}`), keyVersion: heldKey },
            watchToken: watchTokenFor(device, holder, expiresAt),
            noRelay: refusal ? { reason: refusal.reason, message: refusal.message } : null,
        };
    },
};
