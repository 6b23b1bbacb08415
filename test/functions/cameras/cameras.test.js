import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';

import express from 'express';
import fc from 'fast-check';

import { HOST } from '../../../dev/addresses.js';
import { cameraRoutes } from '../../../dev/devices/camera/routes.js';
import { Camera } from '../../../dev/devices/Camera.js';
import { areLinked, cameraAddressSchema, TOKEN_LIFE_MS } from '../../../functions/shared/cameras.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
const localUrl = 'http://192.168.1.20:8080';
const open = (device) => owner.call('cameras.open', { deviceId: device.id });

async function addCamera(traits) {
    const device = await owner.addDevice({ kind: 'camera', ...traits });
    const [keyItem] = (await device.sync({ state: { camera: { localUrl } } })).desired;
    const report = (camera, acks) =>
        device.sync({ state: { camera: { localUrl, keyId: keyItem.value.id, ...camera } }, acks });
    await report();
    return { ...device, keyItem, report };
}

test('a camera is sent its key until it has it, and again if it loses it, but the owner cannot read it', async () => {
    await assert.rejects(open(await owner.addDevice({ kind: 'camera' })), { reason: 'cameraNotReady' });

    const camera = await addCamera();
    assert.deepEqual((await camera.report()).desired, []);
    const access = await open(camera);
    assert.equal(access.localUrl, localUrl);
    assert.equal(access.expiresAt, world.now() + TOKEN_LIFE_MS);
    assert.ok(!JSON.stringify([access, await camera.read()]).includes(camera.keyItem.value.key));

    const [again] = (await camera.report({ keyId: null })).desired;
    assert.deepEqual(again.value, camera.keyItem.value);
    assert.ok(again.rev > camera.keyItem.rev);
});

test('a camera refuses a missing, expired, altered or foreign token on every path', async (context) => {
    const [camera, other] = [await addCamera(), await addCamera()];
    const simulated = new Camera({ kind: 'camera' });
    simulated.obey(camera.keyItem);
    const listener = express()
        .use(cameraRoutes(new Map([[camera.id, simulated]])))
        .listen(0, HOST);
    context.after(() => listener.close().closeAllConnections());
    await once(listener, 'listening');

    const [{ token, proof, expiresAt }, foreign] = [await open(camera), await open(other)];
    const clock = context.mock.method(Date, 'now', () => expiresAt - 1);
    const base = `http://${HOST}:${listener.address().port}/${simulated.serial}/local/v1`;
    assert.equal((await (await fetch(`${base}/proof?expiresAt=${expiresAt}`)).json()).proof, proof);

    const span = `from=${world.now() - 5000}&to=${world.now()}`;
    const gets = ['live.m3u8', 'init.mp4', 'snapshot.jpg', `recordings?${span}`, `clip.mp4?${span}`];
    const posts = ['move?direction=up', 'stop', 'talk?talkId=a&rate=16000'];
    async function statusesWith(prefix) {
        const answers = await Promise.all([
            ...gets.map((path) => fetch(`${base}${prefix}/main/${path}`)),
            ...posts.map((path) => fetch(`${base}${prefix}/${path}`, { method: 'POST', body: new Uint8Array(2) })),
        ]);
        return [...new Set(answers.map(({ status }) => status))];
    }

    assert.deepEqual(await statusesWith(`/${token}`), [200]);
    const extended = token.replace(expiresAt, expiresAt + TOKEN_LIFE_MS);
    for (const prefix of ['', `/${foreign.token}`, `/${extended}`, `/${expiresAt}-${proof}`, `/${owner.idToken}`]) {
        assert.deepEqual(await statusesWith(prefix), [401]);
    }
    clock.mock.mockImplementation(() => expiresAt);
    assert.deepEqual(await statusesWith(`/${token}`), [401]);
});

test('a setting stays as the camera reported it until the camera confirms, however late', async () => {
    const camera = await addCamera({ capabilities: ['battery'] });
    await camera.report({ motionSensitivity: 'med', powerSave: true });
    await owner.call('cameras.configure', { deviceId: camera.id, powerSave: false });
    await world.pass(30 * SECOND_MS);
    const waiting = await camera.read();
    assert.deepEqual([waiting.camera.powerSave, waiting.requests.powerSave.status], [true, 'unconfirmed']);

    const [{ item, rev, value }, ...others] = (await camera.report()).desired;
    assert.deepEqual([item, value, others], ['powerSave', false, []]);
    await camera.report({ powerSave: false }, [{ item, rev, ok: true }]);
    const done = await camera.read();
    assert.deepEqual([done.camera.powerSave, done.requests.powerSave.status], [false, 'confirmed']);

    const configure = (device, settings) => owner.call('cameras.configure', { deviceId: device.id, ...settings });
    await assert.rejects(configure(camera, { motionSensitivity: 'max' }), { field: 'motionSensitivity' });
    await assert.rejects(configure(await addCamera(), { powerSave: true }), { reason: 'unsupported' });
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
        ['cameras.open', { deviceId: mine.id }],
        ['cameras.configure', { deviceId: mine.id, powerSave: true }],
        ['cameras.linkTracker', { deviceId: mine.id, trackerId: null }],
        ['cameras.linkTracker', { deviceId: theirs.id, trackerId: tracker.id }],
    ];
    for (const call of calls) await assert.rejects(stranger.call(...call), { reason: 'noSuchDevice' });
});

test('plain HTTP is accepted only for a private address', async () => {
    const accepts = (address) => cameraAddressSchema.safeParse(address).success;
    const first = fc.oneof(fc.constantFrom(10, 127, 172, 192), fc.nat(255));
    const second = fc.oneof(fc.constantFrom(15, 16, 31, 32, 168), fc.nat(255));
    check(
        fc.property(first, second, fc.nat(255), (a, b, c) => {
            const isPrivate = a === 10 || a === 127 || (a === 172 && b >= 16 && b < 32) || (a === 192 && b === 168);
            const host = `${a}.${b}.${c}.9`;
            assert.equal(accepts(`http://${host}:81/cam`), isPrivate);
            assert.ok(accepts(`https://${host}`));
            for (const tail of ['.example', '@cam.example', '/?a=1']) assert.ok(!accepts(`http://${host}${tail}`));
        }),
    );
    assert.equal(cameraAddressSchema.parse(' http://gate.local/ '), 'http://gate.local');
    await assert.rejects((await addCamera()).report({ remoteUrl: 'http://cam.example' }), { status: 400 });
});
