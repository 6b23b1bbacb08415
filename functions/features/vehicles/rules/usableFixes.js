import { CLOCK_SLACK_MS, correctClock } from './clock.js';
import { distanceM } from '../../../shared/geo.js';
import { HISTORY_KEPT_MS } from '../../../shared/retention.js';
import { inTimeOrder } from '../../../shared/tracks.js';

const MAX_SPEED_KMH = 400;
// A receiver with no fix sends 0,0, or a hair beside it.
const NOWHERE_DEGREES = 0.001;
// A fix that is less accurate than this is set aside. A phone with no GPS signal guesses from masts, which would carry
// a parked car out of its geofence.
const POOR_FIX_M = 100;
// A poor fix is used after all if it is at least this accurate, and this far from the last one.
const ROUGH_FIX_M = 300;
const SURELY_ELSEWHERE_M = 1500;
// A fix that is worse still is never used. But if it lies this many times its error away, the vehicle is not shown as
// parked.
const FAR_BEYOND_ITS_ERROR = 5;
const LAST_DATE = Date.UTC(2200, 0);

const within = (value, least, most) => typeof value === 'number' && value >= least && value <= most;

// Adding 0 turns -0 into 0, as packing does.
const rounded = (value, scale) => Math.round(value * scale) / scale + 0;

/** What is wrong with a fix, whatever the tracker's clock may be doing, or null. */
function faultOf(fix, previous) {
    if (!(fix?.valid ?? true)) return 'noSignal';
    if (!within(fix?.lat, -90, 90) || !within(fix.lng, -180, 180)) return 'unreadablePlace';
    if (Math.hypot(fix.lat, fix.lng) <= NOWHERE_DEGREES) return 'noSignal';
    const movedM = previous ? distanceM(previous, fix) : 0;
    const isElsewhere = movedM > SURELY_ELSEWHERE_M;
    if (within(fix.accuracyM, 0, Infinity) && fix.accuracyM > (isElsewhere ? ROUGH_FIX_M : POOR_FIX_M))
        return isElsewhere && movedM > FAR_BEYOND_ITS_ERROR * fix.accuracyM ? 'roughlyElsewhere' : 'inaccurate';
    return within(fix.at, 0, LAST_DATE) ? null : 'unreadableTime';
}

const tidy = ({ at, lat, lng, speedKmh, heading, accuracyM }) => ({
    at: Math.floor(at),
    lat: rounded(lat, 1e7),
    lng: rounded(lng, 1e7),
    speedKmh: within(speedKmh, 0, MAX_SPEED_KMH) ? rounded(speedKmh, 100) : null,
    heading: within(heading, 0, 360) ? rounded(heading, 1) % 360 : null,
    ...(within(accuracyM, 1, ROUGH_FIX_M) && { accuracyM: Math.ceil(accuracyM) }),
});

/**
 * The `fixes` worth keeping from whatever a tracker sent, oldest first and with their real times, and its `clock` anew.
 * If there are none, `fault` says why. `previous` is the newest fix before these.
 */
export function usableFixes(positions, clockBefore, now, previous) {
    const readable = positions.filter((fix) => !faultOf(fix, previous)).map(tidy);
    const { clock, fixes: dated } = correctClock(clockBefore, readable, now);
    const fixes = inTimeOrder(dated.filter(({ at }) => within(at, now - HISTORY_KEPT_MS, now + CLOCK_SLACK_MS)));

    function fault() {
        if (fixes.length > 0 || positions.length === 0) return null;
        if (readable.length === 0) return faultOf(positions.at(-1), previous);
        if (dated.length > 0) return 'tooOld';
        return clock.doubt.leadMs > clock.aheadMs ? 'inFuture' : null;
    }
    return { fixes, clock, fault: fault() };
}
