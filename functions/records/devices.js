import { deviceVaultPath } from '../services/privatePaths.js';
import { Refusal } from '../services/refusal.js';
import { newId } from '../services/secrets.js';
import { homeIdOf, maySee } from '../shared/homes.js';
import { devicePath } from '../shared/paths.js';
import { SECOND_MS } from '../shared/time.js';

const MISSED_HEARTBEATS = 2;
export const SILENCE_GRACE_MS = 15 * SECOND_MS;

/** When a device that sends nothing more will count as silent. */
export const silentAt = (device) =>
    device.lastSeenAt + MISSED_HEARTBEATS * device.heartbeatSec * SECOND_MS + SILENCE_GRACE_MS;

/** Null once it has been removed, which every task must expect. */
export const findDevice = (tx, { ownerId, deviceId }) => tx.get(devicePath({ ownerId, id: deviceId }));

export const noSuchDevice = () =>
    new Refusal('noSuchDevice', 'That device is not on your account.', { status: 'not-found' });

/** A device that the caller owns, or is shown in the home that the guard let them into, of one of `kinds` if given. */
export async function requireVisibleDevice(tx, { uid, ownerId, home, role }, deviceId, kinds) {
    const device = await findDevice(tx, { ownerId, deviceId });
    const isTheirs = device && (ownerId === uid || (homeIdOf(device) === home.id && maySee(role, device)));
    if (isTheirs && (!kinds || kinds.includes(device.kind))) return device;
    throw noSuchDevice();
}

/** Holds `{ cursor }`, which changes whenever a bridge has something new to learn. Its held sync watches this. */
export const wakeUpPath = (bridge) => deviceVaultPath(bridge, 'bridge', 'wakeUp');

/** It writes without reading, so changes to several of a bridge's devices never contend. */
export const wakeBridge = (tx, bridge) => void tx.set(wakeUpPath(bridge), { cursor: newId() });

// A new `rev` means that something is desired. The other two decide when the bridge sounds sirens by itself.
const FOLLOWED_BY_BRIDGE = ['rev', 'homeId', 'alarmChoice'];

export function updateDevice(tx, device, fields) {
    const { ownerId, via } = device;
    const isNew = (name) => name in fields && fields[name] !== tx.current(devicePath(device))[name];
    if (via && FOLLOWED_BY_BRIDGE.some(isNew)) wakeBridge(tx, { ownerId, id: via.bridgeId });
    return tx.update(devicePath(device), fields);
}

/** Merges into one `part` of the device as `tx` now has it, so that a stale `device` undoes nothing. */
export const updatePart = (tx, device, part, fields) =>
    updateDevice(tx, device, { [part]: { ...tx.current(devicePath(device))[part], ...fields } });

/** A deadline of which each device has one, or one for each `subject`. The task gets `deviceId` and `subject`. */
export function scheduleForDevice(tx, device, { type, at, subject = '', upkeep }) {
    const payload = { deviceId: device.id, subject };
    tx.schedule({ type, key: `${device.id}:${subject}`, at, ownerId: device.ownerId, payload, upkeep });
}
