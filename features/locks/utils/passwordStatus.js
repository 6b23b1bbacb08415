import { remainingWords, startWords } from './validity.js';
import { isOffTheLock, isSettled, MAY_STILL_OPEN, mayStillOpen, NOT_SAVED } from '../../../functions/shared/locks.js';
import { lagosMoment } from '../../../functions/shared/time.js';

const REFUSALS = new Map([
    ['full', 'The lock is full. Revoke a PIN that you no longer need.'],
    ['duplicate', 'Not saved to the lock, which has it for someone else. Revoke this PIN and choose another.'],
    ['unknown', 'The lock no longer has this PIN. Revoke it and make a new one.'],
    ['lowBattery', 'The lock’s battery is too low to save changes.'],
]);

// No retry can put these right.
const FINAL_REFUSALS = ['duplicate', 'unknown'];

function headline(password, now) {
    const { status, validFrom, validTo } = password;
    const expired = validTo <= now;
    if (status === 'revoked') {
        if (isSettled(password) || expired) return { tone: 'neutral', words: 'Revoked' };
        return password.inDoubt
            ? { tone: 'caution', words: 'Revoked, not confirmed' }
            : { tone: 'accent', words: 'Revoked, telling the lock' };
    }
    if (expired) return { tone: 'neutral', words: 'Expired' };
    if (status === 'pendingSync') return { tone: 'accent', words: 'Pending sync' };
    if (status === 'syncFailed') return { tone: 'caution', words: 'Sync failed' };
    if (status === 'frozen') return { tone: 'neutral', words: 'Frozen' };
    return validFrom > now
        ? { tone: 'accent', words: `Starts ${startWords(validFrom, now)}` }
        : { tone: 'safe', words: 'Active' };
}

function atTheDoor(password, now) {
    if (mayStillOpen(password, now)) return MAY_STILL_OPEN;
    if (isOffTheLock(password)) return 'This PIN will not open the door';
    if (password.refusal === 'duplicate') return 'Do not give this PIN to your guest';
    return password.confirmed ? 'This PIN may still be frozen' : 'This PIN may not open the door yet';
}

function causeOf({ refusal }, { online, lastSeenAt }, now) {
    if (refusal) return REFUSALS.get(refusal) ?? `The lock refused it: “${refusal}”.`;
    if (online) return 'The lock may be asleep. Touch its keypad.';
    return lastSeenAt ? `Lock offline since ${lagosMoment(lastSeenAt, now)}.` : 'The lock has not been online yet.';
}

function troubleOf(password, device, now) {
    const { failed, inDoubt, refusal, unsent, validTo } = password;
    if (validTo <= now) return null;
    if (unsent?.problem) {
        const advice = `The ${unsent.verb} may not have gone through.`;
        return { meaning: MAY_STILL_OPEN, advice, cause: unsent.problem, canRetry: true };
    }
    if (!failed && !inDoubt) return null;
    const trouble = { meaning: atTheDoor(password, now), cause: causeOf(password, device, now) };
    if (FINAL_REFUSALS.includes(refusal)) return { ...trouble, advice: null, canRetry: false };
    return { ...trouble, advice: failed ? NOT_SAVED : 'Trying again now.', canRetry: failed };
}

/** `{ tone, words, dates, trouble }`. `trouble` says what a failed change means at the door, and why it failed. */
export const passwordStatus = (password, device, now) => ({
    ...headline(password, now),
    dates: remainingWords(password, now),
    trouble: troubleOf(password, device, now),
});
