/**
 * Corrects a tracker's clock. Many are set to local time, and an old receiver's date is 1,024 weeks behind.
 *
 * No fix can come from the future, so a clock that is steadily ahead gives itself away. One that is behind cannot be
 * told from a tracker that is uploading old fixes, so it is left alone.
 */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../shared/time.js';

export const CLOCK_SLACK_MS = MINUTE_MS;
const ROLLOVER_MS = 1024 * 7 * DAY_MS;
const ZONE_STEP_MS = 30 * MINUTE_MS;
const SLOW_DELIVERY_MS = 90 * SECOND_MS;
const MAX_WAITING_FIXES = 60;

/**
 * `aheadMs` is subtracted from every time that the tracker gives. `doubt` is set while the newest fix suggests that
 * `aheadMs` is wrong. It holds that fix's `at`, how far it was ahead as `leadMs`, and the `fixes` that are held back
 * until the next report settles it.
 */
export const TRUE_CLOCK = { aheadMs: 0, rolledOver: false, doubt: null };

const unrolled = ({ rolledOver }, at, now) => (rolledOver && now - at > ROLLOVER_MS / 2 ? at + ROLLOVER_MS : at);

/** The real time of what the tracker dated `at`. */
export const trueTime = (clock, at, now) => unrolled(clock, at, now) - clock.aheadMs;

/** The time zone in which a fix that is `leadMs` ahead was taken just now, as its offset, or null if there is none. */
function zoneOf(leadMs) {
    const zoneMs = Math.abs(Math.round(leadMs / ZONE_STEP_MS)) * ZONE_STEP_MS;
    return leadMs >= zoneMs - SLOW_DELIVERY_MS && leadMs <= zoneMs + CLOCK_SLACK_MS ? zoneMs : null;
}

const isWholeHours = (leadMs) => zoneOf(leadMs) > 0 && zoneOf(leadMs) % HOUR_MS === 0;

/**
 * Whether the tracker's clock advanced about as much as the server's between two reports, which shows that both were
 * live. The times in a backlog advance faster, and those from a stuck clock more slowly.
 */
function keptPace(earlier, later) {
    const waitedMs = later.at - later.leadMs - (earlier.at - earlier.leadMs);
    return Math.abs(later.leadMs - earlier.leadMs) <= waitedMs / 2;
}

/** Gives the `clock` anew, and the `fixes` that can now be dated, with their real times. */
export function correctClock(before, dated, now) {
    if (dated.length === 0) return { clock: before, fixes: [] };
    const isToday = (at) => Math.abs(at - now) < DAY_MS;
    const lastAt = dated.at(-1).at;
    const rolledOver = isToday(lastAt + ROLLOVER_MS) || (before.rolledOver && !isToday(lastAt));
    const fixes = rolledOver ? dated.map((fix) => ({ ...fix, at: unrolled({ rolledOver }, fix.at, now) })) : dated;

    const decide = (aheadMs, doubt, taken) => ({
        clock: { aheadMs, rolledOver, doubt },
        fixes: aheadMs === 0 ? taken : taken.map((fix) => ({ ...fix, at: fix.at - aheadMs })),
    });

    const { aheadMs, doubt } = before;
    const isInFuture = ({ at }) => at - aheadMs > now + CLOCK_SLACK_MS;
    const looksPutRight = ({ at }) => (zoneOf(at - now) ?? Infinity) < aheadMs - CLOCK_SLACK_MS;
    const isDoubtful = (fix) => isInFuture(fix) || looksPutRight(fix);
    const at = Math.max(...fixes.map((fix) => fix.at));
    const newest = { at, leadMs: at - now };
    const waiting = doubt?.fixes ?? [];
    const wasInFuture = doubt?.leadMs > aheadMs;

    if (!isDoubtful(newest)) return decide(aheadMs, null, wasInFuture ? fixes : [...waiting, ...fixes]);

    const alike = wasInFuture === isInFuture(newest) ? waiting : [];
    const doubtful = [...alike, ...fixes.filter(isDoubtful)];
    const isOnLocalTime = isInFuture(newest) && isWholeHours(newest.leadMs) && doubtful.some((fix) => fix.at < at);
    if (isOnLocalTime || (alike.length > 0 && at > doubt.at && keptPace(doubt, newest))) {
        return decide(zoneOf(newest.leadMs) ?? Math.max(newest.leadMs, doubt.leadMs), null, [...alike, ...fixes]);
    }
    const sure = fixes.filter((fix) => !isDoubtful(fix));
    return decide(aheadMs, { ...newest, fixes: doubtful.slice(-MAX_WAITING_FIXES) }, sure);
}
