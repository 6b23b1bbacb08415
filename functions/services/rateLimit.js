import { Refusal } from './refusal.js';
import { keyedHash } from './secrets.js';

/**
 * Opens `subject`'s counter for a limit `{ name, max, windowMs, message }`. Throws when it is used up; otherwise
 * gives a function that counts one use.
 */
export async function checkRateLimit(tx, { name, max, windowMs, message }, subject) {
    const path = `rateLimits/${keyedHash('rateLimit', name, subject)}`;
    const stored = await tx.get(path);
    const { count, expiresAt } = stored?.expiresAt > tx.now ? stored : { count: 0, expiresAt: tx.now + windowMs };
    if (count >= max) {
        throw new Refusal('tooMany', message, { status: 'resource-exhausted', retryInMs: expiresAt - tx.now });
    }
    return () => tx.set(path, { count: count + 1, expiresAt });
}
