import { isDeepStrictEqual } from 'node:util';

import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

const CONFLICTS = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

const toRecord = (snapshot) => ({
    path: snapshot.ref.path,
    data: snapshot.data() ?? null,
    version: snapshot.updateTime,
});

function changedFields(before, after) {
    const names = Object.keys({ ...before, ...after }).filter((name) => !isDeepStrictEqual(before[name], after[name]));
    return Object.fromEntries(
        names.map((name) => [name, after[name] === undefined ? FieldValue.delete() : after[name]]),
    );
}

/** The server's only door to Firestore. A record is `{ path, data, version }`, with null data where there is none. */
export function createStore(db) {
    function addWrite(batch, { path, data, seen }) {
        const ref = db.doc(path);
        const unchanged = seen?.data ? { lastUpdateTime: seen.version } : {};
        if (!data) batch.delete(ref, unchanged);
        else if (!seen) batch.set(ref, data);
        else if (!seen.data) batch.create(ref, data);
        else batch.update(ref, changedFields(seen.data, data), unchanged);
    }

    return {
        read: async (paths) => (await db.getAll(...paths.map((path) => db.doc(path)))).map(toRecord),

        /** `where` is a list of `[field, operator, value]`; `group` searches every collection of that name. */
        async query(collection, { where = [], orderBy, limit, group = false } = {}) {
            let query = group ? db.collectionGroup(collection) : db.collection(collection);
            for (const filter of where) query = query.where(...filter);
            if (orderBy) query = query.orderBy(...orderBy);
            if (limit) query = query.limit(limit);
            return (await query.get()).docs.map(toRecord);
        },

        /** All or nothing. False when a document has changed since it was `seen`. */
        async commit(writes) {
            const batch = db.batch();
            for (const write of writes) addWrite(batch, write);
            try {
                await batch.commit();
                return true;
            } catch (error) {
                if (CONFLICTS.includes(error.code)) return false;
                throw error;
            }
        },

        watch: (path, onRecord, onError) =>
            db.doc(path).onSnapshot((snapshot) => onRecord(toRecord(snapshot)), onError),

        removeTree: (path) => db.recursiveDelete(db.doc(path)),
    };
}
