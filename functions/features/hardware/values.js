/** Other people's hardware sends numbers and flags as text, or as rubbish. What cannot be read is undefined. */
import { parseISO } from 'date-fns/parseISO';

import { SECOND_MS } from '../../shared/time.js';

const FIRST_MILLISECONDS = 2147483647;
const ZONED_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const PLAIN_TIME = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/;

const FLAGS = new Map(Object.entries({ true: true, 1: true, false: false, 0: false }));
const KMH_IN = new Map(Object.entries({ knots: 1.852, mps: 3.6, kmh: 1, mph: 1.609344 }));

const finite = (number) => (Number.isFinite(number) ? number : undefined);

export const readText = (value) => (value === undefined || typeof value === 'object' ? '' : String(value).trim());

export const readNumber = (value) => finite(Number(readText(value) || NaN));

export const readFlag = (value) => FLAGS.get(readText(value).toLowerCase());

export const readKmh = (value, unit) => finite(readNumber(value) * KMH_IN.get(unit));

export function readPercent(value) {
    const percent = readNumber(value);
    return percent >= 0 && percent <= 100 ? Math.round(percent) : undefined;
}

export function readMoment(value) {
    const [number, text] = [readNumber(value), readText(value)];
    if (number !== undefined) return finite(Math.round(number < FIRST_MILLISECONDS ? number * SECOND_MS : number));
    // The plus of a zone arrives as a space when the sender did not escape it.
    const zoned = PLAIN_TIME.test(text) ? `${text.replace(' ', 'T')}Z` : text.replace(' ', '+');
    return ZONED_TIME.test(zoned) ? finite(parseISO(zoned).getTime()) : undefined;
}
