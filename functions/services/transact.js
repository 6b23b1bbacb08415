import { setTimeout as sleep } from 'node:timers/promises';

import { draftTry, sendDraft } from './delivery.js';
import { logFailure } from './log.js';
import { recordAnswers, recordAnswersAlone } from './outbox.js';
import { setTimer } from './queues.js';
import { Refusal } from './refusal.js';
import { Transaction } from './Transaction.js';
import { SECOND_MS } from '../shared/time.js';
import { withTimeLimit } from '../shared/timeLimit.js';

const MAX_TRIES = 25;
const BACKOFF_STEP_MS = 20;
const WORDS_STAY_FRESH_MS = 2 * SECOND_MS;
// Long enough to hear that the provider failed to connect. That counts as a refusal, so the message gets more tries.
const LATE_ANSWER_WAIT_MS = 10 * SECOND_MS;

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
async function deliver({ server, now, tries }, drafted, awaitsLateAnswers) {
    if (tries.length === 0) return;
    let drafts = await drafted;
    if (server.clock.now() - now > WORDS_STAY_FRESH_MS) drafts = await draftAll(new Transaction(server), tries);
    const answers = await Promise.all(drafts.map((draft) => sendDraft(server, draft)));
    await record(server, answers);

    const recorded = Promise.all(answers.map(({ late }) => late?.then((answer) => record(server, [answer]))));
    // An answer that is later still is recorded too, as long as the instance lives.
    if (awaitsLateAnswers) await Promise.allSettled([withTimeLimit(recorded, LATE_ANSWER_WAIT_MS)]);
}

/** A failure here loses nothing, because each job is stored and the sweep runs any that has no timer. */
const setTimers = (server, deadlines) =>
    Promise.all(deadlines.map((each) => setTimer(server, each).catch(logFailure(`timer for ${each.type}`))));

/** Runs the work once. Gives null, so that it runs again, if it may have failed only because it read stale records. */
async function attempt(tx, work, assumed) {
    try {
        const result = await work(tx);
        tx.finish();
        return { result };
    } catch (error) {
        if (assumed.length > 0) return null;
        if (error instanceof Refusal && tx.ifRefused) await transact(tx.server, tx.ifRefused);
        if (error instanceof Refusal || !(await tx.isOutOfDate())) throw error;
        return null;
    }
}

async function commit(tx, assumed) {
    const writes = tx.writes();
    // An `assumed` record may be stale, and only the commit can check it. If it would not, the work runs again.
    if (!assumed.every((record) => writes.some(({ seen }) => seen === record))) return false;
    return writes.length === 0 || tx.server.store.commit(writes);
}

/**
 * Runs `work(tx)`, commits it, then sends its messages and sets its timers. A Refusal that `work` throws changes
 * nothing. One that it returns is thrown after the commit, so that a failure counter holds.
 *
 * Records from an earlier read may be `assumed`, which saves reading them. If one is stale, the work runs again.
 * Work that nobody is waiting for may say that it `awaitsLateAnswers` from providers, since an instance may be paused
 * as soon as it has replied.
 */
export async function transact(server, work, { assumed = [], awaitsLateAnswers = false } = {}) {
    for (let tries = 1; tries <= MAX_TRIES; tries++) {
        const tx = new Transaction(server, assumed);
        const done = await attempt(tx, work, assumed);
        // These timers are set without waiting for the commit, because it erases the `timersAtRisk` that lists them.
        const resumed = setTimers(server, tx.resumedTimers);
        const committed = done && commit(tx, assumed);
        // Messages are worded and addressed while the commit is in flight, which saves an alarm one round trip.
        const drafted = done && draftAll(tx, tx.tries);
        if (await committed) {
            // A message that is being tried needs no timer until its answer is recorded.
            const deadlines = tx.deadlines().filter((deadline) => !tx.isTrying(deadline));
            await Promise.all([
                deliver(tx, drafted, awaitsLateAnswers),
                setTimers(server, deadlines),
                resumed,
                ...tx.followUps.map((followUp) => followUp()),
            ]);
            if (done.result instanceof Refusal) throw done.result;
            return done.result;
        }
        assumed = [];
        await sleep(Math.random() * tries * BACKOFF_STEP_MS);
    }
    throw new Refusal('busy', 'Too much is changing at once. Try again.', { status: 'aborted' });
}
