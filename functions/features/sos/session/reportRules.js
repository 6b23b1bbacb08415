import { clamp } from '../../../shared/clamp.js';
import { COUNTDOWN_MS } from '../../../shared/sos.js';
import { SECOND_MS } from '../../../shared/time.js';

// A smaller gap between the two clocks may be only the time that the report spent on its way.
const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;

const agree = (oneMs, otherMs) => Math.abs(oneMs - otherMs) < CLOCK_TOLERANCE_MS;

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

/** How far the phone's clock is behind. It takes two reports to change, as one may just have been held up. */
function followClock(known, sentAt, now) {
    const seenMs = now - (sentAt ?? now);
    const changed = !known || (agree(seenMs, known.seenMs) && !agree(seenMs, known.behindMs));
    if (!changed) return { seenMs, behindMs: known.behindMs };
    return { seenMs, behindMs: agree(seenMs, 0) ? 0 : seenMs };
}

function nextStatus(stored, reported) {
    if (stored.status === 'ended' || stored.status === 'cancelled') return stored.status;
    if (!isOpen(stored)) return reported;
    // Contacts who were alerted must hear that it is over, even if the phone believes that it cancelled in time.
    return { countdown: stored.status, cancelled: 'ended' }[reported] ?? reported;
}

function newFixes(session, reported, now) {
    return reported
        .map((fix) => ({ ...fix, at: fix.at + session.phoneClock.behindMs }))
        .filter(({ at }) => at >= (session.lastFixAt ?? 1) && at <= (session.endedAt ?? Infinity))
        .sort((one, other) => one.at - other.at)
        .map((fix) => ({ ...fix, at: Math.min(fix.at, now) }));
}

/**
 * What a phone's report makes of its session. `fixes` are the positions taken, by the server's clock. `effects` holds
 * the status that the session has just entered, or "heardAgain" after a silence that contacts were told of.
 */
export function applyReport(stored, report, now) {
    const status = nextStatus(stored, report.status);
    const entered = status !== stored.status;
    if (!entered && !['active', 'ended'].includes(status)) return { state: stored, fixes: [], effects: [] };

    const phoneClock = followClock(stored.phoneClock, report.sentAt, now);
    const latestStart = status === 'countdown' ? now + COUNTDOWN_MS : now;
    const startedAt = clamp(stored.startedAt ?? report.startedAt + phoneClock.behindMs, 0, latestStart);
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
        const endedAt = report.endedAt ? report.endedAt + phoneClock.behindMs : now;
        state.endedAt = clamp(endedAt, Math.max(startedAt, state.lastFixAt), now);
    }

    const heardAgain = status === 'active' && stored.silenceToldAt > stored.lastHeardAt;
    return { state, fixes, effects: entered ? [status] : heardAgain ? ['heardAgain'] : [] };
}
