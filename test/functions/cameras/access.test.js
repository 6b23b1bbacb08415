import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';

import express from 'express';
import fc from 'fast-check';

import { holderOf } from '../../../bridge/protocol/camera/tokens.js';
import { HOST } from '../../../dev/addresses.js';
import { cameraRoutes } from '../../../dev/devices/camera/routes.js';
import { Camera } from '../../../dev/devices/Camera.js';
import { cameraAddressSchema, PASS_LIFE_MS, TOKEN_LIFE_MS } from '../../../functions/shared/cameras.js';
import { addRiggedCamera } from '../../support/cameraRig.js';
import { HOUSEHOLD_PIN, newHousehold } from '../../support/household.js';
import { check } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
const localUrl = 'http://192.168.1.20:8080';
const challenge = 'a-challenge';
const open = (device) => owner.call('cameras.open', { deviceId: device.id, challenge });

async function addCamera() {
    const device = await owner.addDevice({ kind: 'camera' });
    const [keyItem] = (await device.sync({ state: { camera: { localUrl } } })).desired;
    const report = (camera) => device.sync({ state: { camera: { localUrl, keyId: keyItem.value.id, ...camera } } });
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
    const simulated = new Camera({ kind: 'camera', hasPublicAddress: true });
    simulated.obey(camera.keyItem);
    const listener = express()
        .use(cameraRoutes(new Map([[camera.id, simulated]])))
        .listen(0, HOST);
    context.after(() => listener.close().closeAllConnections());
    await once(listener, 'listening');

    const [{ token, proofs, expiresAt }, foreign] = [await open(camera), await open(other)];
    const clock = context.mock.method(Date, 'now', () => expiresAt - 1);
    const base = `http://${HOST}:${listener.address().port}/${simulated.serial}/local/v1`;
    const askForProof = (text, address) => fetch(`${base.replace('/local/', `/${address}/`)}/proof?challenge=${text}`);
    const proofFor = async (text, address = 'local') => (await (await askForProof(text, address)).json()).proof;
    assert.deepEqual({ local: await proofFor(challenge), remote: await proofFor(challenge, 'remote') }, proofs);
    assert.notEqual(proofs.local, proofs.remote);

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
    const forged = `${expiresAt}-${await proofFor(expiresAt)}`;
    for (const prefix of ['', `/${foreign.token}`, `/${extended}`, `/${forged}`, `/${owner.idToken}`]) {
        assert.deepEqual(await statusesWith(prefix), [401]);
    }
    clock.mock.mockImplementation(() => expiresAt);
    assert.deepEqual(await statusesWith(`/${token}`), [401]);
});

test('a pass opens the local address in its holder’s role, until it ends or the camera hears of a removal', async () => {
    const home = await newHousehold(world);
    const [camera, staff] = [await addRiggedCamera(world, home), await home.addMember('staff')];
    await home.call('homes.shareDevice', { deviceId: camera.id, shownTo: 'everybody' });
    const passOf = async (person) => (await camera.watchAs(person)).access.pass;
    function enter({ id, secret }, { address = 'local', now = world.now() } = {}) {
        const signature = createHmac('sha256', secret)
            .update(`${id.split('-')[0]}:${now + 1}`)
            .digest('hex');
        return holderOf(camera.endpoint.key.key, `${id}.${now + 1}-${signature}`, { address, now });
    }

    const pass = await passOf(staff);
    assert.deepEqual([enter(pass), enter(pass, { now: 0 })], ['viewer', 'viewer']);
    assert.equal(enter({ ...pass, id: pass.id.replace('viewer', 'phone') }), undefined);
    assert.equal(enter(pass, { address: 'remote' }), undefined);
    assert.equal(enter(pass, { now: world.now() + PASS_LIFE_MS }), undefined);

    await home.call('homes.removeMember', { homeId: home.uid, memberId: staff.uid, revokePins: false });
    await camera.sync();
    const ownersPass = await passOf(home);
    assert.deepEqual([enter(pass), enter(ownersPass)], [undefined, 'phone']);

    await home.call('phones.signOutOthers', { pin: HOUSEHOLD_PIN });
    await world.pass(0);
    await camera.sync();
    assert.equal(enter(ownersPass), undefined);
});

test('another user gets no token', async () => {
    const [camera, stranger] = [await addCamera(), await world.signIn()];
    await assert.rejects(stranger.call('cameras.open', { deviceId: camera.id, challenge }), { reason: 'noSuchDevice' });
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
    const { setAside } = await (await addCamera()).report({ remoteUrl: 'http://cam.example' });
    assert.equal(setAside[0].field, 'state.camera.remoteUrl');
});
