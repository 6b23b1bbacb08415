/**
 * A key is one fingerprint, card, household PIN or guest PIN on one lock: `{ deviceId, method, credentialId }`. A key
 * holder is somebody whom the owner has named as having one or more of them, on any of the account's locks.
 */
import { z } from 'zod';

import { idSchema, nameSchema } from './fields.js';
import { ACCESS_METHODS } from './locks.js';
import { devicePath } from './paths.js';
import { daysSchema, minuteOfDaySchema } from './weeklyHours.js';

/** The path, under the account, of the one document that lists them. */
export const KEY_HOLDERS_DOCUMENT = ['keyHolders', 'all'];

/** The names for one lock's keys, which family can read too. */
export const keyNamesPath = (lock) => devicePath(lock, 'keyNames', 'all');

export const MAX_KEY_HOLDERS = 50;
export const MAX_KEYS_EACH = 20;
export const LONGEST_WINDOW_MIN = 12 * 60;

export const KEY_NAMES = { fingerprint: 'fingerprint', pin: 'PIN', card: 'card', guestPin: 'guest PIN' };

export const credentialIdSchema = z.union([z.string().min(1).max(64), z.int().min(0).transform(String)]);

export const keySchema = z.object({
    deviceId: idSchema,
    method: z.enum(ACCESS_METHODS),
    credentialId: credentialIdSchema,
});

/** What the owner chooses. Somebody who is `expected` should come in within `windowMin` before `byMin` on `days`. */
export const keyHolderSchema = z.object({
    name: nameSchema,
    tellsArrival: z.boolean().default(false),
    // Null leaves it to the kind of key: see `turnsAwayOff`.
    endsAway: z.boolean().nullable().default(null),
    expected: z
        .object({ days: daysSchema, byMin: minuteOfDaySchema, windowMin: z.int().min(1).max(LONGEST_WINDOW_MIN) })
        .nullable()
        .default(null),
});

export const keyOfPassword = ({ deviceId, id }) => ({ deviceId, method: 'guestPin', credentialId: id });

/** The key that an entry of the access log used, or null if the lock did not say. */
export function keyOfEntry({ deviceId, method, passwordId, credentialId }) {
    const id = method === 'guestPin' ? passwordId : credentialId;
    return id ? { deviceId, method, credentialId: id } : null;
}

export const isSameKey = (one, other) =>
    one.deviceId === other.deviceId && one.method === other.method && one.credentialId === other.credentialId;

export const holdsKey = (holder, key) => Boolean(key) && holder.keys.some((held) => isSameKey(held, key));

/** Unless the owner has chosen for its `holder`, a household key turns Away off and a guest PIN does not. */
export const turnsAwayOff = (holder, { method }) => holder?.endsAway ?? method !== 'guestPin';

export const holderOf = (holders, key) => holders.find((holder) => holdsKey(holder, key));
