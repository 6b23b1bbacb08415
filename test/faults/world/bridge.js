import { EventEmitter } from 'node:events';

import { never } from './weather.js';
import { Bridge } from '../../../bridge/Bridge.js';
import { ZigbeeLink } from '../../../bridge/zigbee/ZigbeeLink.js';
import { SimulatedZigbee2Mqtt } from '../../../dev/devices/bridge/SimulatedZigbee2Mqtt.js';
import { route } from '../../../functions/services/http.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

/** A worn memory card. A save may also have to wait for the write before it. */
export const SLOWEST_WRITE_MS = 400;
const PATIENCE_SEC = 14;
const TOPIC = 'zigbee2mqtt';
const EXPECTED_FAILURE = /^(reaching the server|reporting state)$/;

/** A broker with one subscriber. It keeps its retained messages through a power cut, as Mosquitto on Debian does. */
function createBroker() {
    const retained = new Map();
    let subscriber = null;
    const deliver = (name, text, retain) => subscriber?.emit('message', `${TOPIC}/${name}`, text, { retain });
    const zigbee = new SimulatedZigbee2Mqtt(async (name, message, retain) => {
        if (retain) retained.set(name, JSON.stringify(message));
        deliver(name, JSON.stringify(message), false);
    });

    function connect() {
        const client = Object.assign(new EventEmitter(), {
            connected: true,
            subscribe() {
                subscriber = client;
                for (const [name, text] of retained) deliver(name, text, true);
            },
            publishAsync: async (topic, text) =>
                queueMicrotask(() => zigbee.onRequest(topic.slice(TOPIC.length + 1), JSON.parse(text))),
            endAsync: async () => {},
        });
        queueMicrotask(() => client.emit('connect'));
        return client;
    }
    return { zigbee, connect };
}

/** Keeps the contract of `DurableFile`. A write that has not finished when the power fails is lost. */
function openFile({ dice, time }, disk, name, hasPower) {
    const file = { data: JSON.parse(disk[name] ?? '{}'), save: () => (next ??= writing = writing.then(write)) };
    let [writing, next] = [Promise.resolve(), null];
    async function write() {
        const text = JSON.stringify(file.data);
        next = null;
        await time.sleep(dice.between(1, SLOWEST_WRITE_MS));
        if (hasPower()) disk[name] = text;
    }
    return file;
}

/**
 * A small computer that runs the real bridge and the stand-in for Zigbee2MQTT. Each request's body also has the `sentAt`,
 * which the server does not read.
 */
export function createBridgeComputer(world) {
    const { dice, time, request, note, fail } = world;
    const { zigbee, connect } = createBroker();
    const disk = {};
    const computer = { zigbee, bridge: null, powerOn, cutPower };

    globalThis.fetch = async (url, { headers, body, signal }) => {
        if (!computer.bridge) return never();
        const sent = { ...JSON.parse(body), sentAt: time.now() };
        const call = {
            method: 'POST',
            path: url.split('/device')[1],
            headers: { authorization: headers.Authorization },
        };
        const reply = request(
            { name: 'bridge', body: sent, limitMs: ((sent.waitSec ?? 0) + PATIENCE_SEC) * SECOND_MS },
            (server, carried) => route(server, server.deviceRoutes, { ...call, body: carried }),
        );
        return new Promise((resolve, reject) => {
            signal.addEventListener('abort', () => reject(signal.reason));
            reply.then((json) => resolve({ ok: true, json: async () => json }), reject);
        });
    };

    async function powerOn() {
        note('The bridge has power.');
        const startedAt = time.now();
        const hasPower = () => computer.bridge === bridge;
        const log = (doing, error) => EXPECTED_FAILURE.test(doing) || fail('noError', `${doing}: ${error.stack}`);
        const link = new ZigbeeLink({ connect, topic: TOPIC, file: openFile(world, disk, 'zigbee', hasPower), log });
        const bridge = new Bridge({
            ...{ serverUrl: 'http://127.0.0.1', file: openFile(world, disk, 'bridge', hasPower) },
            ...{ links: { zigbee: link }, log, uptimeMs: () => time.now() - startedAt },
        });
        computer.bridge = bridge;
        await bridge.start();
        await time.sleep(dice.between(0, 30 * SECOND_MS));
        if (hasPower()) await zigbee.setRunning(true);
    }

    function cutPower() {
        note('The bridge loses power.');
        computer.bridge.stop();
        computer.bridge = null;
        zigbee.cutPower();
    }
    return computer;
}
