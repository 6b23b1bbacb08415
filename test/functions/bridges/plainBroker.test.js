/** The bridge's own program, on a broker that holds a list of devices and their messages, and answers no request. */
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import mqtt from 'mqtt';

import { DurableFile } from '../../../bridge/DurableFile.js';
import { startBroker, TOPIC } from '../../../dev/devices/bridge/zigbee2mqtt.js';
import { unboxZigbeeDevice } from '../../../dev/devices/bridge/zigbeeDevices.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { until } from '../../support/bridgedHome.js';
import { runBridge } from '../../support/bridgeProcess.js';
import { newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const NAMES = { smoke: 'upstairs/smoke', gas: 'Ilé ìdáná', door: 'Back door' };

const world = await startTestServer();
const broker = await startBroker();
const script = await mqtt.connectAsync(broker.url);
const folder = mkdtempSync(join(tmpdir(), 'maigadi-bridge-'));
after(async () => {
    await script.endAsync(true);
    await broker.stop();
    rmSync(folder, { recursive: true });
    await world.stop();
});

const publish = (name, message, retain) =>
    script.publishAsync(`${TOPIC}/${name}`, JSON.stringify(message), { retain, qos: 1 });
const entries = Object.entries(NAMES).map(([model, name], index) => ({
    ...{ ieee_address: `0x00158d000000000${index}`, type: 'EndDevice', friendly_name: name },
    definition: unboxZigbeeDevice(model).definition,
}));
const radio = {
    ieee_address: '0x00124b00120144ae',
    type: 'Coordinator',
    friendly_name: 'Coordinator',
    definition: null,
};
await publish('bridge/devices', [radio, ...entries], true);

test('`list --json` gives each device’s kinds, and says so if it was given no broker', async () => {
    const listed = await runBridge({ brokerUrl: broker.url, folder }, 'list', '--json').ended;
    assert.deepEqual(JSON.parse(listed.stdout), [
        { name: NAMES.smoke, kinds: ['smokeDetector'] },
        { name: NAMES.gas, kinds: ['gasDetector'] },
        { name: NAMES.door, kinds: ['doorSensor'] },
    ]);
    const { stdout, stderr } = await runBridge({ folder }, 'list', '--json').ended;
    assert.deepEqual(JSON.parse(stdout), []);
    assert.match(stderr, /MAIGADI_MQTT_URL is not set/);
});

test('smoke, gas and an opened door get through, even as each device’s first message', async (t) => {
    const home = await newHousehold(world);
    const bridge = runBridge({ serverUrl: world.url, brokerUrl: broker.url, folder });
    t.after(bridge.cutPower);
    const read = (id) => world.read(devicePath({ ownerId: home.uid, id }));
    const { deviceId } = await home.call('devices.claim', { pairingCode: await bridge.pairingCode(), name: 'Bridge' });
    await until(async () => (await read(deviceId)).bridge.found.length === entries.length);
    const devices = (await read(deviceId)).bridge.found.map(({ id, name }) => ({ foundId: id, name }));
    const { deviceIds } = await home.call('bridges.addDevices', { deviceId, devices });
    await until(() => Object.keys(new DurableFile(join(folder, 'bridge.json')).data.devices).length === entries.length);

    await publish('bridge/state', { state: 'online' }, true);
    await publish(NAMES.smoke, { smoke: true, battery: 90, linkquality: 80 });
    await publish(NAMES.gas, { gas: true });
    await publish(NAMES.door, { contact: false });
    const [smoke, gas, door] = deviceIds;
    for (const id of [smoke, gas]) await until(async () => (await read(id)).detector.status === 'alarm');
    await until(async () => (await read(door)).sensor.recent.length === 1);
    for (const hazard of [/smoke/i, /gas/i]) await until(() => home.pushes().some(({ title }) => hazard.test(title)));
});
