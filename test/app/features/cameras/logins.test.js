import { camerasFeature } from '../../../../features/cameras/index.js';
import { forgetLogins, keepLogins, loginsFor } from '../../../../features/cameras/services/recorder/logins.js';
import { SETTLE_MS } from '../../../../features/devices/services/followDevices.js';
import { devicesReceived } from '../../../../features/devices/slice.js';
import { provide } from '../../../../services/platform.js';
import { profileReceived } from '../../../../services/session.js';
import { storeAfter } from '../../../support/renderScreen.jsx';

const LOGINS = { recorder: { username: 'app', password: 'secret' } };
const [gate, yard] = ['gate', 'yard'].map((id) => ({
    id,
    recorder: { liveUrl: 'http://a.local', recorderLogin: true },
}));
const keychain = new Map();
const settle = () => jest.advanceTimersByTimeAsync(SETTLE_MS);

beforeEach(() => {
    jest.useFakeTimers();
    keychain.clear();
    const secureStore = {
        get: async (key) => keychain.get(key) ?? null,
        set: async (key, value) => keychain.set(key, value),
        delete: async (key) => keychain.delete(key),
    };
    provide({ secureStore, files: { clearFolder() {} } });
    return Promise.all([gate, yard].map((device) => keepLogins(device, LOGINS)));
});

test('a password is never offered to an address that it was not typed for', async () => {
    expect(await loginsFor(gate)).toEqual(LOGINS);
    expect(await loginsFor({ ...gate, recorder: { ...gate.recorder, playbackUrl: 'https://b.example' } })).toBeNull();
});

test('a camera that the server no longer lists is forgotten, but not one that only the cache lacks', async () => {
    const store = storeAfter([profileReceived({}), devicesReceived({ list: [], at: 1 })]);
    const stop = camerasFeature.whileSignedIn({ store });
    await settle();
    expect(await loginsFor(yard)).toEqual(LOGINS);
    store.dispatch(devicesReceived({ list: [gate], at: 2 }));
    await settle();
    expect([await loginsFor(gate), await loginsFor(yard)]).toEqual([LOGINS, null]);
    stop();
});

test('logins that were kept at the same moment are all forgotten', async () => {
    await forgetLogins();
    expect([...keychain]).toEqual([]);
});
