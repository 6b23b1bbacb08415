import { z } from 'zod';

import { jobKey } from '../jobKey.js';
import { linkPath } from '../links.js';
import { ownSession, scheduleForSession, senderPath, sessionPath, sessionTask, trailPath } from './records.js';
import { logFailure } from '../../../services/log.js';
import { PROVIDER_LIMIT_MS } from '../../../services/providers.js';
import { Refusal } from '../../../services/refusal.js';
import { safetyPinSchema } from '../../../shared/account.js';
import { idSchema } from '../../../shared/fields.js';
import { SOS_KEPT_MS } from '../../../shared/retention.js';
import { HOUR_MS } from '../../../shared/time.js';
import { withTimeLimit } from '../../../shared/timeLimit.js';
import { checkSafetyPin } from '../../account/safetyPin.js';
import { refuseDuringSos } from '../underway.js';

const RETRY_MS = HOUR_MS;

/** Counts from the server's own time, so that a phone's wrong clock cannot destroy the record. */
export function scheduleDeletion(tx, session, deleteAt = tx.now + SOS_KEPT_MS) {
    tx.update(sessionPath(session), { deleteAt });
    scheduleForSession(tx, session, 'sos.deletionDue', deleteAt);
}

export function scheduleEvidenceDeletion(tx, session, evidenceId, at) {
    const payload = { id: session.id, evidenceId };
    tx.schedule({ type: 'sos.evidenceDue', key: jobKey(session, evidenceId), at, ownerId: session.userId, payload });
}

/** The bytes go first, since the record is the only way to find them. Deleting them twice does no harm. */
async function deleteEvidence(tx, session, { id, storagePath }) {
    try {
        await withTimeLimit(tx.server.mediaStore.delete(storagePath), PROVIDER_LIMIT_MS);
    } catch (error) {
        logFailure('media store')(error);
        return false;
    }
    tx.delete(sessionPath(session, 'evidence', id));
    tx.unschedule('sos.evidenceDue', jobKey(session, id));
    return true;
}

async function deleteSession(tx, session) {
    const evidence = await tx.list(sessionPath(session, 'evidence'));
    const deleted = await Promise.all(evidence.map((item) => deleteEvidence(tx, session, item)));
    if (deleted.includes(false)) {
        scheduleDeletion(tx, session, tx.now + RETRY_MS);
        return false;
    }
    for (const pathOf of [trailPath, sessionPath]) tx.delete(pathOf(session));
    // The phone that began it may never have heard of the end, and must not raise it again when it is next charged.
    if (!session.endedElsewhere) tx.delete(senderPath(session));
    tx.delete(linkPath(session.shareToken));
    tx.unschedule('sos.deletionDue', jobKey(session));
    return true;
}

export const evidenceDue = sessionTask(async (tx, session, { evidenceId }) => {
    const item = await tx.get(sessionPath(session, 'evidence', evidenceId));
    if (!item || (await deleteEvidence(tx, session, item))) return;
    scheduleEvidenceDeletion(tx, session, evidenceId, tx.now + RETRY_MS);
});

/** A lost phone that was heard again has no deletion date any more. */
export const deletionDue = sessionTask((tx, session) => session.deleteAt && deleteSession(tx, session));

/** Takes the PIN, so that whoever holds the phone cannot destroy the evidence against them. */
export const deleteEarly = {
    schema: z.object({ id: idSchema, pin: safetyPinSchema.optional() }),
    async run(tx, { id, pin }, caller) {
        const session = await ownSession(tx, caller.uid, id);
        refuseDuringSos(caller.vault, 'delete your SOS history');
        if (session.endedAt === null) throw new Refusal('sosActive', 'That SOS is still on. End it first.');
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (refusal) return refusal;
        // As a job, so that no byte goes before the PIN's try has been committed.
        scheduleDeletion(tx, session, tx.now);
    },
};
