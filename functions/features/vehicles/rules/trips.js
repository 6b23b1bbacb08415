/**
 * Trips are a fold over fixes in time order. Its state, the logbook, depends on the fixes alone and never on the
 * clock, so folding again from any saved logbook gives the same trips.
 */
import { isJump, isMoving, weighFix, withMotion } from '../../../shared/fixes.js';
import { distanceM } from '../../../shared/geo.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../shared/time.js';

const STOPPED_MS = 5 * MINUTE_MS;
const DRIFT_M = 100;
const RECEIVER_LAG_MS = 15 * SECOND_MS;
const SLEEP_GAP_MS = MINUTE_MS;
const SKETCH_POINTS = 24;
const FIRST_SKETCH_STEP_M = 40;

// `last` and `held` are as in `weighFix`. A `drive` is the trip in the making, which may yet prove to be drift.
export const EMPTY_LOGBOOK = { last: null, held: null, drive: null };

const sketchPoint = ({ lat, lng }) => `${lat.toFixed(4)},${lng.toFixed(4)}`;

/** A few points for the list's thumbnail. When there are too many, every other one goes and the step doubles. */
function sketchOn(sketch, fix, metres) {
    if (metres < sketch.points.length * sketch.stepM) return sketch;
    const points = [...sketch.points, sketchPoint(fix)];
    if (points.length <= SKETCH_POINTS) return { ...sketch, points };
    return { points: points.filter((_point, index) => index % 2 === 0), stepM: 2 * sketch.stepM };
}

// The leg up to the first fast fix was driven too, and a derived speed is the speed of that very leg.
const startDrive = (origin, fix) => ({
    origin,
    startAt: fix.derived ? origin.at : fix.at,
    metres: 0,
    frozenMs: 0,
    gotAway: false,
    sketch: { points: [sketchPoint(origin)], stepM: FIRST_SKETCH_STEP_M },
});

/** A receiver that lags or freezes catches up in one leap, which was really driven. A longer leap was not. */
const wasDriven = (drive, previous, fix) => !isJump(previous, fix, drive.frozenMs + RECEIVER_LAG_MS);

/** A parked tracker reports seldom, so a stop that is heard of late is dated as if the last leg was spent braking. */
function arrivalAt(previous, fix) {
    if (isMoving(fix) || fix.at - previous.at <= SLEEP_GAP_MS) return fix.at;
    const brakingMs = (distanceM(previous, fix) / 1000 / (previous.speedKmh / 2)) * HOUR_MS;
    return Math.min(fix.at, previous.at + Math.round(brakingMs));
}

/** `end` is the drive as it stood when the vehicle stopped. Slow legs after that count once it moves on. */
function extendDrive(drive, previous, fix) {
    const legM = wasDriven(drive, previous, fix) ? distanceM(previous, fix) : 0;
    const isFrozen = previous.lat === fix.lat && previous.lng === fix.lng;
    const metres = drive.metres + legM;
    const gotAway = drive.gotAway || Math.min(metres, distanceM(drive.origin, fix)) >= DRIFT_M;
    return {
        origin: drive.origin,
        startAt: drive.startAt,
        metres,
        frozenMs: isFrozen ? drive.frozenMs + fix.at - previous.at : 0,
        gotAway,
        movedAt: isMoving(fix) ? fix.at : drive.movedAt,
        sketch: isMoving(fix) ? sketchOn(drive.sketch, fix, metres) : drive.sketch,
        end:
            isMoving(fix) || isMoving(previous)
                ? { at: arrivalAt(previous, fix), fixAt: fix.at, lat: fix.lat, lng: fix.lng, metres, gotAway }
                : drive.end,
    };
}

function tripsOfDrive(drive) {
    if (!drive?.end.gotAway) return [];
    const { origin, startAt, end, sketch } = drive;
    const times = { routeFrom: origin.at, routeTo: end.fixAt, startAt, endAt: end.at };
    const outline = [...sketch.points, sketchPoint(end)].join(' ');
    return [{ id: String(startAt), ...times, distanceKm: Math.round(end.metres) / 1000, sketch: outline }];
}

/** Gives the drive after `fix`, and adds the trip that it ends, if any, to `ended`. */
function driveOn(drive, previous, fix, ended) {
    const joins = previous !== null && fix.at - previous.at < STOPPED_MS && !isJump(previous, fix, STOPPED_MS);
    const goesOn = drive && joins && fix.at - drive.movedAt < STOPPED_MS;
    // A drive that opens with a leap began at a false place, as after a cold start.
    if (goesOn && (drive.metres > 0 || wasDriven(drive, previous, fix))) return extendDrive(drive, previous, fix);
    ended.push(...tripsOfDrive(drive));
    if (!isMoving(fix)) return null;
    const origin = joins && !isJump(previous, fix) ? previous : fix;
    return extendDrive(startDrive(origin, fix), origin, fix);
}

/** Folds fixes that are newer than all in `logbook`. Gives the next logbook and the trips that they `ended`. */
export function logFixes(logbook, fixes) {
    let { last, held, drive } = logbook;
    const ended = [];
    for (const fix of fixes) {
        const weighed = weighFix({ last, held }, fix);
        for (const believed of weighed.believed) {
            drive = driveOn(drive, last, believed, ended);
            last = believed;
        }
        held = weighed.held;
    }
    return { logbook: { last, held, drive }, ended };
}

/** The trips that are still open, as they will stand at `dueAt` if no other fix ever comes. */
export function openTrips({ last, held, drive }) {
    const trips = [];
    const final = held ? driveOn(drive, last, withMotion(last, held), trips) : drive;
    trips.push(...tripsOfDrive(final));
    return { trips, dueAt: trips.length > 0 ? (final ?? drive).movedAt + STOPPED_MS : Infinity };
}
