/** Decides what a vehicle is doing. The server decides it, so that a phone that is offline or has a wrong clock cannot. */
import { STOPPED_MS } from './trips.js';
import { DRIFT_M, isMoving, spotOf } from '../../../shared/fixes.js';
import { distanceM } from '../../../shared/geo.js';
import { placeAt } from '../../../shared/geofences.js';
import { MINUTE_MS } from '../../../shared/time.js';

const SILENCE_MS = 10 * MINUTE_MS;
const LONGER_THAN_A_RED_LIGHT_MS = 2 * MINUTE_MS;
const LASTING_FAULT_MS = 2 * MINUTE_MS;
// Many trackers sleep as soon as the vehicle stops, so their last fix is of it pulling in.
const PULLING_IN_KMH = 20;
// These are normal under a roof. With any other fault, the vehicle may be anywhere.
const SIGNAL_FAULTS = ['noSignal', 'inaccurate'];

const isNear = (spot, fix) => spot !== null && distanceM(spot, fix) < DRIFT_M + (fix.accuracyM ?? 0);

/**
 * `rest` is where the vehicle came to rest, and when. `elsewhere` is one fix away from there, which takes its place
 * only if the next fix agrees, so that a stray does not restart "parked since".
 */
export function noteRest(vehicle, { fixes, trips }) {
    let { rest, elsewhere } = vehicle;
    for (const fix of fixes) {
        if (isNear(elsewhere, fix) && !isNear(rest, fix)) rest = elsewhere;
        rest ??= spotOf(fix);
        elsewhere = isNear(rest, fix) ? null : spotOf(fix);
    }
    // "Parked since" is taken from the end of the trip, so that it agrees with the day's list of stops.
    const trip = trips.at(-1);
    const [lat, lng] = trip?.sketch.split(' ').at(-1).split(',').map(Number) ?? [];
    const isArrival = trip && trip.routeTo >= (elsewhere ?? rest).at && isNear({ lat, lng }, elsewhere ?? rest);
    return isArrival ? { rest: { lat, lng, at: trip.endAt }, elsewhere: null } : { rest, elsewhere };
}

/**
 * Sets `switchedOff` once the ignition reads off. A moving fix in the same report overrules that, since the vehicle is
 * then on tow.
 */
export function noteSwitchOff({ ignitionOffAt, switchedOff }, { fixes, state }) {
    if (state?.ignition || (fixes.length > 0 && isMoving(fixes.at(-1)))) return { switchedOff: false };
    return { switchedOff: switchedOff || ignitionOffAt !== null };
}

/** One stray fix from a tracker that sends no speed looks like motion, so a derived speed counts only on a trip. */
export const wasMoving = ({ position, history }) =>
    position !== null && isMoving(position) && (!position.derived || Boolean(history.underway ?? history.timedOut[0]));

/**
 * As `wasMoving`, but the vehicle must also have changed its place or have its ignition on. A parked receiver can
 * report a speed, and if it then slept, it would seem to have vanished on the road.
 */
function wasUnderWay(vehicle) {
    const { history, rest, elsewhere, position, ignition } = vehicle;
    const hasStayedPut = !history.underway && !history.timedOut[0] && !elsewhere && rest?.at < position?.at;
    return wasMoving(vehicle) && (ignition === 'on' || !hasStayedPut);
}

/** Alerts at `silentAt` if the tracker of a moving vehicle has said nothing, not even a heartbeat. It then `wentSilent`. */
export function watchSilence(vehicle, { fixes, state, nextReportDueAt, now }) {
    const { position, history, switchedOff, silentAt } = vehicle;
    if (!state && fixes.length === 0) {
        if (silentAt === null || now < silentAt) return {};
        return { silentAt: null, wentSilent: true, events: vehicle.theft ? [] : [{ type: 'trackerSilent' }] };
    }
    const silenceMs = Math.max(SILENCE_MS, 2 * history.reportGapMs + MINUTE_MS);
    const isOnTheMove = wasUnderWay(vehicle) && now - position.at < silenceMs && !switchedOff;
    // One that has gone to sleep on pulling in says nothing until its next heartbeat.
    const wakesAt = (position?.speedKmh <= PULLING_IN_KMH && nextReportDueAt) || 0;
    return { silentAt: isOnTheMove ? Math.max(now + silenceMs, wakesAt) : null, wentSilent: false };
}

/** Its last fix was at speed, so if it has parked, that was somewhere further on. */
export const wentFurther = (vehicle) => wasUnderWay(vehicle) && vehicle.position.speedKmh > PULLING_IN_KMH;

const nextFixDueAt = ({ position, history }) => position.at + STOPPED_MS + history.reportGapMs;

/**
 * Whether the engine has been running for a while with no new fix. A working tracker sends one soon after a start, so
 * its GPS may be jammed.
 */
const runsUnseen = ({ ignition, switchedAt, position }, now) =>
    ignition === 'on' && switchedAt - position.at >= SILENCE_MS && now - switchedAt >= SILENCE_MS;

function stateOf(vehicle, now) {
    const { history, setAside, ignition } = vehicle;
    const hasLastingFault = setAside && now - setAside.since >= LASTING_FAULT_MS;
    if (hasLastingFault && (ignition === 'on' || !SIGNAL_FAULTS.includes(setAside.fault))) return 'lost';
    if (vehicle.switchedOff) return 'parked';
    if (wasMoving(vehicle)) {
        if (now < nextFixDueAt(vehicle)) return 'driving';
        return wentFurther(vehicle) || ignition === 'on' || vehicle.wentSilent ? 'lost' : 'parked';
    }
    if (!history.underway) return 'parked';
    return now - history.underway.endAt < LONGER_THAN_A_RED_LIGHT_MS ? 'driving' : 'stopped';
}

/**
 * `whereabouts` is `{ state, since, place, fault }`, and stays the same from one fix to the next. The state is
 * "unheard", "driving", "stopped" (for less than a trip's five minutes), "parked" or "lost".
 */
export function noteWhereabouts(vehicle, { now }) {
    const { position, history, geofences, setAside } = vehicle;
    const state = position ? stateOf(vehicle, now) : 'unheard';
    const whereabouts = { state, since: null, place: null, fault: null };
    if (state === 'driving') {
        const isSameDrive = vehicle.whereabouts.state === 'driving';
        whereabouts.since = history.underway?.startAt ?? (isSameDrive ? vehicle.whereabouts.since : position.at);
    } else if (state === 'stopped' || state === 'parked') {
        const spot = vehicle.elsewhere ?? vehicle.rest;
        whereabouts.since = spot.at;
        whereabouts.place = wentFurther(vehicle) ? null : placeAt(geofences, spot);
        whereabouts.fault = runsUnseen(vehicle, now) ? 'runsUnseen' : null;
    } else {
        whereabouts.since = position?.at ?? null;
        whereabouts.fault = setAside?.fault ?? null;
    }
    return { whereabouts };
}

export const whereaboutsDueAt = (vehicle) =>
    vehicle.whereabouts.state === 'driving' && wasMoving(vehicle) ? nextFixDueAt(vehicle) : Infinity;
