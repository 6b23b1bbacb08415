import { clamp } from '../../../shared/clamp.js';
import { CLOCK_TOLERANCE_MS, COUNTDOWN_MS } from '../../../shared/sos.js';

export const isOpen = ({ status }) => status === 'active' || status === 'contactLost';

export const blankSession = (identity) => ({
    ...identity,
    status: null,
    startedAt: null,
    endedAt: null,
    lastLat: null,
    lastLng: null,
    lastAccuracyM: null,
    lastFixAt: null,
    batteryPct: null,
    contacts: [],
});

const agree = (oneMs, otherMs) => Math.abs(oneMs - otherMs) < CLOCK_TOLERANCE_MS;

/**
 * How far the phone's clock is behind. A change that the phone did not report is believed only once two reports agree,
 * since one may have been delayed.
 */
function followClock(known, { sentAt, clockSetMs: setMs }, now) {
    const seenMs = now - (sentAt ?? now);
    const asSeen = { setMs, seenMs, behindMs: agree(seenMs, 0) ? 0 : seenMs };
    if (!known) return asSeen;

    const setSinceMs = setMs - known.setMs;
    const behindMs = known.behindMs - setSinceMs;
    const seenTwice = agree(seenMs, known.seenMs - setSinceMs);
    return seenTwice && !agree(seenMs, behindMs) ? asSeen : { ...asSeen, behindMs };
}

/**
 * Converts a time from the phone's clock to the server's. If the result would be in the future, the time is left as it
 * is, because it dates from before the clock fell behind, as after a flat battery.
 */
export function byServerClock(at, { behindMs }, now) {
    return at + behindMs > now + CLOCK_TOLERANCE_MS ? at : at + behindMs;
}

function nextStatus(stored, reported) {
    if (stored.status === 'ended' || stored.status === 'cancelled') return stored.status;
    if (!isOpen(stored)) return reported;
    // Contacts who were alerted must hear that it is over, even if the phone believes that it cancelled in time.
    return { countdown: stored.status, cancelled: 'ended' }[reported] ?? reported;
}

function newFixes(session, reported, now) {
    return reported
        .map((fix) => ({ ...fix, at: byServerClock(fix.at, session.phoneClock, now) }))
        .filter(({ at }) => at >= (session.lastFixAt ?? 1) && at <= (session.endedAt ?? Infinity))
        .sort((one, other) => one.at - other.at)
        .map((fix) => ({ ...fix, at: Math.min(fix.at, now) }));
}

/**
 * What a phone's report makes of its session. `fixes` are the positions taken, by the server's clock. `effect` is
 * the status that the session has just entered, "heardAgain" after a silence that contacts were told of, or null.
 */
export function applyReport(stored, report, now) {
    const status = nextStatus(stored, report.status);
    const entered = status !== stored.status;
    if (!entered && !['active', 'ended'].includes(status)) return { state: stored, fixes: [], effect: null };

    const phoneClock = followClock(stored.phoneClock, report, now);
    const latestStart = status === 'countdown' ? now + COUNTDOWN_MS : now;
    const startedAt = clamp(stored.startedAt ?? byServerClock(report.startedAt, phoneClock, now), 0, latestStart);
    const state = { ...stored, status, startedAt, phoneClock };
    if (stored.status !== 'ended') {
        Object.assign(state, { endedAt: null, lastHeardAt: now, batteryPct: report.batteryPct ?? stored.batteryPct });
    }

    // A phone's clock cannot show that a position came before an end that the phone never saw.
    const sharing = !stored.endedElsewhere && ['active', 'ended'].includes(report.status);
    const beforeEnd = report.fixes.filter(({ at }) => sharing && at <= (report.endedAt ?? Infinity));
    const fixes = newFixes(state, beforeEnd, now);
    if (fixes.length > 0) {
        const { lat, lng, accuracyM, at } = fixes.at(-1);
        Object.assign(state, { lastLat: lat, lastLng: lng, lastAccuracyM: accuracyM, lastFixAt: at });
    }
    if (entered && (status === 'ended' || status === 'cancelled')) {
        const endedAt = report.endedAt ? byServerClock(report.endedAt, phoneClock, now) : now;
        state.endedAt = clamp(endedAt, Math.max(startedAt, state.lastFixAt), now);
    }

    if (entered) return { state, fixes, effect: status };
    const heardAgain = status === 'active' && stored.silenceToldAt > stored.lastHeardAt;
    return { state, fixes, effect: heardAgain ? 'heardAgain' : null };
}
