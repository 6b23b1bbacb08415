import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { camerasFeature } from '../../../../features/cameras/index.js';
import { stillTaken } from '../../../../features/cameras/slice.js';
import { devicesFeature } from '../../../../features/devices/index.js';
import { SETTLE_MS } from '../../../../features/devices/services/followDevices.js';
import { devicesReceived, selectDevices, selectDevicesUpdatedAt } from '../../../../features/devices/slice.js';
import HomeScreen from '../../../../features/homes/components/HomeScreen.jsx';
import { homesFeature } from '../../../../features/homes/index.js';
import { selectHomes } from '../../../../features/homes/selectors.js';
import { locksFeature } from '../../../../features/locks/index.js';
import { keepUnseenPin } from '../../../../features/locks/services/unseenPins.js';
import { mediaFeature } from '../../../../features/media/index.js';
import { newHome } from '../../../../functions/shared/homes.js';
import { formerLogins } from '../../../../services/cameraKeychain.js';
import { mediaSaved } from '../../../../services/mediaSlice.js';
import { provide } from '../../../../services/platform.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

const mockListeners = new Map();
jest.mock('../../../../services/liveData.js', () => {
    function listen(path, onAnswer) {
        mockListeners.set(path, onAnswer);
        return () => mockListeners.delete(path);
    }
    return { watchDocument: listen, watchList: (path, _constraints, onList) => listen(path, onList) };
});

const inLekki = (id, fields) => ({ id, name: id, ownerId: 'emeka', homeId: 'lekki', shownTo: 'family', ...fields });
const DOOR = inLekki('lekkiDoor', { kind: 'lock', lock: {}, shownTo: 'everybody' });
const GATE = inLekki('lekkiGate', { kind: 'camera', recorder: { recorderLogin: true } });
const SHOP = { id: 'shopCamera', name: 'Shop camera', ownerId: 'amina', kind: 'camera' };

const profileAs = (role) =>
    profileReceived({
        id: 'amina',
        phone: '+2348030000002',
        memberships: role ? { lekki: { ownerId: 'emeka', role } } : {},
    });

const answer = (path, value) => mockListeners.get(path)(value);
const settle = () => jest.advanceTimersByTimeAsync(SETTLE_MS);

/** A phone that has kept every kind of thing that a member of the family can get from a home. */
async function familyPhone() {
    const keychain = new Map();
    const files = new Set(['stills/lekki.jpg', 'media/lekkiClip.mp4', 'media/soldClip.mp4']);
    provide({
        files: { clearFolder() {}, remove: async (path) => files.delete(path) },
        secureStore: {
            get: async (key) => keychain.get(key) ?? null,
            set: async (key, value) => keychain.set(key, value),
            delete: async (key) => keychain.delete(key),
        },
    });
    const clip = (id, { id: deviceId, ownerId, name }) =>
        mediaSaved({ item: { id, deviceId, ownerId, uri: `media/${id}.mp4` }, deviceName: name });
    const store = storeAfter([
        signedIn('amina'),
        profileAs('family'),
        stillTaken({ deviceId: GATE.id, path: 'stills/lekki.jpg' }),
        clip('lekkiClip', GATE),
        clip('soldClip', { id: 'sold', name: 'Sold camera' }),
    ]);
    for (const feature of [camerasFeature, devicesFeature, homesFeature, locksFeature, mediaFeature]) {
        for (const start of [feature.whileSignedIn].flat()) start({ uid: 'amina', store });
    }
    await formerLogins.set(GATE.id, { logins: { recorder: { username: 'app', password: 'secret' } } });
    answer('users/amina/devices', []);
    await settle();
    expect(selectDevicesUpdatedAt(store.getState())).toBeNull();

    answer('users/emeka/homes/lekki', { ...newHome('emeka', 'lekki'), name: 'Lekki' });
    answer('users/emeka/devices', [DOOR, GATE]);
    answer('users/emeka/devices/lekkiDoor/passwords', [{ id: 'pin', name: 'Cleaner', change: 1 }]);
    await keepUnseenPin(store, DOOR.id, '4821937');
    await settle();
    return { store, held: () => JSON.stringify([store.getState(), [...keychain], [...files]]) };
}

beforeEach(() => {
    jest.useFakeTimers();
    mockListeners.clear();
});

test('leaving a home stops its listeners and erases it from every slice, the keychain and the files', async () => {
    const { store, held } = await familyPhone();
    expect(selectHomes(store.getState()).map(({ id }) => id)).toEqual(['lekki']);
    for (const kept of ['Cleaner', '4821937', 'secret', 'lekki.jpg', 'lekkiClip']) expect(held()).toContain(kept);

    store.dispatch(profileAs(null));
    expect(selectDevices(store.getState())).toEqual([]);
    await settle();
    expect(held()).not.toMatch(/lekki|emeka|Cleaner|4821937|secret/i);
    expect([...mockListeners.keys()].join()).not.toContain('emeka');
    expect(held()).toContain('media/soldClip.mp4');
});

test('somebody who becomes staff keeps only the devices shown to everybody, without their history', async () => {
    const { store, held } = await familyPhone();
    store.dispatch(profileAs('staff'));
    await settle();
    expect(selectDevices(store.getState())).toEqual([DOOR]);
    expect(held()).not.toMatch(/lekkiGate|lekkiClip|Cleaner|4821937|secret/);
    expect([...mockListeners.keys()].join()).not.toMatch(/passwords|accessEvents/);
});

test('a device that is no longer shown is erased, and one list never disturbs another', async () => {
    const { store, held } = await familyPhone();
    answer('users/amina/devices', [SHOP]);
    answer('users/emeka/devices', [DOOR]);
    await settle();
    expect(selectDevices(store.getState())).toEqual([DOOR, SHOP]);
    expect(selectHomes(store.getState()).map(({ id }) => id)).toEqual(['amina', 'lekki']);
    expect(held()).not.toMatch(/lekkiGate|lekkiClip|lekki\.jpg|secret/);
    expect(held()).toContain('4821937');
});

test('one report redraws one card', () => {
    const Tile = jest.fn(({ device }) => <Text>{`${device.name} ${device.batteryPct}`}</Text>);
    const [one, other] = ['one', 'other'].map((id) => ({ ...SHOP, id, name: id, batteryPct: 90 }));
    const store = renderScreen(<HomeScreen tiles={{ camera: Tile }} />, [
        devicesReceived({ list: [one, other], at: 1 }),
    ]);
    Tile.mockClear();
    act(() => store.dispatch(devicesReceived({ list: [{ ...one, batteryPct: 89 }, other], at: 2 })));
    expect(screen.getByText('one 89')).toBeVisible();
    expect(Tile.mock.calls.map(([{ device }]) => device.id)).not.toContain('other');
});
