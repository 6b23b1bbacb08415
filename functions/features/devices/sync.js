import { identifyDevice } from './credentials.js';
import { awaitDesired, desiredOf, loadDevice, readDesired } from './desired.js';
import { awaitsProof, hasSameCounters, lastCountersOf } from './order.js';
import { refuseIfToldToWait } from './pace.js';
import { readReport } from './readReport.js';
import { applyReport } from './report.js';
import { withLatestContact } from '../../records/deviceFamilies.js';
import { BoundedMap } from '../../services/BoundedMap.js';
import { transact } from '../../services/transact.js';
import { SECOND_MS } from '../../shared/time.js';

const MAX_OFFERS = 200;
// A device whose counters may have fallen back is held only this long, so that its next report comes soon.
const PROVING_WAIT_SEC = 5;

// By device: what woke its held sync. The answer follows at once, so the records are most likely still current.
const offers = new BoundedMap(MAX_OFFERS);

function recordsAnsweredBy({ deviceId }, acks) {
    const offer = offers.get(deviceId);
    offers.delete(deviceId);
    return acks.some(({ rev }) => offer?.revs.includes(rev)) ? offer.records : [];
}

const expiryOf = ({ value }) => value?.expiresAt ?? Infinity;

export const withoutExpired = (desired, time) => desired.filter((item) => time < expiryOf(item));

/** How a device's sync is to be held, once its report has been applied. */
export function waitOf(device, report, now) {
    const waitSec = awaitsProof(device, now) ? Math.min(report.waitSec, PROVING_WAIT_SEC) : report.waitSec;
    return { waitMs: waitSec * SECOND_MS, settledRev: device.rev, holdCount: device.holdCount };
}

async function hold(server, key, wait) {
    const { desired, records } = await awaitDesired(server, key, wait);
    // A watch can lag, so an item that expires, such as an engine cut, is sent only after a fresh read.
    if (desired.some((item) => expiryOf(item) < Infinity)) return readDesired(server, key);
    // The items hold a PIN's digits, and the answer may go to another instance, so only their revisions are kept.
    if (desired.length > 0) offers.set(key.deviceId, { revs: desired.map(({ rev }) => rev), records });
    return desired;
}

/** What was malformed in a report, and its counters if they made the server ignore its state. */
export function setAsideIn(report, device) {
    const last = lastCountersOf(device);
    if (report.lacksState || hasSameCounters({ ...last, ...report }, last)) return report.setAside;
    const message = `The state was ignored, because the newest report is boot ${last.boot}, seq ${last.seq}.`;
    return [...report.setAside, { field: 'state', message }];
}

/** Gives what is `desired` now, and how to `wait` for more if the device will wait and there is nothing yet. */
async function exchange(tx, key, report) {
    const stored = await applyReport(tx, await loadDevice(tx, key, report), report);
    const device = await withLatestContact(tx, stored);
    const desired = await desiredOf(tx, device);
    const setAside = setAsideIn(report, device);
    if (desired.length > 0 || report.waitSec === 0) return { desired, setAside };
    return { desired, setAside, wait: waitOf(device, report, tx.now) };
}

export async function sync(server, { secretHash, body, closed }) {
    const key = await identifyDevice(server, secretHash);
    const report = readReport(server, key.kind, body);
    refuseIfToldToWait(server, key, report);

    const assumed = recordsAnsweredBy(key, report.acks);
    const reply = await transact(server, (tx) => exchange(tx, key, report), { assumed });
    const desired = reply.wait ? await hold(server, key, { ...reply.wait, closed }) : reply.desired;

    // An item may have expired during a slow commit or a slow provider's call, so its time is checked again.
    const time = server.clock.now();
    const { setAside } = reply;
    return { time, desired: withoutExpired(desired, time), ...(setAside.length > 0 && { setAside }) };
}
