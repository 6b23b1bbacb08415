import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';

import Home from '../../../../app/(owner)/(dock)/index.jsx';
import Text from '../../../../components/Text.jsx';
import { devicesReceived } from '../../../../features/devices/slice.js';
import { serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { createSafeStorage } from '../../../../services/safeStorage.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { createRootReducer, createSliceStorages } from '../../../../store/rootReducer.js';

jest.mock('../../../../components/Text.jsx', () => {
    const real = jest.requireActual('../../../../components/Text.jsx');
    return { ...real, __esModule: true, default: jest.fn((props) => <real.default {...props} />) };
});

const NOW = Date.parse('2027-01-08T10:00+01:00');
const PARTS = {
    lock: { lock: { bolt: 'locked', doubts: [] } },
    gasDetector: { detector: { status: 'normal', episode: 0 } },
    doorSensor: { sensor: { open: false, recent: [] } },
    tracker: { vehicle: { whereabouts: { state: 'driving', since: NOW }, engine: {} } },
};
const KINDS = Object.keys(PARTS);

const DEVICES = Array.from({ length: 100 }, (_, index) => {
    const kind = KINDS[index % KINDS.length];
    const standing = { online: true, lastSeenAt: NOW, heartbeatSec: 120, batteryPct: 80, capabilities: [] };
    const whose = { ownerId: 'amina', homeId: 'amina', addedAt: index };
    return { id: `id${index}`, kind, name: `Device ${index}`, place: '', ...whose, ...standing, ...PARTS[kind] };
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('among 100 devices, a report redraws its own card and saves its own device, and nothing else', async () => {
    jest.useFakeTimers({ now: NOW });
    provide({ location: { access: async () => ({ level: 'always', switchedOn: true }) } });
    const store = configureStore({
        reducer: createRootReducer(createSliceStorages(createSafeStorage(AsyncStorage))),
        middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    });
    persistStore(store);
    await settle();
    store.dispatch(signedIn('amina', { id: 'this-phone', trusted: true }));
    store.dispatch(serverAnswered());
    store.dispatch(profileReceived({ id: 'amina', displayName: 'Amina', hasSafetyPin: true }));
    store.dispatch(devicesReceived({ list: DEVICES, at: NOW }));
    render(
        <Provider store={store}>
            <Home />
        </Provider>,
    );
    await settle();
    await settle();
    const wordsDrawn = () => [...new Set(Text.mock.calls.map(([{ children }]) => children))];
    expect(wordsDrawn()).toEqual(expect.arrayContaining(['Night', 'Device 0', 'Device 4']));

    Text.mockClear();
    AsyncStorage.setItem.mockClear();
    const list = DEVICES.with(4, { ...DEVICES[4], lastSeenAt: NOW + 1 });
    act(() => void store.dispatch(devicesReceived({ list, at: NOW + 1 })));
    await settle();
    expect(wordsDrawn()).toEqual(['Device 4', 'Locked']);
    expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['persist:devices:id4', 'persist:devices']);
});
