import { createSlice } from '@reduxjs/toolkit';

import {
    CLOCK_TOLERANCE_MS,
    COUNTDOWN_MS,
    extendTrail,
    belongsToTrail,
    MAX_FIXES_PER_REPORT,
    thinTrail,
} from '../../functions/shared/sos.js';

/** Whether `spanMs` has gone by. A clock that was set back counts too, so that it can never stall an SOS. */
export const hasPassed = (spanMs, since, now) => Math.abs(now - since) >= spanMs;

/**
 * Whether the phone's clock was changed between two readings. While the app is off the screen, a leap forward may only
 * mean that it slept. Such a leap counts only if the clock was plainly wrong before it, by being earlier than
 * `knownPast`, which is a time that the server has seen go by.
 */
export function wasClockSet(previous, next, knownPast) {
    if (!hasPassed(CLOCK_TOLERANCE_MS, previous.at, next.at)) return false;
    if (next.at < previous.at || (previous.onScreen && next.onScreen)) return true;
    return previous.at < knownPast && next.at >= knownPast;
}

/** Shifts a stored time by as much as the phone's clock was changed, unless the old clock had yet to reach that time. */
export const redate = (at, { from, to }) => (at <= from + COUNTDOWN_MS ? Math.max(0, at + to - from) : at);

const SHOWN_TRAIL_POINTS = 120;
const MAX_UNSENT_CANCELS = 20;

/** What the owner chooses beforehand. They are kept on the phone, since each phone has its own permissions. */
const DEFAULT_OPTIONS = { photo: false, audio: false, discreet: false };

/** A session also has its `id`, its link's `shareToken`, the `senderKey` that proves this phone began it, and `startedAt`. */
const NEW_SESSION = {
    status: 'countdown',
    // The app left the screen during the countdown, so the server was asked to finish it.
    handedOver: false,
    // The server has confirmed that it is active.
    opened: false,
    // The latest report has not reached the server.
    unsent: false,
    // How far the phone's clock has been set forward since the tap.
    clockSetMs: 0,
    // Positions that the server has not acknowledged.
    fixes: [],
    lastFix: null,
    trail: [],
    // The state of each contact's text, by contact id.
    texts: {},
    // The names of those who have answered on the link's page, by what they answered. It may be missing.
    answers: {},
    // Which kinds of evidence are switched on, and why each is not being recorded, if it is not.
    capture: { photo: false, audio: false },
    captureProblems: { photo: null, audio: null },
    // A discreet SOS shows nowhere in the app, until the owner has `revealed` its screen by tapping SOS.
    discreet: false,
    revealed: false,
};

/** Contacts are waiting to hear that it is over, or may be alerted if the server does not hear of it. */
const mustReachServer = (session) => session.status === 'ended' || session.handedOver;

const queued = (state) => [state.session, ...state.finished].filter(Boolean);

const find = (state, id) => queued(state).find((session) => session.id === id);

function forget(state, id) {
    state.finished = state.finished.filter((session) => session.id !== id);
}

function finish(state, status, endedAt) {
    state.finished.push({ ...state.session, status, endedAt, trail: [] });
    state.session = null;
    const cancels = state.finished.filter((session) => !mustReachServer(session));
    if (cancels.length > MAX_UNSENT_CANCELS) forget(state, cancels[0].id);
}

function noteEnd(state, endedAt, cancel = null) {
    const { id, startedAt, texts } = state.session;
    state.lastEnded = { id, startedAt, endedAt, texts, cancel, seen: false };
}

function noteEndHeard({ lastEnded }, id, answer) {
    if (lastEnded?.id !== id) return;
    lastEnded.texts = answer.texts;
    if (lastEnded.cancel) lastEnded.cancel = answer.status === 'cancelled' ? 'inTime' : 'tooLate';
}

function redateSpan(span, change) {
    span.startedAt = redate(span.startedAt, change);
    span.endedAt &&= redate(span.endedAt, change);
}

function redateSession(session, change) {
    const redateFix = (fix) => ({ ...fix, at: redate(fix.at, change) });
    redateSpan(session, change);
    session.fixes = session.fixes.map(redateFix);
    session.lastFix &&= redateFix(session.lastFix);
    session.clockSetMs += change.to - change.from;
}

/**
 * `session` is the SOS underway. `finished` holds those whose end the server has yet to hear, and blocks no new one.
 * `lastEnded` describes the latest end. If that was a Cancel that only the server could carry out, its `cancel` is
 * "unconfirmed", and then "inTime" or "tooLate". `screenWanted` asks for the SOS screen, once the app has screens.
 */
export const sosSlice = createSlice({
    name: 'sos',
    initialState: {
        session: null,
        finished: [],
        lastEnded: null,
        refused: false,
        screenWanted: false,
        options: DEFAULT_OPTIONS,
    },
    reducers: {
        optionsChosen(state, { payload: chosen }) {
            Object.assign(state.options, chosen);
        },
        sosTapped(state, { payload: { id, shareToken, senderKey, startedAt } }) {
            const { discreet, ...capture } = state.options;
            state.refused = false;
            if (state.session?.status === 'active') state.session.revealed = true;
            state.session ??= { ...NEW_SESSION, id, shareToken, senderKey, startedAt, capture, discreet };
        },
        screenAskedFor(state, { payload: wanted }) {
            state.screenWanted = wanted;
        },
        sosConcealed({ session }) {
            if (session) session.revealed = false;
        },
        countdownHandedOver(state) {
            if (state.session?.status === 'countdown') state.session.handedOver = true;
        },
        sosCancelled(state, { payload: at }) {
            if (state.session?.status !== 'countdown') return;
            if (state.session.handedOver) noteEnd(state, at, 'unconfirmed');
            finish(state, 'cancelled', at);
        },
        endSeen({ lastEnded }) {
            if (lastEnded) lastEnded.seen = true;
        },
        countdownFinished({ session }, { payload: at }) {
            Object.assign(session, { status: 'active', startedAt: Math.min(session.startedAt, at) });
        },
        fixTaken({ session }, { payload: fix }) {
            if (session?.status !== 'active') return;
            session.fixes = thinTrail([...session.fixes, fix], MAX_FIXES_PER_REPORT);
            session.lastFix = fix;
            if (belongsToTrail(session, fix)) session.trail = extendTrail(session.trail, [fix], SHOWN_TRAIL_POINTS);
        },
        captureSet({ session }, { payload: { type, on, problem = null } }) {
            if (session?.status !== 'active') return;
            session.capture[type] = on;
            session.captureProblems[type] = problem;
        },
        captureTried({ session }, { payload: { type, problem } }) {
            if (session?.capture[type]) session.captureProblems[type] = problem;
        },
        sosEnded(state, { payload: { at, seal = null } }) {
            if (state.session?.status !== 'active') return;
            state.session.seal = seal;
            noteEnd(state, at);
            finish(state, 'ended', at);
        },
        reportAnswered(state, { payload: { report, answer, at } }) {
            const session = find(state, report.id);
            if (session?.status !== report.status || report.status === 'countdown') return;
            if (report.status !== 'active') {
                noteEndHeard(state, report.id, answer);
                forget(state, report.id);
                return;
            }
            if (answer.status !== 'active') {
                noteEnd(state, at);
                state.session = null;
                return;
            }
            const sent = new Set(report.fixes.map((fix) => fix.at));
            const fixes = session.fixes.filter((fix) => !sent.has(fix.at));
            Object.assign(session, {
                opened: true,
                unsent: false,
                texts: answer.texts,
                answers: answer.answers,
                fixes,
            });
        },
        reportFailed(state, { payload: id }) {
            const session = find(state, id);
            if (session) session.unsent = true;
        },
        phoneClockChanged(state, { payload: change }) {
            for (const session of queued(state)) redateSession(session, change);
            if (find(state, state.lastEnded?.id)) redateSpan(state.lastEnded, change);
            // A countdown that was handed to the server may have run out while the app slept, and the changed clock
            // cannot say. It is taken as finished, so that the phone does not count down to an SOS that has begun.
            if (state.session?.handedOver) state.session.status = 'active';
        },
        sosRefused(state, { payload: id }) {
            state.refused = true;
            if (state.session?.id === id) state.session = null;
            if (state.lastEnded?.id === id) state.lastEnded = null;
            forget(state, id);
        },
    },
    selectors: {
        selectSosSession: (state) => state.session,
        selectQueuedSessions: queued,
        selectOptions: (state) => state.options,
        selectScreenWanted: (state) => state.screenWanted,
        selectConcealed: ({ session }) =>
            Boolean(session?.discreet) && session.status === 'active' && !session.revealed,
        selectLastEnded: (state) => state.lastEnded,
        selectUnsentEnd: (state) => state.finished.findLast(mustReachServer),
        selectSosUnderway: (state) => Boolean(state.session) || state.finished.some(mustReachServer),
    },
});

export const { sosTapped, countdownHandedOver, sosCancelled, countdownFinished, sosEnded, phoneClockChanged } =
    sosSlice.actions;
export const { fixTaken, captureSet, captureTried, reportAnswered, reportFailed, sosRefused } = sosSlice.actions;
export const { optionsChosen, screenAskedFor, sosConcealed, endSeen } = sosSlice.actions;
export const { selectSosSession, selectQueuedSessions, selectLastEnded, selectUnsentEnd } = sosSlice.selectors;
export const { selectSosUnderway, selectOptions, selectScreenWanted, selectConcealed } = sosSlice.selectors;

export const selectRecipients = (state) => state.contacts.list;

/** A phone that has never loaded the contacts cannot know that there are none, so it lets the server decide. */
export const selectHasNoContacts = ({ contacts }) => contacts.updatedAt !== null && contacts.list.length === 0;

/** A phone that cannot read the contacts learns that there are none from the server's refusal. */
export const selectRefusedForNoContacts = (state) =>
    state.contacts.updatedAt ? selectHasNoContacts(state) : state.sos.refused;

const isElsewhere = (sos, id) => Boolean(id) && !find(sos, id) && id !== sos.lastEnded?.id;

/** The id of an SOS that another of the owner's phones has underway. */
export function selectSosElsewhere({ session: { profile }, sos }) {
    return [profile?.activeSosId, profile?.untrustedSosId].find((id) => isElsewhere(sos, id)) ?? null;
}

/** An SOS from an untrusted phone blocks nothing here. */
export const selectDuringSos = (state) =>
    selectSosUnderway(state) || isElsewhere(state.sos, state.session.profile?.activeSosId);
