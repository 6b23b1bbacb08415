/**
 * Whether a camera may use the relay, and how much of it an account has used.
 *
 * An account's limit is `relayMinutes` in its profile, which no phone can write, or else the operator's setting.
 * `vaults/{uid}/usage/relay` holds the Lagos `month` and the `usedMs` in it. Members spend the owner's minutes.
 */
import { vaultPath } from '../../../services/privatePaths.js';
import { Refusal } from '../../../services/refusal.js';
import { settings } from '../../../services/settings.js';
import { userPath } from '../../../shared/paths.js';
import { formatLagos, MINUTE_MS } from '../../../shared/time.js';

const AT_HOME = 'You can still watch on the same Wi-Fi as the camera.';

const usagePath = (ownerId) => vaultPath(ownerId, 'usage', 'relay');

const closed = (reason, cause) => new Refusal(reason, `${cause} ${AT_HOME}`, { status: 'permission-denied' });

/** Null if the relay is open to this camera. */
export function relayRefusal({ mediaStore }, { camera }) {
    if (!mediaStore) return closed('relayNotSetUp', 'Watching when you are out is not set up on this server.');
    if (!camera.relays)
        return closed('relayUnsupported', 'This camera needs an update before you can watch it when you are out.');
    return camera.relayOff
        ? closed('relayOff', 'Watching when you are out is turned off in this camera’s settings.')
        : null;
}

/** Counts `spanMs` of relayed video against the account, or throws if its minutes are used up. */
export async function spendRelayTime(tx, ownerId, spanMs) {
    const [profile, usage] = await Promise.all([tx.peek(userPath(ownerId)), tx.peek(usagePath(ownerId))]);
    const minutes = profile?.relayMinutes ?? settings().MAIGADI_RELAY_MINUTES;
    const month = formatLagos(tx.now, 'yyyy-MM');
    const usedMs = usage?.month === month ? usage.usedMs : 0;
    if (minutes === 0) throw closed('relayUsedUp', 'This account has no minutes for watching when you are out.');
    if (usedMs >= minutes * MINUTE_MS) {
        throw closed('relayUsedUp', 'This month’s minutes for watching when you are out are used up.');
    }
    if (spanMs > 0) tx.set(usagePath(ownerId), { month, usedMs: usedMs + spanMs });
}
