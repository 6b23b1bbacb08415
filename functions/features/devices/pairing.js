import { z } from 'zod';

import { addDevice } from './addDevice.js';
import { keyPath, removed } from './credentials.js';
import { findDevice } from './records.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { openAllowance } from '../../services/rateLimit.js';
import { parseOrRefuse, Refusal } from '../../services/refusal.js';
import { keyedHash } from '../../services/secrets.js';
import { transact } from '../../services/transact.js';
import { CAPABILITIES, claimSchema, DEVICE_KINDS, pairingCodeSchema } from '../../shared/devices.js';
import { nameSchema, timeSchema } from '../../shared/fields.js';
import { HOUR_MS, MINUTE_MS } from '../../shared/time.js';

const ANNOUNCEMENT_LIFE_MS = 30 * MINUTE_MS;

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
const ANNOUNCEMENTS = {
    name: 'announcements',
    max: 2000,
    windowMs: HOUR_MS,
    message: 'Too many new devices from this network.',
};

const helloSchema = z.object({
    pairingCode: pairingCodeSchema,
    kind: z.enum(Object.keys(DEVICE_KINDS)),
    model: nameSchema,
    capabilities: z.array(z.enum(CAPABILITIES)).max(CAPABILITIES.length).default([]),
    checkInSec: z.int().min(5).max(86400),
});

const hashCode = (pairingCode) => keyedHash('pairingCode', pairingCode);
const announcementPath = (codeHash) => `announcements/${codeHash}`;
export const pairingPath = (codeHash) => `pairings/${codeHash}`;

async function liveAnnouncement(tx, codeHash) {
    const announcement = await tx.get(announcementPath(codeHash));
    return announcement?.expiresAt > tx.now ? announcement : null;
}

export function hello(server, { secretHash, body, address }) {
    const { pairingCode, ...traits } = parseOrRefuse(helloSchema, body);
    const codeHash = hashCode(pairingCode);

    return transact(server, async (tx) => {
        const [key, announcement] = await Promise.all([tx.get(keyPath(secretHash)), liveAnnouncement(tx, codeHash)]);
        if (key?.removed) throw removed();
        if (key) return { claimed: true, time: tx.now };

        if (!announcement) {
            const spend = await openAllowance(tx, ANNOUNCEMENTS, address);
            spend();
            const expiresAt = tx.now + ANNOUNCEMENT_LIFE_MS;
            tx.set(announcementPath(codeHash), { secretHash, traits, expiresAt });
        } else if (announcement.secretHash !== secretHash) {
            const message = 'Another device has announced this pairing code.';
            throw new Refusal('codeInUse', message, { status: 'already-exists' });
        }
        return { claimed: false, time: tx.now };
    });
}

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
