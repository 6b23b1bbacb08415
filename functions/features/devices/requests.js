/**
 * What the owner has asked of a device, kept apart from what it has confirmed. `device.requests[item]` is
 * `{ value, rev, askedAt, lapses, status, reason }`, with a status of "pending", "confirmed", "refused" or
 * "unconfirmed" (no answer in time).
 */
import { findDevice, scheduleForDevice, updateDevice, updatePart } from '../../records/devices.js';
import { devicePath } from '../../shared/paths.js';
import { SECOND_MS } from '../../shared/time.js';

export const ANSWER_LIMIT_MS = 30 * SECOND_MS;

export function nextRevision(tx, device) {
    return updateDevice(tx, device, { rev: tx.current(devicePath(device)).rev + 1 }).rev;
}

const putRequest = (tx, device, item, request) => updatePart(tx, device, 'requests', { [item]: request });

/** A setting is offered until the device answers. One that `lapses`, like a test, is withdrawn at the time limit. */
export function askDevice(tx, device, { item, value, lapses = false }) {
    const rev = nextRevision(tx, device);
    putRequest(tx, device, item, { value, rev, lapses, askedAt: tx.now, status: 'pending', reason: null });
    scheduleForDevice(tx, device, { type: 'devices.answerDue', at: tx.now + ANSWER_LIMIT_MS, subject: item });
}

export function applyAcks(tx, device, acks) {
    for (const { item, rev, ok, reason = null } of acks) {
        const request = device.requests[item];
        if (request?.rev === rev)
            putRequest(tx, device, item, { ...request, status: ok ? 'confirmed' : 'refused', reason });
    }
}

const isOverdue = (request, now) => now >= request.askedAt + ANSWER_LIMIT_MS;

export function openRequests(device, now) {
    return Object.entries(device.requests)
        .filter(([, request]) => ['pending', 'unconfirmed'].includes(request.status))
        .filter(([, request]) => !(request.lapses && isOverdue(request, now)))
        .map(([item, { rev, value }]) => ({ item, rev, value }));
}

export async function answerDue(tx, { subject: item, ...ids }) {
    const device = await findDevice(tx, ids);
    const request = device?.requests[item];
    if (request?.status === 'pending' && isOverdue(request, tx.now)) {
        putRequest(tx, device, item, { ...request, status: 'unconfirmed' });
    }
}
