import { UTCDate } from '@date-fns/utc';
import { parse } from 'date-fns/parse';

import { DAY_MS, HOUR_MS, LAGOS_OFFSET_MS, MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const MOMENT =
    /^(?<date>.+?)[T\s,]+(?:at )?(?<hour>\d\d?):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d(?:[.,]\d+)?))?\s*(?:(?<half>[ap])\.?m\.?)?\s*(?<zone>Z|UTC|GMT|WAT)?(?:(?<sign>[+-])(?<zoneHour>\d\d?):?(?<zoneMinute>\d\d)?)?$/i;
const DAY_AND_MONTH = /^(\d\d?)([/.-])(\d\d?)\2(?:\d{4}|\d\d)(?!\d)/;
const PLAIN_DATES = ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];

/** A bare number is days as a spreadsheet counts them, or seconds or milliseconds since 1970. */
function fromNumber(number) {
    if (number > 3e4 && number < 1e5) return SPREADSHEET_EPOCH + Math.round((number * DAY_MS) / SECOND_MS) * SECOND_MS;
    if (number >= 1e8 && number < 1e11) return Math.round(number * SECOND_MS);
    return number >= 1e11 && number < 1e14 ? number : NaN;
}

/** "d M" or "M d", if any of a file's dates shows which comes first. Dates with dots always start with the day. */
function orderOf(cells) {
    const dates = cells.map((cell) => DAY_AND_MONTH.exec(cell)).filter(Boolean);
    if (dates.some(([, first, mark]) => first > 12 || mark === '.')) return 'd M';
    if (dates.some(([, , , second]) => second > 12)) return 'M d';
    return dates.every(([, first, , second]) => Number(first) === Number(second)) ? 'd M' : null;
}

function readDate(date, order) {
    const needsOrder = DAY_AND_MONTH.test(date);
    if (needsOrder && !order) throw new Error('could be day/month or month/day. Write it like 2027-01-08T09:30:00Z');
    const words = date.replace(/^(mon|tue|wed|thu|fri|sat|sun)\w*|(?<=\d)(st|nd|rd|th)/gi, '').match(/\w+/g) ?? [];
    const patterns = needsOrder ? [`${order} yy`, `${order} yyyy`] : PLAIN_DATES;
    const readings = patterns.map((pattern) => parse(words.join(' '), pattern, new UTCDate()).getTime());
    return readings.find(Number.isFinite) ?? NaN;
}

function sinceMidnightMs({ hour, minute, second = '0', half, zone, sign, zoneHour = 0, zoneMinute = 0 }) {
    if (hour > (half ? 12 : 23)) return NaN;
    const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
    const statedMs = (sign === '-' ? -1 : 1) * (zoneHour * HOUR_MS + zoneMinute * MINUTE_MS);
    const offsetMs = /WAT/i.test(zone) ? LAGOS_OFFSET_MS : statedMs;
    return hours * HOUR_MS + minute * MINUTE_MS + Math.round(second.replace(',', '.') * SECOND_MS) - offsetMs;
}

/** Gives the reader for a file's column of times. One with no zone is UTC, as GPS time is. */
export function timeReader(cells) {
    const order = orderOf(cells);
    const dates = new Map();

    function fromWords(cell) {
        const parts = MOMENT.exec(cell)?.groups;
        if (!parts) return NaN;
        if (!dates.has(parts.date)) dates.set(parts.date, readDate(parts.date, order));
        return dates.get(parts.date) + sinceMidnightMs(parts);
    }

    return (cell) => {
        const at = /^\d+([.,]\d+)?$/.test(cell) ? fromNumber(Number(cell.replace(',', '.'))) : fromWords(cell);
        if (Number.isNaN(at)) throw new Error('is not a date and time. Write it like 2027-01-08T09:30:00Z');
        return at;
    };
}
