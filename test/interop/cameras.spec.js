import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOST } from '../../dev/addresses.js';
import { BridgeRig } from '../../dev/devices/bridge/BridgeRig.js';
import { URLS } from '../../dev/thisCopy.js';
import { MINUTE_MS } from '../../functions/shared/time.js';
import { runBridge } from '../support/bridgeProcess.js';
import { changeField, documentsIn } from '../support/emulatorData.js';
import { expect, test } from '../support/fixtures.js';
import { startAnnouncing } from '../support/onvif/announcements.js';
import { startOnvifCamera } from '../support/onvif/mockCamera.js';
import { credentialsOf, givePinBeforehand } from '../support/phoneCredentials.js';
import { CAMERA_LOGIN, startRtspCameras } from '../support/rtspCameras.js';
import { cardOf, expectPlaying, holdDown, LIVE, readVideo } from '../support/video.js';

// Each new connection to a camera waits for a key frame, and the porch's are 10 s apart.
const PATIENTLY = { timeout: 45_000 };

const stops = [];
test.beforeEach(givePinBeforehand);
test.afterEach(async () => {
    for (const stop of stops.splice(0).reverse()) await stop();
});

async function lookFor(app, address, password = CAMERA_LOGIN.password) {
    await app.tap(/^IP camera/);
    await app.type('Camera password', password);
    await app.type('Camera address', address);
    if (password === 'wrong') await app.look('bridge-camera-form');
    await app.tap('Save');
}

/** Makes the account's only device look like an IP camera that format 1 stored. */
async function giveItARecorder(app) {
    const { uid } = await credentialsOf(app);
    const [{ name }] = await documentsIn(`users/${uid}`, 'devices');
    const recorder = { mapValue: { fields: { stream: { stringValue: 'camera' } } } };
    await changeField(name.slice(name.indexOf('users/')), 'recorder', { recorder });
}

async function watch(app, name) {
    await app.open('/');
    await cardOf(app, { name: `.*${name}` }).click();
    await app.sees(LIVE, PATIENTLY);
    await expectPlaying(app);
}

/** Plugs in the bridge's own program, adds it in the app, and powers the RTSP `streams`. */
async function setUpHome(app, info, streams) {
    const folder = info.outputPath('bridge');
    function plugIn() {
        const bridge = runBridge({ serverUrl: URLS.functions, folder });
        stops.push(async () => info.attach('bridge', { body: (await (bridge.cutPower() || bridge.ended)).stderr }));
        return bridge;
    }
    const bridge = plugIn();
    const rtsp = await startRtspCameras(info.outputPath('rtsp'), streams);
    stops.push(rtsp.cutPower);
    const pairingCode = await bridge.pairingCode();
    await (await credentialsOf(app)).call('devices.claim', { pairingCode, name: 'Hall bridge' });
    return { folder, bridge, plugIn, rtsp };
}

async function addAs(app, found, name) {
    await app.button(found).click(PATIENTLY);
    await app.type('Name', name);
    await app.tap('Save');
    await app.sees(`${name} was added.`);
}

test('two RTSP cameras are watched at home, and through the relay after a power cut', async ({ app }, info) => {
    const { bridge, plugIn, rtsp } = await setUpHome(app, info, { gate: 'g711', porch: 'sparseKeyFrames' });
    await app.open('/through-bridge?kind=camera');
    await lookFor(app, rtsp.urlOf('porch'));
    await addAs(app, /^Camera 1/, 'Porch');
    await lookFor(app, rtsp.urlOf('gate'));
    await addAs(app, /^Camera 2/, 'Back gate');
    await watch(app, 'Back gate');
    await watch(app, 'Porch');
    await app.sees(/Direct, on this Wi-Fi/);
    // A player starts three segments from the end, so their length sets its delay.
    const playlist = await (await fetch(await readVideo(app, 'currentSrc'))).text();
    expect(playlist).toContain('#EXT-X-TARGETDURATION:1\n');

    await bridge.cutPower();
    rtsp.cutPower();
    plugIn();
    await rtsp.powerOn();
    // Away from home, the phone cannot reach the bridge.
    await app.page.route(/\/v1\/proof/, (route) => route.abort());
    await watch(app, 'Back gate');
    await watch(app, 'Porch');
    await app.sees(/Through Maigadi/);
    await app.tap('Playback', 'tab');
    // The oldest is the file that the power cut ended.
    await app.tap(/^(Motion|Recorded) at /, 'radio');
    await app.tap('Play');
    await expectPlaying(app);
});

test('a camera is found with no address, and the app says why its video stops', async ({ app }, info) => {
    const rtsp = await startRtspCameras(info.outputPath('rtsp'), { sub: 'g711' });
    const gate = await startOnvifCamera({ login: CAMERA_LOGIN, streams: [{ source: 'lens', url: rtsp.urlOf('sub') }] });
    const network = await startAnnouncing([{ urn: 'urn:uuid:gate', port: gate.port }]);
    let skippedMs = 0;
    // The bridge's own program would ask the real network.
    const rig = await BridgeRig.start({
        serverUrl: URLS.functions,
        uptimeMs: () => Math.round(performance.now()) + skippedMs,
    });
    stops.push(rtsp.cutPower, gate.stop, network.stop, () => rig.stop());
    rig.cameraNetwork.discover = network.discover;
    await rig.powerOn();
    await rig.bridge.syncNow();
    const { pairingCode } = rig.bridge.identity;
    await (await credentialsOf(app)).call('devices.claim', { pairingCode, name: 'Hall bridge' });

    await app.open('/through-bridge?kind=camera');
    await lookFor(app, '');
    await app.sees('Acme Eye 2', PATIENTLY);
    await app.look('bridge-camera-found');
    await addAs(app, /^Camera 1/, 'Back gate');
    await watch(app, 'Back gate');

    rtsp.cutPower();
    await rtsp.powerOn({ password: 'changed' });
    await expect.poll(() => rig.bridge.links.camera.devices[0].fault).toBe('wrongLogin');
    skippedMs += 2 * MINUTE_MS;
    await app.sees('The camera refuses the password that the bridge has.', PATIENTLY);
    await app.look('bridge-camera-password');
    await app.tap('Enter its password');
    await lookFor(app, rtsp.urlOf('sub'), 'changed');
    await app.sees(/The password was accepted/, PATIENTLY);
    await app.tap('Back');
    await app.sees(LIVE, PATIENTLY);
    await app.seesNo('This camera cannot alert you');
});

test('a format 1 camera moves to the bridge by ONVIF, turns, records and is erased', async ({
    app,
    addDevice,
}, info) => {
    await (await addDevice({ kind: 'camera', name: 'Back gate' })).change({ powered: false });
    await giveItARecorder(app);
    const { folder, bridge, rtsp } = await setUpHome(app, info, { main: 'h265', sub: 'g711' });
    // Like many, it calls its H.265 stream H.264.
    const streams = [
        { source: 'lens', width: 1920, url: rtsp.urlOf('main') },
        { source: 'lens', url: rtsp.urlOf('sub') },
    ];
    const gate = await startOnvifCamera({ login: CAMERA_LOGIN, streams, moves: true, profileT: true, hasStop: false });
    stops.push(gate.stop);

    await app.tap(/Back gate.*Needs a bridge/);
    await app.look('camera-needs-bridge');
    await app.tap('Move it to a bridge');
    await lookFor(app, rtsp.urlOf('main'), 'wrong');
    await app.sees(/refused that user name or password/, PATIENTLY);
    await lookFor(app, rtsp.urlOf('main'));
    await app.sees(/set the sub-stream to H\.264/, PATIENTLY);
    await app.look('bridge-camera-h265');
    await lookFor(app, `${HOST}:${gate.port}`);
    await app.sees('Tap the camera that is Back gate.', PATIENTLY);
    await app.look('camera-moving');
    await app.tap(/^Camera 1/);
    await app.sees('Back gate now uses Hall bridge.');

    await watch(app, 'Back gate');
    await app.tap('Record');
    await app.tap('Snapshot');
    await app.sees('Snapshot saved to Media');
    await app.sees(/Recording 0:(0[3-9]|[1-5]\d)/);
    await app.tap('Stop');
    await app.sees('Clip saved to Media');
    await app.tap('Pan/tilt');
    await holdDown(app, /left/i);
    await expect.poll(() => gate.commands).toContain('-0.5,0 for PT1S');
    await app.page.mouse.up();
    await expect.poll(() => gate.commands.at(-1)).toBe('0,0');
    await app.tap('Close');

    // This camera sends no events, so the bridge itself has noticed the passer-by.
    await app.tap('Playback', 'tab');
    await expect(app.button(/^Motion at /, 'radio').first()).toBeVisible();
    await app.tap('Device settings');
    await app.tap(/^Remove/);
    await app.sees(/The bridge erases its recordings/);
    await app.tap(/^Remove/);
    await app.sees('Back gate was removed.');
    await expect.poll(() => readFileSync(join(folder, 'cameras.json'), 'utf8')).toBe('{}');
    await expect.poll(() => readdirSync(join(folder, 'recordings'))).toEqual([]);

    await app.tap('Media');
    const [, seconds] = /0:(\d\d)/.exec(await app.button(/^Clip, /).getAttribute('aria-label'));
    await app.tap(/^Clip, /);
    await expect.poll(async () => Math.abs((await readVideo(app, 'duration')) - seconds)).toBeLessThan(1.5);
    const { stderr } = await bridge.cutPower();
    expect(stderr).toContain('401');
    expect(stderr).not.toContain('wrong');
});
