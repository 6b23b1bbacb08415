/** Zigbee2MQTT comes back from a power cut with a cache that is up to five minutes old. None of it may pass for news. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DurableFile } from '../../../bridge/DurableFile.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { bridgedHome, until } from '../../support/bridgedHome.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

test('the bridge sets Zigbee2MQTT up by itself, once, and keeps an installer’s own filter', async (t) => {
    const { rig, radios } = await bridgedHome(t, world, ['door', 'lock', 'gasMeter']);
    const { config, received } = rig.zigbee;
    const optionsOf = ({ entry }) => config.devices[entry.ieee_address];
    assert.deepEqual([config.advanced.last_seen, rig.zigbee.checksAvailability], ['epoch', true]);
    assert.deepEqual(Object.values(radios).map(optionsOf), [
        { filtered_cache: ['contact', 'tamper'] },
        { filtered_cache: ['tamper', 'state', 'door_state', 'users'], expose_pin: true },
        undefined,
    ]);

    await rig.powerOff();
    received.length = 0;
    config.device_options = { filtered_cache: ['voltage'] };
    await rig.powerOn();
    const gas = await rig.zigbee.add('gas');
    assert.deepEqual(await until(() => optionsOf(gas)), { filtered_cache: ['voltage', 'gas'] });
    assert.equal(received.filter(({ name }) => /options|restart/.test(name)).length, 1);
});

test('a stale cache raises no opening, movement, smoke, gas, tampering or forced door', async (t) => {
    const senses = {
        door: ['doorSensor', { contact: false, tamper: true }],
        motion: ['motionSensor', { occupancy: true }],
        smoke: ['smokeDetector', { smoke: true }],
        gas: ['gasDetector', { gas: true }],
        lock: ['lock', { state: 'UNLOCK', door_state: 'error_forced_open' }],
    };
    const { home, rig, radios, add, live, logOf } = await bridgedHome(t, world, Object.keys(senses));
    const [door, motion, smoke, gas, lock] = await add(...Object.values(senses).map(([kind]) => kind));
    const isAllTold = () => [...rig.bridge.devices.values()].every(({ isUntold }) => !isUntold);
    async function reportBatteries(battery) {
        for (const radio of Object.values(radios)) await radio.say({ battery });
        for (const device of [door, motion, smoke, lock]) await device.becomes((one) => one.batteryPct === battery);
        await until(isAllTold);
    }

    const calm = Object.values(radios).map(({ state }) => ({ ...state, door_state: 'closed' }));
    for (const [model, [, alarming]] of Object.entries(senses)) await radios[model].say(alarming);
    await radios.lock.tryPin('000001');
    rig.zigbee.saveCache();
    for (const [index, radio] of Object.values(radios).entries()) await radio.say(calm[index]);
    await reportBatteries(80);
    for (const device of [smoke, gas]) await device.becomes(({ detector }) => detector.status === 'normal');
    const shown = async () => ({
        sensors: [(await door.read()).sensor, (await door.read()).tampered, (await motion.read()).sensor],
        detectors: [(await smoke.read()).detector.lastAlarm, (await gas.read()).detector.lastAlarm],
        statuses: [(await smoke.read()).detector.status, (await gas.read()).detector.status],
        lock: [(await lock.read()).lock.bolt, (await logOf(lock)).length],
        activity: (await home.activity()).length,
    });
    await live(2 * MINUTE_MS);
    const before = await shown();

    await rig.powerOff();
    await rig.powerOn();
    await reportBatteries(70);
    assert.deepEqual(await shown(), before);
});

test('a power cut during movement does not hide the next movement', async (t) => {
    const { home, rig, radios, add, live } = await bridgedHome(t, world, ['motion']);
    const [motion] = await add('motionSensor');
    await radios.motion.say({ occupancy: true });
    await motion.becomes(({ sensor }) => sensor.recent.length === 1);
    await live(2 * MINUTE_MS);
    await radios.motion.say({ occupancy: true, battery: 80 });
    assert.equal((await motion.becomes(({ batteryPct }) => batteryPct === 80)).sensor.recent.length, 1);

    rig.zigbee.saveCache();
    await rig.powerOff();
    await rig.powerOn();
    await radios.motion.say({ occupancy: true });
    assert.equal((await motion.becomes(({ sensor }) => sensor.recent.length === 2)).sensor.recent[0], world.now());
    assert.deepEqual(home.pushes(), []);
});

test('an alarm that was sent but not yet saved is cleared only by the detector', async (t) => {
    const { rig, radios, add } = await bridgedHome(t, world, ['smoke']);
    const [smoke] = await add('smokeDetector');
    const lastWrite = rig.bridge.save();
    const { mock } = t.mock.method(DurableFile.prototype, 'save', async () => {});
    await lastWrite;
    await radios.smoke.say({ smoke: true });
    await smoke.becomes(({ detector }) => detector.status === 'alarm');
    mock.restore();
    await rig.powerOff();
    assert.equal(rig.savedState.devices[smoke.id].reading.smoke, false);

    await rig.powerOn();
    await radios.smoke.say({ battery: 70 });
    const { detector } = await smoke.becomes(({ batteryPct }) => batteryPct === 70);
    assert.deepEqual([detector.status, detector.lastAlarm?.endedAt], ['alarm', undefined]);
    await radios.smoke.say({ smoke: false });
    await smoke.becomes((stored) => stored.detector.status === 'normal');
});

test('a broker that still says "online" does not vouch for a Zigbee2MQTT that never started', async (t) => {
    const { rig, bridge, add, live } = await bridgedHome(t, world, ['smoke']);
    const [smoke] = await add('smokeDetector');
    await rig.bridge.save();
    await rig.powerOff();
    await rig.powerOn({ startsZigbee: false });
    await until(() => rig.bridge.links.zigbee.devices.length > 0);
    await live(2 * MINUTE_MS);
    await smoke.becomes(({ online }) => !online);
    assert.equal((await bridge.read()).bridge.links.zigbee, false);

    await rig.zigbee.setRunning(true);
    await smoke.becomes(({ online }) => online);
});
