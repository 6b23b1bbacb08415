/** Turns trips into days, and a day into its story: stop, trip, stop. Places are named from the owner's geofences. */
import { sketchPoints } from './mapShapes.js';
import { distanceM } from '../../../functions/shared/geo.js';
import { placeAt } from '../../../functions/shared/geofences.js';
import { DAY_MS, lagosDayStart } from '../../../functions/shared/time.js';

export const WEEK_DAYS = 7;
export const PLACE_RADIUS_M = 150;
// A receiver that has slept takes a minute to find itself, so a trip may be first seen this far from where it began.
const COLD_START_M = 1000;

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const totalsOf = (trips) => ({
    distanceKm: sum(trips, (trip) => trip.distanceKm),
    drivingMs: sum(trips, (trip) => trip.endAt - trip.startAt),
});

/** The seven Lagos days that start at `from`. Each has the `trips` that began on it, and their totals. */
export function weekOf(trips, from) {
    return Array.from({ length: WEEK_DAYS }, (_, index) => {
        const startAt = from + index * DAY_MS;
        const ofDay = trips.filter((trip) => lagosDayStart(trip.startAt) === startAt);
        return { startAt, trips: ofDay, ...totalsOf(ofDay) };
    });
}

const endOf = (trip) => sketchPoints(trip.sketch).at(-1);

/** Gives the one spot for `point`, which it adds to `spots` the first time. One with no name gets the next number. */
function spotAt(spots, geofences, point) {
    const place = placeAt(geofences, point);
    const fenceId = place && !place.isArea ? place.id : null;
    const isSame = (spot) => spot.fenceId === fenceId && (fenceId || distanceM(spot, point) <= PLACE_RADIUS_M);
    if (!spots.some(isSame)) {
        const number = fenceId ? null : spots.filter((spot) => spot.number).length + 1;
        const name = fenceId ? place.name : `Stop ${number}`;
        spots.push({ ...point, fenceId, number, name, areaName: place?.isArea ? place.name : null });
    }
    return spots.find(isSame);
}

function titleOf(from, to) {
    if (!to) return `On the way from ${from.name}`;
    return from === to ? `Round trip from ${from.name}` : `${from.name} to ${to.name}`;
}

/**
 * The story of one day's `trips`, which come oldest first and follow the trip `before`. It gives the different `spots`
 * at which the vehicle stood, and the `entries` in order. Each has a `key`, and is one of:
 *
 * - `{ kind: 'stop', spot, arrivedAt, leftAt }`, where the first stop has no arrival and the last no departure;
 * - `{ kind: 'trip', trip, title, from, to }`, with no `to` while it is in progress;
 * - `{ kind: 'gap' }`, where the vehicle got from one stop to the next and no trip was recorded.
 */
export function storyOf(trips, { geofences, before }) {
    const [spots, entries] = [[], []];
    let parked = before && endOf(before);
    for (const trip of trips) {
        const [firstSeen] = sketchPoints(trip.sketch);
        const leftFromThere = parked && distanceM(parked, firstSeen) <= COLD_START_M;
        const from = spotAt(spots, geofences, leftFromThere ? parked : firstSeen);
        if (entries.length > 0 && !leftFromThere) entries.push({ kind: 'gap', key: `gap ${trip.id}` });
        if (entries.at(-1)?.kind === 'stop') entries.at(-1).leftAt = trip.startAt;
        else entries.push({ kind: 'stop', key: `from ${trip.id}`, spot: from, leftAt: trip.startAt });

        parked = endOf(trip);
        const to = trip.underway ? null : spotAt(spots, geofences, parked);
        entries.push({ kind: 'trip', key: trip.id, trip, title: titleOf(from, to), from, to });
        if (to) entries.push({ kind: 'stop', key: `to ${trip.id}`, spot: to, arrivedAt: trip.endAt });
    }
    return { spots, entries };
}

/** "Place 1", or the first name after it that no geofence has. */
export function unusedPlaceName(geofences, number = 1) {
    const name = `Place ${number}`;
    return geofences.some((fence) => fence.name === name) ? unusedPlaceName(geofences, number + 1) : name;
}

export const isUnnamedPlace = ({ name }) => /^Place \d+$/.test(name);
