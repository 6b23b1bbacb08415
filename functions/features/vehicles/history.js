import { isDeepStrictEqual } from 'node:util';

import { EMPTY_LOGBOOK, openTrips } from './rules/trips.js';
import { storeFixes } from './tracks.js';
import { devicePath } from '../../shared/paths.js';
import { HISTORY_KEPT_MS } from '../../shared/retention.js';

/**
 * `underway` is the trip in progress, which costs no write of its own. `timedOut` holds trips that the clock ended
 * and no fix has yet: a tracker that comes out of a dead zone may still carry them on.
 */
export const NO_HISTORY = { logbook: EMPTY_LOGBOOK, underway: null, timedOut: [], batchCount: 0 };

export const historyDueAt = ({ underway, logbook }) => (underway ? openTrips(logbook).dueAt : Infinity);

function replaceTrips(tx, device, staleIds, trips) {
    for (const id of staleIds) tx.delete(devicePath(device, 'trips', id));
    for (const trip of trips) {
        const expiresAt = trip.startAt + HISTORY_KEPT_MS;
        tx.set(devicePath(device, 'trips', trip.id), { ...trip, deviceId: device.id, expiresAt });
    }
}

/** Stores `fixes`, brings the stored trips in line with them and with the clock, and gives the next `history`. */
export async function recordHistory(tx, device, fixes) {
    const { history } = device.vehicle;
    const { logbook, ended, staleIds } = await storeFixes(tx, device, history.logbook, fixes);
    const open = openTrips(logbook);
    const isOver = tx.now >= open.dueAt;
    const timedOut = isOver ? open.trips : [];

    if (!isDeepStrictEqual(timedOut, history.timedOut)) {
        staleIds.push(...history.timedOut.map(({ id }) => id));
        ended.push(...timedOut);
    }
    replaceTrips(tx, device, staleIds, ended);

    // The count changes the device's document even for late fixes, so that two batches never commit side by side.
    const batchCount = history.batchCount + Math.sign(fixes.length);
    return { logbook, underway: isOver ? null : (open.trips.at(-1) ?? null), timedOut, batchCount };
}
