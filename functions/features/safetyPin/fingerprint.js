/**
 * Lowering a mode takes the safety PIN or a fingerprint. The server cannot see a finger, so a phone that has given the
 * PIN keeps a random key which its keychain releases only to a fingerprint, and sends that key as the proof.
 *
 * `vaults/{uid}/fingerprintKeys/{phoneId}` is `{ hash, safetyPinId }`. A change of PIN voids it.
 */
import { z } from 'zod';

import { checkSafetyPin, refuseWithoutPin } from './checks.js';
import { vaultPath } from '../../services/privatePaths.js';
import { keyedHash, sameHash } from '../../services/secrets.js';
import { safetyPinSchema } from '../../shared/account.js';
import { userPath } from '../../shared/paths.js';
import { refuseDuringSos } from '../contacts/refusals.js';

const keySchema = z.string().regex(/^[\w-]{32,128}$/);

export const PROOF_FIELDS = { pin: safetyPinSchema.optional(), fingerprintKey: keySchema.optional() };

const keyPath = ({ uid, phoneId }) => vaultPath(uid, 'fingerprintKeys', phoneId);

const hashOf = ({ uid, phoneId }, key) => keyedHash('fingerprintKey', uid, phoneId, key);

async function acceptsFingerprint(tx, caller, key) {
    const [stored, user] = await Promise.all([tx.get(keyPath(caller)), tx.get(userPath(caller.uid))]);
    // A robber can force a finger onto the sensor, and unlike a duress PIN, a fingerprint cannot warn the contacts.
    if (!stored || user.endsByPinOnly || caller.vault.activeSosId) return false;
    return stored.safetyPinId === (user.safetyPinId ?? null) && sameHash(stored.hash, hashOf(caller, key));
}

/** Null if the input's `PROOF_FIELDS` prove who is calling. Otherwise a Refusal to return, so that the try is counted. */
export async function checkPinOrFingerprint(tx, caller, { pin, fingerprintKey }) {
    if (!pin && fingerprintKey && (await acceptsFingerprint(tx, caller, fingerprintKey))) return null;
    return checkSafetyPin(tx, caller, pin);
}

export const allowFingerprint = {
    schema: z.object({ pin: safetyPinSchema, fingerprintKey: keySchema }),
    async run(tx, { pin, fingerprintKey }, caller) {
        refuseDuringSos(caller.vault, 'add a fingerprint');
        refuseWithoutPin(caller.vault);
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (refusal) return refusal;
        const { safetyPinId = null } = await tx.get(userPath(caller.uid));
        tx.set(keyPath(caller), { hash: hashOf(caller, fingerprintKey), safetyPinId });
    },
};
