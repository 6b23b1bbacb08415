import { EventEmitter, on } from 'node:events';

import { isDevice, readPayload } from './broker.js';
import { recognise } from './exposes.js';
import { ZigbeeDevice } from './ZigbeeDevice.js';
import { ZigbeeSettings } from './ZigbeeSettings.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

// Zigbee2MQTT says that it is online before it takes requests, and then publishes what it remembers of every device.
const STARTING_MS = 20 * SECOND_MS;
const ASK_AGAIN_MS = 20 * MINUTE_MS;
const RESPONSE = 'bridge/response/';

// Version 1 of Zigbee2MQTT could send just "online" or "offline", in place of an object.
const saysOnline = (message) => (message?.state ?? message) !== 'offline';

/**
 * The devices of one Zigbee2MQTT, under its base `topic`. `connect()` gives a client of its MQTT broker, and `file` holds
 * each device's memory, by its address.
 */
export class ZigbeeLink extends EventEmitter {
    devices = [];
    hasListed = false;

    #options;
    #settings;
    #client = null;
    // "running", "stopped" or "unheard". After a power cut, a broker may still hold the "online" from before it.
    #status = 'unheard';
    #wasReady = false;
    #startingTimer = null;
    #intervals = [];
    // What came for a name before the list of devices did, since a broker sends retained messages in any order.
    #early = new Map();

    constructor(options) {
        super();
        this.#options = options;
        this.#settings = new ZigbeeSettings({ publish: (...request) => this.#publish(...request), log: options.log });
    }

    get isReady() {
        return Boolean(this.#client?.connected) && this.#status === 'running' && this.hasListed;
    }

    async start() {
        const { connect, topic, log } = this.#options;
        const client = (this.#client = connect());
        let lastFailure = null;
        const onError = (error) => {
            if (error.message !== lastFailure) log('reaching the MQTT broker', error);
            lastFailure = error.message;
        };
        // A broker says "offline" when it gives up on a dropped connection, even if Zigbee2MQTT has made another since.
        const askIfRunning = () => {
            if (!client.connected || this.#status === 'running') return;
            this.#publish('bridge/request/health_check', {}).catch(onError);
        };
        client.on('error', onError);
        client.on('connect', () => {
            lastFailure = null;
            this.#status = 'unheard';
            client.subscribe(`${topic}/#`);
            askIfRunning();
        });
        client.on('close', () => this.#changed());
        client.on('message', (name, payload, { retain }) => {
            try {
                this.#onMessage(name.slice(topic.length + 1), readPayload(payload), retain);
            } catch (error) {
                log(`reading a message on ${name}`, error);
            }
        });
        this.#intervals = [setInterval(askIfRunning, STARTING_MS), setInterval(() => this.#askAgain(), ASK_AGAIN_MS)];
    }

    async stop() {
        for (const interval of this.#intervals) clearInterval(interval);
        await this.#client?.endAsync(true);
        clearTimeout(this.#startingTimer);
        await this.#options.file.save();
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
        return this.#client.publishAsync(`${this.#options.topic}/${name}`, JSON.stringify(message));
    }

    #changed(added = []) {
        if (this.isReady) this.#settings.request(this.devices);
        this.#pollLocks(this.#wasReady ? added : this.devices);
        this.#wasReady = this.isReady;
        this.emit('change');
    }

    #askAgain() {
        if (this.isReady) this.#settings.requestAgain(this.devices);
        this.#pollLocks(this.devices);
    }

    #pollLocks(devices) {
        if (!this.isReady) return;
        for (const lock of devices.filter(({ roles }) => roles.includes('lock'))) {
            lock.refresh().catch((error) => this.#options.log(`asking ${lock.topic} for its state`, error));
        }
    }

    #onMessage(name, message, isRetained) {
        if (name === 'bridge/state') return this.#onState(saysOnline(message), isRetained);
        if (name === 'bridge/devices') return Array.isArray(message) && this.#onList(message);
        if (name === 'bridge/info') {
            this.#settings.follow(message?.config);
            return this.isReady && this.#settings.request(this.devices);
        }
        if (name.startsWith(RESPONSE) && !isRetained) {
            this.#noteRunning();
            return this.#settings.onResponse(name.slice(RESPONSE.length), message);
        }
        if (!this.hasListed) return isRetained && this.#early.set(name, message);

        const speaker = this.devices.find(({ topic }) => name === topic);
        const subject = speaker ?? this.devices.find(({ topic }) => name === `${topic}/availability`);
        if (speaker && message && typeof message === 'object') {
            if (!isRetained && this.#status === 'unheard') this.#noteRunning();
            const isStarting =
                this.#settings.repeatsAtStart && (this.#status === 'stopped' || this.#startingTimer !== null);
            speaker.onMessage(message, { isRetained, isStarting, isUncached: this.#settings.isUncached(speaker) });
        } else if (subject && !speaker) {
            subject.isReachable = saysOnline(message);
            this.#changed();
        }
    }

    #noteRunning() {
        if (this.#status === 'running') return;
        this.#status = 'running';
        this.#changed();
    }

    #onState(isOnline, isRetained) {
        if (isOnline && isRetained) return;
        this.#status = isOnline ? 'running' : 'stopped';
        this.#wasReady = false;
        for (const device of this.devices) device.onRestart();
        clearTimeout(this.#startingTimer);
        this.#startingTimer = setTimeout(() => {
            this.#startingTimer = null;
            this.#askAgain();
        }, STARTING_MS);
        this.#changed();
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
        this.hasListed = true;
        for (const [name, message] of this.#early) this.#onMessage(name, message, true);
        this.#early.clear();
        this.#changed(this.devices.filter((device) => !before.includes(device)));
    }

    #open(id) {
        const { file, log } = this.#options;
        return new ZigbeeDevice(id, {
            memory: (file.data[`device ${id}`] ??= {}),
            save: () => file.save(),
            publish: (name, message) => this.#publish(name, message),
            emit: (event, ...rest) => this.emit(event, id, ...rest),
            log,
        });
    }
}
