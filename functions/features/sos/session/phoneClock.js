import { CLOCK_TOLERANCE_MS } from '../../../shared/sos.js';

const agree = (oneMs, otherMs) => Math.abs(oneMs - otherMs) < CLOCK_TOLERANCE_MS;

/** How far the phone's clock is behind. A change that the phone missed takes two reports, as one may have been held up. */
export function followClock(known, { sentAt, clockSetMs: setMs }, now) {
    const seenMs = now - (sentAt ?? now);
    const asSeen = { setMs, seenMs, behindMs: agree(seenMs, 0) ? 0 : seenMs };
    if (!known) return asSeen;

    const setSinceMs = setMs - known.setMs;
    const behindMs = known.behindMs - setSinceMs;
    const seenTwice = agree(seenMs, known.seenMs - setSinceMs);
    return seenTwice && !agree(seenMs, behindMs) ? asSeen : { ...asSeen, behindMs };
}

/** A time that correcting would put in the future is from before the clock fell behind, as after a flat battery. */
export function byServerClock(at, { behindMs }, now) {
    return at + behindMs > now + CLOCK_TOLERANCE_MS ? at : at + behindMs;
}
