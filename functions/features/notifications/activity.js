import { z } from 'zod';

import { startOf } from './outageRules.js';
import { EVENT_TYPES } from '../../shared/events/index.js';
import { timeSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';
import { ACTIVITY_KEPT_MS } from '../../shared/retention.js';

const ENTRIES_AT_ONCE = 200;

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
        expiresAt: tx.now + ACTIVITY_KEPT_MS,
    });
}

/** Null if the power cut took no other device. `unwatched` goes too, since it names places and Activity never shows it. */
function outageWithout({ data: { unwatched: _, ...data }, ...entry }, deviceId) {
    const devices = data.devices.filter(({ id }) => id !== deviceId);
    if (devices.length === 0) return null;
    const onlyId = devices.length === 1 ? devices[0].id : null;
    return { ...entry, deviceId: onlyId, data: { ...data, devices, since: startOf(devices) } };
}

/** Takes a removed device out of the entries for power cuts, which it shares with other devices. */
export async function forgetInOutages({ store }, ownerId, deviceId) {
    for (;;) {
        const entries = await store.query(userPath(ownerId, 'activity'), { where: [['type', '==', 'outage']] });
        const writes = entries
            .filter(({ data: entry }) => entry.data.devices.some(({ id }) => id === deviceId))
            .map((seen) => ({ path: seen.path, data: outageWithout(seen.data, deviceId), seen }));
        if (writes.length === 0) return;
        while (writes.length > 0) await store.commit(writes.splice(0, ENTRIES_AT_ONCE));
    }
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
