import { connectionStatus, deviceRoute } from './describe.js';
import { DEVICE_KINDS, isBatteryLow } from '../../../functions/shared/devices.js';
import { KIND_LOOKS } from '../constants.js';
import { selectDevices, selectDevicesUpdatedAt } from '../slice.js';

/** A device's entries for the protection list. `found` maps a name for each check to its concern, if it has one. */
export function concernsAbout(device, found) {
    return Object.entries(found)
        .filter(([, concern]) => concern)
        .map(([check, { words, ...concern }]) => ({
            key: `${device.id}:${check}`,
            icon: KIND_LOOKS[device.kind].icon,
            title: `${device.name}: ${words}`,
            brief: `Check ${device.name}`,
            remedy: `Go to this ${DEVICE_KINDS[device.kind].label.toLowerCase()}`,
            route: deviceRoute(device),
            ...concern,
        }));
}

/** A feature's check, made of `check(device, now)` for each device that it `covers`. */
export const checkEach = (covers, check) => (state, now) =>
    selectDevices(state)
        .filter(covers)
        .flatMap((device) => check(device, now));

const hasHeartbeat = (device) => device.heartbeatSec !== null;

export const silenceOf = (device, now, detail) =>
    hasHeartbeat(device) && !device.online && { type: 'silent', words: connectionStatus(device, now).words, detail };

const checkDevice = (device) =>
    concernsAbout(device, {
        battery: isBatteryLow(device) && {
            type: 'upkeep',
            icon: 'battery-alert-variant-outline',
            words: `Battery at ${device.batteryPct}%`,
            detail: 'Charge or replace it before the next power cut.',
        },
        heartbeat: !hasHeartbeat(device) && {
            type: 'unverifiable',
            words: 'Not known to be working',
            brief: `Cannot check ${device.name}`,
            detail: 'It sends no sign of life, so Maigadi cannot tell when it fails. Try it every week.',
        },
    });

/** What can be wrong with a device of any kind. */
export const deviceConcerns = (state) =>
    selectDevicesUpdatedAt(state) ? selectDevices(state).flatMap(checkDevice) : null;
