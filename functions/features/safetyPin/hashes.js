/**
 * An account's PINs, as the vault holds them. A duress PIN does whatever the safety PIN does, so the rules here give
 * the same visible result whichever of them was `typed`.
 */
import { createHash } from 'node:crypto';

import { keyedHash, sameHash } from '../../services/secrets.js';

// A robber who has the duress PIN can set a further one with it, and so on, so a phone may have to accept many PINs.
const HASHES_PER_PHONE = 10;
const MAX_SEALING_HASHES = 10;

const digest = (secret, text) => createHash('sha256').update(`${secret}:${text}`).digest('hex');

const acceptedHashes = ({ safetyPinHash, duressPinHashes = [] }) =>
    safetyPinHash ? [safetyPinHash, ...duressPinHashes] : [];

/** Never stored on the server, since with it a hash of four digits hides nothing. */
export const pinSalt = (uid) => keyedHash('safetyPin', uid);

export const hashSafetyPin = (uid, pin) => digest(pinSalt(uid), pin);

export const acceptsPin = ({ uid, vault }, pin) =>
    acceptedHashes(vault).some((hash) => sameHash(hash, hashSafetyPin(uid, pin)));

export const isDuressPin = (caller, pin) =>
    acceptsPin(caller, pin) && !sameHash(caller.vault.safetyPinHash, hashSafetyPin(caller.uid, pin));

/** A phone seals the end of an SOS with the PIN that was typed, without knowing which one that is. */
export const isDuressSeal = ({ sealingHashes = [] }, sessionId, seal) =>
    sealingHashes.some((hash) => digest(hash, sessionId) === seal);

/** Padded and sorted, so that the list shows neither which PIN is which nor how many there are. */
export function hashesForPhone(uid, vault) {
    const padding = Array.from({ length: HASHES_PER_PHONE }, (_, index) => keyedHash('noPin', uid, index));
    return [...acceptedHashes(vault), ...padding].slice(0, HASHES_PER_PHONE).sort();
}

function pinFields(vault, safetyPinHash, duressHashes) {
    const others = (hashes) => [...new Set(hashes)].filter((hash) => hash && hash !== safetyPinHash);
    return {
        safetyPinHash,
        duressPinHashes: others(duressHashes),
        // A phone that has been offline since a change still seals with the duress PIN before it.
        sealingHashes: others([...duressHashes, ...(vault.sealingHashes ?? [])]).slice(0, MAX_SEALING_HASHES),
    };
}

/** The new PIN takes the place of the one typed, so a PIN that a robber chooses is a duress PIN too. */
export function withChangedPin(vault, typed, chosen) {
    const [safety = chosen, ...duress] = acceptedHashes(vault).map((hash) => (hash === typed ? chosen : hash));
    return pinFields(vault, safety, duress);
}

/**
 * Sets the duress PIN, or removes it if `chosen` is null. If the PIN `typed` is itself a duress PIN, it must go on
 * working as the safety PIN would, and so must any duress PIN that was set before it.
 */
export function withDuressPin(vault, typed, chosen) {
    const accepted = acceptedHashes(vault);
    const earlier = accepted.slice(0, Math.min(accepted.indexOf(typed), HASHES_PER_PHONE - 2));
    return pinFields(vault, vault.safetyPinHash, [...earlier, typed, chosen]);
}
