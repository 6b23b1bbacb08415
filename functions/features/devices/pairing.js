import { z } from 'zod';

import { addDevice, restoreDevice } from './addDevice.js';
import { keyPath } from './credentials.js';
import { announcementPath, hashCode, liveAnnouncement } from './hello.js';
import { takeOffline } from './silence.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { findDevice, updateDevice } from '../../records/devices.js';
import { deviceVaultPath, vaultPath } from '../../services/privatePaths.js';
import { checkRateLimit } from '../../services/rateLimit.js';
import { Refusal } from '../../services/refusal.js';
import { claimSchema, DEVICE_KINDS, pairingCodeSchema } from '../../shared/devices.js';
import { idSchema, timeSchema } from '../../shared/fields.js';
import { MINUTE_MS } from '../../shared/time.js';
import { emit } from '../notifications/emit.js';

const WRONG_CODES = {
    name: 'wrongPairingCodes',
    max: 20,
    windowMs: 10 * MINUTE_MS,
    message: 'Too many wrong pairing codes.',
};
const LOOK_UPS = {
    name: 'pairingLookUps',
    max: 600,
    windowMs: 10 * MINUTE_MS,
    message: 'Too many tries at adding a device.',
};

/** A pairing is `{ ownerId, deviceId, kind }`: the entry that last claimed a code. */
export const pairingPath = (codeHash) => `pairings/${codeHash}`;

function unclaimable(pairing) {
    if (pairing) {
        const message =
            'This device is already in somebody’s home. If you share that home, ask its owner for an invitation.';
        return new Refusal('alreadyOwned', message, { status: 'already-exists' });
    }
    const message =
        'No device is waiting with that code. Check the code on its label, that it is switched on, and that you chose the right type of device.';
    return new Refusal('wrongPairingCode', message, { status: 'not-found', field: 'pairingCode' });
}

function wrongKind(chosen, kind) {
    const [expected, real] = [chosen, kind].map((each) => DEVICE_KINDS[each].label.toLowerCase());
    return new Refusal('wrongKind', `You chose a ${expected}, but this code belongs to a ${real}.`, { kind });
}

/** The caller's own entry for a device that has been reset, even if somebody else has held the device since. */
async function earlierEntry(tx, uid, codeHash) {
    const vaults = await tx.server.store.query(vaultPath(uid, 'devices'), { where: [['codeHash', '==', codeHash]] });
    const ids = vaults.map(({ path }) => path.split('/').at(-1));
    const devices = await Promise.all(ids.map((deviceId) => findDevice(tx, { ownerId: uid, deviceId })));
    // Format 1 made a new entry at each reset, so there can be several.
    return devices.filter(Boolean).sort((one, other) => other.addedAt - one.addedAt)[0];
}

/**
 * Anybody who has seen a label can announce its code, so a claim does not prove that the device was reset. The old entry
 * therefore keeps its secret and everything else, and its next report, if one comes, puts it back online.
 */
async function markClaimedElsewhere(tx, pairing) {
    const device = await findDevice(tx, pairing);
    if (!device) return;
    await takeOffline(tx, updateDevice(tx, device, { claimedElsewhereAt: tx.now }));
    await emit(tx, device, 'claimedElsewhere');
}

/**
 * Lets the phone follow a device onto Wi-Fi. It answers with:
 *
 * - `waiting`: it can be claimed, as a device of this `kind`. It is `announced` if it has also said hello after `since`
 * - `owned`: an account holds its code. It is `heard` if it has also reported to that account after `since`
 * - `deviceId`: given only to that account
 */
export const lookUp = {
    schema: z.object({ pairingCode: pairingCodeSchema, since: timeSchema.optional() }),
    repeatable: true,
    async run(tx, { pairingCode, since = tx.now }, { uid }) {
        const codeHash = hashCode(pairingCode);
        const [countLookUp, announcement, pairing] = await Promise.all([
            checkRateLimit(tx, LOOK_UPS, uid),
            liveAnnouncement(tx, codeHash),
            tx.get(pairingPath(codeHash)),
        ]);
        countLookUp();
        const device = pairing && (await findDevice(tx, pairing));
        return {
            time: tx.now,
            waiting: Boolean(announcement),
            kind: announcement?.traits.kind ?? null,
            announced: announcement?.heardAt > since,
            owned: Boolean(device),
            heard: Boolean(device) && device.lastSeenAt > since,
            deviceId: device?.ownerId === uid ? device.id : null,
        };
    },
};

/** With a `kind`, a device of any other kind is refused. A repeat gives the same entry, and changes nothing. */
export const claim = {
    schema: claimSchema.extend({ kind: z.enum(Object.keys(DEVICE_KINDS)).optional(), homeId: idSchema.optional() }),
    repeatable: true,
    async run(tx, { pairingCode, kind, name, place, homeId }, { uid }) {
        const codeHash = hashCode(pairingCode);
        const [countWrongCode, announcement, pairing, earlier] = await Promise.all([
            checkRateLimit(tx, WRONG_CODES, uid),
            liveAnnouncement(tx, codeHash),
            tx.get(pairingPath(codeHash)),
            earlierEntry(tx, uid, codeHash),
        ]);
        // One secret may have announced two codes, and it can have only one owner.
        if (!announcement || (await tx.get(keyPath(announcement.secretHash)))) {
            if (pairing?.ownerId === uid) return { deviceId: pairing.deviceId, kind: pairing.kind };
            countWrongCode();
            return unclaimable(pairing);
        }

        const { secretHash, traits } = announcement;
        if (kind && kind !== traits.kind) throw wrongKind(kind, traits.kind);
        if (pairing && pairing.ownerId !== uid) await markClaimedElsewhere(tx, pairing);

        const restored = earlier?.kind === traits.kind;
        const device = restored
            ? await restoreDevice(tx, earlier, secretHash, { ...traits, name, place })
            : await addDevice(tx, secretHash, { ...traits, ownerId: uid, homeId, name, place });
        if (homeId) await callFamilies(tx, device, 'onPlaced', homeId);
        const claimed = { deviceId: device.id, kind: device.kind };
        tx.delete(announcementPath(codeHash));
        tx.set(pairingPath(codeHash), { ...claimed, ownerId: uid });
        tx.update(deviceVaultPath(device), { codeHash });
        return { ...claimed, restored };
    },
};
