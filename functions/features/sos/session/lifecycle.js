/** An SOS from its start to its end: how it is raised, watched for silence and closed. */
import { z } from 'zod';

import { alertContacts, textClosing, textSilence, withPeople } from './contactAlerts.js';
import {
    jobKey,
    markUnderway,
    ownSession,
    recountUnderway,
    saveLink,
    scheduleForSession,
    sessionPath,
    sessionTask,
    trailPath,
} from './records.js';
import { isOpen } from './reportRules.js';
import { scheduleDeletion } from './retention.js';
import { continueLastLink, dropIfOvertaken, takeSilenceTurn, takeTextingTurn } from './textLimits.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { safetyPinSchema } from '../../../shared/account.js';
import { idSchema } from '../../../shared/fields.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../shared/time.js';
import { openThreat, warnIfUnderThreat, warnLater } from '../../contacts/duressWarnings.js';
import { tellOthers } from '../../phones/trust.js';
import { countPinTry } from '../../safetyPin/checks.js';
import { isDuressPin } from '../../safetyPin/hashes.js';

// Lets a last-second Cancel, or the phone's own report with its position, arrive first.
const COUNTDOWN_GRACE_MS = 3 * SECOND_MS;
export const SILENT_AFTER_MS = 2 * MINUTE_MS;
const LOST_AFTER_MS = 7 * DAY_MS;
// Patchy data makes many short silences, and a text for each would teach contacts to ignore them.
const BETWEEN_TEXTS_MS = 15 * MINUTE_MS;

/** The phone that began the SOS is told nothing, since a sound or a text could give its owner away. */
async function tellOtherPhones(tx, { userId: uid, id: sessionId, phoneId }) {
    const hasOthers = Object.keys(tx.current(vaultPath(uid)).phones).length > 1;
    if (phoneId && hasOthers) await tellOthers(tx, { uid, phoneId }, 'sosStarted', { sessionId });
}

/** Makes the link work and alerts every contact. */
export async function raiseSession(tx, draft) {
    const fresh = { status: 'active', endedAt: null, deleteAt: null, linkStopped: false, answers: [] };
    const session = await withPeople(tx, { ...draft, ...fresh });
    tx.set(sessionPath(session), session);
    saveLink(tx, session);
    if (takeTextingTurn(tx, session)) alertContacts(tx, session);
    else await continueLastLink(tx, session);
    watchSession(tx, session);
    await markUnderway(tx, session);
    await tellOtherPhones(tx, session);
}

/** Sends the texts of a session that had to wait for its turn. */
export const turnDue = sessionTask(async (tx, session) => {
    await tx.get(vaultPath(session.userId));
    if (!session.waitsForTurn || dropIfOvertaken(tx, session) || !takeTextingTurn(tx, session)) return;
    if (session.status === 'active') alertContacts(tx, session);
    else textClosing(tx, session, null);
});

/** A phone that is pocketed mid-countdown may be put to sleep before it ends, so it hands the rest to the server. */
export function finishCountdownLater(tx, session) {
    scheduleForSession(tx, session, 'sos.countdownDue', session.startedAt + COUNTDOWN_GRACE_MS);
}

export const countdownDue = sessionTask((tx, session) => session.status === 'countdown' && raiseSession(tx, session));

/** What an active session's silence calls for now: `effect` is "tell", "lose" or null. `nextAt` is the next look. */
function judgeSilence({ lastHeardAt, silenceToldAt = 0 }, now) {
    const lostAt = lastHeardAt + LOST_AFTER_MS;
    if (now >= lostAt) return { effect: 'lose', nextAt: null };
    if (silenceToldAt > lastHeardAt) return { effect: null, nextAt: lostAt };

    const tellAt = Math.max(lastHeardAt + SILENT_AFTER_MS, silenceToldAt + BETWEEN_TEXTS_MS);
    return now >= tellAt ? { effect: 'tell', nextAt: lostAt } : { effect: null, nextAt: tellAt };
}

export function watchSession(tx, session, at = session.lastHeardAt + SILENT_AFTER_MS) {
    scheduleForSession(tx, session, 'sos.silenceDue', at);
}

/** Checks whether the phone has gone silent, and sets its own next timer, so that a routine report need not. */
export const silenceDue = sessionTask(async (tx, session) => {
    if (session.status !== 'active') return;
    const { effect, nextAt } = judgeSilence(session, tx.now);
    if (effect === 'lose') return closeSession(tx, { ...session, status: 'contactLost', endedAt: tx.now });
    if (effect === 'tell') {
        tx.update(sessionPath(session), { silenceToldAt: tx.now });
        if (await takeSilenceTurn(tx, session)) textSilence(tx, session);
    }
    watchSession(tx, session, nextAt);
});

/** A warning's link gets its own copy of where the phone was, since the session may be deleted next. */
async function lastPlaceOf(tx, session) {
    const { status, endedAt, lastHeardAt, batteryPct, lastLat, lastLng, lastAccuracyM, lastFixAt } = session;
    return {
        session: { status, endedAt, lastHeardAt, batteryPct, lastLat, lastLng, lastAccuracyM, lastFixAt },
        trail: await tx.get(trailPath(session)),
    };
}

/** The one way that a session closes. `closed` has its `endedAt`, and the status "ended" or "contactLost". */
export async function closeSession(tx, closed, { underThreat = false } = {}) {
    const told = closed.contacts.length > 0 ? closed : await withPeople(tx, closed);
    const session = { ...told, contacts: told.contacts.map((contact) => ({ ...contact, endState: 'sending' })) };
    tx.set(sessionPath(session), session);
    saveLink(tx, session);
    scheduleDeletion(tx, session);
    for (const type of ['sos.silenceDue', 'sos.ringDue']) tx.unschedule(type, jobKey(session));
    await recountUnderway(tx, session.userId);

    const lastPlace = underThreat && (await lastPlaceOf(tx, session));
    const hadItsTurn = closed.contacts.length > 0 && !closed.waitsForTurn;
    if (hadItsTurn || takeTextingTurn(tx, session)) {
        const warning = underThreat ? openThreat(tx, session.userId, lastPlace) : null;
        textClosing(tx, session, warning);
        warnLater(tx, session.userId, warning, { besides: session.contacts });
    } else {
        // The closing text must wait for its turn, but a duress warning goes at once. It has a limit of its own.
        await warnIfUnderThreat(tx, session.userId, underThreat, lastPlace);
    }
    tx.update(vaultPath(session.userId), { closingSosId: session.id });
}

/** Ends a session from a phone other than the one that began it. */
export const end = {
    schema: z.object({ id: idSchema, pin: safetyPinSchema.optional() }),
    reads: ({ id }, userId) => [sessionPath({ userId, id }), trailPath({ userId, id })],
    async run(tx, { id, pin }, caller) {
        const session = await ownSession(tx, caller.uid, id);
        const refusal = countPinTry(tx, caller, pin);
        if (refusal) return refusal;
        const underThreat = isDuressPin(caller, pin);
        if (!isOpen(session)) return warnIfUnderThreat(tx, caller.uid, underThreat);
        await closeSession(tx, { ...session, status: 'ended', endedAt: tx.now, endedElsewhere: true }, { underThreat });
    },
};
