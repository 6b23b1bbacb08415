import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';

import { startBroker, startZigbee2Mqtt, TOPIC } from './zigbee2mqtt.js';
import { Bridge } from '../../../bridge/Bridge.js';
import { CameraLink } from '../../../bridge/cameras/CameraLink.js';
import { DurableFile } from '../../../bridge/DurableFile.js';
import { MatterLink } from '../../../bridge/matter/MatterLink.js';
import { ZigbeeLink } from '../../../bridge/zigbee/ZigbeeLink.js';
import { HOST } from '../../addresses.js';

/** Nothing announces itself here, and a camera is reached only on loopback, at a port that was named. */
export const LOOPBACK_CAMERAS = {
    discover: async () => [],
    usualPorts: [],
    reaches: (host, port) => host === HOST && Boolean(port),
    addressFor: () => HOST,
};

const RECORDINGS_BYTES = 200e6;

/** The home's line to the server at `serverUrl`, which can be cut. Gives the address to use instead. */
async function startRouter(serverUrl) {
    const { hostname, port, pathname } = new URL(serverUrl);
    const sockets = new Set();
    let isUp = true;
    const server = createServer({ noDelay: true }, (socket) => {
        if (!isUp) return socket.destroy();
        sockets.add(socket);
        pipeline(socket, connect({ host: hostname, port, noDelay: true }), socket, () => sockets.delete(socket));
    }).listen(0, HOST);
    await once(server, 'listening');

    function setUp(up) {
        isUp = up;
        if (!isUp) for (const socket of sockets) socket.destroy();
    }
    return {
        url: `http://${HOST}:${server.address().port}${pathname.replace(/\/$/, '')}`,
        setUp,
        stop() {
            server.close();
            setUp(false);
        },
    };
}

/** The real bridge in a home that exists only on loopback: a router, an MQTT broker and a Matter network. */
export class BridgeRig {
    /** Null while it has no power. */
    bridge = null;
    /** What the bridge has logged, as "doing: why". */
    failures = [];

    #options;
    #matter = null;

    /** `brokerUrl` names a broker to use in place of one in this process. The other `options` go to the `Bridge`. */
    static async start({ serverUrl, brokerUrl, ...options }) {
        const rig = new BridgeRig();
        rig.#options = options;
        rig.folder = await mkdtemp(join(tmpdir(), 'maigadi-bridge-'));
        rig.router = await startRouter(serverUrl);
        rig.broker = brokerUrl ? { url: brokerUrl } : await startBroker();
        rig.zigbee = await startZigbee2Mqtt(rig.broker.url);
        return rig;
    }

    /** The Matter library takes seconds to load, so a home without Matter never does. */
    matter() {
        return (this.#matter ??= import('./matterDevices.js').then(({ createMatterHome }) => createMatterHome()));
    }

    async powerOn() {
        const log = (doing, error) => this.failures.push(`${doing}: ${error.cause?.message ?? error.message}`);
        const openFile = (name, format) => new DurableFile(join(this.folder, `${name}.json`), format);
        const links = {
            zigbee: new ZigbeeLink({ broker: { url: this.broker.url, topic: TOPIC }, file: openFile('zigbee'), log }),
            matter: new MatterLink({ openNetwork: async () => (await this.matter()).openNetwork(), openFile, log }),
            camera: new CameraLink({
                file: openFile('cameras'),
                network: LOOPBACK_CAMERAS,
                recordings: { folder: join(this.folder, 'recordings'), budgetBytes: RECORDINGS_BYTES },
                log,
            }),
        };
        this.bridge = new Bridge({
            serverUrl: this.router.url,
            file: openFile('bridge'),
            links,
            log,
            ...this.#options,
        });
        await this.bridge.start();
    }

    /** As when somebody presses each one's button, since a sleeping sensor may say nothing for hours. */
    async wakeZigbeeDevices() {
        const { zigbee } = this.bridge.links;
        while (!zigbee.isReady) await once(zigbee, 'change');
        for (const device of this.zigbee.devices) await device.say();
    }

    async powerOff() {
        const { bridge } = this;
        this.bridge = null;
        await bridge?.stop();
    }

    async stop() {
        await this.powerOff();
        this.router.stop();
        await Promise.all([this.zigbee.stop(), (await this.#matter)?.stop()]);
        await this.broker.stop?.();
        await rm(this.folder, { recursive: true, maxRetries: 3 });
    }
}
