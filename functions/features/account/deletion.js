import { z } from 'zod';

import { ERASE_TASK } from './erasure.js';
import { codePath } from './signIn.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { vaultPath } from '../../services/privatePaths.js';
import { safetyPinSchema } from '../../shared/account.js';
import { mayEngineBeCut } from '../../shared/engine.js';
import { idSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';
import { refuseDuringSosOrCheckIn } from '../contacts/refusals.js';
import { removeDevice } from '../devices/remove.js';
import { closeHousehold } from '../homes/members.js';
import { listPhones, removePhones } from '../phones/records.js';
import { checkSafetyPin } from '../safetyPin/checks.js';
import { checkEvidenceHold } from '../sos/session/retention.js';

const MAX_ACCEPTED = 200;

/** What would be left unsafe, and beyond repair, if the device went now. */
async function risksOf(tx, device) {
    const unconfirmedPins = (await callFamilies(tx, device, 'removalRisks')).flat();
    const engineCut = mayEngineBeCut(device);
    const risk = { deviceId: device.id, name: device.name, unconfirmedPins, engineCut };
    return unconfirmedPins.length > 0 || engineCut ? [risk] : [];
}

/** One commit shuts out every phone and device. `erasure.js` then deletes the rest. */
async function closeAccount(tx, { uid, vault }, devices) {
    await Promise.all(devices.map((device) => removeDevice(tx, device)));
    await closeHousehold(tx, uid);
    await removePhones(tx, uid, await listPhones(tx, uid));
    tx.delete(userPath(uid));
    tx.delete(codePath(vault.phone));
    tx.set(vaultPath(uid), { closed: true, phones: {} });
    tx.schedule({ type: ERASE_TASK, key: uid, at: tx.now, ownerId: uid });
}

/** Changes nothing, and gives the `risks`, until the owner has `accepted` each by its device's id. */
export const deleteAccount = {
    schema: z.object({ pin: safetyPinSchema.optional(), accepted: z.array(idSchema).max(MAX_ACCEPTED).default([]) }),
    repeatable: true,
    async run(tx, { pin, accepted }, caller) {
        refuseDuringSosOrCheckIn(caller.vault, 'delete your account');
        const refusal = (await checkSafetyPin(tx, caller, pin)) ?? (await checkEvidenceHold(tx, caller.uid));
        if (refusal) return refusal;

        // Read first, so that a device claimed after the list is read makes the commit fail.
        await tx.get(userPath(caller.uid));
        const devices = await tx.list(userPath(caller.uid, 'devices'));
        const risks = (await Promise.all(devices.map((device) => risksOf(tx, device)))).flat();
        const deleted = risks.every(({ deviceId }) => accepted.includes(deviceId));
        if (deleted) await closeAccount(tx, caller, devices);
        return { deleted, risks };
    },
};
