/** What an owner can ask of a driver: a speed limit, and the hours in which the vehicle may be used. */
import { z } from 'zod';

import { DAY_MS, LAGOS_OFFSET_MS, lagosClock, lagosDayStart, readClock } from './time.js';

const MIN_SPEED_LIMIT_KMH = 20;
const MAX_SPEED_LIMIT_KMH = 200;

const LIMIT_RANGE = `Enter a speed from ${MIN_SPEED_LIMIT_KMH} to ${MAX_SPEED_LIMIT_KMH} km/h.`;

/** Each alert keeps its figures while it is off. */
export const NO_DRIVING_ALERTS = { onSpeed: false, speedLimitKmh: 100, onHours: false, from: '06:00', to: '21:00' };

const DAYTIME = { from: '05:00', to: '22:00' };

const readKmh = (typed) => Number(typed.replace(/\s|km\/?hr?|kph/gi, '') || NaN);

const clockSchema = z
    .string()
    .max(20)
    .refine((typed) => readClock(typed) !== null, 'Enter a time like 06:30 or 9 pm.')
    .transform((typed) => lagosClock(readClock(typed) - LAGOS_OFFSET_MS));

export const drivingAlertsSchema = z
    .object({
        onSpeed: z.boolean(),
        speedLimitKmh: z.preprocess(
            (limit) => (typeof limit === 'string' ? readKmh(limit) : limit),
            z.int(LIMIT_RANGE).min(MIN_SPEED_LIMIT_KMH, LIMIT_RANGE).max(MAX_SPEED_LIMIT_KMH, LIMIT_RANGE),
        ),
        onHours: z.boolean(),
        from: clockSchema,
        to: clockSchema,
    })
    .refine(({ from, to }) => from !== to, { path: ['to'], error: 'The end must differ from the start.' });

/** The first moment of a trip that lies outside the daily hours, or null. The hours may run past midnight. */
export function firstMomentOutside({ from, to }, { startAt, endAt }) {
    const sinceOpening = (timeOfDayMs) => (timeOfDayMs - readClock(from) + DAY_MS) % DAY_MS;
    const leftMs = sinceOpening(readClock(to)) - sinceOpening(startAt - lagosDayStart(startAt));
    if (leftMs <= 0) return startAt;
    return endAt > startAt + leftMs ? startAt + leftMs : null;
}

export const isNightTrip = (trip) => firstMomentOutside(DAYTIME, trip) !== null;

/** The speed is rounded first, as the app shows it, so that nobody reads that 100 km/h is over a limit of 100. */
export const isOverLimit = ({ onSpeed, speedLimitKmh }, kmh) => onSpeed && Math.round(kmh) > speedLimitKmh;
