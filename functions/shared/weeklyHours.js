/**
 * Hours that come round each week, in Lagos time: `{ days, startMin, endMin }`. Days run from 1 (Monday) to 7, and are
 * those on which a shift starts. The times are minutes after midnight, and an end that is not after the start is on
 * the next day.
 */
import { z } from 'zod';

import { DAY_MS, LAGOS_OFFSET_MS, lagosDayStart, MINUTE_MS } from './time.js';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const DAY_MIN = DAY_MS / MINUTE_MS;

export const daysSchema = z
    .array(z.literal(EVERY_DAY))
    .min(1, 'Choose at least one day.')
    .max(EVERY_DAY.length)
    .overwrite((days) => EVERY_DAY.filter((day) => days.includes(day)));

export const minuteOfDaySchema = z.int().min(0).lt(DAY_MIN);

export const weeklyHoursSchema = z.object({ days: daysSchema, startMin: minuteOfDaySchema, endMin: minuteOfDaySchema });

export const endsNextDay = ({ startMin, endMin }) => endMin <= startMin;

const lagosWeekday = (at) => new Date(at + LAGOS_OFFSET_MS).getUTCDay() || 7;

/** The `{ from, to }` of a shift that starts on the Lagos day which begins at `dayStart`. */
export const shiftOn = (hours, dayStart) => ({
    from: dayStart + hours.startMin * MINUTE_MS,
    to: dayStart + hours.endMin * MINUTE_MS + (endsNextDay(hours) ? DAY_MS : 0),
});

/** The shift that is running at `at`, or else the next one. Undefined if no day is chosen. */
export function nextShift(hours, at) {
    // Yesterday's shift may still be running, and today's may be over until next week.
    const dayStarts = Array.from({ length: 9 }, (_, index) => lagosDayStart(at) + (index - 1) * DAY_MS);
    return dayStarts
        .filter((dayStart) => hours.days.includes(lagosWeekday(dayStart)))
        .map((dayStart) => shiftOn(hours, dayStart))
        .find(({ to }) => to > at);
}
