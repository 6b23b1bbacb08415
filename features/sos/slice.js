import { createSlice } from '@reduxjs/toolkit';

export const COUNTDOWN_MS = 5000;

export const sosSlice = createSlice({
    name: 'sos',
    initialState: { session: null, unsent: false },
    reducers: {
        sosTapped(state, { payload }) {
            state.session ??= { ...payload, status: 'countdown' };
        },
        sosMoved(state, { payload: status }) {
            state.session.status = status;
        },
        sosReported(state, { payload: status }) {
            state.unsent = false;
            if (status !== 'active') state.session = null;
        },
        sosReportFailed(state) {
            state.unsent = true;
        },
    },
});

export const { sosTapped, sosMoved, sosReported, sosReportFailed } = sosSlice.actions;

export const selectSosUnderway = (state) => Boolean(state.sos.session);
