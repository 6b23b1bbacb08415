import { lagosClock, lagosDayStart } from '../../../functions/shared/time.js';

export const tripTimes = (trip) =>
    trip.underway ? `Since ${lagosClock(trip.startAt)}` : `${lagosClock(trip.startAt)} – ${lagosClock(trip.endAt)}`;

/** Groups trips, which come newest first, by the Lagos day on which each began. */
export function tripDays(trips) {
    const days = [];
    for (const trip of trips) {
        const startAt = lagosDayStart(trip.startAt);
        if (days.at(-1)?.startAt !== startAt) days.push({ startAt, distanceKm: 0, trips: [] });
        days.at(-1).trips.push(trip);
        days.at(-1).distanceKm += trip.distanceKm;
    }
    return days;
}
