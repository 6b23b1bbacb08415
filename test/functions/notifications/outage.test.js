import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { transact } from '../../../functions/services/transact.js';
import { userPath } from '../../../functions/shared/paths.js';
import { HOUR_MS, lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const titles = (messages) => messages.map(({ title }) => title);

async function homeWithHeartbeats(intervalsSec) {
    const home = await newHousehold(world);
    const devices = [];
    for (const heartbeatSec of intervalsSec)
        devices.push(await home.addDevice({ name: `Every ${heartbeatSec}`, heartbeatSec }));
    await Promise.all(devices.map((device) => device.report('normal')));
    return { home, devices };
}

test('a power cut that takes five devices sends one notice, and the next cut another', async () => {
    const { home, devices } = await homeWithHeartbeats([10, 10, 30, 60, 120]);
    const since = lagosClock(world.now());
    await world.pass(10 * MINUTE_MS);
    assert.deepEqual([home.pushes(), await home.activity()].map(titles), Array(2).fill(['5 devices offline']));
    assert.ok(home.pushes()[0].body.includes(` and 3 more have been offline since ${since}.`));
    assert.equal((await devices[0].detector()).status, 'offline');

    await devices[0].report('normal');
    await world.pass(MINUTE_MS);
    assert.deepEqual(
        home
            .pushes()
            .slice(1)
            .map(({ data }) => data.deviceId),
        [devices[0].id],
    );
});

test('a power cut is not held up by a slow device, which later joins its entry without a second push', async () => {
    const { home } = await homeWithHeartbeats([10, 1200]);
    await world.pass(MINUTE_MS);
    assert.equal(home.pushes().length, 1);
    await world.pass(HOUR_MS);
    assert.deepEqual([home.pushes().length, titles(await home.activity())], [1, ['2 devices offline']]);
});

test('a power cut that first takes a muted device still tells of the others', async () => {
    const { home } = await homeWithHeartbeats([1200]);
    const muted = await home.addDevice({ heartbeatSec: 10, channels: { push: false, sms: false, inApp: false } });
    await muted.report('normal');
    await world.pass(HOUR_MS);
    assert.deepEqual(
        home.pushes().map(({ body }) => body.startsWith('Every 1200 has been offline')),
        [true],
    );
});

test('a power cut that ends before the notice goes sends none', async () => {
    const { home, devices } = await homeWithHeartbeats([60]);
    await world.pass(140 * SECOND_MS);
    assert.equal((await devices[0].read()).online, false);
    await devices[0].report('normal');
    await world.pass(MINUTE_MS);
    assert.deepEqual(home.pushes(), []);
});

test('a power cut’s one entry later says when the power returned, and what is still offline', async () => {
    const { home, devices } = await homeWithHeartbeats([60, 120]);
    const bodies = async () => (await home.activity()).map(({ body }) => body.replace(/^.* went offline at \S+ /, ''));
    await world.pass(2 * HOUR_MS);
    const returned = `The power or network returned at ${lagosClock(world.now())}, after 2 h.`;
    await devices[0].report('normal');
    await world.pass(20 * SECOND_MS);
    assert.deepEqual(await bodies(), [`${returned} Every 120 is still offline.`]);
    await devices[1].report('normal');
    await world.pass(20 * SECOND_MS);
    assert.deepEqual([await bodies(), home.pushes().length], [[returned], 1]);
});

test('a removed device is taken out of past power cuts, and an entry goes with its last device', async () => {
    const { home, devices } = await homeWithHeartbeats([60, 120]);
    await world.pass(HOUR_MS);
    await Promise.all(devices.map((device) => device.report('normal')));
    await world.pass(20 * SECOND_MS);
    async function activityWithout({ id: deviceId }) {
        await home.call('devices.remove', { deviceId });
        await world.pass(SECOND_MS);
        return home.activity();
    }

    const left = await activityWithout(devices[0]);
    assert.deepEqual(titles(left), ['A device was offline']);
    assert.match(left[0].body, /^Every 120 went offline/);
    assert.doesNotMatch(JSON.stringify(left), /Every 60/);
    assert.deepEqual(await activityWithout(devices[1]), []);
});

test('each outage push replaces the last, and a router that keeps dropping is told of three times an hour', async () => {
    const { home, devices } = await homeWithHeartbeats([10]);
    for (let drop = 0; drop < 20; drop++) {
        await world.pass(3 * MINUTE_MS);
        await devices[0].report('normal');
    }
    assert.deepEqual(
        home.pushes().map(({ tag }) => tag),
        Array(3).fill(`outage-home-${home.uid}`),
    );
});

test('an owner who chose long cuts hears of no short one, though Activity lists it', async () => {
    const { home, devices } = await homeWithHeartbeats([60]);
    const path = userPath(home.uid);
    await transact(world.server, async (tx) => tx.set(path, { ...(await tx.get(path)), outageWaitHours: 1 }));
    await world.pass(59 * MINUTE_MS);
    await devices[0].report('normal');
    await world.pass(59 * MINUTE_MS);
    assert.deepEqual([home.pushes(), (await home.activity()).length], [[], 2]);
    await world.pass(MINUTE_MS);
    assert.deepEqual(titles(home.pushes()), ['Device offline']);
});

test('a refused outage push is dropped once the power is back', async () => {
    const { home, devices } = await homeWithHeartbeats([600]);
    world.push.behaviour = () => Promise.reject(new Error('Down'));
    await world.pass(21 * MINUTE_MS);
    await devices[0].report('normal');
    world.push.behaviour = null;
    await world.pass(15 * MINUTE_MS);
    assert.deepEqual([home.pushes(), (await home.activity()).length], [[], 1]);
});
