import { createSlice } from '@reduxjs/toolkit';

const hearsServer = (state) => state.hasNetwork && state.server === 'reached';
const isLive = (state) => hearsServer(state) && !state.catchingUp;
const isBehind = (state) => state.hasNetwork && state.server !== 'idle' && !isLive(state);
const isCutOff = ({ server, link }) => link === 'down' || (server === 'lost' && link !== 'slow');

/**
 * - `server` is what the listeners say: "connecting", "reached" or "lost", and "idle" while nobody is signed in.
 * - `catchingUp` holds from the start until every list has come once. The urgent ones come first.
 * - `link` is what the probe says while the listeners are behind: "quick", "slow" or "down", and null before it knows.
 */
export const connectionSlice = createSlice({
    name: 'connection',
    initialState: {
        hasNetwork: true,
        networkType: null,
        networkReports: 0,
        server: 'idle',
        catchingUp: false,
        link: null,
    },
    reducers: {
        networkChanged(state, { payload: hasNetwork }) {
            if (hasNetwork !== state.hasNetwork && state.server !== 'idle') state.server = 'connecting';
            state.hasNetwork = hasNetwork;
        },
        networkTypeFound(state, { payload: networkType }) {
            state.networkType = networkType;
            // Every report is counted, because a move between two networks of one type changes nothing else here.
            state.networkReports++;
        },
        linkJudged(state, { payload: link }) {
            state.link = link;
        },
        catchingUpChanged(state, { payload: catchingUp }) {
            state.catchingUp = catchingUp;
        },
        serverSought(state) {
            state.server = 'connecting';
        },
        serverAnswered(state) {
            state.server = 'reached';
            if (state.link === 'down') state.link = null;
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
        selectServer: (state) => state.server,
        selectConnecting: (state) => state.hasNetwork && state.server === 'connecting',
        /** The urgent lists are current, although the others may still be on their way. */
        selectHearsServer: hearsServer,
        /** Nothing on screen comes only from the phone's storage. */
        selectLive: isLive,
        selectBehind: isBehind,
        selectSlow: (state) => isBehind(state) && state.link === 'slow',
        /** The phone has no network, or has one that brings nothing from the server. */
        selectOffline: (state) => !state.hasNetwork || (isBehind(state) && isCutOff(state)),
    },
});

export const { networkChanged, networkTypeFound, linkJudged, catchingUpChanged } = connectionSlice.actions;
export const { serverSought, serverAnswered, serverLost, serverLeft } = connectionSlice.actions;
export const { selectHasNetwork, selectNetworkType, selectNetworkReports, selectServer, selectConnecting } =
    connectionSlice.selectors;
export const { selectHearsServer, selectLive, selectBehind, selectSlow, selectOffline } = connectionSlice.selectors;
