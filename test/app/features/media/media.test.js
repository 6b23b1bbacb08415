import fc from 'fast-check';

import { mediaRows } from '../../../../features/media/components/MediaScreen.jsx';
import { mediaFeature } from '../../../../features/media/index.js';
import { DAY_MS, lagosDayStart } from '../../../../functions/shared/time.js';
import { saveMedia } from '../../../../services/mediaFiles.js';
import { MAX_MEDIA_ITEMS, selectMedia } from '../../../../services/mediaSlice.js';
import { provide } from '../../../../services/platform.js';
import { signedOut } from '../../../../services/session.js';
import { check } from '../../../support/properties.js';
import { storeAfter } from '../../../support/renderScreen.jsx';

jest.useFakeTimers();

const device = { id: 'd'.repeat(32), name: 'ọ'.repeat(60) };
const CLIP = {
    device,
    view: 'cabin',
    takenAt: Date.now(),
    picture: { uri: 'picture' },
    clip: { uri: 'clip' },
    durationSec: 300,
};

/** A phone on which the clip's picture arrives, and the clip itself as `fetchClip` decides. */
function phoneWhere(fetchClip) {
    const disk = new Set();
    async function download(path, url, options) {
        const bytes = url === 'clip' ? await fetchClip(options) : 30_000;
        disk.add(path);
        return bytes;
    }
    provide({ files: { download, remove: async (path) => disk.delete(path), freeBytes: async () => 1e9 } });
    return { disk, store: storeAfter() };
}

const stalls = ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

test.each([
    ['breaks off', () => Promise.reject(new Error('unexpected end of stream')), 'brokenDownload'],
    ['stalls', stalls, 'brokenDownload'],
    ['is empty', async () => 0, 'brokenDownload'],
    ['fills the disk', () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)')), 'phoneFull'],
])('a clip that %s leaves no item and no file', async (_what, fetchClip, reason) => {
    const { disk, store } = phoneWhere(fetchClip);
    const failure = store.dispatch(saveMedia(CLIP)).catch((error) => error);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await failure).toMatchObject({ reason });
    expect([...disk, ...selectMedia(store.getState())]).toEqual([]);
});

test('a clip is kept although its picture is missing', async () => {
    const { store } = phoneWhere(() => Promise.reject(new Error('response has status: 404')));
    await store.dispatch(saveMedia({ ...CLIP, picture: { uri: 'clip' }, clip: { uri: 'whole' } }));
    expect(selectMedia(store.getState())).toMatchObject([{ type: 'clip', bytes: 30_000 }]);
});

test('the next start removes what a killed save left', async () => {
    const { disk, store } = phoneWhere(() => new Promise(() => {}));
    store.dispatch(saveMedia(CLIP));
    await jest.advanceTimersByTimeAsync(1);
    expect(disk.size).toBe(1);
    mediaFeature.whileSignedIn({ store });
    expect([...disk, ...selectMedia(store.getState())]).toEqual([]);
});

test('a save that ends after a sign-out is thrown away', async () => {
    const { disk, store } = phoneWhere(async () => store.dispatch(signedOut()) && 1000);
    await expect(store.dispatch(saveMedia(CLIP))).rejects.toMatchObject({ reason: 'signedOut' });
    expect([...disk, ...selectMedia(store.getState())]).toEqual([]);
});

test('a full list is stored in under 1 MB, and takes no more', async () => {
    const { store } = phoneWhere(async () => 150e6);
    await store.dispatch(saveMedia(CLIP));
    const items = Array(MAX_MEDIA_ITEMS).fill(selectMedia(store.getState())[0]);
    const stored = JSON.stringify([items, Array(200).fill(device)].map((field) => JSON.stringify(field)));
    expect(Buffer.byteLength(stored)).toBeLessThan(1e6);
    await expect(saveMedia(CLIP)(store.dispatch, () => ({ media: { items } }))).rejects.toMatchObject({
        reason: 'mediaFull',
    });
});

test('the grid shows every item once and in order, under one heading for each day', () => {
    check(
        fc.property(
            fc.array(fc.nat(5 * DAY_MS), { size: 'medium' }),
            fc.integer({ min: 1, max: 4 }),
            (times, columns) => {
                const items = times.sort((a, b) => b - a).map((createdAt, id) => ({ id, createdAt }));
                const rows = mediaRows(items, columns);
                expect(rows.flatMap((row) => row.items)).toEqual(items);
                expect(rows.flatMap(({ day }) => day ?? [])).toEqual([...new Set(times.map(lagosDayStart))]);
                expect(rows.filter((row) => row.items.length > columns)).toEqual([]);
            },
        ),
    );
});
