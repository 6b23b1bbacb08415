/**
 * Trips are a fold over fixes in time order. Its state, the logbook, depends on the fixes alone and never on the
 * clock, so folding again from any saved logbook gives the same trips.
 */
import {
    DRIFT_M,
    isJump,
    isJumpOrStray,
    isMoving,
    provenKmh,
    STRAY_M,
    weighFix,
    withMotion,
} from '../../../shared/fixes.js';
import { distanceM } from '../../../shared/geo.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../shared/time.js';

export const STOPPED_MS = 5 * MINUTE_MS;
const RECEIVER_LAG_MS = 15 * SECOND_MS;
const SLEEP_GAP_MS = MINUTE_MS;
const SKETCH_POINTS = 24;
const FIRST_SKETCH_STEP_M = 40;

// With longer than this between two fixes, the road that was taken is a guess.
const SPARSE_GAP_MS = 90 * SECOND_MS;
const SLOWEST_REPORTS_MS = 15 * MINUTE_MS;
const LONGEST_GAP_MS = HOUR_MS;
const SLOW_TRAFFIC_KMH = 15;
const APPROXIMATE_SHARE = 0.25;

// `last` and `held` are as in `weighFix`. A `drive` is the trip in the making, which may yet prove to be drift.
export const EMPTY_LOGBOOK = { last: null, held: null, drive: null };

export const newestIn = ({ last, held }) => held ?? last ?? { at: -Infinity };

// A drive that was stored in format 1 lacks these.
const NO_MEASURES = { guessedM: 0, reportGapMs: 0, topSpeedKmh: 0, topSpeedAt: null };

const sketchPoint = ({ lat, lng }) => `${lat.toFixed(4)},${lng.toFixed(4)}`;

/** A few points that outline the route. When there are too many, every other one goes and the step doubles. */
function sketchOn(sketch, fix, metres) {
    if (metres < sketch.points.length * sketch.stepM) return sketch;
    const points = [...sketch.points, sketchPoint(fix)];
    if (points.length <= SKETCH_POINTS) return { ...sketch, points };
    return { points: points.filter((_point, index) => index % 2 === 0), stepM: 2 * sketch.stepM };
}

const isSparse = (previous, fix) => fix.at - previous.at > SPARSE_GAP_MS && distanceM(previous, fix) >= DRIFT_M;

/** How much of a long gap between two fixes may have been spent driving, going by the ground that was covered. */
function drivingMsOf(previous, fix) {
    const [gapMs, metres] = [fix.at - previous.at, distanceM(previous, fix)];
    const isMoreThanAStray = metres >= STRAY_M || (gapMs >= STOPPED_MS && (isMoving(previous) || isMoving(fix)));
    if (!isSparse(previous, fix) || !isMoreThanAStray) return 0;
    return Math.min(gapMs, Math.round((metres / 1000 / SLOW_TRAFFIC_KMH) * HOUR_MS));
}

/**
 * Whether the vehicle could have driven this leg. It allows extra time, because a receiver that lags or freezes catches
 * up in one leap.
 */
const wasDriven = (drive, previous, fix) => !isJump(previous, fix, drive.frozenMs + RECEIVER_LAG_MS);

/** A parked tracker reports seldom, so a stop that is heard of late is dated as if the last leg was spent braking. */
function arrivalAt(previous, fix) {
    if (isMoving(fix) || !isMoving(previous) || fix.at - previous.at <= SLEEP_GAP_MS) return fix.at;
    const brakingMs = (distanceM(previous, fix) / 1000 / (previous.speedKmh / 2)) * HOUR_MS;
    return Math.min(fix.at, previous.at + Math.round(brakingMs));
}

/** `guessedM` is the distance that lay between sparse fixes, and `reportGapMs` the longest time between two of them. */
function measureLeg(drive, previous, fix, legM) {
    const { guessedM, reportGapMs, topSpeedKmh, topSpeedAt } = { ...NO_MEASURES, ...drive };
    const gapMs = isSparse(previous, fix) ? Math.min(fix.at - previous.at, SLOWEST_REPORTS_MS) : 0;
    const kmh = provenKmh(previous, fix);
    return {
        guessedM: guessedM + (gapMs > 0 ? legM : 0),
        reportGapMs: Math.max(reportGapMs, gapMs),
        topSpeedKmh: Math.max(topSpeedKmh, kmh),
        topSpeedAt: kmh > topSpeedKmh ? (previous.speedKmh === kmh ? previous : fix).at : topSpeedAt,
    };
}

const endOf = (fix, { at = fix.at, metres = 0, gotAway = false } = {}) => ({
    at,
    fixAt: fix.at,
    lat: fix.lat,
    lng: fix.lng,
    metres,
    gotAway,
});

/** `end` is the drive as it stood when the vehicle stopped. Slow legs after that count once it moves on. */
function extendDrive(drive, previous, fix) {
    const legM = wasDriven(drive, previous, fix) ? distanceM(previous, fix) : 0;
    const isFrozen = previous.lat === fix.lat && previous.lng === fix.lng;
    const metres = drive.metres + legM;
    const gotAway = drive.gotAway || Math.min(metres, distanceM(drive.origin, fix)) >= DRIFT_M;
    // A sparse fix often catches the vehicle at a red light, a long way from the one before.
    const movingMs = isMoving(fix) ? fix.at - previous.at : drivingMsOf(previous, fix);
    const hasMoved = movingMs > 0;
    return {
        origin: drive.origin,
        startAt: drive.startAt,
        metres,
        frozenMs: isFrozen ? drive.frozenMs + fix.at - previous.at : 0,
        gotAway,
        movedAt: hasMoved ? previous.at + movingMs : drive.movedAt,
        sketch: hasMoved ? sketchOn(drive.sketch, fix, metres) : drive.sketch,
        end: hasMoved || isMoving(previous) ? endOf(fix, { at: arrivalAt(previous, fix), metres, gotAway }) : drive.end,
        ...measureLeg(drive, previous, fix, legM),
    };
}

/** The leg from `origin` to the first fast fix was driven too. The two are the same fix if that leg is not known. */
function startDrive(origin, fix) {
    const drive = {
        origin,
        // A derived speed is the speed of that very leg.
        startAt: isMoving(fix) && !fix.derived ? fix.at : origin.at,
        metres: 0,
        frozenMs: 0,
        gotAway: false,
        movedAt: origin.at,
        sketch: { points: [sketchPoint(origin)], stepM: FIRST_SKETCH_STEP_M },
        end: endOf(origin),
        ...NO_MEASURES,
    };
    return origin === fix ? drive : extendDrive(drive, origin, fix);
}

/**
 * Starts a drive at a fix that comes after a long silence, some way from where the vehicle was `parked`. If the tracker
 * turns out to report only every few minutes, it was driven from there just now, so the drive keeps that place.
 */
function startAfterSilence(parked, fix) {
    const leftFrom = { ...parked, at: fix.at - STOPPED_MS };
    const isInReach = drivingMsOf(parked, fix) > 0 && !isMoving(parked) && !isJump(leftFrom, fix);
    return { ...startDrive(fix, fix), ...(isInReach && { leftFrom }) };
}

const withFirstLeg = (drive, previous, fix) =>
    drive.leftFrom && isSparse(previous, fix) ? startDrive(drive.leftFrom, previous) : drive;

/** Whether `fix` shows where the drive ended. A tracker that seldom reports may send it long after the arrival. */
function isLastLeg(drive, previous, fix) {
    const wasOnItsWay = drive.reportGapMs > 0 && drive.movedAt === previous.at;
    const isInReach = !isJump(previous, { ...fix, at: previous.at + drive.reportGapMs });
    return wasOnItsWay && isInReach && !isMoving(fix) && drivingMsOf(previous, fix) > 0;
}

/**
 * A trip runs from `startAt` to `endAt`, and its points are the fixes from `routeFrom` to `routeTo`. `sketch` outlines
 * them, as "lat,lng lat,lng". It is `approximate` if much of its `distanceKm` lay between sparse fixes. `topSpeedKmh`
 * is 0 if no speed was proven. Trips of format 1 have no `approximate`, `topSpeedKmh` or `topSpeedAt`.
 */
export function tripsOfDrive(drive) {
    if (!drive?.end.gotAway) return [];
    const { origin, startAt, end, sketch, guessedM, topSpeedKmh, topSpeedAt } = { ...NO_MEASURES, ...drive };
    const trip = {
        id: String(startAt),
        startAt,
        endAt: end.at,
        routeFrom: origin.at,
        routeTo: end.fixAt,
        distanceKm: Math.round(end.metres) / 1000,
        approximate: guessedM > APPROXIMATE_SHARE * end.metres,
        topSpeedKmh,
        topSpeedAt,
        sketch: [...sketch.points, sketchPoint(end)].join(' '),
    };
    return [trip];
}

/** Gives the drive after `fix`, and adds the trip that it ends, if any, to `ended`. */
function driveOn(driveSoFar, previous, fix, ended) {
    if (!previous) return isMoving(fix) ? startDrive(fix, fix) : null;
    const drive = driveSoFar && withFirstLeg(driveSoFar, previous, fix);
    const [gapMs, drivingMs] = [fix.at - previous.at, drivingMsOf(previous, fix)];
    const joins = gapMs - drivingMs < STOPPED_MS && gapMs <= LONGEST_GAP_MS && !isJump(previous, fix, STOPPED_MS);
    const goesOn = drive && joins && fix.at - drive.movedAt - drivingMs < STOPPED_MS;
    // A drive that opens with a leap began at a false place, as after a cold start.
    if (goesOn && (drive.metres > 0 || wasDriven(drive, previous, fix))) return extendDrive(drive, previous, fix);

    const hasArrived = drive && isLastLeg(drive, previous, fix);
    ended.push(...tripsOfDrive(hasArrived ? extendDrive(drive, previous, fix) : drive));
    if (hasArrived || (!isMoving(fix) && drivingMs === 0)) return null;
    if (!joins) return startAfterSilence(previous, fix);
    return startDrive(isJump(previous, fix) ? fix : previous, fix);
}

/**
 * Whether this fix would be the first to turn a drive into a trip. Such a fix waits for the next one to confirm it,
 * because a parked receiver can invent both a speed and a stray position.
 */
const wouldGetAway = (drive, fix) => drive !== null && !drive.gotAway && distanceM(drive.origin, fix) >= DRIFT_M;

/** Folds fixes that are newer than all in `logbook`. Gives the next logbook and the trips that they `ended`. */
export function logFixes(logbook, fixes) {
    let { last, held, drive } = logbook;
    const ended = [];
    const isDoubtful = (from, to) => isJumpOrStray(from, to) || (from === last && wouldGetAway(drive, to));
    for (const fix of fixes) {
        const weighed = weighFix({ last, held }, fix, isDoubtful);
        for (const believed of weighed.believed) {
            drive = driveOn(drive, last, believed, ended);
            last = believed;
        }
        held = weighed.held;
    }
    return { logbook: { last, held, drive }, ended };
}

/**
 * The `trips` that are still open, as they will stand at `dueAt` if no other fix ever comes. `reportGapMs` is how long
 * this tracker may leave between two fixes on the move, or 0 if it reports often.
 */
export function openTrips({ last, held, drive }) {
    const trips = [];
    const final = held ? driveOn(drive, last, withMotion(last, held), trips) : drive;
    trips.push(...tripsOfDrive(final));
    const latest = final ?? drive;
    const reportGapMs = latest?.leftFrom ? STOPPED_MS : (latest?.reportGapMs ?? 0);
    if (trips.length === 0) return { trips, reportGapMs, dueAt: Infinity };

    // A sparse tracker gets the time to send its next fix, even if this one caught it standing still.
    const newest = held ?? last;
    const nextFixBy = newest.at + reportGapMs + (isMoving(newest) ? STOPPED_MS : Math.min(reportGapMs, MINUTE_MS));
    return { trips, reportGapMs, dueAt: Math.max(latest.movedAt + STOPPED_MS, nextFixBy) };
}
