import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Nigeria keeps UTC+1 all year, so a fixed offset is exact and needs no time-zone data on the phone.
export const LAGOS_OFFSET_MS = HOUR_MS;

export const formatLagos = (at, pattern) => format(new UTCDate(at + LAGOS_OFFSET_MS), pattern);

export const lagosClock = (at) => formatLagos(at, 'HH:mm');

export const lagosDayStart = (at) => Math.floor((at + LAGOS_OFFSET_MS) / DAY_MS) * DAY_MS - LAGOS_OFFSET_MS;

/** "Today", "Yesterday" or "Mon 4 Jan", with the year when it is not this one. */
export function lagosDay(at, now) {
    const daysAgo = (lagosDayStart(now) - lagosDayStart(at)) / DAY_MS;
    if (daysAgo === 0) return 'Today';
    if (daysAgo === 1) return 'Yesterday';
    return formatLagos(at, formatLagos(at, 'y') === formatLagos(now, 'y') ? 'EEE d MMM' : 'd MMM y');
}

/** "23:10" today and "4 Jan, 23:10" on any other day, so that an old time never passes for a recent one. */
export function lagosMoment(at, now) {
    return lagosDayStart(at) === lagosDayStart(now) ? lagosClock(at) : formatLagos(at, 'd MMM, HH:mm');
}

export function ageInWords(at, now) {
    const ageMs = now - at;
    if (ageMs < 5 * SECOND_MS) return 'just now';
    if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)} s ago`;
    if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
    if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
    return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

/** "40 s", "5 min", "2 h" or "2 h 5 min", rounded down. */
export function spanInWords(spanMs) {
    if (spanMs < MINUTE_MS) return `${Math.max(0, Math.floor(spanMs / SECOND_MS))} s`;
    const [hours, minutes] = [Math.floor(spanMs / HOUR_MS), Math.floor((spanMs % HOUR_MS) / MINUTE_MS)];
    return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** A wait, rounded up so that nobody tries again too soon. "14:30" would read as a time of day. */
export function waitInWords(spanMs) {
    const stepMs = spanMs > MINUTE_MS ? MINUTE_MS : SECOND_MS;
    return spanInWords(Math.ceil(spanMs / stepMs) * stepMs);
}

/** A span as a stopwatch shows it: "9:05" or "1:09:05". */
export function stopwatch(spanMs) {
    const wholeMs = Math.max(0, Math.ceil(spanMs / SECOND_MS)) * SECOND_MS;
    const hours = Math.floor(wholeMs / HOUR_MS);
    return hours ? `${hours}:${format(new UTCDate(wholeMs), 'mm:ss')}` : format(new UTCDate(wholeMs), 'm:ss');
}

/** The time of day in "14:30", "1430", "14.30", "2:30 pm" or "9", as milliseconds; null for anything else. */
export function readClock(typed) {
    const match = /^(\d{1,2})(?:[:.,h]?(\d\d))?(?:([ap])\.?m?\.?)?$/.exec(typed.replace(/\s/g, '').toLowerCase());
    if (!match) return null;
    const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
    if (minute > 59 || hour > (half ? 12 : 23)) return null;
    return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * HOUR_MS + minute * MINUTE_MS;
}

export const pause = (spanMs) => new Promise((resume) => setTimeout(resume, spanMs));
