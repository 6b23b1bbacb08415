import { CHECK_IN_GRACE_MS, CHECK_IN_LONGEST_MS, CHECK_IN_MORE_MS } from '../../../shared/checkIn.js';
import { DAY_MS } from '../../../shared/time.js';

const MISSED_LASTS_MS = 7 * DAY_MS;

export const isInReach = (dueAt, now) => dueAt > now && dueAt <= now + CHECK_IN_LONGEST_MS;

export const waitingUntil = (dueAt) => ({ status: 'waiting', dueAt, alertAt: dueAt + CHECK_IN_GRACE_MS });

export const putOff = ({ dueAt }, now) =>
    waitingUntil(Math.min(Math.max(dueAt, now) + CHECK_IN_MORE_MS, now + CHECK_IN_LONGEST_MS));

export const nextLookAt = ({ status, dueAt, alertAt }) =>
    ({ waiting: dueAt, reminded: alertAt, missed: alertAt + MISSED_LASTS_MS })[status];

/** What the timer makes of a check-in: `effect` is "remind", "alert" or "lapse". A late reminder keeps its whole grace. */
export function advanceCheckIn(checkIn, now) {
    if (checkIn.status === 'waiting') {
        return { state: { ...checkIn, status: 'reminded', alertAt: now + CHECK_IN_GRACE_MS }, effect: 'remind' };
    }
    if (checkIn.status === 'reminded') {
        return { state: { ...checkIn, status: 'missed', alertAt: now }, effect: 'alert' };
    }
    return { state: checkIn, effect: 'lapse' };
}
