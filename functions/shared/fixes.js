/**
 * A fix is `{ at, lat, lng, speedKmh, heading }`. The last two are null where the tracker gave none. It also has
 * `accuracyM` if the tracker said how far out it may be.
 */
import { bearing, distanceM } from './geo.js';
import { HOUR_MS } from './time.js';

const MOVING_KMH = 5;
const JUMP_KMH = 250;
// A speed is believed when another measure comes this close to it.
const AGREEING_SHARE = 0.9;

/** A receiver that is standing still wanders this far all day long. */
export const DRIFT_M = 100;
/** Now and then it gives a single fix that is this far out. */
export const STRAY_M = 500;

export const isMoving = (fix) => fix.speedKmh > MOVING_KMH;

/** Where and when a fix was taken, and nothing else of it. */
export const spotOf = ({ lat, lng, at }) => ({ lat, lng, at });

/** The speed of a straight run from one fix to the next. */
export const impliedKmh = (from, to, slackMs = 0) =>
    distanceM(from, to) / 1000 / ((to.at - from.at + slackMs) / HOUR_MS);

/** True when no vehicle could cover the leg, even with `slackMs` more time. */
export const isJump = (from, to, slackMs) => impliedKmh(from, to, slackMs) > JUMP_KMH;

/** Also true when a vehicle that was standing still turns up somewhere else, which may be one stray fix. */
export const isJumpOrStray = (from, to) => isJump(from, to) || (!isMoving(from) && distanceM(from, to) >= DRIFT_M);

/** Both fixes say that the vehicle is moving, and the ground between them agrees. No stray fix looks like that. */
export function wasDriven(previous, fix) {
    const kmh = impliedKmh(previous, fix);
    const mostKmh = 2 * Math.max(previous.speedKmh, fix.speedKmh);
    return isMoving(previous) && isMoving(fix) && isMoving({ speedKmh: kmh }) && kmh <= mostKmh;
}

/** Fills in a missing speed and heading from the leg that led here. `derived` marks a speed that is ours. */
export function withMotion(previous, fix) {
    const derived = fix.speedKmh === null;
    if (!previous || (!derived && fix.heading !== null)) return { ...fix, derived };

    const speedKmh = fix.speedKmh ?? (isJump(previous, fix) ? previous.speedKmh : impliedKmh(previous, fix));
    const turns = isMoving({ speedKmh }) && distanceM(previous, fix) > 0;
    return { ...fix, speedKmh, heading: fix.heading ?? (turns ? bearing(previous, fix) : previous.heading), derived };
}

function contradicts(fix, { last, held }) {
    const isNearerLast = distanceM(last, fix) <= distanceM(held, fix);
    if (isJump(last, held)) return isJump(held, fix) || (isNearerLast && !isJump(last, fix));
    // A vehicle that was seen moving further off than a stray, and had the time, may really have gone there and come back.
    const mayHaveGone = isMoving(held) && distanceM(last, held) > STRAY_M && !isJump(held, fix);
    return isNearerLast && distanceM(last, fix) < DRIFT_M && !mayHaveGone;
}

/**
 * Takes the next fix in time. `last` is the newest that was believed, and `held` is one that `isDoubtful` and waits for
 * a second opinion. Gives both anew, and the fixes that are now `believed`.
 */
export function weighFix({ last, held }, fix, isDoubtful) {
    const believed = held && !contradicts(fix, { last, held }) ? [withMotion(last, held)] : [];
    const previous = believed[0] ?? last;
    if (previous && isDoubtful(previous, fix)) return { last: previous, held: fix, believed };
    believed.push(withMotion(previous, fix));
    return { last: believed.at(-1), held: null, believed };
}

/** `fixes`, in time order, less each jump or stray that the fix after it contradicts. */
export function withoutSpikes(fixes) {
    let state = { last: null, held: null };
    const believed = fixes.flatMap((fix) => (state = weighFix(state, fix, isJumpOrStray)).believed);
    return state.held ? [...believed, state.held] : believed;
}

/**
 * The highest speed on a leg that a driver can fairly be accused of. One wild reading proves nothing, so it counts only
 * if the reading beside it or the distance covered agrees. A derived speed is too jumpy to count at all.
 */
export function provenKmh(from, to) {
    const [slower, faster] = [from, to].map((fix) => (fix.derived ? 0 : (fix.speedKmh ?? 0))).sort((a, b) => a - b);
    const coveredKmh = impliedKmh(from, to);
    const fitsDistance = Math.min(coveredKmh, faster) >= AGREEING_SHARE * Math.max(coveredKmh, faster);
    return slower >= AGREEING_SHARE * faster || fitsDistance ? faster : slower;
}
