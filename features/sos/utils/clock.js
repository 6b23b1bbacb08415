import { CLOCK_TOLERANCE_MS, COUNTDOWN_MS } from '../../../functions/shared/sos.js';

/** A clock that was set back counts as time having passed, so that it can never stall an SOS. */
export const hasPassed = (spanMs, since, now) => Math.abs(now - since) >= spanMs;

/**
 * Whether the clock was set between two readings. A hidden app may only have slept, and its old position must not pass
 * for a new one. So there a leap forward counts only from before `knownPast`, a time that the server has seen go by.
 */
export function wasClockSet(previous, next, knownPast) {
    if (!hasPassed(CLOCK_TOLERANCE_MS, previous.at, next.at)) return false;
    if (next.at < previous.at || (previous.onScreen && next.onScreen)) return true;
    return previous.at < knownPast && next.at >= knownPast;
}

/** What a time becomes when the clock is set `from` one reading `to` another. One that it had not reached stays. */
export const redate = (at, { from, to }) => (at <= from + COUNTDOWN_MS ? Math.max(0, at + to - from) : at);
