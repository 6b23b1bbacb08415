import { createSlice } from '@reduxjs/toolkit';

import { devicesSettled } from './slice.js';

const NOTHING_KEPT = {};

/**
 * Makes a slice that keeps one record for each device, up to the `maxDevices` that were updated most recently. It
 * forgets a device that is removed, or whose history this person may no longer read. `received({ id, ...fields })` adds
 * the fields to a device's record.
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
            builder.addCase(devicesSettled, (state, { payload: { historyIds } }) => {
                const allowed = state.list.filter(({ id }) => historyIds.includes(id));
                if (allowed.length < state.list.length) state.list = allowed;
            }),
        selectors: { selectKept: (state, id) => state.list.find((entry) => entry.id === id) ?? NOTHING_KEPT },
    });
