import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// By default the keychain cannot be read while the phone is locked, which it often is during an SOS.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
    get: (key) => getItemAsync(key, OPTIONS),
    set: (key, value) => setItemAsync(key, value, OPTIONS),
    delete: (key) => deleteItemAsync(key, OPTIONS),
};
