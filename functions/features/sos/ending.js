import { z } from 'zod';

import { saveLink } from './links.js';
import { withPeople } from './people.js';
import { jobKey, ownSession, sessionPath } from './records.js';
import { isOpen } from './reportRules.js';
import { scheduleDeletion } from './retention.js';
import { textContacts, withdrawTexts } from './texts.js';
import { markUnderway } from './underway.js';
import { vaultPath } from '../../services/privatePaths.js';
import { safetyPinSchema } from '../../shared/account.js';
import { idSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';
import { checkSafetyPin } from '../account/safetyPin.js';

function closingText(session, contact, anotherActive) {
    if (session.status === 'contactLost') return 'contactLost';
    if (anotherActive) return 'endedButAnother';
    return contact.state === 'sent' ? 'ended' : 'past';
}

/** The one way that a session closes. `closed` has its `endedAt`, and the status "ended" or "contactLost". */
export async function closeSession(tx, closed) {
    const session = closed.contacts.length > 0 ? closed : await withPeople(tx, closed);
    tx.set(sessionPath(session), session);
    saveLink(tx, session);
    scheduleDeletion(tx, session);
    tx.unschedule('sos.silenceDue', jobKey(session));

    // The vault is read first, so that a session raised after the query below makes this run again.
    await tx.get(vaultPath(session.userId));
    const active = await tx.list(userPath(session.userId, 'sosSessions'), { where: [['status', '==', 'active']] });
    const another = active.find(({ id }) => id !== session.id);
    await markUnderway(tx, session.userId, another?.id ?? null);

    withdrawTexts(tx, session, 'alert');
    withdrawTexts(tx, session, 'silence');
    for (const contact of session.contacts)
        textContacts(tx, session, closingText(session, contact, another), [contact]);
}

/** Ends a session from a phone other than the one that began it. */
export const end = {
    schema: z.object({ id: idSchema, pin: safetyPinSchema.optional() }),
    async run(tx, { id, pin }, caller) {
        const session = await ownSession(tx, caller.uid, id);
        const refusal = checkSafetyPin(tx, caller, pin);
        if (refusal) return refusal;
        if (!isOpen(session)) return;
        await closeSession(tx, { ...session, status: 'ended', endedAt: tx.now, endedElsewhere: true });
    },
};
