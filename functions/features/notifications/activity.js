import { createHash } from 'node:crypto';

import { z } from 'zod';

import { EVENT_TYPES } from '../../shared/events/index.js';
import { timeSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';
import { ACTIVITY_KEPT_MS } from '../../shared/retention.js';
import { MINUTE_MS } from '../../shared/time.js';

/**
 * Every account shares the index of `expiresAt`, where one run of rising times takes only 500 writes a second. So each
 * expires from 0 to 255 minutes early, and the entries of a city's power cut cannot hold up an alarm's.
 */
export const earlyByMs = (ownerId) => createHash('sha256').update(ownerId).digest().readUInt8() * MINUTE_MS;

/**
 * Writes `users/{ownerId}/activity/{id}`, which is an event with its `id`, `level` and `expiresAt`. The app words it.
 * It is `hiddenFrom` the people whose In-app toggle was off.
 * An entry from format 1 has a finished `title` and `body` in place of `type`, `device` and `data`.
 */
export function saveEntry(tx, ownerId, id, event) {
    const { level } = EVENT_TYPES[event.type];
    tx.set(userPath(ownerId, 'activity', id), {
        hiddenFrom: [],
        ...event,
        id,
        level,
        expiresAt: tx.now + ACTIVITY_KEPT_MS - earlyByMs(ownerId),
    });
}

/** `upTo` is the time of the newest entry that was shown, so that one which arrives meanwhile stays unread. */
export const markRead = {
    schema: z.object({ upTo: timeSchema }),
    repeatable: true,
    async run(tx, { upTo }, { uid }) {
        const { activityReadAt = 0 } = await tx.get(userPath(uid));
        tx.update(userPath(uid), { activityReadAt: Math.max(activityReadAt, Math.min(upTo, tx.now)) });
    },
};
