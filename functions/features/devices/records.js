import { Refusal } from '../../services/refusal.js';
import { devicePath } from '../../shared/paths.js';

/** Null once it has been removed, which every task must expect. */
export const findDevice = (tx, { ownerId, deviceId }) => tx.get(devicePath({ ownerId, id: deviceId }));

/** The caller's own device, of one of `kinds` where they are given. */
export async function ownDevice(tx, caller, deviceId, kinds) {
    const device = await findDevice(tx, { ownerId: caller.uid, deviceId });
    if (device && (!kinds || kinds.includes(device.kind))) return device;
    throw new Refusal('noSuchDevice', 'That device is not on your account.', { status: 'not-found' });
}

export const updateDevice = (tx, device, fields) => tx.update(devicePath(device), fields);

/** Merges into one `part` of the device as `tx` now has it, so that a stale `device` undoes nothing. */
export const updatePart = (tx, device, part, fields) =>
    updateDevice(tx, device, { [part]: { ...tx.current(devicePath(device))[part], ...fields } });

/** A deadline of which each device has one, or one for each `subject`. The task gets `deviceId` and `subject`. */
export function scheduleForDevice(tx, device, { type, at, subject = '', upkeep }) {
    const payload = { deviceId: device.id, subject };
    tx.schedule({ type, key: `${device.id}:${subject}`, at, ownerId: device.ownerId, payload, upkeep });
}
