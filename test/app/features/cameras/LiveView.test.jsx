import { act, fireEvent, screen } from '@testing-library/react-native';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { VideoView } from 'expo-video';
import { AppState } from 'react-native';

import PhoneFullscreen from '../../../../components/video/PhoneFullscreen.jsx';
import LiveView from '../../../../features/cameras/components/live/LiveView.jsx';
import { selectSaves } from '../../../../features/cameras/savesSlice.js';
import { networkChanged, networkTypeFound, serverAnswered } from '../../../../services/connection.js';
import { provide } from '../../../../services/platform.js';
import { Problem } from '../../../../utils/problemWords.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

const mockPlayers = [];

jest.mock('expo-screen-orientation', () => ({
    OrientationLock: {},
    lockAsync: jest.fn(async () => {}),
    unlockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-video', () => {
    const { useMemo } = require('react');
    function createPlayer(source) {
        const player = {
            source,
            status: source ? 'readyToPlay' : 'idle',
            get currentTime() {
                return Date.now() / 1000;
            },
            addListener: () => ({ remove() {} }),
            play: () => (player.playing = true),
            replace: (next) => Object.assign(player, { source: next, playing: false }),
        };
        if (source) mockPlayers.push(player);
        return player;
    }
    return { VideoView: () => null, useVideoPlayer: (source) => useMemo(() => createPlayer(source), [source]) };
});
jest.useFakeTimers();

async function pass(seconds) {
    for (let half = 0; half < 2 * seconds; half++) await act(() => jest.advanceTimersByTimeAsync(500));
}

const sources = () => mockPlayers.map(({ source }) => source);

const newToken = async () => ({ source: `token${mockPlayers.length}`, playlist: { uri: 'live' }, renewInMs: 20_000 });

const playlistFrom = (first) => `#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:${first}\n#EXTINF:1,\n${first}.m4s\n`;

const servePlaylist = (write) => (globalThis.fetch = jest.fn(async () => ({ text: async () => write() })));

beforeEach(() => void servePlaylist(() => playlistFrom(Date.now())));

async function watch(live = newToken, traits, device) {
    mockPlayers.length = 0;
    AppState.currentState = 'active';
    provide({ Fullscreen: PhoneFullscreen });
    const connect = () => new Promise((resolve) => setTimeout(resolve, 3000));
    const camera = { can: {}, views: ['main'], lagMs: 4000, live, connect, reconnect() {}, ...traits };
    const store = renderScreen(
        <LiveView feed={{ device: { id: 'gate', online: false, ...device }, camera, view: 'main' }} />,
        [serverAnswered()],
    );
    await pass(1);
    return store;
}

test('a camera that can only stream shows no other control, and fullscreen keeps its player', async () => {
    await watch();
    expect(screen.getAllByRole('button')).toHaveLength(2);
    fireEvent.press(screen.getByRole('button', { name: 'Fullscreen' }));
    expect(lockAsync).toHaveBeenCalledTimes(1);
    fireEvent.press(screen.getByRole('button', { name: 'Exit fullscreen' }));
    expect(unlockAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText('LIVE')).toBeVisible();
    expect(sources()).toEqual(['token0']);
});

test('the stream plays on while it fetches a new token, and stops in the background', async () => {
    await watch();
    await pass(21);
    expect(screen.getByText('LIVE')).toBeVisible();
    expect(sources()).toEqual(['token0']);
    await pass(4);
    expect(screen.getByText('LIVE')).toBeVisible();
    expect(sources()).toEqual([null, 'token1']);

    AppState.currentState = 'background';
    act(() => AppState.addEventListener.mock.lastCall[1]());
    expect(sources()).toEqual([null, null]);
});

test('a change of network stops the player, and the camera is found afresh', async () => {
    const store = await watch();
    act(() => void store.dispatch(networkTypeFound('CELLULAR')));
    expect(sources()).toEqual([null]);
    await pass(2);
    expect(sources()).toEqual([null, 'token1']);
    expect(screen.getByText('LIVE')).toBeVisible();
});

test('a moving picture is not LIVE until the playlist grows, and a playlist that fails to arrive is no growth', async () => {
    const answers = ['', playlistFrom(7), '<html>', playlistFrom(7)];
    servePlaylist(() => answers.shift() ?? playlistFrom(7));
    await watch();
    await pass(5);
    expect(screen.getByText('Checking if live')).toBeVisible();

    servePlaylist(() => `${playlistFrom(7)}#EXTINF:1,\n8.m4s\n`);
    await pass(8);
    expect(screen.getByText('LIVE')).toBeVisible();
    expect(fetch).toHaveBeenCalledTimes(1);
});

test('a playlist that never grows costs few requests', async () => {
    servePlaylist(() => playlistFrom(7));
    await watch();
    await pass(17);
    expect(fetch).toHaveBeenCalledTimes(15);
});

test('a camera that never answers is offline after three tries', async () => {
    const live = jest.fn(() => new Promise(() => {}));
    await watch(live);
    await pass(54);
    expect(screen.getByText('Camera offline')).toBeVisible();
    expect(live).toHaveBeenCalledTimes(3);
});

test('a camera is not blamed when it is the server that fails', async () => {
    await watch(() => Promise.reject(new Problem('serverFault')));
    await pass(10);
    expect(screen.getByText(/The server could not/)).toBeVisible();
});

test('a phone whose data has run out says "No connection" before the app has noticed', async () => {
    await watch(() => Promise.reject(new Problem('offline')));
    await pass(1);
    expect(screen.getByText('No connection')).toBeVisible();
});

const by = (route) => async () => ({ ...(await newToken()), route, renewInMs: null });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('"Camera offline" hides the controls, and clears by itself once the camera is filming again', async () => {
    const live = jest.fn(() => Promise.reject(new Problem('serverFault')));
    await watch(live, { can: { talk: true, replay: true, move: true } });
    await pass(30);
    expect(screen.getByText('Camera offline')).toBeVisible();
    expect(screen.queryByRole('button', { name: /talk|Record|Pan/ })).toBeNull();
    live.mockImplementation(newToken);
    await pass(15);
    expect(screen.getByText('LIVE')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /talk|Record|Pan/ })).toHaveLength(3);
});

test('on the home’s Wi-Fi the picture outlasts the internet and a change of signal, but not a hop', async () => {
    const isStillLocal = jest.fn(async () => true);
    const store = await watch(by('local'), { isStillLocal });
    await act(async () => [networkChanged(false), networkTypeFound(null)].forEach((action) => store.dispatch(action)));
    expect(screen.getByText('Direct, on this Wi-Fi · 4 s behind')).toBeVisible();
    expect(sources()).toEqual(['token0']);
    isStillLocal.mockResolvedValue(false);
    await act(async () => void store.dispatch(networkTypeFound(null)));
    expect(sources()[0]).toBeNull();
});

test('a relayed picture stops after three idle minutes, until it is asked for again', async () => {
    await watch(by('relay'));
    const skip = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
    await skip(100);
    await press('Turn sound on');
    await skip(179);
    expect(sources()).toEqual(['token0']);
    await skip(2);
    expect(sources()).toEqual([null]);
    fetch.mockClear();
    await skip(60);
    expect(fetch).not.toHaveBeenCalled();
    await press('Keep watching');
    await pass(1);
    expect(screen.getByText('LIVE')).toBeVisible();
});

test('a relay that refuses says why, and the camera is not called offline', async () => {
    const error = { reason: 'relayUsedUp', message: 'The minutes are used up.' };
    globalThis.fetch = async () => ({ status: 403, text: async () => JSON.stringify({ error }) });
    await watch(by('relay'), {}, { online: true, camera: {} });
    await pass(20);
    expect(screen.getByText(error.message)).toBeVisible();
    expect(screen.queryByText('Camera offline')).toBeNull();
});

test('Snapshot and Record ask for what was on screen, 40 s behind, and a second tap saves nothing twice', async () => {
    const slow = () => jest.fn(() => new Promise(() => {}));
    const camera = {
        can: { snapshot: true, replay: true },
        snapshot: slow(),
        clip: slow(),
        now: async () => Date.now(),
    };
    const store = await watch(by('local'), camera);
    const [player] = mockPlayers;
    const from = (player.currentLiveTimestamp = Date.now() - 40_000);
    await pass(0.5);
    expect(screen.getByText(/4[01] s behind/)).toBeVisible();

    camera.snapshot.mockClear();
    const button = screen.getByRole('button', { name: 'Snapshot' });
    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
    expect(camera.snapshot.mock.calls).toEqual([['main', from]]);

    await press('Record');
    player.currentLiveTimestamp += 7000;
    await pass(2);
    expect(selectSaves(store.getState())[1]).toMatchObject({ status: 'marking', from, to: from + 9000 });
    await press('Stop');
    expect(camera.clip.mock.calls).toEqual([['main', { from, to: from + 7000 }]]);
});

test('Record that is tapped on the very first frame marks that frame’s time', async () => {
    const answersLate = () => new Promise((resolve) => setTimeout(resolve, 1000)).then(by('local'));
    const camera = { can: { replay: true }, now: async () => {}, clip: () => new Promise(() => {}) };
    const store = await watch(answersLate, camera);
    act(() => screen.UNSAFE_getByType(VideoView).props.onFirstFrameRender());
    await press('Record');
    expect(selectSaves(store.getState())).toMatchObject([{ from: Date.now() - 4000 }]);
});
