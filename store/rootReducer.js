import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { features } from './features.js';
import { signedOut } from '../services/session.js';

function reducerOf({ slice, version, migrations = {} }) {
    const reducer = (state, action) => slice.reducer(signedOut.match(action) ? undefined : state, action);
    if (!version) return reducer;
    // With a timeout, a slow read would be taken for an empty one and then written back.
    const config = { key: slice.name, storage: AsyncStorage, version, migrate: createMigrate(migrations), timeout: 0 };
    return persistReducer(config, reducer);
}

export function createRootReducer() {
    const entries = features.flatMap((feature) => feature.slices ?? []);
    return combineReducers(Object.fromEntries(entries.map((entry) => [entry.slice.name, reducerOf(entry)])));
}
