import { EventEmitter, on } from 'node:events';

import mqtt from 'mqtt';

import { recognise } from './exposes.js';
import { ZigbeeDevice } from './ZigbeeDevice.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

const LIST_LIMIT_MS = 5 * SECOND_MS;
// When Zigbee2MQTT starts, it publishes what it remembers of every device as if it were new.
const REPLAY_MS = 20 * SECOND_MS;
const POLL_LOCKS_MS = 20 * MINUTE_MS;

function parsed(payload) {
    try {
        return JSON.parse(payload);
    } catch {
        return String(payload);
    }
}

// Version 1 could send the bare word.
const saysOnline = (message) => (message?.state ?? message) !== 'offline';

const isDevice = (entry) =>
    typeof entry?.ieee_address === 'string' && typeof entry.friendly_name === 'string' && entry.type !== 'Coordinator';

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
            const entries = parsed(payload);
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

/** The devices of one Zigbee2MQTT, through its MQTT broker. `file` holds each device's memory, by its address. */
export class ZigbeeLink extends EventEmitter {
    devices = [];

    #broker;
    #file;
    #log;
    #client = null;
    #isOnline = true;
    #hasList = false;
    #wasReady = false;
    #hasAskedForOptions = false;
    #replayEndsMs = 0;
    #pollTimer = null;
    // What came for a name before the list of devices did, since a broker sends retained messages in any order.
    #early = new Map();

    constructor({ broker, file, log }) {
        super();
        this.#broker = broker;
        this.#file = file;
        this.#log = log;
    }

    get isReady() {
        return Boolean(this.#client?.connected) && this.#isOnline && this.#hasList;
    }

    async start() {
        const { url, topic } = this.#broker;
        const client = (this.#client = mqtt.connect(url, {
            // A command that waited in a queue could reach a lock long after the bridge had given up on it.
            queueQoSZero: false,
            resubscribe: false,
            reconnectOnConnackError: true,
        }));
        let lastFailure = null;
        client.on('error', (error) => {
            if (error.message !== lastFailure) this.#log('reaching the MQTT broker', error);
            lastFailure = error.message;
        });
        client.on('connect', () => {
            lastFailure = null;
            client.stream.setNoDelay?.(true);
            client.subscribe(`${topic}/#`);
            this.#changed();
        });
        client.on('close', () => this.#changed());
        client.on('message', (name, payload, { retain }) => {
            try {
                this.#onMessage(name.slice(topic.length + 1), parsed(payload), retain);
            } catch (error) {
                this.#log(`reading a message on ${name}`, error);
            }
        });
        this.#pollTimer = setInterval(() => this.#pollLocks(this.devices), POLL_LOCKS_MS);
    }

    async stop() {
        clearInterval(this.#pollTimer);
        await this.#client?.endAsync(true);
        await this.#file.save();
    }

    /** Lets new devices join, until one that has a role has done so. */
    async search({ limitSec }, signal) {
        const known = new Set(this.devices.map(({ id }) => id));
        await this.#publish('bridge/request/permit_join', { value: true, time: limitSec });
        try {
            for await (const _change of on(this, 'change', { signal })) {
                const joined = this.devices.filter(({ id }) => !known.has(id));
                if (joined.length === 0) continue;
                await this.#publish('bridge/request/permit_join', { value: false, time: 0 });
                return joined.map(({ id }) => id);
            }
        } catch (error) {
            if (!signal.aborted) throw error;
        }
        return [];
    }

    #publish(name, message) {
        return this.#client.publishAsync(`${this.#broker.topic}/${name}`, JSON.stringify(message));
    }

    #changed(added = []) {
        this.#pollLocks(this.#wasReady ? added : this.devices);
        this.#wasReady = this.isReady;
        this.emit('change');
    }

    #pollLocks(devices) {
        if (!this.isReady) return;
        for (const lock of devices.filter(({ roles }) => roles.includes('lock'))) {
            lock.refresh().catch((error) => this.#log(`asking ${lock.topic} for its state`, error));
        }
    }

    #onMessage(name, message, isRetained) {
        if (name === 'bridge/devices') return Array.isArray(message) && this.#onList(message);
        if (name === 'bridge/info') return this.#askForSignsOfLife(message?.config);
        if (name === 'bridge/state') {
            this.#isOnline = saysOnline(message);
            if (!isRetained) this.#replayEndsMs = performance.now() + REPLAY_MS;
            return this.#changed();
        }
        if (!this.#hasList) return isRetained && this.#early.set(name, message);

        const speaker = this.devices.find(({ topic }) => name === topic);
        const subject = speaker ?? this.devices.find(({ topic }) => name === `${topic}/availability`);
        if (speaker && message && typeof message === 'object') {
            speaker.onMessage(message, {
                isRetained,
                mayBeReplay: !this.#isOnline || performance.now() < this.#replayEndsMs,
            });
        } else if (subject && !speaker) {
            subject.isReachable = saysOnline(message);
            this.#changed();
        }
    }

    #onList(entries) {
        const before = this.devices;
        const usable = entries.filter((entry) => isDevice(entry) && !entry.disabled);
        this.devices = usable.flatMap((entry) => {
            const profile = recognise(entry.definition);
            if (profile.roles.length === 0) return [];
            const device = before.find(({ id }) => id === entry.ieee_address) ?? this.#open(entry.ieee_address);
            return device.describe(entry, profile);
        });
        this.#hasList = true;
        for (const [name, message] of this.#early) this.#onMessage(name, message, true);
        this.#early.clear();
        this.#changed(this.devices.filter((device) => !before.includes(device)));
    }

    #open(id) {
        return new ZigbeeDevice(id, {
            memory: (this.#file.data[`device ${id}`] ??= {}),
            save: () => this.#file.save(),
            publish: (name, message) => this.#publish(name, message),
            emit: (event, ...rest) => this.emit(event, id, ...rest),
            log: this.#log,
        });
    }

    /**
     * Both settings are off by default. Without `last_seen`, a remembered state cannot be told from a new one, and
     * without `availability`, nothing checks that a siren is still plugged in. The second needs a restart.
     */
    #askForSignsOfLife(config) {
        const options = {
            ...(config?.advanced?.last_seen === 'disable' && { advanced: { last_seen: 'epoch' } }),
            ...(config?.availability?.enabled === false && { availability: { enabled: true } }),
        };
        if (Object.keys(options).length === 0 || this.#hasAskedForOptions) return;
        this.#hasAskedForOptions = true;
        this.#publish('bridge/request/options', { options }).catch((error) =>
            this.#log('setting up Zigbee2MQTT', error),
        );
    }
}
