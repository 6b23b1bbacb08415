import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { followNetwork } from './followNetwork.js';
import { followSession } from './followSession.js';
import { createRootReducer } from './rootReducer.js';

/** Opens what the phone has stored, then follows the session and the network. Needs no screen. */
export function startStore() {
    const store = configureStore({
        reducer: createRootReducer(),
        // redux-persist's actions carry functions, and walking a large cache on each action slows development.
        middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    });
    const persistor = persistStore(store, null, () => {
        followNetwork(store);
        followSession(store);
    });
    return { store, persistor };
}
