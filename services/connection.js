import { createSlice } from '@reduxjs/toolkit';

/** Offline means that the phone has no network, or has one that does not reach the server. */
export const connectionSlice = createSlice({
    name: 'connection',
    initialState: { hasNetwork: true, server: 'connecting' },
    reducers: {
        networkChanged(state, { payload: hasNetwork }) {
            if (hasNetwork !== state.hasNetwork) return { hasNetwork, server: 'connecting' };
        },
        serverAnswered(state) {
            state.server = 'reached';
        },
        serverLost(state) {
            state.server = 'lost';
        },
    },
    selectors: {
        selectHasNetwork: (state) => state.hasNetwork,
        selectConnecting: (state) => state.hasNetwork && state.server === 'connecting',
        selectOffline: (state) => !state.hasNetwork || state.server === 'lost',
        selectLive: (state) => state.hasNetwork && state.server === 'reached',
    },
});

export const { networkChanged, serverAnswered, serverLost } = connectionSlice.actions;
export const { selectHasNetwork, selectConnecting, selectOffline, selectLive } = connectionSlice.selectors;
