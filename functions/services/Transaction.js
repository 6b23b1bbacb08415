import { isDeepStrictEqual } from 'node:util';

import { queueMessage } from './outbox.js';

const jobPath = (type, key) => `jobs/${type}:${key}`;

/**
 * One atomic change. Reads take no locks; the commit fails if a document that was read and then written has changed
 * meanwhile, and the work runs again. So the work must not touch the outside world, or change what it read in place.
 */
export class Transaction {
    followUps = [];
    /** The tries of messages that this transaction begins, each a `{ message, delivery }`. */
    tries = [];

    #reads = new Map();
    #seen = new Map();
    #written = new Map();
    #batch = null;

    /** It takes the `assumed` records as read. */
    constructor(server, assumed = []) {
        this.server = server;
        this.now = server.clock.now();
        this.#remember(assumed);
    }

    /** Reads that start together, as under `Promise.all`, share one round trip. */
    async get(path) {
        if (!this.#written.has(path) && !this.#seen.has(path)) {
            if (!this.#reads.has(path)) this.#reads.set(path, this.#joinBatch(path));
            await this.#reads.get(path);
        }
        return this.current(path);
    }

    /** The stored documents that match. Guards none that another writer adds: see `serialiseOn`. */
    async list(collection, options) {
        const records = await this.server.store.query(collection, options);
        this.#remember(records);
        return records.map(({ path }) => this.current(path)).filter(Boolean);
    }

    /** A document that was already read or written, with this transaction's changes. */
    current(path) {
        if (this.#written.has(path)) return this.#written.get(path);
        if (!this.#seen.has(path)) throw new Error('Read a document before changing part of it.');
        return this.#seen.get(path).data;
    }

    set(path, data) {
        this.#written.set(path, data);
        return data;
    }

    /** Replaces top-level fields. */
    update(path, fields) {
        return this.set(path, { ...this.current(path), ...fields });
    }

    delete(path) {
        this.set(path, null);
    }

    /** Makes transactions that name the same document run one after another, as a limit over a list needs. */
    serialiseOn(path) {
        this.update(path, { changeCount: (this.current(path).changeCount ?? 0) + 1 });
    }

    /** Stores a deadline for the task `type`. The same `key` again moves it. */
    schedule({ type, key, at, ownerId, payload = {} }) {
        this.set(jobPath(type, key), { type, key, ownerId, payload, dueAt: at });
    }

    unschedule(type, key) {
        this.delete(jobPath(type, key));
    }

    /** Stores a message `{ ownerId, about, to }` with the change, and sends it after the commit. See `outbox.js`. */
    send(type, message) {
        queueMessage(this, type, message);
    }

    /** Runs `work` at most once, after the commit, and gives the caller what it throws. A crash loses it. */
    afterCommit(work) {
        this.followUps.push(work);
    }

    getJob(type, key) {
        return this.get(jobPath(type, key));
    }

    /** Whether a document has changed since it was read. */
    async isOutOfDate() {
        const records = this.#seen.size > 0 ? await this.server.store.read([...this.#seen.keys()]) : [];
        return records.some(({ path, data }) => !isDeepStrictEqual(data, this.#seen.get(path).data));
    }

    writes() {
        return [...this.#written]
            .map(([path, data]) => ({ path, data, seen: this.#seen.get(path) }))
            .filter(({ data, seen }) => !seen || !isDeepStrictEqual(seen.data, data));
    }

    /** The `{ type, key, dueAt }` of each job that this transaction stores. */
    deadlines() {
        const jobs = [...this.#written].filter(([path, job]) => job && path.startsWith('jobs/'));
        return jobs.map(([, { type, key, dueAt }]) => ({ type, key, dueAt }));
    }

    #joinBatch(path) {
        this.#batch ??= { paths: [], done: Promise.resolve().then(() => this.#readBatch()) };
        this.#batch.paths.push(path);
        return this.#batch.done;
    }

    async #readBatch() {
        const { paths } = this.#batch;
        this.#batch = null;
        this.#remember(await this.server.store.read(paths));
    }

    #remember(records) {
        for (const record of records) if (!this.#seen.has(record.path)) this.#seen.set(record.path, record);
    }
}
