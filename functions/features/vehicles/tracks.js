import { isDeepStrictEqual } from 'node:util';

import { logFixes } from './rules/trips.js';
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

const emptyTrack = (startAt, logbook) => ({
    id: String(startAt),
    startAt,
    points: '',
    logbookBefore: logbook,
    tripIds: [],
    // A day longer than the trips, so that a listed trip always has its route.
    expiresAt: startAt + HISTORY_KEPT_MS + DAY_MS,
});

/**
 * Stores fixes, and gives the newest `logbook`, the trips that `ended`, and the `staleIds` of trips that they replace.
 *
 * Each track keeps the logbook as it stood before its first fix. New fixes are simply appended. A late one has its
 * track folded again, and the tracks after it until one already starts from the same logbook. So the cost follows the
 * length of one trip, never that of the history.
 */
export async function storeFixes(tx, device, newestLogbook, fixes) {
    const arrivals = await loadArrivals(tx, device, fixes);
    const newest = newestLogbook.held ?? newestLogbook.last ?? { at: -Infinity };
    const waiting = [...arrivals.keys()];
    const [ended, staleIds] = [[], []];
    let carried, following;

    while (waiting.length > 0) {
        const startAt = waiting.shift();
        const stored = tx.current(trackPath(device, startAt));
        const arrived = arrivals.get(startAt) ?? [];
        if (startAt + HOUR_MS > newest.at) following = undefined;
        else if (!(following?.startAt > startAt)) following = await trackAfter(tx, device, startAt);

        const appends = stored && !carried && secondOf(arrived[0]) > secondOf(newest);
        const before = carried ?? (stored ?? following)?.logbookBefore ?? newestLogbook;
        const kept = appends ? stored : emptyTrack(startAt, before);
        const added = appends || !stored ? arrived : onePerSecond([...unpackFixes(stored), ...arrived]);
        const logged = logFixes(appends ? newestLogbook : before, added);

        const tripIds = [...kept.tripIds, ...logged.ended.map(({ id }) => id)];
        tx.set(trackPath(device, startAt), { ...kept, points: kept.points + packFixes(added), tripIds });
        ended.push(...logged.ended);
        if (stored && !appends) staleIds.push(...stored.tripIds);

        carried = logged.logbook;
        if (!following || waiting[0] <= following.startAt) continue;
        if (isDeepStrictEqual(carried, following.logbookBefore)) carried = undefined;
        else waiting.unshift(following.startAt);
    }
    return { logbook: carried ?? newestLogbook, ended, staleIds };
}
