/** Works out what a device is from the `exposes` of its Zigbee2MQTT definition, and reads its messages by them. */

// This is reported for a device that says only that its battery is low. It is low enough to set off the warning.
const LOW_BATTERY_PCT = 10;
const PUBLISHED = 1;
const SETTABLE = 2;

/**
 * For each role, the names of the exposes that sense it: a `binary` one, or a `choice` among values such as "alarm".
 */
const SENSES = {
    smoke: { binary: /^smoke(_alarm_1)?$/, choice: /^smoke_state$/ },
    gas: { binary: /^gas(_alarm_1)?$/, choice: /^gas_sensor_state$/ },
    carbonMonoxide: { binary: /^carbon_monoxide(_alarm_1)?$/, choice: /^co_state$/ },
    contact: { binary: /^contact(_alarm_1)?$/ },
    motion: { binary: /^(occupancy(_alarm_1)?|presence)$/, choice: /^presence_state$/ },
};

const FLAGS = { tampered: /^tamper$/, fault: /^(fault|fault_alarm|device_fault)$/, testing: /^test$/ };

const IS_OPEN = new Map([
    [true, false],
    ['ON', false],
    [false, true],
    ['OFF', true],
]);

const listOf = (value) => (Array.isArray(value) ? value.filter((member) => member && typeof member === 'object') : []);

const named = (exposes, name, type, access = PUBLISHED) =>
    exposes.filter((one) => name?.test(one.name) && one.type === type && (one.access ?? access) & access);

/** Some devices use a sensor's word for something else. */
function isLookalike(role, sense, exposes, options) {
    const has = (name) => exposes.some((one) => name.test(one.name));
    const hasType = (type) => exposes.some((one) => one.type === type);
    // An alarm keypad senses a hand that comes near, to light its keys.
    const isKeypad = exposes.some(({ name, values }) => name === 'action' && values?.includes?.('disarm'));
    if (role === 'contact') return isKeypad;
    // Some sirens, which are the only devices that can squawk, tell of their own sounding as smoke.
    if (role === 'smoke') return has(/^squawk$/);
    if (role !== 'motion') return false;
    // A key fob is "present" while it is in range, and a thermostat is "occupied" when it is set for somebody at home.
    const isFob = options.some(({ name }) => /^presence_timeout/.test(name)) || has(/^beep$/);
    return isKeypad || hasType('climate') || (sense.name === 'presence' && isFob);
}

function sensesOf(exposes, options) {
    const found = Object.entries(SENSES).map(([role, { binary, choice }]) => {
        const candidates = [...named(exposes, binary, 'binary'), ...named(exposes, choice, 'enum')];
        return [role, candidates.filter((sense) => !isLookalike(role, sense, exposes, options))];
    });
    return Object.fromEntries(found.filter(([, senses]) => senses.length > 0));
}

/** Gives the function that makes the message to sound for some seconds, or to stop at 0. Undefined if it is no siren. */
function sirenOf(exposes) {
    const [warning] = named(exposes, /^warning$/, 'composite', SETTABLE);
    if (warning) {
        const sounding = { mode: 'emergency', level: 'very_high', strobe: true };
        const stopped = { mode: 'stop', level: 'low', strobe: false };
        return (duration) => ({ [warning.property]: { ...(duration > 0 ? sounding : stopped), duration } });
    }
    // Tuya's sirens have a switch and a duration instead.
    const [alarm] = named(exposes, /^alarm$/, 'binary', SETTABLE);
    const [duration] = named(exposes, /^duration$/, 'numeric', SETTABLE);
    if (!alarm || !duration || !exposes.some(({ name }) => name === 'volume' || name === 'melody')) return undefined;
    return (seconds) =>
        seconds > 0
            ? {
                  [duration.property]: Math.min(seconds, duration.value_max ?? seconds),
                  [alarm.property]: alarm.value_on,
              }
            : { [alarm.property]: alarm.value_off };
}

/** True or false, or undefined if the message does not say. */
function isOn({ type, name, property, value_on: on = true, value_off: off = false }, message) {
    const value = message[property];
    if (value === undefined) return undefined;
    // Definitions disagree on which value of a contact is "on", but in all of them true means closed.
    if (name.startsWith('contact')) return IS_OPEN.get(value);
    if (type === 'binary') return value === on || (value === off ? false : undefined);
    if (typeof value !== 'string' || /^(unknown|detecting)$/.test(value)) return undefined;
    return name === 'presence_state' ? !/^none$/i.test(value) : value === 'alarm';
}

/** A device with several inputs is on if any of them is. A message may name only one, so the `earlier` values count. */
function anyIsOn(senses, message, earlier) {
    if (senses.every((sense) => isOn(sense, message) === undefined)) return undefined;
    return senses.some((sense) => isOn(sense, { ...earlier, ...message }));
}

function batteryOf(exposes, message) {
    const [gauge] = named(exposes, /^battery$/, 'numeric');
    const [level] = named(exposes, /^battery_state$/, 'enum').filter(({ values }) => values?.includes?.('low'));
    const flag = anyIsOn(named(exposes, /^battery_low$/, 'binary'), message);
    const isLow = flag ?? (message[level?.property] ? message[level.property] === 'low' : undefined);
    const pct = message[gauge?.property];
    if (!Number.isFinite(pct)) return isLow ? LOW_BATTERY_PCT : isLow === false && !gauge ? 100 : undefined;
    return Math.max(0, Math.min(Math.round(pct), isLow ? LOW_BATTERY_PCT : 100));
}

const BOLTS = { locked: 'locked', unlocked: 'unlocked', not_fully_locked: 'jammed' };

function boltOf(lock, message) {
    const [state, detail] = ['state', 'lock_state'].map((name) =>
        listOf(lock.features).find((one) => one.name === name),
    );
    if (Object.hasOwn(BOLTS, String(message[detail?.property]))) return BOLTS[message[detail.property]];
    return { true: 'locked', false: 'unlocked' }[state && isOn(state, message)];
}

/** Gives a definition's `roles`, how to `read` its messages, which properties hold what it senses, and what it takes. */
export function recognise(definition) {
    const [exposes, options] = [listOf(definition?.exposes), listOf(definition?.options)];
    const senses = sensesOf(exposes, options);
    const lock = exposes.find(({ type, features }) => type === 'lock' && listOf(features).some(isBolt));
    const sirenMessage = sirenOf(exposes);
    const { contact = [], ...others } = senses;
    const inputs = [
        ...Object.entries({ ...others, open: contact }),
        ...Object.entries(FLAGS).map(([field, name]) => [field, named(exposes, name, 'binary')]),
    ];

    function read(message, earlier) {
        const reading = [
            ...inputs.map(([field, sources]) => [field, anyIsOn(sources, message, earlier)]),
            ['bolt', lock && boltOf(lock, message)],
            ['batteryPct', batteryOf(exposes, message)],
        ];
        return Object.fromEntries(reading.filter(([, value]) => value !== undefined));
    }

    const sensed = [...inputs.flatMap(([, sources]) => sources), ...listOf(lock?.features).filter(isBolt)];
    return {
        roles: [...(lock ? ['lock'] : []), ...Object.keys(senses), ...(sirenMessage ? ['siren'] : [])],
        read,
        sensedProperties: [...sensed.map(({ property }) => property), ...(lock ? ['door_state', 'users'] : [])],
        sirenMessage,
        hasKeypad: Boolean(lock) && takesPins(exposes, options),
        tellsWhoOpened: exposes.some(({ name }) => name === 'action_user'),
    };
}

// A PIN counts only once it has been read back, and only the locks that can be read have the option `expose_pin`.
function takesPins(exposes, options) {
    const canBeRead = options.some(({ name }) => name === 'expose_pin');
    return canBeRead && named(exposes, /^pin_code$/, 'composite', SETTABLE).length > 0;
}

// Older versions also describe the child lock of a plug or a thermostat as a lock.
function isBolt({ property }) {
    return /^(state|lock_state)/.test(property);
}
