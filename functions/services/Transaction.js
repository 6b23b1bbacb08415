import { isDeepStrictEqual } from 'node:util';

import { queueMessage } from './outbox.js';
import { queueFor, URGENT_QUEUE } from './queues.js';
import { MINUTE_MS } from '../shared/time.js';

const SWEEP_EVERY_MS = MINUTE_MS;

export const jobPath = (type, key) => `jobs/${type}:${key}`;

/**
 * One atomic change. Reads take no locks. The commit fails if any document that was read has changed meanwhile, and the
 * work runs again. So the work must not touch the outside world, or change what it read in place.
 */
export class Transaction {
    followUps = [];
    /** Work that `transact` runs as a transaction of its own if this one throws a Refusal, and so changes nothing. */
    ifRefused = null;
    /** The tries of messages that this transaction begins, each a `{ message, delivery }`. */
    tries = [];
    /** The timers of an earlier request that this one sets again. See `resumeFrom`. */
    resumedTimers = [];

    #reads = new Map();
    #seen = new Map();
    #written = new Map();
    #checked = new Set();
    #neverChecked = new Set();
    #batch = null;
    #resumePath = null;

    /** The `assumed` records come from an earlier read, and are used as if this transaction had just read them. */
    constructor(server, assumed = []) {
        this.server = server;
        this.now = server.clock.now();
        this.#remember(assumed);
    }

    /** Reads that start together, as under `Promise.all`, share one round trip. */
    get(path) {
        this.#checked.add(path);
        return this.peek(path);
    }

    /**
     * As `get`, but the commit does not check the document unless it is written. A check is billed as a write, and fails
     * often on a busy document, so this is for one that may be a moment out of date without harm.
     */
    async peek(path) {
        if (!this.#written.has(path) && !this.#seen.has(path)) {
            if (!this.#reads.has(path)) this.#reads.set(path, this.#joinBatch(path));
            await this.#reads.get(path);
        }
        return this.current(path);
    }

    /** Treats a document as if it had only been peeked at, however it is read. A change to it is still guarded. */
    skipCheck(path) {
        this.#neverChecked.add(path);
    }

    /**
     * The stored documents that match. Unless `peek` is set, the commit fails if any of them has changed. It does not
     * notice a matching document that is added meanwhile, so use `serialiseOn` where that matters.
     */
    async list(collection, { peek = false, ...options } = {}) {
        const records = await this.server.store.query(collection, options);
        this.#remember(records);
        if (!peek) for (const { path } of records) this.#checked.add(path);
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
        this.update(path, { changeCount: (this.current(path)?.changeCount ?? 0) + 1 });
    }

    /** Stores a deadline for the task `type`. The same `key` again moves it. */
    schedule({ type, key, at, ownerId, payload = {}, upkeep }) {
        const queue = queueFor(this.server, { type, key, upkeep });
        this.set(jobPath(type, key), { type, key, ownerId, payload, dueAt: at, queue });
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

    /**
     * The server may die between a commit and its messages. So a change that has urgent work to do at once notes its
     * timers as `timersAtRisk` in the document at `path`, and the sender's next request, which may be a retry, sets them
     * again. The document must be read or written by the end of the work.
     */
    resumeFrom(path) {
        this.#resumePath = path;
    }

    /** `transact` calls this once the work is done. */
    finish() {
        if (!this.#resumePath || !this.current(this.#resumePath)) return;
        const earlier = this.#seen.get(this.#resumePath)?.data?.timersAtRisk ?? [];
        this.resumedTimers = earlier.filter(({ dueAt }) => dueAt > this.now - SWEEP_EVERY_MS);

        const urgent = this.deadlines().filter(({ queue }) => queue === URGENT_QUEUE);
        const isAtRisk = urgent.some((deadline) => deadline.dueAt <= this.now || this.isTrying(deadline));
        const { timersAtRisk, ...rest } = this.current(this.#resumePath);
        this.set(this.#resumePath, isAtRisk ? { ...rest, timersAtRisk: urgent } : rest);
    }

    /** Whether this job is a message that goes out with this commit. */
    isTrying({ key }) {
        return this.tries.some(({ message }) => message.id === key);
    }

    getJob(type, key) {
        return this.get(jobPath(type, key));
    }

    /** Whether a document has changed since it was read. */
    async isOutOfDate() {
        const records = this.#seen.size > 0 ? await this.server.store.read([...this.#seen.keys()]) : [];
        return records.some(({ path, data }) => !isDeepStrictEqual(data, this.#seen.get(path).data));
    }

    /** What the store commits: each change, and an `isCheck` for each document that was only read. Empty if no change. */
    writes() {
        const read = [...this.#checked].filter((path) => this.#seen.has(path));
        const writes = [...new Set([...this.#written.keys(), ...read])].map((path) => {
            const [data, seen] = [this.current(path), this.#seen.get(path)];
            return { path, data, seen, isCheck: Boolean(seen) && isDeepStrictEqual(seen.data, data) };
        });
        return writes.every(({ isCheck }) => isCheck)
            ? []
            : writes.filter(({ path, isCheck }) => !(isCheck && this.#neverChecked.has(path)));
    }

    /** The `{ type, key, dueAt, queue }` of each job that this transaction stores to be run. */
    deadlines() {
        const jobs = [...this.#written].filter(([path, job]) => job?.dueAt && path.startsWith('jobs/'));
        return jobs.map(([, { type, key, dueAt, queue }]) => ({ type, key, dueAt, queue }));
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
