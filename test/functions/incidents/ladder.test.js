import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { applyReport } from '../../../functions/features/devices/report.js';
import { Transaction } from '../../../functions/services/Transaction.js';
import { lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { countTrips } from '../../support/fakeWorld.js';
import { homeWithDetector } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);
afterEach(() => {
    world.push.behaviour = world.sms.behaviour = null;
    world.server.push = world.push;
});

const refuse = () => Promise.reject(new Error('Down'));

test('an unseen alarm is texted once, at 30 s, in plain letters and with what to do', async () => {
    const { home, gas } = await homeWithDetector(world, { name: 'Ilé ìdáná' });
    const time = lagosClock(world.now());
    await gas.report('alarm');
    await world.pass(30 * SECOND_MS - 1);
    assert.deepEqual([home.pushes()[0].urgent, home.texts()], [true, []]);
    await world.pass(1);
    await gas.report('alarm');
    await world.pass(MINUTE_MS);
    assert.deepEqual(home.texts(), [
        `Maigadi: Gas alarm: Ile idana (Kitchen) at ${time}. Get everyone out. Do not touch any switch. ` +
            'Do not light a flame. Do not start the generator.',
    ]);
});

test('an unseen alarm rings again each minute for five minutes, as one notification', async () => {
    const { home, gas } = await homeWithDetector(world);
    await gas.report('alarm');
    const counts = [];
    for (let minute = 0; minute < 8; minute++) {
        await world.pass(MINUTE_MS - 1);
        counts.push(home.pushes().length);
        await world.pass(1);
    }
    assert.deepEqual(counts, [1, 2, 3, 4, 5, 6, 6, 6]);
    const { id } = await gas.incident();
    assert.ok(home.pushes().every(({ tag, urgent }) => tag === id && urgent));
});

test('a new alarm takes one read and one commit before its push, in a shared second home too', async (context) => {
    const { home, gas } = await homeWithDetector(world);
    const { homeId } = await home.call('homes.add', { name: 'Shop' });
    await home.call('homes.moveDevice', { deviceId: gas.id, homeId });
    await home.addNeighbour({ homeId });
    for (const role of ['family', 'staff']) await home.addMember(role, { homeId });
    await gas.report('normal');
    const trips = countTrips(context, world.server.store);
    const tripsBeforePush = [];
    world.push.behaviour = () => void tripsBeforePush.push(trips());
    await gas.report('alarm');
    assert.deepEqual(tripsBeforePush, [2, 2, 2]);
});

test('smoke has its own words', async () => {
    const { home, gas: smoke } = await homeWithDetector(world, { kind: 'smokeDetector' });
    await smoke.report('alarm');
    assert.match(home.pushes()[0].body, /^Smoke alarm: .* Stay low, under the smoke\./);
});

for (const dismissed of [false, true]) {
    test(`${dismissed ? 'Dismiss' : 'a tap'} calls off the text and the next ring`, async () => {
        const { home, gas } = await homeWithDetector(world);
        await gas.report('alarm');
        await world.pass(29 * SECOND_MS);
        await gas.see({ dismissed });
        await world.pass(MINUTE_MS);
        assert.deepEqual([home.texts(), home.pushes().length], [[], 1]);
    });
}

test('a short alarm that nobody sees is texted as an earlier one, and does not ring again', async () => {
    const { home, gas } = await homeWithDetector(world);
    for (const status of ['alarm', 'normal']) await gas.report(status);
    await world.pass(10 * MINUTE_MS);
    assert.match(home.texts().join('\n'), /^Maigadi: Earlier gas alarm: .* Back to normal at .* Check the place\.$/);
    assert.equal(home.pushes().filter(({ urgent }) => urgent).length, 1);
});

test('an alarm that cleared by itself can still be acknowledged, even after its end', async () => {
    const { home, gas } = await homeWithDetector(world);
    for (const waitMs of [SECOND_MS, 10 * MINUTE_MS]) {
        for (const status of ['alarm', 'normal']) await gas.report(status);
        await world.pass(waitMs);
        await gas.see();
        assert.equal((await gas.incident()).people[0].seenAt, world.now());
        await world.pass(10 * MINUTE_MS);
    }
    assert.equal(home.texts().length, 1);
});

test('short alarms do not put the text off, and it does not say that they are over', async () => {
    const { home, gas } = await homeWithDetector(world);
    for (let round = 0; round < 3; round++) {
        await gas.report('alarm');
        await gas.report('normal');
        await world.pass(10 * SECOND_MS);
    }
    assert.match(home.texts().join('\n'), /^.* has been on and off since .*$/);
});

const failures = {
    'the provider throws': { fail: () => (world.push.behaviour = refuse) },
    'the provider hangs': { fail: () => (world.push.behaviour = () => new Promise(() => {})) },
    'there is no provider': { fail: () => (world.server.push = undefined) },
    'the phone has no token': { registration: { pushToken: null } },
    'notifications are off': { registration: { pushToken: 'silenced', allowed: false } },
};
for (const [cause, { fail, registration }] of Object.entries(failures)) {
    test(`the text goes at once, and once, when ${cause}`, async () => {
        const { home, gas } = await homeWithDetector(world, {}, registration);
        fail?.();
        await gas.report('alarm');
        assert.equal(home.texts().length, 1);
        world.push.behaviour = null;
        await world.pass(MINUTE_MS);
        assert.equal(home.texts().length, 1);
    });
}

test('a phone that has silenced alarms is still pushed, and one that rings spares the early text', async () => {
    const { home, gas } = await homeWithDetector(world, {}, { pushToken: 'quiet phone', allowed: false });
    await world.pass(MINUTE_MS);
    await (await world.signIn(home.phone)).call('notifications.registerPush', { pushToken: 'loud phone' });
    const signInTexts = home.texts();
    await gas.report('alarm');
    assert.deepEqual(home.pushes().at(-1).tokens.toSorted(), ['loud phone', 'quiet phone']);
    assert.deepEqual(home.texts(), signInTexts);
});

test('with both providers down, one push and one text go when they return', async () => {
    const { home, gas } = await homeWithDetector(world);
    world.push.behaviour = world.sms.behaviour = refuse;
    await gas.report('alarm');
    await world.pass(5 * MINUTE_MS);
    world.push.behaviour = world.sms.behaviour = null;
    await world.pass(5 * MINUTE_MS);
    assert.deepEqual([home.pushes().length, home.texts().length], [1, 1]);
});

test('a crash between the commit and the send loses neither the push nor the text', async () => {
    const { home, gas } = await homeWithDetector(world);
    const tx = new Transaction(world.server);
    await applyReport(tx, await tx.get(gas.path), { boot: 1, seq: 1, acks: [], state: { status: 'alarm' } });
    await world.server.store.commit(tx.writes());
    await world.pass(40 * SECOND_MS);
    assert.deepEqual([home.pushes(), home.texts()], [[], []]);
    await world.sweep();
    await world.sweep();
    assert.deepEqual([home.pushes().length, home.texts().length], [1, 1]);
});
