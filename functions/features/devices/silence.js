/**
 * Notices that a device has stopped reporting. A timer for each device would cost nearly as much as its heartbeats,
 * so healthy devices share one timer for each group. A device has a timer of its own only just after it comes online,
 * and once it has missed its heartbeats.
 *
 * On the device, `silenceGroup` is its group, and `silenceDueAt` is when it will count as offline. A timer always
 * fires by that time. It is null while the device is offline, or has missed its heartbeats and is about to be.
 */
import { createHash } from 'node:crypto';

import { callFamilies, withLatestContact } from './families.js';
import { findDevice, scheduleForDevice, SILENCE_GRACE_MS, silentAt, updateDevice } from './records.js';
import { jobPath } from '../../services/Transaction.js';

export const HEARTBEAT_TASK = 'devices.heartbeatDue';
export const GROUP_TASK = 'devices.groupDue';

// Firestore takes about 500 writes a second to one run of rising times in an index, and each group is such a run.
export const SILENCE_GROUPS = 256;
const DEVICES_AT_ONCE = 100;

// By owner, so that an operator with one household pays for one timer.
const groupOf = ({ ownerId }) => createHash('sha256').update(ownerId).digest().readUInt32BE() % SILENCE_GROUPS;

const noteDeadline = (tx, device) =>
    updateDevice(tx, device, { silenceGroup: device.silenceGroup ?? groupOf(device), silenceDueAt: silentAt(device) });

const setOwnTimer = (tx, device) => scheduleForDevice(tx, device, { type: HEARTBEAT_TASK, at: silentAt(device) });

const setGroupTimer = (tx, group, at) =>
    tx.schedule({ type: GROUP_TASK, key: String(group), at, ownerId: null, payload: { group } });

/** Moves the deadline of a device that has just reported. A routine report sets no timer. */
export function watchForSilence(tx, device) {
    if (silentAt(device) < (device.silenceDueAt ?? Infinity)) setOwnTimer(tx, device);
    noteDeadline(tx, device);
}

async function joinGroup(tx, device) {
    const { silenceGroup, silenceDueAt } = noteDeadline(tx, device);
    const groupDueAt = (await tx.peek(jobPath(GROUP_TASK, silenceGroup)))?.dueAt ?? Infinity;
    // A timer that is overdue may be failing, or may be running on a list that lacks this device.
    if (groupDueAt <= tx.now) setOwnTimer(tx, device);
    else if (silenceDueAt < groupDueAt) setGroupTimer(tx, silenceGroup, silenceDueAt);
}

export async function heartbeatDue(tx, ids) {
    const stored = await findDevice(tx, ids);
    if (!stored) return;
    const device = updateDevice(tx, stored, await withLatestContact(tx, stored));
    if (device.online && silentAt(device) > tx.now) return joinGroup(tx, device);
    updateDevice(tx, device, { online: false, silenceDueAt: null });
    if (device.online) await callFamilies(tx, device, 'onSilence');
}

/** Gives each device that has missed its heartbeats a timer of its own, and waits for the next deadline in the group. */
export async function groupDue(tx, { group }) {
    function soonest(operator, limit) {
        const where = [
            ['silenceGroup', '==', group],
            ['silenceDueAt', operator, tx.now + SILENCE_GRACE_MS],
        ];
        return tx.list('devices', { group: true, peek: true, where, orderBy: ['silenceDueAt'], limit });
    }
    // In this order, a device that reports between the two queries is found by both, and never by neither.
    const late = await soonest('<=', DEVICES_AT_ONCE);
    const [next] = await soonest('>', 1);
    for (const device of late) setOwnTimer(tx, updateDevice(tx, device, { silenceDueAt: null }));

    if (late.length === DEVICES_AT_ONCE) setGroupTimer(tx, group, tx.now);
    else if (next) setGroupTimer(tx, group, next.silenceDueAt);
}
