import { createSlice } from '@reduxjs/toolkit';

/** The last still from each camera: `{ path, at }`. */
export const stillsSlice = createSlice({
    name: 'stills',
    initialState: { byDevice: {} },
    reducers: {
        stillTaken(state, { payload: { deviceId, ...still } }) {
            state.byDevice[deviceId] = still;
        },
        stillDropped(state, { payload: deviceId }) {
            delete state.byDevice[deviceId];
        },
    },
    selectors: {
        selectStills: (state) => state.byDevice,
        selectStill: (state, deviceId) => state.byDevice[deviceId],
    },
});

export const { stillTaken, stillDropped } = stillsSlice.actions;
export const { selectStills, selectStill } = stillsSlice.selectors;
