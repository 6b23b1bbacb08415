import { Firestore } from 'firebase-admin/firestore';

import { logFailure } from './log.js';
import { MINUTE_MS, SECOND_MS } from '../shared/time.js';
import { withTimeLimit } from '../shared/timeLimit.js';

const STUCK_AFTER_MS = 3 * SECOND_MS;
// When Firestore itself is slow, more connections would only add to its load.
const BETWEEN_REPLACEMENTS_MS = MINUTE_MS;

// Without a pool of its own, gRPC would hand a new client the very socket that is stuck.
const connect = () => new Firestore({ ignoreUndefinedProperties: true, 'grpc.use_local_subchannel_pool': 1 });

/**
 * A connection can die without a sign, and Firestore's own deadlines are a minute or more. This one is replaced when a
 * call goes unanswered, and the calls and watches that were waiting on it are made again.
 */
export class FirestoreConnection {
    #watches = new Set();
    #replacedAt = -Infinity;

    constructor(db = connect()) {
        this.db = db;
    }

    /**
     * Gives what `call(db)` gives. The call may be made twice, so that must be safe. A repeated commit may give false
     * because the first one did land.
     */
    async ask(call) {
        const { db } = this;
        const first = call(db);
        try {
            return await withTimeLimit(first, STUCK_AFTER_MS);
        } catch (error) {
            if (error.name !== 'TimeoutError') throw error;
            if (this.db === db && Date.now() - this.#replacedAt > BETWEEN_REPLACEMENTS_MS) this.#replace(error);
        }
        if (this.db === db) return first;

        const second = call(this.db);
        const orElse = (other) => (result) => result || withTimeLimit(other, STUCK_AFTER_MS).catch(() => result);
        return Promise.any([first.then(orElse(second)), second.then(orElse(first))]).catch(() => second);
    }

    /** Keeps `listen(db)` running until the function that this gives is called. */
    watch(listen) {
        const watch = { listen, stop: listen(this.db) };
        this.#watches.add(watch);
        return () => this.#watches.delete(watch) && watch.stop();
    }

    #replace(error) {
        logFailure('Firestore connection, which is being replaced')(error);
        const stuck = this.db;
        [this.db, this.#replacedAt] = [connect(), Date.now()];
        for (const watch of this.#watches) {
            watch.stop();
            watch.stop = watch.listen(this.db);
        }
        const close = () => stuck.terminate().catch(logFailure('closing of a Firestore connection'));
        setTimeout(close, BETWEEN_REPLACEMENTS_MS).unref();
    }
}
