import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { askDevice } from '../../../functions/features/devices/requests.js';
import { transact } from '../../../functions/services/transact.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
const ask = (device, request) =>
    transact(world.server, async (tx) => askDevice(tx, await tx.get(device.path), request));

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
