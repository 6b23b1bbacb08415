import { z } from 'zod';

import { addDevice } from './addDevice.js';
import { keyPath } from './credentials.js';
import { announcementPath, hashCode, liveAnnouncement } from './hello.js';
import { findDevice } from './records.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { openAllowance } from '../../services/rateLimit.js';
import { Refusal } from '../../services/refusal.js';
import { claimSchema, pairingCodeSchema } from '../../shared/devices.js';
import { timeSchema } from '../../shared/fields.js';
import { MINUTE_MS } from '../../shared/time.js';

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

export const pairingPath = (codeHash) => `pairings/${codeHash}`;

function unclaimable(pairing) {
    if (pairing) {
        const message = 'This device belongs to another account. Reset it to factory settings, then try again.';
        return new Refusal('alreadyOwned', message, { status: 'already-exists' });
    }
    const message = 'No device is waiting with that code. Check the label, and that the device is on and connected.';
    return new Refusal('wrongPairingCode', message, { status: 'not-found', field: 'pairingCode' });
}

/**
 * Lets the phone follow a device onto Wi-Fi. `waiting` means that it can be claimed, and `heard` that it has an owner
 * and has reported after `since`. `deviceId` is given only to that owner.
 */
export const lookUp = {
    schema: z.object({ pairingCode: pairingCodeSchema, since: timeSchema.optional() }),
    repeatable: true,
    async run(tx, { pairingCode, since = tx.now }, { uid }) {
        const codeHash = hashCode(pairingCode);
        const [countLookUp, announcement, pairing] = await Promise.all([
            openAllowance(tx, LOOK_UPS, uid),
            liveAnnouncement(tx, codeHash),
            tx.get(pairingPath(codeHash)),
        ]);
        countLookUp();
        const device = pairing && (await findDevice(tx, pairing));
        return {
            time: tx.now,
            waiting: Boolean(announcement),
            heard: Boolean(device) && device.lastSeenAt > since,
            deviceId: device?.ownerId === uid ? device.id : null,
        };
    },
};

export const claim = {
    schema: claimSchema,
    repeatable: true,
    async run(tx, { pairingCode, name, place }, { uid }) {
        const codeHash = hashCode(pairingCode);
        const [countWrongCode, announcement, pairing] = await Promise.all([
            openAllowance(tx, WRONG_CODES, uid),
            liveAnnouncement(tx, codeHash),
            tx.get(pairingPath(codeHash)),
        ]);
        // One secret may have announced two codes, and it can have only one owner.
        if (!announcement || (await tx.get(keyPath(announcement.secretHash)))) {
            if (pairing?.ownerId === uid) return { deviceId: pairing.deviceId, kind: pairing.kind };
            countWrongCode();
            return unclaimable(pairing);
        }

        const { secretHash, traits } = announcement;
        const device = await addDevice(tx, secretHash, { ...traits, ownerId: uid, name, place });
        const claimed = { deviceId: device.id, kind: device.kind };
        tx.delete(announcementPath(codeHash));
        tx.set(pairingPath(codeHash), { ...claimed, ownerId: uid });
        tx.update(deviceVaultPath(device), { codeHash });
        return claimed;
    },
};
