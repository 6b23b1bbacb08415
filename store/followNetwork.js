import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { networkChanged, selectHasNetwork } from '../services/connection.js';
import { observe } from '../services/observe.js';
import { platform } from '../services/platform.js';

export function followNetwork(store) {
    const report = ({ isConnected, isInternetReachable }) =>
        store.dispatch(networkChanged(isConnected !== false && isInternetReachable !== false));
    addNetworkStateListener(report);
    getNetworkStateAsync().then(report);

    // Left alone, Firestore backs off for up to a minute before it tries a network that has come back.
    observe(store, selectHasNetwork, (hasNetwork) =>
        (hasNetwork ? enableNetwork : disableNetwork)(platform.backend.db),
    );
}
