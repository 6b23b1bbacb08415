import { DEVICE_KINDS, isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { KIND_LOOKS } from '../constants.js';

export const deviceRoute = (device) => `/${KIND_LOOKS[device.kind].route}/${device.id}`;

export const placeOrKind = (device) => device.place || DEVICE_KINDS[device.kind].label;

export const kindAndPlace = (device) => [DEVICE_KINDS[device.kind].label, device.place].filter(Boolean).join(' · ');

/** `{ tone, words }` for whether the server hears from the device. */
export function connectionStatus(device, now) {
    if (device.recorder) return { tone: 'neutral', words: 'Not monitored' };
    if (device.online) return { tone: 'safe', words: 'Online' };
    if (isClaimedElsewhere(device))
        return { tone: 'caution', words: 'Now on another account', headline: 'Not monitored' };
    if (!device.lastSeenAt) return { tone: 'caution', words: 'Not heard from yet' };
    if (reportsAlarmsOnly(device)) return { tone: 'neutral', words: 'Reports alarms only' };
    return { tone: 'caution', words: `Offline since ${lagosMoment(device.lastSeenAt, now)}` };
}
