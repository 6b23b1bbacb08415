import { z } from 'zod';

import {
    acceptsPin,
    hashesForPhone,
    hashSafetyPin,
    isDuressPin,
    pinSalt,
    withChangedPin,
    withDuressPin,
} from './pinHashes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { safetyPinSchema } from '../../shared/account.js';
import { userPath } from '../../shared/paths.js';
import { afterWrongPin, NO_WRONG_PINS, PIN_REFUSALS } from '../../shared/wrongPins.js';
import { cancelPinResets } from '../phones/records.js';
import { distrustOthers, trustPhone } from '../phones/trust.js';
import { warnIfUnderThreat } from '../sos/duress.js';
import { refuseDuringSos } from '../sos/underway.js';

/**
 * Null when `pin` is the safety PIN or a duress PIN, or the account has none. Otherwise a Refusal to return, so that
 * the try is counted. Use `checkSafetyPin` unless the action warns the contacts of duress itself.
 */
export function countPinTry(tx, { uid, trusted, vault }, pin) {
    if (!vault.safetyPinHash) return null;
    if (!pin) return new Refusal('pinNeeded', 'Enter your safety PIN.');

    const refuse = (reason, status, { waitUntil }) =>
        new Refusal(reason, PIN_REFUSALS[reason], { status, retryInMs: waitUntil - tx.now });
    // Untrusted phones share one count, which signing in again does not clear and which locks no trusted phone.
    const counter = trusted ? 'wrongPins' : 'untrustedWrongPins';
    const tries = vault[counter] ?? NO_WRONG_PINS;
    if (tries.waitUntil > tx.now) return refuse('pinLocked', 'resource-exhausted', tries);

    const right = acceptsPin({ uid, vault }, pin);
    const wrongPins = right ? NO_WRONG_PINS : afterWrongPin(tries, tx.now);
    tx.update(vaultPath(uid), { [counter]: wrongPins });
    if (right) cancelPinResets(tx, uid);
    // Otherwise a right guess, which changes nothing, would slip past the wait among many sent at once.
    tx.serialiseOn(vaultPath(uid));
    return right ? null : refuse('wrongPin', 'permission-denied', wrongPins);
}

/** As `countPinTry`, and a duress PIN silently warns the contacts. `about` is for their link. */
export async function checkSafetyPin(tx, caller, pin, about) {
    const refusal = countPinTry(tx, caller, pin);
    if (!refusal && caller.vault.safetyPinHash)
        await warnIfUnderThreat(tx, caller.uid, isDuressPin(caller, pin), about);
    return refusal;
}

export const withSalt = (uid) => ({ salt: pinSalt(uid) });

export function refuseWithoutPin(vault) {
    if (!vault.safetyPinHash) throw new Refusal('noSafetyPin', 'Set your safety PIN first.');
}

/** `safetyPinId` changes with either PIN, so that a phone can tell when its own copy is out of date. */
export async function saveSafetyPins(tx, uid, pins) {
    const safetyPinId = newId();
    await tx.get(userPath(uid));
    tx.update(userPath(uid), { hasSafetyPin: true, safetyPinId });
    return { safetyPinId, hashes: hashesForPhone(uid, tx.update(vaultPath(uid), pins)) };
}

export const setSafetyPin = {
    schema: z.object({ pin: safetyPinSchema, oldPin: safetyPinSchema.optional() }),
    unstored: withSalt,
    async run(tx, { pin, oldPin }, caller) {
        const { uid, vault } = caller;
        refuseDuringSos(vault, 'change your safety PIN');
        const refusal = await checkSafetyPin(tx, caller, oldPin);
        if (!vault.safetyPinHash) await distrustOthers(tx, caller);
        return (
            refusal ??
            saveSafetyPins(tx, uid, withChangedPin(vault, hashSafetyPin(uid, oldPin), hashSafetyPin(uid, pin)))
        );
    },
};

/** A null `duressPin` removes it. The answer is the same whether or not there was one. */
export const setDuressPin = {
    schema: z
        .object({ pin: safetyPinSchema, duressPin: safetyPinSchema.nullable() })
        .refine(({ pin, duressPin }) => pin !== duressPin, 'Choose different digits from your safety PIN.'),
    unstored: withSalt,
    async run(tx, { pin, duressPin }, caller) {
        const { uid, vault } = caller;
        refuseDuringSos(vault, 'change a PIN');
        refuseWithoutPin(vault);
        const refusal = await checkSafetyPin(tx, caller, pin);
        const chosen = duressPin && hashSafetyPin(uid, duressPin);
        return refusal ?? saveSafetyPins(tx, uid, withDuressPin(vault, hashSafetyPin(uid, pin), chosen));
    },
};

/** A finger can be forced onto the sensor, and gives no way to signal it. */
export const setEndsByPinOnly = {
    schema: z.object({ pin: safetyPinSchema, endsByPinOnly: z.boolean() }),
    async run(tx, { pin, endsByPinOnly }, caller) {
        refuseDuringSos(caller.vault, 'change how it is ended');
        refuseWithoutPin(caller.vault);
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (!refusal) tx.update(userPath(caller.uid), { endsByPinOnly });
        return refusal;
    },
};

/** For a phone that does not hold the PIN yet. It is also how a new phone comes to be trusted. */
export const confirmSafetyPin = {
    schema: z.object({ pin: safetyPinSchema }),
    evenUntrusted: true,
    unstored: withSalt,
    async run(tx, { pin }, caller) {
        const { safetyPinId = null } = await tx.get(userPath(caller.uid));
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (!refusal && !caller.trusted) await trustPhone(tx, caller);
        return refusal ?? { safetyPinId, hashes: hashesForPhone(caller.uid, caller.vault) };
    },
};
