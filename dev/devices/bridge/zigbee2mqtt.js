/** Puts the stand-in for Zigbee2MQTT on a real MQTT broker. */
import { once } from 'node:events';
import { createServer } from 'node:net';

import { Aedes } from 'aedes';
import mqtt from 'mqtt';

import { SimulatedZigbee2Mqtt } from './SimulatedZigbee2Mqtt.js';
import { HOST } from '../../addresses.js';

export const TOPIC = 'zigbee2mqtt';

/** A broker on loopback, for where Mosquitto is not installed. */
export async function startBroker() {
    const broker = await Aedes.createBroker();
    const server = createServer({ noDelay: true }, broker.handle).listen(0, HOST);
    await once(server, 'listening');
    return {
        url: `mqtt://${HOST}:${server.address().port}`,
        stop: () => new Promise((resolve) => broker.close(() => server.close(resolve))),
    };
}

export async function startZigbee2Mqtt(url) {
    const will = { topic: `${TOPIC}/bridge/state`, payload: JSON.stringify({ state: 'offline' }), retain: true };
    const client = await mqtt.connectAsync(url, { will });
    client.stream.setNoDelay(true);
    // Aedes drops a retained message that a later one overtakes, so each waits for the one before it.
    let sending = Promise.resolve();
    const zigbee = new SimulatedZigbee2Mqtt((name, message, retain) => {
        const packet = [`${TOPIC}/${name}`, JSON.stringify(message), { retain, qos: retain ? 1 : 0 }];
        return (sending = sending.then(() => client.disconnecting || client.publishAsync(...packet)));
    });
    client.on('message', (topic, payload) => zigbee.onRequest(topic.slice(TOPIC.length + 1), JSON.parse(payload)));
    await client.subscribeAsync(['+/set', '+/get', 'bridge/request/#'].map((name) => `${TOPIC}/${name}`));
    await zigbee.setRunning(true);
    return Object.assign(zigbee, { stop: () => client.endAsync(true) });
}
