/** When a guest PIN works, in words. */
import { DAY_MS, formatLagos, lagosClock, lagosDayStart } from '../../../functions/shared/time.js';
import { EVERY_DAY, shiftOn } from '../../../functions/shared/weeklyHours.js';
import { capitalised, weeklyWords } from '../../../utils/weeklyWords.js';

/** The year shows only when it is not that of `seenAt`. */
const dateWords = (at, seenAt) =>
    formatLagos(at, formatLagos(at, 'y') === formatLagos(seenAt, 'y') ? 'd MMM' : 'd MMM y');

export const momentWords = (at, seenAt) => `${dateWords(at, seenAt)}, ${lagosClock(at)}`;

const isOneDay = ({ validFrom, validTo }) => lagosDayStart(validFrom) === lagosDayStart(validTo);

/** "8 Jan, 14:05 to 18:00", with the second day only where it differs. */
function spanWords(guest, now) {
    const { validFrom, validTo } = guest;
    return `${momentWords(validFrom, now)} to ${isOneDay(guest) ? lagosClock(validTo) : momentWords(validTo, now)}`;
}

/** "until 7 Feb" or "starting 15 Jan and ending 7 Feb". A time is added where the day alone would mislead. */
function weeklyDatesWords({ validFrom, validTo, weekly }, now) {
    const lastShift = shiftOn(weekly, lagosDayStart(validTo - 1));
    const end = validTo < lastShift.to ? momentWords(validTo, now) : dateWords(validTo - 1, now);
    if (validFrom <= now) return `until ${end}`;
    const firstShift = shiftOn(weekly, lagosDayStart(validFrom));
    return `starting ${(validFrom > firstShift.from ? momentWords : dateWords)(validFrom, now)} and ending ${end}`;
}

function whenWords(guest, now) {
    if (guest.weekly) return `${weeklyWords(guest.weekly)}, Lagos time, ${weeklyDatesWords(guest, now)}`;
    const span = `from ${spanWords(guest, now)}, Lagos time`;
    if (guest.once) return `only once, at any time ${span}`;
    return `any number of times${isOneDay(guest) ? '' : ', day and night,'} ${span}`;
}

/** The sentence that the form, the PIN's own sheet and the message to the guest all use. */
export const whenSentence = (guest, now) => `This PIN opens the door ${whenWords(guest, now)}.`;

/** What still matters of a PIN's limits, for its row: only the end once it has started, and nothing once it is gone. */
export function remainingWords(password, now) {
    const { live, used, usedAt, once, weekly, validFrom, validTo } = password;
    if (used) return usedAt ? `Opened the door on ${momentWords(usedAt, now)}` : '';
    if (!live) return '';
    if (validTo <= now) return `Ended ${momentWords(validTo, now)}`;
    if (weekly) return capitalised(`${weeklyWords(weekly)}, ${weeklyDatesWords(password, now)}`);
    const dates = validFrom > now ? spanWords(password, now) : `expires ${momentWords(validTo, now)}`;
    return capitalised(once ? `works once, ${dates}` : dates);
}

/** "at 16:00", "Monday" or "15 Jan". */
export function startWords(at, now) {
    const days = (lagosDayStart(at) - lagosDayStart(now)) / DAY_MS;
    if (days === 0) return `at ${lagosClock(at)}`;
    return formatLagos(at, days < EVERY_DAY.length ? 'EEEE' : 'd MMM');
}
