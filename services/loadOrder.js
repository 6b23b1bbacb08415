/**
 * Firestore answers the listeners that it has been given all together, once the last byte of the last one has come. On
 * 2G an alarm would wait minutes behind door logs. So when the app opens, listeners start in three rounds, and each
 * round waits for the one before it. After that a listener starts at once.
 */
const [URGENT, PRESENT, HISTORY] = [0, 1, 2];

const ROUNDS = {
    users: URGENT,
    phones: URGENT,
    incidents: URGENT,
    homes: URGENT,
    checkIns: URGENT,
    contacts: URGENT,
    activity: HISTORY,
    accessEvents: HISTORY,
    trips: HISTORY,
    tracks: HISTORY,
};

const collectionOf = (path) => path.split('/').findLast((_name, index) => index % 2 === 0);

// The listeners that have yet to hear from the server, as `{ round, start }`. One that has started has no `start`.
const unanswered = new Set();
let onCaughtUp = null;

function startNextRound() {
    const round = Math.min(...[...unanswered].map((listener) => listener.round));
    for (const listener of unanswered) {
        const { start } = listener;
        if (!start || listener.round > round) continue;
        listener.start = null;
        start();
    }
    if (unanswered.size > 0) return;
    const finish = onCaughtUp;
    onCaughtUp = null;
    finish?.();
}

// Deferred, so that the listeners which are made together, or by an answer, are all known first.
const advanceSoon = () => void Promise.resolve().then(startNextRound);

/** Makes new listeners take turns, until none is unanswered. It then calls `onDone`. */
export function catchUp(onDone) {
    onCaughtUp = onDone;
    advanceSoon();
}

/** Calls `start` when it is the turn of a listener to `path`. Gives the function to call once it is answered or stopped. */
export function queueListener(path, start) {
    const listener = { round: ROUNDS[collectionOf(path)] ?? PRESENT, start: onCaughtUp && start };
    unanswered.add(listener);
    if (listener.start) advanceSoon();
    else start();
    return () => unanswered.delete(listener) && advanceSoon();
}
