/** A fix is `{ at, lat, lng, speedKmh, heading }`. The last two are null where the tracker gave none. */
import { bearing, distanceM } from './geo.js';
import { HOUR_MS } from './time.js';

const MOVING_KMH = 5;
const JUMP_KMH = 250;

export const isMoving = (fix) => fix.speedKmh > MOVING_KMH;

const impliedKmh = (from, to, slackMs = 0) => distanceM(from, to) / 1000 / ((to.at - from.at + slackMs) / HOUR_MS);

/** True when no vehicle could cover the leg, even with `slackMs` more time. */
export const isJump = (from, to, slackMs) => impliedKmh(from, to, slackMs) > JUMP_KMH;

/** Fills in a missing speed and heading from the leg that led here. `derived` marks a speed that is ours. */
export function withMotion(previous, fix) {
    const derived = fix.speedKmh === null;
    if (!previous || (!derived && fix.heading !== null)) return { ...fix, derived };

    const speedKmh = fix.speedKmh ?? (isJump(previous, fix) ? previous.speedKmh : impliedKmh(previous, fix));
    const turns = isMoving({ speedKmh }) && distanceM(previous, fix) > 0;
    return { ...fix, speedKmh, heading: fix.heading ?? (turns ? bearing(previous, fix) : previous.heading), derived };
}

function agrees(fix, { last, held }) {
    return !isJump(held, fix) && (isJump(last, fix) || distanceM(held, fix) < distanceM(last, fix));
}

/**
 * Takes the next fix in time. `last` is the newest that was believed, and `held` a jump that waits for a second
 * opinion. Gives both anew, and the fixes that are now `believed`.
 */
export function weighFix({ last, held }, fix) {
    const believed = held && agrees(fix, { last, held }) ? [withMotion(last, held)] : [];
    const previous = believed[0] ?? last;
    if (previous && isJump(previous, fix)) return { last: previous, held: fix, believed };
    believed.push(withMotion(previous, fix));
    return { last: believed.at(-1), held: null, believed };
}

/** `fixes`, in time order, less each jump that the fix after it contradicts. */
export function withoutSpikes(fixes) {
    let state = { last: null, held: null };
    const believed = fixes.flatMap((fix) => (state = weighFix(state, fix)).believed);
    return state.held ? [...believed, state.held] : believed;
}
