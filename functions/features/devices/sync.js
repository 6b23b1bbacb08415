import { identifyDevice } from './credentials.js';
import { awaitDesired, desiredOf, loadDevice, readDesired } from './desired.js';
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
    return acks.some(({ rev }) => offer?.desired.some((item) => item.rev === rev)) ? offer.records : [];
}

const expiryOf = ({ value }) => value?.expiresAt ?? Infinity;

async function hold(server, key, waitSec) {
    const offer = await awaitDesired(server, key, waitSec * SECOND_MS);
    // A watch can lag, and what expires, like an engine cut, is unsafe on old news.
    if (offer.desired.some((item) => expiryOf(item) < Infinity)) return readDesired(server, key);
    if (offer.records) offers.set(key.deviceId, offer);
    return offer.desired;
}

export async function sync(server, { secretHash, body }) {
    const key = await identifyDevice(server, secretHash);
    const report = parseOrRefuse(reportSchema(server, key.kind), body);

    const exchange = async (tx) => desiredOf(tx, await applyReport(tx, await loadDevice(tx, key, report), report));
    let desired = await transact(server, exchange, { assumed: recordsAnsweredBy(key, report.acks) });
    if (desired.length === 0 && report.waitSec > 0) desired = await hold(server, key, report.waitSec);

    // A slow commit or provider can outlast an item that was in time when it was chosen.
    const time = server.clock.now();
    return { time, desired: desired.filter((item) => time < expiryOf(item)) };
}
