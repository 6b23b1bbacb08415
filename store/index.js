import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { followAuth } from './followAuth.js';
import { followClock } from './followClock.js';
import { followNetwork } from './followNetwork.js';
import { followSession } from './followSession.js';
import { createRootReducer, createSliceStorages } from './rootReducer.js';
import { createSafeStorage } from '../services/safeStorage.js';
import { storageHealthChanged } from '../services/storageHealth.js';

/** Opens what the phone has stored, then follows the session and the network. Needs no screen. */
export function startStore() {
    const storage = createSafeStorage(AsyncStorage, (working) => store.dispatch(storageHealthChanged(working)));
    const storages = createSliceStorages(storage);
    const store = configureStore({
        reducer: createRootReducer(storages),
        // redux-persist's actions carry functions, and walking a large cache on each action slows development.
        middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    });
    const persistor = persistStore(store, null, () => {
        followClock(store);
        followNetwork(store);
        followSession(store);
        followAuth(store, storages);
    });
    return { store, persistor };
}
