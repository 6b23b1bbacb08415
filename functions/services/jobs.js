/**
 * Runs the deadlines that transactions store. A job is the document `jobs/<type>:<key>`, and holds:
 * - `type`, the task to run, and `key`, which tells it from the other jobs of that task;
 * - `ownerId` and `payload`, which the task is given;
 * - `dueAt`, or null once the job has been set aside, and `queue`, the one that its timer waits in (see `queues.js`);
 * - `failures`, how often in a row it has thrown, and `expiresAt`, when one that was set aside is deleted.
 */
import { randomUUID } from 'node:crypto';

import { logFailure } from './log.js';
import { queueFor, setTimer, TIMETABLE_QUEUE, UPKEEP_QUEUES, URGENT_QUEUE } from './queues.js';
import { transact } from './transact.js';
import { jobPath } from './Transaction.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../shared/time.js';

const SWEEP_BATCH = 300;
const SWEEP_PART = 'sweep.part';
// A part that has not begun by then is left to the next sweep, so that two sweeps never work on the same records.
const PARTS_BEGIN_WITHIN_MS = 45 * SECOND_MS;

// With these limits, a job that keeps failing is set aside after about two hours.
const MAX_FAILURES = 20;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
const SET_ASIDE_KEPT_MS = 30 * DAY_MS;

const UPGRADE_PATH = 'upgrades/jobQueues';
// Instances of the previous release may go on storing jobs for a while after a deploy begins.
const UPGRADE_LASTS_MS = 15 * MINUTE_MS;

const isDue = (job, now) => (job?.dueAt ?? Infinity) <= now;

/** Sets the next try of a job that threw. Gives true if it has been set aside instead. */
async function noteFailure(tx, { type, key }) {
    const job = await tx.getJob(type, key);
    if (!isDue(job, tx.now)) return false;
    const failures = (job.failures ?? 0) + 1;
    const givesUp = failures >= MAX_FAILURES && !tx.server.neverSetAside.includes(type);
    const next = givesUp
        ? { dueAt: null, expiresAt: tx.now + SET_ASIDE_KEPT_MS }
        : { dueAt: tx.now + Math.min(2 ** (failures - 1) * SECOND_MS, LONGEST_RETRY_MS) };
    tx.update(jobPath(type, key), { queue: job.queue ?? queueFor(tx.server, job), failures, ...next });
    return givesUp;
}

/**
 * Runs a stored job if it is due, or a `part` that the sweep handed out. A timer that fires twice, or for a deadline
 * that has moved, does nothing.
 */
export async function runJob(server, { type, key, part }, { awaitsLateAnswers = true } = {}) {
    if (type === SWEEP_PART) return sweepPart(server, part);

    async function work(tx) {
        const job = await tx.getJob(type, key);
        if (!isDue(job, tx.now)) return;
        tx.unschedule(type, key);
        await server.tasks[type](tx, { ...job.payload, ownerId: job.ownerId });
    }

    try {
        await transact(server, work, { awaitsLateAnswers });
    } catch (error) {
        logFailure(`job ${type}`)(error);
        const isSetAside = await transact(server, (tx) => noteFailure(tx, { type, key }));
        if (isSetAside) logFailure(`job ${type}, which has been set aside`)(error);
    }
}

/** Hands each page of a query to `handle`, until there is none left. */
async function eachPage({ store }, collection, options, handle) {
    let page;
    do {
        page = await store.query(collection, { ...options, after: page?.at(-1), limit: SWEEP_BATCH });
        if (page.length > 0) await handle(page);
    } while (page.length === SWEEP_BATCH);
}

/** The query that finds a part's records, and what clears a page of them. */
function workOf(server, { queue, expiring, from, to }) {
    const within = (field) => [
        [field, '>', from],
        [field, '<=', to],
    ];
    if (expiring) {
        const clear = (page) => server.store.commit(page.map((seen) => ({ path: seen.path, data: null, seen })));
        return { collection: expiring, group: true, where: within('expiresAt'), orderBy: ['expiresAt'], clear };
    }
    const run = ({ data }) => runJob(server, data, { awaitsLateAnswers: false }).catch(logFailure('sweep of a job'));
    return {
        collection: 'jobs',
        where: [['queue', '==', queue], ...within('dueAt')],
        // Newest first, so that a backlog cannot hold up a fresh alarm.
        orderBy: ['dueAt', 'desc'],
        clear: (page) => Promise.all(page.map(run)),
    };
}

/**
 * Cuts what is left of a part after its `last` record in two, by time. The cut is at most a minute away, because
 * nearly all of a sweep's records fell due within one. Records of one instant stay together, and go a page at a time.
 */
function splitRemainder({ after: _after, ...part }, last, [field, direction]) {
    const at = last.data[field];
    const isFalling = direction === 'desc';
    const cut = isFalling
        ? Math.floor(Math.max((part.from + at) / 2, at - MINUTE_MS))
        : Math.min(Math.ceil((at + part.to) / 2), at + MINUTE_MS, part.to);
    const [earlier, later] = [
        { ...part, to: cut },
        { ...part, from: cut },
    ];
    const [near, far] = isFalling ? [later, earlier] : [earlier, later];
    return [{ ...near, after: { path: last.path, data: { [field]: at } } }, far].filter(({ from, to }) => from < to);
}

function handOut(server, part) {
    const timer = { type: SWEEP_PART, key: randomUUID() };
    const queue = queueFor(server, { ...timer, upkeep: true });
    return setTimer(server, { ...timer, part, queue, dueAt: server.clock.now() }).catch(logFailure('part of a sweep'));
}

/**
 * Clears one page, and hands any more to the upkeep queues, so that a sweep spreads over as many instances as it needs.
 * A part is the jobs of a `queue`, or the documents of an `expiring` collection, that fell due after `from` and by `to`,
 * and that come `after` a record. It is not stored, because the next sweep finds whatever a lost one left.
 */
async function sweepPart(server, part) {
    if (server.clock.now() > part.beginBy) return;
    const { collection, clear, ...query } = workOf(server, part);
    const page = await server.store.query(collection, { ...query, after: part.after, limit: SWEEP_BATCH });
    if (page.length === 0) return;
    const rest = page.length === SWEEP_BATCH ? splitRemainder(part, page.at(-1), query.orderBy) : [];
    await Promise.all([...rest.map((each) => handOut(server, each)), clear(page)]);
}

/**
 * A format 1 job has no `queue`, and no index can find it, so the first sweeps of a release look through every job.
 * `UPGRADE_PATH` holds `startedAt`, when they began, and `isDone`.
 */
async function adoptFormat1Jobs(server) {
    const { store, clock } = server;
    const [{ data: upgrade }] = await store.read([UPGRADE_PATH]);
    if (upgrade?.isDone) return;
    const startedAt = upgrade?.startedAt ?? clock.now();
    let isDone = clock.now() > startedAt + UPGRADE_LASTS_MS;

    async function adopt(seen) {
        isDone = false;
        await store.commit([{ path: seen.path, data: { ...seen.data, queue: queueFor(server, seen.data) }, seen }]);
    }
    await eachPage(server, 'jobs', {}, (jobs) => Promise.all(jobs.filter(({ data }) => !data.queue).map(adopt)));
    await store.commit([{ path: UPGRADE_PATH, data: { startedAt, isDone } }]);
}

/** Catches every timer that was lost, the urgent ones first, and deletes what has passed its `expiresAt`. */
export async function sweep(server) {
    const beginBy = server.clock.now() + PARTS_BEGIN_WITHIN_MS;
    await adoptFormat1Jobs(server).catch(logFailure('upgrade of format 1 jobs'));
    const due = { from: -1, to: server.clock.now(), beginBy };

    // Urgent jobs are never handed out, since they would then wait in a queue of upkeep.
    const { collection, clear, ...urgent } = workOf(server, { ...due, queue: URGENT_QUEUE });
    await eachPage(server, collection, urgent, clear);
    await Promise.all([TIMETABLE_QUEUE, ...UPKEEP_QUEUES].map((queue) => sweepPart(server, { ...due, queue })));
    await Promise.all(server.expiring.map((expiring) => sweepPart(server, { ...due, expiring })));
}
