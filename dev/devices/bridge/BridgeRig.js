import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';

import { startBroker, startZigbee2Mqtt, TOPIC } from './zigbee2mqtt.js';
import { Bridge } from '../../../bridge/Bridge.js';
import { CameraLink } from '../../../bridge/cameras/CameraLink.js';
import { DurableFile } from '../../../bridge/DurableFile.js';
import { MatterLink } from '../../../bridge/matter/MatterLink.js';
import { connectToBroker } from '../../../bridge/zigbee/broker.js';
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
    cameraNetwork = { ...LOOPBACK_CAMERAS };

    #options;
    #matter = null;
    #matterNetwork = null;
    #files = [];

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

    /** Zigbee2MQTT shares the bridge's computer, and is the slower to start. */
    async powerOn({ startsZigbee = true } = {}) {
        const log = (doing, error) => this.failures.push(`${doing}: ${error.cause?.message ?? error.message}`);
        const openFile = (name, format) => {
            this.#files.push(new DurableFile(join(this.folder, `${name}.json`), format));
            return this.#files.at(-1);
        };
        const broker = { connect: () => connectToBroker(this.broker.url), topic: TOPIC };
        const openNetwork = async () => (this.#matterNetwork = (await this.matter()).openNetwork());
        const links = {
            zigbee: new ZigbeeLink({ ...broker, file: openFile('zigbee'), log }),
            matter: new MatterLink({ openNetwork, openFile, log }),
            camera: new CameraLink({
                file: openFile('cameras'),
                network: this.cameraNetwork,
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
        await Promise.all([once(this.zigbee, 'request'), this.bridge.start()]);
        if (startsZigbee && !this.zigbee.isRunning) await this.zigbee.setRunning(true);
    }

    /** As when somebody presses each one's button, since a sleeping sensor may say nothing for hours. */
    async wakeZigbeeDevices() {
        const { zigbee } = this.bridge.links;
        while (!this.zigbee.checksAvailability) await once(this.zigbee, 'start');
        while (!zigbee.isReady) await once(zigbee, 'change');
        for (const device of this.zigbee.devices) await device.pressButton();
    }

    /**
     * A power cut, at the instant of this call. The bridge shares this process, so it has to be stopped in good order, but
     * nothing that it sends to a Matter device or saves while it stops is kept.
     */
    async powerOff() {
        const { bridge } = this;
        if (!bridge) return;
        this.bridge = null;
        this.zigbee.cutPower();
        this.#matterNetwork?.unplug();
        const saved = new Map(this.#statePaths().map((path) => [path, readFileSync(path)]));
        const lastWrites = this.#files.map((file) => file.save());
        for (const file of this.#files.splice(0)) file.save = async () => {};

        await Promise.all([bridge.stop(), ...lastWrites]);
        for (const path of this.#statePaths()) await (saved.has(path) ? writeFile(path, saved.get(path)) : rm(path));
    }

    /** What the bridge would start with after a power cut now. */
    get savedState() {
        return new DurableFile(join(this.folder, 'bridge.json')).data;
    }

    #statePaths() {
        const names = readdirSync(this.folder).filter((name) => name.endsWith('.json'));
        return names.map((name) => join(this.folder, name));
    }

    async stop() {
        await this.powerOff();
        this.router.stop();
        await Promise.all([this.zigbee.stop(), (await this.#matter)?.stop()]);
        await this.broker.stop?.();
        await rm(this.folder, { recursive: true, maxRetries: 3 });
    }
}
