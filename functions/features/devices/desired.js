import { removed } from './credentials.js';
import { openRequests } from './requests.js';
import { callFamilies, familiesOf } from '../../records/deviceFamilies.js';
import { Transaction } from '../../services/Transaction.js';
import { devicePath } from '../../shared/paths.js';

/** The device's own path, and then those that its families need. */
function pathsOf(server, { ownerId, deviceId: id, kind }, report) {
    const others = familiesOf(server, kind).flatMap((family) => family.reads?.({ ownerId, id }, report) ?? []);
    return [devicePath({ ownerId, id }), ...others];
}

/** Reads, in one trip, all that a sync needs. */
export async function loadDevice(tx, key, report) {
    const peeks = familiesOf(tx.server, key.kind).flatMap((family) => (report && family.peeks?.(key, report)) ?? []);
    const [device] = await Promise.all([
        ...pathsOf(tx.server, key, report).map((path) => tx.get(path)),
        ...peeks.map((path) => tx.peek(path)),
    ]);
    if (!device || device.resets !== key.resets) throw removed();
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

/**
 * What is desired according to watched records. A watch can lag, so items up to the revision `settledRev` are left out,
 * and a device that seems to be gone is read again to be sure.
 */
async function offerFrom(server, key, [deviceRecord, ...others], settledRev) {
    const records = deviceRecord.data ? [deviceRecord, ...others] : [];
    const desired = await readDesired(server, key, records);
    return { desired: desired.filter(({ rev }) => rev > settledRev), records };
}

/**
 * Watches `paths`, of which the first may be a device's, until `look(records)` gives something. It gives nothing after
 * `waitMs`, when the request has `closed`, or when the device's `holdCount` shows that it has begun a later hold. Cloud
 * Run does not say when a device hangs up, and the later hold may be on any instance, so only the document can tell.
 */
export function watchUntil(server, paths, { waitMs, holdCount, closed }, look) {
    const latest = new Map();
    let timer, stops;

    return new Promise((resolve, reject) => {
        const giveUp = () => resolve(undefined);

        async function onRecord(record) {
            latest.set(record.path, record);
            if (latest.size < paths.length) return;
            const records = paths.map((path) => latest.get(path));
            if (records[0].data?.holdCount > holdCount) return giveUp();
            const found = await look(records);
            if (found) resolve(found);
        }
        timer = setTimeout(giveUp, waitMs);
        closed.then(giveUp);
        stops = paths.map((path) => server.store.watch(path, (record) => onRecord(record).catch(reject), reject));
    }).finally(() => {
        clearTimeout(timer);
        for (const stop of stops) stop();
    });
}

/** Waits until something new is `desired`, and gives it with the `records` that say so. Both are empty if nothing is. */
export async function awaitDesired(server, key, { settledRev, ...wait }) {
    async function look(records) {
        const offer = await offerFrom(server, key, records, settledRev);
        return offer.desired.length > 0 && offer;
    }
    return (await watchUntil(server, pathsOf(server, key), wait, look)) ?? { desired: [], records: [] };
}
