/**
 * The kinds of access that an action can declare in `actionAccess.js`, for the guard to enforce. Each has:
 * - `reads(input, uid)`: the paths to fetch in the guard's own round trip;
 * - `check(tx, input, caller)`: refuses, or gives the caller's membership as `{ ownerId, home, role, by }`. `by` is the
 *   `{ id, name }` that Activity shows;
 * - `checkPin(tx, input, caller, pin)`, only if a wrapper in `safetyPin/checks.js` has added it: gives a Refusal if the
 *   call needs the safety PIN now and `pin` is wrong;
 * - `on`: whether the input names a "device", an "incident" or a "home". Only the test of every action's access reads it.
 */
import { noSuchDevice } from '../../records/devices.js';
import { getHousehold, householdPath, peekHousehold } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import { homeIdOf, may, maySee, roleIn } from '../../shared/homes.js';
import { incidentPath } from '../../shared/incidents.js';
import { devicePath } from '../../shared/paths.js';

const noSuchHome = () => new Refusal('noSuchHome', 'That home is not on your account.', { status: 'not-found' });

export function notAllowed(permission) {
    const who = permission === 'manage' ? 'the owner of this home' : 'the owner and family';
    return new Refusal('notAllowed', `Only ${who} can do that.`, { status: 'permission-denied' });
}

/** Gives null for somebody who is not in that home. The commit fails if a member is removed meanwhile. */
async function membershipInHome(tx, uid, { ownerId, homeId }) {
    const home = (await (ownerId === uid ? peekHousehold : getHousehold)(tx, ownerId)).homes[homeId];
    const role = home?.id === homeId && roleIn(home, uid);
    if (!role) return null;
    const name = home.people.find(({ id }) => id === uid)?.name || 'The owner';
    return { ownerId, home, role, by: { id: uid, name } };
}

function requirePermission(membership, permission) {
    if (!may(membership.role, permission)) throw notAllowed(permission);
    return membership;
}

/**
 * The caller's membership of the home that a device or an incident is in, or null if they may not see it. Their own
 * account is searched first, so only a member of another's home pays for a second round trip.
 */
async function membershipForDocument(tx, { uid, readsFor }, pathUnder) {
    let found = await tx.peek(pathUnder(uid));
    if (!found) {
        const ownerIds = [
            ...new Set(Object.values((await peekHousehold(tx, uid)).memberships).map(({ ownerId }) => ownerId)),
        ];
        const paths = ownerIds.flatMap((ownerId) => [pathUnder(ownerId), householdPath(ownerId), ...readsFor(ownerId)]);
        await Promise.all(paths.map((path) => tx.peek(path)));
        const path = ownerIds.map(pathUnder).find((each) => tx.current(each));
        found = path && (await tx.get(path));
    }
    const membership = found && (await membershipInHome(tx, uid, { ownerId: found.ownerId, homeId: homeIdOf(found) }));
    return membership && maySee(membership.role, found) ? membership : null;
}

/** The action touches only the caller's own account. */
export const SELF = { reads: () => [], check: (_tx, _input, { uid }) => ({ ownerId: uid }) };

/** The caller needs `permission` in the home of the input's `deviceId`, and must be shown that device. */
export const onDevice = (permission) => ({
    on: 'device',
    reads: ({ deviceId: id }, uid) => [householdPath(uid), devicePath({ ownerId: uid, id })],
    async check(tx, { deviceId: id }, caller) {
        const membership = await membershipForDocument(tx, caller, (ownerId) => devicePath({ ownerId, id }));
        if (!membership) throw noSuchDevice();
        return requirePermission(membership, permission);
    },
});

/**
 * The same for an `incidentId`. One that is not found is left for the action to refuse, because it may be the caller's
 * own alarm from format 1, which stored no incidents.
 */
export const onIncident = (permission) => ({
    on: 'incident',
    reads: ({ incidentId: id }, uid) => [householdPath(uid), incidentPath({ ownerId: uid, id })],
    async check(tx, { incidentId: id }, caller) {
        const membership = await membershipForDocument(tx, caller, (ownerId) => incidentPath({ ownerId, id }));
        const firstHome = { ownerId: caller.uid, homeId: caller.uid };
        return requirePermission(membership ?? (await membershipInHome(tx, caller.uid, firstHome)), permission);
    },
});

/** The caller needs `permission` in the input's `homeId`, which is their own first home if it is left out. */
export const onHome = (permission) => ({
    on: 'home',
    reads: (_input, uid) => [householdPath(uid)],
    async check(tx, input, { uid }) {
        const { homeId = uid } = input;
        const ownerId = (await getHousehold(tx, uid)).memberships[homeId]?.ownerId ?? uid;
        const membership = await membershipInHome(tx, uid, { ownerId, homeId });
        if (!membership) throw noSuchHome();
        return requirePermission(membership, permission);
    },
});
