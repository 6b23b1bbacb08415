import { updateLock } from './pinTable.js';
import { comesAfter, hasSameCounters } from '../devices/order.js';
import { askDevice } from '../devices/requests.js';
import { emit } from '../notifications/emit.js';

/** A lock may ask to be opened, as when a visitor rings. The answer is always no, and the owner hears why. */
export async function refuseUnlock(tx, device, { fresh, unlockRequest: { boot, seq } }) {
    const last = device.lock.refusedUnlock;
    // In the newest report, counters lower than the last request's mean that the lock has lost count.
    if (fresh ? hasSameCounters({ boot, seq }, last) : !comesAfter({ boot, seq }, last)) return;
    askDevice(tx, device, { item: 'unlockRefused', value: { boot, seq }, lapses: true });
    updateLock(tx, device, { refusedUnlock: { boot, seq, at: tx.now } });
    await emit(tx, device, 'unlockRefused');
}
