/** The connection to Zigbee2MQTT's broker. */
import { on } from 'node:events';

import mqtt from 'mqtt';

import { recognise } from './exposes.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const LIST_LIMIT_MS = 5 * SECOND_MS;

/** Most messages are JSON, and the rest are bare words. */
export function readPayload(payload) {
    try {
        return JSON.parse(payload);
    } catch {
        return String(payload);
    }
}

/** Whether an entry in `bridge/devices` is a device, and not the radio itself. */
export const isDevice = (entry) =>
    typeof entry?.ieee_address === 'string' && typeof entry.friendly_name === 'string' && entry.type !== 'Coordinator';

/** Gives a client that keeps reconnecting. */
export function connectToBroker(url) {
    const client = mqtt.connect(url, {
        // A command that waited in a queue could reach a lock long after the bridge had given up on it.
        queueQoSZero: false,
        resubscribe: false,
        reconnectOnConnackError: true,
    });
    return client.on('connect', () => client.stream.setNoDelay?.(true));
}

/** Asks Zigbee2MQTT once for the `{ name, roles }` of each device. It publishes nothing. */
export async function listZigbee({ url, topic }) {
    const { host } = new URL(url);
    const client = await mqtt
        .connectAsync(url, { reconnectPeriod: 0, connectTimeout: LIST_LIMIT_MS }, false)
        .catch((error) => {
            throw new Error(`The MQTT broker at ${host} could not be used: ${error.message || error.code}.`);
        });
    const signal = AbortSignal.timeout(LIST_LIMIT_MS);
    try {
        client.subscribe(`${topic}/bridge/devices`);
        for await (const [, payload] of on(client, 'message', { signal })) {
            const entries = readPayload(payload);
            if (!Array.isArray(entries)) continue;
            return entries.filter(isDevice).map(({ friendly_name: name, definition, disabled }) => ({
                name,
                roles: disabled ? [] : recognise(definition).roles,
            }));
        }
    } catch (error) {
        if (!signal.aborted) throw error;
        throw new Error(`The broker at ${host} has no list of devices under "${topic}". Is Zigbee2MQTT running?`);
    } finally {
        await client.endAsync(true);
    }
}
