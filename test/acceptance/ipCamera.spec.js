import { HOST } from '../../dev/addresses.js';
import { AppDriver } from '../support/AppDriver.js';
import { expect, test as base } from '../support/fixtures.js';
import { startMockRecorder } from '../support/mockRecorder.js';
import { startOnvifCamera } from '../support/onvif/mockCamera.js';
import { cardOf, expectPlaying, GATE, LIVE } from '../support/video.js';

const CAMERA_LOGIN = { username: 'admin', password: 'gate&Key1' };

const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async home({}, give) {
        const [recorder, onvif] = await Promise.all([startMockRecorder(), startOnvifCamera({ login: CAMERA_LOGIN })]);
        await give({ recorder, onvif });
        recorder.stop();
        onvif.stop();
    },
});

/** The keys of the phone's storage that hold `text`. Those of the secure store start with "secure". */
const keysHolding = (app, text) =>
    app.page.evaluate((wanted) => Object.keys(localStorage).filter((key) => localStorage[key].includes(wanted)), text);

async function typeLogin(app, who, { username, password }) {
    await app.type(`${who} user name`, username);
    await app.type(`${who} password`, password);
}

async function findRecorder(app, recorder) {
    await app.tap('Add your first device');
    await app.tap(/IP camera/);
    await app.look('own-camera-prepare');
    await app.tap('Next');
    await app.type('Recorder address', recorder.address);
    await app.type('Playback address', recorder.address);
    await app.type('Stream name', 'camera');
}

test('an IP camera is saved only once its picture is live, and then plays its recordings', async ({ app, home }) => {
    await findRecorder(app, home.recorder);
    await app.type('Stream name', 'yard');
    await app.tap('Next');
    await app.sees('The recorder has no video under that name');
    await app.look('own-camera-recorder');
    await app.type('Stream name', 'camera');
    await app.tap('Next');

    home.recorder.codec = 'H.265';
    await app.tap('Skip');
    await app.sees('Set the camera to H.264');
    await app.sees('The recorder asks for no password');
    await expect(app.button('Save')).toHaveCount(0);
    await app.look('own-camera-unplayable');
    home.recorder.codec = 'H.264';
    await app.tap('Retry');
    await app.type('Name', GATE.name);
    await app.tap('Save');
    await app.choosePin();

    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await app.tap('Record');
    await app.tap('Stop');
    await app.tap('Playback', 'tab');
    await app.tap('Day before');
    await app.sees('Routine at 23:59');
    await app.look('own-camera-playback');
    await app.tap('Play');
    await expectPlaying(app);

    home.recorder.password = 'changed';
    await app.tap('Live', 'tab');
    await app.sees('Password refused');
    await app.look('own-camera-refused');
    await app.tap('Back');
    await app.look('own-camera-home');
    await app.tap('Media');
    await expect(app.button(/^Clip, /)).toBeVisible();
    await app.look('own-camera-media');
});

test('ONVIF adds snapshots and pan/tilt, and the passwords stay on each phone', async ({
    app,
    home,
    browser,
    phone,
}) => {
    const recorderLogin = { username: 'maigadi', password: 'for-the-recorder' };
    const { password } = recorderLogin;
    home.recorder.password = password;
    const sent = [];
    app.page.on('request', (request) => sent.push(request.url(), request.postData()));

    await findRecorder(app, home.recorder);
    await typeLogin(app, 'Recorder', recorderLogin);
    await app.tap('Next');
    await app.type('Camera address', `${HOST}:${home.onvif.port}`);
    await typeLogin(app, 'Camera', { ...CAMERA_LOGIN, password: 'guess' });
    await app.tap('Next');
    await app.sees('The camera refused this user name or password');
    await app.look('own-camera-onvif');
    await typeLogin(app, 'Camera', CAMERA_LOGIN);
    await app.tap('Next');
    await app.sees('Live view works');
    await app.look('own-camera-picture');
    await app.type('Name', GATE.name);
    await app.tap('Save');
    await app.choosePin();

    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await app.look('own-camera-live');
    await app.tap('Snapshot');
    await app.sees('Snapshot saved to Media');
    await app.tap('Pan/tilt');
    await app.tap('Pan right');
    await expect.poll(() => home.onvif.commands.slice(-2)).toEqual(['0.5,0 for PT1S', 'stop']);
    await app.tap('Close');
    await app.tap('Back');
    await expect(cardOf(app, GATE).locator('img')).toHaveJSProperty('naturalWidth', 640);
    for (const secret of [password, CAMERA_LOGIN.password]) {
        expect(await keysHolding(app, secret)).toEqual([expect.stringMatching(/^secure/)]);
        expect(sent.join()).not.toContain(secret);
    }

    const second = new AppDriver(await (await browser.newContext()).newPage());
    await second.signIn(phone, '2580');
    await cardOf(second, GATE).click();
    await second.sees('This phone needs the passwords');
    await second.look('own-camera-passwords');
    await typeLogin(second, 'Recorder', { ...recorderLogin, password: 'guess' });
    await typeLogin(second, 'Camera', CAMERA_LOGIN);
    await second.tap('Save');
    await second.sees('The recorder refused this user name or password');
    await typeLogin(second, 'Recorder', recorderLogin);
    await second.tap('Save');
    await second.sees(LIVE);

    await second.tap('Device settings');
    await second.look('own-camera-settings');
    await second.tap(/^Recorder/);
    await second.tap('Next');
    await second.tap('Skip');
    await second.tap('Save');
    await second.sees(`${GATE.name} was updated`);
    await cardOf(app, GATE).click();
    await app.sees('This phone needs the passwords');

    await second.tap('Settings');
    await second.tap(/^Sign out/);
    await second.tap('Sign out');
    await second.field('Phone number').waitFor();
    await expect.poll(() => keysHolding(second, password)).toEqual([]);

    await app.tap('Device settings');
    await app.tap('Remove device');
    await app.tap('Remove');
    await expect.poll(() => keysHolding(app, password)).toEqual([]);
});
