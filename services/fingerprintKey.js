/** The key that proves a fingerprint to the server. `functions/features/safetyPin/fingerprint.js` is the other side. */
import { newId } from './ids.js';
import { platform } from './platform.js';
import { callOwner } from './server.js';

const KEY = 'fingerprintKey';
// Says which safety PIN the key was made under. Unlike the key, it can be read without asking for a finger.
const MADE_UNDER = 'fingerprintKeyPinId';

/** "ready" if this phone holds a key, "possible" if it could, and otherwise "none". */
export async function fingerprintStatus({ safetyPinId, endsByPinOnly, activeSosId }) {
    if (endsByPinOnly || activeSosId || !platform.secureStore.canGuard()) return 'none';
    return (await platform.secureStore.get(MADE_UNDER)) === String(safetyPinId) ? 'ready' : 'possible';
}

export async function allowFingerprint({ safetyPinId }, pin) {
    const fingerprintKey = newId() + newId();
    await platform.secureStore.setGuarded(KEY, fingerprintKey, 'Use your fingerprint in place of the safety PIN');
    await callOwner('arming.allowFingerprint', { pin, fingerprintKey });
    await platform.secureStore.set(MADE_UNDER, String(safetyPinId));
}

/** Rejects if the finger is not given. Gives null once the phone has voided the key, as it does when a finger is added. */
export const readFingerprintKey = (prompt) => platform.secureStore.getGuarded(KEY, prompt);

export async function forgetFingerprintKey() {
    if (!(await platform.secureStore.get(MADE_UNDER))) return;
    await platform.secureStore.deleteGuarded(KEY);
    await platform.secureStore.delete(MADE_UNDER);
}
