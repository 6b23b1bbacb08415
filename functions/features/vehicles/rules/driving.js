import { firstMomentOutside, isOverLimit } from '../../../shared/driving.js';
import { DAY_MS } from '../../../shared/time.js';

// An older trip is still marked in the list, but is no longer worth an alert.
const NEWS_MS = 2 * DAY_MS;

function breachesOf(trip, alerts) {
    const { speedLimitKmh, from, to } = alerts;
    const outsideAt = alerts.onHours ? firstMomentOutside(alerts, trip) : null;
    const speedKmh = Math.round(trip.topSpeedKmh);
    return [
        isOverLimit(alerts, speedKmh) && {
            type: 'speeding',
            data: { seenAt: trip.topSpeedAt, speedKmh, speedLimitKmh },
        },
        outsideAt !== null && { type: 'outsideHours', data: { seenAt: outsideAt, from, to } },
    ].filter(Boolean);
}

/**
 * Tells of speeding and of use outside the chosen hours, each once for a trip. Late fixes can give a trip another start
 * and id, so `drivingTold` remembers each alert by a moment that lay within its trip.
 */
export function watchDriving({ drivingAlerts, drivingTold }, { trips, now }) {
    const isTold = (trip, { type }) =>
        drivingTold.some((told) => told.type === type && told.at >= trip.routeFrom && told.at <= trip.routeTo);
    const events = trips
        .filter(({ endAt }) => now - endAt < NEWS_MS)
        .flatMap((trip) => breachesOf(trip, drivingAlerts).filter((breach) => !isTold(trip, breach)));
    if (events.length === 0) return {};

    const remembered = drivingTold.filter(({ at }) => now - at < NEWS_MS + DAY_MS);
    return { drivingTold: [...remembered, ...events.map(({ type, data }) => ({ type, at: data.seenAt }))], events };
}
