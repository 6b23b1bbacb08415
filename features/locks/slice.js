import { createSlice } from '@reduxjs/toolkit';

import { devicesReceived } from '../devices/slice.js';

// A full lock takes about 60 KB, so this keeps the stored slice under half a megabyte.
export const MAX_CACHED_LOCKS = 8;

const UNKNOWN = { passwords: null, events: null };

/** Each lock's passwords and the newest page of its log, the most recently heard first. */
export const locksSlice = createSlice({
    name: 'locks',
    initialState: { list: [] },
    reducers: {
        lockReceived(state, { payload }) {
            const known = state.list.find(({ id }) => id === payload.id);
            const others = state.list.filter((lock) => lock !== known);
            state.list = [{ ...UNKNOWN, ...known, ...payload }, ...others].slice(0, MAX_CACHED_LOCKS);
        },
    },
    extraReducers: (builder) =>
        builder.addCase(devicesReceived, (state, { payload }) => {
            const kept = state.list.filter((lock) => payload.list.some(({ id }) => id === lock.id));
            if (kept.length < state.list.length) state.list = kept;
        }),
    selectors: { selectLock: (state, id) => state.list.find((lock) => lock.id === id) ?? UNKNOWN },
});

export const { lockReceived } = locksSlice.actions;
export const { selectLock } = locksSlice.selectors;
