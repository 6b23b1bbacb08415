import { z } from 'zod';

import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { keyedHash, newId, sameHash } from '../../services/secrets.js';
import { safetyPinSchema } from '../../shared/account.js';
import { userPath } from '../../shared/paths.js';
import { afterWrongPin, NO_WRONG_PINS, PIN_REFUSALS } from '../../shared/wrongPins.js';
import { refuseDuringSos } from '../sos/underway.js';

const hashPin = (uid, pin) => keyedHash('safetyPin', uid, pin);

/** Null when `pin` is right or the account has none. Otherwise a Refusal to return, so that the try is counted. */
export function checkSafetyPin(tx, { uid, vault }, pin) {
    if (!vault.safetyPinHash) return null;
    if (!pin) return new Refusal('pinNeeded', 'Enter your safety PIN.');

    const refuse = (reason, status, { waitUntil }) =>
        new Refusal(reason, PIN_REFUSALS[reason], { status, retryInMs: waitUntil - tx.now });
    const tries = vault.wrongPins ?? NO_WRONG_PINS;
    if (tries.waitUntil > tx.now) return refuse('pinLocked', 'resource-exhausted', tries);

    const right = sameHash(vault.safetyPinHash, hashPin(uid, pin));
    const wrongPins = right ? NO_WRONG_PINS : afterWrongPin(tries, tx.now);
    tx.update(vaultPath(uid), { wrongPins });
    // Otherwise a right guess, which changes nothing, would slip past the wait among many sent at once.
    tx.serialiseOn(vaultPath(uid));
    return right ? null : refuse('wrongPin', 'permission-denied', wrongPins);
}

/** `safetyPinId` changes with the PIN, so that a phone can tell when its own copy is out of date. */
export const setSafetyPin = {
    schema: z.object({ pin: safetyPinSchema, oldPin: safetyPinSchema.optional() }),
    async run(tx, { pin, oldPin }, caller) {
        refuseDuringSos(caller.vault, 'change your safety PIN');
        const refusal = checkSafetyPin(tx, caller, oldPin);
        if (refusal) return refusal;

        const safetyPinId = newId();
        await tx.get(userPath(caller.uid));
        tx.update(userPath(caller.uid), { hasSafetyPin: true, safetyPinId });
        tx.update(vaultPath(caller.uid), { safetyPinHash: hashPin(caller.uid, pin) });
        return { safetyPinId };
    },
};

/** For a phone that does not hold the PIN yet. */
export const confirmSafetyPin = {
    schema: z.object({ pin: safetyPinSchema }),
    async run(tx, { pin }, caller) {
        const { safetyPinId = null } = await tx.get(userPath(caller.uid));
        return checkSafetyPin(tx, caller, pin) ?? { safetyPinId };
    },
};
