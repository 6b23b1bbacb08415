import { DEVICE_KINDS } from './devices.js';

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
