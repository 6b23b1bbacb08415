import {
    collection,
    disableNetwork,
    doc,
    enableNetwork,
    getDocsFromServer,
    limit,
    onSnapshot,
    query,
    runTransaction,
    startAfter,
    where,
} from 'firebase/firestore';

import { queueListener } from './loadOrder.js';
import { logError, logIfBug } from './log.js';
import { platform } from './platform.js';
import { checkDate, sendWithTime, idToken } from './server.js';
import { clamp } from '../functions/shared/clamp.js';
import { CALL_LIMIT_MS, withTimeLimit } from '../functions/shared/timeLimit.js';
import { Problem } from '../utils/problemWords.js';

const LISTEN_AGAIN_MS = 10000;
// An hour of driving is one document of up to 130 KB, which takes a minute on 2G.
const PAGE_DOCUMENTS = { first: 4, most: 200, growth: 4 };
const PAGE_AIM_MS = 10000;
const PAGE_LIMIT_MS = 300000;

/** Firestore gives these codes for a malformed request or a missing index. An error with no code is our own. */
function logIfOurFault(error, during) {
    if (error.name === 'TimeoutError') return;
    if ([undefined, 'invalid-argument', 'failed-precondition'].includes(error.code)) logError(error, during);
}

/** Drops the link that every listener shares, and opens a new one. */
export function reconnectListeners() {
    disableNetwork(platform.backend.db);
    enableNetwork(platform.backend.db);
}

function listen({ path, target }, read, onAnswer, onLost = () => {}) {
    let stop, timer, answered;

    // With the server out of reach Firestore reports an empty list from its cache, which must never replace ours.
    function onNext(snapshot) {
        const value = read(snapshot);
        answered ||= !snapshot.metadata.fromCache;
        if (snapshot.metadata.fromCache) return onLost();
        endTurn();
        onAnswer(value);
    }

    // Firestore ends a listener for good at its first error.
    function onError(error) {
        endTurn();
        timer = setTimeout(begin, LISTEN_AGAIN_MS);
        logIfOurFault(error, 'listening to the server');
        onLost(error);
        // When the rules refuse a running listener, the others can stall. They are reconnected, since one of them will
        // bring the cause, such as this phone's sign-out.
        if (answered && error.code === 'permission-denied') reconnectListeners();
    }

    function begin() {
        answered = false;
        stop = onSnapshot(target, { includeMetadataChanges: true }, onNext, onError);
    }

    const endTurn = queueListener(path, begin);
    return () => {
        endTurn();
        clearTimeout(timer);
        stop?.();
    };
}

/**
 * Calls `onData` with each answer from the server, null for no document, and `onLost` when it stops answering, with
 * the error if it refused. Gives the function that stops listening.
 */
export function watchDocument(path, onData, onLost) {
    const target = doc(platform.backend.db, path);
    return listen({ path, target }, (snapshot) => snapshot.data() ?? null, onData, onLost);
}

/** As `watchDocument`, for a query. An unchanged document stays the same object, so its row is not drawn again. */
export function watchList(path, constraints, onList, onLost) {
    const known = new Map();
    function read(snapshot) {
        for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') known.delete(change.doc.id);
            else known.set(change.doc.id, change.doc.data());
        }
        return snapshot.docs.map(({ id }) => known.get(id));
    }
    const target = query(collection(platform.backend.db, path), ...constraints);
    return listen({ path, target }, read, onList, onLost);
}

const PROBLEMS = {
    'permission-denied': 'notAllowed',
    'not-found': 'notAllowed',
    'resource-exhausted': 'serverFault',
    'deadline-exceeded': 'noAnswer',
    TimeoutError: 'noAnswer',
};

function asProblem(error) {
    logIfOurFault(error, 'reading or writing a document');
    throw new Problem(PROBLEMS[error.code ?? error.name] ?? 'offline');
}

/**
 * Gives a function that reads the next page of a collection from the server, and an empty one at the end. After a
 * failure it can be called again. Pages are sized to the link. `matching` has values that the documents must have.
 */
export function openPages(path, matching = {}) {
    const filters = Object.entries(matching).map(([field, value]) => where(field, '==', value));
    const all = query(collection(platform.backend.db, path), ...filters);
    let [size, cursor, ended] = [PAGE_DOCUMENTS.first, [], false];

    return async function nextPage() {
        if (ended) return [];
        const [asked, startedMs] = [size, performance.now()];
        // If this page fails, the next try asks for only one document.
        size = 1;
        const reading = getDocsFromServer(query(all, limit(asked), ...cursor));
        const { docs } = await withTimeLimit(reading, PAGE_LIMIT_MS).catch(asProblem);
        const growth = Math.min(PAGE_AIM_MS / (performance.now() - startedMs), PAGE_DOCUMENTS.growth);
        size = clamp(Math.round(asked * growth), 1, PAGE_DOCUMENTS.most);
        cursor = docs.slice(-1).map((last) => startAfter(last));
        ended = docs.length < asked;
        return docs.map((snapshot) => snapshot.data());
    };
}

/** Writes fields that the rules leave to the owner. A transaction fails offline, where a plain write would queue. */
export async function savePreference(path, fields) {
    // Otherwise Firestore would wait for a new token, and write whenever that came.
    await withTimeLimit(idToken(), CALL_LIMIT_MS).catch((error) => {
        logIfBug(error, 'renewing the ID token');
        throw new Problem('offline');
    });
    const { db } = platform.backend;
    await sendWithTime(async (editedAt) => {
        const update = async (tx) => void tx.update(doc(db, path), { ...fields, editedAt });
        await withTimeLimit(runTransaction(db, update, { maxAttempts: 1 }), CALL_LIMIT_MS).catch(async (error) => {
            if (error.code === 'permission-denied') await checkDate(editedAt);
            return asProblem(error);
        });
    });
}
