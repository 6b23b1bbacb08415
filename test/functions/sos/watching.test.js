import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';

import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { newNumber } from '../../support/numbers.js';
import { addContacts, newKey } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(() => world.stop());
afterEach(() => {
    world.sms.behaviour = null;
    world.loseTimers();
});

async function assertNothingCutsOff(home, car, reason) {
    const changes = {
        'sos.setBeacon': { deviceId: car.id, shown: false },
        'devices.remove': { deviceId: car.id, anyway: true },
        'contacts.remove': home.contacts[0],
        'contacts.drill': {},
        'account.signOut': {},
        'account.delete': { pin: '2580' },
    };
    for (const [action, input] of Object.entries(changes))
        await assert.rejects(home.call(action, input), { reason }, action);
}

describe('the car as a beacon', () => {
    test('the link follows only the chosen vehicles, and only while the SOS is active', async () => {
        const home = await newSosHousehold(world);
        const car = await home.addCar({ name: '<b>Corolla</b>' });
        await home.addCar({ name: 'Hilux', shown: false, lat: 7.1 });
        const sos = home.newSos();
        await sos.report();
        await world.pass(10 * MINUTE_MS);
        assert.match(await sos.page(), /&lt;b&gt;Corolla[^]*worrying[^]*10 min ago[^]*6\.60180, 3\.35150/);
        await car.driveTo(6.62);
        assert.match(await sos.page(), /just now[^]*6\.62000, 3\.35150[^]*42 km\/h.*going north-east/);
        assert.doesNotMatch(await sos.page(), /Hilux|7\.10000/);

        await assertNothingCutsOff(home, car, 'sosActive');
        await sos.end();
        assert.doesNotMatch(await sos.page(), /Corolla|3\.35150/);
    });

    test('consent is for the owner’s own trackers, five at most, and can be taken back', async () => {
        const [home, stranger] = [await newSosHousehold(world), await world.signIn()];
        const show = (owner, { id }, shown = true) => owner.call('sos.setBeacon', { deviceId: id, shown });
        const cars = [];
        while (cars.length < 5) cars.push(await home.addCar());
        await assert.rejects(show(stranger, cars[0]), { reason: 'noSuchDevice' });
        await assert.rejects(show(home, await home.addDevice({ kind: 'lock' })), { reason: 'noSuchDevice' });
        const unheard = await home.addDevice({ kind: 'tracker', name: 'Keke' });
        await assert.rejects(show(home, unheard), { reason: 'tooManyBeacons' });

        await home.call('devices.remove', { deviceId: cars.pop().id });
        await show(home, unheard);
        for (const car of cars) await show(home, car, false);
        const sos = home.newSos();
        await sos.report();
        assert.match(await sos.page(), /Keke[^]*has sent no position/);
        assert.doesNotMatch(await sos.page(), /Corolla/);
    });
});

describe('check-in', () => {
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
        await assertNothingCutsOff(home, car, 'checkInActive');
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
        world.sms.behaviour = ({ to }) => assert.notEqual(to, home.contacts[0].phone);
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
});

describe('a drill', () => {
    const stateOf = async ({ uid }, { id }) => (await world.read(userPath(uid, 'contacts', id))).drill?.state;

    test('each contact gets one TEST, whose link works for a day and shows no place', async () => {
        const home = await newSosHousehold(world, { name: '<b>Ada</b>' });
        await home.addCar();
        const id = newKey();
        for (const callId of [id, id]) await home.call('contacts.drill', {}, callId);
        for (const index of [0, 1]) assert.match(home.texts(index).join('\n'), /^TEST.*Ada.*\+234.* http\S+$/);
        assert.match(await home.open(), /og:title" content="Maigadi TEST[^]*only a test[^]*&lt;b&gt;Ada/);
        assert.doesNotMatch(await home.open(), /Corolla|tel:112/);
        assert.deepEqual(await world.list(userPath(home.uid, 'sosSessions')), []);
        await world.pass(DAY_MS);
        assert.match(await home.open(), /Nothing to show/);
    });

    test('a refused text shows as failed and never comes late, and a new number is untested', async () => {
        const home = await newSosHousehold(world);
        const [unreached, reached] = home.contacts;
        world.sms.behaviour = ({ to }) => assert.notEqual(to, unreached.phone);
        await home.call('contacts.drill');
        await world.pass(2 * MINUTE_MS);
        world.sms.behaviour = null;
        await world.pass(HOUR_MS);
        assert.deepEqual([await stateOf(home, unreached), home.texts()], ['failed', []]);

        await home.call('contacts.save', { ...reached, name: 'Renamed' });
        assert.equal(await stateOf(home, reached), 'sent');
        await home.call('contacts.save', { ...reached, phone: newNumber() });
        assert.equal(await stateOf(home, reached), undefined);
    });

    test('there are three a day, which never limits an SOS', async () => {
        const home = await newSosHousehold(world);
        await assert.rejects((await world.signIn()).call('contacts.drill'), { reason: 'noContacts' });
        const tries = await Promise.allSettled([1, 2, 3, 4].map(() => home.call('contacts.drill')));
        assert.deepEqual(
            tries.flatMap(({ reason }) => reason?.reason ?? []),
            ['tooMany'],
        );
        await home.newSos().end();
        await world.pass(DAY_MS);
        await home.call('contacts.drill');
        assert.deepEqual(
            home.texts().map((text) => text.slice(0, 4)),
            ['TEST', 'TEST', 'TEST', 'Past', 'TEST'],
        );
    });
});
