/**
 * When a message is tried again, and what its sender is told. A delivery is one recipient's part of a message:
 * - `number` tells it from the others, and `recipient` is what the sender gave;
 * - `status` is "sending" during a try, "waiting" for the next one, or "closing" while only a late answer can come;
 * - `dueAt` is when that status ends;
 * - `tries` counts the tries that have begun, and `cutShort` those that a crash left with no record;
 * - `unanswered` lists the tries that the provider has not answered. Any of them may have arrived.
 */
import { PROVIDER_LIMIT_MS } from './providers.js';
import { MINUTE_MS, SECOND_MS } from '../shared/time.js';

// Longer than the wait for a provider, so that only a try that a crash cut short is begun again.
const TRY_LASTS_MS = PROVIDER_LIMIT_MS + 2 * SECOND_MS;
const FIRST_RETRY_MS = 10 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
// A message that a discreet SOS holds back must go soon after that has ended.
const LONGEST_HELD_RETRY_MS = MINUTE_MS;
// A slow provider gets this long to answer before the message goes again, and then the longer wait before it is closed.
const UNANSWERED_RETRY_MS = 30 * SECOND_MS;
const LATE_ANSWER_MS = 5 * MINUTE_MS;
const MAX_UNANSWERED = 2;

export const newDelivery = (recipient, number, now) => ({
    number,
    recipient,
    status: 'waiting',
    dueAt: now,
    tries: 0,
    cutShort: 0,
    unanswered: [],
});

/** Each crash doubles the wait for the next try, so that one which follows every send cannot flood anybody. */
export function beginTry(delivery, now) {
    const cutShort = delivery.cutShort + (delivery.status === 'sending' ? 1 : 0);
    const dueAt = now + TRY_LASTS_MS * 2 ** cutShort;
    return { ...delivery, status: 'sending', dueAt, tries: delivery.tries + 1, cutShort };
}

function pauseAfter({ tries, unanswered }, isHeld) {
    const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), isHeld ? LONGEST_HELD_RETRY_MS : LONGEST_RETRY_MS);
    return unanswered.length > 0 ? Math.max(backoffMs, UNANSWERED_RETRY_MS) : backoffMs;
}

/**
 * Applies the `answer` to try number `attempt`: "sent", "muted", "refused", "unanswered", "notSetUp" or "dropped". Gives
 * the `next` state of the delivery, or null when it is over, and the `outcome` that its sender hears, if any.
 */
export function applyAnswer(delivery, { answer, attempt, isHeld }, { now, giveUpAt, repeatsAreSafe }) {
    if (answer === 'sent' || answer === 'muted') return { next: null, outcome: answer };

    const others = delivery.unanswered.filter((each) => each !== attempt);
    const noted = { ...delivery, unanswered: answer === 'unanswered' ? [...others, attempt] : others };
    // A later try is under way, and its own answer decides what follows.
    if (delivery.status === 'sending' && delivery.tries > attempt) return { next: noted, outcome: null };

    const awaitsAnswer = noted.unanswered.length > 0;
    const stillWanted = (answer === 'refused' || answer === 'unanswered') && now < giveUpAt;
    if (stillWanted && (repeatsAreSafe || noted.unanswered.length < MAX_UNANSWERED)) {
        const next = { ...noted, status: 'waiting', dueAt: now + pauseAfter(noted, isHeld) };
        return { next, outcome: awaitsAnswer ? 'unknown' : 'retrying' };
    }
    if (awaitsAnswer) return { next: { ...noted, status: 'closing', dueAt: now + LATE_ANSWER_MS }, outcome: 'unknown' };
    if (delivery.cutShort > 0 && answer !== 'notSetUp') return { next: null, outcome: 'unknown' };
    return { next: null, outcome: answer === 'refused' ? 'failed' : answer };
}
