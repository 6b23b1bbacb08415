import { z } from 'zod';

import { jobKey, ownSession, scheduleForSession, sessionPath, sessionTask, trailPath } from './records.js';
import { logFailure } from '../../../services/log.js';
import { PROVIDER_LIMIT_MS } from '../../../services/providers.js';
import { Refusal } from '../../../services/refusal.js';
import { safetyPinSchema } from '../../../shared/account.js';
import { idSchema } from '../../../shared/fields.js';
import { SOS_KEPT_MS } from '../../../shared/retention.js';
import { HOUR_MS } from '../../../shared/time.js';
import { withTimeLimit } from '../../../shared/timeLimit.js';
import { linkPath } from '../../contacts/links.js';
import { refuseDuringSos } from '../../contacts/refusals.js';
import { checkSafetyPin } from '../../safetyPin/checks.js';

export const EVIDENCE_TASK = 'sos.evidenceDue';

const RETRY_MS = HOUR_MS;

/** Counts from the server's own time, so that a phone's wrong clock cannot destroy the record. */
export function scheduleDeletion(tx, session, deleteAt = tx.now + SOS_KEPT_MS) {
    tx.update(sessionPath(session), { deleteAt });
    scheduleForSession(tx, session, 'sos.deletionDue', deleteAt);
}

/** The job names the bytes itself, so that it can find them after the record has gone. */
export function scheduleEvidenceDeletion(tx, { ownerId, sessionId, id, storagePath }, at) {
    const key = jobKey({ userId: ownerId, id: sessionId }, id);
    tx.schedule({ type: EVIDENCE_TASK, key, at, ownerId, payload: { item: { ownerId, sessionId, id, storagePath } } });
}

async function deleteBytes({ mediaStore }, storagePath) {
    try {
        await withTimeLimit(mediaStore.delete(storagePath), PROVIDER_LIMIT_MS);
        return true;
    } catch (error) {
        logFailure('media store')(error);
        return false;
    }
}

/** An upload that is under way may land afterwards, so the bytes are deleted once more after the record has gone. */
async function deleteEvidence(tx, item) {
    const path = sessionPath({ userId: item.ownerId, id: item.sessionId }, 'evidence', item.id);
    const [record, deleted] = await Promise.all([tx.get(path), deleteBytes(tx.server, item.storagePath)]);
    if (deleted) tx.delete(path);
    if (record || !deleted) scheduleEvidenceDeletion(tx, item, tx.now + RETRY_MS);
    return deleted;
}

/** Its sender stays, so that neither a report that was held up nor a phone that missed the end can raise it again. */
async function deleteSession(tx, session) {
    const evidence = await tx.list(sessionPath(session, 'evidence'));
    const deleted = await Promise.all(evidence.map((item) => deleteEvidence(tx, item)));
    if (deleted.includes(false)) {
        scheduleDeletion(tx, session, tx.now + RETRY_MS);
        return false;
    }
    for (const pathOf of [trailPath, sessionPath]) tx.delete(pathOf(session));
    tx.delete(linkPath(session.shareToken));
    tx.unschedule('sos.deletionDue', jobKey(session));
    return true;
}

export const evidenceDue = (tx, { item }) => deleteEvidence(tx, item);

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
