import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures.js';
import { cardOf, DASH_CAM, expectPlaying, GATE, LIVE, readVideo, videoOf } from '../support/video.js';

const tiles = (app) => app.button(/^(Clip|Snapshot), /);

const fileCount = (app) =>
    app.page.evaluate(async () => {
        const files = await (await caches.open('maigadi-files')).keys();
        return files.filter(({ url }) => url.includes('/media')).length;
    });

test('snapshots and clips are saved, play offline after a restart, and are shared and deleted', async ({
    app,
    addDevice,
}) => {
    await addDevice(GATE);
    const dashCam = await addDevice(DASH_CAM);
    await expect(cardOf(app, DASH_CAM).locator('img')).toBeVisible();
    await app.look('home-cameras');
    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await app.tap('Snapshot');
    await app.sees('Snapshot saved to Media');
    await app.tap('Record');
    await app.sees(/Recording 0:0[1-9]/);
    await app.look('camera-recording');
    await app.tap('Stop');
    await app.sees('Clip saved to Media');

    await app.tap('Playback', 'tab');
    await app.tap('Day before');
    await app.sees('24 recordings');
    await app.tap('Timeline', 'slider');
    await app.sees(/^Motion at 1[12]:\d\d$/);
    await app.look('camera-playback');
    await app.tap('Play');
    await expectPlaying(app);
    await app.tap('Save clip');
    await app.sees('Open in Media');
    await app.tap('Back');

    // Leaving in the middle of a recording saves it.
    await cardOf(app, DASH_CAM).click();
    await app.tap('Cabin', 'radio');
    await app.tap('Record');
    await app.sees(/Recording 0:/);
    await app.tap('Back');
    await app.tap('Media');
    await expect(tiles(app)).toHaveCount(4);
    await app.seesNo('saved to Media');
    await app.look('media');

    await app.tap('Back');
    await app.tap('Settings');
    await app.tap(/^Sign out/);
    await app.sees('Saved clips and snapshots: 4');
    await app.look('sign-out-with-clips');
    await app.tap('Share my clips first');
    await Promise.all([app.page.waitForEvent('download'), app.tap('Share 1 of 4')]);
    await expect(app.button('Share 2 of 4')).toBeVisible();
    await app.tap('Stop selecting');
    await expect(tiles(app)).toHaveCount(4);
    await app.open(`/media?deviceId=${dashCam.id}`);
    await expect(tiles(app)).toHaveCount(1);

    await app.goOffline();
    await app.page.reload();
    await app.tap(GATE.name, 'radio');
    await expect(tiles(app)).toHaveCount(3);
    await app.tap(/^Snapshot, /);
    await expect(app.page.getByAltText(`Snapshot from ${GATE.name}`)).toHaveJSProperty('naturalWidth', 640);
    await app.look('media-snapshot');
    await app.tap('Back');

    await tiles(app).first().click();
    await expectPlaying(app);
    await app.tap('Pause');
    await app.tap('Position', 'slider');
    const middleSec = (await readVideo(app, 'duration')) / 2;
    await expect.poll(() => readVideo(app, 'currentTime')).toBeCloseTo(middleSec, 0);
    await app.look('media-clip');
    await videoOf(app).click();
    await expect(app.button('Play')).toBeHidden();
    const [shared] = await Promise.all([app.page.waitForEvent('download'), app.tap('Share')]);
    expect(readFileSync(await shared.path()).toString('latin1', 4, 8)).toBe('ftyp');

    expect(await fileCount(app)).toBe(7);
    await app.tap('Delete');
    await app.sees('Delete this clip?');
    await app.look('media-delete');
    await app.tap('Delete');
    await expect(tiles(app)).toHaveCount(2);
    await expect.poll(() => fileCount(app)).toBe(5);

    await app.tap('All', 'radio');
    await app.tap('Select');
    await app.page.getByRole('checkbox').first().click();
    await app.tap('Select all');
    await app.look('media-select');
    await app.tap('Delete 3 items');
    await app.tap('Delete');
    await app.sees('Nothing saved yet');
    await expect.poll(() => fileCount(app)).toBe(0);
    await app.look('media-empty');
});

test('a broken download, a full phone or a lost file says so, and leaves no half item', async ({
    app,
    addDevice,
    context,
}) => {
    const camera = await addDevice(GATE);
    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await app.tap('Record');
    await app.sees(/Recording 0:0[1-9]/);
    await app.page.reload();
    await app.sees('The app closed before it was saved');
    await camera.change({ breaksDownloads: true });
    await app.tap('Save again');
    await app.sees('The download broke off');
    await app.tap('Playback', 'tab');
    await app.look('camera-not-saved');
    expect(await fileCount(app)).toBe(0);

    await camera.change({ breaksDownloads: false, losesPictures: true });
    const browser = await context.newCDPSession(app.page);
    const { origin } = new URL(app.page.url());
    await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    await app.tap('Save again');
    await app.sees('This phone is full');
    expect(await fileCount(app)).toBe(0);

    await browser.send('Storage.overrideQuotaForOrigin', { origin });
    await app.tap('Save again');
    await app.sees('Clip saved to Media');
    await app.tap(/^\P{L}*Media/u);
    await tiles(app).click();
    await expectPlaying(app);

    await app.page.evaluate(() => caches.delete('maigadi-files'));
    await app.page.reload();
    await app.sees('Its file is missing or damaged');
    await app.look('media-damaged');
    await app.open('/saved/deleted');
    await app.sees('Not on this phone');
    await app.look('media-missing');
});
