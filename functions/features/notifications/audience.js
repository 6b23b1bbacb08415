import { vaultPath } from '../../services/privatePaths.js';
import { userPath } from '../../shared/paths.js';

const NO_CHANNELS = { push: false, sms: false, inApp: false };

/** What `peopleToTell` reads for a device. Fetch these with the device, and an alarm takes one trip. */
export const audiencePaths = (ownerId) => [vaultPath(ownerId)];

async function neighboursOf(tx, { ownerId, device, alreadyTexted }) {
    const chosenId = device?.detector?.neighbourId;
    const ids = [...new Set([chosenId, ...alreadyTexted])].filter((id) => id && id !== ownerId);
    const contacts = (ids.length > 0 && (await tx.get(vaultPath(ownerId)))?.contacts) || [];
    return ids.map((id) => {
        const { name = null, phone = null } = contacts.find((contact) => contact.id === id) ?? {};
        return { id, name, hasApp: false, phone, textAtOnce: false, former: id !== chosenId };
    });
}

/**
 * The one answer to "who is told?" about `device`, or about the account itself when there is no device. It is asked
 * again at every step and every try, so that a change takes effect at once.
 *
 * Each person is `{ id, name, hasApp, textAtOnce }`. One with the app has their account's id, and their `toggles`. One
 * without it hears only of incidents, and has a `phone`, which is null if the contact has been deleted. Somebody in
 * `alreadyTexted` who is no longer chosen is marked `former`, and gets only the all-clear.
 */
export async function peopleToTell(tx, { ownerId, device = null, alreadyTexted = [] }) {
    const [user, neighbours] = await Promise.all([
        device ? null : tx.get(userPath(ownerId)),
        neighboursOf(tx, { ownerId, device, alreadyTexted }),
    ]);
    const toggles = device?.channels ?? user?.notificationDefaults ?? NO_CHANNELS;
    return [{ id: ownerId, name: null, hasApp: true, toggles, textAtOnce: toggles.sms }, ...neighbours];
}

/** How the outbox reaches one of those people on `channel`. */
export const addressOf = ({ id, hasApp, phone }, channel) => (hasApp ? { channel, uid: id } : { channel, phone });
