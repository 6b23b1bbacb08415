import { homeOf, householdPath } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { channelsOf, maySee } from '../../shared/homes.js';
import { areaOf } from '../../shared/outages.js';
import { userPath } from '../../shared/paths.js';

const NO_CHANNELS = { push: false, sms: false, inApp: false };

/** What a new alarm reads to find who is told. Fetch these with the device, and it takes one trip. */
export const audiencePaths = (ownerId) => [householdPath(ownerId), vaultPath(ownerId)];

async function togglesOf(tx, uid, device) {
    if (uid === device?.ownerId) return device.channels ?? NO_CHANNELS;
    const profile = await tx.peek(userPath(uid));
    if (!profile) return NO_CHANNELS;
    return device ? channelsOf(device, profile) : profile.notificationDefaults;
}

/** A detector from format 1 names one contact, until `homes/format1.js` makes that contact a neighbour of the home. */
async function format1Neighbours(tx, { ownerId, detector }) {
    const contacts = (detector?.neighbourId && (await tx.peek(vaultPath(ownerId)))?.contacts) || [];
    return contacts.filter(({ id }) => id === detector.neighbourId);
}

/**
 * The one answer to "who is told?" about `device`, or about the account itself when there is no device. It is asked
 * again at every step and every try, so that a change takes effect at once.
 *
 * Each person is `{ id, name, phone, hasApp, textAtOnce }`. One with the app has their account's id, a `role` and their
 * `toggles`. One without it has a `language`, and hears only of incidents.
 *
 * Members' toggles cost a second trip. An alarm rings whatever they are, so it leaves them out with `quick`.
 */
export async function peopleToTell(tx, { ownerId, device = null, quick = false }) {
    const home = device && (await homeOf(tx, device));
    const listed = home?.people.length ? home.people : [{ id: ownerId, name: '', phone: null, role: 'owner' }];
    const withApp = listed
        .filter(({ role }) => !device || maySee(role, device))
        .map(async ({ id, name, phone, role }) => {
            const toggles = quick && id !== ownerId ? undefined : await togglesOf(tx, id, device);
            return { id, name, phone, role, hasApp: true, toggles, textAtOnce: toggles?.sms };
        });
    // A vehicle may be anywhere, so the people next door can do nothing for it.
    const nearby =
        device && areaOf(device) === 'home' ? [...home.neighbours, ...(await format1Neighbours(tx, device))] : [];
    const without = nearby.map(({ id, name, phone, language = 'en', textAtOnce = false }) => ({
        id,
        name,
        phone,
        hasApp: false,
        language,
        textAtOnce,
    }));
    return [...(await Promise.all(withApp)), ...without];
}

/** How the outbox reaches one of those people on `channel`. */
export const addressOf = ({ id, hasApp, phone }, channel) => (hasApp ? { channel, uid: id } : { channel, phone });
