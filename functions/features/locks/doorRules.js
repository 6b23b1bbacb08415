import { DAY_MS, MINUTE_MS } from '../../shared/time.js';

export const WRONG_ENTRIES = 5;
const WRONG_ENTRY_WINDOW_MS = 5 * MINUTE_MS;
export const NO_WRONG_ENTRIES = { times: [], alertedAt: null };

const CLOCK_AHEAD_MS = 5 * MINUTE_MS;

/** The time at the door, unless a reset clock has made it impossible. Then it is the time of hearing, marked so. */
export function doorTime(at, { addedAt }, now) {
    const clockWrong = at < addedAt - DAY_MS || at > now + CLOCK_AHEAD_MS;
    return { at: clockWrong ? now : at, clockWrong };
}

/** Counts a failed entry. A run of them gives one "alert" for each window that it lasts. */
export function countWrongEntry({ times, alertedAt }, at) {
    const isNear = (other) => other !== null && Math.abs(at - other) < WRONG_ENTRY_WINDOW_MS;
    const recent = [...times.filter(isNear), at].slice(-WRONG_ENTRIES);
    const alerts = recent.length === WRONG_ENTRIES && !isNear(alertedAt);
    return { state: { times: recent, alertedAt: alerts ? at : alertedAt }, effects: alerts ? ['alert'] : [] };
}
