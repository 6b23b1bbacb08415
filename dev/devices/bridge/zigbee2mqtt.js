/**
 * A stand-in for Zigbee2MQTT and its radio, on a real MQTT broker. Like the real one, it repeats all that it remembers
 * of a device in every message, publishes that again when it starts, and leaves `last_seen` off until it is asked.
 */
import { once } from 'node:events';
import { createServer } from 'node:net';

import { Aedes } from 'aedes';
import mqtt from 'mqtt';

import { HOST } from '../../addresses.js';

export const TOPIC = 'zigbee2mqtt';

const flag = (name, on = true) => ({ type: 'binary', name, property: name, access: 1, value_on: on, value_off: !on });
const other = (type, name, access = 1) => ({ type, name, property: name, access });
const onBattery = (...exposes) => [...exposes, other('numeric', 'battery'), flag('tamper')];
const BOLT = { ...flag('state'), access: 7, value_on: 'LOCK', value_off: 'UNLOCK' };

/** For each sort of device: what it exposes, and its state out of the box. */
const MODELS = {
    door: [onBattery(flag('contact', false)), { contact: true }],
    motion: [onBattery(flag('occupancy')), { occupancy: false }],
    smoke: [onBattery(flag('smoke'), flag('test')), { smoke: false }],
    gas: [[flag('gas')], { gas: false }],
    siren: [[other('composite', 'warning', 2)], {}],
    lock: [
        onBattery(
            { type: 'lock', features: [BOLT] },
            other('composite', 'pin_code', 7),
            other('numeric', 'action_user'),
        ),
        { state: 'LOCK' },
    ],
    gasMeter: [[other('numeric', 'gas')], { gas: 12.5 }],
};
const PIN_SLOTS = 30;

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
    // Aedes drops a retained message that a later one overtakes, so each waits to be acknowledged.
    const publish = (name, message, retain) =>
        client.publishAsync(`${TOPIC}/${name}`, JSON.stringify(message), { retain, qos: retain ? 1 : 0 });
    const config = { advanced: { last_seen: 'disable' }, availability: { enabled: false } };
    const devices = [];
    const home = { devices, received: [], permitsJoining: false };

    const publishList = () =>
        publish(
            'bridge/devices',
            devices.map(({ entry }) => entry),
            true,
        );

    /** Pairs a device. It `say`s what it senses, unless it `isDeaf`, as with a flat battery. */
    async function add(model, name) {
        const [exposes, unboxed] = MODELS[model];
        const address = `0x00158d${(devices.length + 1).toString(16).padStart(10, '0')}`;
        const definition = { vendor: 'Simulated', model: `Zigbee ${model}`, exposes };
        const entry = { ieee_address: address, friendly_name: name ?? address, type: 'EndDevice', definition };
        const device = { entry, state: { battery: 90, tamper: false, ...unboxed }, pins: new Map(), isDeaf: false };

        device.repeat = (passing) => {
            const lastSeen = config.advanced.last_seen !== 'disable' && { last_seen: device.lastSeen };
            return publish(entry.friendly_name, { ...device.state, ...passing, ...lastSeen });
        };
        device.say = async (changes, passing) => {
            if (device.isDeaf) return;
            Object.assign(device.state, changes);
            device.lastSeen = Math.max(Date.now(), (device.lastSeen ?? 0) + 1);
            await device.repeat(passing);
        };
        device.tryPin = async (digits) => {
            const [user] = [...device.pins].find(([, held]) => held === digits) ?? [];
            const opened = user !== undefined;
            const action = opened ? 'unlock' : 'unlock_failure_invalid_pin_or_id';
            await device.say({}, { action, action_user: user ?? 0xffff, action_source_name: 'keypad' });
            return opened;
        };
        devices.push(device);
        await publishList();
        await device.say();
        return device;
    }

    function onCommand(device, verb, { pin_code: pin, warning }) {
        if (device.isDeaf || pin?.user >= PIN_SLOTS) return;
        if (warning) device.soundsUntil = warning.mode === 'stop' ? 0 : Date.now() + warning.duration * 1000;
        if (pin && verb === 'set')
            return pin.pin_code ? device.pins.set(pin.user, pin.pin_code) : device.pins.delete(pin.user);
        const status = device.pins.has(pin?.user) ? 'enabled' : 'available';
        return device.say(pin && { users: { ...device.state.users, [pin.user]: { status } } });
    }

    client.on('message', (topic, payload) => {
        const [name, message] = [topic.slice(TOPIC.length + 1), JSON.parse(payload)];
        home.received.push({ name, message });
        if (name === 'bridge/request/options') Object.assign(config.advanced, message.options.advanced);
        if (name === 'bridge/request/permit_join') home.permitsJoining = message.time > 0;
        const [deviceName, verb] = name.split('/');
        const device = devices.find(({ entry }) => entry.friendly_name === deviceName);
        if (device) onCommand(device, verb, message);
    });
    await client.subscribeAsync(['+/set', '+/get', 'bridge/request/#'].map((name) => `${TOPIC}/${name}`));

    async function setRunning(isRunning) {
        await publish('bridge/state', { state: isRunning ? 'online' : 'offline' }, true);
        if (!isRunning) return;
        await publish('bridge/info', { config }, true);
        await publishList();
        for (const device of devices) await device.repeat();
    }
    await setRunning(true);
    return Object.assign(home, { add, publish, setRunning, stop: () => client.endAsync(true) });
}
