import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { phoneNow } from './clock.js';
import { logFailure } from './log.js';
import { platform } from './platform.js';
import { callOwner, callSos } from './server.js';
import { afterWrongPin, NO_WRONG_PINS, PIN_REFUSALS, pinWaitMs } from '../functions/shared/wrongPins.js';
import { Problem } from '../utils/problemWords.js';

const KEY = 'safetyPin';

const digest = (secret, text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${secret}:${text}`);

/** The phone keeps the hashes that it must accept. Only the server knows whether one of them is a duress PIN's. */
const keep = ({ safetyPinId, salt, hashes }, tries = NO_WRONG_PINS) =>
    platform.secureStore.set(KEY, JSON.stringify({ safetyPinId, salt, hashes, tries }));

/** A full or failing keychain must not turn the right PIN into a wrong one. */
async function keepRightPin(pins) {
    await keep(pins).catch(logFailure('keeping the safety PIN'));
    return pins;
}

/** Null on a phone that was never given the PIN, cannot read it, or has one that was since changed elsewhere. */
async function keptPin(profile) {
    const kept = JSON.parse(await platform.secureStore.get(KEY).catch(logFailure('reading the safety PIN', null)));
    return kept && kept.safetyPinId === profile.safetyPinId ? kept : null;
}

export const holdsSafetyPin = async (profile) => Boolean(await keptPin(profile));

export async function saveSafetyPin(pin, oldPin) {
    await keep(await callOwner('account.setSafetyPin', { pin, oldPin }));
}

/** Has the server check the PIN, which also admits a new phone and stops a reset. Gives what the phone then keeps. */
export const confirmSafetyPin = async (pin) => keepRightPin(await callSos('sos.confirmPin', { pin }));

export async function finishPinReset(pin) {
    await keep(await callOwner('phones.finishPinReset', { pin }));
}

/** A null `duressPin` removes it. */
export async function saveDuressPin(duressPin, pin) {
    await keep(await callOwner('account.setDuressPin', { duressPin, pin }));
}

async function confirmOnPhone(kept, pin) {
    const now = phoneNow();
    const refuse = (reason, tries) =>
        new Problem(reason, { message: PIN_REFUSALS[reason], retryInMs: pinWaitMs(tries, now) });
    if (pinWaitMs(kept.tries, now) > 0) throw refuse('pinLocked', kept.tries);
    if (kept.hashes.includes(await digest(kept.salt, pin))) return keepRightPin(kept);

    const tries = afterWrongPin(kept.tries, now);
    await keep(kept, tries);
    throw refuse('wrongPin', tries);
}

/** Throws a Problem unless `pin` is right, and gives its hash. Only a phone that lacks the PIN asks the server. */
export async function verifySafetyPin(profile, pin) {
    const kept = await keptPin(profile);
    const { salt } = await (kept ? confirmOnPhone(kept, pin) : confirmSafetyPin(pin));
    return digest(salt, pin);
}

/** As `verifySafetyPin`, but gives a seal from which the server, and nobody else, can tell which PIN ended a session. */
export const sealWithPin = async (profile, pin, sessionId) => digest(await verifySafetyPin(profile, pin), sessionId);

export const forgetSafetyPin = () => platform.secureStore.delete(KEY);
