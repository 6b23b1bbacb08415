import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { askDevice } from '../../../functions/features/devices/requests.js';
import { transact } from '../../../functions/services/transact.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
const claim = (who, pairingCode) => who.call('devices.claim', { pairingCode, name: 'Mine' });
const ask = (device, request) =>
    transact(world.server, async (tx) => askDevice(tx, await tx.get(device.path), request));

test('a code is read whatever its case, spaces or dashes, and a second claim makes no second device', async () => {
    const device = await world.announce({ kind: 'tracker', pairingCode: 'ABCD-EFGH-2345' });
    await assert.rejects(device.sync({}), { status: 401 });
    const { deviceId } = await claim(owner, ' abcd efgh–2345 ');
    assert.equal((await claim(owner, 'ABCDEFGH2345')).deviceId, deviceId);
    assert.equal((await device.hello()).claimed, true);
    assert.equal((await device.sync({})).time, world.now());
    await assert.rejects(claim(await world.signIn(), 'ABCDEFGH2345'), { reason: 'alreadyOwned' });
});

test('another secret never replaces an announcement, which expires', async () => {
    const { pairingCode } = await world.announce({ kind: 'tracker' });
    await assert.rejects(world.announce({ kind: 'tracker', pairingCode }), { status: 409 });
    await world.pass(30 * MINUTE_MS);
    await assert.rejects(claim(owner, pairingCode), { reason: 'wrongPairingCode' });
});

test('a factory reset makes a new identity that another account can claim', async () => {
    const before = await owner.addDevice({ kind: 'tracker' });
    await world.announce({ kind: 'tracker', pairingCode: before.pairingCode });
    assert.notEqual((await claim(await world.signIn(), before.pairingCode)).deviceId, before.id);
});

test('twenty wrong codes block even the right one for ten minutes', async () => {
    const guesser = await world.signIn();
    const { pairingCode } = await world.announce({ kind: 'tracker' });
    for (let tries = 0; tries < 20; tries++) await assert.rejects(claim(guesser, 'WRONGCODE0'), { status: 404 });
    await assert.rejects(claim(guesser, pairingCode), { reason: 'tooMany' });
    await world.pass(10 * MINUTE_MS);
    assert.ok((await claim(guesser, pairingCode)).deviceId);
});

test('a malformed report gets a 400 that names the field, and changes nothing', async () => {
    const device = await owner.addDevice({ kind: 'gasDetector' });
    const before = await device.read();
    const reports = {
        seq: { seq: '2', state: { status: 'alarm' } },
        'state.status': { state: { status: 'fire' } },
        'state.batteryPct': { state: { status: 'normal', batteryPct: 101 } },
    };
    for (const [field, report] of Object.entries(reports)) {
        await assert.rejects(device.sync(report), ({ status, body }) => status === 400 && body.error.field === field);
    }
    assert.deepEqual(await device.read(), before);
});

test('offline is measured against the device’s own interval', async () => {
    const device = await owner.addDevice({ kind: 'tracker', heartbeatSec: 60 });
    await device.sync({});
    await world.pass(2 * MINUTE_MS);
    await device.sync({});
    await world.pass(134 * SECOND_MS);
    assert.equal((await device.read()).online, true);
    await world.pass(SECOND_MS);
    assert.equal((await device.read()).online, false);
});

test('a request wakes a held sync, and only an answer to its own revision confirms it', async () => {
    const device = await owner.addDevice({ kind: 'tracker' });
    const status = async () => (await device.read()).requests.light.status;
    const held = device.sync({ waitSec: 25 });
    await ask(device, { item: 'light', value: 'on' });
    const { rev } = (await held).desired.find(({ item, value }) => item === 'light' && value === 'on');

    await ask(device, { item: 'light', value: 'off' });
    await device.sync({ acks: [{ item: 'light', rev, ok: true }] });
    assert.equal(await status(), 'pending');
    await world.pass(30 * SECOND_MS);
    assert.equal(await status(), 'unconfirmed');
    assert.deepEqual((await device.sync({ acks: [{ item: 'light', rev: rev + 1, ok: true }] })).desired, []);
    assert.equal(await status(), 'confirmed');
});
