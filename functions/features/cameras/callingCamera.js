/** Identifies the camera behind an upload. These routes change no state of the device, so they bypass its reports. */
import { Refusal } from '../../services/refusal.js';
import { hasCamera } from '../../shared/cameras.js';
import { devicePath } from '../../shared/paths.js';
import { identifyDevice, removed, secretHashOf } from '../devices/credentials.js';

/** Gives the `{ ownerId, deviceId, kind, resets }` of the camera that sent `request`. */
export async function callingCamera(server, request) {
    const key = await identifyDevice(server, secretHashOf(request));
    if (hasCamera(key)) return key;
    throw new Refusal('unsupported', 'Only a device with a camera sends pictures.', { status: 'permission-denied' });
}

/** Gives that camera and the documents at `paths`, from one trip. Throws if it has been removed or reset. */
export async function readAsCamera(tx, { ownerId, deviceId: id, resets }, ...paths) {
    const [device, ...others] = await Promise.all([devicePath({ ownerId, id }), ...paths].map((path) => tx.peek(path)));
    if (!device || device.resets !== resets) throw removed();
    return [device, ...others];
}
