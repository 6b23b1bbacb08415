/** The bridge's two commands. This is the only file that hands the bridge a real network. */
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { renderANSI } from 'uqr';

import { Bridge } from './Bridge.js';
import { CameraLink } from './cameras/CameraLink.js';
import { cameraNetwork } from './cameras/homeNetwork.js';
import { listingOf } from './DeviceFinder.js';
import { DurableFile } from './DurableFile.js';
import { describeError, log } from './log.js';
import { MatterLink } from './matter/MatterLink.js';
import { labelText } from './protocol/SyncClient.js';
import { readSettings } from './settings.js';
import { connectToBroker, listZigbee } from './zigbee/broker.js';
import { ZigbeeLink } from './zigbee/ZigbeeLink.js';
import { DEVICE_KINDS } from '../functions/shared/devices.js';

const USAGE = `Usage:
  npm run bridge -- [SERVER_ADDRESS]    Runs the bridge. The address may be in MAIGADI_PUBLIC_URL instead.
  npm run bridge -- list [--json]       Shows what it can see.`;

const fileOpener = (settings) => (name, format) =>
    new DurableFile(join(settings.MAIGADI_BRIDGE_DIR, `${name}.json`), format);

const brokerOf = (settings) =>
    settings.MAIGADI_MQTT_URL && { url: settings.MAIGADI_MQTT_URL, topic: settings.MAIGADI_MQTT_TOPIC };

const recordingsOf = (settings) => ({
    folder: settings.MAIGADI_RECORDINGS_DIR ?? join(settings.MAIGADI_BRIDGE_DIR, 'recordings'),
    budgetBytes: settings.MAIGADI_RECORDINGS_GB * 1e9,
});

/** The library listens only on the interfaces that are up when it starts, and after a power cut the router may be slower. */
async function homeNetwork() {
    const addresses = Object.values(networkInterfaces()).flat();
    if (!addresses.some(({ family, internal }) => family === 'IPv6' && !internal)) {
        throw new Error('Matter needs IPv6, and this computer has no IPv6 address on the home network.');
    }
    const { Environment, Network } = await import('@matter/main');
    return Environment.default.get(Network);
}

function showStatus(status, { pairingCode }) {
    if (status === 'online') console.log('The bridge is online. Add its devices in the app, under Add device.');
    if (status === 'offline') console.log('The bridge keeps trying. Until then, it sounds the sirens by itself.');
    if (status !== 'unclaimed') return;
    if (process.stdout.isTTY) console.log(renderANSI(labelText({ kind: 'bridge', pairingCode }), { border: 2 }));
    console.log(`Pairing code: ${pairingCode}\nIn the Maigadi app, tap Add device, choose Bridge and enter this code.`);
}

async function run(settings) {
    const [openFile, broker] = [fileOpener(settings), brokerOf(settings)];
    const zigbee = broker && { connect: () => connectToBroker(broker.url), topic: broker.topic };
    const bridge = new Bridge({
        serverUrl: settings.MAIGADI_PUBLIC_URL,
        file: openFile('bridge'),
        links: {
            ...(zigbee && { zigbee: new ZigbeeLink({ ...zigbee, file: openFile('zigbee'), log }) }),
            matter: new MatterLink({ openNetwork: homeNetwork, openFile, log }),
            camera: new CameraLink({
                file: openFile('cameras'),
                network: cameraNetwork(settings.MAIGADI_BRIDGE_ADDRESS),
                recordings: recordingsOf(settings),
                log,
            }),
        },
        log,
        onStatus: (status) => showStatus(status, bridge.identity),
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => bridge.stop().finally(() => process.exit()));
    await bridge.start();
}

/** Zigbee2MQTT is asked now. The rest is what the bridge last stored, so that a running bridge is not disturbed. */
async function list(settings, { json }) {
    const broker = brokerOf(settings);
    const { zigbee: _stored, ...others } = fileOpener(settings)('bridge').data.listings ?? {};
    const all = [...(broker ? await listZigbee(broker) : []).map(listingOf), ...Object.values(others).flat()];
    if (!broker) console.error('Zigbee was not looked at, because MAIGADI_MQTT_URL is not set.');
    if (json) return console.log(JSON.stringify(all));

    for (const { name, kinds } of all) {
        const labels = kinds.map((kind) => DEVICE_KINDS[kind].label).join(', ');
        console.log(`${name.replace(/\p{Cc}/gu, ' ')}: ${labels || 'not a device that Maigadi uses'}`);
    }
    if (all.length === 0) console.log('The bridge can see no devices.');
}

async function main() {
    const options = { json: { type: 'boolean' }, help: { type: 'boolean' } };
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    const [word, ...extra] = positionals;
    if (values.help) return console.log(USAGE);
    if (extra.length > 0 || (word && word !== 'list' && !word.includes('://'))) throw new Error(USAGE);
    if (word === 'list') return list(readSettings(process.env, { needsServer: false }), values);
    return run(readSettings({ ...process.env, ...(word && { MAIGADI_PUBLIC_URL: word }) }, { needsServer: true }));
}

main().catch((error) => {
    // Node throws a TypeError for a mistyped option, but that is no fault in the program.
    console.error(/^ERR_PARSE_ARGS/.test(error.code) ? USAGE : describeError(error));
    process.exit(1);
});
