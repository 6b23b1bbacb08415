/**
 * Judges a trigger by the mode at its own time. A trigger is `{ deviceId, type, from, to, choice, heardAt, dueAt }`: it
 * happened at some time between `from` and `to`, `choice` is its device's, and `dueAt` is when it rings, once that is
 * known. `records.js` describes the home's working `state`.
 */
import { ENTRY_MS, exitEndsAt, isLower, isPassage, responseAt, responseTo } from '../../shared/arming.js';
import { MINUTE_MS, SECOND_MS } from '../../shared/time.js';

const NEVER_ARMED = { mode: 'off', since: 0 };

// A lock and a sensor do not keep quite the same time.
const CLOCKS_DIFFER_MS = 10 * SECOND_MS;
// With the internet down, nothing reminds somebody who has come home to lower the mode within the entry delay.
const LOWERED_SOON_MS = 10 * MINUTE_MS;
// A span that is longer than this gives no time worth quoting.
const DATED_WITHIN_MS = 2 * MINUTE_MS;

// A lock's report and a sensor's race each other. After an outage, they can reconnect minutes apart.
export const KEY_WAIT_MS = 5 * SECOND_MS;
const LATE_KEY_WAIT_MS = 3 * MINUTE_MS;

export const periodAt = ({ periods }, at) => periods.findLast(({ since }) => since <= at) ?? NEVER_ARMED;

/** Whether the home has been armed at any time from `at` on. */
export const wasArmedSince = (state, at) =>
    [periodAt(state, at), ...state.periods.filter(({ since }) => since > at)].some(({ mode }) => mode !== 'off');

export const happenedAtOf = ({ from, to }) => (to - from <= DATED_WITHIN_MS ? to : null);

const mayHaveKey = ({ type, choice }) => isPassage(type) && choice.wayIn;

export const isExplainedByKey = (trigger, { keySpans }) =>
    mayHaveKey(trigger) && keySpans.some(({ from, to }) => from - CLOCKS_DIFFER_MS <= trigger.to && trigger.from <= to);

/**
 * Gives the `verdict`, and the `mode` that the trigger happened in. The verdict is one of these:
 * - "none": it is ordinary life;
 * - "now" or "delayed": it rings, at once or after the entry delay;
 * - "earlier": it would have rung, but the mode has been lowered since;
 * - "unsure": the mode was on for only a part of the time in which it may have happened.
 */
export function judge(trigger, state) {
    const { type, from, to, choice } = trigger;
    const changes = state.periods.flatMap((period) => [period.since, exitEndsAt(period)]);
    const moments = [from, ...changes.filter((at) => from < at && at < to), to];
    const armed = moments.filter((at) => responseAt(type, periodAt(state, at), choice, at) !== 'none');
    if (armed.length === 0 || isExplainedByKey(trigger, state)) return { verdict: 'none' };

    const { mode } = periodAt(state, armed.at(-1));
    if (armed.length < moments.length) return { verdict: happenedAtOf(trigger) ? 'none' : 'unsure', mode };

    const later = state.periods.filter(({ since }) => since > to);
    const answers = (next) =>
        next.cause !== 'schedule' && isLower(next.mode, mode) && next.since <= to + LOWERED_SOON_MS;
    if (mayHaveKey(trigger) && later.some(answers)) return { verdict: 'none' };
    const lowered = later.some((next) => responseTo(type, next.mode, choice) === 'none');
    return { verdict: lowered ? 'earlier' : responseTo(type, mode, choice), mode };
}

/** Whether a trigger arrived too late to be explained by its sensor waking and joining the Wi-Fi. */
export const isLate = (trigger) => trigger.heardAt - (happenedAtOf(trigger) ?? trigger.from) > ENTRY_MS;

/**
 * Sorts a home's `triggers` into those that are `ringing` now, those to tell of as `earlier`, and those still `pending`.
 * `locksHeardAt` is the time by which every lock of the home had last reported. Also gives the trigger that began the
 * `entry` delay, if one is running, and when to look again.
 */
export function sortTriggers(triggers, state, { now, locksHeardAt }) {
    const live = triggers.map((one) => ({ ...one, ...judge(one, state) })).filter(({ verdict }) => verdict !== 'none');
    const mayBeExplained = (trigger) => state.lockIds.length > 0 && mayHaveKey(trigger);
    // A key that a lock has yet to tell of may have turned Away off, which would explain everything after it too.
    const awaitsLog = live.some(
        (one) => mayBeExplained(one) && isLate(one) && locksHeardAt < one.to && now < one.heardAt + LATE_KEY_WAIT_MS,
    );
    const awaitsKey = (one) => mayBeExplained(one) && (awaitsLog || now < one.heardAt + KEY_WAIT_MS);

    const timed = live.map((one) => {
        if (one.verdict !== 'delayed') return { ...one, dueAt: now };
        return { ...one, dueAt: awaitsLog ? null : (one.dueAt ?? now + ENTRY_MS) };
    });
    const pending = timed.filter((one) => awaitsKey(one) || one.dueAt > now);
    const due = timed.filter((one) => !pending.includes(one));
    const rings = ({ verdict }) => verdict === 'now' || verdict === 'delayed';
    const [entry] = pending.filter(({ verdict, dueAt }) => verdict === 'delayed' && dueAt);
    const keyWaitEndsAt = ({ heardAt }) => (awaitsLog ? now : heardAt) + KEY_WAIT_MS;
    return {
        ringing: due.filter(rings),
        earlier: due.filter((one) => !rings(one)),
        pending,
        entry: entry && { ...entry, awaitsKey: awaitsKey(entry) },
        reviewAt: Math.min(...pending.map((one) => (awaitsKey(one) ? keyWaitEndsAt(one) : one.dueAt))),
    };
}
