// Zigbee2MQTT repeats this in its response, which tells our requests from anybody else's.
const TRANSACTION = 'maigadi';

/**
 * Without `last_seen`, a remembered state cannot be told from a sign of life. Without `availability`, nothing checks that
 * a siren is still plugged in.
 */
const missingOptions = ({ advanced, availability }) => ({
    ...(advanced?.last_seen === 'disable' && { advanced: { last_seen: 'epoch' } }),
    ...(availability?.enabled === false && { availability: { enabled: true } }),
});

/**
 * Zigbee2MQTT adds its cache to every message, and saves that cache only every five minutes. After a power cut it would
 * go on repeating a door that was open, or smoke that has since cleared, so `filtered_cache` keeps those values out of
 * it. With `expose_pin`, a lock shows the digits in a slot, which is how the bridge knows its own PINs.
 */
function missingDeviceOptions({ sensedProperties, keypad }, options) {
    const filtered = Array.isArray(options.filtered_cache) ? options.filtered_cache : [];
    const cached = sensedProperties.filter((property) => !filtered.includes(property));
    return {
        ...(cached.length > 0 && { filtered_cache: [...filtered, ...cached] }),
        ...(keypad && !options.expose_pin && { expose_pin: true }),
    };
}

/** Turns on the settings of Zigbee2MQTT that the bridge relies on, which are all off by default. */
export class ZigbeeSettings {
    #publish;
    #log;
    #config = null;
    #asked = new Set();
    #hasRestarted = false;

    constructor({ publish, log }) {
        this.#publish = publish;
        this.#log = (error) => log('setting up Zigbee2MQTT', error);
    }

    /** Takes the `config` of `bridge/info`, which is published again after every change. */
    follow(config) {
        this.#config = config;
    }

    /** Whether a start is followed by remembered states. Zigbee2MQTT publishes its settings before any of those. */
    get repeatsAtStart() {
        const { cache_state: caches, cache_state_send_on_startup: sends } = this.#config?.advanced ?? {};
        return Boolean(this.#config) && caches !== false && sends !== false;
    }

    /** Whether Zigbee2MQTT has confirmed that it does not repeat what this device senses. */
    isUncached(device) {
        return !this.#missingFor(device).filtered_cache;
    }

    /** Asks for whatever is missing, unless it has asked already. */
    request(devices) {
        if (!this.#config) return;
        this.#askOnce('options', { options: missingOptions(this.#config) });
        for (const device of devices) {
            this.#askOnce('device/options', { id: device.id, options: this.#missingFor(device) });
        }
    }

    requestAgain(devices) {
        this.#asked.clear();
        this.request(devices);
    }

    onResponse(name, response) {
        if (response?.transaction !== TRANSACTION) return;
        if (response.status === 'error') this.#log(new Error(String(response.error)));
        // `availability` takes effect only at a start.
        else if (name === 'options' && response.data?.restart_required) this.#restartOnce();
    }

    /**
     * Restarts Zigbee2MQTT at most once. Its environment variables can overrule a setting however often it restarts,
     * and it hears no alarm meanwhile.
     */
    #restartOnce() {
        if (!this.#hasRestarted) this.#ask('restart');
        this.#hasRestarted = true;
    }

    #missingFor(device) {
        return missingDeviceOptions(device, { ...this.#config?.device_options, ...this.#config?.devices?.[device.id] });
    }

    #askOnce(name, request) {
        const subject = request.id ?? name;
        if (Object.keys(request.options).length === 0 || this.#asked.has(subject)) return;
        this.#asked.add(subject);
        this.#ask(name, request);
    }

    #ask(name, request) {
        this.#publish(`bridge/request/${name}`, { ...request, transaction: TRANSACTION }).catch(this.#log);
    }
}
