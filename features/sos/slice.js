import { createSlice } from '@reduxjs/toolkit';

import { redate } from './utils/clock.js';
import { isOnTheWay, MAX_FIXES_PER_REPORT } from '../../functions/shared/sos.js';
import { extendTrail, thinTrail } from '../../functions/shared/sosTrail.js';

const SHOWN_TRAIL_POINTS = 120;
const MAX_UNSENT_CANCELS = 20;

const NEW_SESSION = {
    status: 'countdown',
    // The server may have been left the rest of the countdown.
    handedOver: false,
    // The server has answered for it as active.
    opened: false,
    unsent: false,
    clockSetMs: 0,
    // Positions that the server has not acknowledged.
    fixes: [],
    lastFix: null,
    trail: [],
    // The state of each contact's text, by contact id.
    texts: {},
    capture: { photo: false, audio: false },
    captureProblems: { photo: null, audio: null },
};

/** Contacts are waiting to hear that it is over, or may be alerted if the server does not hear of it. */
const matters = (session) => session.status === 'ended' || session.handedOver;

const queued = (state) => [state.session, ...state.finished].filter(Boolean);

const find = (state, id) => queued(state).find((session) => session.id === id);

function forget(state, id) {
    state.finished = state.finished.filter((session) => session.id !== id);
}

function finish(state, status, endedAt) {
    state.finished.push({ ...state.session, status, endedAt, trail: [] });
    state.session = null;
    const cancels = state.finished.filter((session) => !matters(session));
    if (cancels.length > MAX_UNSENT_CANCELS) forget(state, cancels[0].id);
}

function noteEnd(state, endedAt) {
    const { id, startedAt, texts } = state.session;
    state.lastEnded = { id, startedAt, endedAt, texts };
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

/** `session` is the SOS underway. `finished` holds those whose end the server has yet to hear, and blocks no new one. */
export const sosSlice = createSlice({
    name: 'sos',
    initialState: { session: null, finished: [], lastEnded: null, refused: false },
    reducers: {
        sosTapped(state, { payload: { id, shareToken, senderKey, startedAt } }) {
            state.refused = false;
            state.session ??= { ...NEW_SESSION, id, shareToken, senderKey, startedAt };
        },
        countdownHandedOver(state) {
            if (state.session?.status === 'countdown') state.session.handedOver = true;
        },
        sosCancelled(state, { payload: at }) {
            if (state.session?.status === 'countdown') finish(state, 'cancelled', at);
        },
        countdownFinished({ session }, { payload: at }) {
            Object.assign(session, { status: 'active', startedAt: Math.min(session.startedAt, at) });
        },
        fixTaken({ session }, { payload: fix }) {
            if (session?.status !== 'active') return;
            session.fixes = thinTrail([...session.fixes, fix], MAX_FIXES_PER_REPORT);
            session.lastFix = fix;
            if (isOnTheWay(session, fix)) session.trail = extendTrail(session.trail, [fix], SHOWN_TRAIL_POINTS);
        },
        captureSet({ session }, { payload: { type, on, problem = null } }) {
            if (session?.status !== 'active') return;
            session.capture[type] = on;
            session.captureProblems[type] = problem;
        },
        captureLimited({ session }, { payload: { type, problem } }) {
            if (session) session.captureProblems[type] = problem;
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
            if (report.status !== 'active') return forget(state, report.id);
            if (answer.status !== 'active') {
                noteEnd(state, at);
                state.session = null;
                return;
            }
            const sent = new Set(report.fixes.map((fix) => fix.at));
            const fixes = session.fixes.filter((fix) => !sent.has(fix.at));
            Object.assign(session, { opened: true, unsent: false, texts: answer.texts, fixes });
        },
        reportFailed(state, { payload: id }) {
            const session = find(state, id);
            if (session) session.unsent = true;
        },
        clockSet(state, { payload: change }) {
            for (const session of queued(state)) redateSession(session, change);
            if (find(state, state.lastEnded?.id)) redateSpan(state.lastEnded, change);
            // Nothing shows how long a pocketed countdown has slept, so it must not start to run again.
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
        selectSession: (state) => state.session,
        selectQueuedSessions: queued,
        selectLastEnded: (state) => state.lastEnded,
        selectUntoldEnd: (state) => state.finished.find(matters),
        selectSosUnderway: (state) => Boolean(state.session) || state.finished.some(matters),
    },
});

export const { sosTapped, countdownHandedOver, sosCancelled, countdownFinished, sosEnded, clockSet } = sosSlice.actions;
export const { fixTaken, captureSet, captureLimited, reportAnswered, reportFailed, sosRefused } = sosSlice.actions;
export const { selectSession, selectQueuedSessions, selectLastEnded, selectUntoldEnd, selectSosUnderway } =
    sosSlice.selectors;

export const selectRecipients = (state) => state.contacts.list;

/** A phone that has never loaded the contacts cannot know that there are none, so it lets the server decide. */
export const selectHasNobody = ({ contacts }) => contacts.updatedAt !== null && contacts.list.length === 0;

/** As `selectHasNobody`, or the server said so to a phone that cannot read the contacts. */
export const selectToldNobody = (state) => (state.contacts.updatedAt ? selectHasNobody(state) : state.sos.refused);

const isElsewhere = (sos, id) => Boolean(id) && !find(sos, id) && id !== sos.lastEnded?.id;

/** The id of an SOS that another of the owner's phones has underway. */
export function selectSosElsewhere({ session: { profile }, sos }) {
    return [profile?.activeSosId, profile?.untrustedSosId].find((id) => isElsewhere(sos, id)) ?? null;
}

/** An SOS from an untrusted phone blocks nothing here. */
export const selectDuringSos = (state) =>
    selectSosUnderway(state) || isElsewhere(state.sos, state.session.profile?.activeSosId);
