/** Routine reports are nearly all of an operator's bill, and of what an open phone downloads. */
import '../../support/serverEnvironment.js';

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { admitWorkbench } from '../../../dev/workbench/owners.js';
import { createServer } from '../../../functions/createServer.js';
import { addDevice, restoreDevice } from '../../../functions/features/devices/addDevice.js';
import { hashSecret } from '../../../functions/features/devices/credentials.js';
import { GROUP_TASK } from '../../../functions/features/devices/silence.js';
import { sync } from '../../../functions/features/devices/sync.js';
import { runJob } from '../../../functions/services/jobs.js';
import { newId } from '../../../functions/services/secrets.js';
import { transact } from '../../../functions/services/transact.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { north } from '../../support/drives.js';
import { createFakeProvider, createFakeTime } from '../../support/fakeWorld.js';

const collectionOf = (path) => path.split('/').at(-2);

/** One device that has been reporting `everySec` for 20 minutes. `reportAt(seconds, now)` gives each report. */
async function reportingDevice(kind, everySec, reportAt) {
    let used = {};
    const count = (name) => (used[name] = (used[name] ?? 0) + 1);
    const memory = createMemoryStore();
    const counting = {
        ...memory,
        read: (paths) => (paths.forEach(() => count('reads')), memory.read(paths)),
        commit: (writes) => (writes.forEach(({ path }) => count(collectionOf(path))), memory.commit(writes)),
    };
    // A group's timer is shared with other households, so it is not counted.
    const time = createFakeTime((job) => runJob(job.type === GROUP_TASK ? { ...server, store: memory } : server, job));
    const server = createServer({
        store: counting,
        push: createFakeProvider(),
        clock: time.clock,
        timers: time.timers,
    });

    const [ownerId, secretHash] = [newId(), hashSecret(newId())];
    const traits = { ownerId, kind, model: 'MG-1', name: kind, place: '', capabilities: [], heartbeatSec: 120 };
    await transact(server, (tx) => admitWorkbench(tx, ownerId, '+2348030000001'));
    const device = await transact(server, (tx) => addDevice(tx, secretHash, traits));
    let seq = 0;

    /** Gives the count of reads, and by collection the count of writes. */
    async function reportFor(spanMs) {
        used = {};
        for (let leftMs = spanMs; leftMs > 0; leftMs -= everySec * SECOND_MS) {
            await time.pass(everySec * SECOND_MS);
            const body = { boot: 1, seq: ++seq, ...reportAt(seq * everySec, time.clock.now()) };
            await sync(server, { secretHash, body });
        }
        return used;
    }
    await reportFor(20 * MINUTE_MS);

    const path = devicePath(device);
    return {
        hold: (closed) => sync(server, { secretHash, closed, body: { boot: 1, seq: ++seq, waitSec: 120 } }),
        heartbeat: () => sync(server, { secretHash, body: { boot: 1, seq: ++seq } }),
        ...{ reportFor, store: counting, pass: time.pass, now: time.clock.now },
        read: async () => (await memory.read([path]))[0].data,
        trips: () => memory.query(`${path}/trips`),
        reset: () => transact(server, async (tx) => restoreDevice(tx, await tx.get(path), hashSecret(newId()), traits)),
    };
}

const carAt = (speedKmh, everySec) =>
    reportingDevice('tracker', everySec, (seconds, at) => ({
        positions: [{ ...north((seconds * speedKmh) / 3.6), at, speedKmh }],
    }));

test('a detector’s heartbeat is one read and one write, and sets no timer', async () => {
    const detector = await reportingDevice('gasDetector', 120, () => ({ state: { status: 'normal' } }));
    assert.deepEqual(await detector.reportFor(HOUR_MS), { reads: 30, devices: 30 });
});

test('an hour of driving sets no timer, and Home hears of it every four minutes', async () => {
    const { reads, tracks, ...writes } = await (await carAt(36, 10)).reportFor(HOUR_MS);
    assert.deepEqual(writes, { vehicle: 360, devices: 15 });
    // Fixes are filed ten at a time, and when the hour turns.
    assert.deepEqual([reads, tracks], [3 * 360 + 37, 37]);
});

test('an hour parked sets no timer, and Home hears of it every ten minutes', async () => {
    const { reads, tracks, ...writes } = await (await carAt(0, 120)).reportFor(HOUR_MS);
    assert.deepEqual(writes, { vehicle: 30, devices: 6 });
    assert.equal(reads, 3 * 30 + tracks);
});

test('a tracker whose last reports Home never heard goes offline on time, and since the very last', async () => {
    for (const car of [await carAt(0, 120), await carAt(36, 10)]) {
        const lastHeardAt = car.now();
        assert.ok((await car.read()).lastSeenAt < lastHeardAt);
        await car.pass(254 * SECOND_MS);
        assert.equal((await car.read()).online, true);
        await car.pass(SECOND_MS);
        const { online, lastSeenAt } = await car.read();
        assert.deepEqual([online, lastSeenAt], [false, lastHeardAt]);
    }
});

test('a tracker stays online if it is found silent while its report is being stored', async (t) => {
    const car = await carAt(0, 120);
    // Home hears of this report, so the next one would leave the device alone.
    assert.equal((await car.reportFor(2 * MINUTE_MS)).devices, 1);
    const { commit } = car.store;
    const delayNextCommit = (meanwhile) =>
        t.mock.method(car.store, 'commit', (writes) => meanwhile().then(() => commit(writes)), { times: 1 });

    // Both read before either writes, and the check for silence writes first.
    let reported;
    delayNextCommit(async () => {
        await setImmediate();
        delayNextCommit(() => checked);
        reported = car.heartbeat();
        await setImmediate();
    });
    const checked = car.pass(255 * SECOND_MS);
    await checked.then(() => reported);

    const { online, lastSeenAt } = await car.read();
    assert.deepEqual([online, lastSeenAt], [true, car.now()]);
});

test('a trip ends five minutes after its last fix, whether the tracker falls silent or is reset', async () => {
    for (const isReset of [false, true]) {
        const car = await carAt(36, 10);
        if (isReset) await car.reset();
        await car.pass(5 * MINUTE_MS - 1);
        assert.equal((await car.trips()).length, 0);
        await car.pass(1);
        assert.equal((await car.trips()).length, 1);
    }
});

test(
    'a tracker’s new hold ends one that is still open, and otherwise leaves its device alone',
    { timeout: 20 * SECOND_MS },
    async () => {
        const car = await carAt(0, 120);
        let hangUp;
        const closed = new Promise((resolve) => (hangUp = resolve));
        const stored = await car.read();
        const first = car.hold(closed);
        await setImmediate();
        assert.deepEqual(await car.read(), stored);

        const second = car.hold(closed);
        assert.deepEqual((await first).desired, []);
        hangUp();
        await second;
    },
);
