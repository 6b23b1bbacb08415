import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { clamp } from '../functions/shared/clamp.js';
import { MINUTE_MS, SECOND_MS } from '../functions/shared/time.js';
import { onReturnToApp } from '../services/appState.js';
import {
    catchingUpChanged,
    linkJudged,
    networkChanged,
    networkTypeFound,
    selectBehind,
    selectConnecting,
    selectHasNetwork,
    selectHearsServer,
    selectServer,
    serverLost,
} from '../services/connection.js';
import { reconnectListeners } from '../services/liveData.js';
import { catchUp } from '../services/loadOrder.js';
import { observe } from '../services/observe.js';
import { platform } from '../services/platform.js';
import { probe } from '../services/probe.js';
import { selectNeedsPin, selectUid } from '../services/session.js';

const CONNECT_LIMIT_MS = 10 * SECOND_MS;
const PROBE_GAPS_MS = { down: 5 * SECOND_MS, slow: 10 * SECOND_MS, quick: 10 * SECOND_MS };
const SLOW_TRIP_MS = SECOND_MS;
// A slower probe is waiting behind a download. An earlier one may have failed for that reason, and not from a dead
// link.
const CONGESTED_TRIP_MS = 5 * SECOND_MS;
// Listeners may take as long as this many probes would, which is five minutes when a probe takes two seconds.
const PATIENCE_TRIPS = 150;
const PATIENCE_MS = [30 * SECOND_MS, 10 * MINUTE_MS];

/** Firestore says nothing more when a network comes back and still does not reach it. */
function limitConnecting(store) {
    let timer;
    observe(store, selectConnecting, (connecting) => {
        clearTimeout(timer);
        if (connecting) timer = setTimeout(() => store.dispatch(serverLost()), CONNECT_LIMIT_MS);
    });
}

/**
 * Tells a slow link from a dead one while the listeners are behind, since Firestore shows no progress. Left alone it
 * clings to a dead link, and backs off for up to a minute before it tries a live one. But reconnecting throws away all
 * that is half downloaded, so it is done only when a broken link works again, or a download is long overdue.
 */
function probeUntilStopped(store) {
    const behindSince = performance.now();
    let [connectedAt, overdueReconnects] = [behindSince, 0];
    let wasBroken = selectServer(store.getState()) === 'lost';
    let [timer, stopped] = [null, false];

    function reconnectIfNeeded(tripMs) {
        const patienceMs = Math.max(tripMs * PATIENCE_TRIPS, PATIENCE_MS[0]) * 2 ** overdueReconnects;
        const isOverdue = performance.now() - connectedAt >= clamp(patienceMs, ...PATIENCE_MS);
        if (!isOverdue && !(wasBroken && tripMs < CONGESTED_TRIP_MS)) return;
        if (isOverdue && !wasBroken) overdueReconnects += 1;
        connectedAt = performance.now();
        reconnectListeners();
    }

    function judge(tripMs) {
        if (tripMs === null) return 'down';
        const isTrickling = selectHearsServer(store.getState()) && performance.now() - behindSince >= CONNECT_LIMIT_MS;
        return tripMs >= SLOW_TRIP_MS || isTrickling ? 'slow' : 'quick';
    }

    async function check() {
        const tripMs = await probe();
        if (stopped) return;
        const link = judge(tripMs);
        timer = setTimeout(check, PROBE_GAPS_MS[link]);
        if (link !== 'down') reconnectIfNeeded(tripMs);
        wasBroken = link === 'down';
        store.dispatch(linkJudged(link));
    }

    check();
    return () => {
        stopped = true;
        clearTimeout(timer);
        store.dispatch(linkJudged(null));
    };
}

function reconnectPromptly(store) {
    const { db } = platform.backend;
    let stopProbing;
    observe(store, selectHasNetwork, (hasNetwork) => (hasNetwork ? enableNetwork : disableNetwork)(db));
    observe(store, selectBehind, (behind) => {
        stopProbing?.();
        stopProbing = behind ? probeUntilStopped(store) : null;
    });
}

/** This must begin before `followSession` does, which starts the listeners on the same condition. */
function loadUrgentFirst(store) {
    const selectTrustedUid = (state) => !selectNeedsPin(state) && selectUid(state);
    observe(store, selectTrustedUid, (uid) => {
        if (!uid) return;
        catchUp(() => store.dispatch(catchingUpChanged(false)));
        store.dispatch(catchingUpChanged(true));
    });
}

export function followNetwork(store) {
    // Android's `isInternetReachable` is whether its own request to Google succeeded, which says nothing of our server.
    function report({ type, isConnected }) {
        store.dispatch(networkTypeFound(type));
        store.dispatch(networkChanged(isConnected !== false));
    }
    const ask = () => getNetworkStateAsync().then(report);

    addNetworkStateListener(report);
    // A suspended app hears of no change.
    onReturnToApp(ask);
    ask();
    loadUrgentFirst(store);
    limitConnecting(store);
    reconnectPromptly(store);
}
