import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { features } from './features.js';
import { createRecordStorage } from '../services/recordStorage.js';
import { signedOut, thisPhoneReceived } from '../services/session.js';

const sliceEntries = features.flatMap((feature) => feature.slices ?? []);

const isDistrust = (action) => thisPhoneReceived.match(action) && !action.payload.trusted;

function reducerOf({ slice, version, migrations = {}, byRecord, outlastsSignOut, outlastsDistrust }, storage) {
    const forgets = (action) =>
        !outlastsSignOut && (signedOut.match(action) || (!outlastsDistrust && isDistrust(action)));
    const reducer = (state, action) => slice.reducer(forgets(action) ? undefined : state, action);
    if (!version) return reducer;
    // With a timeout, a slow read would be taken for an empty one and then written back.
    const config = { key: slice.name, storage, version, migrate: createMigrate(migrations), timeout: 0 };
    return persistReducer(byRecord ? { ...config, serialize: false, deserialize: false } : config, reducer);
}

/** By name, where each slice that is kept on the phone is stored. */
export const createSliceStorages = (storage) =>
    Object.fromEntries(
        sliceEntries
            .filter(({ version }) => version)
            .map(({ slice, byRecord }) => [slice.name, byRecord ? createRecordStorage(storage) : storage]),
    );

export function createRootReducer(storages) {
    return combineReducers(
        Object.fromEntries(
            sliceEntries.map((entry) => [entry.slice.name, reducerOf(entry, storages[entry.slice.name])]),
        ),
    );
}
