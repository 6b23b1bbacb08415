import { identifyDevice } from './credentials.js';
import { awaitDesired, desiredOf, loadDevice, readDesired } from './desired.js';
import { refuseOutOfTurn } from './pace.js';
import { applyReport, reportSchema } from './report.js';
import { BoundedMap } from '../../services/BoundedMap.js';
import { parseOrRefuse } from '../../services/refusal.js';
import { transact } from '../../services/transact.js';
import { SECOND_MS } from '../../shared/time.js';

const MAX_OFFERS = 200;

// By device: what woke its held sync. The answer follows at once, so the records are most likely still current.
const offers = new BoundedMap(MAX_OFFERS);

function recordsAnsweredBy({ deviceId }, acks) {
    const offer = offers.get(deviceId);
    offers.delete(deviceId);
    return acks.some(({ rev }) => offer?.revs.includes(rev)) ? offer.records : [];
}

const expiryOf = ({ value }) => value?.expiresAt ?? Infinity;

async function hold(server, key, wait) {
    const { desired, records } = await awaitDesired(server, key, wait);
    // A watch can lag, and what expires, like an engine cut, is unsafe on old news.
    if (desired.some((item) => expiryOf(item) < Infinity)) return readDesired(server, key);
    // The items hold a PIN's digits, and the answer may go to another instance, so only their revisions are kept.
    if (desired.length > 0) offers.set(key.deviceId, { revs: desired.map(({ rev }) => rev), records });
    return desired;
}

/** Gives what is `desired` now, and how to `wait` for more if the device will wait and there is nothing yet. */
async function exchange(tx, key, report) {
    const device = await applyReport(tx, await loadDevice(tx, key, report), report);
    const desired = await desiredOf(tx, device);
    if (desired.length > 0 || report.waitSec === 0) return { desired };
    const { holdCount } = device;
    return { desired, wait: { waitMs: report.waitSec * SECOND_MS, settledRev: device.rev, holdCount } };
}

export async function sync(server, { secretHash, body, closed }) {
    const key = await identifyDevice(server, secretHash);
    const report = parseOrRefuse(reportSchema(server, key.kind), body);
    refuseOutOfTurn(server, key, report);

    const assumed = recordsAnsweredBy(key, report.acks);
    const reply = await transact(server, (tx) => exchange(tx, key, report), { assumed });
    const desired = reply.wait ? await hold(server, key, { ...reply.wait, closed }) : reply.desired;

    // A slow commit or provider can outlast an item that was in time when it was chosen.
    const time = server.clock.now();
    return { time, desired: desired.filter((item) => time < expiryOf(item)) };
}
