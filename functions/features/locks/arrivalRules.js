/** When the owner is told that a key holder has come in, or has not. `keyHolders.js` describes a holder's fields. */
import { isSameKey, keyOfEntry } from '../../shared/keyHolders.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../shared/time.js';
import { nextShift } from '../../shared/weeklyHours.js';

// Somebody who carries the shopping in opens the door several times.
const SAME_ARRIVAL_MS = 5 * MINUTE_MS;
// Two of the usual heartbeats, and a slow report.
const WAIT_FOR_LOCKS_MS = 5 * MINUTE_MS;
// After this long, an arrival or an absence is no longer news.
const NEWS_LASTS_MS = 12 * HOUR_MS;

/** The first time after `now` by which somebody is `expected`. */
export const nextDeadline = ({ days, byMin }, now) =>
    nextShift({ days, startMin: byMin, endMin: byMin }, now + DAY_MS).from;

export const withEntry = (key, { at, clockWrong }) =>
    clockWrong ? { ...key, undatedAt: Math.max(key.undatedAt, at) } : { ...key, lastAt: Math.max(key.lastAt, at) };

/** Takes in a holder's accepted `entries`, oldest first. Gives the holder, and the `arrival` to tell of, if any. */
export function noteEntries(holder, entries, now) {
    const { overdue, tellsArrival, toldAt } = holder;
    const keys = holder.keys.map((key) =>
        entries.filter((entry) => isSameKey(keyOfEntry(entry), key)).reduce(withEntry, key),
    );
    const arrival = entries.at(-1);
    const endsWorry = overdue?.told && arrival.at >= overdue.since;
    const isNews = tellsArrival && arrival.at >= toldAt + SAME_ARRIVAL_MS && now - arrival.at < NEWS_LASTS_MS;
    if (!endsWorry && !isNews) return { holder: { ...holder, keys } };
    return { holder: { ...holder, keys, toldAt: arrival.at, overdue: endsWorry ? null : overdue }, arrival };
}

/** Starts to wait for a holder whose deadline has come, unless they have no key that `canEnter`. */
export function passDeadline(holder, canEnter, now) {
    const { expected, dueAt: deadline } = holder;
    if (!deadline || deadline > now) return holder;
    const window = { since: deadline - expected.windowMin * MINUTE_MS, deadline };
    const overdue = holder.keys.some((key) => canEnter(key, window)) ? { ...window, told: null } : null;
    return { ...holder, dueAt: nextDeadline(expected, now), overdue };
}

export const isLogKnown = ({ lock }, deadline) => lock.logKnownTo >= deadline;

function verdictOn({ keys, overdue: { since, deadline } }, locks, now) {
    const unheard = locks.filter((lock) => !isLogKnown(lock, deadline));
    if (unheard.length > 0) {
        const silent = unheard.find(({ online }) => !online || now >= deadline + WAIT_FOR_LOCKS_MS);
        return silent && { finding: 'lockSilent', lock: silent };
    }
    const broken = locks.find(({ lock }) => lock.logKnownFrom > since);
    if (broken) return { finding: 'logBroken', lock: broken };
    const undated = keys.find(({ undatedAt }) => undatedAt >= since);
    if (undated) return { finding: 'clockWrong', lock: locks.find(({ id }) => id === undated.deviceId) };
    return { finding: 'absent', lock: locks[0] };
}

/**
 * Decides about an overdue holder, given the `locks` that they have keys to. Gives the holder, and the `verdict` to
 * tell, if any. Somebody is called absent only once every one of those locks has sent its log up to the deadline.
 */
export function judgeOverdue(holder, locks, now) {
    const { keys, formerKeyAt, overdue } = holder;
    const hasComeIn = Math.max(formerKeyAt, ...keys.map(({ lastAt }) => lastAt)) >= overdue.since;
    if (hasComeIn || now >= overdue.deadline + NEWS_LASTS_MS) return { holder: { ...holder, overdue: null } };

    const verdict = overdue.told !== 'absent' && verdictOn(holder, locks, now);
    if (!verdict || verdict.finding === overdue.told) return { holder };
    return { holder: { ...holder, overdue: { ...overdue, told: verdict.finding } }, verdict };
}

/** When time alone next changes a holder, or Infinity. */
export function reviewTimeOf({ dueAt, overdue }) {
    const waitEndsAt = overdue ? overdue.deadline + (overdue.told ? NEWS_LASTS_MS : WAIT_FOR_LOCKS_MS) : Infinity;
    return Math.min(dueAt ?? Infinity, waitEndsAt);
}
