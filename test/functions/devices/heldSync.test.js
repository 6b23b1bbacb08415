import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { tablePath } from '../../../functions/features/locks/pinTable.js';
import { Refusal } from '../../../functions/services/refusal.js';
import { transact } from '../../../functions/services/transact.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { addLock } from '../../support/lockClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const { store } = world.server;
const owner = await world.signIn();

/** A lock whose sync is waiting on the server. */
async function waitingLock(t) {
    const lock = await owner.addDevice({ kind: 'lock' });
    const sync = (report) => lock.sync({ state: { bolt: 'locked' }, ...report });
    const { watch } = store;
    let held;
    await new Promise((resolve) => {
        t.mock.method(store, 'watch', (...inputs) => (resolve(), watch(...inputs)));
        held = sync({ waitSec: 25 });
    });
    return { ...lock, sync, held };
}

/** A PIN that the waiting lock has just been handed. */
async function offeredPin(t) {
    const { id: deviceId, path, sync, held } = await waitingLock(t);
    const reads = t.mock.method(store, 'read').mock;
    const guest = { deviceId, name: 'Chidi', pin: '0482139', validFrom: world.now(), validTo: world.now() + DAY_MS };
    const { passwordId } = await owner.call('locks.createPin', guest);
    const [{ item, rev, value }] = (await held).desired;
    assert.equal(value.pin, guest.pin);
    return {
        ids: { deviceId, passwordId },
        reads,
        acknowledge: () => sync({ acks: [{ item, rev, ok: true }] }),
        read: () => world.read(`${path}/passwords/${passwordId}`),
    };
}

test('a new PIN reaches a waiting lock and turns active on the one read that makes it', async (t) => {
    const pin = await offeredPin(t);
    await pin.acknowledge();
    assert.equal(pin.reads.callCount(), 1);
    assert.equal((await pin.read()).status, 'active');
});

test('a rename between the offer and its answer is kept', async (t) => {
    const pin = await offeredPin(t);
    await owner.call('locks.renamePin', { ...pin.ids, name: 'Ngozi' });
    await pin.acknowledge();
    const { name, status } = await pin.read();
    assert.deepEqual([name, status], ['Ngozi', 'active']);
});

test('a freeze between the offer and its answer is still asked of the lock', async (t) => {
    const pin = await offeredPin(t);
    await owner.call('locks.freezePin', pin.ids);
    assert.equal((await pin.acknowledge()).desired[0].value.state, 'frozen');
    assert.equal((await pin.read()).status, 'pendingSync');
});

test('a lock that is removed while it waits, or before it answers, is told so and stays removed', async (t) => {
    const remove = (deviceId) => owner.call('devices.remove', { deviceId, anyway: true });
    const lock = await waitingLock(t);
    await Promise.all([assert.rejects(lock.held, { status: 410 }), remove(lock.id)]);

    const pin = await offeredPin(t);
    await remove(pin.ids.deviceId);
    await assert.rejects(pin.acknowledge(), { status: 410 });
});

test('a stale assumed record decides nothing, even when the work does not write it', async () => {
    const path = 'assumed/a';
    await store.commit([{ path, data: { n: 1 } }]);
    const assumed = await store.read([path]);
    await store.commit([{ path, data: { n: 2 } }]);
    assert.deepEqual(await transact(world.server, (tx) => tx.get(path), { assumed }), { n: 2 });
});

test('a stale assumed record refuses nothing', async () => {
    const path = 'assumed/b';
    const assumed = await store.read([path]);
    await store.commit([{ path, data: { n: 1 } }]);
    async function find(tx) {
        if (await tx.get(path)) return 'found';
        throw new Refusal('missing', 'There is none.');
    }
    assert.equal(await transact(world.server, find, { assumed }), 'found');
});

/** From now on, a watch shows the lock as `records` had it, and hears no more. */
function lagAt(t, records) {
    t.mock.method(store, 'watch', (path, onRecord) => {
        setImmediate(onRecord, records.find((record) => record.path === path) ?? { path, data: null });
        return () => {};
    });
}

test('a lagging watch does not hand back a PIN that the lock has dropped', async (t) => {
    const lock = await addLock(world, owner);
    const pin = await lock.createPin();
    lagAt(t, await store.read([lock.path, tablePath({ ownerId: owner.uid, id: lock.id })]));
    await pin.ask('revoke');
    await lock.confirm();
    assert.deepEqual((await lock.sync({ waitSec: 1 })).desired, []);
});

test('a watch that has yet to hear of a new lock does not tell it that it was removed', async (t) => {
    const lock = await addLock(world, owner);
    lagAt(t, []);
    assert.deepEqual((await lock.sync({ waitSec: 1 })).desired, []);
});
