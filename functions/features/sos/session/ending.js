import { z } from 'zod';

import { jobKey } from '../jobKey.js';
import { saveLink } from '../links.js';
import { ownSession, sessionPath, trailPath } from './records.js';
import { isOpen } from './reportRules.js';
import { scheduleDeletion } from './retention.js';
import { tellContacts, withPeople } from './telling.js';
import { safetyPinSchema } from '../../../shared/account.js';
import { idSchema } from '../../../shared/fields.js';
import { isDuressPin } from '../../account/pinHashes.js';
import { countPinTry } from '../../account/safetyPin.js';
import { openThreat, standingWarning, warnIfUnderThreat, warnLater } from '../duress.js';
import { withdrawTexts } from '../texts.js';
import { recountUnderway } from '../underway.js';

function closingText(session, contact, anotherActive) {
    if (session.status === 'contactLost') return 'contactLost';
    if (contact.state === 'sent') return anotherActive ? 'endedButAnother' : 'ended';
    return anotherActive ? 'pastButAnother' : 'past';
}

/** The new link gets its own copy of where the phone was, since the session may be deleted next. */
async function warningOf(tx, session) {
    const { status, endedAt, lastHeardAt, batteryPct, lastLat, lastLng, lastAccuracyM, lastFixAt } = session;
    return openThreat(tx, session.userId, {
        session: { status, endedAt, lastHeardAt, batteryPct, lastLat, lastLng, lastAccuracyM, lastFixAt },
        trail: await tx.get(trailPath(session)),
    });
}

/** The one way that a session closes. `closed` has its `endedAt`, and the status "ended" or "contactLost". */
export async function closeSession(tx, closed, { underThreat = false } = {}) {
    const session = closed.contacts.length > 0 ? closed : await withPeople(tx, closed);
    tx.set(sessionPath(session), session);
    saveLink(tx, session);
    scheduleDeletion(tx, session);
    tx.unschedule('sos.silenceDue', jobKey(session));
    const anotherActive = (await recountUnderway(tx, session.userId)).length > 0;

    withdrawTexts(tx, session, 'alert');
    withdrawTexts(tx, session, 'silence');
    const warning = underThreat ? await warningOf(tx, session) : null;
    const standing = standingWarning(tx, session.userId, 'ended an SOS');
    for (const contact of session.contacts) {
        const kind = closingText(session, contact, anotherActive);
        tellContacts(tx, session, kind, {
            contacts: [contact],
            warning: warning ?? (kind === 'ended' ? standing : null),
        });
    }
    warnLater(tx, warning, { besides: session.contacts });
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
