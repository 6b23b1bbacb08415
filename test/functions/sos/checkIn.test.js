import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { checkInStatus, nextTimeOf } from '../../../features/sos/checkIn.js';
import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';
import { addContacts, newKey } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

async function begin() {
    const home = await newSosHousehold(world);
    await home.call('notifications.registerPush', { pushToken: newKey() });
    const car = await home.addCar();
    const dueAt = world.now() + HOUR_MS;
    const { id } = await home.call('sos.startCheckIn', { dueAt, note: ' Taxi <KJA 123>\nto Yaba ' });
    return {
        ...{ home, car, dueAt, id },
        read: () => world.read(userPath(home.uid, 'checkIns', id)),
        confirm: (pin) => home.call('sos.confirmCheckIn', { id, pin }),
        putOff: (pin) => home.call('sos.putOffCheckIn', { id, pin }),
    };
}

test('it reminds first, then texts a link with the note and the car, and then that it was confirmed', async () => {
    const { home, car, dueAt, read, confirm, putOff } = await begin();
    await home.assertNothingCutsOff(car, 'checkInActive');
    await world.pass(HOUR_MS - 1);
    assert.deepEqual(
        world.push.to(home.phone).filter(({ data }) => data.level === 'checkIn'),
        [],
    );
    await world.pass(10 * MINUTE_MS);
    for (const channel of [world.sms, world.push]) {
        assert.ok(
            channel
                .to(home.phone)
                .at(-1)
                .body.includes(`by ${lagosClock(dueAt + 10 * MINUTE_MS)}`),
        );
    }
    assert.deepEqual(home.texts(), []);

    await world.pass(1);
    assert.match(home.texts(1).join(), new RegExp(`^Amina Okafor \\+234\\d+ missed a ${lagosClock(dueAt)} `));
    assert.deepEqual(
        (await read()).contacts.map(({ state }) => state),
        ['sent', 'sent'],
    );
    assert.match(await home.open(), /Amina Okafor is overdue[^]*Taxi &lt;KJA 123&gt; to Yaba<[^]*6\.60180/);
    await assert.rejects(putOff('2580'), { reason: 'checkInMissed' });

    await confirm('2580');
    const page = await home.open(home.texts()[0]);
    assert.match(home.texts()[1] + page, /was confirmed at[^]*Check-in confirmed/);
    assert.doesNotMatch(home.texts()[1] + page, /safe|Taxi|Corolla/i);
    await world.pass(DAY_MS);
    assert.match(await home.open(home.texts()[0]), /Nothing to show/);
});

test('only the PIN puts it off or stops it, and then nobody is texted', async () => {
    const { home, id, dueAt, read, confirm, putOff } = await begin();
    const stranger = await world.signIn();
    for (const action of ['sos.confirmCheckIn', 'sos.putOffCheckIn']) {
        await assert.rejects(stranger.call(action, { id }), { reason: 'noSuchCheckIn' });
        await assert.rejects(home.call(action, { id }), { reason: 'pinNeeded' });
        await assert.rejects(home.call(action, { id, pin: '1111' }), { reason: 'wrongPin' });
    }
    await world.pass(65 * MINUTE_MS);
    await putOff('2580');
    assert.equal((await read()).dueAt, dueAt + 35 * MINUTE_MS);
    await world.pass(39 * MINUTE_MS);
    await confirm('2580');
    await world.pass(DAY_MS);
    assert.deepEqual([home.texts(), await read()], [[], null]);
    await home.call('contacts.remove', home.contacts[0]);
});

test('after an outage the reminder still comes first, and a missed one lapses after seven days', async () => {
    const { home, read } = await begin();
    world.loseTimers();
    await world.pass(3 * HOUR_MS);
    await world.sweep();
    assert.deepEqual([(await read()).status, home.texts()], ['reminded', []]);
    await world.pass(7 * DAY_MS + 10 * MINUTE_MS - 1);
    assert.match(await home.open(), /Corolla/);
    await world.pass(1);
    assert.match(await home.open(), /Nothing to show/);
    assert.deepEqual([home.texts().length, await read()], [1, null]);
});

test('a refused text is not sent after the check-in is confirmed', async () => {
    const { home, confirm } = await begin();
    world.refuseTextsTo(home.contacts[0]);
    await world.pass(71 * MINUTE_MS);
    world.sms.behaviour = null;
    await confirm('2580');
    await world.pass(HOUR_MS);
    assert.doesNotMatch(home.texts().join(), /missed/);
    assert.match(home.texts(1).join(), /missed.*confirmed/);
});

test('it needs a contact, a PIN, a time within a day and a short note, and there is one at a time', async () => {
    const owner = await world.signIn();
    const start = (inMs, note, id) => owner.call('sos.startCheckIn', { dueAt: world.now() + inMs, note }, id);
    await assert.rejects(start(HOUR_MS), { reason: 'noContacts' });
    await addContacts(owner, 1);
    await assert.rejects(start(HOUR_MS), { reason: 'noSafetyPin' });
    await owner.call('account.setSafetyPin', { pin: '2580' });
    for (const inMs of [0, DAY_MS + 1]) await assert.rejects(start(inMs), { field: 'dueAt' });
    await assert.rejects(start(HOUR_MS, 'x'.repeat(301)), { field: 'note' });
    const id = newKey();
    assert.deepEqual(await Promise.all([start(DAY_MS, '', id), start(DAY_MS, '', id)]), [{ id }, { id }]);
    await assert.rejects(start(HOUR_MS), { reason: 'checkInActive' });
});

describe('a check-in’s time', () => {
    const NOW = Date.UTC(2027, 0, 8, 20, 14);
    const earlier = fc.integer({ min: NOW - 40 * DAY_MS, max: NOW });

    test('is the next that the clock shows, however it is typed', () => {
        const minutesTo = (typed) => (nextTimeOf(typed, NOW) - NOW) / MINUTE_MS;
        for (const typed of ['22:00', '2200', ' 10 pm', '10', '10.00']) assert.equal(minutesTo(typed), 46, typed);
        for (const typed of ['09:00', '9am']) assert.equal(minutesTo(typed), 11 * 60 + 46, typed);
        assert.deepEqual([minutesTo('12:14'), minutesTo('21:14'), nextTimeOf('soon', NOW)], [180, 24 * 60, null]);
        check(
            fc.property(earlier, fc.integer({ min: 1, max: 719 }), (now, minutes) => {
                const dueAt = now - (now % MINUTE_MS) + minutes * MINUTE_MS;
                assert.equal(nextTimeOf(lagosClock(dueAt), now), dueAt);
            }),
        );
    });

    test('runs out on a phone that hears nothing from the server', () => {
        const checkIn = { status: 'waiting', dueAt: NOW, alertAt: NOW + 10 * MINUTE_MS };
        assert.deepEqual(
            [-60, 0, 10].map((minutes) => checkInStatus(checkIn, NOW + minutes * MINUTE_MS).words),
            ['Due in 1 h', 'Your contacts will be texted at 21:24', 'Your contacts may have been texted'],
        );
    });
});
