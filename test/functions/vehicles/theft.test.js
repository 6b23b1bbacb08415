import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { URGENT_QUEUE } from '../../../functions/services/queues.js';
import { coordinatesOf } from '../../../functions/shared/geo.js';
import { DAY_MS, HOUR_MS, lagosClock, lagosDayStart, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { trigger } from '../../support/armedHome.js';
import { drive, HOME, north } from '../../support/drives.js';
import { countTrips } from '../../support/fakeWorld.js';
import { HOUSEHOLD_PIN as pin, newHousehold } from '../../support/household.js';
import { addOwn, forwarded, sendJson, sendQuery } from '../../support/ownHardware.js';
import { addContacts } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const DESCRIPTION = { plate: ' lnd  482 kj', make: 'Toyota <b>Corolla', colour: 'silver', phone: '0803 000 0009' };

const ringsOf = (person) => person.pushes().flatMap(({ urgent, body }) => (urgent ? body : []));
const titlesOf = (person) => person.pushes().map(({ title }) => title);

/** A household with a safety PIN, and a `car` that is parked at home. */
async function homeWithCar(traits) {
    const home = await newHousehold(world);
    await home.setPin();
    const tracker = await home.addDevice({
        kind: 'tracker',
        name: 'Corolla',
        capabilities: ['engineControl'],
        ...traits,
    });
    const car = {
        ...tracker,
        act: (action, input, who = home) => who.call(`vehicles.${action}`, { deviceId: tracker.id, ...input }),
        share: (shownTo) => home.call('homes.shareDevice', { deviceId: tracker.id, shownTo }),
        async isAt(metres, speedKmh = 0) {
            await world.pass(10 * SECOND_MS);
            return tracker.sync({ positions: [{ ...north(metres), at: world.now(), speedKmh }] });
        },
        driveOff: () => car.isAt(210, 58).then(() => car.isAt(370, 58)),
    };
    await car.isAt(0);
    return { home, car, setMode: (mode) => home.call('arming.setMode', { homeId: home.uid, mode, pin }) };
}

describe('an armed car', () => {
    test('driven off at Night, it rings and texts all who are shown it, and "It’s me" ends that with the PIN', async () => {
        const { home, car, setMode } = await homeWithCar();
        const family = await home.addMember('family');
        await car.share('family');
        await setMode('night');
        await car.driveOff();
        await world.pass(30 * SECOND_MS);
        for (const person of [home, family]) {
            assert.equal(ringsOf(person).length, 1);
            assert.match(
                person.texts()[0],
                /Theft alarm: Corolla was driven or towed away at \d\d:\d\d\. Do not chase/,
            );
        }

        await assert.rejects(car.act('disarm', {}, family), { reason: 'pinNeeded' });
        await assert.rejects(car.act('disarm', { pin: '1397' }, family), { reason: 'wrongPin' });
        await assert.rejects(home.call('devices.remove', { deviceId: car.id, anyway: true }), { reason: 'inTheft' });
        await setMode('off');
        assert.equal((await home.incidents())[0].status, 'active');
        await car.act('disarm', { pin }, family);
        await car.isAt(900, 58).then(() => car.isAt(1000));
        await world.pass(10 * MINUTE_MS);
        assert.equal(ringsOf(home).length, 1);
        assert.match(home.texts().at(-1), /All clear.*false alarm/);
    });

    test('one that only its owner is shown tells nobody else anything', async () => {
        const { home, car, setMode } = await homeWithCar({ heartbeatSec: 20 });
        const [family, neighbour] = [await home.addMember('family'), await home.addNeighbour({ textAtOnce: true })];
        await setMode('night');
        await car.driveOff();
        await car.act('reportStolen', DESCRIPTION);
        await car.sync({ state: { externalPower: false }, triggers: [trigger('sos')] });
        await world.pass(3 * MINUTE_MS);
        await car.act('disarm', { pin });

        assert.deepEqual([family.pushes(), family.texts(), neighbour.texts()], [[], [], []]);
        const incidents = await home.incidents();
        assert.deepEqual(incidents.map(({ kind, readerIds }) => [kind, ...readerIds]).sort(), [
            ['panic', home.uid],
            ['theft', home.uid],
        ]);
        const entries = (await home.activity()).filter(({ deviceId }) => deviceId === car.id);
        assert.ok([...incidents, ...entries].every(({ shownTo }) => shownTo === 'owner'));
        assert.doesNotMatch(JSON.stringify([incidents, entries, home.pushes(), home.texts()]), /6\.45|\/s\//);
    });

    test('ignition, movement, lost power and silence are one theft, on timers that are not upkeep', async (t) => {
        const { home, car } = await homeWithCar({ heartbeatSec: 120 });
        await car.act('arm');
        const trips = countTrips(t, world.server.store);
        let tripsToPush;
        world.push.behaviour = () => void (tripsToPush ??= trips());
        await car.sync({ state: { ignition: true } });
        world.push.behaviour = null;
        assert.equal(tripsToPush, 3);

        const [{ id: incidentId }] = await home.incidents();
        await home.call('incidents.markSeen', { incidentId, round: 1, dismissed: true });
        await car.driveOff();
        await car.sync({ state: { externalPower: false } });
        assert.equal((await world.read(`jobs/vehicles.due:${car.id}:`)).queue, URGENT_QUEUE);
        await world.pass(20 * MINUTE_MS);
        const [{ events }] = await home.incidents();
        assert.deepEqual(
            events.map(({ data }) => data.trigger),
            ['ignition', 'moved', 'powerLost', 'silent'],
        );
        assert.deepEqual(titlesOf(home), ['Theft alarm', 'Tracker went silent during a theft']);
    });

    test('other silence is one security notice', async () => {
        const { home, car } = await homeWithCar({ heartbeatSec: 20 });
        await car.act('arm');
        await world.pass(5 * MINUTE_MS);
        assert.deepEqual(
            home.pushes().map(({ title, data }) => [title, data.level]),
            [['An armed vehicle has stopped reporting', 'security']],
        );
    });

    test('Away does not arm it, nor does a Night that it has been moved out of', async () => {
        const { home, car, setMode } = await homeWithCar();
        await setMode('night');
        const shop = await home.call('homes.add', { name: 'Shop' });
        await home.call('homes.moveDevice', { deviceId: car.id, ...shop });
        assert.equal((await car.read()).vehicle.arming, null);
        await home.call('homes.moveDevice', { deviceId: car.id, homeId: home.uid });
        assert.equal((await car.read()).vehicle.arming.armedAt, world.now());
        await setMode('away');
        await car.sync({ state: { ignition: true } });
        await car.driveOff();
        assert.deepEqual(home.pushes(), []);
    });

    test('leaving just after Night’s scheduled end does not ring, even if its timer is lost', async () => {
        const { home, car, setMode } = await homeWithCar();
        const minuteOfDay = (at) => Math.floor((at - lagosDayStart(at)) / MINUTE_MS);
        const [startMin, endMin] = [world.now() - HOUR_MS, world.now() + HOUR_MS].map(minuteOfDay);
        const schedule = [{ mode: 'night', days: EVERY_DAY, startMin, endMin }];
        await home.call('arming.saveSchedule', { homeId: home.uid, schedule });
        await setMode('night');
        world.loseTimers();
        await world.pass(HOUR_MS);
        await car.sync({ state: { ignition: true, externalPower: false } });
        await car.driveOff();
        assert.deepEqual(
            home.pushes().map(({ data }) => data.type),
            ['trackerPowerLost'],
        );
        await home.call('arming.saveSchedule', { homeId: home.uid, schedule: [], pin });
    });

    test('it does not stand in the way of deleting the account, which takes the PIN', async () => {
        const { home, car } = await homeWithCar();
        await car.act('arm');
        assert.equal((await home.call('account.delete', { pin })).deleted, true);
    });

    test('the duress PIN disarms it, and warns the contacts', async () => {
        const { home, car } = await homeWithCar();
        const [contact] = await addContacts(home, 1);
        await home.call('account.setDuressPin', { pin, duressPin: '7391' });
        await car.act('arm');
        await car.act('disarm', { pin: '7391' });
        await world.pass(2 * MINUTE_MS);
        assert.equal((await car.read()).vehicle.arming, null);
        assert.match(world.sms.to(contact.phone).at(-1).body, /threat/i);
    });
});

describe('other makers’ trackers', () => {
    async function wiredCar() {
        const home = await newHousehold(world);
        await home.setPin();
        const { deviceId, address } = await addOwn(home, 'wiredTracker', world);
        const fix = { ...HOME, at: world.now(), speedKmh: 0 };
        async function says(attributes, delayMs = 0) {
            await world.pass(SECOND_MS + delayMs);
            const body = forwarded(fix, { heardAt: world.now(), madeAt: world.now() - delayMs, attributes });
            await sendJson(address, body);
            return () => sendJson(address, body);
        }
        await says({ ignition: false });
        return { home, says, act: (action, input) => home.call(`vehicles.${action}`, { deviceId, ...input }) };
    }

    for (const [attributes, words, delayMs] of [
        [{ alarm: 'vibration,tow' }, /being towed/],
        [{ alarm: 'jamming' }, /signal jammed/],
        [{ alarm: 'powerCut' }, /power cut/],
        [{ ignition: true }, /was started/, 40 * SECOND_MS],
    ]) {
        test(`${JSON.stringify(attributes)} rings once when armed, and vibration does not`, async () => {
            const { home, says, act } = await wiredCar();
            await says({ alarm: 'tow' });
            await act('arm');
            await says({ alarm: 'vibration', motion: true });
            assert.deepEqual(home.pushes(), []);
            await says(attributes, delayMs).then((repeat) => repeat());
            assert.deepEqual(titlesOf(home), ['Theft alarm']);
            assert.match(ringsOf(home)[0], words);
        });
    }

    test('an SOS button opens an incident when it is not armed, which a repeat does not reopen', async () => {
        const { home, says, act } = await wiredCar();
        const repeat = await says({ alarm: 'sos' });
        assert.match(ringsOf(home)[0], /^Vehicle SOS: Corolla had its SOS button pressed/);
        await assert.rejects(act('endPanic'), { reason: 'pinNeeded' });
        await act('endPanic', { pin });
        await repeat();
        assert.equal(ringsOf(home).length, 1);

        const phone = await addOwn(home, 'sparePhone', world);
        const pressedAt = world.now() - 20 * MINUTE_MS;
        await sendQuery(phone.address, { timestamp: pressedAt, alarm: 'sos' });
        assert.ok(ringsOf(home)[1].includes(lagosClock(pressedAt)));
    });
});

test('lost power in a car that is not armed is texted, unless somebody sees it or it comes back', async () => {
    const answers = [
        () => {},
        ({ car }) => car.act('seePowerWarning'),
        ({ home }) => home.call('notifications.markRead', { upTo: world.now() }),
        ({ car }) => car.sync({ state: { externalPower: true } }),
    ];
    for (const answer of answers) {
        const { home, car } = await homeWithCar();
        await car.sync({ state: { externalPower: false } });
        await answer({ home, car });
        await world.pass(MINUTE_MS);
        assert.deepEqual(
            [titlesOf(home), home.texts().length],
            [['Tracker lost power'], answer === answers[0] ? 1 : 0],
        );
    }
});

describe('Report stolen', () => {
    async function open(url) {
        const response = await fetch(`${world.url}/s/${url.split('/').at(-1)}?view=trail`);
        return { status: response.status, page: await response.text() };
    }

    test('its page has the description, the live position, and the trail since the theft alone', async () => {
        const { home, car } = await homeWithCar();
        await world.pass(3 * HOUR_MS);
        await car.sync({
            positions: drive(world.now() - 2 * HOUR_MS, [
                { kmh: 36, seconds: 200 },
                { kmh: 0, seconds: 10 },
            ]),
        });
        const { url } = await car.act('reportStolen', DESCRIPTION);
        for (const metres of [2100, 2250, 2400]) await car.isAt(metres, 54);
        await world.pass(5 * SECOND_MS);
        const { page } = await open(url);
        const shown = ['Silver Toyota &lt;b&gt;Corolla, LND 482 KJ', coordinatesOf(north(2400)), '5 s ago', '54 km/h'];
        for (const words of [...shown, 'tel:+2348030000009']) assert.ok(page.includes(words), words);
        assert.equal(/class="trail" points="([^"]+)/.exec(page)[1].split(' ').length, 3);
        assert.ok(!page.includes(home.phone));
        assert.equal((await car.act('reportStolen', { ...DESCRIPTION, colour: 'Grey' })).url, url);
    });

    test('each stop rings to offer a cut, which is never made unasked or at speed', async () => {
        const { home, car } = await homeWithCar();
        await car.driveOff();
        await car.act('reportStolen', DESCRIPTION);
        assert.deepEqual(ringsOf(home), []);
        assert.deepEqual((await car.isAt(400)).desired, []);
        assert.match(ringsOf(home)[0], /It has stopped\. Cut the engine\?/);

        await car.isAt(500, 45);
        await assert.rejects(car.act('commandEngine', { action: 'cut' }), { reason: 'tooFast' });
        await world.pass(MINUTE_MS);
        assert.match(`${ringsOf(home)[1]} ${home.texts()[0]}`, /drove on.*drove on/);
        await car.isAt(1200);
        assert.match(ringsOf(home)[2], /It has stopped/);
        assert.equal((await car.act('commandEngine', { action: 'cut' })).status, 'sent');
    });

    test('a tracker that is never heard from again is missed', async () => {
        const { home, car } = await homeWithCar({ heartbeatSec: 20 });
        await car.act('reportStolen', DESCRIPTION);
        await world.pass(2 * MINUTE_MS);
        assert.deepEqual(titlesOf(home), ['Reported stolen', 'Tracker went silent during a theft']);
    });

    test('its link ends when it is stopped, when the car is back, when its maker is shut out, and in a week', async () => {
        const { home, car } = await homeWithCar();
        const family = await home.addMember('family');
        const urls = [];
        for (const end of [
            () => car.act('stopStolenLink', { pin }),
            () => car.act('disarm', { pin }),
            () => car.share('owner'),
            () => world.setClock(world.now() + 7 * DAY_MS),
            () => home.call('homes.removeMember', { homeId: home.uid, memberId: family.uid }),
        ]) {
            await car.share('family');
            urls.unshift((await car.act('reportStolen', DESCRIPTION, family)).url);
            const statuses = () => Promise.all(urls.map(async (url) => (await open(url)).status));
            assert.deepEqual(
                await statuses(),
                urls.map((_url, index) => (index === 0 ? 200 : 404)),
            );
            await end();
            assert.match((await open(urls[0])).page, /This link has ended/);
        }
    });
});
