/**
 * Decides whether an armed vehicle has left its place. A receiver that stands still wanders, gives wild fixes and makes
 * up speeds, so neither one fix nor any speed is enough. It takes fixes in a row that tell the same story.
 */
import { CLOCK_SLACK_MS } from './clock.js';
import { DRIFT_M, isJump, isMoving, spotOf, STRAY_M, wasDriven } from '../../../shared/fixes.js';
import { distanceM } from '../../../shared/geo.js';
import { MINUTE_MS } from '../../../shared/time.js';
import { onePerSecond } from '../../../shared/tracks.js';

// The fix that marked its place may have drifted one way, and the newest one the other.
const FAR_M = 2 * DRIFT_M;
// One fix in three is further out than its stated accuracy, but hardly any is this many times further.
const ACCURACY_MARGIN = 2.5;
const PROGRESS_M = 25;
const FAR_FIXES_THAT_PROVE_IT = 3;

/** One period of being armed. It is kept after `endedAt` until the tracker has caught up, since a jammer delays fixes. */
export const newArmedPeriod = ({ armedAt, lagMs = 0, spots = [] }) => ({
    armedAt,
    endedAt: null,
    // How far the tracker's times run behind ours.
    lagMs,
    // Where it stands. There are two if either may have been a wild fix, and none until its place is known.
    spots: spots.map(spotOf),
    // The time of the newest fix that found it there.
    seenThereAt: 0,
    // How many fixes in a row have been far from there, the time of the first, and whether the fix before was on the way.
    farFixes: 0,
    farSince: null,
    wasSeenLeaving: false,
    hasLeft: false,
});

const metresFrom = (spots, fix) => Math.min(...spots.map((spot) => distanceM(spot, fix)));

/**
 * Whether `farFixes` distant fixes in a row, which end with `fix`, prove that the vehicle has left. One never does. Two
 * do only with some other evidence, such as steady progress in one direction.
 */
function provesIt({ spots, farFixes, wasSeenLeaving }, previous, fix) {
    if (farFixes === 1) return false;
    const [wasM, isM] = [previous, fix].map((each) => metresFrom(spots, each));
    const isSameWay = distanceM(previous, fix) < Math.max(wasM, isM);
    if (farFixes >= FAR_FIXES_THAT_PROVE_IT) return isSameWay || !isJump(previous, fix);

    const goesOn = isMoving(fix) || (distanceM(previous, fix) >= PROGRESS_M && !isJump(previous, fix));
    const staysAway = Math.min(wasM, isM) > STRAY_M && fix.at - previous.at >= MINUTE_MS;
    return wasDriven(previous, fix) || (isSameWay && (wasSeenLeaving || goesOn || staysAway));
}

function seeFix(period, previous, fix) {
    const { armedAt, lagMs, spots } = period;
    const atHome = { ...period, seenThereAt: fix.at, farFixes: 0, farSince: null };
    // A fix from before the vehicle was armed can arrive afterwards. It shows where it was parked, and is no theft.
    if (spots.length === 0 || fix.at + lagMs < armedAt) return { ...atHome, spots: [...spots.slice(-1), spotOf(fix)] };

    // A receiver's first fix after a cold start can be far out, and it then leaps to the truth.
    const followsFirstFix = spots.length === 1 && previous.at === spots[0].at && previous.at + lagMs > armedAt;
    if (followsFirstFix && isJump(previous, fix) && !isMoving(fix))
        return { ...atHome, spots: [...spots, spotOf(fix)] };

    if (metresFrom(spots, fix) < Math.max(FAR_M, ACCURACY_MARGIN * (fix.accuracyM ?? 0))) return atHome;
    const first = period.farFixes === 0 && { farSince: fix.at, wasSeenLeaving: metresFrom(spots, previous) > DRIFT_M };
    const away = { ...period, ...first, farFixes: period.farFixes + 1 };
    return { ...away, hasLeft: provesIt(away, previous, fix) };
}

/** Whether a fix may have been taken after the period had ended. */
export const isAfter = ({ endedAt, lagMs }, fix) => endedAt !== null && fix.at + lagMs + CLOCK_SLACK_MS > endedAt;

/** Takes `fixes`, which are in time order and follow the fix `previous`. */
export const followFixes = (before, previous, fixes) =>
    fixes.reduce(
        (period, fix, index) =>
            period.hasLeft || isAfter(period, fix) ? period : seeFix(period, fixes[index - 1] ?? previous, fix),
        before,
    );

/**
 * Checks whether fixes that arrived out of order prove that the vehicle has left. Many trackers come out of a dead zone
 * with their `newest` fix, which alone proves nothing, and then send the way there.
 */
export function followLateFixes(period, reported, newest) {
    const { hasLeft, spots, seenThereAt, armedAt, lagMs } = period;
    const late = reported.filter(({ at }) => at < newest?.at && at > spots.at(-1)?.at && at + lagMs >= armedAt);
    if (hasLeft || late.length === 0) return period;
    const inARow = late.at(-1).at > seenThereAt ? [...late, newest] : late;
    const judged = followFixes({ ...period, farFixes: 0 }, spots.at(-1), onePerSecond(inARow));
    return judged.hasLeft ? judged : period;
}
