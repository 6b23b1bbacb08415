import { z } from 'zod';

import { keyPath } from './credentials.js';
import { pairingPath } from './pairing.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { requireVisibleDevice, scheduleForDevice } from '../../records/devices.js';
import { refuseWhileArmed } from '../../records/homes.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { idSchema } from '../../shared/fields.js';
import { devicePath, userPath } from '../../shared/paths.js';

export const PURGE_TASK = 'devices.purge';

/** Takes a device that `tx` has read off its account. Its next sync gets 410, and a job deletes its history. */
export async function removeDevice(tx, device) {
    const [{ secretHash, codeHash }, user] = await Promise.all([
        tx.get(deviceVaultPath(device)),
        tx.get(userPath(device.ownerId)),
    ]);
    // After a factory reset the code may be somebody else's.
    const pairing = codeHash && (await tx.get(pairingPath(codeHash)));
    if (pairing?.deviceId === device.id) tx.delete(pairingPath(codeHash));

    await callFamilies(tx, device, 'onRemove');
    tx.set(keyPath(secretHash), { removed: true });
    tx.delete(devicePath(device));
    if (user) {
        const path = userPath(device.ownerId);
        tx.update(path, { deviceCount: tx.current(path).deviceCount - 1 });
    }
    scheduleForDevice(tx, device, { type: PURGE_TASK, at: tx.now });
}

/** The job is struck off only after this returns, so the sweep resumes a purge that was cut short. */
export async function purgeDevice(tx, { ownerId, deviceId: id }) {
    const trees = [devicePath({ ownerId, id }), deviceVaultPath({ ownerId, id })];
    await Promise.all(trees.map((path) => tx.server.store.removeTree(path)));
}

/** Changes nothing, and names the guest PINs that might go on working, unless the owner says to remove it `anyway`. */
export const remove = {
    schema: z.object({ deviceId: idSchema, anyway: z.boolean().default(false) }),
    async run(tx, { deviceId, anyway }, caller) {
        const device = await requireVisibleDevice(tx, caller, deviceId);
        refuseWhileArmed(caller.home, device, 'remove');
        await callFamilies(tx, device, 'refuseRemoval');
        const unconfirmed = (await callFamilies(tx, device, 'removalRisks')).flat();
        const removed = anyway || unconfirmed.length === 0;
        if (removed) await removeDevice(tx, device);
        return { removed, unconfirmed };
    },
};
