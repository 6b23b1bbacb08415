import { URLS } from '../../dev/thisCopy.js';
import { expect, test, workbench } from '../support/fixtures.js';
import {
    cardOf,
    DASH_CAM,
    expectFact,
    expectPlaying,
    GATE,
    holdDown,
    LIVE,
    readVideo,
    videoOf,
} from '../support/video.js';

const DOOR = { kind: 'videoLock', name: 'Ilẹ̀kùn Olúwatóbilọ́ba' };
const CAR = { kind: 'tracker', name: 'Ọkọ̀ Bàbá Olúwafúnmiláyọ̀' };

/** Waits until the device's fact has stayed the same for two seconds. */
async function expectSteady(app, device, name) {
    await expect(async () => {
        const before = (await device.facts())[name];
        await app.page.waitForTimeout(2000);
        expect((await device.facts())[name]).toBe(before);
    }).toPass({ timeout: 10_000 });
}

test('Home shows a still, the camera plays live through fullscreen, and stops when hidden', async ({
    app,
    addDevice,
}) => {
    const requests = [];
    app.page.on('request', (request) => request.url().includes('/cameras/') && requests.push(request));
    const camera = await addDevice({ ...GATE, hasPublicAddress: true });
    await expect(cardOf(app, GATE).locator('img')).toHaveJSProperty('naturalWidth', 640);
    expect(await camera.facts()).toMatchObject({ 'Video sent': 'none', 'Reached by': 'local address' });

    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await app.tap('Turn sound on');
    await expect(videoOf(app)).toHaveJSProperty('muted', false);
    await expectPlaying(app);
    await app.sees(/^Direct, on this Wi-Fi · \d+ s behind$/);
    await app.seesNo('of data used');
    await app.look('camera-live');

    const width = async () => Math.round((await videoOf(app).boundingBox()).width);
    const framed = await width();
    await videoOf(app).dblclick({ delay: 30 });
    await expect.poll(width).toBeGreaterThan(2 * framed);

    await videoOf(app).evaluate((video) => {
        video.restarts = 0;
        video.addEventListener('emptied', () => video.restarts++);
    });
    await app.tap('Fullscreen');
    await expect.poll(() => videoOf(app).boundingBox()).toEqual({ x: 0, y: 0, ...app.page.viewportSize() });
    await expect(app.page.getByRole('dialog').getByRole('button', { name: 'SOS' })).toBeVisible();
    await app.look('camera-fullscreen');
    await app.tap('Exit fullscreen');
    await expect.poll(width).toBe(framed);
    await expectPlaying(app);
    expect(await readVideo(app, 'restarts')).toBe(0);

    await app.tap(/^\P{L}*Media/u);
    await expectSteady(app, camera, 'Video sent');
    await camera.change({ awayFromPhone: true });
    await app.tap('Back');
    await app.sees(LIVE);
    await app.sees('Direct, over the internet');
    await expectFact(camera, 'Reached by').toBe('remote address');
    expect(requests.filter((request) => request.headers().authorization || request.url().includes('eyJ'))).toEqual([]);
});

test('talk reaches the camera while held, and each arrow turns it', async ({ app, addDevice, context }) => {
    const camera = await addDevice(GATE);
    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await holdDown(app, 'Hold to talk');
    await app.sees('Allow the microphone');
    await app.page.mouse.up();
    await app.look('camera-no-microphone');

    await context.grantPermissions(['microphone']);
    await holdDown(app, 'Hold to talk');
    await app.sees('Speak now');
    await expect.poll(async () => parseFloat((await camera.facts())['Talk heard'])).toBeGreaterThan(1.5);
    await expect(videoOf(app)).toHaveJSProperty('muted', true);
    await app.page.mouse.up();
    await expect(videoOf(app)).toHaveJSProperty('muted', false);
    await expectSteady(app, camera, 'Talk heard');

    const { src } = (await workbench.get(`devices/${camera.id}`)).controls.find(({ type }) => type === 'audio');
    const loudest = await app.page.evaluate(async (url) => {
        const sound = await new AudioContext().decodeAudioData(await (await fetch(url)).arrayBuffer());
        return sound.getChannelData(0).reduce((peak, level) => Math.max(peak, level));
    }, URLS.workbench + src);
    expect(loudest).toBeGreaterThan(0.01);

    await app.tap('Pan/tilt');
    await app.look('camera-pan-tilt');
    for (const arrow of ['Pan left', 'Tilt up', 'Pan right', 'Tilt down']) {
        await app.tap(arrow);
        await expectFact(camera, 'Motor').toBe(`stopped after ${arrow.split(' ')[1]}`);
    }
    await camera.change({ losesStops: true });
    await holdDown(app, 'Pan right');
    await expectFact(camera, 'Pan').toBe('45° right');
    await app.page.mouse.up();
    await expectFact(camera, 'Motor').toBe('stopped after right');
    await app.tap('Close');

    await app.tap('Fullscreen');
    await holdDown(app, 'Hold to talk');
    await app.sees('Speak now');
    await app.page.keyboard.press('Escape');
    await expectSteady(app, camera, 'Talk heard');
    await app.page.mouse.up();

    await holdDown(app, 'Hold to talk');
    await app.sees('Speak now');
    await expectPlaying(app);
    await app.look('camera-talking');
    await app.page.goBack();
    await expectSteady(app, camera, 'Talk heard');
});

test('a setting is pending until the camera confirms it', async ({ app, addDevice }) => {
    const camera = await addDevice(GATE);
    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await app.tap('Settings', 'tab');
    await app.sees('Battery 78%');
    await expect(videoOf(app)).toHaveCount(0);

    await camera.change({ ackDelaySec: null });
    await app.tap('High', 'radio');
    await app.sees('to confirm high sensitivity');
    await app.tap('Power-save mode', 'switch');
    await app.sees('to confirm power-save on');
    await expect(app.button('Medium', 'radio')).toBeChecked();
    await app.look('camera-settings');

    await camera.change({ ackDelaySec: 0 });
    await expect(app.button('High', 'radio')).toBeChecked();
    await expect(app.button('Power-save mode', 'switch')).toBeChecked();
    await app.seesNo('Pending');
    expect(await camera.facts()).toMatchObject({ Motion: 'high', 'Power-save': 'on' });

    await camera.change({ batteryPct: 12 });
    await app.sees('Low battery 12%');
    await app.look('camera-low-battery');
});

test('each capability’s control is absent without it', async ({ app, addDevice }) => {
    const controls = {
        ptz: [app.button('Pan/tilt')],
        talk: [app.button('Hold to talk')],
        localRecord: [app.button('Record'), app.button('Playback', 'tab')],
        battery: [app.button('Camera', 'tablist').getByRole('tab', { name: 'Settings' })],
    };
    for (const lacking of Object.keys(controls)) {
        const capabilities = Object.keys(controls).filter((capability) => capability !== lacking);
        await addDevice({ kind: 'camera', name: `Without ${lacking}`, capabilities });
        await app.tap(new RegExp(`Without ${lacking}`));
        await app.sees(LIVE);
        for (const [capability, own] of Object.entries(controls)) {
            for (const control of own) await expect(control).toHaveCount(capability === lacking ? 0 : 1);
        }
        // The gear stands in for the Settings tab, and never beside it.
        await expect(app.button('Device settings')).toHaveCount(lacking === 'battery' ? 1 : 0);
        await app.tap('Back');
    }
});

test('a video lock shows its door, and a dash cam works alone or in its tracker’s screen', async ({
    app,
    addDevice,
}) => {
    await addDevice(DOOR);
    const dashCam = await addDevice(DASH_CAM);
    await cardOf(app, DOOR).click();
    await app.tap('Live', 'tab');
    await app.sees(LIVE);
    await expectPlaying(app);
    await app.look('video-lock-live');
    await app.tap('Device settings');
    await expect(app.button('Power-save mode', 'switch')).toBeVisible();
    await app.tap('Back');
    await app.tap('Back');

    await cardOf(app, DASH_CAM).click();
    await expectFact(dashCam, 'Video sent').toContain('front');
    await app.tap('Cabin', 'radio');
    await expectFact(dashCam, 'Video sent').toContain('cabin');
    await expectPlaying(app);
    await app.seesNo('Link to a vehicle');

    const tracker = await addDevice(CAR);
    await tracker.change({ fix: { lat: 6.45, lng: 3.4, speedKmh: 0 } });
    await app.tap(/Link to a vehicle/);
    await app.tap(CAR.name, 'radio');
    await app.sees('See where this vehicle is');
    await app.look('dash-cam');
    await app.tap(/See where this vehicle is/);
    await app.tap('Dash cam', 'tab');
    await app.sees(LIVE);
    await expect(app.page.getByRole('tablist')).toHaveCount(1);
    await app.look('vehicle-dash-cam');
    await app.tap(/Watch what it recorded earlier/);
    await expect(app.button('Clips', 'tab')).toHaveAttribute('aria-selected', 'true');
    await app.tap('Day before');
    await app.tap('Play');
    await expectPlaying(app);
    await app.look('vehicle-dash-cam-clip');

    await app.tap('Back');
    // The picture brings its controls, which move the rows beneath them.
    await app.sees(LIVE);
    await app.tap(/Dash cam settings/);
    await app.tap(/Linked vehicle/);
    await app.look('dash-cam-link');
    await app.tap('Unlink');
    await app.sees('Link to a vehicle');
    await app.open('/');
    await cardOf(app, CAR).click();
    await app.tap('Dash cam', 'tab');
    await app.sees('Is your dash cam in this vehicle?');
    await app.look('vehicle-dash-cam-offer');
    await app.tap(`Link ${DASH_CAM.name}`);
    await app.sees(LIVE);
    await app.tap('Back');
    await expect(cardOf(app, CAR)).toBeVisible();
    await expect(cardOf(app, DASH_CAM)).toHaveCount(0);
});
