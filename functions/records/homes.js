/**
 * `vaults/{uid}/household/all` holds one person's `homes` by id, and their `memberships` of other people's homes, each
 * `{ ownerId, role }` by the home's id. It is one document so that an alarm or the guard needs one read. The app and
 * the rules read copies: `users/{uid}/homes/{id}`, and `memberships` on `users/{uid}`.
 *
 * It also has `hasSirens` once its owner has added a siren: see `features/incidents/sirens.js`.
 */
import { vaultPath } from '../services/privatePaths.js';
import { Refusal } from '../services/refusal.js';
import { armingOf, guardsHouse, MODES } from '../shared/arming.js';
import { alertNamesHome, homeIdOf, homeName, homePath, newHome, ownerEntry, shownToOf } from '../shared/homes.js';
import { userPath } from '../shared/paths.js';

export const householdPath = (uid) => vaultPath(uid, 'household', 'all');

const withDefaults = (stored, uid) => ({
    memberships: {},
    ...stored,
    homes: { [uid]: newHome(uid), ...stored?.homes },
});

/** The commit fails if the household has changed meanwhile. */
export const getHousehold = async (tx, uid) => withDefaults(await tx.get(householdPath(uid)), uid);

export const peekHousehold = async (tx, uid) => withDefaults(await tx.peek(householdPath(uid)), uid);

/**
 * The home that a device or an incident is in. An incident can outlive its home, so for a home that has been deleted
 * this gives a blank one with no members.
 */
export async function homeOf(tx, device) {
    const id = homeIdOf(device);
    return (await peekHousehold(tx, device.ownerId)).homes[id] ?? newHome(device.ownerId, id);
}

/**
 * The fields that tie an event or an incident to a device's home, and by which the rules let members read it. `home` is
 * null where the alert does not name it.
 */
export async function homeFieldsOf(tx, device) {
    const [{ homes, memberships }, home] = await Promise.all([peekHousehold(tx, device.ownerId), homeOf(tx, device)]);
    const needsName = alertNamesHome(home, Object.keys({ ...homes, ...memberships }).length);
    return { homeId: home.id, home: needsName ? { name: homeName(home) } : null, shownTo: shownToOf(device) };
}

/** Also brings the owner's name up to date, which they change without the server. */
export async function saveHome(tx, changed) {
    const { ownerId, id, people } = changed;
    const [owner] = await Promise.all([tx.peek(userPath(ownerId)), tx.get(householdPath(ownerId))]);
    const home = { ...changed, people: [ownerEntry(owner), ...people.filter(({ role }) => role !== 'owner')] };
    tx.update(householdPath(ownerId), { homes: { ...tx.current(householdPath(ownerId))?.homes, [id]: home } });
    return tx.set(homePath(home), home);
}

export function deleteHome(tx, home) {
    const { [home.id]: _deleted, ...homes } = tx.current(householdPath(home.ownerId)).homes;
    tx.update(householdPath(home.ownerId), { homes });
    tx.delete(homePath(home));
}

/** Stores a member's side of their place in `home`. With no `role`, it ends. */
export async function saveMembership(tx, home, uid, role) {
    const [user] = await Promise.all([tx.get(userPath(uid)), tx.get(householdPath(uid))]);
    if (!user) return;
    const { [home.id]: _before, ...memberships } = tx.current(householdPath(uid))?.memberships ?? {};
    if (role) memberships[home.id] = { ownerId: home.ownerId, role };
    for (const path of [householdPath(uid), userPath(uid)]) tx.update(path, { memberships });
}

export async function devicesIn(tx, home) {
    const devices = await tx.list(userPath(home.ownerId, 'devices'), { peek: true });
    return devices.filter((device) => homeIdOf(device) === home.id);
}

/** Taking a sensor, siren or lock out of an armed home would lower its mode without the safety PIN. */
export function refuseWhileArmed(home, device, deed) {
    const { mode } = armingOf(home);
    if (mode === 'off' || !guardsHouse(device)) return;
    throw new Refusal('homeArmed', `${MODES[mode]} is on. Turn it off before you ${deed} ${device.name}.`);
}
