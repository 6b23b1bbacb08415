import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, describe, test } from 'node:test';

import { applyReport } from '../../../functions/features/devices/report.js';
import { Transaction } from '../../../functions/services/Transaction.js';
import { lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { newHousehold } from '../../support/household.js';
import { newNumber } from '../../support/numbers.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);
afterEach(() => {
    world.push.behaviour = world.sms.behaviour = null;
    world.server.push = world.push;
});

const refuse = () => Promise.reject(new Error('Down'));

async function homeWithDetector(traits, registration) {
    const home = await newHousehold(world, registration);
    const gas = await home.addDevice({ name: 'Cooker', place: 'Kitchen', ...traits });
    const act = (action, input) => home.call(`detectors.${action}`, { deviceId: gas.id, ...input });
    return { home, gas, act };
}

describe('the latch', () => {
    test('repeats, a fault, silence and a late "normal" leave one standing episode', async () => {
        const { home, gas } = await homeWithDetector({ heartbeatSec: 10 });
        const since = world.now();
        await Promise.all([1, 1, 2].map((seq) => gas.report('alarm', { boot: 2, seq })));
        await gas.report('normal', { boot: 1, seq: 900 });
        await gas.report('fault', { boot: 2, seq: 3 });
        await world.pass(10 * MINUTE_MS);
        const { online, detector } = await gas.read();
        assert.deepEqual([online, detector.status, detector.episode, detector.alarmSince], [false, 'alarm', 1, since]);
        assert.deepEqual(
            home.pushes().map(({ title }) => title),
            ['Gas alarm', 'Device offline'],
        );
        assert.match(home.pushes()[1].body, /Still in alarm: Cooker/);

        await gas.report('normal', { boot: 3, seq: 1 });
        assert.equal((await gas.detector()).status, 'normal');
    });

    test('an alarm that arrives after its "normal" is pushed and texted, once', async () => {
        const { home, gas } = await homeWithDetector();
        await gas.report('normal', { seq: 3 });
        for (const seq of [2, 2]) await gas.report('alarm', { seq });
        assert.equal(home.pushes().length, 1);
        assert.match(home.texts().join('\n'), /^Maigadi: Earlier gas alarm.*$/);
    });

    test('Dismiss covers one episode of one detector', async () => {
        const { home, gas, act } = await homeWithDetector();
        const smoke = await home.addDevice({ kind: 'smokeDetector' });
        await Promise.all([gas.report('alarm'), smoke.report('alarm')]);
        await act('markSeen', { episode: 1, dismissed: true });
        const { status, alertDismissedAt } = await gas.detector();
        assert.deepEqual([status, alertDismissedAt], ['alarm', world.now()]);
        assert.equal((await smoke.detector()).alarmSeenAt, null);

        await gas.report('normal');
        await gas.report('alarm');
        await act('markSeen', { episode: 1, dismissed: true });
        assert.equal((await gas.detector()).alarmSeenAt, null);
        await world.pass(30 * SECOND_MS);
        assert.equal(home.texts().length, 2);
    });

    test('removing the detector ends its alarm', async () => {
        const { home, gas } = await homeWithDetector();
        await gas.report('alarm');
        await home.call('devices.remove', { deviceId: gas.id });
        await world.pass(MINUTE_MS);
        assert.deepEqual([await gas.read(), home.texts()], [null, []]);
    });
});

describe('finding the owner', () => {
    test('an unseen alarm is texted once, at 30 s, in plain letters and with what to do', async () => {
        const { home, gas } = await homeWithDetector({ name: 'Ilé ìdáná' });
        const time = lagosClock(world.now());
        await gas.report('alarm');
        await world.pass(30 * SECOND_MS - 1);
        assert.deepEqual([home.pushes()[0].urgent, home.texts()], [true, []]);
        await world.pass(1);
        await gas.report('alarm');
        await world.pass(MINUTE_MS);
        assert.deepEqual(home.texts(), [
            `Maigadi: Gas alarm: Ile idana (Kitchen) at ${time}. Touch no switch. Light no flame. ` +
                'Do not start the generator. Close the cylinder if safe. Get everyone out.',
        ]);
    });

    test('smoke has its own words', async () => {
        const { home, gas: smoke } = await homeWithDetector({ kind: 'smokeDetector' });
        await smoke.report('alarm');
        assert.match(home.pushes()[0].body, /^Smoke alarm: .* Stay low, under the smoke\./);
    });

    for (const dismissed of [false, true]) {
        test(`${dismissed ? 'Dismiss' : 'a tap'} calls the text off`, async () => {
            const { home, gas, act } = await homeWithDetector();
            await gas.report('alarm');
            await world.pass(29 * SECOND_MS);
            await act('markSeen', { episode: 1, dismissed });
            await world.pass(MINUTE_MS);
            assert.deepEqual(home.texts(), []);
        });
    }

    test('short alarms that nobody sees do not put the text off, and it says that they ended', async (context) => {
        const { home, gas } = await homeWithDetector();
        const setTimer = context.mock.method(world.server.timers, 'at');
        for (let round = 0; round < 3; round++) {
            await gas.report('alarm');
            await gas.report('normal');
            await world.pass(10 * SECOND_MS);
        }
        assert.equal(home.texts().length, 1);
        assert.match(home.texts()[0], /Back to normal at/);
        assert.equal(setTimer.mock.calls.filter((call) => call.arguments[1].type === 'detectors.textDue').length, 1);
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
            const { home, gas } = await homeWithDetector({}, registration);
            fail?.();
            await gas.report('alarm');
            assert.equal(home.texts().length, 1);
            world.push.behaviour = null;
            await world.pass(MINUTE_MS);
            assert.equal(home.texts().length, 1);
        });
    }

    test('a phone that has silenced alarms is still pushed, and one that rings spares the early text', async () => {
        const { home, gas } = await homeWithDetector({}, { pushToken: 'quiet phone', allowed: false });
        await world.pass(MINUTE_MS);
        await (await world.signIn(home.phone)).call('notifications.registerPush', { pushToken: 'loud phone' });
        const signInTexts = home.texts();
        await gas.report('alarm');
        assert.deepEqual(home.pushes().at(-1).tokens.toSorted(), ['loud phone', 'quiet phone']);
        assert.deepEqual(home.texts(), signInTexts);
    });

    test('with both providers down, both messages go when they return', async () => {
        const { home, gas } = await homeWithDetector();
        world.push.behaviour = world.sms.behaviour = refuse;
        await gas.report('alarm');
        await world.pass(MINUTE_MS);
        world.push.behaviour = world.sms.behaviour = null;
        await world.pass(5 * MINUTE_MS);
        assert.deepEqual([home.pushes().length, home.texts().length], [1, 1]);
    });

    test('a crash between the commit and the send loses neither the push nor the text', async () => {
        const { home, gas } = await homeWithDetector();
        const tx = new Transaction(world.server);
        await applyReport(tx, await tx.get(gas.path), { boot: 1, seq: 1, acks: [], state: { status: 'alarm' } });
        await world.server.store.commit(tx.writes());
        await world.pass(MINUTE_MS);
        assert.deepEqual([home.pushes(), home.texts()], [[], []]);
        await world.sweep();
        await world.sweep();
        assert.deepEqual([home.pushes().length, home.texts().length], [1, 1]);
    });
});

describe('sensitivity, test and fault', () => {
    test('sensitivity changes only when the detector confirms it', async () => {
        const { gas, act } = await homeWithDetector();
        const standing = async () => [
            (await gas.detector()).sensitivity,
            (await gas.read()).requests.sensitivity.status,
        ];
        async function answer(ok) {
            const [{ item, rev }] = (await gas.report('normal')).desired;
            await gas.sync({ state: { status: 'normal' }, acks: [{ item, rev, ok }] });
        }
        await act('setSensitivity', { sensitivity: 'high' });
        assert.deepEqual(await standing(), ['med', 'pending']);
        await world.pass(30 * SECOND_MS);
        assert.deepEqual(await standing(), ['med', 'unconfirmed']);
        await answer(true);
        assert.deepEqual(await standing(), ['high', 'confirmed']);
        await act('setSensitivity', { sensitivity: 'low' });
        await answer(false);
        assert.deepEqual(await standing(), ['high', 'refused']);
    });

    test('an unanswered test is withdrawn, so that it cannot sound hours later', async () => {
        const { home, gas, act } = await homeWithDetector();
        await act('test');
        await world.pass(30 * SECOND_MS);
        assert.equal((await gas.read()).requests.test.status, 'unconfirmed');
        assert.deepEqual([(await gas.report('normal')).desired, home.pushes()], [[], []]);
    });

    test('a test says TEST, sends no text, and neither hides nor ends a real alarm', async () => {
        const { home, gas, act } = await homeWithDetector();
        const testing = (status) => gas.sync({ state: { status, testing: true } });
        await testing('normal');
        await testing('normal');
        await world.pass(MINUTE_MS);
        assert.deepEqual(home.texts(), []);
        await testing('alarm');
        await testing('normal');
        assert.deepEqual(
            home.pushes().map(({ title }) => title),
            ['TEST: Gas alarm', 'Gas alarm'],
        );
        await assert.rejects(act('test'), { reason: 'inAlarm' });
    });

    test('a fault that comes and goes is told once in ten minutes', async () => {
        const { home, gas } = await homeWithDetector();
        for (const status of ['fault', 'fault', 'normal', 'fault', 'normal']) await gas.report(status);
        assert.equal(home.pushes().length, 1);
        await world.pass(10 * MINUTE_MS);
        await gas.report('fault');
        assert.equal(home.pushes().length, 2);
    });

    test('each action refuses another user’s detector, and a device that is no detector', async () => {
        const [{ gas }, stranger] = [await homeWithDetector(), await world.signIn()];
        const tracker = await stranger.addDevice({ kind: 'tracker' });
        for (const action of ['setSensitivity', 'test', 'markSeen', 'setNeighbour']) {
            for (const deviceId of [gas.id, tracker.id]) {
                const input = { deviceId, sensitivity: 'low', episode: 1, dismissed: true, contactId: null };
                await assert.rejects(stranger.call(`detectors.${action}`, input), { reason: 'noSuchDevice' });
            }
        }
    });
});

describe('finding a neighbour', () => {
    async function homeWithNeighbour() {
        const { home, gas, act } = await homeWithDetector();
        const ada = { id: randomUUID(), name: 'Ada', phone: newNumber() };
        await home.call('contacts.save', ada);
        await act('setNeighbour', { contactId: ada.id });
        const adasTexts = () => world.sms.to(ada.phone).map(({ body }) => body);
        return { home, gas, act, ada, adasTexts };
    }

    test('an unseen alarm is texted once, at two minutes, and the owner hears so only once it is sent', async () => {
        const { home, gas, adasTexts } = await homeWithNeighbour();
        const time = lagosClock(world.now());
        await gas.report('alarm');
        await world.pass(2 * MINUTE_MS - 1);
        assert.deepEqual(adasTexts(), []);
        world.sms.behaviour = refuse;
        await world.pass(1);
        assert.equal(home.pushes().length, 1);
        world.sms.behaviour = null;
        await world.pass(10 * SECOND_MS);
        assert.match(home.pushes()[1].body, /so Ada was texted/);
        await gas.report('alarm');
        await world.pass(10 * MINUTE_MS);
        assert.deepEqual(adasTexts(), [
            `Maigadi: Gas alarm: Cooker (Kitchen) at ${time}. ${home.phone} has not answered. ` +
                'Warn them or call 112. No doorbell or flame.',
        ]);
    });

    test('short alarms do not put it off, and it goes to the contact’s present number', async () => {
        const { home, gas, ada, adasTexts } = await homeWithNeighbour();
        await home.call('contacts.save', Object.assign(ada, { phone: newNumber() }));
        for (const status of ['alarm', 'normal', 'alarm', 'normal']) {
            await gas.report(status);
            await world.pass(30 * SECOND_MS);
        }
        assert.equal(adasTexts().length, 1);
        assert.match(adasTexts()[0], /Back to normal at/);
    });

    const callsItOff = {
        'the owner sees it after their own text': ({ act }) => act('markSeen', { episode: 1, dismissed: false }),
        'nobody is chosen any more': ({ act }) => act('setNeighbour', { contactId: null }),
        'the detector is removed': ({ home, gas }) => home.call('devices.remove', { deviceId: gas.id }),
    };
    for (const [cause, happen] of Object.entries(callsItOff)) {
        test(`nothing more is sent when ${cause}`, async () => {
            const house = await homeWithNeighbour();
            await house.gas.report('alarm');
            await world.pass(MINUTE_MS);
            await happen(house);
            await world.pass(5 * MINUTE_MS);
            assert.deepEqual([house.adasTexts(), house.home.pushes().length], [[], 1]);
        });
    }

    test('a deleted contact gets nothing, and the owner is told', async () => {
        const { home, gas, ada, adasTexts } = await homeWithNeighbour();
        await gas.report('alarm');
        await home.call('contacts.remove', { id: ada.id });
        await world.pass(2 * MINUTE_MS);
        assert.deepEqual([adasTexts(), home.pushes().at(-1).title], [[], 'Neighbour not texted']);
    });

    test('another user’s contact cannot be chosen', async () => {
        const [{ ada }, { act }] = [await homeWithNeighbour(), await homeWithDetector()];
        await assert.rejects(act('setNeighbour', { contactId: ada.id }), { reason: 'noSuchContact' });
    });
});
