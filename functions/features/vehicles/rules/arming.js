/**
 * Decides when a vehicle is armed. A person or Night asks for it, and it takes effect once the vehicle has parked.
 *
 * A home has no coordinates, so Night goes by where the vehicle has spent its nights. Otherwise somebody who is still at
 * dinner when Night begins, or who stops for fuel on the way back, would wake the household by driving on.
 */
import { newArmedPeriod } from './movedAway.js';
import { wasMoving, wentFurther } from './whereabouts.js';
import { distanceM } from '../../../shared/geo.js';
import { isInside } from '../../../shared/geofences.js';
import { DAY_MS, HOUR_MS, lagosDayStart, MINUTE_MS } from '../../../shared/time.js';

// Time to open the gate, start again and drive in.
const SETTLING_MS = 2 * MINUTE_MS;
// An ignition that stays on for this long in a parked vehicle is wired wrongly, or its "off" was lost.
const LONGEST_IDLING_MS = 30 * MINUTE_MS;
const TIME_TO_LEAVE_MS = HOUR_MS;
const FASTEST_M_PER_MS = 120_000 / HOUR_MS;

// A vehicle spends the night wherever it stands from 01:00 until 03:00.
const SMALL_HOURS = { fromMs: HOUR_MS, toMs: 3 * HOUR_MS };
const NIGHT_SPOTS_KEPT = 5;
const NIGHT_SPOT_KEPT_MS = 30 * DAY_MS;
// Wide enough for the street outside the compound.
const NIGHT_SPOT_RADIUS_M = 300;

export const UNARMED = {
    // Whether a person has asked for it to be armed, and whether its home is in Night.
    armedByHand: false,
    isNight: false,
    // When somebody last disarmed it during this Night, and when its ignition last went on or off.
    disarmedAt: 0,
    switchedAt: 0,
    // When somebody last turned Night on by hand. They had finished parking by then, so it needs no time to settle.
    parkedBy: 0,
    // See `newArmedPeriod`.
    armedPeriod: null,
    // The `{ lat, lng }` of each place where it has spent a night, and the last `day` that it did, newest first.
    nightSpots: [],
};

export const isArmed = ({ armedPeriod }) => armedPeriod?.endedAt === null;

const isNear = (spot, other) => distanceM(spot, other) <= NIGHT_SPOT_RADIUS_M;

const nightSpentAt = (parkedAt) => lagosDayStart(parkedAt - SMALL_HOURS.fromMs) + DAY_MS + SMALL_HOURS.toMs;

/**
 * Remembers where the vehicle has spent the night. This step runs before the report's fixes are applied, because a
 * sleeping tracker's first report may come only as it is driven off.
 */
export function noteNightSpot({ whereabouts, rest, nightSpots, theft }, { now }) {
    if (theft || whereabouts.state !== 'parked' || now < nightSpentAt(rest.at)) return {};
    const day = lagosDayStart(now);
    if (nightSpots[0]?.day === day && isNear(nightSpots[0], rest)) return {};
    const others = nightSpots.filter((spot) => !isNear(spot, rest) && day - spot.day < NIGHT_SPOT_KEPT_MS);
    return { nightSpots: [{ lat: rest.lat, lng: rest.lng, day }, ...others].slice(0, NIGHT_SPOTS_KEPT) };
}

/** Finds when the engine was `startedAt`, if this report is the first to say so. An adapter may give an earlier time. */
export function noteStart({ ignition }, { state, startedAt = null, now }) {
    const wasOn = ignition === 'on';
    if ((state?.ignition ?? wasOn) === wasOn) return { found: { startedAt } };
    return { switchedAt: now, found: { startedAt: wasOn ? null : now } };
}

/** Whether the vehicle may be parked at home. It is true unless both places are known and they differ. */
function mayBeHome(vehicle) {
    const { nightSpots, geofences, rest, elsewhere, position, switchedAt } = vehicle;
    const homeFences = geofences.filter(({ name }) => name.toLowerCase() === 'home');
    if (nightSpots.length + homeFences.length === 0) return true;
    if (wentFurther(vehicle)) {
        // It has parked past its last fix, but no further on than it could drive before it was switched off.
        const reachM = switchedAt < position.at ? Infinity : (switchedAt - position.at) * FASTEST_M_PER_MS;
        const isInReach = (home) => distanceM(position, home) <= reachM + (home.radiusM ?? NIGHT_SPOT_RADIUS_M);
        return [...nightSpots, ...homeFences].some(isInReach);
    }
    const isHome = (spot) =>
        nightSpots.some((other) => isNear(spot, other)) || homeFences.some((fence) => isInside(fence, spot));
    return [rest, elsewhere].filter(Boolean).some(isHome);
}

/** When a vehicle that is waiting to be armed will be, if it stays where it is. */
export function armingDueAt(vehicle) {
    const { armedByHand, isNight, disarmedAt, switchedAt, parkedBy, ignition, whereabouts, rest } = vehicle;
    if (isArmed(vehicle) || !(armedByHand || isNight) || whereabouts.state !== 'parked') return Infinity;
    const settlingMs = parkedBy >= switchedAt ? 0 : SETTLING_MS;
    const settledAt = ignition === 'on' ? Math.max(rest.at, switchedAt) + LONGEST_IDLING_MS : switchedAt + settlingMs;
    if (armedByHand) return ignition === 'on' ? settledAt : 0;
    const hasYetToLeave = disarmedAt >= rest.at;
    return Math.max(
        settledAt,
        hasYetToLeave ? disarmedAt + TIME_TO_LEAVE_MS : 0,
        mayBeHome(vehicle) ? 0 : nightSpentAt(rest.at),
    );
}

function armNow(vehicle, now) {
    const { whereabouts, history, rest, elsewhere, lagMs } = vehicle;
    // A tracker that seldom reports may have sent its last fix from the road, so the next fix marks its place instead.
    const mayHaveGoneOn = wasMoving(vehicle) || (whereabouts.state !== 'parked' && history.reportGapMs > 0);
    const spots = mayHaveGoneOn ? [] : [rest, elsewhere].filter(Boolean);
    return { armedPeriod: newArmedPeriod({ armedAt: now, lagMs, spots }) };
}

export const armWhenDue = (vehicle, { now }) => (now >= armingDueAt(vehicle) ? armNow(vehicle, now) : {});

/** The changes for "Arm this car". Whoever taps that has parked, so it waits only if its last fix says otherwise. */
export function armByHand(vehicle, now) {
    const isOnTheMove = vehicle.whereabouts.state === 'driving' && wasMoving(vehicle);
    return { armedByHand: true, ...(!isArmed(vehicle) && !isOnTheMove && armNow(vehicle, now)) };
}

export const disarmByHand = (now) => ({ armedByHand: false, armedPeriod: null, disarmedAt: now });

/** The changes for Night's beginning or ending. One that `isScheduled` may begin while the driver is opening the gate. */
export function followNight(vehicle, isNight, now, { isScheduled = false } = {}) {
    const { armedByHand, armedPeriod, lagMs } = vehicle;
    const ends = !isNight && !armedByHand && isArmed(vehicle);
    return {
        isNight,
        disarmedAt: 0,
        ...(isNight && !isScheduled && { parkedBy: now }),
        ...(ends && { armedPeriod: { ...armedPeriod, endedAt: now, lagMs } }),
    };
}

/**
 * What the app is shown: null, or `{ by, armedAt, dueAt, isAway }`. `by` is "person" or "night". While it waits, `armedAt`
 * is null, `dueAt` is set once it has parked, and `isAway` says that this is not where it spends its nights.
 */
export function armingShown(vehicle) {
    const { armedByHand, isNight, armedPeriod } = vehicle;
    if (!armedByHand && !isNight) return null;
    const isDue = armingDueAt(vehicle) < Infinity;
    return {
        by: armedByHand ? 'person' : 'night',
        armedAt: isArmed(vehicle) ? armedPeriod.armedAt : null,
        dueAt: isDue ? armingDueAt(vehicle) : null,
        isAway: isDue && !armedByHand && !mayBeHome(vehicle),
    };
}
