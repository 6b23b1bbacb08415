import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';

import { settings } from './settings.js';

export const newId = () => randomUUID().replaceAll('-', '');

/** Codes and PINs are too short for a plain hash. `purpose` keeps one kind of hash from standing in for another. */
export function keyedHash(purpose, ...parts) {
    return createHmac('sha256', settings().MAIGADI_KEY)
        .update(JSON.stringify([purpose, ...parts]))
        .digest('hex');
}

export const sameHash = (one, other) => timingSafeEqual(Buffer.from(one), Buffer.from(other));
