import { deviceRoute } from './describe.js';
import { offlineSince } from '../../../functions/shared/bridges.js';
import { DEVICE_KINDS, isBatteryLow, isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { homeIdOf } from '../../../functions/shared/homes.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { KIND_LOOKS } from '../constants.js';
import { selectDevices, selectDevicesUpdatedAt } from '../slice.js';

/**
 * A device's entries for the protection list. `found` maps a name for each check to its concern, if it has one.
 * A concern's `words` follow the device's name to make a sentence. Once the device is on another account, nothing else
 * about it is listed.
 */
export function concernsAbout(device, found) {
    return Object.entries(found)
        .filter(([check, concern]) => concern && (check === 'claimedElsewhere' || !isClaimedElsewhere(device)))
        .map(([check, { words, ...concern }]) => ({
            key: `${device.id}:${check}`,
            homeId: homeIdOf(device),
            icon: KIND_LOOKS[device.kind].icon,
            title: `${device.name} ${words}`,
            remedy: `Go to this ${DEVICE_KINDS[device.kind].label.toLowerCase()}`,
            route: deviceRoute(device),
            ...concern,
        }));
}

/**
 * Makes a feature's `concerns` function, which runs `check(device, now)` on each device that `covers(device)` accepts.
 */
export const checkEach = (covers, check) => (state, now) =>
    selectDevices(state)
        .filter(covers)
        .flatMap((device) => check(device, now));

const hasHeartbeat = (device) => device.heartbeatSec !== null;

export const silenceWords = (device, now) =>
    device.lastSeenAt ? `has been offline since ${lagosMoment(offlineSince(device), now)}` : 'has not reported yet';

export const silenceOf = (device, now, detail) =>
    hasHeartbeat(device) && !device.online && { type: 'silent', words: silenceWords(device, now), detail };

const checkDevice = (device) =>
    concernsAbout(device, {
        claimedElsewhere: isClaimedElsewhere(device) && {
            type: 'unmonitored',
            icon: 'account-alert-outline',
            words: 'is now on another account',
            detail: 'Somebody reset it and added it to their own account, so it no longer reports to you.',
        },
        battery: isBatteryLow(device) && {
            type: 'upkeep',
            icon: 'battery-alert-variant-outline',
            words: `has ${device.batteryPct}% of its battery left`,
            detail: 'Charge or replace the battery before the next power cut.',
        },
        heartbeat: !hasHeartbeat(device) &&
            !device.recorder && {
                type: 'unverifiable',
                words: 'must be tested by hand',
                detail: 'It sends no sign of life, so Maigadi cannot tell when it fails. Test it every week.',
            },
    });

export const isSilent = (device) => hasHeartbeat(device) && !device.online && Boolean(device.lastSeenAt);

/** What can be wrong with a device of any kind. */
export const deviceConcerns = (state) =>
    selectDevicesUpdatedAt(state) ? selectDevices(state).flatMap(checkDevice) : null;
