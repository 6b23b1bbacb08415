/** Other people's hardware sends numbers and flags as text, or as rubbish. What cannot be read is undefined. */
import { parseISO } from 'date-fns/parseISO';

import { SECOND_MS } from '../../shared/time.js';

const FIRST_MILLISECONDS = 2147483647;
const FIRST_MICROSECONDS = 1e14;
// The plus of a zone arrives as a space when the sender did not escape it.
const WRITTEN_TIME =
    /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)[T ]*(\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?|\d{6}(?:\.\d+)?)(?: ?(?:Z|UTC|GMT))?(?: ?([ +-])(\d\d(?::?\d\d)?))?$/i;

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

function fromEpoch(count) {
    if (count < FIRST_MILLISECONDS) return count * SECOND_MS;
    return count < FIRST_MICROSECONDS ? count : fromEpoch(count / 1000);
}

/** Takes seconds, or any thousandth of them, since 1970, or a date that starts with its year. With no zone it is UTC. */
export function readMoment(value) {
    const [isWritten, year, month, day, time, sign, zone] = WRITTEN_TIME.exec(readText(value)) ?? [];
    if (isWritten) {
        const offset = zone ? `${sign.trim() || '+'}${zone}` : 'Z';
        return finite(parseISO(`${year}-${month}-${day}T${time}${offset}`).getTime());
    }
    const count = readNumber(value);
    return count === undefined ? undefined : finite(Math.round(fromEpoch(count)));
}
