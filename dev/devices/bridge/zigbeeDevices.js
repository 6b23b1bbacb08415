/** The devices on the simulated Zigbee radio. Each says only what has changed, as a real one does. */
import { SECOND_MS } from '../../../functions/shared/time.js';

const flag = (name, on = true) => ({ type: 'binary', name, property: name, access: 1, value_on: on, value_off: !on });
const other = (type, name, access = 1) => ({ type, name, property: name, access });
const onBattery = (...exposes) => [...exposes, other('numeric', 'battery'), flag('tamper')];
const BOLT = { ...flag('state'), access: 7, value_on: 'LOCK', value_off: 'UNLOCK' };

/** For each sort of device: its definition, and its `state` out of the box. */
const MODELS = {
    door: { exposes: onBattery(flag('contact', false)), state: { contact: true } },
    motion: { exposes: onBattery(flag('occupancy')), state: { occupancy: false } },
    smoke: { exposes: onBattery(flag('smoke'), flag('test')), state: { smoke: false } },
    gas: { exposes: [flag('gas')], state: { gas: false } },
    siren: { exposes: [other('composite', 'warning', 2)] },
    lock: {
        exposes: onBattery(
            { type: 'lock', features: [BOLT] },
            other('composite', 'pin_code', 7),
            other('numeric', 'action_user'),
        ),
        options: [other('binary', 'expose_pin', 2)],
        state: { state: 'LOCK' },
    },
    gasMeter: { exposes: [other('numeric', 'gas')], state: { gas: 12.5 } },
};

/** Only Zigbee2MQTT's `expose_pin` decides whether the digits in a slot are passed on. */
function obeyPinCommand(lock, verb, { user, pin_code: digits }, { expose_pin: exposesPin }) {
    if (user >= lock.slotCount) return undefined;
    if (verb === 'get') {
        const shown = exposesPin && { pin_code: lock.pins.has(user) ? (lock.mask ?? lock.pins.get(user)) : '' };
        return lock.say({}, { users: { [user]: { status: lock.pins.has(user) ? 'enabled' : 'available', ...shown } } });
    }
    if (digits) lock.pins.set(user, digits);
    else lock.pins.delete(user);
    return lock.announce(digits ? 'pin_code_added' : 'pin_code_deleted', user, lock.radioSource);
}

/** `transmit(payload)` carries a message to Zigbee2MQTT. */
export function unboxZigbeeDevice(model, transmit) {
    const { exposes, options = [], state } = MODELS[model];
    const device = {
        definition: { vendor: 'Simulated', model: `Zigbee ${model}`, exposes, options },
        state: { battery: 90, tamper: false, ...state },
        // As with a flat battery.
        isDeaf: false,
        // A lock's PINs by slot, what it shows in place of their digits, and what it calls a change made over the radio.
        ...{ pins: new Map(), slotCount: 30, mask: null, radioSource: 'rf' },

        /** With no `changes`, this is a routine report of its battery. */
        async say(changes = { battery: device.state.battery }, passing = {}) {
            Object.assign(device.state, changes);
            if (!device.isDeaf) await transmit({ ...changes, ...passing });
        },

        pressButton: () => device.say(device.state),

        announce: (action, user, source = 'keypad') =>
            device.say({}, { action, action_user: user, action_source_name: source }),

        async tryPin(digits) {
            const [user] = [...device.pins].find(([, held]) => held === digits) ?? [];
            await device.announce(user === undefined ? 'unlock_failure_invalid_pin_or_id' : 'unlock', user ?? 0xffff);
            return user !== undefined;
        },

        obey(verb, { pin_code: pin, warning }, settings) {
            if (device.isDeaf) return undefined;
            if (pin) return obeyPinCommand(device, verb, pin, settings);
            if (warning) device.soundsUntil = warning.mode === 'stop' ? 0 : Date.now() + warning.duration * SECOND_MS;
            return device.say(verb === 'get' ? { state: device.state.state } : {});
        },
    };
    return device;
}
