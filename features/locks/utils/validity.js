import { DAY_MS, formatLagos, lagosClock, lagosDayStart } from '../../../functions/shared/time.js';

const WEEK_DAYS = 7;

/** The year shows only when it is not that of `seenAt`. */
function dated(at, seenAt) {
    const sameYear = formatLagos(at, 'y') === formatLagos(seenAt, 'y');
    return formatLagos(at, sameYear ? 'd MMM, HH:mm' : 'd MMM y, HH:mm');
}

/** "8 Jan, 14:05 to 18:00", with the second day only where it differs. */
export function validityWords({ validFrom, validTo, createdAt }) {
    const oneDay = lagosDayStart(validFrom) === lagosDayStart(validTo);
    return `${dated(validFrom, createdAt)} to ${oneDay ? lagosClock(validTo) : dated(validTo, createdAt)}`;
}

/** The dates that still matter: only the end once a PIN has started, and none once it is off the lock. */
export function remainingWords(password, now) {
    if (!password.live) return '';
    if (password.validFrom > now) return validityWords(password);
    return `${password.validTo > now ? 'Until' : 'Ended'} ${dated(password.validTo, now)}`;
}

/** "at 16:00", "Monday" or "15 Jan". */
export function startWords(at, now) {
    const days = (lagosDayStart(at) - lagosDayStart(now)) / DAY_MS;
    if (days === 0) return `at ${lagosClock(at)}`;
    return formatLagos(at, days < WEEK_DAYS ? 'EEEE' : 'd MMM');
}
