import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY_MS, HOUR_MS, lagosDayStart, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { armedHome, trigger } from '../../support/armedHome.js';
import { HOUSEHOLD_PIN as pin, newHousehold } from '../../support/household.js';
import { addContacts, newKey, sosIdentity } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer({ store: createMemoryStore() });
after(world.stop);

const NIGHTS = { mode: 'night', days: EVERY_DAY, startMin: 22 * 60, endMin: 6 * 60 };

const untilHour = (hour) => (lagosDayStart(world.now()) + hour * HOUR_MS - world.now() + DAY_MS) % DAY_MS;

test('raising the mode takes no proof, and lowering it takes the safety PIN', async () => {
    const home = await armedHome(world);
    for (const mode of ['night', 'away']) await home.setMode(mode, {});
    await assert.rejects(home.setMode('night', {}), { reason: 'pinNeeded' });
    await assert.rejects(home.setMode('off', { pin: '9999' }), { reason: 'wrongPin' });
    assert.equal((await home.arming()).mode, 'away');
    await home.setMode('off');
    assert.equal((await home.arming()).mode, 'off');
    assert.ok((await home.activity()).some(({ body }) => body === 'The owner turned Away off.'));
});

test('a home cannot be armed by somebody with no safety PIN', async () => {
    const { uid: homeId, call } = await newHousehold(world);
    await assert.rejects(call('arming.setMode', { homeId, mode: 'night' }), { reason: 'noSafetyPin' });
    await assert.rejects(call('arming.saveSchedule', { homeId, schedule: [NIGHTS] }), { reason: 'noSafetyPin' });
});

test('the duress PIN lowers the mode with the same answer, and warns the contacts', async () => {
    const home = await armedHome(world, 'night');
    const [contact] = await addContacts(home, 1);
    await home.call('account.setDuressPin', { pin, duressPin: '7391' });
    const textsBefore = world.sms.to(contact.phone).length;
    assert.deepEqual(await home.setMode('off', { pin: '7391' }), { mode: 'off', watchingFrom: world.now() });
    await world.pass(SECOND_MS);
    assert.equal(world.sms.to(contact.phone).length, textsBefore + 1);
    assert.deepEqual(home.pushes(), []);
});

test('a fingerprint counts only as the key that this phone registered with the present PIN', async () => {
    const home = await armedHome(world, 'away');
    const fingerprintKey = newKey();
    const refused = (proof) => assert.rejects(home.setMode('off', proof), { reason: 'pinNeeded' });
    await refused({ fingerprintKey });
    await assert.rejects(home.call('arming.allowFingerprint', { pin: '9999', fingerprintKey }), { reason: 'wrongPin' });
    await home.call('arming.allowFingerprint', { pin, fingerprintKey });
    await refused({ fingerprintKey: newKey() });
    await home.setMode('night', { fingerprintKey });

    await home.call('account.setEndsByPinOnly', { pin, endsByPinOnly: true });
    await refused({ fingerprintKey });
    await home.call('account.setEndsByPinOnly', { pin, endsByPinOnly: false });
    await home.call('account.setSafetyPin', { pin: '4826', oldPin: pin });
    await refused({ fingerprintKey });
});

test('during an SOS only the PIN itself lowers the mode', async () => {
    const home = await armedHome(world, 'night');
    const fingerprintKey = newKey();
    await home.call('arming.allowFingerprint', { pin, fingerprintKey });
    await addContacts(home, 1);
    const session = sosIdentity(world.now());
    await home.sos('sos.report', { ...session, status: 'active' });
    await assert.rejects(home.setMode('off', { fingerprintKey }), { reason: 'pinNeeded' });
    assert.equal((await home.setMode('off')).mode, 'off');
    await home.sos('sos.end', { id: session.id, pin });
});

test('while a mode is on, changing a device’s choice or the schedule takes the PIN too', async () => {
    const { call, homeId, door, rings } = await armedHome(world, 'night');
    const choice = { deviceId: door.id, armedFrom: 'away', wayIn: true };
    await assert.rejects(call('arming.setChoice', choice), { reason: 'pinNeeded' });
    await assert.rejects(call('arming.saveSchedule', { homeId, schedule: [NIGHTS] }), { reason: 'pinNeeded' });
    await call('arming.setChoice', { ...choice, pin });
    await door.open();
    assert.deepEqual(rings(), []);
});

test('the schedule arms each night, names a gap, and leaves an Away that somebody set', async () => {
    const home = await armedHome(world);
    const { homeId } = home;
    const modeAt = (hour) => world.pass(untilHour(hour)).then(async () => (await home.arming()).mode);
    await home.call('arming.saveSchedule', { homeId, schedule: [NIGHTS] });
    await home.door.sync({ state: { open: true } });
    assert.equal(await modeAt(22), 'night');
    assert.equal(home.pushes().at(-1).body, 'When the schedule turned Night on at 22:00, Front door was open.');
    assert.equal(await modeAt(6), 'off');

    await home.setMode('away');
    assert.deepEqual([await modeAt(22), await modeAt(6)], ['away', 'away']);
    await home.call('arming.saveSchedule', { homeId, schedule: [], pin });
});

test('a gap in one of the owner’s private devices does not keep another gap from family', async () => {
    const home = await armedHome(world);
    const wife = await home.addMember('family');
    const study = await home.add('doorSensor', 'Study', { open: true });
    await home.call('homes.shareDevice', { deviceId: study.id, shownTo: 'owner' });
    await home.door.sync({ state: { open: true } });
    await home.call('arming.saveSchedule', { homeId: home.homeId, schedule: [NIGHTS] });
    await world.pass(untilHour(22));
    const gapsToldTo = (person) => person.pushes().map(({ body }) => body.split(', ').at(-1));
    assert.deepEqual(gapsToldTo(wife), ['Front door was open.']);
    assert.deepEqual(gapsToldTo(home).sort(), ['Front door was open.', 'Study was open.']);
    await world.pass(untilHour(6));
    await home.call('arming.saveSchedule', { homeId: home.homeId, schedule: [] });
});

test('a door opened just after the schedule’s Night has ended is quiet, even if its timer was lost', async () => {
    const home = await armedHome(world);
    await home.call('arming.saveSchedule', { homeId: home.homeId, schedule: [NIGHTS] });
    await world.pass(untilHour(22));
    world.loseTimers();
    await world.pass(untilHour(6) + 20 * SECOND_MS);
    assert.equal((await home.arming()).mode, 'night');
    await home.door.open({ ageMs: 15 * SECOND_MS });
    assert.deepEqual([home.pushes(), (await home.arming()).mode], [[], 'off']);
});

test('a power cut rings nobody, and says which part of the home is no longer watched', async () => {
    const home = await armedHome(world, 'night');
    await home.add('doorSensor', 'Back door', { open: false }, { place: 'Kitchen', heartbeatSec: 60 });
    await home.add('motionSensor', 'Stairs', {}, { heartbeatSec: 60 });
    await world.pass(5 * MINUTE_MS);
    assert.deepEqual([home.titles(), home.rings()], [['2 devices offline'], []]);
    assert.match(home.pushes()[0].body, /Night is on, but it is no longer watching Kitchen\.$/);
});

test('in Off, a lock that is forced again is told of when its quiet period ends', async () => {
    const home = await armedHome(world);
    const lock = await home.addLock();
    for (let turn = 0; turn < 2; turn++) await lock.send(trigger('forced'));
    assert.deepEqual(home.titles(), ['Lock forced']);
    await world.pass(MINUTE_MS);
    assert.deepEqual(home.titles(), ['Lock forced', 'Lock forced']);
});

test('a key that ends Away within the hours of a scheduled Night starts that Night, and rings nobody', async () => {
    const home = await armedHome(world);
    const [{ homeId }, lock] = [home, await home.addLock()];
    await world.pass(untilHour(19));
    await home.call('arming.saveSchedule', { homeId, schedule: [NIGHTS] });
    await home.setMode('away');
    await world.pass(untilHour(23));
    await lock.accept();
    await home.door.open();
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual([(await home.arming()).mode, home.rings()], ['night', []]);
    assert.ok(home.pushes().some(({ body }) => body.includes('The schedule turned Night on')));
    await home.call('arming.saveSchedule', { homeId, schedule: [], pin });
});
