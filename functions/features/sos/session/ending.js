import { z } from 'zod';

import { jobKey } from '../jobKey.js';
import { saveLink } from '../links.js';
import { textClosing, withPeople } from './contactTexts.js';
import { ownSession, sessionPath, trailPath } from './records.js';
import { isOpen } from './reportRules.js';
import { scheduleDeletion } from './retention.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { safetyPinSchema } from '../../../shared/account.js';
import { idSchema } from '../../../shared/fields.js';
import { isDuressPin } from '../../account/pinHashes.js';
import { countPinTry } from '../../account/safetyPin.js';
import { openThreat, warnIfUnderThreat, warnLater } from '../duress.js';
import { recountUnderway } from '../underway.js';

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
    const told = closed.contacts.length > 0 ? closed : await withPeople(tx, closed);
    const session = { ...told, contacts: told.contacts.map((contact) => ({ ...contact, endState: 'sending' })) };
    tx.set(sessionPath(session), session);
    saveLink(tx, session);
    scheduleDeletion(tx, session);
    tx.unschedule('sos.silenceDue', jobKey(session));
    await recountUnderway(tx, session.userId);

    const warning = underThreat ? await warningOf(tx, session) : null;
    textClosing(tx, session, warning);
    warnLater(tx, session.userId, warning, { besides: session.contacts });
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
