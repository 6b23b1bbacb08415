import { z } from 'zod';

import { keyPath, removed } from './credentials.js';
import { checkRateLimit } from '../../services/rateLimit.js';
import { parseOrRefuse, Refusal } from '../../services/refusal.js';
import { keyedHash } from '../../services/secrets.js';
import { transact } from '../../services/transact.js';
import { CAPABILITIES, DEVICE_KINDS, pairingCodeSchema } from '../../shared/devices.js';
import { nameSchema } from '../../shared/fields.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../shared/time.js';

const ANNOUNCEMENT_LIFE_MS = 30 * MINUTE_MS;
// A waiting device says hello every few seconds, and not every one is worth a write.
const NOTE_HELLO_EVERY_MS = 4 * SECOND_MS;
// A device that is reset while it waits comes back with a new secret, and its old one is never heard again.
const ABANDONED_AFTER_MS = 20 * SECOND_MS;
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
    heartbeatSec: z.int().min(5).max(86400),
});

export const hashCode = (pairingCode) => keyedHash('pairingCode', pairingCode);
export const announcementPath = (codeHash) => `announcements/${codeHash}`;

/**
 * An announcement is a device that is waiting to be claimed: `{ secretHash, traits, heardAt, expiresAt }`. `traits` is
 * what it said of itself, and `heardAt` the time of its latest hello, which format 1 did not store.
 */
export async function liveAnnouncement(tx, codeHash) {
    const announcement = await tx.get(announcementPath(codeHash));
    return announcement?.expiresAt > tx.now
        ? { heardAt: announcement.expiresAt - ANNOUNCEMENT_LIFE_MS, ...announcement }
        : null;
}

export function hello(server, { secretHash, body, address }) {
    const { pairingCode, ...traits } = parseOrRefuse(helloSchema, body);
    const codeHash = hashCode(pairingCode);

    return transact(server, async (tx) => {
        const [key, announcement] = await Promise.all([tx.get(keyPath(secretHash)), liveAnnouncement(tx, codeHash)]);
        if (key?.removed) throw removed();
        if (key) return { claimed: true, time: tx.now };

        const path = announcementPath(codeHash);
        const silentForMs = tx.now - (announcement?.heardAt ?? 0);
        if (announcement?.secretHash === secretHash) {
            if (silentForMs >= NOTE_HELLO_EVERY_MS) tx.update(path, { heardAt: tx.now });
        } else if (silentForMs >= ABANDONED_AFTER_MS) {
            const spend = await checkRateLimit(tx, ANNOUNCEMENTS, address);
            spend();
            tx.set(path, { secretHash, traits, heardAt: tx.now, expiresAt: tx.now + ANNOUNCEMENT_LIFE_MS });
        } else {
            const message = 'Another device has announced this pairing code.';
            throw new Refusal('codeInUse', message, { status: 'already-exists' });
        }
        return { claimed: false, time: tx.now };
    });
}
