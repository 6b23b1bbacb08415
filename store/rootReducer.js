import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { features } from './features.js';
import { signedOut, thisPhoneReceived } from '../services/session.js';

export const sliceEntries = features.flatMap((feature) => feature.slices ?? []);

const isDistrust = (action) => thisPhoneReceived.match(action) && !action.payload.trusted;

function reducerOf({ slice, version, migrations = {}, outlastsSignOut, outlastsDistrust }, storage) {
    const forgets = (action) =>
        !outlastsSignOut && (signedOut.match(action) || (!outlastsDistrust && isDistrust(action)));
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
