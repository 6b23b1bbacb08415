/** Deletes a removed device's incidents and Activity entries, which are stored under the account and not under it. */
import { endWithDevice } from './lifecycle.js';
import { INCIDENT_KINDS } from '../../shared/incidents.js';
import { userPath } from '../../shared/paths.js';
import { DAY_MS, MINUTE_MS } from '../../shared/time.js';
import { scheduleForDevice } from '../devices/records.js';
import { forgetInOutages } from '../notifications/activity.js';

export const ERASE_TASK = 'incidents.eraseForDevice';

const DOCUMENTS_AT_ONCE = 200;
const STILL_TRYING = [undefined, 'retrying', 'unknown'];

/** An all-clear is worded from its incident at each try, and a neighbour who was told of a fire must still get one. */
const owesAllClear = ({ people, endedAt }, now) =>
    now < endedAt + DAY_MS &&
    people.some(({ owedAllClear, told }) => owedAllClear && STILL_TRYING.includes(told.allClearText?.outcome));

/** A break-in belongs to the home, and outlives the sensor that raised it. */
export const isAboutHome = ({ type, data }) => type === 'incident' && Boolean(INCIDENT_KINDS[data.kind].wholeHome);

/** Deletes the documents that match, a page at a time. Gives the data of those that it had to `keep`. */
async function deleteWhere({ store }, collection, filter, keep = () => false) {
    for (;;) {
        const found = await store.query(collection, { where: [filter], limit: DOCUMENTS_AT_ONCE });
        const unwanted = found.filter(({ data }) => !keep(data));
        if (unwanted.length === 0) return found.map(({ data }) => data);
        await store.commit(unwanted.map(({ path }) => ({ path, data: null })));
    }
}

export async function onDeviceRemoved(tx, device) {
    await endWithDevice(tx, device);
    scheduleForDevice(tx, device, { type: ERASE_TASK, at: tx.now });
}

export async function eraseForDevice(tx, { ownerId, deviceId: id }) {
    const isNeeded = (incident) => owesAllClear(incident, tx.now);
    const [kept] = await Promise.all([
        deleteWhere(tx.server, userPath(ownerId, 'incidents'), ['subjectId', '==', id], isNeeded),
        deleteWhere(tx.server, userPath(ownerId, 'activity'), ['deviceId', '==', id], isAboutHome),
        forgetInOutages(tx.server, ownerId, id),
    ]);
    if (kept.length === 0) return;
    // Each wait is as long as all those before it.
    const waitMs = Math.max(MINUTE_MS, Math.min(...kept.map(({ endedAt }) => tx.now - endedAt)));
    scheduleForDevice(tx, { ownerId, id }, { type: ERASE_TASK, at: tx.now + waitMs });
}
