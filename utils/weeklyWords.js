/** Days of the week and times of day, as a screen words them and as people type them. */
import { z } from 'zod';

import { listInWords } from '../functions/shared/fields.js';
import { DAY_MS, HOUR_MS, lagosClock, lagosDayStart, MINUTE_MS, readClock } from '../functions/shared/time.js';
import { endsNextDay, EVERY_DAY } from '../functions/shared/weeklyHours.js';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const dayName = (day) => DAY_NAMES[day - 1];

export const clockWords = (minuteOfDay) => lagosClock(lagosDayStart(0) + minuteOfDay * MINUTE_MS);

/** "every day", "Monday to Friday" or "on Tuesday and Saturday". */
export function daysWords(days) {
    if (days.length === EVERY_DAY.length) return 'every day';
    const isRun = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
    return isRun ? `${dayName(days[0])} to ${dayName(days.at(-1))}` : `on ${listInWords(days.map(dayName))}`;
}

function hoursWords(weekly) {
    const { startMin, endMin } = weekly;
    if (endMin === 0) return startMin === 0 ? 'all day' : `from ${clockWords(startMin)} to midnight`;
    return `from ${clockWords(startMin)} to ${clockWords(endMin)}${endsNextDay(weekly) ? ' the next day' : ''}`;
}

export const weeklyWords = (weekly) => `${daysWords(weekly.days)} ${hoursWords(weekly)}`;

export const capitalised = (words) => words[0].toUpperCase() + words.slice(1);

// People write the end of a day as 24:00.
const readTime = (typed) => (/^\s*24([:.]?00)?\s*$/.test(typed) ? DAY_MS : readClock(typed));

export const typedTimeSchema = z.string().transform(readTime).pipe(z.int('Enter a time like 14:30.'));

/** Reads a typed time of day as minutes after midnight. */
export const minuteSchema = typedTimeSchema.transform((timeMs) => (timeMs % DAY_MS) / MINUTE_MS);

const LONGEST_NIGHT_MS = 14 * HOUR_MS;
const BARE_HOUR = /^\s*([1-9]|1[01])([:.]\d\d)?\s*$/;

/**
 * For a form with two typed times, to pipe into its own schema. Somebody who types "7" and "5" means a working day, and
 * must not be given hours that run all night.
 */
export function clearHoursSchema(startField, endField) {
    function isClear({ [startField]: start, [endField]: end }) {
        const [startMs, endMs] = [start, end].map(readTime);
        return !(BARE_HOUR.test(end) && endMs <= startMs && endMs + DAY_MS - startMs > LONGEST_NIGHT_MS);
    }
    return z.looseObject({}).refine(isClear, { message: 'Add am or pm to both times.', path: [endField] });
}
