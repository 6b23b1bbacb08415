import { placeFence } from '../../functions/features/vehicles/rules/geofences.js';
import { advanceVehicle, UNHEARD_VEHICLE, vehicleDueAt } from '../../functions/features/vehicles/rules/steps.js';
import { EMPTY_LOGBOOK, logFixes, openTrips } from '../../functions/features/vehicles/rules/trips.js';
import { usableFixes } from '../../functions/features/vehicles/rules/usableFixes.js';
import { HISTORY_KEPT_MS } from '../../functions/shared/retention.js';
import { onePerSecond } from '../../functions/shared/tracks.js';

/** Feeds `rows` to the server's rules one by one, with the newest so far as the clock, and lets the timers run out. */
export function replayDrive(rows, fences = []) {
    let vehicle = { ...UNHEARD_VEHICLE, geofences: fences.map((fence) => placeFence(fence, null)) };
    let now = -Infinity;
    const [stored, alerts] = [[], []];

    function advance(fixes, at) {
        const { state, effects } = advanceVehicle(vehicle, { fixes }, at);
        vehicle = state;
        alerts.push(...effects.filter(({ fenceName }) => fenceName).map(({ type }) => ({ type, at })));
    }

    function runTimersBefore(end) {
        while (vehicleDueAt(vehicle) < end) advance([], vehicleDueAt(vehicle));
    }

    // As the clock, a row that is dated years from today would make all the others too old to keep.
    for (const row of rows.filter(({ at }) => at !== null && at < Date.now() + HISTORY_KEPT_MS)) {
        now = Math.max(now, row.at);
        runTimersBefore(now);
        const fixes = usableFixes([row], now);
        stored.push(...fixes);
        advance(fixes, now);
    }
    runTimersBefore(Infinity);
    const { logbook, ended } = logFixes(EMPTY_LOGBOOK, onePerSecond(stored));
    return { trips: [...ended, ...openTrips(logbook).trips], alerts, setAside: rows.length - stored.length };
}
