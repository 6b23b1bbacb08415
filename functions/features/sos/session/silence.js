import { textSilence } from './contactTexts.js';
import { closeSession } from './ending.js';
import { scheduleForSession, sessionPath, sessionTask } from './records.js';
import { judgeSilence, SILENT_AFTER_MS } from './silenceRules.js';

export function watchSession(tx, session, at = session.lastHeardAt + SILENT_AFTER_MS) {
    scheduleForSession(tx, session, 'sos.silenceDue', at);
}

/** The timer moves itself on when it fires, so that a routine report writes no deadline. */
export const silenceDue = sessionTask(async (tx, session) => {
    if (session.status !== 'active') return;
    const { effect, nextAt } = judgeSilence(session, tx.now);
    if (effect === 'lose') return closeSession(tx, { ...session, status: 'contactLost', endedAt: tx.now });
    if (effect === 'tell') {
        tx.update(sessionPath(session), { silenceToldAt: tx.now });
        textSilence(tx, session);
    }
    watchSession(tx, session, nextAt);
});
