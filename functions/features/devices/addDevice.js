import { keyPath } from './credentials.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { updateDevice } from '../../records/devices.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { homeIdOf, shownToOf } from '../../shared/homes.js';
import { devicePath, userPath } from '../../shared/paths.js';

const MAX_DEVICES = 200;

/**
 * Puts a device on an account. It is not online until it reports. Each family adds its own part to the document, and
 * these are the fields that any device may have:
 *
 * - the `traits`: `ownerId`, `kind`, `model`, `name`, `place`, `capabilities` and `heartbeatSec`, and `hardware` for
 *   one that reports to a secret address
 * - `id`, `addedAt`, `online`, `lastSeenAt` and `batteryPct`
 * - `homeId`, which is the first home unless the traits give one, and who it is `shownTo` there
 * - `lastReport`, `bootOffset`, `possibleRun` and `formerRun`: see `order.js`
 * - `pace`: how fast it has been reporting. See `pace.js`
 * - `holdCount`: how many of its syncs have been held open, so that a new one ends the last. See `desired.js`
 * - `silenceGroup` and `silenceDueAt`: which timer watches it, and when it will count as offline. See `silence.js`
 * - `channels`: how its owner hears of it
 * - `notices`: what has been told of its battery and its silence. See `notifications/index.js`
 * - `quiet`: by type of event, how long a repeat must wait. See `notifications/emit.js`
 * - `alarmChoice`: absent until somebody chooses the modes in which it rings. See `shared/arming.js`
 * - `requests`, and their latest revision `rev`: see `requests.js`
 * - `resets`: absent until `restoreDevice` sets it
 * - `via` and `lostWithBridgeAt`: only for a device behind a bridge. See `bridges/records.js`
 * - `claimedElsewhereAt`: absent until another account claims its pairing code
 */
export async function addDevice(tx, secretHash, traits) {
    const { ownerId, kind } = traits;
    const { notificationDefaults, deviceCount = 0 } = await tx.get(userPath(ownerId));
    if (deviceCount >= MAX_DEVICES) {
        throw new Refusal('tooManyDevices', `An account holds at most ${MAX_DEVICES} devices. Remove one first.`);
    }
    const device = {
        ...traits,
        id: newId(),
        homeId: homeIdOf(traits),
        shownTo: shownToOf(traits),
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

/**
 * Gives a device that its owner has reset and added again its old entry back, with its history. `resets` counts how
 * often that has happened, and only the secret that was stored with the present count is accepted.
 */
export async function restoreDevice(tx, device, secretHash, traits) {
    const { ownerId, id: deviceId, kind, lastReport } = device;
    const vault = await tx.get(deviceVaultPath(device));
    const resets = (device.resets ?? 0) + 1;
    tx.set(keyPath(vault.secretHash), { removed: true });
    tx.set(keyPath(secretHash), { ownerId, deviceId, kind, resets });
    tx.update(deviceVaultPath(device), { secretHash });
    updateDevice(tx, device, {
        ...traits,
        resets,
        // Its count of starts may begin again, and its reports, alarms above all, must not be taken for old ones.
        bootOffset: lastReport ? lastReport.boot + 1 : 0,
        formerRun: null,
        online: false,
        silenceDueAt: null,
        claimedElsewhereAt: null,
        requests: {},
    });
    await callFamilies(tx, device, 'onReset');
    return tx.current(devicePath(device));
}
