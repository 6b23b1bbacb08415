import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { URGENT_QUEUE } from '../../../functions/services/queues.js';
import { HOUR_MS, lagosClock, lagosDayStart, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { trigger } from '../../support/armedHome.js';
import { HOME } from '../../support/drives.js';
import { countTrips } from '../../support/fakeWorld.js';
import { DESCRIPTION, homeWithCar, ringsOf, titlesOf } from '../../support/homeWithCar.js';
import { HOUSEHOLD_PIN as pin, newHousehold } from '../../support/household.js';
import { addOwn, forwarded, sendJson, sendQuery } from '../../support/ownHardware.js';
import { addContacts } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

describe('an armed car', () => {
    test('driven off at Night, it rings and texts all who are shown it, and "It’s me" ends that with the PIN', async () => {
        const { home, car, setMode } = await homeWithCar(world);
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
        const { home, car, setMode } = await homeWithCar(world, { heartbeatSec: 20 });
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
        const { home, car } = await homeWithCar(world, { heartbeatSec: 120 });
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
        const { home, car } = await homeWithCar(world, { heartbeatSec: 20 });
        await car.act('arm');
        await world.pass(5 * MINUTE_MS);
        assert.deepEqual(
            home.pushes().map(({ title, data }) => [title, data.level]),
            [['An armed vehicle has stopped reporting', 'security']],
        );
    });

    test('Away does not arm it, nor does a Night that it has been moved out of', async () => {
        const { home, car, setMode, callWithPin } = await homeWithCar(world);
        await setMode('night');
        const shop = await home.call('homes.add', { name: 'Shop' });
        await callWithPin('homes.moveDevice', { deviceId: car.id, ...shop });
        assert.equal((await car.read()).vehicle.arming, null);
        await home.call('homes.moveDevice', { deviceId: car.id, homeId: home.uid });
        assert.equal((await car.read()).vehicle.arming.armedAt, world.now());
        await setMode('away');
        await car.sync({ state: { ignition: true } });
        await car.driveOff();
        assert.deepEqual(home.pushes(), []);
    });

    test('a snatched phone cannot disarm it, cut it off or hide it without the PIN', async () => {
        const { home, car, setMode, callWithPin } = await homeWithCar(world);
        const [family, shop] = [await home.addMember('family'), await home.call('homes.add', { name: 'Shop' })];
        const dashCam = await home.addDevice({ kind: 'dashCam' });
        const wired = { deviceId: (await addOwn(home, 'wiredTracker', world)).deviceId };
        await home.call('cameras.linkTracker', { deviceId: dashCam.id, trackerId: car.id });
        await car.share('family');
        await home.call('vehicles.arm', wired);
        await setMode('night');

        const away = { homeId: home.uid, mode: 'away' };
        await assert.rejects(home.call('arming.setMode', away), { reason: 'pinNeeded' });
        for (const [action, input] of [
            ['homes.moveDevice', { deviceId: car.id, ...shop }],
            ['homes.moveDevice', { deviceId: dashCam.id, ...shop }],
            ['homes.shareDevice', { deviceId: car.id, shownTo: 'owner' }],
            ['homes.removeMember', { homeId: home.uid, memberId: family.uid }],
            ['hardware.replaceAddress', wired],
            ['hardware.unlinkTraccar', wired],
        ]) {
            await assert.rejects(home.call(action, input), { reason: 'pinForVehicle' }, action);
        }
        await assert.rejects(callWithPin('hardware.replaceAddress', wired, '1397'), { reason: 'wrongPin' });
        await car.driveOff();
        assert.equal(ringsOf(family).length, 1);
    });

    test('going from Night to Away takes the PIN only if that disarms a vehicle, even one that is not shown', async () => {
        const { home, car, setMode } = await homeWithCar(world);
        const family = await home.addMember('family');
        const goAway = () => family.call('arming.setMode', { homeId: home.uid, mode: 'away' });
        await setMode('night');
        await assert.rejects(goAway(), { reason: 'pinNeeded' });
        await car.act('arm');
        assert.equal((await goAway()).mode, 'away');
        assert.equal((await car.read()).vehicle.arming.by, 'person');
    });

    test('leaving just after Night’s scheduled end does not ring, even if its timer is lost', async () => {
        const { home, car, setMode } = await homeWithCar(world);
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
        const { home, car } = await homeWithCar(world);
        await car.act('arm');
        assert.equal((await home.call('account.delete', { pin })).deleted, true);
    });

    test('the duress PIN disarms it, and warns the contacts', async () => {
        const { home, car } = await homeWithCar(world);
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
        const { home, car } = await homeWithCar(world);
        await car.sync({ state: { externalPower: false } });
        await answer({ home, car });
        await world.pass(MINUTE_MS);
        assert.deepEqual(
            [titlesOf(home), home.texts().length],
            [['Tracker lost power'], answer === answers[0] ? 1 : 0],
        );
    }
});
