import { offlineSince } from '../../../functions/shared/bridges.js';
import { DEVICE_KINDS, isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { KIND_LOOKS } from '../constants.js';

export const deviceRoute = (device) => `/${KIND_LOOKS[device.kind].route}/${device.id}`;

export const placeOrKind = (device) => device.place || DEVICE_KINDS[device.kind].label;

export const kindAndPlace = (device) => [DEVICE_KINDS[device.kind].label, device.place].filter(Boolean).join(' · ');

/** `{ tone, words }` for whether the server hears from the device. */
export function connectionStatus(device, now) {
    if (device.recorder) return { tone: 'caution', words: 'Needs a bridge' };
    if (device.online) return { tone: 'safe', words: 'Online' };
    if (isClaimedElsewhere(device))
        return { tone: 'caution', words: 'Now on another account', headline: 'Not monitored' };
    if (!device.lastSeenAt) return { tone: 'caution', words: 'Not heard from yet' };
    if (reportsAlarmsOnly(device)) return { tone: 'neutral', words: 'Reports alarms only' };
    return { tone: 'caution', words: `Offline since ${lagosMoment(offlineSince(device), now)}` };
}

export const BRIDGE_ADVICE =
    'No alarm from the devices that use it can reach your phone. Check its power, its cable and the router.';

/** Advice on what to check when a device in the home has stopped reporting. */
export function whatToCheck({ via, lastSeenAt, lostWithBridgeAt }) {
    if (!via) return 'Check its power and the Wi-Fi router.';
    if (lostWithBridgeAt) return 'Check that its bridge and the router have power.';
    return lastSeenAt
        ? 'Check its battery, and that it is within reach of the bridge.'
        : 'Press its button once, so that the bridge hears from it.';
}
