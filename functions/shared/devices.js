import { z } from 'zod';

import { nameSchema, optionalNameSchema, withoutSeparators } from './fields.js';

export const DEVICE_KINDS = {
    camera: { label: 'Camera', group: 'cameras' },
    videoLock: { label: 'Video lock', group: 'locks' },
    lock: { label: 'Lock', group: 'locks' },
    smokeDetector: { label: 'Smoke detector', group: 'detectors' },
    gasDetector: { label: 'Gas detector', group: 'detectors' },
    coDetector: { label: 'Carbon monoxide detector', group: 'detectors' },
    doorSensor: { label: 'Door sensor', group: 'sensors' },
    motionSensor: { label: 'Motion sensor', group: 'sensors' },
    siren: { label: 'Siren', group: 'sensors' },
    tracker: { label: 'Tracker', group: 'vehicles' },
    dashCam: { label: 'Dash cam', group: 'vehicles' },
    bridge: { label: 'Bridge', group: 'bridges' },
};

export const CAPABILITIES = [
    'ptz',
    'talk',
    'localRecord',
    'engineControl',
    'battery',
    'oneTimePins',
    'weeklyPins',
    'handOver',
    // Only a device behind a bridge names these. See `offers` in bridges.js.
    'guestPins',
    'selfTest',
    'sensitivity',
];

export const SENSITIVITIES = { low: 'Low', med: 'Medium', high: 'High' };

export const sensitivitySchema = z.enum(Object.keys(SENSITIVITIES));

export const LOW_BATTERY_PCT = 20;

export const nameAndPlace = ({ name, place }) => (place ? `${name} (${place})` : name);

export const supports = (device, capability) => device.capabilities.includes(capability);

export const isBatteryLow = (device) => device.batteryPct !== null && device.batteryPct < LOW_BATTERY_PCT;

/** Whether another account has claimed this device's pairing code, and it has not reported to this one since. */
export const isClaimedElsewhere = ({ claimedElsewhereAt, online, lastSeenAt }) =>
    Boolean(claimedElsewhereAt) && !online && claimedElsewhereAt >= lastSeenAt;

export const pairingCodeSchema = z
    .string('Enter the pairing code.')
    .overwrite((code) => withoutSeparators(code).toUpperCase())
    .regex(/^[A-Z0-9]{10,32}$/, 'A pairing code has 10 to 32 letters and digits. It is on the device’s label.');

export const claimSchema = z.object({
    pairingCode: pairingCodeSchema,
    name: nameSchema,
    place: optionalNameSchema.default(''),
});

export const detailsSchema = claimSchema.pick({ name: true, place: true });

/**
 * How a device in set-up mode is reached. A lock advertises over Bluetooth, as `name` and a serial of its own. Any other
 * device opens a Wi-Fi hotspot called `name`.
 */
const RADIOS = {
    locks: { transport: 'ble', name: 'Maigadi-Lock-' },
    cameras: { transport: 'softap', name: 'Maigadi-Camera' },
    detectors: { transport: 'softap', name: 'Maigadi-Detector' },
    sensors: { transport: 'softap', name: 'Maigadi-Sensor' },
};

/** Undefined for a device with a SIM, which needs no Wi-Fi. */
export const setUpRadioOf = (kind) => RADIOS[DEVICE_KINDS[kind].group];
