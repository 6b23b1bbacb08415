import { leaveQueue } from './evidenceQueue.js';
import { SOS_KEPT_MS } from '../../../functions/shared/retention.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { selectWaiting, uploadFailed } from '../evidenceSlice.js';
import { selectSession } from '../slice.js';
import { hasPassed } from '../utils/clock.js';
import { queuedPath } from '../utils/evidenceRules.js';

const FIRST_LIMIT_MS = 30 * SECOND_MS;
const FIRST_REST_MS = 10 * SECOND_MS;
const LONGEST_MS = 10 * MINUTE_MS;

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
        const times = selectSession(store.getState()) ? 0 : item.tries;
        rest = { since: clock.now(), spanMs: doubled(FIRST_REST_MS, times) };
        store.dispatch(uploadFailed(item.id));
    }

    async function run(attempt) {
        running = attempt;
        const outcome = await upload(attempt.item).then(
            () => 'uploaded',
            (error) => (error?.reason === 'noSuchSos' ? 'dropped' : null),
        );
        if (running === attempt && !outcome) giveUp(attempt);
        if (running === attempt) running = null;
        if (outcome) remove(attempt.item, outcome);
    }

    function remove(item, outcome) {
        // A file that will not go is cleared at sign-out.
        leaveQueue({ store, files }, item, outcome).catch(() => {});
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
