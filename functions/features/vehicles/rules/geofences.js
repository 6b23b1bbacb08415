/**
 * Finds crossings by the fixes' own times, so that it makes no difference how the fixes were batched, and then tells
 * them at most once a minute. A crossing is `{ inside, at, isRough }`, where `inside` is the side that it led to.
 *
 * Beside what the owner drew, a fence has:
 * - `inside`: where the last fix lay, or null before the first.
 * - `settled`: the side after the last crossing. It is null once a vehicle on the edge has been seen on both.
 * - `onEdge`: the last crossing was a narrow one, and the vehicle has stood near the edge ever since.
 * - `pending`: a crossing that will count at `settleAt` unless a fix contradicts it first.
 * - `crossings`: the latest that counted. `untold` are those that the owner has yet to hear of.
 * - `quietUntil`: when it may next send an alert.
 */
import { DRIFT_M, isJump, isMoving, STRAY_M, wasDriven, withMotion } from '../../../shared/fixes.js';
import { distanceM } from '../../../shared/geo.js';
import { isInside } from '../../../shared/geofences.js';
import { MINUTE_MS, SECOND_MS } from '../../../shared/time.js';

const DEBOUNCE_MS = MINUTE_MS;
const SECOND_OPINION_MS = 15 * SECOND_MS;
const MOVING_MARGIN_M = 50;
const ROUGH_GAP_MS = 6 * MINUTE_MS;
// Fixes this old are a backlog, and more of it is probably on its way.
const BACKLOG_LAG_MS = 2 * MINUTE_MS;
export const BACKLOG_WAIT_MS = 20 * SECOND_MS;
const MAX_CROSSINGS = 12;
const MAX_UNTOLD = 100;

/** Sets a fence's side with no alert. */
export function placeFence(fence, position) {
    const inside = position && isInside(fence, position);
    const sides = { inside, settled: inside, onEdge: false, pending: null };
    return { crossings: [], untold: [], quietUntil: 0, ...fence, ...sides };
}

const alertsOn = (fence, { inside }) => (inside ? fence.onEnter : fence.onExit);

const byTime = (one, other) => one.at - other.at;

const withCrossings = (fence, crossings) => ({
    ...fence,
    crossings: [...fence.crossings, ...crossings].sort(byTime).slice(-MAX_CROSSINGS),
    untold: [...fence.untold, ...crossings].sort(byTime).slice(-MAX_UNTOLD),
});

/** Counts the pending crossing if nothing has contradicted it by the time `at`, since silence means staying put. */
export function settleBy(fence, at) {
    if (!fence.pending || at < fence.pending.settleAt) return fence;
    const { settleAt, isClear, isImpossible, ...crossing } = fence.pending;
    return { ...withCrossings(fence, [crossing]), settled: crossing.inside, onEdge: !isClear, pending: null };
}

/** How long a fix that is well past the edge waits for another to contradict it. */
function doubtMsOf(previous, fix, isSecondFix) {
    if (wasDriven(previous, fix)) return 0;
    // A single stray fix gives itself a derived speed, so that counts only from the second.
    const looksDriven = isMoving(isSecondFix ? withMotion(previous, fix) : fix) && !isJump(previous, fix);
    const isTooFarForAStray = distanceM(previous, fix) > STRAY_M && !isJump(previous, fix, DEBOUNCE_MS);
    return looksDriven || isTooFarForAStray ? SECOND_OPINION_MS : DEBOUNCE_MS;
}

function pendingAfter(fence, previous, fix, isClear) {
    const crossing = fence.pending ?? {
        inside: fence.inside,
        at: fix.at,
        isRough: fix.at - previous.at > ROUGH_GAP_MS,
        settleAt: fix.at + DEBOUNCE_MS,
    };
    const believedAt = isClear ? fix.at + doubtMsOf(previous, fix, Boolean(fence.pending)) : Infinity;
    const lastAlert = alertsOn(fence, crossing) && fence.crossings.findLast((earlier) => alertsOn(fence, earlier));
    return {
        ...crossing,
        settleAt: Math.max(Math.min(crossing.settleAt, believedAt), lastAlert ? lastAlert.at + DEBOUNCE_MS : 0),
        isClear: isClear || Boolean(crossing.isClear),
        isImpossible: !fence.pending && isJump(previous, fix, DEBOUNCE_MS),
    };
}

/**
 * How far past the edge a fix must be before it cannot be drift. The margin is smaller once the vehicle has really
 * moved. A reported speed alone does not prove that, since a parked receiver can report one.
 */
function marginOf({ radiusM }, previous, fix, inside) {
    if (!wasDriven(previous, fix) && distanceM(previous, fix) < 2 * DRIFT_M) return DRIFT_M;
    return isMoving(fix) ? MOVING_MARGIN_M : Math.min(DRIFT_M, inside ? radiusM / 2 : Infinity);
}

function seeFix(before, previous, fix) {
    if (before.inside === null) return placeFence(before, fix);
    const pastEdgeM = distanceM(fix, before) - before.radiusM;
    const [inside, fromEdgeM] = [pastEdgeM <= 0, Math.abs(pastEdgeM)];
    const isContradicted = before.pending?.inside === !inside;
    // One fix from further than any vehicle could have gone is wrong, however long the next one took to say so.
    const caughtUp = isContradicted && before.pending.isImpossible ? before : settleBy(before, fix.at);

    const isClear = fromEdgeM > Math.max(marginOf(before, previous, fix, inside), fix.accuracyM ?? 0);
    const onEdge = caughtUp.onEdge && !isClear && !wasDriven(previous, fix);
    const fence = { ...caughtUp, inside, onEdge, pending: isContradicted ? null : caughtUp.pending };

    if (inside === fence.settled || fromEdgeM < (fix.accuracyM ?? 0)) return fence;
    // A vehicle that is parked on the edge seems to cross it all day, so those crossings are ignored. Its side is
    // forgotten, so that its next real move counts whichever way it goes.
    if (onEdge) return { ...fence, settled: null };
    return settleBy({ ...fence, pending: pendingAfter(fence, previous, fix, isClear) }, fix.at);
}

/** Takes `fixes`, which are in time order and follow the fix `previous`. */
export function seeFixes(before, previous, fixes) {
    return fixes.reduce((fence, fix, index) => {
        const isNoNews = !fence.pending && !fence.onEdge && fence.inside === fence.settled;
        if (isNoNews && isInside(fence, fix) === fence.inside) return fence;
        return seeFix(fence, fixes[index - 1] ?? previous, fix);
    }, before);
}

/**
 * Adds the crossings that only late fixes show. The late fixes lie between `from` and `to`, and `fixes` are all that
 * are stored around that span. The fixes before and after it were seen live, so any missed crossings come in pairs: out
 * and back, or in and out again.
 */
export function seeLateFixes(fence, fixes, { from, to }) {
    const blank = placeFence({ ...fence, crossings: [], untold: [] }, null);
    const found = settleBy(seeFixes(blank, null, fixes), Infinity).untold;
    const rememberedFrom = fence.crossings.length < MAX_CROSSINGS ? 0 : fence.crossings[0].at;

    function isKnown({ inside, at }, index) {
        const [after, before] = [found[index - 1]?.at ?? 0, found[index + 1]?.at ?? Infinity];
        const isSame = (known) => known.inside === inside && known.at > after && known.at < before;
        return at < rememberedFrom || fence.crossings.some(isSame);
    }

    const missed = [];
    for (let index = 0; index + 1 < found.length; index++) {
        const [there, back] = found.slice(index, index + 2);
        const isLatePair = there.inside !== back.inside && there.at <= to && back.at >= from;
        if (!isLatePair || isKnown(there, index) || isKnown(back, index + 1)) continue;
        missed.push(there, back);
        index++;
    }
    return withCrossings(fence, missed);
}

/** Gives the rest of a backlog time to arrive, so that an outing is told whole and not as if the vehicle were still out. */
export function awaitBacklog(before, fence, { lagMs, now }) {
    const isFirstNews = before.untold.length === 0 && fence.untold.length > 0;
    if (!isFirstNews || lagMs < BACKLOG_LAG_MS) return fence;
    return { ...fence, quietUntil: Math.max(fence.quietUntil, now + BACKLOG_WAIT_MS) };
}

/** When the fence will have something to say even if no fix comes. The newest fix was `lagMs` old when it arrived. */
export const fenceDueAt = ({ pending, untold, quietUntil }, lagMs) =>
    Math.min(pending ? pending.settleAt + lagMs : Infinity, untold.length > 0 ? quietUntil : Infinity);

function eventOf({ name: fenceName, untold: crossings }) {
    if (crossings.length > 1) return { type: 'geofenceCrossings', data: { fenceName, crossings } };
    const [{ inside, at, isRough }] = crossings;
    return { type: inside ? 'geofenceEntry' : 'geofenceExit', data: { fenceName, seenAt: at, isRough } };
}

/** Gives the `fence` anew, and its `events`. All the crossings that have waited are summed up in one. */
export function tellCrossings(fence, now) {
    if (!fence.untold.some((crossing) => alertsOn(fence, crossing)))
        return { fence: { ...fence, untold: [] }, events: [] };
    if (now < fence.quietUntil) return { fence, events: [] };
    return { fence: { ...fence, untold: [], quietUntil: now + DEBOUNCE_MS }, events: [eventOf(fence)] };
}

/** In format 1, `told` was the side that the owner last heard of. A crossing since then is still told. */
export function fenceFromFormat1({ inside, told, crossedAt, ...drawn }, lastFixAt) {
    const at = crossedAt ?? lastFixAt;
    const pending = inside === told ? null : { inside, at, isRough: false, settleAt: at + DEBOUNCE_MS };
    return { ...placeFence(drawn, null), inside, settled: told, pending };
}
