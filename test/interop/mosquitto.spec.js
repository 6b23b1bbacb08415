import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';

import { findProgram, freePort } from './programs.js';
import { HOST } from '../../dev/addresses.js';
import { startZigbee2Mqtt } from '../../dev/devices/bridge/zigbee2mqtt.js';
import { URLS } from '../../dev/thisCopy.js';
import { runBridge } from '../support/bridgeProcess.js';
import { expect, test } from '../support/fixtures.js';
import { addActivePin, revoke } from '../support/lockSteps.js';

const stops = [];
test.afterEach(async () => {
    for (const stop of stops.splice(0).reverse()) await stop();
});

async function startMosquitto(settingsPath, port) {
    writeFileSync(settingsPath, `listener ${port} ${HOST}\nallow_anonymous true\n`);
    const broker = spawn(findProgram('mosquitto'), ['-c', settingsPath]);
    let log = '';
    broker.stderr.on('data', (text) => (log += text));
    const stop = () => broker.kill('SIGKILL') && once(broker, 'close');
    stops.push(stop);
    await expect.poll(() => log).toMatch(/version \S+ running/);
    return stop;
}

test('the bridge’s own program works through Mosquitto, and after a power cut takes them both', async ({
    app,
}, info) => {
    const [port, settingsPath] = [await freePort(), info.outputPath('mosquitto.conf')];
    const settings = { brokerUrl: `mqtt://${HOST}:${port}`, folder: info.outputPath('bridge') };
    const list = () => runBridge(settings, 'list', '--json').ended;
    function plugIn() {
        const bridge = runBridge({ ...settings, serverUrl: URLS.functions });
        stops.push(bridge.cutPower);
        return bridge;
    }
    expect(await list()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('MQTT broker') });

    const stopMosquitto = await startMosquitto(settingsPath, port);
    const zigbee = await startZigbee2Mqtt(settings.brokerUrl);
    stops.push(zigbee.stop);
    const [gas, lock] = [await zigbee.add('gas', 'Cooker'), await zigbee.add('lock', 'Side gate')];
    await zigbee.add('gasMeter', 'Meter');
    expect(JSON.parse((await list()).stdout)).toEqual([
        { name: 'Cooker', kinds: ['gasDetector'] },
        { name: 'Side gate', kinds: ['lock'] },
        { name: 'Meter', kinds: [] },
    ]);

    const bridge = plugIn();
    await app.open('/add-device?kind=bridge');
    await app.type('Pairing code', await bridge.pairingCode());
    await app.type('Name', 'Hall bridge');
    await app.tap('Save');
    await app.choosePin();
    await app.tap('Add the 2 devices it found');
    await app.tap('Add all 2');
    await app.tap(/^Side gate.*Online/);
    await addActivePin(app, 'Chidi', '048213');
    expect(await lock.tryPin('048213')).toBe(true);

    await Promise.all([bridge.cutPower(), zigbee.cutPower(), stopMosquitto()]);
    await revoke(app, 'Chidi');
    await plugIn().prints(/online/);
    await startMosquitto(settingsPath, port);
    await zigbee.setRunning(true);
    await expect.poll(() => lock.pins.size, { timeout: 60000 }).toBe(0);
    await gas.say({ gas: true });
    await app.sees('Call emergency 112');
});
