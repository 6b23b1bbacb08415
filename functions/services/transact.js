import { setTimeout as sleep } from 'node:timers/promises';

import { draftTry, sendDraft } from './delivery.js';
import { logFailure } from './log.js';
import { recordAnswers, recordAnswersAlone } from './outbox.js';
import { Refusal } from './refusal.js';
import { Transaction } from './Transaction.js';
import { SECOND_MS } from '../shared/time.js';

const MAX_TRIES = 25;
const BACKOFF_STEP_MS = 20;
const WORDS_STAY_FRESH_MS = 2 * SECOND_MS;

const draftAll = (tx, tries) => Promise.all(tries.map((each) => draftTry(tx, each)));

function record(server, answers) {
    return transact(server, (tx) => recordAnswers(tx, answers))
        .catch((error) => {
            logFailure('outcome of a message')(error);
            return transact(server, (tx) => recordAnswersAlone(tx, answers));
        })
        .catch(logFailure('record of a message'));
}

/** Sends every message of a commit at once, and records all their answers in one transaction. */
async function deliver({ server, now, tries }, drafted) {
    if (tries.length === 0) return;
    let drafts = await drafted;
    if (server.clock.now() - now > WORDS_STAY_FRESH_MS) drafts = await draftAll(new Transaction(server), tries);
    const answers = await Promise.all(drafts.map((draft) => sendDraft(server, draft)));
    await record(server, answers);
    for (const { late } of answers) late?.then((answer) => record(server, [answer]));
}

/** A message that is being tried needs no timer until its answer is recorded. The sweep makes good one that fails. */
function setTimers(tx) {
    const untried = tx.deadlines().filter(({ key }) => !tx.tries.some(({ message }) => message.id === key));
    return untried.map(({ dueAt, ...job }) => tx.server.timers.at(dueAt, job).catch(logFailure(job.type)));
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
    return writes.length === 0 || tx.server.store.commit(writes);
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
        const committed = done && commit(tx, assumed);
        // Messages are worded and addressed while the commit is in flight, which saves an alarm one round trip.
        const drafted = done && draftAll(tx, tx.tries);
        if (await committed) {
            await Promise.all([deliver(tx, drafted), ...setTimers(tx), ...tx.followUps.map((followUp) => followUp())]);
            if (done.result instanceof Refusal) throw done.result;
            return done.result;
        }
        assumed = [];
        await sleep(Math.random() * tries * BACKOFF_STEP_MS);
    }
    throw new Refusal('busy', 'Too much is changing at once. Try again.', { status: 'aborted' });
}
