import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { features } from './features.js';
import { signedOut, thisPhoneReceived } from '../services/session.js';

export const sliceEntries = features.flatMap((feature) => feature.slices ?? []);

// What began on this phone. Every other slice is a copy of the account, which only a trusted phone may hold.
const THIS_PHONES_OWN = ['session', 'sos', 'evidence', 'media', 'stills', 'push', 'trayPrompt'];

const isDistrust = (action) => thisPhoneReceived.match(action) && !action.payload.trusted;

function reducerOf({ slice, version, migrations = {}, outlastsSignOut }, storage) {
    const needsTrust = !THIS_PHONES_OWN.includes(slice.name);
    const forgets = (action) => !outlastsSignOut && (signedOut.match(action) || (needsTrust && isDistrust(action)));
    const reducer = (state, action) => slice.reducer(forgets(action) ? undefined : state, action);
    if (!version) return reducer;
    // With a timeout, a slow read would be taken for an empty one and then written back.
    const config = { key: slice.name, storage, version, migrate: createMigrate(migrations), timeout: 0 };
    return persistReducer(config, reducer);
}

export function createRootReducer(storage) {
    return combineReducers(
        Object.fromEntries(sliceEntries.map((entry) => [entry.slice.name, reducerOf(entry, storage)])),
    );
}
