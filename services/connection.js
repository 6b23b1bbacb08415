import { createSlice } from '@reduxjs/toolkit';

import { observe } from './observe.js';
import { withTimeLimit } from '../functions/shared/timeLimit.js';

/**
 * Offline means that the phone has no network, or has one that does not reach the server. `server` is "connecting",
 * "reached" or "lost", and "idle" while nobody is signed in, since nothing is listening then.
 */
export const connectionSlice = createSlice({
    name: 'connection',
    initialState: { hasNetwork: true, networkType: null, networkReports: 0, server: 'idle' },
    reducers: {
        networkChanged(state, { payload: hasNetwork }) {
            if (hasNetwork !== state.hasNetwork && state.server !== 'idle') state.server = 'connecting';
            state.hasNetwork = hasNetwork;
        },
        networkTypeFound(state, { payload: networkType }) {
            state.networkType = networkType;
            // Any report from the system may stand for a hop to another network of the same type.
            state.networkReports++;
        },
        serverSought(state) {
            state.server = 'connecting';
        },
        serverAnswered(state) {
            state.server = 'reached';
        },
        serverLost(state) {
            state.server = 'lost';
        },
        serverLeft(state) {
            state.server = 'idle';
        },
    },
    selectors: {
        selectHasNetwork: (state) => state.hasNetwork,
        selectNetworkType: (state) => state.networkType,
        selectNetworkReports: (state) => state.networkReports,
        selectConnecting: (state) => state.hasNetwork && state.server === 'connecting',
        selectUnreachable: (state) => state.hasNetwork && state.server === 'lost',
        selectOffline: (state) => !state.hasNetwork || state.server === 'lost',
        selectLive: (state) => state.hasNetwork && state.server === 'reached',
    },
});

export const { networkChanged, networkTypeFound, serverSought, serverAnswered, serverLost, serverLeft } =
    connectionSlice.actions;
export const {
    selectHasNetwork,
    selectNetworkType,
    selectNetworkReports,
    selectConnecting,
    selectUnreachable,
    selectOffline,
    selectLive,
} = connectionSlice.selectors;

/** Waits up to `limitMs` for a connection that is being made, and gives whether it reached the server. */
export async function connectsWithin(store, limitMs) {
    let stop;
    const settled = new Promise((resolve) => {
        stop = observe(store, selectConnecting, (connecting) => connecting || resolve());
    });
    await withTimeLimit(settled, limitMs).catch(() => {});
    stop();
    return selectLive(store.getState());
}
