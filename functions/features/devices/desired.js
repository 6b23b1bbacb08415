import { removed } from './credentials.js';
import { callFamilies, familiesOf } from './families.js';
import { openRequests } from './requests.js';
import { Transaction } from '../../services/Transaction.js';
import { devicePath } from '../../shared/paths.js';

/** The device's own path, and then those that its families need. */
function pathsOf(server, { ownerId, deviceId: id, kind }, report) {
    const others = familiesOf(server, kind).flatMap((family) => family.reads?.({ ownerId, id }, report) ?? []);
    return [devicePath({ ownerId, id }), ...others];
}

/** Reads, in one trip, all that a sync needs. */
export async function loadDevice(tx, key, report) {
    const [device] = await Promise.all(pathsOf(tx.server, key, report).map((path) => tx.get(path)));
    if (!device) throw removed();
    return device;
}

/** The `{ item, rev, value }` list that the device has yet to acknowledge. */
export const desiredOf = async (tx, device) =>
    [openRequests(device, tx.now), ...(await callFamilies(tx, device, 'desired'))].flat();

/** As `desiredOf`, outside a report. It reads whatever `records` lacks. */
export async function readDesired(server, key, records) {
    const tx = new Transaction(server, records);
    return desiredOf(tx, await loadDevice(tx, key));
}

/** Watches for up to `waitMs` until something is `desired`, and gives it with the `records` that say so. */
export function awaitDesired(server, key, waitMs) {
    const paths = pathsOf(server, key);
    const latest = new Map();
    let timer, stops;

    return new Promise((resolve, reject) => {
        function onRecord(record) {
            const records = [...latest.set(record.path, record).values()];
            if (records.length < paths.length) return;
            const settle = (desired) => desired.length > 0 && resolve({ desired, records });
            readDesired(server, key, records).then(settle, reject);
        }
        timer = setTimeout(resolve, waitMs, { desired: [] });
        stops = paths.map((path) => server.store.watch(path, onRecord, reject));
    }).finally(() => {
        clearTimeout(timer);
        for (const stop of stops) stop();
    });
}
