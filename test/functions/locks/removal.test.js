import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addLock } from '../../support/lockClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
const stranger = await world.signIn();

const newLock = () => addLock(world, owner);

test('removal names the working PINs before it changes anything, and purges even if the job was lost', async () => {
    const count = async () => (await world.read(`users/${owner.uid}`)).deviceCount;
    const lock = await newLock();
    const countBefore = await count();
    const pin = await lock.createPin();
    await lock.confirm();
    const remove = (anyway) => owner.call('devices.remove', { deviceId: lock.id, anyway });
    assert.deepEqual(await remove(), { removed: false, unconfirmed: ['Chidi'] });
    assert.deepEqual((await lock.sync({ events: [lock.event()] })).desired, []);
    assert.equal((await pin.read()).status, 'active');
    assert.deepEqual(await remove(true), { removed: true, unconfirmed: ['Chidi'] });
    await assert.rejects(lock.sync(), { status: 410 });
    await assert.rejects(lock.hello(), { status: 410 });

    world.loseTimers();
    await world.sweep();
    assert.deepEqual(
        [await lock.read(), await pin.read(), await lock.table(), await lock.log()],
        [null, null, null, []],
    );
    for (const collection of ['deviceKeys', 'pairings']) {
        assert.deepEqual(await world.list(collection, { where: [['deviceId', '==', lock.id]] }), []);
    }
    assert.equal(await count(), countBefore - 1);
});

test('removing a device that was reset and sold leaves its new owner’s pairing alone', async () => {
    const { id: deviceId, pairingCode } = await owner.addDevice({ kind: 'tracker' });
    const sold = await stranger.addDevice({ kind: 'tracker', pairingCode });
    assert.deepEqual(await owner.call('devices.remove', { deviceId }), { removed: true, unconfirmed: [] });
    assert.equal((await stranger.call('devices.lookUp', { pairingCode })).deviceId, sold.id);
});
