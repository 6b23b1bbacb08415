/**
 * Runs the deadlines that transactions store. A job is the document `jobs/<type>:<key>`, and holds:
 * - `type`, the task to run, and `key`, which tells it from the other jobs of that task;
 * - `ownerId` and `payload`, which the task is given;
 * - `dueAt`, or null once the job has been set aside, and `queue`, the one that its timer waits in (see `queues.js`);
 * - `failures`, how often in a row it has thrown, and `expiresAt`, when one that was set aside is deleted.
 */
import { logFailure } from './log.js';
import { queueFor, UPKEEP_QUEUES, URGENT_QUEUE } from './queues.js';
import { transact } from './transact.js';
import { jobPath } from './Transaction.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../shared/time.js';

const SWEEP_BATCH = 300;
// Upkeep that is left over waits for the next sweep, so that this one ends in time for that one's urgent jobs.
const UPKEEP_LASTS_MS = 30 * SECOND_MS;

// With these, a job is set aside after about two hours.
const MAX_FAILURES = 20;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
const SET_ASIDE_KEPT_MS = 30 * DAY_MS;

const UPGRADE_PATH = 'upgrades/jobQueues';
// Instances of the release before may go on storing jobs for a while after a deploy begins.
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

/** Runs a stored job if it is due. A timer that fires twice, or for a deadline that has moved, does nothing. */
export async function runJob(server, { type, key }, { awaitsLateAnswers = true } = {}) {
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

/** Hands each page of a query to `handle`, until there is none left or the time `stopAt` has come. */
async function eachPage({ store, clock }, collection, { stopAt = Infinity, ...options }, handle) {
    let page;
    do {
        page = await store.query(collection, { ...options, after: page?.at(-1), limit: SWEEP_BATCH });
        if (page.length > 0) await handle(page);
    } while (page.length === SWEEP_BATCH && clock.now() < stopAt);
}

function runOverdueJobs(server, queue, stopAt) {
    const where = [
        ['queue', '==', queue],
        ['dueAt', '<=', server.clock.now()],
    ];
    const run = ({ data }) => runJob(server, data, { awaitsLateAnswers: false }).catch(logFailure('sweep of a job'));
    // Newest first, so that a backlog cannot hold up a fresh alarm.
    return eachPage(server, 'jobs', { where, orderBy: ['dueAt', 'desc'], stopAt }, (due) => Promise.all(due.map(run)));
}

function deleteExpired(server, collection, stopAt) {
    const where = [['expiresAt', '<=', server.clock.now()]];
    return eachPage(server, collection, { group: true, where, orderBy: ['expiresAt'], stopAt }, (expired) =>
        server.store.commit(expired.map((seen) => ({ path: seen.path, data: null, seen }))),
    );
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
    const stopAt = server.clock.now() + UPKEEP_LASTS_MS;
    await adoptFormat1Jobs(server).catch(logFailure('upgrade of format 1 jobs'));
    await runOverdueJobs(server, URGENT_QUEUE);
    await Promise.all(UPKEEP_QUEUES.map((queue) => runOverdueJobs(server, queue, stopAt)));
    await Promise.all(server.expiring.map((collection) => deleteExpired(server, collection, stopAt)));
}
