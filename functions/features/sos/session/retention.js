import { z } from 'zod';

import { jobKey, ownSession, scheduleForSession, sessionPath, sessionTask, trailPath } from './records.js';
import { logFailure } from '../../../services/log.js';
import { PROVIDER_LIMIT_MS } from '../../../services/providers.js';
import { Refusal } from '../../../services/refusal.js';
import { safetyPinSchema } from '../../../shared/account.js';
import { idSchema } from '../../../shared/fields.js';
import { userPath } from '../../../shared/paths.js';
import { EVIDENCE_HELD_MS, evidenceHeldUntil, SOS_KEPT_MS } from '../../../shared/retention.js';
import { HOUR_MS, lagosMoment } from '../../../shared/time.js';
import { withTimeLimit } from '../../../shared/timeLimit.js';
import { linkPath } from '../../contacts/links.js';
import { refuseDuringSos } from '../../contacts/refusals.js';
import { checkSafetyPin } from '../../safetyPin/checks.js';

export const EVIDENCE_TASK = 'sos.evidenceDue';

const RETRY_MS = HOUR_MS;
// A day's SOS has about 8,600 items, and deleting each takes two writes.
const ITEMS_AT_ONCE = 100;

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

function stopLinkOf(tx, session) {
    tx.delete(linkPath(session.shareToken));
    tx.update(sessionPath(session), { linkStopped: true });
}

/** Erases at once all that needs no media store, and leaves the rest to a job `at` that time. */
function beginDeletion(tx, session, { deletion = 'underway', at = tx.now } = {}) {
    stopLinkOf(tx, session);
    tx.delete(trailPath(session));
    tx.update(sessionPath(session), { deletion, lastLat: null, lastLng: null, lastAccuracyM: null, lastFixAt: null });
    scheduleDeletion(tx, session, at);
}

/**
 * Deletes a session's evidence a page at a time, and then the session. The record of which phone sent it is kept, so
 * that a delayed report, or a phone that missed the end, cannot raise it again.
 */
async function deleteSession(tx, session) {
    const evidence = await tx.list(sessionPath(session, 'evidence'), { limit: ITEMS_AT_ONCE });
    const deleted = await Promise.all(evidence.map((item) => deleteEvidence(tx, item)));
    if (evidence.length < ITEMS_AT_ONCE && !deleted.includes(false)) {
        for (const path of [trailPath(session), sessionPath(session), linkPath(session.shareToken)]) tx.delete(path);
    } else if (deleted.includes(true)) {
        beginDeletion(tx, session);
    } else {
        beginDeletion(tx, session, { deletion: 'stalled', at: tx.now + RETRY_MS });
    }
}

export const evidenceDue = (tx, { item }) => deleteEvidence(tx, item);

/** Does nothing if a lost phone has been heard again, since that reopens the session and clears its `deleteAt`. */
export const deletionDue = sessionTask((tx, session) => session.deleteAt && deleteSession(tx, session));

/** A Refusal to return if any of these sessions has evidence that is still held, and otherwise null. */
async function holdOn(tx, sessions, what) {
    async function heldUntil(session) {
        // One that is still on has no deletion date yet, and will be held for at least as long from now.
        const until = session.deleteAt ? evidenceHeldUntil(session) : tx.now + EVIDENCE_HELD_MS;
        const isHeld = until > tx.now && (await tx.list(sessionPath(session, 'evidence'), { limit: 1 })).length > 0;
        return isHeld ? until : 0;
    }
    const until = Math.max(0, ...(await Promise.all(sessions.map(heldUntil))));
    if (!until) return null;
    const rule = 'Nobody can erase photos and audio in the first 24 hours after an SOS ends';
    return new Refusal('evidenceHeld', `${rule}, so you cannot delete ${what} before ${lagosMoment(until, tx.now)}.`);
}

/** Deleting the account would delete its evidence too, so the same hold applies. */
export async function checkEvidenceHold(tx, uid) {
    const sessionsWhere = (filter) => tx.list(userPath(uid, 'sosSessions'), { where: [filter] });
    const found = await Promise.all([
        sessionsWhere(['status', '==', 'active']),
        sessionsWhere(['deleteAt', '>', tx.now + SOS_KEPT_MS - EVIDENCE_HELD_MS]),
    ]);
    return holdOn(tx, found.flat(), 'your account');
}

/** Makes an action of `change(tx, session)`. It takes the PIN, so that whoever holds the phone cannot cover their tracks. */
const onPastSos = (deed, change) => ({
    schema: z.object({ id: idSchema, pin: safetyPinSchema.optional() }),
    async run(tx, { id, pin }, caller) {
        const session = await ownSession(tx, caller.uid, id);
        refuseDuringSos(caller.vault, deed);
        if (session.endedAt === null) throw new Refusal('sosActive', 'That SOS is still on. End it first.');
        return (await checkSafetyPin(tx, caller, pin)) ?? change(tx, session);
    },
});

export const stopLink = onPastSos('stop a link', stopLinkOf);

/**
 * Deletes a past SOS, unless its evidence is still held. That refusal is returned and not thrown, so that the warning
 * which a duress PIN has queued is still committed.
 */
export const deleteEarly = onPastSos(
    'delete your SOS history',
    async (tx, session) => (await holdOn(tx, [session], 'this one')) ?? beginDeletion(tx, session),
);
