import { isDeepStrictEqual } from 'node:util';

import { FieldPath, FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { FirestoreConnection } from './FirestoreConnection.js';

const CONFLICTS = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

// Firestore checks the precondition of a write that changes nothing, but keeps the version and wakes no listener.
const NO_CHANGE = { noSuchField: FieldValue.delete() };

const toRecord = (snapshot) => ({
    path: snapshot.ref.path,
    data: snapshot.data() ?? null,
    version: snapshot.updateTime,
});

function changedFields(before, after) {
    const names = Object.keys({ ...before, ...after }).filter((name) => !isDeepStrictEqual(before[name], after[name]));
    const changes = names.map((name) => [name, after[name] === undefined ? FieldValue.delete() : after[name]]);
    return changes.length > 0 ? Object.fromEntries(changes) : NO_CHANGE;
}

async function commit(db, writes) {
    const batch = db.batch();
    for (const { path, data, seen } of writes) {
        const ref = db.doc(path);
        const asSeen = seen && (seen.data ? { lastUpdateTime: seen.version } : { exists: false });
        if (!data) batch.delete(ref, asSeen);
        else if (!seen) batch.set(ref, data);
        else if (!seen.data) batch.create(ref, data);
        else batch.update(ref, changedFields(seen.data, data), asSeen);
    }
    try {
        await batch.commit();
        return true;
    } catch (error) {
        // Firestore's own transactions also run again after UNKNOWN. If the commit did land, the second run sees its
        // changes.
        if (CONFLICTS.includes(error.code) || error.code === GrpcStatus.UNKNOWN) return false;
        throw error;
    }
}

async function query(db, collection, { where = [], orderBy, after, limit, group = false } = {}) {
    let asked = group ? db.collectionGroup(collection) : db.collection(collection);
    for (const filter of where) asked = asked.where(...filter);
    if (orderBy) asked = asked.orderBy(...orderBy);
    if (after) {
        const values = orderBy ? [after.data[orderBy[0]]] : [];
        asked = asked.orderBy(FieldPath.documentId(), orderBy?.[1]).startAfter(...values, db.doc(after.path));
    }
    if (limit) asked = asked.limit(limit);
    return (await asked.get()).docs.map(toRecord);
}

const read = async (db, paths) => (await db.getAll(...paths.map((path) => db.doc(path)))).map(toRecord);

/** The only code that calls Firestore. A record is `{ path, data, version }`, with null data for a missing document. */
export function createStore(firestore) {
    const connection = new FirestoreConnection(firestore);
    return {
        read: (paths) => connection.ask((db) => read(db, paths)),

        /**
         * `where` is a list of `[field, operator, value]`, and `group` searches every collection of that name. `after`
         * is the last record of the page before.
         */
        query: (collection, options) => connection.ask((db) => query(db, collection, options)),

        /** Applies every `{ path, data, seen }` or none. False means try again, as when a document has changed since it was `seen`. */
        commit: (writes) => connection.ask((db) => commit(db, writes)),

        watch: (path, onRecord, onError) =>
            connection.watch((db) => db.doc(path).onSnapshot((snapshot) => onRecord(toRecord(snapshot)), onError)),

        removeTree: (path) => connection.db.recursiveDelete(connection.db.doc(path)),
    };
}
