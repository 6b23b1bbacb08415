import { limit, orderBy, where } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { withoutSpikes } from '../../../functions/shared/fixes.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { trackStart, unpackFixes } from '../../../functions/shared/tracks.js';
import { watchList } from '../../../services/liveData.js';
import { MAX_KEPT_TRIPS, selectKeptTrips, tripsReceived } from '../slice.js';

const NEWEST_FIRST = orderBy('startAt', 'desc');
// Format 1 kept this many of the newest trips, and did not say whether there were more.
const FORMAT_1_KEPT_TRIPS = 30;

/** Calls `onTrips` with the trips that began `from` one time until another, and the one before those, newest first. */
function watchTrips(path, { from, until }, onTrips) {
    const queries = [
        [where('startAt', '>=', from), where('startAt', '<', until), NEWEST_FIRST],
        [where('startAt', '<', from), NEWEST_FIRST, limit(1)],
    ];
    const answers = queries.map(() => null);
    const stops = queries.map((constraints, index) =>
        watchList(path, constraints, (trips) => {
            answers[index] = trips;
            if (answers.every(Boolean)) onTrips(answers.flat());
        }),
    );
    return () => stops.forEach((stop) => stop());
}

/**
 * The `trips` that began `from` one time `until` another, oldest first and with the one in progress, and the trip
 * `before` them. It is null until the server or the phone's own copy has answered, and that copy may be `partial`.
 */
export function useTrips(device, { from, until, isLatest }) {
    const { id, vehicle } = device;
    const [path, dispatch] = [devicePath(device, 'trips'), useDispatch()];
    const kept = useSelector((state) => selectKeptTrips(state, id));
    const [answer, setAnswer] = useState(null);
    useEffect(() => {
        function hear(trips) {
            setAnswer({ from, trips });
            const completeFrom = trips.length > MAX_KEPT_TRIPS ? trips[MAX_KEPT_TRIPS - 1].startAt : from;
            if (isLatest) dispatch(tripsReceived({ id, trips: trips.slice(0, MAX_KEPT_TRIPS), completeFrom }));
        }
        return watchTrips(path, { from, until }, hear);
    }, [dispatch, id, path, from, until, isLatest]);

    const heard = answer?.from === from ? answer.trips : null;
    const ended = heard ?? kept.trips;
    if (!ended) return null;

    const { underway } = vehicle;
    const hasEnded = !underway || ended.some((trip) => trip.id === underway.id && trip.endAt >= underway.endAt);
    const all = hasEnded
        ? ended
        : [{ ...underway, underway: true }, ...ended.filter((trip) => trip.id !== underway.id)];
    const completeFrom = kept.completeFrom ?? ended[FORMAT_1_KEPT_TRIPS - 1]?.startAt ?? 0;
    return {
        trips: all.filter(({ startAt }) => startAt >= from && startAt < until).reverse(),
        before: all.find(({ startAt }) => startAt < from),
        partial: !heard && completeFrom > from,
    };
}

/**
 * The fixes from `routeFrom` to `routeTo`, or null while they load. They are fetched once and not followed, because
 * the track of the present hour would be sent again each time that it grows.
 */
export function useRoute(device, { routeFrom, routeTo }, isWanted = true) {
    const [path, first, last] = [devicePath(device, 'tracks'), trackStart(routeFrom), trackStart(routeTo)];
    const [tracks, setTracks] = useState(null);
    useEffect(() => {
        if (!isWanted) return;
        const hours = [where('startAt', '>=', first), where('startAt', '<=', last), orderBy('startAt')];
        const stop = watchList(path, hours, (found) => {
            stop();
            setTracks(found);
        });
        return stop;
    }, [path, first, last, isWanted]);

    const fixes = useMemo(() => tracks && withoutSpikes(tracks.flatMap(unpackFixes)), [tracks]);
    return useMemo(
        () => fixes?.filter(({ at }) => at >= routeFrom && at <= routeTo) ?? null,
        [fixes, routeFrom, routeTo],
    );
}
