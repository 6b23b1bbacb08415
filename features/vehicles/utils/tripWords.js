import { firstMomentOutside, isNightTrip, isOverLimit } from '../../../functions/shared/driving.js';
import { lengthInWords } from '../../../functions/shared/geo.js';
import { lagosClock, MINUTE_MS, spanInWords } from '../../../functions/shared/time.js';

export const distanceWords = (km) => lengthInWords(Math.round(km * 100) * 10, km < 100 ? 1 : 0);

export const durationWords = (spanMs) => spanInWords(Math.max(1, Math.round(spanMs / MINUTE_MS)) * MINUTE_MS);

export const timesWords = (from, to) => `${lagosClock(from)} – ${lagosClock(to)}`;

export const tripTimes = (trip) =>
    trip.underway ? `Since ${lagosClock(trip.startAt)}` : timesWords(trip.startAt, trip.endAt);

export const tripCountWords = (count) => (count === 1 ? '1 trip' : `${count || 'No'} trips`);

/** What sets a trip apart, as `{ tone, icon, words }`. A high speed is marked even while its alert is off. */
export function tagsOf(trip, drivingAlerts) {
    const kmh = Math.round(trip.topSpeedKmh ?? 0);
    const isFast = isOverLimit({ ...drivingAlerts, onSpeed: true }, kmh);
    const isOutOfHours = drivingAlerts.onHours && firstMomentOutside(drivingAlerts, trip) !== null;
    return [
        trip.underway && { tone: 'live', icon: 'navigation-variant', words: 'In progress' },
        kmh > 0 && {
            tone: isFast ? 'caution' : 'neutral',
            icon: isFast ? 'alert-outline' : 'speedometer',
            words: `Top speed ${kmh} km/h`,
        },
        isNightTrip(trip) && { tone: 'accent', icon: 'weather-night', words: 'Night driving' },
        isOutOfHours && { tone: 'caution', icon: 'clock-alert-outline', words: 'Outside allowed hours' },
        trip.approximate && { tone: 'neutral', icon: 'approximately-equal', words: 'Approximate' },
    ].filter(Boolean);
}
