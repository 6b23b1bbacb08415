import { newId } from '../../services/secrets.js';
import { userPath } from '../../shared/paths.js';
import { DAY_MS } from '../../shared/time.js';

const ACTIVITY_KEPT_MS = 90 * DAY_MS;

/**
 * Tells a device's owner about it. `level` is "alarm", "security" (a geofence exit, a jammed lock) or "upkeep" (a
 * fault, a low battery). The device's channel choices can mute only upkeep.
 */
export async function notify(tx, device, { level, title, body }) {
    const { ownerId, channels } = device;
    const id = newId();
    const wants = (channel) => level !== 'upkeep' || channels[channel];

    if (wants('inApp')) {
        const entry = { id, deviceId: device.id, level, title, body, at: tx.now };
        tx.set(userPath(ownerId, 'activity', id), { ...entry, expiresAt: tx.now + ACTIVITY_KEPT_MS });
    }
    if (wants('push')) {
        const data = { level, deviceId: device.id };
        tx.send({ ownerId, channel: 'push', title, body, data, urgent: level === 'alarm' });
    }
}
