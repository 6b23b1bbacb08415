/** The network that a device last joined, so that adding several takes its password once. It is held only in memory. */
import { MINUTE_MS } from '../../../functions/shared/time.js';

const KEPT_MS = 30 * MINUTE_MS;

let recent = null;
let timer;

export function rememberWifi(uid, { ssid, password }) {
    recent = { uid, network: { ssid, password }, until: Date.now() + KEPT_MS };
    clearTimeout(timer);
    timer = setTimeout(() => (recent = null), KEPT_MS);
}

/**
 * Gives `{ ssid, password }`, or null. It checks the time as well, because timers stop while the app is hidden, and it
 * gives nothing to somebody else who has signed in on this phone since.
 */
export function recentWifi(uid) {
    return recent?.uid === uid && Date.now() < recent.until ? recent.network : null;
}
