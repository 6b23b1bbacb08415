import { keyPath } from './credentials.js';
import { callFamilies } from './families.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { devicePath, userPath } from '../../shared/paths.js';

const MAX_DEVICES = 200;

/** `traits` is `{ ownerId, kind, model, name, place, capabilities, heartbeatSec }`. It is not online until it reports. */
export async function addDevice(tx, secretHash, traits) {
    const { ownerId, kind } = traits;
    const { notificationDefaults, deviceCount = 0 } = await tx.get(userPath(ownerId));
    if (deviceCount >= MAX_DEVICES) {
        throw new Refusal('tooManyDevices', `An account holds at most ${MAX_DEVICES} devices. Remove one first.`);
    }
    const device = {
        ...traits,
        id: newId(),
        addedAt: tx.now,
        online: false,
        lastSeenAt: null,
        lastReport: null,
        batteryPct: null,
        channels: notificationDefaults,
        requests: {},
        rev: 0,
    };
    tx.update(userPath(ownerId), { deviceCount: deviceCount + 1 });
    tx.set(devicePath(device), device);
    tx.set(deviceVaultPath(device), { secretHash });
    tx.set(keyPath(secretHash), { ownerId, deviceId: device.id, kind });
    await callFamilies(tx, device, 'onClaim');
    return tx.current(devicePath(device));
}
