import { collection, doc, onSnapshot, query, runTransaction } from 'firebase/firestore';

import { platform } from './platform.js';
import { CALL_LIMIT_MS } from './server.js';
import { withTimeLimit } from '../functions/shared/timeLimit.js';
import { Problem } from '../utils/problemWords.js';

// With the server out of reach Firestore reports an empty list from its cache, which must never replace ours.
function listen(target, read, onAnswer, onLost = () => {}) {
    const onNext = (snapshot) => {
        const value = read(snapshot);
        if (snapshot.metadata.fromCache) onLost();
        else onAnswer(value);
    };
    return onSnapshot(target, { includeMetadataChanges: true }, onNext, onLost);
}

/**
 * Calls `onData` with each answer from the server, null for no document, and `onLost` when it stops answering, with
 * the error if it refused. Gives the function that stops listening.
 */
export function watchDocument(path, onData, onLost) {
    return listen(doc(platform.backend.db, path), (snapshot) => snapshot.data() ?? null, onData, onLost);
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
    return listen(query(collection(platform.backend.db, path), ...constraints), read, onList, onLost);
}

const WRITE_PROBLEMS = { 'permission-denied': 'notAllowed', TimeoutError: 'noAnswer' };

/** Writes fields that the rules leave to the owner. A transaction fails offline, where a plain write would queue. */
export async function savePreference(path, fields) {
    const { db } = platform.backend;
    const write = runTransaction(db, async (tx) => void tx.update(doc(db, path), fields), { maxAttempts: 1 });
    await withTimeLimit(write, CALL_LIMIT_MS).catch((error) => {
        throw new Problem(WRITE_PROBLEMS[error.code ?? error.name] ?? 'offline');
    });
}
