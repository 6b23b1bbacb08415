import { z } from 'zod';

import { closeSession, finishCountdownLater, raiseSession, watchSession } from './lifecycle.js';
import { ownSession, recountUnderway, saveLink, senderPath, sessionPath, trailPath } from './records.js';
import { applyReport, blankSession, byServerClock } from './reportRules.js';
import { scheduleDeletion, scheduleEvidenceDeletion } from './retention.js';
import { Refusal } from '../../../services/refusal.js';
import { keyedHash, sameHash } from '../../../services/secrets.js';
import { clamp } from '../../../shared/clamp.js';
import { namesByDeed } from '../../../shared/contacts.js';
import { idSchema, timeSchema } from '../../../shared/fields.js';
import { userPath } from '../../../shared/paths.js';
import { SOS_KEPT_MS } from '../../../shared/retention.js';
import {
    EVIDENCE_FORMATS,
    extendTrail,
    belongsToTrail,
    packTrail,
    sosReportSchema,
    unpackTrail,
} from '../../../shared/sos.js';
import { warnIfUnderThreat } from '../../contacts/duressWarnings.js';
import { linkPath } from '../../contacts/links.js';
import { refuseWithoutContacts } from '../../contacts/refusals.js';
import { isDuressSeal } from '../../safetyPin/hashes.js';

const MAX_TRAIL_POINTS = 720;

const EFFECTS = {
    countdown: finishCountdownLater,
    active: raiseSession,
    ended: closeSession,
    cancelled: (tx, session) => scheduleDeletion(tx, session),
    heardAgain: (tx, session) => watchSession(tx, session),
};

/**
 * Finds or begins the session that a report is about, or gives null if it has been deleted. The `senderKey` proves that
 * the report is from the phone that began it, even if that phone has had to sign in again since.
 */
async function sessionFor(tx, { id, shareToken, senderKey, status }, { uid, vault }) {
    const ids = { userId: uid, id };
    const keyHash = keyedHash('sosSender', senderKey);
    const [stored, sender] = await Promise.all([tx.get(sessionPath(ids)), tx.get(senderPath(ids))]);
    if (stored && sameHash(sender.keyHash, keyHash)) return stored.deletion ? null : stored;
    if (stored) throw new Refusal('otherPhone', 'Another phone began this SOS. End it with your safety PIN.');
    if (sender) return null;
    if (await tx.get(linkPath(shareToken))) throw new Refusal('tokenTaken', 'That link belongs to another SOS.');
    if (status !== 'cancelled') refuseWithoutContacts(vault, 'An SOS');
    tx.set(senderPath(ids), { keyHash });
    return blankSession({ ...ids, shareToken });
}

async function addToTrail(tx, session, fixes) {
    const onTheWay = fixes.filter((fix) => belongsToTrail(session, fix));
    if (onTheWay.length === 0) return;
    const trail = unpackTrail((await tx.get(trailPath(session)))?.points);
    tx.set(trailPath(session), { id: 'route', points: packTrail(extendTrail(trail, onTheWay, MAX_TRAIL_POINTS)) });
}

/** True only for the first report that carries a `seal`, which shows which PIN was typed to end the session. */
function takeSeal(tx, { id, seal }, { uid }) {
    const path = senderPath({ userId: uid, id });
    if (!seal || tx.current(path).sealRead) return false;
    tx.update(path, { sealRead: true });
    return true;
}

/**
 * Updates a running SOS whose phone has changed or become trusted. Only a trusted phone's SOS shows the vehicles on its
 * link and blocks changes to the contacts.
 */
async function followTrust(tx, session) {
    await recountUnderway(tx, session.userId);
    saveLink(tx, session);
}

/** The phone states its whole session each time, so any number of retries gives one session and one text each. */
export const report = {
    schema: sosReportSchema,
    repeatable: true,
    evenUntrusted: true,

    reads({ id, shareToken, opened }, userId) {
        const always = [sessionPath, senderPath, trailPath].map((pathOf) => pathOf({ userId, id }));
        return opened ? always : [...always, userPath(userId), linkPath(shareToken)];
    },

    async run(tx, input, caller) {
        const session = await sessionFor(tx, input, caller);
        tx.resumeFrom(senderPath({ userId: caller.uid, id: input.id }));
        const hasNewSeal = takeSeal(tx, input, caller);
        const underThreat = hasNewSeal && isDuressSeal(caller.vault, input.id, input.seal);
        // Another phone may have ended it first, and the contacts must still hear of a threat. Both PINs take this path,
        // so that its other effects cannot tell them apart.
        if (hasNewSeal && (!session || session.status === 'ended'))
            await warnIfUnderThreat(tx, caller.uid, underThreat);
        if (!session) return { status: 'ended', texts: {} };

        const sender = { phoneId: caller.phoneId, untrusted: !caller.trusted, discreet: input.discreet };
        const { state, fixes, effect } = applyReport({ ...session, ...sender }, input, tx.now);
        tx.set(sessionPath(state), state);
        await addToTrail(tx, state, fixes);
        const staysActive = session.status === 'active' && state.status === 'active';
        const hasNewSender = state.phoneId !== session.phoneId || state.untrusted !== session.untrusted;
        if (staysActive && hasNewSender) await followTrust(tx, state);
        if (effect) await EFFECTS[effect](tx, state, { underThreat });

        const { status, contacts, answers } = tx.current(sessionPath(state));
        const texts = Object.fromEntries(contacts.map((contact) => [contact.id, contact.state]));
        return { status, texts, ...(answers?.length > 0 && { answers: namesByDeed(answers) }) };
    },
};

/** Called before an upload and again after it, so that the store never holds bytes that no record would delete. */
export const recordEvidence = {
    schema: z.object({
        id: idSchema,
        sessionId: idSchema,
        type: z.enum(['photo', 'audio']),
        format: z.enum(Object.keys(EVIDENCE_FORMATS)),
        createdAt: timeSchema,
        durationSec: z.int().min(0).nullable().catch(null),
        uploaded: z.boolean(),
    }),
    repeatable: true,
    evenUntrusted: true,

    async run(tx, { uploaded, ...item }, { uid }) {
        const path = sessionPath({ userId: uid, id: item.sessionId }, 'evidence', item.id);
        const [session, stored] = await Promise.all([ownSession(tx, uid, item.sessionId), tx.get(path)]);
        if (!tx.server.mediaStore) throw new Refusal('notSetUp', 'Evidence storage is not set up.');

        if (!stored) {
            const takenAt = byServerClock(item.createdAt, session.phoneClock, tx.now);
            const createdAt = clamp(takenAt, session.startedAt, tx.now);
            const storagePath = `evidence/${uid}/${session.id}/${item.id}.${item.format}`;
            // It is counted from the server's own time, so that a phone's wrong clock cannot destroy evidence.
            const deleteAt = tx.now + SOS_KEPT_MS;
            const record = tx.set(path, { ...item, ownerId: uid, createdAt, storagePath, deleteAt, uploaded });
            scheduleEvidenceDeletion(tx, record, deleteAt);
            // Otherwise a deletion of the session that has already listed its evidence would miss this.
            tx.serialiseOn(sessionPath(session));
        }
        if (uploaded) tx.update(path, { uploaded });
        return { storagePath: tx.current(path).storagePath };
    },
};
