/**
 * The relay passes video from a camera to phones that cannot reach it. Their requests may land on different instances,
 * so they meet in two kinds of document, and the bytes rest in the media store.
 *
 * `relays/{deviceId}` exists only while the camera is in use, and holds:
 * - `openUntil`: when the camera may stop listening, and `boot`: the start of the camera in which it was called;
 * - `views`: for each, the lease that players renew by fetching its playlist. It lasts `until` a time, and notes when it
 *   was `renewedAt` and the view's count of `pieces` then;
 * - `asks`: what the camera has yet to do, each with its number `n` and when it `endsAt`. One is `{ live: view }`, or a
 *   request (see `asks.js`), which gains an `answer`;
 * - `starts`: where each of the last few players was told to start, as `{ player, view, seq, pieces }`. `pieces`
 *   numbers the bytes of its lead-in, if one had to be asked for (see `leadIns.js`);
 * - `first` and `next`: the numbers that its asks and their bytes have used.
 *
 * `relays/{deviceId}/views/{view}` holds that view's live segments: see `live.js`.
 *
 * Neither lies under the account, and the job that erases them names no owner. So they outlast a removed device or a
 * deleted account for the minute or two that it takes to delete the bytes that they name.
 */
import { relayRefusal, spendRelayTime } from './allowance.js';
import { logFailure } from '../../../services/log.js';
import { Refusal } from '../../../services/refusal.js';
import { devicePath } from '../../../shared/paths.js';
import { MINUTE_MS, SECOND_MS } from '../../../shared/time.js';
import { askDevice } from '../../devices/requests.js';
import { checkWatcher } from '../access.js';
import { deleteBytes } from '../storedBytes.js';

export const ERASE_RELAYED_TASK = 'cameras.eraseRelayed';

const ERASE_EVERY_MS = MINUTE_MS;
// The camera goes on listening for this long, so that somebody who is browsing recordings does not wake it for each.
const LINGER_MS = 30 * SECOND_MS;
const MAX_ASKS = 40;
// A watch can stall or fail, and somebody is waiting for a picture, so the document is also read this often.
const REREAD_MS = 2 * SECOND_MS;

export const relayPath = ({ id }) => `relays/${id}`;
export const livePath = (camera, view) => `${relayPath(camera)}/views/${view}`;

/** Where bytes rest. `lane` is a view, or "asks". */
export const piecePath = ({ id }, lane, number) => `relay/${id}/${lane}/${number}`;

export const cameraSilent = () =>
    new Refusal('cameraUnreachable', 'The camera did not answer. Check its power and its network.', {
        httpStatus: 504,
    });

export const videoGone = () => new Refusal('notRecorded', 'That video is no longer here.', { status: 'not-found' });

/** Numbers begin at the time, so that no address or path is ever used twice. */
export const newCounter = (now) => ({ first: now, next: now });

/** Gives the camera, and the documents at `paths`, from one trip. Throws unless the `watcher` may use its relay now. */
export async function readAsWatcher(tx, watcher, ...paths) {
    const [device, ...others] = await Promise.all([devicePath(watcher), ...paths].map((path) => tx.peek(path)));
    checkWatcher(watcher, device);
    const refusal = relayRefusal(tx.server, device);
    if (refusal) throw refusal;
    return [device, ...others];
}

/** False if the camera was never called, did not answer the call, or has restarted since. */
export const isListening = (device, relay, now) =>
    now < relay?.openUntil &&
    relay.boot === device.lastReport.boot &&
    ['pending', 'confirmed'].includes(device.requests.relay?.status);

const scheduleErasing = (tx, { id }, due = {}) =>
    tx.schedule({
        type: ERASE_RELAYED_TASK,
        key: id,
        at: tx.now + ERASE_EVERY_MS,
        ownerId: null,
        payload: { id, due },
    });

/**
 * Keeps the relay of a camera open, calling the camera first if need be, and counts `spentMs` against its account. The
 * call names any `view` that is wanted, which saves the camera one round trip before its first picture.
 */
export async function keepOpen(tx, device, { view = null, spentMs = 0 }) {
    if (!device.online) throw cameraSilent();
    await spendRelayTime(tx, device.ownerId, spentMs);
    const path = relayPath(device);
    const relay = tx.current(path);
    if (!relay) {
        tx.set(path, { ...newCounter(tx.now), views: {}, asks: [], starts: [] });
        scheduleErasing(tx, device);
    }
    if (!isListening(device, relay, tx.now)) {
        askDevice(tx, device, { item: 'relay', value: { view }, lapses: true });
        const lapsed = Object.keys(tx.current(path).views).map((each) => [each, { until: 0 }]);
        tx.update(path, { boot: device.lastReport.boot, views: Object.fromEntries(lapsed) });
    }
    return tx.update(path, { openUntil: tx.now + LINGER_MS });
}

export function takeNumber(tx, device) {
    const { next } = tx.current(relayPath(device));
    tx.update(relayPath(device), { next: next + 1 });
    return next;
}

/** Gives the ask's number. */
export function addAsk(tx, device, ask, lifeMs) {
    const asks = tx.current(relayPath(device)).asks.filter(({ endsAt }) => endsAt > tx.now);
    if (asks.filter(({ answer }) => !answer).length >= MAX_ASKS) {
        throw new Refusal('tooMany', 'The camera is busy. Try again in a moment.', { status: 'resource-exhausted' });
    }
    const n = takeNumber(tx, device);
    tx.update(relayPath(device), { asks: [...asks, { ...ask, n, endsAt: tx.now + lifeMs }] });
    return n;
}

/** Watches a document until `pick(data)` gives something, and gives that. It gives null after `waitMs`. */
export function awaitChange({ store }, path, waitMs, pick) {
    let timer, rereading, stop;
    return new Promise((resolve, reject) => {
        const look = ({ data }) => data && pick(data) && resolve(pick(data));
        function reread() {
            rereading = setTimeout(reread, REREAD_MS);
            store.read([path]).then(([record]) => look(record), reject);
        }
        timer = setTimeout(resolve, waitMs, null);
        rereading = setTimeout(reread, REREAD_MS);
        stop = store.watch(path, look, logFailure('watch of a relay'));
    }).finally(() => {
        clearTimeout(timer);
        clearTimeout(rereading);
        stop();
    });
}

const numbersFrom = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/**
 * Runs each minute while a relay exists. A media store cannot list what it holds, so bytes are only ever put under a
 * number that a counter has reached, and a crash cannot hide any. Each run deletes what is `due`, a `{ from, to }`
 * for each lane, which ends where the counter stood at the run before. A relay that has been closed for a while has no
 * upload still under way, so everything goes then.
 */
export async function eraseRelayed(tx, { id, due }) {
    const camera = { id };
    const relay = await tx.peek(relayPath(camera));
    if (!relay) return;
    const lanes = [
        ['asks', relayPath(camera)],
        ...Object.keys(relay.views).map((view) => [view, livePath(camera, view)]),
    ];
    const counters = await Promise.all(lanes.map(([, path]) => tx.peek(path)));
    const isOver = relay.openUntil + LINGER_MS <= tx.now;

    const marks = lanes.map(([lane], index) => {
        const { first, next } = counters[index];
        const { from = first, to = first } = due[lane] ?? {};
        return { lane, from, to: isOver ? next + 1 : to, next };
    });
    const paths = marks.flatMap(({ lane, from, to }) => numbersFrom(from, to).map((n) => piecePath(camera, lane, n)));
    await deleteBytes(tx.server, paths);

    if (isOver) for (const [, path] of lanes) tx.delete(path);
    else
        scheduleErasing(
            tx,
            camera,
            Object.fromEntries(marks.map(({ lane, to, next }) => [lane, { from: to, to: next }])),
        );
}
