import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { homeWithDetector } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

// Thousands of reports would take minutes on the emulator's store.
const world = await startTestServer({ store: createMemoryStore() });
after(world.stop);

const EVERY_CHANNEL = { push: true, sms: true, inApp: true };

async function alternateForAnHour(device, states, afterEach = () => {}) {
    for (let turn = 0; turn < HOUR_MS / (5 * SECOND_MS); turn++) {
        await device.sync({ state: states[turn % 2] });
        await afterEach(states[turn % 2]);
        await world.pass(5 * SECOND_MS);
    }
}

test('a detector that alternates for an hour is one incident, and a leak five clear minutes later is another', async () => {
    const { home, gas } = await homeWithDetector(world);
    const rings = () => home.pushes().filter(({ urgent }) => urgent).length;
    await alternateForAnHour(gas, [{ status: 'alarm' }, { status: 'normal' }], async ({ status }) => {
        assert.equal((await gas.detector()).status, status);
        assert.equal((await gas.incident()).status, status === 'alarm' ? 'active' : 'cleared');
    });
    await world.pass(5 * MINUTE_MS);
    const [{ alarmCount, events }, ...others] = await home.incidents();
    assert.deepEqual([alarmCount, others, (await home.activity()).length], [360, [], 1]);
    assert.ok(events.length <= 20 && rings() <= 20, `${events.length} events, ${rings()} rings`);
    assert.equal(home.texts().length, 2);
    assert.match(home.texts()[1], /All clear/);

    const before = rings();
    await gas.report('alarm');
    assert.deepEqual([rings(), (await home.incidents()).length], [before + 1, 2]);
});

test('a gateway that delivers without answering still brings at most three texts to somebody who answers each', async (t) => {
    const { home, gas } = await homeWithDetector(world);
    const delivered = new Set();
    t.mock.method(world.sms, 'send', async ({ idempotencyKey, to }) => {
        if (to === home.phone) delivered.add(idempotencyKey);
        throw new DOMException('No answer', 'TimeoutError');
    });
    for (let turn = 0; turn < 20; turn++) {
        await gas.report('alarm');
        await world.pass(40 * SECOND_MS);
        await gas.see();
        await gas.report('normal');
        await world.pass(2 * MINUTE_MS);
    }
    await world.pass(5 * MINUTE_MS);
    assert.equal(delivered.size, 3);
});

test('a leak after five clear minutes is a new incident even if the timer was lost', async () => {
    const { home, gas } = await homeWithDetector(world);
    for (let turn = 0; turn < 8; turn++) await gas.report(turn % 2 === 0 ? 'alarm' : 'normal');
    await world.pass(MINUTE_MS);
    world.loseTimers();
    await world.pass(4 * MINUTE_MS);
    await gas.report('alarm');
    assert.deepEqual(
        (await home.incidents()).map(({ status }) => status),
        ['ended', 'active'],
    );
    assert.doesNotMatch([...home.texts(), ...home.pushes().map(({ title }) => title)].join(), /All clear/);
});

const WAVERINGS = {
    'Detector fault': ['gasDetector', [{ status: 'fault' }, { status: 'normal' }], 3],
    'Lock jammed': ['lock', [{ bolt: 'jammed' }, { bolt: 'locked' }], 3],
    'Low battery': ['camera', [{ batteryPct: 10 }, { batteryPct: 90 }], 1],
    'Tracker lost power': ['tracker', [{ externalPower: false }, { externalPower: true }], 3],
};
for (const [title, [kind, states, times]] of Object.entries(WAVERINGS)) {
    test(`"${title}" that comes and goes for an hour is told ${times} times, as one notification`, async () => {
        const { home, gas: device } = await homeWithDetector(world, { kind, channels: EVERY_CHANNEL });
        await alternateForAnHour(device, states);
        assert.deepEqual(
            home.pushes().map((push) => [push.title, push.tag]),
            Array(times).fill([title, home.pushes()[0].tag]),
        );
        assert.deepEqual([home.texts().length, (await home.activity()).length], [times, times]);
    });
}

for (const [last, times] of Object.entries({ fault: 2, normal: 1 })) {
    test(`a fault that returns within its quiet period and ends on "${last}" is told ${times} times`, async () => {
        const { home, gas } = await homeWithDetector(world);
        for (const status of ['fault', 'normal', 'fault', last]) await gas.report(status);
        await world.pass(10 * MINUTE_MS - 1);
        assert.equal(home.pushes().length, 1);
        await world.pass(1);
        assert.equal(home.pushes().length, times);
    });
}

test('a refused message about a condition is dropped once the condition has passed', async () => {
    const { home, gas } = await homeWithDetector(world);
    world.push.behaviour = () => Promise.reject(new Error('Down'));
    for (const state of [
        { status: 'fault', batteryPct: 5 },
        { status: 'normal', testing: true },
    ])
        await gas.sync({ state });
    await world.pass(MINUTE_MS);
    world.push.behaviour = null;
    await world.pass(HOUR_MS);
    assert.deepEqual(
        home.pushes().map(({ title }) => title),
        ['Low battery'],
    );
});
