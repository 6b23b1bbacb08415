import { z } from 'zod';

import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { keyedHash, sameHash } from '../../services/secrets.js';
import { safetyPinSchema } from '../../shared/account.js';
import { userPath } from '../../shared/paths.js';
import { afterWrongPin, NO_WRONG_PINS } from '../../shared/wrongPins.js';

const hashPin = (uid, pin) => keyedHash('safetyPin', uid, pin);

/** Null when `pin` is right or the account has none. Otherwise a Refusal to return, so that the try is counted. */
export function checkSafetyPin(tx, { uid, vault }, pin) {
    if (!vault.safetyPinHash) return null;
    if (!pin) return new Refusal('pinNeeded', 'Enter your safety PIN.');

    const tries = vault.wrongPins ?? NO_WRONG_PINS;
    if (tries.waitUntil > tx.now) {
        const retryInMs = tries.waitUntil - tx.now;
        return new Refusal('pinLocked', 'Too many wrong PINs.', { status: 'resource-exhausted', retryInMs });
    }
    const right = sameHash(vault.safetyPinHash, hashPin(uid, pin));
    tx.update(vaultPath(uid), { wrongPins: right ? NO_WRONG_PINS : afterWrongPin(tries, tx.now) });
    return right ? null : new Refusal('wrongPin', 'Wrong PIN.', { status: 'permission-denied' });
}

export const setSafetyPin = {
    schema: z.object({ pin: safetyPinSchema, oldPin: safetyPinSchema.optional() }),
    async run(tx, { pin, oldPin }, caller) {
        const refusal = checkSafetyPin(tx, caller, oldPin);
        if (refusal) return refusal;
        await tx.get(userPath(caller.uid));
        tx.update(userPath(caller.uid), { hasSafetyPin: true });
        tx.update(vaultPath(caller.uid), { safetyPinHash: hashPin(caller.uid, pin) });
    },
};
