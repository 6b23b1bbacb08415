import { isDeepStrictEqual } from 'node:util';

import { logFixes, newestIn } from './rules/trips.js';
import { devicePath } from '../../shared/paths.js';
import { HISTORY_KEPT_MS } from '../../shared/retention.js';
import { DAY_MS, HOUR_MS } from '../../shared/time.js';
import { onePerSecond, packFixes, secondOf, trackStart, unpackFixes } from '../../shared/tracks.js';

const trackPath = (device, startAt) => devicePath(device, 'tracks', startAt);

/** Groups `fixes` by the start of their track, and loads those tracks in one round trip. */
async function loadArrivals(tx, device, fixes) {
    const arrivals = new Map();
    for (const fix of onePerSecond(fixes)) {
        const startAt = trackStart(fix.at);
        if (!arrivals.has(startAt)) arrivals.set(startAt, []);
        arrivals.get(startAt).push(fix);
    }
    await Promise.all([...arrivals.keys()].map((startAt) => tx.get(trackPath(device, startAt))));
    return arrivals;
}

async function trackAfter(tx, device, startAt) {
    const query = { where: [['startAt', '>', startAt]], orderBy: ['startAt'], limit: 1 };
    return (await tx.list(devicePath(device, 'tracks'), query))[0];
}

/** The stored fixes of the hours `from` one time `to` another, and of the track on either side, `unfiled` or not. */
export async function fixesAround(tx, device, { from, to }, unfiled) {
    const [first, last] = [trackStart(from), trackStart(to)];
    const hours = Array.from({ length: (last - first) / HOUR_MS + 1 }, (_, index) => first + index * HOUR_MS);
    const justBefore = { where: [['startAt', '<', first]], orderBy: ['startAt', 'desc'], limit: 1 };
    const tracks = await Promise.all([
        tx.list(devicePath(device, 'tracks'), justBefore),
        ...hours.map((startAt) => tx.get(trackPath(device, startAt))),
        trackAfter(tx, device, last),
    ]);
    const reachesNewest = unfiled.startAt <= (tracks.at(-1)?.startAt ?? Infinity);
    return [...tracks.flat(), reachesNewest && unfiled].filter(Boolean).flatMap(unpackFixes);
}

/** `points` are the hour's packed fixes. `tripIds` are the trips that one of those fixes ended. */
const emptyTrack = (startAt, logbook) => ({
    id: String(startAt),
    startAt,
    points: '',
    logbookBefore: logbook,
    tripIds: [],
    // A day longer than the trips, so that a listed trip always has its route.
    expiresAt: startAt + HISTORY_KEPT_MS + DAY_MS,
});

/** Adds `fixes` to the end of a track that has led to `logbook`. Gives both anew, and the trips that `ended`. */
function extend(track, logbook, fixes) {
    const logged = logFixes(logbook, fixes);
    const tripIds = [...track.tripIds, ...logged.ended.map(({ id }) => id)];
    return { ...logged, track: { ...track, points: track.points + packFixes(fixes), tripIds } };
}

/** As `extend`, but from the start of the hour, over the fixes that were `stored` and those that have `arrived`. */
function refold({ startAt, stored, arrived }, logbookBefore) {
    const fixes = stored ? onePerSecond([...unpackFixes(stored), ...arrived]) : arrived;
    return extend(emptyTrack(startAt, logbookBefore), logbookBefore, fixes);
}

/**
 * Stores fixes, and gives the newest `logbook`, the trips that `ended`, and the `staleIds` of trips that they replace.
 *
 * Each track keeps the logbook as it stood before its first fix. New fixes are simply appended. A late one has its
 * track folded again, and the tracks after it until one already starts from the same logbook. So the cost follows the
 * length of one trip, never that of the history.
 */
export async function storeFixes(tx, device, newestLogbook, fixes) {
    const arrivals = await loadArrivals(tx, device, fixes);
    const newest = newestIn(newestLogbook);
    const hoursToDo = [...arrivals.keys()];
    const ended = [];
    const staleIds = [];
    // The logbook to carry into the next hour. It is unset once it matches the one that the next track has stored.
    let changedLogbook;
    let nextTrack;

    while (hoursToDo.length > 0) {
        const startAt = hoursToDo.shift();
        const stored = tx.current(trackPath(device, startAt));
        const arrived = arrivals.get(startAt) ?? [];
        if (startAt + HOUR_MS > newest.at) nextTrack = undefined;
        else if (!nextTrack || nextTrack.startAt <= startAt) nextTrack = await trackAfter(tx, device, startAt);

        const appends = stored && !changedLogbook && secondOf(arrived[0]) > secondOf(newest);
        const logbookBefore = changedLogbook ?? (stored ?? nextTrack)?.logbookBefore ?? newestLogbook;
        const hour = appends
            ? extend(stored, newestLogbook, arrived)
            : refold({ startAt, stored, arrived }, logbookBefore);
        tx.set(trackPath(device, startAt), hour.track);
        ended.push(...hour.ended);
        if (stored && !appends) staleIds.push(...stored.tripIds);

        changedLogbook = hour.logbook;
        if (!nextTrack || hoursToDo[0] <= nextTrack.startAt) continue;
        if (isDeepStrictEqual(changedLogbook, nextTrack.logbookBefore)) changedLogbook = undefined;
        else hoursToDo.unshift(nextTrack.startAt);
    }
    return { logbook: changedLogbook ?? newestLogbook, ended, staleIds };
}
