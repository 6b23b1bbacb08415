import { platform } from './platform.js';
import { callOwner } from './server.js';
import { callSos } from './sosServer.js';
import { afterWrongPin, NO_WRONG_PINS, PIN_REFUSALS, pinWaitMs } from '../functions/shared/wrongPins.js';
import { Problem } from '../utils/problemWords.js';

const KEY = 'safetyPin';

const keep = ({ pin, safetyPinId }, tries = NO_WRONG_PINS) =>
    platform.secureStore.set(KEY, JSON.stringify({ pin, safetyPinId, tries }));

/** Null on a phone that was never given the PIN, cannot read it, or has one that was since changed elsewhere. */
async function keptPin(profile) {
    const kept = JSON.parse(await platform.secureStore.get(KEY).catch(() => null));
    return kept && kept.safetyPinId === profile.safetyPinId ? kept : null;
}

export const holdsSafetyPin = async (profile) => Boolean(await keptPin(profile));

export async function saveSafetyPin(pin, oldPin) {
    await keep({ pin, ...(await callOwner('account.setSafetyPin', { pin, oldPin })) });
}

/** Throws a Problem unless `pin` is right. Only a phone that does not hold the PIN asks the server, and then keeps it. */
export async function verifySafetyPin(profile, pin) {
    const kept = await keptPin(profile);
    // A full or failing keychain must not turn the right PIN into a wrong one.
    const accept = (right) => keep(right).catch(() => {});
    if (!kept) return accept({ pin, ...(await callSos('sos.confirmPin', { pin })) });

    const now = Date.now();
    const refuse = (reason, tries) =>
        new Problem(reason, { message: PIN_REFUSALS[reason], retryInMs: pinWaitMs(tries, now) });
    if (pinWaitMs(kept.tries, now) > 0) throw refuse('pinLocked', kept.tries);
    if (pin === kept.pin) return accept(kept);

    const tries = afterWrongPin(kept.tries, now);
    await keep(kept, tries);
    throw refuse('wrongPin', tries);
}

export const forgetSafetyPin = () => platform.secureStore.delete(KEY);
