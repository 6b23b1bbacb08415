import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ENTRY_MS, EXIT_MS, SIREN_MS } from '../../../functions/shared/arming.js';
import { HOUR_MS, lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { armedHome, trigger } from '../../support/armedHome.js';
import { HOUSEHOLD_PIN as pin } from '../../support/household.js';
import { addContacts } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

// Each test leaves a ladder climbing, which makes the emulator's store slower with every one.
const world = await startTestServer({ store: createMemoryStore() });
after(world.stop);

async function addSiren(home) {
    const siren = await home.add('siren', 'Siren', { sounding: false });
    return async () => {
        await world.pass(SECOND_MS);
        return (await siren.send()).desired.find(({ item }) => item === 'siren')?.value.sounding;
    };
}

test('movement is quiet in Night, and everything is quiet in Off but tampering and a forced lock', async () => {
    const home = await armedHome(world);
    const lock = await home.addLock();
    await home.door.open();
    await home.hall.sync({ state: { tampered: true } });
    await lock.send(trigger('forced'));
    await home.setMode('night');
    await home.hall.move();
    await world.pass(MINUTE_MS);
    assert.deepEqual([home.titles(), home.rings()], [['Tampering', 'Lock forced'], []]);
});

for (const mode of ['night', 'away']) {
    test(`tampering, a forced lock and wrong entries each ring at once in ${mode}, and only once`, async () => {
        const attacks = [
            async (home) => (await home.add('gasDetector', 'Gas', { status: 'normal' })).send(trigger('tampered')),
            async (home) => (await home.addLock()).send(trigger('forced')),
            async (home) => (await home.addLock()).refuse(5),
        ];
        for (const attack of attacks) {
            const home = await armedHome(world, mode);
            await attack(home);
            assert.deepEqual(home.titles(), ['Break-in alarm']);
        }
    });
}

test('Away gives 60 s to leave and 30 s to come in, and rings even if the sensor is never heard again', async () => {
    const home = await armedHome(world, 'away');
    await world.pass(EXIT_MS - SECOND_MS);
    await home.door.open();
    await world.pass(5 * MINUTE_MS);
    assert.deepEqual(home.pushes(), []);

    await home.door.open();
    await world.pass(ENTRY_MS - SECOND_MS);
    await home.hall.move();
    assert.deepEqual(home.titles(), ['Somebody came in']);
    assert.equal((await home.arming()).entryDueAt, world.now() + SECOND_MS);
    await world.pass(SECOND_MS);
    assert.equal(home.rings().length, 1);
    assert.deepEqual(
        (await home.breakIn()).events.map(({ device }) => device.name),
        ['Front door', 'Hall'],
    );
    assert.equal((await home.arming()).entryDueAt, null);
});

for (const mode of ['off', 'night']) {
    test(`lowering Away to ${mode} within the entry delay rings nobody`, async () => {
        const home = await armedHome(world, 'away');
        await world.pass(EXIT_MS);
        await home.door.open();
        await home.setMode(mode);
        await world.pass(MINUTE_MS);
        assert.deepEqual([home.titles(), (await home.arming()).entryDueAt], [['Somebody came in'], null]);
    });
}

test('the entry delay cannot be stopped by removing the sensor or moving it to another home', async () => {
    const home = await armedHome(world, 'away');
    await world.pass(EXIT_MS);
    await home.door.open();
    const elsewhere = { deviceId: home.door.id, ...(await home.call('homes.add', { name: 'Shop' })) };
    for (const action of ['devices.remove', 'homes.moveDevice']) {
        await assert.rejects(home.call(action, elsewhere), { reason: 'homeArmed' });
    }
    await world.pass(ENTRY_MS);
    assert.match(home.rings()[0].body, /Front door/);
});

test('a buffered opening is judged by the mode at its own time, and a repeat of it counts once', async () => {
    const home = await armedHome(world);
    await world.pass(HOUR_MS);
    await home.setMode('night');
    await world.pass(HOUR_MS);
    const beforeNight = trigger('opened', { ageMs: 90 * MINUTE_MS });
    await home.door.send(beforeNight);
    await home.door.send({ ...beforeNight, ageMs: 0 });
    assert.deepEqual(home.pushes(), []);

    await home.door.open({ ageMs: 20 * MINUTE_MS });
    assert.match(home.rings()[0].body, new RegExp(`was opened at .*${lagosClock(world.now() - 20 * MINUTE_MS)}`));
});

test('an opening that is heard after the mode was lowered, or cannot be dated, is told quietly', async () => {
    const home = await armedHome(world);
    await world.pass(HOUR_MS);
    await home.setMode('night');
    await world.pass(HOUR_MS);
    await home.door.open({});
    await world.pass(HOUR_MS);
    await home.setMode('off');
    await home.door.open({ ageMs: 30 * MINUTE_MS });
    const [undated, earlier] = home.pushes();
    assert.match(undated.body, /was opened while it was offline\. Night may have been on then\./);
    assert.match(earlier.body, /was opened at .*\. Night was on then\./);
    assert.deepEqual(home.rings(), []);
});

test('firmware that sends only its state rings too, but not for a door that was left open', async () => {
    const home = await armedHome(world);
    const report = (open) => home.door.sync({ state: { open } });
    await report(true);
    await home.setMode('night');
    for (const open of [true, false]) await report(open);
    assert.equal(home.rings().length, 0);
    await report(true);
    assert.equal(home.rings().length, 1);
});

test('the sirens sound for four minutes, and later events join the one incident', async () => {
    const home = await armedHome(world, 'night');
    const sirenIsAsked = await addSiren(home);
    await home.door.open();
    assert.equal(await sirenIsAsked(), true);

    await home.hall.move();
    await (await home.addLock()).sync({ state: { bolt: 'jammed' } });
    await world.pass(SIREN_MS);
    assert.equal(await sirenIsAsked(), false);
    const [{ status, round, events }, ...others] = await home.incidents();
    assert.deepEqual([status, round, others], ['active', 1, []]);
    assert.deepEqual(
        events.map(({ type, data }) => data.trigger ?? type),
        ['opened', 'motion', 'lockJammed'],
    );

    await home.door.send(trigger('tampered'));
    assert.deepEqual([await sirenIsAsked(), (await home.breakIn()).round], [true, 2]);
    await home.setMode('off');
    assert.deepEqual([await sirenIsAsked(), (await home.breakIn()).status], [false, 'active']);
});

test('carbon monoxide has its own advice, and sounds the sirens in any mode until it clears', async () => {
    const home = await armedHome(world);
    const sirenIsAsked = await addSiren(home);
    const alarm = await home.add('coDetector', 'Bedroom', { status: 'alarm' });
    assert.match(home.rings()[0].body, /^Carbon monoxide alarm: Bedroom .* fresh air\..* generator off/);
    assert.equal(await sirenIsAsked(), true);
    await alarm.report('normal');
    assert.equal(await sirenIsAsked(), false);
});

test('family end it as a false alarm with their PIN, and everybody else is told', async () => {
    const home = await armedHome(world, 'night');
    const [family, neighbour, sirenIsAsked] = [
        await home.addMember('family'),
        await home.addNeighbour(),
        await addSiren(home),
    ];
    await home.door.open();
    await world.pass(2 * MINUTE_MS);
    const ending = { incidentId: (await home.breakIn()).id, falseAlarm: true };
    await assert.rejects(family.call('arming.endBreakIn', ending), { reason: 'pinNeeded' });
    await family.call('arming.endBreakIn', { ...ending, pin });

    assert.deepEqual([await sirenIsAsked(), (await home.arming()).mode], [false, 'night']);
    assert.match(home.pushes().at(-1).body, /Ended as a false alarm/);
    assert.match(neighbour.texts().join('\n'), /^BURGLAR alarm at .*\nBURGLAR alarm is over/);
});

test('a break-in does not name a device that only the owner is shown, and outlives its sensor', async () => {
    const home = await armedHome(world, 'night');
    const staff = await home.addMember('staff');
    await home.call('homes.shareDevice', { deviceId: home.door.id, shownTo: 'owner' });
    await home.door.open();
    assert.match(staff.pushes().at(-1).body, /^Break-in alarm: Door sensor was opened/);
    assert.doesNotMatch(JSON.stringify(await home.breakIn()), /Front door|Porch/);

    await home.setMode('off');
    await home.call('devices.remove', { deviceId: home.door.id });
    await world.pass(SECOND_MS);
    assert.equal((await home.breakIn()).status, 'active');
    assert.ok((await home.activity()).some(({ type }) => type === 'incident'));
});

test('staff do not read in a break-in who came in, or who has a guest PIN', async () => {
    for (const [role, expected] of [
        ['family', ['intrusion', 'cameIn', 'pinsChanged', 'lockJammed']],
        ['staff', ['intrusion', 'lockJammed']],
    ]) {
        const home = await armedHome(world, 'night');
        await home.addMember(role);
        const lock = await home.addLock();
        await home.door.send(trigger('tampered'));
        await world.pass(SECOND_MS);
        await lock.accept();
        const dates = { validFrom: world.now(), validTo: world.now() + HOUR_MS };
        await home.call('locks.createPin', { deviceId: lock.id, name: 'Chidi', pin: '0482137', ...dates });
        await lock.sync({ state: { bolt: 'jammed' } });
        assert.deepEqual(
            (await home.breakIn()).events.map(({ type }) => type),
            expected,
        );
    }
});

test('a break-in stays in its home’s Activity when its sensor moves to another', async () => {
    const home = await armedHome(world, 'night');
    await home.door.open();
    await home.setMode('off');
    const { homeId } = await home.call('homes.add', { name: 'Shop' });
    await home.call('homes.moveDevice', { deviceId: home.door.id, homeId });
    await world.pass(SECOND_MS);
    const entry = (await home.activity()).find(({ type }) => type === 'incident');
    assert.deepEqual([entry.homeId, entry.shownTo], [home.homeId, 'everybody']);
});

test('sirens whose timer was lost for longer than they sound still sound, once', async () => {
    const home = await armedHome(world, 'night');
    const sirenIsAsked = await addSiren(home);
    await world.pass(SECOND_MS);
    await home.door.open();
    world.loseTimers();
    await world.pass(SIREN_MS + MINUTE_MS);
    await world.sweep();
    assert.equal(await sirenIsAsked(), true);
    await world.pass(SIREN_MS);
    assert.equal(await sirenIsAsked(), false);
});

test('a contact who was warned of a duress PIN is not then texted that the break-in is over', async () => {
    const home = await armedHome(world, 'night');
    const [{ phone }] = await addContacts(home, 1);
    const neighbour = await home.addNeighbour({ phone });
    await home.call('account.setDuressPin', { pin, duressPin: '7391' });
    await home.door.open();
    await world.pass(2 * MINUTE_MS);
    await home.call('arming.endBreakIn', { incidentId: (await home.breakIn()).id, falseAlarm: true, pin: '7391' });
    await world.pass(SECOND_MS);
    assert.doesNotMatch(neighbour.texts().join('\n'), /is over/);
    assert.match(neighbour.texts().join('\n'), /ended an alarm .* warning was real/);
    assert.equal((await home.breakIn()).people.at(-1).told.allClearText.outcome, 'sent');
});

test('alarms that were only turned off do not delay or silence a break-in after the home is armed again', async () => {
    const home = await armedHome(world);
    const sirenIsAsked = await addSiren(home);
    for (let count = 1; count <= 5; count++) {
        await world.pass(SECOND_MS);
        await home.setMode('night');
        await home.door.open();
        assert.deepEqual([home.rings().length, await sirenIsAsked()], [count, true]);
        await home.setMode('off');
    }
});

test('a break-in that nobody ends keeps how it began, and stops taking events after an hour', async () => {
    const home = await armedHome(world, 'night');
    await home.door.open();
    await (await home.addLock()).sync({ state: { bolt: 'jammed' } });
    for (let minute = 1; minute <= 62; minute++) await world.pass(MINUTE_MS).then(() => home.hall.move());
    const { events, startedAt } = await home.breakIn();
    assert.deepEqual([events.length, events[1].type, events.at(-1).at], [40, 'lockJammed', startedAt + 59 * MINUTE_MS]);
});
