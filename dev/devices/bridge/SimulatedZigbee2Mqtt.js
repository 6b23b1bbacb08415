import { EventEmitter } from 'node:events';

import { unboxZigbeeDevice } from './zigbeeDevices.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';

const SAVE_EVERY_MS = 5 * MINUTE_MS;
const NEVER_CACHED = ['action', 'action_.*'];

/**
 * A stand-in for Zigbee2MQTT 2.15 and its radio, after its `state.ts`, `controller.ts` and `extension/bridge.ts`. It adds
 * its cache of a device to every message, saves that cache every five minutes, and publishes it when it starts. Its
 * settings are the defaults until it is asked to change them. `publish(name, message, retain)` is its way to the broker.
 *
 * It emits "request" for whatever is sent to it, even while it is stopped, and "start" when it has started.
 */
export class SimulatedZigbee2Mqtt extends EventEmitter {
    devices = [];
    received = [];
    config = { advanced: { last_seen: 'disable' }, availability: { enabled: false }, devices: {} };
    isRunning = false;
    permitsJoining = false;
    checksAvailability = false;

    // By address, each device's `{ state, lastSeen }`.
    #cache = {};
    #saved = { cache: {}, at: 0 };

    constructor(publish) {
        super();
        this.publish = publish;
    }

    /** Pairs a device. See `zigbeeDevices.js` for what it can then do. */
    async add(model, name) {
        const address = `0x00158d${(this.devices.length + 1).toString(16).padStart(10, '0')}`;
        const device = unboxZigbeeDevice(model, (payload) => this.#receive(device, payload));
        const { definition } = device;
        device.entry = { ieee_address: address, friendly_name: name ?? address, type: 'EndDevice', definition };
        this.devices.push(device);
        await this.#publishList();
        await device.pressButton();
        return device;
    }

    async setRunning(isRunning) {
        if (this.isRunning) this.saveCache();
        [this.isRunning, this.checksAvailability] = [isRunning, this.config.availability.enabled];
        [this.#cache, this.#saved.at] = [structuredClone(this.#saved.cache), Date.now()];
        const state = this.publish('bridge/state', { state: isRunning ? 'online' : 'offline' }, true);
        if (!isRunning) return state;
        const lists = [this.#publishInfo(), this.#publishList()];
        const remembered = this.devices.filter(({ entry }) => this.#cache[entry.ieee_address]);
        await Promise.all([state, ...lists, ...remembered.map((device) => this.#publishState(device, {}))]);
        return void this.emit('start');
    }

    /** What its five-minute timer does. */
    saveCache() {
        this.#saved = { cache: structuredClone(this.#cache), at: Date.now() };
    }

    /** It saves nothing, and since the broker loses power too, nothing says that it is offline. */
    cutPower() {
        this.isRunning = false;
    }

    onRequest(name, message) {
        this.emit('request', name, message);
        if (!this.isRunning) return;
        this.received.push({ name, message });
        if (name.startsWith('bridge/request/')) return void this.#answer(name.slice('bridge/request/'.length), message);
        const [deviceName, verb] = name.split('/');
        const device = this.devices.find(({ entry }) => entry.friendly_name === deviceName);
        device?.obey(verb, message, this.config.devices[device.entry.ieee_address] ?? {});
    }

    #answer(name, { id, options, time, transaction }) {
        const { advanced, availability, devices } = this.config;
        if (name === 'options') {
            Object.assign(advanced, options.advanced);
            Object.assign(availability, options.availability);
        }
        if (name === 'device/options') devices[id] = { ...devices[id], ...options };
        if (name === 'permit_join') this.permitsJoining = time > 0;
        if (options) this.#publishInfo();
        const data = options ? { restart_required: availability.enabled !== this.checksAvailability } : {};
        this.publish(`bridge/response/${name}`, { status: 'ok', data, transaction });
        if (name === 'restart') for (const isRunning of [false, true]) this.setRunning(isRunning);
    }

    async #receive(device, payload) {
        if (!this.isRunning) return;
        if (Date.now() - this.#saved.at >= SAVE_EVERY_MS) this.saveCache();
        device.lastSeen = Math.max(Date.now(), (device.lastSeen ?? 0) + 1);
        const address = device.entry.ieee_address;
        this.#cache[address] = { state: {}, ...this.#cache[address], lastSeen: device.lastSeen };
        await this.#publishState(device, payload);
    }

    /** The filter applies to what is kept after a message, so it does not hold back what was cached before it. */
    #publishState({ entry }, payload) {
        const cached = this.#cache[entry.ieee_address];
        const users = payload.users && { users: { ...cached.state.users, ...payload.users } };
        const message = { ...cached.state, ...payload, ...users };
        const filters = [...NEVER_CACHED, ...(this.config.devices[entry.ieee_address]?.filtered_cache ?? [])];
        const isKept = ([property]) => !filters.some((filter) => property.match(`^${filter}$`));
        cached.state = Object.fromEntries(Object.entries(message).filter(isKept));
        const lastSeen = this.config.advanced.last_seen !== 'disable' && { last_seen: cached.lastSeen };
        return this.publish(entry.friendly_name, { ...message, ...lastSeen });
    }

    #publishInfo() {
        return this.publish('bridge/info', { config: this.config }, true);
    }

    #publishList() {
        const entries = this.devices.map(({ entry }) => entry);
        return this.publish('bridge/devices', entries, true);
    }
}
