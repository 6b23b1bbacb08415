import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { Provider } from 'react-redux';

import { useCamera } from '../../../../features/cameras/hooks/useCamera.js';
import { devicesReceived, devicesSettled } from '../../../../features/devices/slice.js';
import { keepHomesCurrent } from '../../../../features/homes/services/keepHomesCurrent.js';
import { joinedHomeReceived } from '../../../../features/homes/slice.js';
import { powerCutConcerns } from '../../../../features/homes/utils/powerCuts.js';
import LockScreen from '../../../../features/locks/components/LockScreen.jsx';
import { lockConcerns } from '../../../../features/locks/index.js';
import { lockReceived } from '../../../../features/locks/slice.js';
import { activityReceived, selectNewestEntries, selectUnread } from '../../../../features/notifications/slice.js';
import { useVerdict } from '../../../../features/protection/hooks/useVerdict.js';
import { newHome } from '../../../../functions/shared/homes.js';
import { serverAnswered } from '../../../../services/connection.js';
import { watchDocument } from '../../../../services/liveData.js';
import { callInBackground } from '../../../../services/server.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/liveData.js', () => ({
    watchDocument: jest.fn(() => () => {}),
    watchList: () => () => {},
}));
jest.mock('../../../../services/server.js', () => ({ callInBackground: jest.fn() }));
jest.mock('../../../../hooks/useLocationAccess.js', () => ({ useLocationAccess: () => ({ ready: true }) }));

const JOINED_AT = 1000;
const SHARED = {
    ownerId: 'emeka',
    homeId: 'lekki',
    shownTo: 'everybody',
    batteryPct: null,
    heartbeatSec: 120,
    requests: {},
};
const DOOR = {
    ...SHARED,
    id: 'door',
    kind: 'lock',
    name: 'Back door',
    capabilities: [],
    online: true,
    lock: { bolt: 'locked', pinLength: 6, offerCount: 1, doubts: [] },
};
const GATE = { ...SHARED, id: 'gate', kind: 'camera', name: 'Gate', capabilities: ['ptz', 'talk', 'localRecord'] };

const profileAs = (role) =>
    profileReceived({ id: 'ngozi', displayName: '', memberships: { lekki: { ownerId: 'emeka', role } } });

const joinedAs = (role, list) => [
    signedIn('ngozi'),
    serverAnswered(),
    profileAs(role),
    joinedHomeReceived({ ...newHome('emeka', 'lekki'), name: 'Lekki', people: [{ id: 'ngozi', joinedAt: JOINED_AT }] }),
    devicesReceived({ list: [], at: 1 }),
    devicesReceived({ list, at: 1, homeId: 'lekki' }),
];

function resultOf(useHook, actions) {
    const store = storeAfter(actions);
    return renderHook(useHook, { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> }).result
        .current;
}

beforeEach(() => callInBackground.mockReset().mockResolvedValue({}));

test.each([
    ['family', true],
    ['staff', false],
])('for %s, guest PINs, the log and a camera’s controls are offered: %s', async (role, offered) => {
    useLocalSearchParams.mockReturnValue({ id: DOOR.id });
    renderScreen(<LockScreen />, [...joinedAs(role, [DOOR]), lockReceived({ id: DOOR.id, passwords: [] })]);
    await screen.findByText('Locked');
    for (const words of ['New guest PIN', 'Guest PINs', 'Access log']) {
        expect(Boolean(screen.queryByText(words))).toBe(offered);
    }
    const { can } = resultOf(() => useCamera(GATE), joinedAs(role, [GATE]));
    expect([can.talk, can.move, can.replay].map(Boolean)).toEqual([offered, offered, offered]);
});

test('family read the names in a lock’s log, and are not asked to name a key', async () => {
    const entry = (credentialId) => ({
        id: credentialId,
        deviceId: DOOR.id,
        method: 'card',
        credentialId,
        result: 'success',
        at: 1,
    });
    const events = [entry('3'), entry('4')];
    useLocalSearchParams.mockReturnValue({ id: DOOR.id });
    renderScreen(<LockScreen />, [...joinedAs('family', [DOOR]), lockReceived({ id: DOOR.id, passwords: [], events })]);
    const [path, answer] = watchDocument.mock.lastCall;
    expect(path).toBe('users/emeka/devices/door/keyNames/all');
    act(() => answer({ holders: [{ name: 'Ada', keys: [events[0]] }] }));
    fireEvent.press(screen.getByText('Access log'));
    await screen.findByText('Ada');
    expect(screen.queryByText(/Tap to say/)).toBeNull();
});

test('Home never sends staff to a PIN list or to a choice that they do not have', () => {
    const silent = ['one', 'other'].map((id) => ({ ...GATE, id, online: false, lastSeenAt: 1 }));
    const routesFor = (role) =>
        resultOf(() => useVerdict([powerCutConcerns, lockConcerns]), joinedAs(role, [DOOR, ...silent])).concerns.map(
            ({ route }) => route,
        );
    expect(routesFor('family')).toEqual(['/lock/door', '/notifications']);
    expect(routesFor('staff')).toEqual(['/camera/one']);
});

test('Activity joins every home’s, counts only news, and loses what this person may no longer read', () => {
    const entry = (id, at, fields) => ({ id, at, homeId: 'lekki', deviceId: DOOR.id, level: 'record', ...fields });
    const list = [
        entry('ownDoing', 5000, { by: { id: 'ngozi' } }),
        entry('inAppOff', 4000, { hiddenFrom: ['ngozi'] }),
        entry('car', 2000, { deviceId: 'car' }),
        entry('beforeJoining', JOINED_AT - 1),
    ];
    const store = storeAfter([
        ...joinedAs('family', [DOOR]),
        activityReceived({ list: [{ id: 'own', at: 3000 }], at: 1 }),
        activityReceived({ list, at: 1, homeId: 'lekki' }),
    ]);
    const idsOf = (select) => select(store.getState()).map(({ id }) => id);
    expect(idsOf(selectUnread)).toEqual(['own', 'car']);
    store.dispatch(devicesSettled({ ids: [DOOR.id], historyIds: [DOOR.id] }));
    expect(idsOf(selectNewestEntries)).toEqual(['ownDoing', 'inAppOff', 'own', 'beforeJoining']);
    store.dispatch(profileAs('staff'));
    expect(idsOf(selectNewestEntries)).toEqual(['own']);
});

test('a detector’s neighbour from format 1 is moved into the home, once the server answers', () => {
    const gas = { id: 'gas', detector: { neighbourId: 'contact' } };
    const store = storeAfter([profileAs('family'), devicesReceived({ list: [gas], at: 1 })]);
    keepHomesCurrent({ store });
    expect(callInBackground).not.toHaveBeenCalled();
    store.dispatch(serverAnswered());
    store.dispatch(devicesReceived({ list: [{ ...gas }], at: 2 }));
    expect(callInBackground.mock.calls).toEqual([['homes.adopt', {}]]);
});
