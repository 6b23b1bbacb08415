import '../../support/serverEnvironment.js';

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createServer } from '../../../functions/createServer.js';
import { GROUP_TASK, HEARTBEAT_TASK, watchForSilence } from '../../../functions/features/devices/silence.js';
import { scheduleForDevice, updateDevice, silentAt } from '../../../functions/records/devices.js';
import { runJob } from '../../../functions/services/jobs.js';
import { transact } from '../../../functions/services/transact.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { createFakeTime } from '../../support/fakeWorld.js';
import { check } from '../../support/properties.js';

/** Bare devices of one owner, and so of one group, with the real timers and no families. */
async function homeWith(heartbeats) {
    const fired = [];
    const time = createFakeTime((job) => fired.push(job.type) && runJob(server, job));
    const store = createMemoryStore();
    const server = { ...createServer({ store, clock: time.clock, timers: time.timers }), deviceFamilies: [] };
    const devices = heartbeats.map((heartbeatSec, id) => ({ ownerId: 'amina', id, heartbeatSec, online: false }));
    await store.commit(devices.map((data) => ({ path: devicePath(data), data })));

    const hear = (device, then) =>
        transact(server, async (tx) => {
            await tx.get(devicePath(device));
            then(tx, updateDevice(tx, device, { online: true, lastSeenAt: tx.now, heartbeatSec: device.heartbeatSec }));
        });
    const stored = async () => (await store.read(devices.map((device) => devicePath(device)))).map(({ data }) => data);

    async function report(some = devices) {
        for (const device of some) await hear(device, watchForSilence);
    }
    async function keepReporting(spanMs) {
        for (let leftMs = spanMs; leftMs > 0; leftMs -= 2 * MINUTE_MS) await time.pass(2 * MINUTE_MS).then(report);
    }
    const onlineCount = async () => (await stored()).filter(({ online }) => online).length;
    return { ...time, store, devices, fired, hear, report, keepReporting, stored, onlineCount };
}

test('however devices report, each is offline from its own deadline on, and never before', () => {
    const heartbeats = fc.array(fc.constantFrom(5, 20, 120, 900), { minLength: 1, maxLength: 4 });
    const step = fc.record({ who: fc.nat(), thenSec: fc.oneof(fc.nat(30), fc.nat(300), fc.nat(2000)) });
    const property = fc.asyncProperty(
        heartbeats,
        fc.array(step, { maxLength: 40, size: 'max' }),
        async (each, steps) => {
            const home = await homeWith(each);
            for (const { who, thenSec } of steps) {
                await home.report([home.devices[who % each.length]]);
                await home.pass(thenSec * SECOND_MS);
                for (const device of await home.stored())
                    assert.equal(device.online, silentAt(device) > home.clock.now());
            }
        },
    );
    return check(property, { numRuns: 60 });
});

test('healthy devices share one timer, which stops when they have all gone', async () => {
    const home = await homeWith(Array(150).fill(120));
    await home.keepReporting(10 * MINUTE_MS);
    home.fired.length = 0;
    await home.keepReporting(20 * MINUTE_MS);
    assert.deepEqual(home.fired, Array(5).fill(GROUP_TASK));

    await home.pass(254 * SECOND_MS);
    assert.equal(await home.onlineCount(), 150);
    await home.pass(SECOND_MS);
    assert.equal(await home.onlineCount(), 0);
    assert.deepEqual(await home.store.query('jobs'), []);
});

test('a deadline that comes forward is kept', async () => {
    const home = await homeWith([900]);
    await home.keepReporting(HOUR_MS);
    await home.report([{ ...home.devices[0], heartbeatSec: 5 }]);
    await home.pass(25 * SECOND_MS);
    assert.equal(await home.onlineCount(), 0);
});

test('a device keeps its own timer while its group’s is overdue', async () => {
    const home = await homeWith([120, 120]);
    const [first, second] = home.devices;
    for (const device of [first, first, first]) await home.report([device]).then(() => home.pass(2 * MINUTE_MS));
    home.loseTimers();
    for (const device of [second, second, second]) await home.report([device]).then(() => home.pass(2 * MINUTE_MS));
    await home.pass(135 * SECOND_MS);
    assert.equal((await home.stored())[1].online, false);
});

test('a format 1 device, which has a timer and no group, goes offline on time without another report', async () => {
    const home = await homeWith([120]);
    await home.hear(home.devices[0], (tx, device) =>
        scheduleForDevice(tx, device, { type: HEARTBEAT_TASK, at: tx.now + MINUTE_MS }),
    );
    await home.pass(254 * SECOND_MS);
    assert.equal(await home.onlineCount(), 1);
    await home.pass(SECOND_MS);
    assert.equal(await home.onlineCount(), 0);
});
