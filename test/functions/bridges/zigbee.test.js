import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ENTRY_MS, EXIT_MS } from '../../../functions/shared/arming.js';
import { lastHeardAt } from '../../../functions/shared/bridges.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { bridgedHome, until } from '../../support/bridgedHome.js';
import { HOUSEHOLD_PIN } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const isSounding = (siren) => siren.soundsUntil > Date.now();

test('a bridge offers what it recognises, and a smoke alarm behind it rings the household', async (t) => {
    const { home, rig, radios, bridge, add, titles } = await bridgedHome(t, world, ['smoke', 'gasMeter', 'door']);
    const { found } = (await bridge.read()).bridge;
    assert.deepEqual(
        found.map(({ kind }) => kind),
        ['smokeDetector', 'doorSensor'],
    );

    const [smoke] = await add('smokeDetector');
    const again = { deviceId: bridge.id, devices: [{ foundId: found[0].id, name: 'Twice' }] };
    assert.deepEqual((await home.call('bridges.addDevices', again)).deviceIds, [smoke.id]);
    await assert.rejects(home.call('detectors.test', { deviceId: smoke.id }), { reason: 'unsupported' });

    await radios.smoke.say({ smoke: true, battery: 64 });
    await until(() => titles().length > 0);
    assert.match(titles()[0], /Smoke/);
    assert.equal((await smoke.read()).batteryPct, 64);
    await radios.smoke.say({ smoke: false });
    await smoke.becomes(({ detector }) => detector.status === 'normal');
    assert.deepEqual(rig.failures, []);
});

test('a programming error in a device’s report is logged, and a lost connection is not', async (t) => {
    const { rig, add } = await bridgedHome(t, world, ['smoke']);
    const device = rig.bridge.devices.get((await add('smokeDetector'))[0].id);
    const report = t.mock.method(device.role, 'report').mock;
    const logged = () => rig.failures.filter((line) => line.startsWith('reporting for'));
    rig.router.setUp(false);
    device.reportNow();
    await until(() => report.callCount() > 0);

    report.mockImplementation(() => {
        throw new TypeError('A slip.');
    });
    await until(() => {
        device.retryNow();
        return logged().length > 0;
    });
    assert.equal(logged()[0], 'reporting for The smoke: A slip.');
});

test('a search opens the radio, and closes it once a device has joined', async (t) => {
    const { rig, bridge, search } = await bridgedHome(t, world);
    await search({ through: 'zigbee' });
    await until(() => rig.zigbee.permitsJoining);
    await rig.zigbee.add('motion');
    const { found } = (await bridge.becomes((stored) => stored.bridge.search.status === 'done')).bridge;
    assert.deepEqual(
        found.map(({ name }) => name),
        ['Motion sensor'],
    );
    await until(() => !rig.zigbee.permitsJoining);
});

test('a routine sync gives each device’s own age, and touches none of their documents', async (t) => {
    const { rig, radios, bridge, add, live } = await bridgedHome(t, world, ['smoke', 'door']);
    const devices = await add('smokeDetector', 'doorSensor');
    const addedAt = world.now();
    await live(HOUR_MS);
    const calls = ['read', 'query', 'commit', 'watch'].map((name) => t.mock.method(world.server.store, name).mock);
    await radios.smoke.say();
    await until(() => devices[0].id in rig.bridge.signsOfLife());
    assert.equal(await rig.bridge.syncNow(), true);
    await until(() => calls.at(-1).callCount() > 0);

    const asked = JSON.stringify(calls.flatMap((mock) => mock.calls.map((call) => call.arguments[0])));
    for (const { path } of devices) assert.ok(!asked.includes(path));
    assert.equal(calls[1].callCount(), 0);
    const ages = devices.map(async (device) => lastHeardAt(await device.read(), await bridge.read()));
    assert.deepEqual(await Promise.all(ages), [addedAt + HOUR_MS, addedAt]);
});

test('a live bridge never vouches for a silent sensor, and a remembered state is no sign of life', async (t) => {
    const { home, rig, radios, bridge, add, live } = await bridgedHome(t, world, ['door', 'smoke']);
    const [door, smoke] = await add('doorSensor', 'smokeDetector');
    await radios.door.say({ battery: 80 });
    const { lastSeenAt } = await door.becomes(({ batteryPct }) => batteryPct === 80);

    radios.door.isDeaf = true;
    await live(13 * HOUR_MS);
    await rig.zigbee.setRunning(false);
    await rig.zigbee.setRunning(true);
    await radios.smoke.say();
    await smoke.becomes((stored) => stored.lastSeenAt > world.now() - MINUTE_MS);
    assert.equal((await door.read()).lastSeenAt, lastSeenAt);

    await live(12.5 * HOUR_MS);
    assert.equal((await door.becomes(({ online }) => !online)).lastSeenAt, lastSeenAt);
    await live(MINUTE_MS);
    assert.deepEqual([(await smoke.read()).online, (await bridge.read()).online], [true, true]);
    assert.equal(home.pushes().length, 1);
    assert.match(home.pushes()[0].body, /The door\b/);
});

test('a retained alarm from long ago rings nobody when the bridge starts', async (t) => {
    const { rig, radios, add, titles } = await bridgedHome(t, world, ['smoke']);
    const [smoke] = await add('smokeDetector');
    for (const [battery, old] of [
        [70, {}],
        [60, { last_seen: Date.now() - HOUR_MS }],
    ]) {
        await rig.powerOff();
        await rig.zigbee.publish('The smoke', { smoke: true, ...old }, true);
        await rig.powerOn();
        await until(() => rig.bridge.links.zigbee.isReady);
        await radios.smoke.say({ battery });
        await smoke.becomes(({ batteryPct }) => batteryPct === battery);
    }
    assert.deepEqual(titles(), []);
});

test('a dead bridge is one notice, and its devices come back with their own ages', async (t) => {
    const { home, rig, bridge, add, live } = await bridgedHome(t, world, ['door', 'smoke', 'gas']);
    const devices = await add('doorSensor', 'smokeDetector', 'gasDetector');
    const heardAt = world.now();
    await live(HOUR_MS);
    await rig.powerOff();
    await world.pass(10 * MINUTE_MS);

    for (const device of devices) assert.equal((await device.read()).lostWithBridgeAt, heardAt + HOUR_MS);
    assert.equal(home.pushes().length, 1);
    assert.match(home.pushes()[0].body, /Hall bridge with its 3 devices has been offline since /);

    await rig.powerOn();
    await bridge.becomes(({ online }) => online);
    for (const device of devices) assert.equal((await device.becomes(({ online }) => online)).lastSeenAt, heardAt);
    await live(3 * MINUTE_MS);
    assert.equal((await devices[0].read()).online, true);
    assert.equal((await home.activity()).filter(({ type }) => type === 'outage').length, 1);
});

test('family who are not shown the bridge still hear that its detector is offline', async (t) => {
    const { home, rig, bridge, add } = await bridgedHome(t, world, ['gas']);
    await add('gasDetector');
    const wife = await home.addMember('family');
    await home.call('homes.shareDevice', { deviceId: bridge.id, shownTo: 'owner' });
    await rig.powerOff();
    await world.pass(10 * MINUTE_MS);
    assert.deepEqual([home.pushes().length, wife.pushes().length], [1, 1]);
    assert.match(wife.pushes()[0].body, /^The gas has been offline since /);
});

test('a bridge cannot take its sensors out of an armed home', async (t) => {
    const { home, bridge, add } = await bridgedHome(t, world, ['door']);
    await add('doorSensor');
    await home.setPin();
    await home.call('arming.setMode', { homeId: home.uid, mode: 'night' });
    await assert.rejects(home.call('devices.remove', { deviceId: bridge.id, anyway: true }), { reason: 'homeArmed' });
});

test('with the internet down, gas sounds the siren, and the alarm is told after a power cut too', async (t) => {
    const { rig, radios, add, titles } = await bridgedHome(t, world, ['gas', 'siren']);
    const [gas] = await add('gasDetector', 'siren');
    rig.router.setUp(false);
    await radios.gas.say({ gas: true });
    await until(() => [...rig.bridge.devices.values()].some(({ isUntold }) => isUntold));
    await world.pass(3 * SECOND_MS);
    await until(() => isSounding(radios.siren));
    await radios.gas.say({ gas: false });
    await until(() => !isSounding(radios.siren));

    await until(() => rig.savedState.devices[gas.id]?.memory.alarmCount === 1);
    await rig.powerOff();
    rig.router.setUp(true);
    await rig.powerOn();
    await until(() => titles().some((title) => /Gas/.test(title)));
});

test('with the internet up, a break-in rings the household, and the server sets and stops the siren', async (t) => {
    const { home, radios, add } = await bridgedHome(t, world, ['door', 'siren']);
    const [, siren] = await add('doorSensor', 'siren');
    await home.setPin();
    await home.call('arming.setMode', { homeId: home.uid, mode: 'night' });
    await world.pass(SECOND_MS);
    await radios.door.say({ contact: false });
    await until(() => home.pushes().some(({ urgent }) => urgent));
    await until(() => world.pass(0).then(() => isSounding(radios.siren)));
    await siren.becomes(({ sensor }) => sensor.sounding);

    const [{ id: incidentId }] = await home.incidents();
    await home.call('arming.endBreakIn', { incidentId, falseAlarm: true, pin: HOUSEHOLD_PIN });
    await until(() => world.pass(0).then(() => !isSounding(radios.siren)));
});

test('with no internet and no clock, an armed door sounds the siren, and a household PIN stops it', async (t) => {
    const { home, rig, radios, add, live } = await bridgedHome(t, world, ['door', 'siren', 'lock']);
    const [door] = await add('doorSensor', 'siren', 'lock');
    radios.lock.pins.set(1, '258025');
    await home.setPin();
    await home.call('arming.setMode', { homeId: home.uid, mode: 'away', pin: HOUSEHOLD_PIN });
    await live(EXIT_MS);
    await until(() => rig.savedState.arming[home.uid]?.mode === 'away');
    rig.router.setUp(false);
    await rig.powerOff();
    await rig.powerOn();
    await until(() => rig.bridge.links.zigbee.isReady);

    await radios.door.say({ contact: false });
    await until(() => rig.bridge.devices.get(door.id).isUntold);
    await live(ENTRY_MS - SECOND_MS);
    assert.ok(!isSounding(radios.siren));
    await live(4 * SECOND_MS);
    await until(() => isSounding(radios.siren));
    await radios.lock.tryPin('258025');
    await until(() => !isSounding(radios.siren));
});

test('removing a bridge removes its devices, erases its guest PINs, and gives it a new code', async (t) => {
    const { home, rig, radios, bridge, add, createPin } = await bridgedHome(t, world, ['lock', 'door']);
    const [lock, door] = await add('lock', 'doorSensor');
    await (await createPin(lock)).answered();
    const { pairingCode } = rig.bridge.identity;
    assert.deepEqual(await home.call('devices.remove', { deviceId: bridge.id }), {
        removed: false,
        unconfirmed: ['Chidi'],
    });

    await home.call('devices.remove', { deviceId: bridge.id, anyway: true });
    await world.pass(SECOND_MS);
    assert.deepEqual([await lock.read(), await door.read()], [null, null]);
    await until(() => rig.bridge.status === 'unclaimed' && rig.bridge.devices.size === 0);
    assert.equal(radios.lock.pins.size, 0);
    assert.notEqual(rig.bridge.identity.pairingCode, pairingCode);
});
