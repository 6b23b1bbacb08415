/** Removing a device promises to delete its history, wherever that is kept. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { rewriteDocuments } from '../../../functions/services/rewriteDocuments.js';
import { EXIT_MS } from '../../../functions/shared/arming.js';
import { DAY_MS, HOUR_MS, lagosDayStart, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { armedHome, trigger } from '../../support/armedHome.js';
import { addLock } from '../../support/lockClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

async function remove(home, { id: deviceId }) {
    await home.call('devices.remove', { deviceId, anyway: true });
    await world.pass(SECOND_MS);
}

async function allThatIsKept({ uid }) {
    const collections = ['activity', 'incidents', 'homes', 'keyHolders'].map((name) => `users/${uid}/${name}`);
    return JSON.stringify(await Promise.all([...collections, `vaults/${uid}/arming`].map((path) => world.list(path))));
}

const activityWords = async (home) => (await home.activity()).map(({ body }) => body).join('\n');

test('a break-in and a change of mode stay, without the names of a removed lock or its guests', async () => {
    const home = await armedHome(world);
    const lock = await addLock(world, home, { name: 'Side gate', place: 'Alley' });
    const { id: passwordId } = await lock.createPin({ name: 'Chidi' });
    await lock.confirm();
    const guestPin = { deviceId: lock.id, method: 'guestPin', credentialId: passwordId };
    await home.call('locks.saveKeyHolder', { ...guestPin, name: 'Chidi', endsAway: true });
    await (await world.signIn()).call('homes.askToJoin', { pairingCode: lock.pairingCode });
    await home.setMode('away');
    await world.pass(EXIT_MS + SECOND_MS);
    await lock.sync({ triggers: [trigger('forced')] });
    await home.hall.send(trigger('tampered'));
    await world.pass(SECOND_MS);
    await lock.sync({ events: [lock.event({ method: 'guestPin', passwordId })] });
    assert.match(JSON.stringify(await home.breakIn()), /Chidi/);
    assert.match(await activityWords(home), /Chidi turned Away off/);

    await remove(home, lock);
    assert.doesNotMatch(await allThatIsKept(home), /Side gate|Alley|Chidi/);
    assert.match(await activityWords(home), /Somebody turned Away off/);
    const { status, events } = await home.breakIn();
    assert.deepEqual([status, events.map(({ device }) => device.name)], ['active', ['Lock (removed)', 'Hall']]);
});

test('"has not come in" goes on naming only the door that is left', async () => {
    await world.pass(lagosDayStart(world.now()) + DAY_MS + 15 * HOUR_MS - world.now());
    const home = await armedHome(world);
    const newLock = (name) => addLock(world, home, { name, heartbeatSec: 86400 });
    const [door, gate] = [await newLock('Back door'), await newLock('Side gate')];
    const card = { method: 'card', credentialId: 1 };
    const ada = { name: 'Ada', expected: { days: EVERY_DAY, byMin: 16 * 60, windowMin: 180 } };
    const { holderId } = await home.call('locks.saveKeyHolder', { deviceId: door.id, ...card, ...ada });
    await home.call('locks.assignKey', { deviceId: gate.id, ...card, holderId });
    await world.pass(HOUR_MS + 2 * MINUTE_MS);
    for (const lock of [door, gate]) await lock.sync();
    assert.match(await activityWords(home), /Ada did not open Back door or Side gate/);

    await remove(home, gate);
    assert.match(await activityWords(home), /Ada did not open Back door between/);
    await remove(home, door);
    assert.doesNotMatch(await allThatIsKept(home), /"Ada"|Back door|Side gate/);
});

test('a history of several pages is rewritten whole, with a change that was made meanwhile', async () => {
    const { store } = world.server;
    const collection = `users/${(await world.signIn()).uid}/activity`;
    const pathOf = (number) => `${collection}/${1000 + number}`;
    await store.commit(Array.from({ length: 450 }, (_, number) => ({ path: pathOf(number), data: { number } })));
    let change = [{ path: pathOf(1), data: { number: 1, changed: true } }];
    async function commit(writes) {
        if (change) await store.commit(change);
        change = null;
        return store.commit(writes);
    }

    const keepOdd = (data) => (data.number % 2 ? { ...data, kept: true } : null);
    await rewriteDocuments({ store: { ...store, commit } }, collection, [], keepOdd);
    const left = await world.list(collection);
    assert.deepEqual([left.length, left.every(({ kept }) => kept), left[0].changed], [225, true, true]);
});
