import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { notify, notifyAccount } from '../../../functions/features/notifications/notify.js';
import { transact } from '../../../functions/services/transact.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const SECURITY = { level: 'security', title: 'Lock jammed', body: 'The back door is jammed.' };
const heartbeat = (device, batteryPct) => device.sync({ state: { status: 'normal', bolt: 'locked', batteryPct } });
const titles = (messages) => messages.map(({ title }) => title);

describe('every toggle against every kind of alert', () => {
    const ALERTS = {
        alarm: [(device) => device.report('alarm'), { push: true, inApp: true }],
        security: [
            (device) => transact(world.server, async (tx) => notify(tx, await tx.get(device.path), SECURITY)),
            { push: true, inApp: true },
        ],
        test: [
            (device) => device.sync({ state: { status: 'normal', testing: true } }),
            { push: true, sms: false, inApp: true },
        ],
        fault: [(device) => device.report('fault')],
        'low battery': [(device) => heartbeat(device, 19)],
        offline: [(device) => heartbeat(device).then(() => world.pass(MINUTE_MS))],
    };

    for (let bits = 0; bits < 8; bits++) {
        const channels = { push: Boolean(bits & 1), sms: Boolean(bits & 2), inApp: Boolean(bits & 4) };
        test(JSON.stringify(channels), async () => {
            const home = await newHousehold(world);
            const device = await home.addDevice({ channels, heartbeatSec: 10 });
            const counts = async () => [home.pushes(), home.texts(), await home.activity()].map(({ length }) => length);
            // Backwards, because the alarm latches and so must come last.
            for (const [kind, [raise, whateverTheToggles]] of Object.entries(ALERTS).reverse()) {
                const before = await counts();
                await raise(device);
                const added = (await counts()).map((count, index) => count - before[index]);
                assert.deepEqual(added, Object.values({ ...channels, ...whateverTheToggles }).map(Number), kind);
            }
        });
    }
});

test('a low battery alerts once while it wavers, and again after a recharge', async () => {
    const home = await newHousehold(world);
    const device = await home.addDevice();
    await heartbeat(device, 20);
    assert.equal(home.pushes().length, 0);
    for (const batteryPct of [19, 20, 19, undefined, 22, 0]) await heartbeat(device, batteryPct);
    assert.equal(home.pushes().length, 1);
    for (const batteryPct of [100, 19]) await heartbeat(device, batteryPct);
    assert.equal(home.pushes().length, 2);
});

test('every kind of device tells of a low battery and of going offline', async () => {
    const home = await newHousehold(world);
    for (const kind of Object.keys(DEVICE_KINDS)) {
        const device = await home.addDevice({ kind, name: kind, heartbeatSec: 10 });
        await heartbeat(device, 5);
        assert.deepEqual(home.pushes().at(-1).data, { level: 'upkeep', deviceId: device.id });
    }
    await world.pass(MINUTE_MS);
    assert.deepEqual(titles(home.pushes()), [...Array(7).fill('Low battery'), '7 devices offline']);
    assert.match(home.pushes().at(-1).body, / and 2 more\./);
});

describe('a power cut', () => {
    async function homeWithHeartbeats(intervalsSec) {
        const home = await newHousehold(world);
        const devices = [];
        for (const heartbeatSec of intervalsSec)
            devices.push(await home.addDevice({ name: `Every ${heartbeatSec}`, heartbeatSec }));
        await Promise.all(devices.map((device) => heartbeat(device)));
        return { home, devices };
    }

    test('that takes five devices sends one notice, and the next cut another', async () => {
        const { home, devices } = await homeWithHeartbeats([10, 10, 30, 60, 120]);
        const since = lagosClock(world.now());
        await world.pass(10 * MINUTE_MS);
        assert.deepEqual([home.pushes(), await home.activity()].map(titles), Array(2).fill(['5 devices offline']));
        assert.ok(home.pushes()[0].body.startsWith(`Not monitored since ${since}: `));
        assert.equal((await devices[0].detector()).status, 'offline');

        await heartbeat(devices[0]);
        await world.pass(MINUTE_MS);
        assert.deepEqual(
            home
                .pushes()
                .slice(1)
                .map(({ data }) => data.deviceId),
            [devices[0].id],
        );
    });

    test('is not held up by a slow device, which later joins Activity without a second push', async () => {
        const { home } = await homeWithHeartbeats([10, 1200]);
        await world.pass(MINUTE_MS);
        assert.equal(home.pushes().length, 1);
        await world.pass(HOUR_MS);
        assert.deepEqual([home.pushes().length, (await home.activity()).length], [1, 2]);
    });

    test('that first takes a muted device still tells of the others', async () => {
        const { home } = await homeWithHeartbeats([1200]);
        await heartbeat(
            await home.addDevice({ heartbeatSec: 10, channels: { push: false, sms: false, inApp: false } }),
        );
        await world.pass(HOUR_MS);
        assert.deepEqual(
            home.pushes().map(({ body }) => body.includes(': Every 1200.')),
            [true],
        );
    });

    test('that ends before the notice goes sends none', async () => {
        const { home, devices } = await homeWithHeartbeats([60]);
        await world.pass(140 * SECOND_MS);
        assert.equal((await devices[0].read()).online, false);
        await heartbeat(devices[0]);
        await world.pass(MINUTE_MS);
        assert.deepEqual(home.pushes(), []);
    });
});

test('a token that one account registers stops serving the last account on that phone', async () => {
    for (const allowed of [true, false]) {
        const seller = await newHousehold(world, { pushToken: 'one phone' });
        const buyer = await newHousehold(world, { pushToken: 'one phone', allowed });
        for (const { uid } of [seller, buyer]) await transact(world.server, (tx) => notifyAccount(tx, uid, SECURITY));
        assert.deepEqual([seller.pushes().length, buyer.pushes().length], [0, 1]);
    }
});

test('signing in again on one phone does not double its pushes', async () => {
    const home = await newHousehold(world, { pushToken: 'same phone' });
    await world.pass(MINUTE_MS);
    await (await world.signIn(home.phone)).call('notifications.registerPush', { pushToken: 'same phone' });
    await transact(world.server, (tx) => notifyAccount(tx, home.uid, SECURITY));
    assert.deepEqual(home.pushes().at(-1).tokens, ['same phone']);
});

test('the locked-screen test rings the asking phone after ten seconds, and says truly how it went', async () => {
    const home = await newHousehold(world, { pushToken: 'asking phone' });
    await world.pass(MINUTE_MS);
    const other = await world.signIn(home.phone);
    await assert.rejects(other.call('notifications.testPush'), { reason: 'notSetUp' });
    await other.call('notifications.registerPush', { pushToken: 'other phone' });

    for (const [outcome, behaviour] of [
        ['failed', () => Promise.reject(new Error('Down'))],
        ['sent', null],
    ]) {
        world.push.behaviour = behaviour;
        const { testId: id } = await home.call('notifications.testPush');
        await world.pass(10 * SECOND_MS);
        assert.deepEqual((await world.read(userPath(home.uid))).pushTest, { id, outcome });
    }
    assert.deepEqual(
        home
            .pushes()
            .filter(({ urgent }) => urgent)
            .map(({ tokens }) => tokens),
        [['asking phone']],
    );
});

test('Activity is read only forwards and never into the future, and is kept for 90 days', async () => {
    const home = await newHousehold(world);
    await transact(world.server, (tx) => notifyAccount(tx, home.uid, SECURITY));
    for (const upTo of [world.now() + DAY_MS, 5]) await home.call('notifications.markRead', { upTo });
    assert.equal((await world.read(userPath(home.uid))).activityReadAt, world.now());
    assert.deepEqual(
        (await home.activity()).map(({ deviceId }) => deviceId),
        [null],
    );
    await world.pass(90 * DAY_MS);
    await world.sweep();
    assert.deepEqual(await home.activity(), []);
});
