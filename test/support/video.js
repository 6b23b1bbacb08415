import { expect } from '@playwright/test';

export const LIVE = /^LIVE$/;

export const GATE = { kind: 'camera', name: 'Ẹnu ọ̀nà ilé Olúwadámilọ́lá', place: 'Ìta gbangba' };
export const DASH_CAM = { kind: 'dashCam', name: 'Ojú ọkọ̀ Adébáyọ̀' };

export const cardOf = (app, { name }) => app.button(new RegExp(`^\\P{L}*${name}`, 'u'));

export const videoOf = (app) => app.page.locator('video');

export const readVideo = (app, property) => videoOf(app).evaluate((video, name) => video[name], property);

/** The picture's time advances, and both pictures and sound are being decoded. */
export async function expectPlaying(app) {
    const startSec = await readVideo(app, 'currentTime');
    const frames = await readVideo(app, 'webkitDecodedFrameCount');
    await expect.poll(() => readVideo(app, 'currentTime')).toBeGreaterThan(startSec + 0.5);
    await expect.poll(() => readVideo(app, 'webkitDecodedFrameCount')).toBeGreaterThan(frames);
    expect(await readVideo(app, 'webkitAudioDecodedByteCount')).toBeGreaterThan(0);
}

export const expectFact = (device, name) => expect.poll(async () => (await device.facts())[name]);

/** Presses a button and keeps it down. `app.page.mouse.up()` lets go. */
export async function holdDown(app, name) {
    await app.button(name).hover();
    await app.page.mouse.down();
}
