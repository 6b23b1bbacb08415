import { addNetworkStateListener } from 'expo-network';
import { disableNetwork, onSnapshot } from 'firebase/firestore';

import { MINUTE_MS } from '../../../functions/shared/time.js';
import {
    selectLive,
    selectOffline,
    selectSlow,
    serverAnswered,
    serverLost,
    serverSought,
} from '../../../services/connection.js';
import { watchDocument } from '../../../services/liveData.js';
import { provide } from '../../../services/platform.js';
import { probe } from '../../../services/probe.js';
import { signedIn } from '../../../services/session.js';
import { followNetwork } from '../../../store/followNetwork.js';
import { storeAfter } from '../../support/renderScreen.jsx';

// As Android reports a network on which its own request to Google has failed.
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: async () => ({ type: 'CELLULAR', isConnected: true, isInternetReachable: false }),
}));
jest.mock('firebase/firestore', () => ({
    ...jest.requireActual('firebase/firestore'),
    doc: (_db, path) => path,
    onSnapshot: jest.fn(() => () => {}),
    enableNetwork: jest.fn(),
    disableNetwork: jest.fn(),
}));

const pass = (spanMs) => jest.advanceTimersByTimeAsync(spanMs);
const reconnects = () => disableNetwork.mock.calls.length;

/** A null `tripMs` is a link that answers nothing. */
const setLink = (tripMs) =>
    probe.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, tripMs ?? 20000, tripMs)));

function openApp(tripMs) {
    jest.useFakeTimers().clearAllMocks();
    provide({ backend: {} });
    setLink(tripMs);
    const store = storeAfter([signedIn('amina', { id: 'tecno', trusted: true })]);
    followNetwork(store);
    store.dispatch(serverSought());
    const SHOWN = { live: selectLive, slow: selectSlow, offline: selectOffline };
    return { store, shown: () => Object.keys(SHOWN).filter((name) => SHOWN[name](store.getState())) };
}

afterEach(() => jest.clearAllTimers());

test('a download on 2G is called slow, never offline, and is left to finish', async () => {
    const { store, shown } = openApp(2000);
    for (let seconds = 0; seconds < 280; seconds += 2) {
        await pass(2000);
        expect(shown()).toEqual(['slow']);
    }
    store.dispatch(serverAnswered());
    probe.mockClear();
    await pass(30 * MINUTE_MS);
    expect([shown(), reconnects(), probe.mock.calls.length]).toEqual([['live'], 0, 0]);
});

test('a dead link is offline, and is reconnected once when it works again', async () => {
    const { shown } = openApp(null);
    await pass(2 * MINUTE_MS);
    expect([shown(), reconnects()]).toEqual([['offline'], 0]);
    setLink(2000);
    await pass(2 * MINUTE_MS);
    expect([shown(), reconnects()]).toEqual([['slow'], 1]);
});

test('listeners that are lost on a quick link are reconnected at once, and then ever more rarely', async () => {
    const { store, shown } = openApp(50);
    store.dispatch(serverAnswered());
    await pass(1000);
    store.dispatch(serverLost());
    await pass(1000);
    expect([shown(), reconnects()]).toEqual([['offline'], 1]);
    await pass(4 * MINUTE_MS);
    expect(reconnects()).toBe(4);
});

test('airplane mode is offline at once, also where an old Android calls the network unknown', async () => {
    const { shown } = openApp(2000);
    await pass(3000);
    addNetworkStateListener.mock.lastCall[0]({ type: 'UNKNOWN', isConnected: false });
    expect(shown()).toEqual(['offline']);
});

test('alarms load before devices and history, and nothing is live until all have come', async () => {
    const { store, shown } = openApp(50);
    const started = () => onSnapshot.mock.calls.map(([path]) => path.split('/')[2]);
    async function answerLast() {
        onSnapshot.mock.lastCall[2]({ data: () => ({}), metadata: { fromCache: false } });
        await pass(0);
    }
    for (const name of ['activity', 'devices', 'incidents']) watchDocument(`users/amina/${name}/one`, () => {});
    watchDocument('users/amina/joinRequests/closedBeforeItsTurn', () => {})();
    await pass(0);
    expect(started()).toEqual(['incidents']);

    store.dispatch(serverAnswered());
    await answerLast();
    expect([started(), shown()]).toEqual([['incidents', 'devices'], []]);
    await pass(15000);
    await answerLast();
    expect([started().at(-1), shown()]).toEqual(['activity', ['slow']]);
    await answerLast();
    expect(shown()).toEqual(['live']);
});
