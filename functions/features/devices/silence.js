/**
 * Notices that a device has stopped reporting. A timer for each device would cost nearly as much as its heartbeats,
 * so healthy devices share one timer for each group. A device has a timer of its own only just after it comes online,
 * and once it has missed its heartbeats.
 *
 * On the device, `silenceGroup` is its group, and `silenceDueAt` is when it will count as offline. A timer always
 * fires by that time. It is null while the device is offline, or has missed its heartbeats and is about to be.
 * Where routine reports leave the device alone, both fields are in the document that its family `keepsContactIn`.
 */
import { createHash } from 'node:crypto';

import { callFamilies, contactPath, withLatestContact } from '../../records/deviceFamilies.js';
import { findDevice, scheduleForDevice, SILENCE_GRACE_MS, silentAt, updateDevice } from '../../records/devices.js';
import { jobPath } from '../../services/Transaction.js';
import { devicePath } from '../../shared/paths.js';

export const HEARTBEAT_TASK = 'devices.heartbeatDue';
export const GROUP_TASK = 'devices.groupDue';

// Firestore takes about 500 writes a second to one run of rising times in an index, and each group is such a run.
export const SILENCE_GROUPS = 256;
const DEVICES_AT_ONCE = 100;

const ON_THE_DEVICE = { collection: 'devices', pathOf: devicePath };

// By owner, so that an operator with one household pays for one timer.
const groupOf = ({ ownerId }) => createHash('sha256').update(ownerId).digest().readUInt32BE() % SILENCE_GROUPS;

function noteDeadline(tx, device) {
    const deadline = { ownerId: device.ownerId, silenceGroup: groupOf(device), silenceDueAt: silentAt(device) };
    return tx.update(contactPath(tx, device), deadline);
}

const setOwnTimer = (tx, device, at = silentAt(device)) => scheduleForDevice(tx, device, { type: HEARTBEAT_TASK, at });

const setGroupTimer = (tx, group, at) =>
    tx.schedule({ type: GROUP_TASK, key: String(group), at, ownerId: null, payload: { group } });

/** Moves the deadline of a device that has just reported. A routine report sets no timer. */
export function watchForSilence(tx, device) {
    const { silenceDueAt } = tx.current(contactPath(tx, device));
    if (silentAt(device) < (silenceDueAt ?? Infinity)) setOwnTimer(tx, device);
    noteDeadline(tx, device);
}

async function joinGroup(tx, device) {
    const { silenceGroup, silenceDueAt } = noteDeadline(tx, device);
    const groupDueAt = (await tx.peek(jobPath(GROUP_TASK, silenceGroup)))?.dueAt ?? Infinity;
    // A timer that is overdue may be failing, or may be running on a list that lacks this device.
    if (groupDueAt <= tx.now) setOwnTimer(tx, device);
    else if (silenceDueAt < groupDueAt) setGroupTimer(tx, silenceGroup, silenceDueAt);
}

/** Shows a device as offline since it was really last heard, and tells its families if that is new. */
export async function takeOffline(tx, device) {
    updateDevice(tx, device, { ...(await withLatestContact(tx, device)), online: false });
    tx.update(contactPath(tx, device), { silenceDueAt: null });
    if (device.online) await callFamilies(tx, device, 'onSilence');
}

export async function heartbeatDue(tx, ids) {
    const stored = await findDevice(tx, ids);
    if (!stored) return;
    const device = await withLatestContact(tx, stored);
    await (device.online && silentAt(device) > tx.now ? joinGroup : takeOffline)(tx, device);
}

/** Gives each device in one collection that has missed its heartbeats a timer of its own, and says when to look again. */
async function findLate(tx, group, { collection, pathOf }) {
    function soonest(operator, limit) {
        const where = [
            ['silenceGroup', '==', group],
            ['silenceDueAt', operator, tx.now + SILENCE_GRACE_MS],
        ];
        return tx.list(collection, { group: true, peek: true, where, orderBy: ['silenceDueAt'], limit });
    }
    // In this order, a device that reports between the two queries is found by both, and never by neither.
    const late = await soonest('<=', DEVICES_AT_ONCE);
    const [next] = await soonest('>', 1);
    for (const { ownerId, id, deviceId = id, silenceDueAt } of late) {
        const device = { ownerId, id: deviceId };
        tx.update(pathOf(device), { silenceDueAt: null });
        setOwnTimer(tx, device, silenceDueAt);
    }
    return late.length === DEVICES_AT_ONCE ? tx.now : (next?.silenceDueAt ?? Infinity);
}

export async function groupDue(tx, { group }) {
    const places = [ON_THE_DEVICE, ...tx.server.deviceFamilies.flatMap((family) => family.keepsContactIn ?? [])];
    const nextAt = Math.min(...(await Promise.all(places.map((place) => findLate(tx, group, place)))));
    if (nextAt < Infinity) setGroupTimer(tx, group, nextAt);
}
