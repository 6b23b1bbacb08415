import { logFailure } from './log.js';
import { transact } from './transact.js';

const SWEEP_BATCH = 300;

/** Runs a stored job if it is due. A timer that fires twice, or for a deadline that has moved, does nothing. */
export function runJob(server, { type, key }) {
    return transact(server, async (tx) => {
        const job = await tx.getJob(type, key);
        if (!job || job.dueAt > tx.now) return;
        tx.unschedule(type, key);
        await server.tasks[type](tx, { ...job.payload, ownerId: job.ownerId });
    });
}

async function runOverdueJobs(server, upTo) {
    const due = await server.store.query('jobs', {
        where: [['dueAt', '<=', upTo]],
        // Newest first, so that jobs which keep failing cannot crowd out a fresh alarm.
        orderBy: ['dueAt', 'desc'],
        limit: SWEEP_BATCH,
    });
    await Promise.all(due.map(({ data }) => runJob(server, data).catch(logFailure(data.type))));
    if (due.length === SWEEP_BATCH) await runOverdueJobs(server, due.at(-1).data.dueAt - 1);
}

async function deleteExpired(server, collection) {
    const where = [['expiresAt', '<=', server.clock.now()]];
    const expired = await server.store.query(collection, { group: true, where, limit: SWEEP_BATCH });
    if (expired.length === 0) return;
    const deleted = await server.store.commit(expired.map((seen) => ({ path: seen.path, data: null, seen })));
    if (deleted && expired.length === SWEEP_BATCH) await deleteExpired(server, collection);
}

/** Catches every timer that was lost, and deletes what has passed its `expiresAt`. */
export async function sweep(server) {
    await runOverdueJobs(server, server.clock.now());
    await Promise.all(server.expiring.map((collection) => deleteExpired(server, collection)));
}
