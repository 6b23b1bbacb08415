import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertToldOnce, load, world } from './savedWorld.js';
import { episodeId } from '../../../functions/shared/detectors.js';
import { homePath } from '../../../functions/shared/homes.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { newHousehold } from '../../support/household.js';
import { sendQuery } from '../../support/ownHardware.js';

const statusOf = async (device) => (await device.read()).detector.status;
const about = (pattern) => (text) => pattern.test(text);

test('a detector raises an alarm with its old secret, and every trusted phone rings', async () => {
    const { devices, phones, pushes, texts } = await load('furnished');
    await devices.landingSmoke.sync({ state: { status: 'alarm' } });
    const { urgent, tokens } = assertToldOnce(pushes(), /Smoke alarm.*Landing smoke/);
    assert.equal(urgent, true);
    assert.deepEqual(new Set(tokens), new Set([phones.first.pushToken, phones.saved.pushToken]));
    // Its owner had switched SMS on for this detector.
    assertToldOnce(texts(), /Smoke alarm.*Landing smoke/);

    await devices.landingSmoke.sync({ state: { status: 'normal' } });
    assert.equal(await statusOf(devices.landingSmoke), 'normal');
});

test('an account with no safety PIN hears its alarm too', async () => {
    const noPin = await load('noPin');
    await noPin.devices.gas.sync({ state: { status: 'alarm' } });
    assert.equal(assertToldOnce(noPin.pushes(), /Gas alarm.*Shop gas/).urgent, true);
});

test('a detector’s channel choices hold, and a low battery that was told is not told again', async () => {
    const { devices, pushes, texts } = await load('furnished');
    await devices.storeGas.sync();
    await devices.landingSmoke.sync({ state: { batteryPct: 9 } });
    assert.deepEqual(pushes(), []);
    assertToldOnce(texts(), /Landing smoke.*9%/);
});

test('an alarm that was only pushed goes on to the owner’s text, and then to the neighbour’s', async () => {
    const { devices, contacts, texts } = await load('furnished');
    await devices.kitchenGas.sync();
    await world.pass(30 * SECOND_MS);
    assertToldOnce(texts(), /Gas alarm.*Kitchen gas/);
    assert.deepEqual(contacts.neighbour.texts(), []);
    await world.pass(90 * SECOND_MS);
    assertToldOnce(contacts.neighbour.texts(), /^GAS alarm.*112/);
});

test('the account becomes a home that keeps its neighbour, in mid-alarm, and that a member can join', async () => {
    const { uid, call, safetyPin, devices, contacts } = await load('furnished');
    const wife = await newHousehold(world);
    await wife.setPin();
    await call('homes.invite', { homeId: uid, name: 'Ngozi', phone: wife.phone, role: 'family', pin: safetyPin });
    const [{ id: invitationId }] = await world.list('invitations');
    await wife.call('homes.accept', { invitationId });

    const { neighbours } = await world.read(homePath({ ownerId: uid, id: uid }));
    assert.deepEqual(
        neighbours.map(({ phone }) => phone),
        [contacts.neighbour.phone],
    );
    const { homeId, shownTo } = await devices.kitchenGas.read();
    assert.deepEqual([homeId, shownTo], [uid, 'everybody']);
    await devices.kitchenGas.sync();
    await world.pass(SECOND_MS);
    assert.equal(assertToldOnce(wife.pushes(), /Gas alarm.*Kitchen gas/).urgent, true);
    await world.pass(2 * MINUTE_MS);
    assertToldOnce(contacts.neighbour.texts(), /^GAS alarm.*112/);
});

test('an alarm whose "clear" was lost can be marked as checked', async () => {
    const { call, devices } = await load('furnished');
    const { episode, alarmSince: since } = (await devices.hallSmoke.read()).detector;
    await call('incidents.markChecked', { incidentId: episodeId(devices.hallSmoke.id, episode), since });
    assert.notEqual(await statusOf(devices.hallSmoke), 'alarm');
});

test('an alarm that was texted goes on to the neighbour, and is not texted again', async () => {
    const { contacts, texts } = await load('unanswered');
    await world.pass(MINUTE_MS);
    assertToldOnce(contacts.friend.texts(), /^GAS alarm.*112/);
    assert.deepEqual(texts(), []);
});

test('a Dismiss that the phone had yet to report calls the texts off, and the alarm stands', async () => {
    const { devices, phones, contacts, texts } = await load('furnished');
    const incidentId = episodeId(devices.kitchenGas.id, 1);
    await phones.saved.call('incidents.markSeen', { incidentId, round: 1, dismissed: true });
    await world.pass(3 * MINUTE_MS);
    assert.deepEqual([...texts(), ...contacts.neighbour.texts()].filter(about(/Gas alarm/)), []);
    assert.equal(await statusOf(devices.kitchenGas), 'alarm');
});

test('a “normal” from before a standing alarm does not clear it, and the next one does', async () => {
    const furnished = await load('furnished');
    const { kitchenGas } = furnished.devices;
    await kitchenGas.sync({ seq: kitchenGas.seq - 1, state: { status: 'normal' } });
    assert.equal(await statusOf(kitchenGas), 'alarm');
    await kitchenGas.sync({ state: { status: 'normal' } });
    assert.equal(await statusOf(kitchenGas), 'normal');
});

test('an alarm whose push and texts were all refused reaches everybody once the providers are back', async () => {
    const { contacts, pushes, texts } = await load('unreachable');
    await world.pass(10 * SECOND_MS);
    const loud = pushes().filter(({ urgent }) => urgent);
    for (const messages of [loud, texts(), contacts.friend.texts()]) assertToldOnce(messages, /Gas alarm.*Cooker/);
});

test('an alarm’s secret addresses still raise an alarm, and clear one that was standing', async () => {
    const furnished = await load('furnished');
    const { flatGas, hallSmoke } = furnished.devices;
    assert.equal(await sendQuery(`${flatGas.url}/alarm`), 200);
    assert.equal(assertToldOnce(furnished.pushes(), /Gas alarm.*Flat gas/).urgent, true);
    assert.equal(await statusOf(hallSmoke), 'alarm');
    assert.equal(await sendQuery(`${hallSmoke.url}/clear`), 200);
    assert.equal(await statusOf(hallSmoke), 'normal');
});

test('a test that was sounding ends, and the test of a locked screen rings the phone that asked', async () => {
    const { devices, phones, pushes } = await load('furnished');
    await world.pass(30 * SECOND_MS);
    assert.equal((await devices.flatGas.read()).detector.testing, false);
    assert.deepEqual(assertToldOnce(pushes(), /TEST/).tokens, [phones.first.pushToken]);
});

test('an outage that was about to be told is told, and devices that fall silent later are noticed', async () => {
    const furnished = await load('furnished');
    const noPin = await load('noPin');
    await world.pass(MINUTE_MS);
    assertToldOnce(furnished.pushes(), /Yard camera/);
    await world.pass(10 * MINUTE_MS);
    assertToldOnce(noPin.pushes(), /offline.*Shop gas/);
    assert.equal((await noPin.devices.gas.read()).online, false);
});

test('a detector that had counted to boot 3, seq 5000 is followed when a brown-out restarts its counters', async () => {
    const { devices, pushes } = await load('furnished');
    await devices.landingSmoke.sync({ boot: 1, seq: 1, state: { status: 'alarm', batteryPct: 87.5 } });
    assert.equal(assertToldOnce(pushes(), /Smoke alarm.*Landing smoke/).urgent, true);
});

test('a home with no document is Off, and once it is armed an old device rings if it is tampered with', async () => {
    const { devices, call, pushes } = await load('furnished');
    const tamper = (id) =>
        devices.landingSmoke.sync({ state: { status: 'normal' }, triggers: [{ id, type: 'tampered', ageMs: 0 }] });
    await tamper(1);
    assert.equal(assertToldOnce(pushes(), /tampered with/).urgent, false);
    await call('arming.setMode', { homeId: (await devices.landingSmoke.read()).ownerId, mode: 'night' });
    await tamper(2);
    assert.equal(assertToldOnce(pushes(), /Break-in alarm: Landing smoke/).urgent, true);
});
