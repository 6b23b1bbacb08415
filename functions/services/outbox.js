/**
 * Keeps each message until it has been delivered. A message is the payload of one job:
 * - `id` is the job's key, and `type` names an entry in some feature's `messages`;
 * - `about` holds the ids and facts that the type needs. It holds no finished words;
 * - `queuedAt` is when it was stored, and `giveUpAt` when its retries stop;
 * - `deliveries` are the recipients who are not done with yet (see `outboxRules.js`).
 *
 * A type is `{ compose, onOutcomes, giveUpMs, upkeep }`. The retries of one that is `upkeep` stay out of the urgent
 * queue. The `message` that its functions get is `{ ownerId, about, queuedAt }`:
 * - `compose(tx, message, recipient)` is asked at every try, and only reads. It gives null if the message no longer
 *   holds, or else its words: `{ body }` for a text, and `{ tag, title, body, data, urgent }` for a push.
 * - `onOutcomes(tx, message, outcomes)` hears a list of `{ recipient, outcome, words }`.
 *
 * An outcome is one of:
 * - "sent": a provider accepted it;
 * - "muted": a provider accepted an urgent push, but no phone may ring for it, or an untrusted phone was left out;
 * - "retrying" and then "failed": the provider refused it;
 * - "unknown": the provider did not answer, so it may have arrived. A late answer brings another outcome;
 * - "notSetUp": there is no provider, or no address;
 * - "dropped": it stopped being true before it went.
 */
import { applyAnswer, beginTry, newDelivery } from './outboxRules.js';
import { newId } from './secrets.js';
import { DAY_MS } from '../shared/time.js';

export const MESSAGE_TASK = 'outbox.tryDue';
const OUTCOMES_TASK = 'outbox.outcomesDue';
const GIVE_UP_MS = DAY_MS;

function saveMessage(tx, { ownerId, ...payload }) {
    if (payload.deliveries.length === 0) return tx.unschedule(MESSAGE_TASK, payload.id);
    const at = Math.min(...payload.deliveries.map(({ dueAt }) => dueAt));
    const { upkeep } = tx.server.messages[payload.type];
    tx.schedule({ type: MESSAGE_TASK, key: payload.id, at, ownerId, payload, upkeep });
}

/** Begins a try for each delivery that is due. `delivery.js` carries them out once `tx` has committed. */
function tryDue(tx, message) {
    const isDue = ({ dueAt }) => dueAt <= tx.now;
    const begun = message.deliveries
        .filter((delivery) => isDue(delivery) && delivery.status !== 'closing')
        .map((delivery) => beginTry(delivery, tx.now));
    saveMessage(tx, { ...message, deliveries: [...message.deliveries.filter((each) => !isDue(each)), ...begun] });
    tx.tries.push(...begun.map((delivery) => ({ message, delivery })));
}

export function queueMessage(tx, type, { ownerId, about = {}, to, queuedAt = tx.now, giveUpMs }) {
    const giveUpAt = queuedAt + (giveUpMs ?? tx.server.messages[type].giveUpMs ?? GIVE_UP_MS);
    const deliveries = to.map((recipient, number) => newDelivery(recipient, number, tx.now));
    if (to.length > 0) tryDue(tx, { id: newId(), type, ownerId, about, queuedAt, giveUpAt, deliveries });
}

const tellOutcomes = (tx, { type, outcomes, ...message }) =>
    outcomes.length > 0 && tx.server.messages[type].onOutcomes?.(tx, message, outcomes);

/** Stores what `answers` mean for one message, and gives what its type should hear. */
function settleMessage(tx, { ownerId, payload }, answers) {
    const { type, about, queuedAt, giveUpAt } = payload;
    const [deliveries, outcomes] = [[], []];
    for (const delivery of payload.deliveries) {
        const { number, recipient } = delivery;
        const answer = answers.find((each) => each.number === number);
        const terms = { now: tx.now, giveUpAt, repeatsAreSafe: tx.server[recipient.channel]?.idempotent === true };
        const { next, outcome } = answer ? applyAnswer(delivery, answer, terms) : { next: delivery };
        if (next) deliveries.push(next);
        if (outcome) outcomes.push({ recipient, outcome, words: answer.words, isLast: next?.status !== 'waiting' });
    }
    saveMessage(tx, { ...payload, ownerId, deliveries });
    return { type, ownerId, about, queuedAt, outcomes };
}

async function settleMessages(tx, answers) {
    const ids = [...new Set(answers.map(({ messageId }) => messageId))];
    const jobs = await Promise.all(ids.map((id) => tx.getJob(MESSAGE_TASK, id)));
    const answersTo = (job) => answers.filter(({ messageId }) => messageId === job.key);
    // A job is gone when its account was deleted meanwhile.
    return jobs.filter(Boolean).map((job) => settleMessage(tx, job, answersTo(job)));
}

/** Records a list of `{ messageId, number, attempt, answer, isHeld, words }`, and tells each message's type. */
export async function recordAnswers(tx, answers) {
    for (const news of await settleMessages(tx, answers)) await tellOutcomes(tx, news);
}

/**
 * For when `recordAnswers` has failed. The types are told by a job of their own, so that a fault in one cannot have its
 * message sent over and over. An outcome that another try will follow is left out, since the job could overtake that.
 */
export async function recordAnswersAlone(tx, answers) {
    for (const { ownerId, outcomes, ...news } of await settleMessages(tx, answers)) {
        const payload = { ...news, outcomes: outcomes.filter(({ isLast }) => isLast) };
        tx.schedule({ type: OUTCOMES_TASK, key: newId(), at: tx.now, ownerId, payload });
    }
}

export const outboxTasks = { [MESSAGE_TASK]: tryDue, [OUTCOMES_TASK]: tellOutcomes };
