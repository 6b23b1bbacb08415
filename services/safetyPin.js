import { platform } from './platform.js';
import { callOwner } from './server.js';

const KEY = 'safetyPin';

export async function saveSafetyPin(pin, oldPin) {
    await callOwner('account.setSafetyPin', { pin, oldPin });
    await platform.secureStore.set(KEY, pin);
}

export const isSafetyPin = async (pin) => (await platform.secureStore.get(KEY)) === pin;

export const forgetSafetyPin = () => platform.secureStore.delete(KEY);
