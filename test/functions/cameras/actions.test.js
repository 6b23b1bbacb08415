import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { areLinked } from '../../../functions/shared/cameras.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();

async function addCamera(traits) {
    const device = await owner.addDevice({ kind: 'camera', ...traits });
    return { ...device, report: (camera, acks) => device.sync({ state: { camera: { ...camera } }, acks }) };
}

test('a setting stays as the camera reported it until the camera confirms, however late', async () => {
    const camera = await addCamera({ capabilities: ['battery'] });
    await camera.report({ motionSensitivity: 'med', powerSave: true });
    await owner.call('cameras.configure', { deviceId: camera.id, powerSave: false });
    await world.pass(30 * SECOND_MS);
    const waiting = await camera.read();
    assert.deepEqual([waiting.camera.powerSave, waiting.requests.powerSave.status], [true, 'unconfirmed']);

    const { desired } = await camera.report();
    const [{ item, rev, value }, ...others] = desired.filter((each) => each.item !== 'cameraKey');
    assert.deepEqual([item, value, others], ['powerSave', false, []]);
    await camera.report({ powerSave: false }, [{ item, rev, ok: true }]);
    const done = await camera.read();
    assert.deepEqual([done.camera.powerSave, done.requests.powerSave.status], [false, 'confirmed']);

    const configure = (device, settings) => owner.call('cameras.configure', { deviceId: device.id, ...settings });
    await assert.rejects(configure(camera, { motionSensitivity: 'max' }), { field: 'motionSensitivity' });
    await assert.rejects(configure(await addCamera(), { powerSave: true }), { reason: 'unsupported' });
});

test('a fault in recording stands until the camera says that it has ended', async () => {
    const camera = await addCamera();
    for (const recordingFault of ['diskFull', null]) {
        await camera.report({ recordingFault });
        assert.equal((await camera.read()).camera.recordingFault, recordingFault);
    }
});

test('a tracker has one dash cam and a dash cam one tracker, even when links are made at once', async () => {
    const dashCams = [await addCamera({ kind: 'dashCam' }), await addCamera({ kind: 'dashCam' })];
    const trackers = [await owner.addDevice({ kind: 'tracker' }), await owner.addDevice({ kind: 'tracker' })];
    const link = (dashCam, tracker) =>
        owner.call('cameras.linkTracker', { deviceId: dashCam.id, trackerId: tracker?.id ?? null });
    async function trackerOfEach() {
        const [cams, cars] = await Promise.all(
            [dashCams, trackers].map((list) => Promise.all(list.map(({ read }) => read()))),
        );
        return cams.map((cam) => cars.flatMap((car, index) => (areLinked(cam, car) ? [index] : [])));
    }

    await Promise.all(dashCams.map((dashCam) => link(dashCam, trackers[0])));
    assert.deepEqual((await trackerOfEach()).flat(), [0]);
    await link(dashCams[0], trackers[0]);
    await link(dashCams[0], trackers[1]);
    await dashCams[0].report();
    assert.deepEqual(await trackerOfEach(), [[1], []]);
    await link(dashCams[0], null);
    assert.deepEqual(await trackerOfEach(), [[], []]);
    await assert.rejects(link(dashCams[0], dashCams[1]), { reason: 'noSuchDevice' });
});

test('another user’s ids are refused', async () => {
    const stranger = await world.signIn();
    const [mine, theirs] = [
        await addCamera({ kind: 'dashCam', capabilities: ['battery'] }),
        await stranger.addDevice({ kind: 'dashCam' }),
    ];
    const tracker = await owner.addDevice({ kind: 'tracker' });
    const calls = [
        ['cameras.configure', { deviceId: mine.id, powerSave: true }],
        ['cameras.linkTracker', { deviceId: mine.id, trackerId: null }],
        ['cameras.linkTracker', { deviceId: theirs.id, trackerId: tracker.id }],
    ];
    for (const call of calls) await assert.rejects(stranger.call(...call), { reason: 'noSuchDevice' });
});
