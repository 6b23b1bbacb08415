import { callFamilies } from './families.js';
import { findDevice, scheduleForDevice, updateDevice } from './records.js';
import { SECOND_MS } from '../../shared/time.js';

const MISSED_HEARTBEATS = 2;
const GRACE_MS = 15 * SECOND_MS;

export const silentAt = (device) => device.lastSeenAt + MISSED_HEARTBEATS * device.heartbeatSec * SECOND_MS + GRACE_MS;

export function watchForSilence(tx, device) {
    scheduleForDevice(tx, device, { type: 'devices.heartbeatDue', at: silentAt(device) });
}

/** The timer moves itself on when it fires, so that a routine report writes no deadline. */
export async function heartbeatDue(tx, ids) {
    const device = await findDevice(tx, ids);
    if (!device?.online) return;
    if (silentAt(device) > tx.now) return watchForSilence(tx, device);
    updateDevice(tx, device, { online: false });
    await callFamilies(tx, device, 'onSilence');
}
