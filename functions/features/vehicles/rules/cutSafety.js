/** What a vehicle remembers of its speed, and whether that makes an engine cut safe. */
import { CUT_LIMIT_KMH } from '../../../shared/engine.js';
import { SECOND_MS } from '../../../shared/time.js';

const REPORT_FRESH_MS = 30 * SECOND_MS;

export const NO_SPEED_KNOWN = { ownSpeed: null, listedFastAt: null, ignition: null, ignitionOffAt: null };

/** `ownSpeed` is the newest speed that the tracker itself gave, never one that was derived. */
export function noteOwnSpeed({ ownSpeed }, { fixes, reported, now }) {
    // A fix that looks late still counts if it is faster, because new fixes look late after a fast clock is corrected.
    const isFaster = (fix) => ownSpeed && fix.at >= ownSpeed.at && fix.speedKmh > ownSpeed.kmh;
    const newest = fixes.findLast((fix) => fix.speedKmh !== null) ?? reported.findLast(isFaster);
    return newest ? { ownSpeed: { kmh: newest.speedKmh, at: Math.min(newest.at, now) } } : {};
}

/**
 * Sets `listedFastAt` while the last fix in a report's list is too fast for a cut. It ignores the fixes' times, so a
 * wrong clock cannot hide the speed. A report that seems late has no `state`, but may really be the first after a
 * brown-out, so it can set this and never clear it.
 */
export function noteListedSpeed(_vehicle, { positions, state, now }) {
    const last = positions.findLast((fix) => Number.isFinite(fix?.speedKmh) && (fix.valid ?? true));
    if (last?.speedKmh > CUT_LIMIT_KMH) return { listedFastAt: now };
    return last && state ? { listedFastAt: null } : {};
}

/**
 * `ignition` is "on", "off", null, or "bypassed" from when the vehicle is fast with it off until it next reads on. It is
 * then hot-wired, towed or wired wrongly, and its "off" must not pass for parked between two fixes.
 */
export function noteIgnition(vehicle, { state, fixes, now }) {
    if (state?.ignition) return { ignition: 'on', ignitionOffAt: null };
    const [saysOff, newest] = [state?.ignition === false, fixes.at(-1)];
    const isFast = newest?.speedKmh > CUT_LIMIT_KMH && now - newest.at <= REPORT_FRESH_MS;
    if (vehicle.ignition === 'bypassed' || (isFast && (saysOff || vehicle.ignition === 'off'))) {
        return { ignition: 'bypassed', ignitionOffAt: null };
    }
    if (saysOff) return { ignition: 'off', ignitionOffAt: now };
    return state ? { ignitionOffAt: null } : {};
}

/** "safe", "tooFast" or "unknown". Speed outranks the ignition, whose wire may be loose or bypassed. */
export function judgeCut({ ownSpeed, ignitionOffAt, listedFastAt }, now) {
    const isFresh = (at) => at !== null && now - at <= REPORT_FRESH_MS;
    if (!ownSpeed || !isFresh(ownSpeed.at)) {
        return isFresh(ignitionOffAt) && !isFresh(listedFastAt) ? 'safe' : 'unknown';
    }
    if (ownSpeed.kmh > CUT_LIMIT_KMH) return 'tooFast';
    return listedFastAt ? 'unknown' : 'safe';
}
