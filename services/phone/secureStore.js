import {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    canUseBiometricAuthentication,
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
} from 'expo-secure-store';

// By default the keychain cannot be read while the phone is locked, which it often is during an SOS.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// A guarded value is released only to a fingerprint or face. The library needs it kept apart from the others.
const GUARDED = { ...OPTIONS, keychainService: 'guarded', requireAuthentication: true };

export const secureStore = {
    get: (key) => getItemAsync(key, OPTIONS),
    set: (key, value) => setItemAsync(key, value, OPTIONS),
    delete: (key) => deleteItemAsync(key, OPTIONS),
    canGuard: () => canUseBiometricAuthentication(),
    getGuarded: (key, authenticationPrompt) => getItemAsync(key, { ...GUARDED, authenticationPrompt }),
    setGuarded: (key, value, authenticationPrompt) => setItemAsync(key, value, { ...GUARDED, authenticationPrompt }),
    deleteGuarded: (key) => deleteItemAsync(key, GUARDED),
};
