import { phoneLock } from './phoneLock.js';
import { phoneWorld } from './phoneWorld.js';

export const secureStore = {
    get: async (key) => localStorage.getItem(`secure:${key}`),
    set: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    delete: async (key) => localStorage.removeItem(`secure:${key}`),
    canGuard: () => phoneWorld().lock === 'biometric',

    async getGuarded(key, prompt) {
        if (!(await phoneLock.unlock(prompt))) throw new Error('The fingerprint was not given.');
        return secureStore.get(key);
    },

    // As on an iPhone, storing asks for no finger.
    setGuarded: (key, value) => secureStore.set(key, value),
    deleteGuarded: (key) => secureStore.delete(key),
};
