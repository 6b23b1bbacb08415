import {
    forgetDeadPins,
    forgetSeenPin,
    forgetUnseenPins,
    keepUnseenPin,
    loadUnseenPins,
} from '../../../../features/locks/services/unseenPins.js';
import { selectUnseenPins } from '../../../../features/locks/slice.js';
import { DAY_MS } from '../../../../functions/shared/time.js';
import { provide } from '../../../../services/platform.js';
import { signedIn } from '../../../../services/session.js';
import { storeAfter } from '../../../support/renderScreen.jsx';

const keychain = new Map();
const secureStore = {
    get: jest.fn(async (key) => keychain.get(key) ?? null),
    set: async (key, value) => void keychain.set(key, value),
    delete: async (key) => void keychain.delete(key),
};
provide({ secureStore });

beforeEach(() => {
    jest.useFakeTimers();
    keychain.clear();
});

async function startApp() {
    const store = storeAfter([signedIn('owner')]);
    await loadUnseenPins(store);
    return store;
}

const digitsIn = (store) => Object.values(selectUnseenPins(store.getState())).map(({ pin }) => pin);

test('digits outlast the app until they have been seen, and a retried save keeps its id', async () => {
    const store = await startApp();
    const digitsId = await keepUnseenPin(store, 'door', '048213');
    expect(await keepUnseenPin(store, 'door', '048213')).toBe(digitsId);

    const reopened = await startApp();
    expect(digitsIn(reopened)).toEqual(['048213']);
    await forgetSeenPin(reopened, digitsId);
    expect([digitsIn(reopened), keychain.size]).toEqual([[], 0]);
});

test('digits go when their PIN is revoked or was never saved, and at sign-out', async () => {
    const store = await startApp();
    const keep = (pin, deviceId = 'door') => keepUnseenPin(store, deviceId, pin);
    const passwords = [
        { digitsId: await keep('048213'), status: 'revoked' },
        { digitsId: await keep('905172'), status: 'syncFailed' },
    ];
    await keep('771204');
    await keep('590417', 'gate');

    await forgetDeadPins(store, 'door', passwords);
    expect(digitsIn(store)).toEqual(['905172', '771204', '590417']);
    jest.advanceTimersByTime(DAY_MS);
    await forgetDeadPins(store, 'door', passwords);
    expect(digitsIn(await startApp())).toEqual(['905172', '590417']);
    await forgetUnseenPins();
    expect(keychain.size).toBe(0);
});

test('a secure store that cannot be read stops no new PIN and loses no old one', async () => {
    await keepUnseenPin(await startApp(), 'door', '048213');
    secureStore.get.mockRejectedValueOnce(new Error('Locked')).mockRejectedValueOnce(new Error('Locked'));
    const store = await startApp();
    await keepUnseenPin(store, 'door', '905172');
    expect(digitsIn(store)).toEqual(['905172']);
    expect(digitsIn(await startApp())).toEqual(['048213']);
});
