import { createSlice } from '@reduxjs/toolkit';

import { devicesReceived } from '../devices/slice.js';

const KEPT_VEHICLES = 20;

/** The newest trips of the vehicles that were opened last, for reading offline. */
export const tripsSlice = createSlice({
    name: 'trips',
    initialState: { kept: [] },
    reducers: {
        tripsReceived({ kept }, { payload }) {
            const others = kept.filter(({ deviceId }) => deviceId !== payload.deviceId);
            return { kept: [payload, ...others].slice(0, KEPT_VEHICLES) };
        },
    },
    extraReducers: (builder) =>
        builder.addCase(devicesReceived, (state, { payload: { list } }) => {
            const owned = state.kept.filter(({ deviceId }) => list.some(({ id }) => id === deviceId));
            if (owned.length < state.kept.length) state.kept = owned;
        }),
    selectors: { selectKeptTrips: ({ kept }, id) => kept.find(({ deviceId }) => deviceId === id)?.trips },
});

export const { tripsReceived } = tripsSlice.actions;
export const { selectKeptTrips } = tripsSlice.selectors;
