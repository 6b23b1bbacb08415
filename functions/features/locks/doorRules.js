import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../shared/time.js';

export const WRONG_ENTRIES = 5;
const WRONG_ENTRY_WINDOW_MS = 5 * MINUTE_MS;
export const NO_WRONG_ENTRIES = { times: [], alertedAt: null };

const CLOCK_AHEAD_MS = 5 * MINUTE_MS;
// A lock may work out an event's time anew, from its age, each time that it sends it.
const SAME_MOMENT_MS = 5 * SECOND_MS;

/** The time at the door, unless a reset clock has made it impossible. Then it is the time of hearing, marked so. */
export function doorTime(at, { addedAt }, now) {
    const clockWrong = at < addedAt - DAY_MS || at > now + CLOCK_AHEAD_MS;
    return clockWrong ? { at: now, clockWrong, reportedAt: at } : { at, clockWrong };
}

/** Whether `event` is the stored `entry` sent again. Equal counters do not prove it, since a lock can lose count. */
export function isRepeatOf(entry, event, device, now) {
    if (['method', 'result', 'passwordId'].some((field) => entry[field] !== event[field])) return false;
    const isSameMoment = (at) => Math.abs(at - event.at) <= SAME_MOMENT_MS;
    if (!entry.clockWrong) return isSameMoment(entry.at);
    const isRedated = !doorTime(event.at, device, now).clockWrong && event.at <= entry.at;
    // An unset clock gives the same times after every start. An entry from format 1 has no `reportedAt`.
    return now - entry.at < DAY_MS && (isRedated || isSameMoment(entry.reportedAt ?? event.at));
}

/** Counts a failed entry. A run of them gives one "alert" for each window that it lasts. */
export function countWrongEntry({ times, alertedAt }, at) {
    const isNear = (other) => other !== null && Math.abs(at - other) < WRONG_ENTRY_WINDOW_MS;
    const recent = [...times.filter(isNear), at].slice(-WRONG_ENTRIES);
    const alerts = recent.length === WRONG_ENTRIES && !isNear(alertedAt);
    return { state: { times: recent, alertedAt: alerts ? at : alertedAt }, effects: alerts ? ['alert'] : [] };
}
