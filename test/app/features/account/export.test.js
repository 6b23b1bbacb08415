import { getDocsFromServer } from 'firebase/firestore';

import { shareMyData } from '../../../../features/account/services/exportData.js';
import { provide } from '../../../../services/platform.js';

jest.mock('firebase/firestore', () => ({
    collection: (_db, path) => ({ path }),
    query: (...parts) => Object.assign({}, ...parts),
    where: () => ({}),
    limit: (count) => ({ count }),
    startAfter: ({ index }) => ({ from: index + 1 }),
    getDocsFromServer: jest.fn(),
}));
jest.useFakeTimers();

const BYTES_A_MS_ON_2G = 2.5;
const TOKEN = 'k'.repeat(32);
const PROFILE = { id: 'amina', phone: '+2348030000001', displayName: 'Ọláṣùbọ̀mí "Ade"' };
// Three hours of driving on each day of a month.
const TRACKS = Array.from({ length: 90 }, (_each, id) => ({
    id,
    points: '3600000,6.52441,3.37921,36,180\n'.repeat(360),
}));
const STORED = {
    'users/amina/devices': [
        { id: 'car', name: 'Corolla', vehicle: {} },
        { id: 'gas', name: 'Kitchen gas' },
    ],
    'users/amina/devices/car/tracks': TRACKS,
    'users/amina/devices/car/vehicle': [{ id: 'live', memory: JSON.stringify({ url: `https://m.ng/s/${TOKEN}` }) }],
    'users/amina/homes': [{ id: 'lekki' }],
    'users/amina/sosSessions': [{ id: 'sos', shareToken: TOKEN }],
};

/** Exports over 2G. `onRead(count, abort)` runs before each read, and may throw. */
async function runExport(onRead = () => {}) {
    const [pieces, progress, abort] = [[], [], new AbortController()];
    const files = { writeInPieces: (_path, produce) => produce((bytes) => pieces.push(bytes)), share: jest.fn() };
    provide({ backend: {}, files });
    getDocsFromServer.mockReset().mockImplementation(async ({ path, from = 0, count }) => {
        onRead(getDocsFromServer.mock.calls.length, abort);
        const page = (STORED[path] ?? []).slice(from, from + count);
        await new Promise((resolve) => setTimeout(resolve, 1500 + JSON.stringify(page).length / BYTES_A_MS_ON_2G));
        return { docs: page.map((data, index) => ({ index: from + index, data: () => data })) };
    });
    const sharing = shareMyData(PROFILE, { signal: abort.signal, onProgress: (step) => progress.push(step) });
    const [[outcome]] = await Promise.all([Promise.allSettled([sharing]), jest.runAllTimersAsync()]);
    return { outcome, pieces, progress, shares: files.share.mock.calls.length, text: Buffer.concat(pieces).toString() };
}

test('a month of driving is written in small pieces on 2G, whole and once, through a break in the link', async () => {
    const { pieces, progress, shares, text } = await runExport((count) => {
        if (count >= 15 && count < 25) throw Object.assign(new Error('Offline'), { code: 'unavailable' });
    });
    const { profile, devices, homes, sosSessions, invitations } = JSON.parse(text);
    expect(devices[0].tracks).toEqual(TRACKS);
    expect([profile, devices[1], homes]).toEqual([PROFILE, { id: 'gas', name: 'Kitchen gas' }, [{ id: 'lekki' }]]);
    expect([sosSessions, invitations, shares]).toEqual([[{ id: 'sos' }], { sent: [], received: [] }, 1]);
    expect(text).not.toContain(TOKEN);
    expect(text.match(/"vehicle"/g)).toHaveLength(1);
    expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThan(50000);
    expect(progress).toContainEqual(expect.objectContaining({ name: 'Corolla', waiting: true }));
    expect(progress.at(-1)).toMatchObject({ bytes: Buffer.byteLength(text), waiting: false });
});

test('an export that is stopped reads no more and shares nothing', async () => {
    const { outcome, shares } = await runExport((count, abort) => count === 12 && abort.abort());
    expect([outcome.status, shares, getDocsFromServer.mock.calls.length]).toEqual(['fulfilled', 0, 12]);
});

test('an export whose link never returns says so and shares nothing', async () => {
    const { outcome, shares } = await runExport(() => {
        throw Object.assign(new Error('Offline'), { code: 'unavailable' });
    });
    expect([outcome.reason.message, shares]).toEqual(['No connection', 0]);
});
