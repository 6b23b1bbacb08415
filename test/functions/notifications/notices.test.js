import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { emit, emitForAccount } from '../../../functions/features/notifications/emit.js';
import { transact } from '../../../functions/services/transact.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const heartbeat = (device, batteryPct) =>
    device.sync({ state: { status: 'normal', bolt: 'locked', open: false, sounding: false, batteryPct } });
const titles = (messages) => messages.map(({ title }) => title);

describe('every toggle against every kind of alert', () => {
    const ALERTS = {
        alarm: [(device) => device.report('alarm'), { push: true, inApp: true }],
        security: [
            (device) => transact(world.server, async (tx) => emit(tx, await tx.get(device.path), 'unlockRefused')),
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
    await world.pass(HOUR_MS);
    for (const batteryPct of [100, 19]) await heartbeat(device, batteryPct);
    assert.equal(home.pushes().length, 2);
});

test('every kind of device tells of a low battery and of going offline', async () => {
    const home = await newHousehold(world);
    for (const kind of Object.keys(DEVICE_KINDS)) {
        const device = await home.addDevice({ kind, name: kind, heartbeatSec: 10 });
        await heartbeat(device, 5);
        const { level, deviceId } = home.pushes().at(-1).data;
        assert.deepEqual([level, deviceId], ['upkeep', device.id]);
    }
    await world.pass(MINUTE_MS);
    // The tracker and the dash cam are an outage of their own, and the two pushes leave in no fixed order.
    const count = Object.keys(DEVICE_KINDS).length;
    const expected = [...Array(count).fill('Low battery'), `${count - 2} devices offline`, '2 devices offline'];
    assert.deepEqual(titles(home.pushes()).sort(), expected.sort());
    assert.ok(home.pushes().some(({ body }) => body.includes(` and ${count - 4} more have been offline`)));
});

test('Activity is read only forwards and never into the future, and is kept for 90 days', async () => {
    const home = await newHousehold(world);
    await transact(world.server, (tx) => emitForAccount(tx, home.uid, 'pinWasReset'));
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
