import { prepareHome } from './homeRecorder.js';
import { HOST } from '../../dev/addresses.js';
import { AppDriver } from '../support/AppDriver.js';
import { expect, test as base } from '../support/fixtures.js';
import { startOnvifCamera } from '../support/onvif/mockCamera.js';
import { expectPlaying, LIVE, readVideo } from '../support/video.js';

const CAMERA_LOGIN = { username: 'admin', password: 'gate&Key1' };

const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async home({}, give, { outputDir }) {
        const home = await prepareHome(outputDir);
        const onvif = await startOnvifCamera({ login: CAMERA_LOGIN });
        await give({ ...home, onvif });
        home.stop();
        onvif.stop();
    },
});

/** The keys of the phone's storage that hold `text`. Those of the secure store start with "secure". */
const keysHolding = (app, text) =>
    app.page.evaluate((wanted) => Object.keys(localStorage).filter((key) => localStorage[key].includes(wanted)), text);

/** Starts the recorder on the settings that the app copies, types in where it is, and gives its password. */
async function setUpRecorder(app, home) {
    await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.tap('Add your first device');
    await app.tap(/IP camera/);
    await app.look('own-camera-prepare');
    await app.tap('Copy settings');
    await app.sees('Copied');
    await home.powerCamera();
    await home.startRecorder(await app.page.evaluate(() => navigator.clipboard.readText()));
    await app.tap('Next');
    await app.type('Recorder address', home.live);
    await app.type('Playback address', home.playback);
    return app.field('Recorder password').inputValue();
}

async function nameAndOpen(app) {
    await app.sees('Live view works');
    await app.sees('It is being recorded');
    await app.type('Name', 'Back gate');
    await app.look('own-camera-picture');
    await app.tap('Save');
    await app.tap(/Back gate.*Not monitored/);
    await app.sees(LIVE);
    await expectPlaying(app);
}

test('a real MediaMTX gives live video, a timeline and clips, and keeps them through the camera’s power cut', async ({
    app,
    home,
}) => {
    await setUpRecorder(app, home);
    await app.type('Stream name', 'yard');
    await app.tap('Next');
    await app.sees('The recorder has no video under that name');
    await app.look('own-camera-recorder');
    await app.type('Stream name', 'camera');
    await app.tap('Next');
    await app.tap('Skip');
    await nameAndOpen(app);
    for (const lacking of ['Snapshot', 'Pan/tilt', 'Hold to talk']) await expect(app.button(lacking)).toHaveCount(0);

    await app.tap('Record');
    await app.sees(/Recording 0:[1-5]\d/);
    await app.tap('Stop');
    await app.sees('Clip saved to Media');

    home.cutPower('camera', 'lens');
    await app.sees('Camera offline', { timeout: 60_000 });
    await app.sees('The recorder gets no video from the camera');
    await app.tap('Record');
    await app.sees('The recorder is not recording this camera now');
    await app.look('own-camera-offline');

    await app.tap('Playback', 'tab');
    await app
        .button(/^Routine at .*, ([6-9]|\d\d) seconds/, 'radio')
        .first()
        .click();
    await app.look('own-camera-playback');
    await app.tap('Play');
    await expectPlaying(app);
    await app.tap('Save clip');
    await app.sees('Open in Media');

    await home.powerCamera();
    await app.tap('Live', 'tab');
    await app.sees(LIVE, { timeout: 40_000 });
    await app.tap('Back');
    await app.seesNo('reporting');

    home.stop();
    await app.tap('Media');
    await expect(app.button(/^Clip, /)).toHaveCount(2);
    await app.look('own-camera-media');
    const [, minutes, seconds] = /(\d+):(\d\d)/.exec(
        await app
            .button(/^Clip, /)
            .first()
            .getAttribute('aria-label'),
    );
    await app
        .button(/^Clip, /)
        .first()
        .click();
    await expectPlaying(app);
    expect(Math.abs((await readVideo(app, 'duration')) - 60 * minutes - seconds)).toBeLessThan(1.5);
    expect(await app.page.evaluate(async () => (await (await caches.open('maigadi-files')).keys()).length)).toBe(2);
});

test('ONVIF adds snapshots and pan/tilt, and the passwords stay on each phone', async ({
    app,
    home,
    browser,
    phone,
}) => {
    const sent = [];
    app.page.on('request', (request) => sent.push(request.url(), request.postData()));
    const password = await setUpRecorder(app, home);
    await app.tap('Next');
    await app.type('Camera address', `${HOST}:${home.onvif.port}`);
    await app.type('Camera user name', CAMERA_LOGIN.username);
    await app.type('Camera password', 'guess');
    await app.tap('Next');
    await app.sees('The camera refused this user name or password');
    await app.look('own-camera-onvif');
    await app.type('Camera password', CAMERA_LOGIN.password);
    await app.tap('Next');
    await nameAndOpen(app);
    await app.look('own-camera-live');

    await app.tap('Snapshot');
    await app.sees('Snapshot saved to Media');
    await app.tap('Pan/tilt');
    await app.tap('Pan right');
    await expect.poll(() => home.onvif.commands.slice(-2)).toEqual(['0.5,0 for PT1S', 'stop']);
    await app.tap('Close');
    await app.tap('Back');
    await expect(app.button(/Back gate/).locator('img')).toHaveJSProperty('naturalWidth', 640);
    await app.look('own-camera-home');
    for (const secret of [password, CAMERA_LOGIN.password]) {
        expect(await keysHolding(app, secret)).toEqual([expect.stringMatching(/^secure/)]);
        expect(sent.join()).not.toContain(secret);
    }

    const second = new AppDriver(await (await browser.newContext()).newPage());
    await second.signIn(phone);
    await second.tap(/Back gate/);
    await second.sees('This phone needs the passwords');
    await second.look('own-camera-passwords');
    await second.type('Recorder user name', 'maigadi');
    await second.type('Recorder password', 'guess');
    await second.type('Camera user name', CAMERA_LOGIN.username);
    await second.type('Camera password', CAMERA_LOGIN.password);
    await second.tap('Save');
    await second.sees('The recorder refused this user name or password');
    await second.type('Recorder password', password);
    await second.tap('Save');
    await second.sees(LIVE);

    await second.tap('Device settings');
    await second.look('own-camera-settings');
    await second.tap(/^Recorder/);
    await second.tap('Next');
    await second.tap('Skip');
    await second.tap('Save');
    await second.sees('Back gate was updated');
    await app.tap(/Back gate/);
    await app.sees('This phone needs the passwords');

    await second.tap('Settings');
    await second.tap(/^Sign out/);
    await second.tap('Sign out');
    await second.sees('Sign in with your mobile number');
    await expect.poll(() => keysHolding(second, password)).toEqual([]);

    await app.tap('Device settings');
    await app.tap('Remove device');
    await app.tap('Remove');
    await expect.poll(() => keysHolding(app, password)).toEqual([]);
});
