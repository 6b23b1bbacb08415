import { createHash, randomBytes } from 'node:crypto';

import { newNumber } from './numbers.js';
import { REPORT_EVERY_MS } from '../../functions/shared/sos.js';

export const newKey = () => randomBytes(16).toString('hex');

export const sosIdentity = (startedAt) => ({ id: newKey(), shareToken: newKey(), senderKey: newKey(), startedAt });

export const hashAsPhone = (secret, text) => createHash('sha256').update(`${secret}:${text}`).digest('hex');

/** What a phone sends with the end of a session after `pin` was typed. */
export const sealWith = ({ salt }, pin, sessionId) => hashAsPhone(hashAsPhone(salt, pin), sessionId);

/** Gives `owner` some trusted contacts, and resolves to them. */
export async function addContacts(owner, count) {
    const contacts = Array.from({ length: count }, (_, index) => ({
        id: newKey(),
        name: `Contact ${index + 1}`,
        phone: newNumber(),
    }));
    for (const contact of contacts) await owner.call('contacts.save', contact);
    return contacts;
}

/** A fix every 10 s of a drive that keeps turning, so that its trail thins and compresses badly. */
export function windingDrive(fromAt, spanMs) {
    let [lat, lng, heading] = [6.6018, 3.3515, 0];
    return Array.from({ length: spanMs / REPORT_EVERY_MS }, (_, index) => {
        heading += Math.sin(index * index);
        lat += 0.001 * Math.cos(heading);
        lng += 0.001 * Math.sin(heading);
        return { lat, lng, accuracyM: 12, at: fromAt + index * REPORT_EVERY_MS };
    });
}
