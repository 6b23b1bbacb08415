/**
 * What the household sees of arming is the home's `arming` field, which `shared/arming.js` describes. The server's own
 * working state is the home's log. Both are named by a `house`, which is `{ ownerId, homeId }`.
 */
import { getHousehold, saveHome } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { armingOf } from '../../shared/arming.js';
import { homeIdOf } from '../../shared/homes.js';

const EMPTY_LOG = {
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

export const houseOf = (device) => ({ ownerId: device.ownerId, homeId: homeIdOf(device) });

/** Each of an owner's logs by its home's id. It is one document, so it can be fetched before the device has named its home. */
export const logsPath = (ownerId) => vaultPath(ownerId, 'arming', 'all');

/** Undefined once the home has been deleted, which every task must expect. */
export const findHome = async (tx, { ownerId, homeId }) => (await getHousehold(tx, ownerId)).homes[homeId];

export const getArming = async (tx, house) => armingOf(await findHome(tx, house));

export async function saveArming(tx, house, fields) {
    const home = await findHome(tx, house);
    const arming = armingOf(home);
    if (Object.entries(fields).every(([name, value]) => arming[name] === value)) return;
    await saveHome(tx, { ...home, arming: { ...arming, ...fields } });
}

const logIn = (logs, { homeId }) => logs?.[homeId] ?? EMPTY_LOG;

export const getLog = async (tx, house) => logIn(await tx.get(logsPath(house.ownerId)), house);

export const peekLog = async (tx, house) => logIn(await tx.peek(logsPath(house.ownerId)), house);

export function saveLog(tx, house, fields) {
    const path = logsPath(house.ownerId);
    tx.update(path, { [house.homeId]: { ...logIn(tx.current(path), house), ...fields } });
}
