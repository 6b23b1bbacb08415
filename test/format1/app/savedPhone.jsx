/** Starts today's whole app, routes and all, on what a phone had stored in format 1. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { Provider } from 'react-redux';

import PhoneFullscreen from '../../../components/video/PhoneFullscreen.jsx';
import { createBackend } from '../../../services/backend.js';
import { provide } from '../../../services/platform.js';
import { startStore } from '../../../store/index.js';
import { createFakeMediaStore } from '../../support/fakeWorld.js';
import phones from '../saved/phones.json';

jest.mock('expo-router', () => jest.requireActual('expo-router'));
// The router's testing library swaps Reanimated for this mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: async () => ({ isConnected: false }),
}));
// Firestore never answers, so all that a screen shows has come from the phone's storage.
jest.mock('firebase/firestore', () => ({
    ...jest.requireActual('firebase/firestore'),
    onSnapshot: () => () => {},
    enableNetwork: async () => {},
    disableNetwork: async () => {},
}));
jest.mock('expo-video', () => {
    const player = { status: 'idle', addListener: () => ({ remove() {} }), replace() {} };
    return { VideoView: () => null, useVideoPlayer: jest.fn(() => player) };
});
jest.mock('expo-audio', () => ({}));
jest.mock('expo-camera', () => ({ Camera: {}, CameraView: () => null }));
// Nothing scrolls here, so a list draws all of its rows at once.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
    const { default: List } = jest.requireActual('react-native/Libraries/Lists/FlatList');
    return { __esModule: true, default: (props) => <List {...props} initialNumToRender={100} /> };
});
// The first test compiles every screen.
jest.setTimeout(300_000);

const FUNCTIONS_URL = 'https://functions.test';
const SETTLE_MS = 100;

const logger = { error: jest.fn() };

const doesNothing = (...methods) => Object.fromEntries(methods.map((method) => [method, jest.fn(async () => null)]));

function createFiles(sizes) {
    return {
        ...doesNothing('clearFolder', 'share'),
        uri: async (path) => `file:///${path}`,
        read: async (path) => new Uint8Array(sizes.get(path)),
        remove: async (path) => void sizes.delete(path),
        clear: async () => sizes.clear(),
        freeBytes: async () => 1e9,
    };
}

const createSecureStore = (entries) => ({
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    delete: async (key) => void entries.delete(key),
});

export const pass = (spanMs) => act(() => jest.advanceTimersByTimeAsync(spanMs));

export async function visit(route) {
    act(() => router.replace(route));
    await pass(SETTLE_MS);
}

/**
 * Opens the app with no network, at the moment when the phone `name` was saved. After `goOnline(answer)`, each call to
 * the functions is listed in `calls` and gets `answer(action, input)`. Any other request goes to `answerOthers`.
 */
export async function openPhone(name) {
    const { savedAt, storage, keychain, files } = phones[name];
    const phone = {
        files: new Map(Object.entries(files)),
        mediaStore: createFakeMediaStore(),
        localNotifications: {
            ...doesNothing('show', 'withdraw', 'clear', 'silencer'),
            isAllowed: async () => true,
            onTap: () => () => {},
        },
        foregroundService: doesNothing('hold', 'release'),
        calls: [],
        answerOthers: () => Promise.reject(new TypeError('Network request failed')),
        async goOnline(answer) {
            phone.answer = answer;
            act(() => addNetworkStateListener.mock.lastCall[0]({ isConnected: true }));
            await pass(SETTLE_MS);
        },
    };
    globalThis.fetch = async (url, options) => {
        if (!phone.answer || !url.startsWith(FUNCTIONS_URL)) return phone.answerOthers(url, options);
        const { action, input } = JSON.parse(options.body).data;
        phone.calls.push({ action, input, authorization: options.headers.Authorization });
        return { ok: true, json: async () => ({ result: phone.answer(action, input) }) };
    };

    jest.useFakeTimers({ now: savedAt });
    await AsyncStorage.multiSet(Object.entries(storage));
    const authPersistence = getReactNativePersistence(AsyncStorage);
    provide({
        audioRecorder: { startClip: () => new Promise(() => {}) },
        backend: createBackend({
            projectId: 'demo-maigadi',
            apiKey: 'local',
            functionsUrl: FUNCTIONS_URL,
            authPersistence,
        }),
        battery: { percent: async () => 64 },
        files: createFiles(phone.files),
        foregroundService: phone.foregroundService,
        Fullscreen: PhoneFullscreen,
        homeScreen: { offerSos: () => () => {} },
        localNotifications: phone.localNotifications,
        location: {
            ...doesNothing('lastKnown', 'current', 'start', 'stop'),
            access: async () => ({ level: 'always', switchedOn: true }),
        },
        logger,
        mediaStore: phone.mediaStore,
        phoneLock: { kind: async () => 'biometric' },
        secureStore: createSecureStore(new Map(Object.entries(keychain))),
    });
    const { store } = startStore();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    renderRouter('./app', { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> });
    await pass(SETTLE_MS);
    return phone;
}

afterEach(async () => {
    jest.clearAllTimers();
    await Promise.all([AsyncStorage.clear(), ...getApps().map(deleteApp)]);
    expect(logger.error.mock.calls.splice(0)).toEqual([]);
});
