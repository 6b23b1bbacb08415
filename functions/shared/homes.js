/** Homes, the people who share them, and what each may do. `firestore.rules` repeats the parts about reading. */
import { z } from 'zod';

import { DEVICE_KINDS } from './devices.js';
import { idSchema, nameSchema, tidy } from './fields.js';
import { userPath } from './paths.js';
import { phoneSchema } from './phone.js';
import { DAY_MS } from './time.js';

export const MAX_HOMES = 10;
export const MAX_MEMBERSHIPS = 10;
export const MAX_PEOPLE = 10;
export const MAX_NEIGHBOURS = 5;
export const ADDRESS_MAX_CHARS = 200;
export const INVITATION_LASTS_MS = 7 * DAY_MS;

export const ROLES = { owner: 'Owner', family: 'Family', staff: 'Staff' };

export const LANGUAGES = { en: 'English', pcm: 'Nigerian Pidgin', ha: 'Hausa', yo: 'Yoruba', ig: 'Igbo' };

const PERMISSIONS = {
    // Look at a device as it is now, and get and answer its alarms.
    view: ['owner', 'family', 'staff'],
    // Read Activity, PIN lists, logs, trips and recordings.
    history: ['owner', 'family'],
    // Make guest PINs, send commands and change a device's settings.
    control: ['owner', 'family'],
    // Change the home and its people, and add, share, move or remove devices.
    manage: ['owner'],
};

export const may = (role, permission) => PERMISSIONS[permission].includes(role);

/** For each role, the values of a device's `shownTo` that let them see it. */
export const SHOWN_TO_ROLE = {
    owner: ['owner', 'family', 'everybody'],
    family: ['family', 'everybody'],
    staff: ['everybody'],
};

const SHOWN_BY_GROUP = { detectors: 'everybody', vehicles: 'owner' };

/** A device from format 1 has neither of these fields. It is in its owner's first home, which has the owner's id. */
export const homeIdOf = (device) => device.homeId ?? device.ownerId;
export const shownToOf = (device) => device.shownTo ?? SHOWN_BY_GROUP[DEVICE_KINDS[device.kind].group] ?? 'family';

/**
 * A device as everybody in the home may see it during a break-in. If it is private to the owner, its kind replaces its
 * name and its place is left out.
 */
export function asShownToAll(device) {
    const unnamed = shownToOf(device) === 'owner' && { name: DEVICE_KINDS[device.kind].label, place: '' };
    return { ...device, ...unnamed, shownTo: 'everybody' };
}

export const maySee = (role, device) => Boolean(SHOWN_TO_ROLE[role]?.includes(shownToOf(device)));

export const roleIn = (home, uid) => (home.ownerId === uid ? 'owner' : home.people.find(({ id }) => id === uid)?.role);

/** One person's channel choices for a device. The owner's are on the device, and a member's on their own `profile`. */
export const channelsOf = (device, profile) =>
    profile.id === device.ownerId
        ? device.channels
        : (profile.deviceChannels?.[device.id] ?? profile.notificationDefaults);

export const homePath = ({ ownerId, id }) => userPath(ownerId, 'homes', id);

/** `users/{ownerId}/homes/{id}`. It may also have `arming`, which `arming.js` describes. */
export const newHome = (ownerId, id = ownerId) => ({
    id,
    ownerId,
    name: '',
    address: '',
    // The `{ name, phone }` of somebody to call there.
    contact: null,
    // Each `{ id, name, phone, role, joinedAt }`, with the owner first.
    people: [],
    // The people without the app who are texted about an alarm: see `neighbourSchema`.
    neighbours: [],
    createdAt: 0,
});

export const ownerEntry = ({ id, displayName, phone, createdAt }) => ({
    id,
    name: displayName,
    phone,
    role: 'owner',
    joinedAt: createdAt,
});

/** An owner's homes, oldest first. The first has no document until something is saved to it. */
export function ownHomes(stored, profile) {
    const unsaved = stored.some(({ id }) => id === profile.id)
        ? []
        : [{ ...newHome(profile.id), people: [ownerEntry(profile)] }];
    return [...unsaved, ...stored].sort((one, other) => one.createdAt - other.createdAt);
}

/** A home that was never named is just "Home", until it is shared and the others need to know whose it is. */
export function homeName({ name, people }, { shared = people.length > 1 } = {}) {
    const ownerName = shared && people[0].name;
    return name || (ownerName ? `${ownerName}’s home` : 'Home');
}

/** An alert names its home unless the name would tell nobody anything: one person, with one home. */
export const alertNamesHome = (home, homeCount) => homeCount > 1 || home.people.length > 1;

export const homeSchema = z.object({
    name: nameSchema,
    address: z
        .string()
        .overwrite(tidy)
        .max(ADDRESS_MAX_CHARS, `Use at most ${ADDRESS_MAX_CHARS} characters.`)
        .default(''),
    contact: z.object({ name: nameSchema, phone: phoneSchema() }).nullable().default(null),
});

export const memberRoleSchema = z.enum(['family', 'staff'], 'Choose Family or Staff.');

export const invitationSchema = z.object({ name: nameSchema, phone: phoneSchema(), role: memberRoleSchema });

/** Somebody who is not `textAtOnce` is texted only when nobody has seen an alarm for two minutes. */
export const neighbourSchema = z.object({
    id: idSchema,
    name: nameSchema,
    phone: phoneSchema({ abroad: true }),
    language: z.enum(Object.keys(LANGUAGES)).default('en'),
    textAtOnce: z.boolean().default(false),
});
