import { setTimeout as sleep } from 'node:timers/promises';

import { logFailure } from './log.js';
import { deliver, recordOutcome } from './outbox.js';
import { vaultPath } from './privatePaths.js';
import { Refusal } from './refusal.js';
import { Transaction } from './Transaction.js';

const MAX_TRIES = 25;
const BACKOFF_STEP_MS = 20;

async function startJob(tx, job) {
    if (!job.sending) return tx.server.timers.at(job.dueAt, { type: job.type, key: job.key });
    const outcome = await deliver(tx, job);
    return transact(tx.server, (next) => recordOutcome(next, job, outcome));
}

/** Null if the work failed on `assumed` records, or on reads from either side of another's commit. */
async function attempt(tx, work, assumed) {
    try {
        return { result: await work(tx) };
    } catch (error) {
        if (assumed.length > 0) return null;
        if (error instanceof Refusal || !(await tx.isOutOfDate())) throw error;
        return null;
    }
}

async function commit(tx, assumed) {
    const writes = tx.writes();
    // Only a write proves that a record is still current.
    if (!assumed.every((record) => writes.some(({ seen }) => seen === record))) return false;
    // Push tokens load while the commit is in flight, which saves an alarm one round trip.
    const pushes = tx.jobs().filter((job) => job.sending && job.payload.channel === 'push');
    const [committed] = await Promise.all([
        writes.length === 0 || tx.server.store.commit(writes),
        ...pushes.map((job) => tx.get(vaultPath(job.ownerId))),
    ]);
    return committed;
}

/**
 * Runs `work(tx)`, commits it, then sends its messages and sets its timers. A Refusal that `work` throws changes
 * nothing. One that it returns is thrown after the commit, so that a failure counter holds.
 *
 * Records from an earlier read may be `assumed`, which saves reading them. If one is stale, the work runs again.
 */
export async function transact(server, work, { assumed = [] } = {}) {
    for (let tries = 1; tries <= MAX_TRIES; tries++) {
        const tx = new Transaction(server, assumed);
        const done = await attempt(tx, work, assumed);
        if (done && (await commit(tx, assumed))) {
            // Each job is stored by now, so the sweep makes good whatever fails here.
            const jobs = tx.jobs().map((job) => startJob(tx, job).catch(logFailure(job.type)));
            await Promise.all([...jobs, ...tx.followUps.map((followUp) => followUp())]);
            if (done.result instanceof Refusal) throw done.result;
            return done.result;
        }
        assumed = [];
        await sleep(Math.random() * tries * BACKOFF_STEP_MS);
    }
    throw new Refusal('busy', 'Too much is changing at once. Try again.', { status: 'aborted' });
}
