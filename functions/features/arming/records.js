/**
 * What the household sees of arming is the home's `arming` field, which `shared/arming.js` describes. The server also
 * keeps a private working state for each home. Both are found by a `homeRef`, which is `{ ownerId, homeId }`.
 */
import { getHousehold, saveHome } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { armingOf } from '../../shared/arming.js';
import { homeIdOf } from '../../shared/homes.js';

const EMPTY_STATE = {
    // The `{ mode, since, cause }` of its latest modes, oldest first, by which a report that comes late is judged.
    periods: [],
    // The `{ from, to, enteredBy }` of the latest spans in which somebody’s accepted key explains an open door.
    keySpans: [],
    // Its locks, so that a door's report can tell without a query whether a lock may be about to explain it.
    lockIds: [],
    // The triggers that are waiting for a lock's word or for the entry delay: see `triggerRules.js`.
    pending: [],
    // The end of the entry delay that the household was last told of.
    entryToldFor: null,
    // Its cameras' latest events while it was armed, which a break-in that follows them takes into its timeline.
    pictures: [],
};

export const homeRefOf = (device) => ({ ownerId: device.ownerId, homeId: homeIdOf(device) });

/**
 * Holds the working state of each of an owner's homes, by the home's id. It is one document so that it can be fetched
 * together with a device, before it is known which home the device is in.
 */
export const workingStatesPath = (ownerId) => vaultPath(ownerId, 'arming', 'all');

/** Undefined once the home has been deleted, which every task must expect. */
export const findHome = async (tx, { ownerId, homeId }) => (await getHousehold(tx, ownerId)).homes[homeId];

export const getArming = async (tx, homeRef) => armingOf(await findHome(tx, homeRef));

export async function saveArming(tx, homeRef, fields) {
    const home = await findHome(tx, homeRef);
    const arming = armingOf(home);
    if (Object.entries(fields).every(([name, value]) => arming[name] === value)) return;
    await saveHome(tx, { ...home, arming: { ...arming, ...fields } });
}

const stateIn = (states, { homeId }) => states?.[homeId] ?? EMPTY_STATE;

export const getWorkingState = async (tx, homeRef) =>
    stateIn(await tx.get(workingStatesPath(homeRef.ownerId)), homeRef);

export const peekWorkingState = async (tx, homeRef) =>
    stateIn(await tx.peek(workingStatesPath(homeRef.ownerId)), homeRef);

export function saveWorkingState(tx, homeRef, fields) {
    const path = workingStatesPath(homeRef.ownerId);
    tx.update(path, { [homeRef.homeId]: { ...stateIn(tx.current(path), homeRef), ...fields } });
}
