import { z } from 'zod';

import { ownSession, sessionPath } from './records.js';
import { byServerClock } from './reportRules.js';
import { scheduleEvidenceDeletion } from './retention.js';
import { Refusal } from '../../../services/refusal.js';
import { clamp } from '../../../shared/clamp.js';
import { idSchema, timeSchema } from '../../../shared/fields.js';
import { SOS_KEPT_MS } from '../../../shared/retention.js';
import { EVIDENCE_FORMATS } from '../../../shared/sos.js';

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
            // By the server's own time, so that a phone's wrong clock cannot destroy evidence.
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
