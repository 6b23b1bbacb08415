import { isDeepStrictEqual } from 'node:util';

import { EMPTY_LOGBOOK, logFixes, newestIn, openTrips, tripsOfDrive } from './rules/trips.js';
import { storeFixes } from './tracks.js';
import { isMoving } from '../../shared/fixes.js';
import { devicePath } from '../../shared/paths.js';
import { HISTORY_KEPT_MS } from '../../shared/retention.js';
import { onePerSecond, packFixes, secondOf, trackStart, unpackFixes } from '../../shared/tracks.js';

const MAX_UNFILED_FIXES = 9;
const NOTHING_UNFILED = { startAt: 0, points: '' };

/**
 * - `unfiled` holds the newest few fixes, packed as a track is, so that most reports need not touch their real track.
 * - `logbook` is as it stands at the end of the tracks. It and `reportGapMs` are described in `rules/trips.js`.
 * - `underway` is the trip in progress, which has no document yet. It ends at `endsAt` if no other fix comes.
 * - `timedOut` holds trips that the clock ended and no fix has yet. Fixes from a dead zone may still carry them on.
 */
export const NO_HISTORY = {
    unfiled: NOTHING_UNFILED,
    logbook: EMPTY_LOGBOOK,
    reportGapMs: 0,
    underway: null,
    endsAt: null,
    timedOut: [],
};

/** Gives the `logbook` after all the fixes so far, the trips that they `ended`, and what is now `unfiled`. */
async function takeIn(tx, device, history, { reported, isTripOver }) {
    const fixes = onePerSecond([...unpackFixes(history.unfiled), ...reported]);
    const startAt = trackStart(fixes[0]?.at);
    const extendsOneTrack = (fix) =>
        secondOf(fix) > secondOf(newestIn(history.logbook)) && trackStart(fix.at) === startAt;
    if (!isTripOver && fixes.length > 0 && fixes.length <= MAX_UNFILED_FIXES && fixes.every(extendsOneTrack)) {
        const { logbook, ended } = logFixes(history.logbook, fixes);
        if (ended.length === 0) return { logbook, ended, staleIds: [], unfiled: { startAt, points: packFixes(fixes) } };
    }
    return { ...(await storeFixes(tx, device, history.logbook, fixes)), unfiled: NOTHING_UNFILED };
}

function replaceTrips(tx, device, staleIds, trips) {
    for (const id of staleIds) tx.delete(devicePath(device, 'trips', id));
    for (const trip of trips) {
        const expiresAt = trip.startAt + HISTORY_KEPT_MS;
        tx.set(devicePath(device, 'trips', trip.id), { ...trip, deviceId: device.id, expiresAt });
    }
}

/**
 * Stores the fixes that were `reported`, and brings the stored trips in line with them and with the clock. Finds the
 * `trips` that these fixes belong to, oldest first, less any that rests on one doubtful fix.
 */
export async function recordHistory({ history }, { tx, device, reported, now }) {
    const isTripOver = now >= (history.endsAt ?? Infinity);
    const { logbook, ended, staleIds, unfiled } = await takeIn(tx, device, history, { reported, isTripOver });
    const { trips: open, dueAt, reportGapMs } = openTrips(logbook);
    const timedOut = now >= dueAt ? open : [];

    if (isDeepStrictEqual(timedOut, history.timedOut)) replaceTrips(tx, device, staleIds, ended);
    else replaceTrips(tx, device, [...staleIds, ...history.timedOut.map(({ id }) => id)], [...ended, ...timedOut]);

    const believed = tripsOfDrive(logbook.drive);
    const isOpen = open.length > timedOut.length;
    const isSure = believed.length > 0 || (logbook.held && isMoving(logbook.held));
    return {
        history: {
            unfiled,
            logbook: unfiled.points ? history.logbook : logbook,
            reportGapMs,
            underway: isOpen && isSure ? open.at(-1) : null,
            endsAt: isOpen ? dueAt : null,
            timedOut,
        },
        found: { trips: reported.length > 0 ? [...ended, ...believed] : [] },
    };
}
