import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { onReturnToApp } from '../services/appState.js';
import {
    networkChanged,
    networkTypeFound,
    selectConnecting,
    selectHasNetwork,
    selectUnreachable,
    serverLost,
} from '../services/connection.js';
import { redial } from '../services/liveData.js';
import { observe } from '../services/observe.js';
import { platform } from '../services/platform.js';

const CONNECT_LIMIT_MS = 10000;
const FIRST_REDIAL_MS = 5000;
// Long enough for a slow link to finish connecting.
const REDIAL_EVERY_MS = 30000;

/** Firestore says nothing more when a network comes back and still does not reach it. */
function limitConnecting(store) {
    let timer;
    observe(store, selectConnecting, (connecting) => {
        clearTimeout(timer);
        if (connecting) timer = setTimeout(() => store.dispatch(serverLost()), CONNECT_LIMIT_MS);
    });
}

/** Left alone, Firestore clings to a dead link, and backs off for up to a minute before it tries a live one. */
function reconnectPromptly(store) {
    const { db } = platform.backend;
    let timer;

    function keepDialling() {
        timer = setTimeout(keepDialling, REDIAL_EVERY_MS);
        redial();
    }

    observe(store, selectHasNetwork, (hasNetwork) => (hasNetwork ? enableNetwork : disableNetwork)(db));
    observe(store, selectUnreachable, (unreachable) => {
        clearTimeout(timer);
        if (unreachable) timer = setTimeout(keepDialling, FIRST_REDIAL_MS);
    });
}

export function followNetwork(store) {
    function report({ type, isConnected, isInternetReachable }) {
        store.dispatch(networkTypeFound(type));
        store.dispatch(networkChanged(isConnected !== false && isInternetReachable !== false));
    }
    const ask = () => getNetworkStateAsync().then(report);

    addNetworkStateListener(report);
    // A suspended app hears of no change.
    onReturnToApp(ask);
    ask();
    limitConnecting(store);
    reconnectPromptly(store);
}
