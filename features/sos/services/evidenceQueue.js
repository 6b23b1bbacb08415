import { SOS_KEPT_MS } from '../../../functions/shared/retention.js';
import { AUDIO_BITS_PER_SEC } from '../../../functions/shared/sos.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { logFailure, logIfBug } from '../../../services/log.js';
import { evidenceLeft, evidenceQueued, selectWaiting, uploadFailed } from '../evidenceSlice.js';
import { hasPassed, selectSosSession } from '../slice.js';

export const MAX_QUEUED_BYTES = 60 * 1024 * 1024;
export const MAX_QUEUED_ITEMS = 1000;
const FIRST_ITEMS_KEPT = 20;
const FIRST_LIMIT_MS = 30 * SECOND_MS;
const FIRST_REST_MS = 10 * SECOND_MS;
const LONGEST_MS = 10 * MINUTE_MS;

export const queuedPath = ({ id, format }) => `evidenceQueue/${id}.${format}`;

/**
 * The items that must be dropped for the queue to fit its limits. The start of an SOS and its latest moments matter
 * most, so those between them go. Photos go first, since one takes as much room as several clips.
 */
function overflowOf(waiting) {
    let bytes = waiting.reduce((sum, item) => sum + item.sizeBytes, 0);
    const between = waiting.slice(FIRST_ITEMS_KEPT, -1);
    const ofType = (type) => between.filter((item) => item.type === type);

    const dropped = [];
    for (const item of new Set([...ofType('photo'), ...ofType('audio'), ...waiting.slice(0, -1).reverse()])) {
        if (bytes <= MAX_QUEUED_BYTES && waiting.length - dropped.length <= MAX_QUEUED_ITEMS) break;
        dropped.push(item);
        bytes -= item.sizeBytes;
    }
    return dropped;
}

export async function leaveQueue({ store, files }, item, outcome) {
    store.dispatch(evidenceLeft({ id: item.id, outcome }));
    await files.remove(queuedPath(item));
}

/** Moves a capture at `uri` out of the cache, which the phone may empty, and queues it. */
export async function joinQueue({ store, files }, { uri, ...item }) {
    const sizeBytes = await files.adopt(queuedPath(item), uri);
    if (sizeBytes === 0) return files.remove(queuedPath(item));
    // Nothing timed a clip that was cut off when the app was killed.
    if (item.type === 'audio') item.durationSec ??= Math.ceil((sizeBytes * 8) / AUDIO_BITS_PER_SEC);
    store.dispatch(evidenceQueued({ ...item, sizeBytes }));
    const overflow = overflowOf(selectWaiting(store.getState()));
    await Promise.all(overflow.map((extra) => leaveQueue({ store, files }, extra, 'dropped')));
}

const doubled = (firstMs, times) => Math.min(firstMs * 2 ** times, LONGEST_MS);

/** Uploads one item at a time, and starts one only when `mayUpload` says that every position has gone. */
export function createEvidenceUploader({ store, call, clock, files, mediaStore, mayUpload }) {
    let running = null;
    let rest = null;

    async function upload(item) {
        const { storagePath } = await call('sos.recordEvidence', { ...item, uploaded: false });
        await mediaStore.put(storagePath, await files.read(queuedPath(item)));
        await call('sos.recordEvidence', { ...item, uploaded: true }).catch(async (error) => {
            // The SOS was deleted meanwhile, so no record will ever delete these bytes.
            if (error.reason === 'noSuchSos') await mediaStore.delete(storagePath);
            throw error;
        });
    }

    function giveUp({ item }) {
        running = null;
        // During an SOS the phone may be taken at any moment, so the wait does not grow.
        const times = selectSosSession(store.getState()) ? 0 : item.tries;
        rest = { since: clock.now(), spanMs: doubled(FIRST_REST_MS, times) };
        store.dispatch(uploadFailed(item.id));
    }

    async function run(attempt) {
        running = attempt;
        const outcome = await upload(attempt.item).then(
            () => 'uploaded',
            (error) => {
                logIfBug(error, 'uploading evidence');
                return error?.reason === 'noSuchSos' ? 'dropped' : null;
            },
        );
        if (running === attempt && !outcome) giveUp(attempt);
        if (running === attempt) running = null;
        if (outcome) remove(attempt.item, outcome);
    }

    function remove(item, outcome) {
        // A file that cannot be removed now is cleared at sign-out.
        leaveQueue({ store, files }, item, outcome).catch(logFailure('removing evidence from the phone'));
    }

    return {
        hurry: () => void (rest = null),

        tick() {
            const now = clock.now();
            // Each try is given longer, so that a slow connection gets there in the end.
            if (running && hasPassed(doubled(FIRST_LIMIT_MS, running.item.tries), running.at, now)) giveUp(running);
            const waiting = selectWaiting(store.getState());
            if (waiting.length === 0 || running || (rest && !hasPassed(rest.spanMs, rest.since, now))) return;

            // With a store, the server says when an item is too old, so that a wrong clock cannot destroy evidence.
            if (!mediaStore) return now - waiting[0].createdAt >= SOS_KEPT_MS && remove(waiting[0], 'dropped');

            // The least tried goes first, so that one which the store refuses holds up no other.
            const item = waiting.reduce((best, next) => (next.tries < best.tries ? next : best));
            if (mayUpload()) run({ item, at: now });
        },
    };
}
