import { updateLock } from './pinTable.js';
import { NO_REMOTE_UNLOCK } from '../../shared/locks.js';
import { MINUTE_MS } from '../../shared/time.js';
import { comesAfter } from '../devices/order.js';
import { askDevice } from '../devices/requests.js';
import { notify } from '../notifications/notify.js';

// A visitor who keeps pressing the button should not flood the owner's phone.
const QUIET_MS = MINUTE_MS;

/** A lock may ask to be opened, as when a visitor rings. The answer is always no, and the owner hears why. */
export async function refuseUnlock(tx, device, { boot, seq }) {
    const last = device.lock.refusedUnlock;
    if (!comesAfter({ boot, seq }, last)) return;
    askDevice(tx, device, { item: 'unlockRefused', value: { boot, seq }, lapses: true });

    const quiet = last !== null && tx.now - last.at < QUIET_MS;
    updateLock(tx, device, { refusedUnlock: { boot, seq, at: quiet ? last.at : tx.now } });
    if (quiet) return;
    const body = `${device.name} asked to be unlocked. ${NO_REMOTE_UNLOCK}, so the request was refused.`;
    await notify(tx, device, { level: 'security', title: 'Unlock request refused', body });
}
