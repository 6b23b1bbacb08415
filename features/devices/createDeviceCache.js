import { createSlice } from '@reduxjs/toolkit';

import { devicesReceived } from './slice.js';

const NOTHING_KEPT = {};

/**
 * A slice that keeps something for each of the `maxDevices` heard of last, and forgets a device that is removed.
 * `received({ id, ...fields })` adds to what it has for one.
 */
export const createDeviceCache = (name, maxDevices) =>
    createSlice({
        name,
        initialState: { list: [] },
        reducers: {
            received(state, { payload }) {
                const known = state.list.find(({ id }) => id === payload.id);
                const others = state.list.filter((entry) => entry !== known);
                state.list = [{ ...known, ...payload }, ...others].slice(0, maxDevices);
            },
        },
        extraReducers: (builder) =>
            builder.addCase(devicesReceived, (state, { payload }) => {
                const owned = state.list.filter((entry) => payload.list.some(({ id }) => id === entry.id));
                if (owned.length < state.list.length) state.list = owned;
            }),
        selectors: { selectKept: (state, id) => state.list.find((entry) => entry.id === id) ?? NOTHING_KEPT },
    });
