/** Hardware that can send no header of ours proves itself by a secret in its address. */
import { z } from 'zod';

import { isPreview, previewRefusal } from './previews.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { findDevice, requireVisibleDevice, updateDevice } from '../../records/devices.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { keyedHash } from '../../services/secrets.js';
import { settings } from '../../services/settings.js';
import { transact } from '../../services/transact.js';
import { idSchema } from '../../shared/fields.js';
import { OWN_HARDWARE, ownDeviceSchema, reportsAlarmsOnly } from '../../shared/hardware.js';
import { addDevice } from '../devices/addDevice.js';
import { identifyDevice, keyPath, removed } from '../devices/credentials.js';

const SECRET_CHARS = 32;
const UNHEARD_TRACCAR = { heardOthers: false, host: null, unanswered: [], repliedAt: 0 };

const hashOf = (adapter, secret) => keyedHash('secretAddress', adapter, secret);

/** The secret follows from the call's id, which is stored nowhere. So a retry gets the same one with no receipt. */
async function makeAddress(tx, { uid, callId }, hardware) {
    const { adapter } = OWN_HARDWARE[hardware];
    const secret = keyedHash('newSecretAddress', uid, callId).slice(0, SECRET_CHARS);
    const secretHash = hashOf(adapter, secret);
    const issued = await tx.get(keyPath(secretHash));
    if (issued?.removed) throw new Refusal('addressGone', 'That address is no longer in use. Try again.');
    return { address: `${settings().MAIGADI_PUBLIC_URL}/device/${adapter}/${secret}`, secretHash, issued };
}

export const addOwnDevice = {
    schema: ownDeviceSchema.and(z.object({ homeId: idSchema.optional() })),
    repeatable: true,
    async run(tx, { uniqueId, ...details }, caller) {
        const { address, secretHash, issued } = await makeAddress(tx, caller, details.hardware);
        if (issued) return { deviceId: issued.deviceId, address, madeAt: tx.now };

        const { adapter, ...traits } = OWN_HARDWARE[details.hardware];
        const device = await addDevice(tx, secretHash, {
            ...traits,
            ...details,
            ownerId: caller.uid,
            capabilities: [],
            ...(uniqueId && { traccar: { uniqueId, ...UNHEARD_TRACCAR } }),
        });
        return { deviceId: device.id, address, madeAt: tx.now };
    },
};

export const replaceAddress = {
    schema: z.object({ deviceId: idSchema }),
    repeatable: true,
    async run(tx, { deviceId }, caller) {
        const device = await requireVisibleDevice(tx, caller, deviceId);
        if (!device.hardware) throw new Refusal('unsupported', 'This device has no secret address.');

        const [{ address, secretHash, issued }, vault] = await Promise.all([
            makeAddress(tx, caller, device.hardware),
            tx.get(deviceVaultPath(device)),
        ]);
        if (!issued) {
            tx.set(keyPath(vault.secretHash), { removed: true });
            tx.set(keyPath(secretHash), { ownerId: caller.uid, deviceId, kind: device.kind });
            tx.update(deviceVaultPath(device), { secretHash, calledByShelly: false });
            // It is cut off until it has the new address, and must not go on looking as if it were watching.
            updateDevice(tx, device, reportsAlarmsOnly(device) ? { lastSeenAt: null } : { online: false });
            await callFamilies(tx, device, 'onCutOff');
        }
        return { deviceId, address, madeAt: tx.now };
    },
};

/**
 * The route of `adapter`'s addresses, which end in the pattern `tail`. `take(tx, device, request, params)` reads one,
 * and the paths that it `reads({ ownerId, id })` are fetched with the device.
 */
export const addressRoute = ({ adapter, methods, tail = '', reads = () => [], take }) => ({
    methods,
    path: new RegExp(`^/${adapter}/(?<secret>\\w+)${tail}/?$`),
    async handle(server, request, { secret, ...params }) {
        if (isPreview(request)) throw previewRefusal();
        const secretHash = hashOf(adapter, secret);
        const key = await identifyDevice(server, secretHash);
        await transact(server, async (tx) => {
            const ids = { ownerId: key.ownerId, id: key.deviceId };
            const others = [deviceVaultPath(ids), ...reads(ids)].map((path) => tx.peek(path));
            const [device, vault] = await Promise.all([findDevice(tx, key), ...others]);
            // An instance may still remember the key of an address that has been replaced.
            if (!device || vault?.secretHash !== secretHash) throw removed();
            await take(tx, device, request, params);
        });
        return {};
    },
});
