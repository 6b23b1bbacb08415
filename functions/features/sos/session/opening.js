import { saveLink } from '../links.js';
import { textAlert, withPeople } from './contactTexts.js';
import { scheduleForSession, sessionPath, sessionTask } from './records.js';
import { watchSession } from './silence.js';
import { SECOND_MS } from '../../../shared/time.js';
import { markUnderway } from '../underway.js';

// Lets a last-second Cancel, or the phone's own report with its position, arrive first.
const COUNTDOWN_GRACE_MS = 3 * SECOND_MS;

/** Makes the link work and alerts every contact. */
export async function raiseSession(tx, draft) {
    const session = await withPeople(tx, { ...draft, status: 'active', endedAt: null, deleteAt: null });
    tx.set(sessionPath(session), session);
    saveLink(tx, session);
    textAlert(tx, session);
    watchSession(tx, session);
    await markUnderway(tx, session);
}

/** A phone that is pocketed mid-countdown may be put to sleep before it ends, so it hands the rest to the server. */
export function finishCountdownLater(tx, session) {
    scheduleForSession(tx, session, 'sos.countdownDue', session.startedAt + COUNTDOWN_GRACE_MS);
}

export const countdownDue = sessionTask((tx, session) => session.status === 'countdown' && raiseSession(tx, session));
