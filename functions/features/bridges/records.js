/**
 * A device behind a bridge is an ordinary device with two more fields:
 *
 * - `via`: `{ bridgeId, foundId, through, pinLength, nonce }`. `foundId` is the bridge's own name for it, `through` is
 *   a key of `LINKS`, and its secret is derived from `nonce`
 * - `lostWithBridgeAt`: while it is offline only because its bridge is, when the bridge was last heard
 */
import { updatePart } from '../../records/devices.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { keyedHash, newId } from '../../services/secrets.js';
import { isBehindBridge } from '../../shared/bridges.js';
import { userPath } from '../../shared/paths.js';
import { hashSecret } from '../devices/credentials.js';

/** A bridge's `bridge` field. */
export const UNHEARD_BRIDGE = {
    // For each key of `LINKS` that is set up on it, whether that is working.
    links: {},
    // What it can see that has not been added to the app. See `foundSchema` in `family.js`.
    found: [],
    // The latest `{ id, through, askedAt, status, reason }`, with a status of "asked", "running", "done" or "failed".
    search: null,
    // By device id, when it last heard each device that has had no news since its last report.
    heardAt: {},
    // How many devices went offline with it the last time.
    lostCount: 0,
};

export const updateBridge = (tx, bridge, fields) => updatePart(tx, bridge, 'bridge', fields);

/** Holds `{ sealed }`, the details of a search, until the bridge has taken them. */
export const searchPath = (bridge) => deviceVaultPath(bridge, 'bridge', 'search');

export const devicesBehind = async (tx, bridge) =>
    (await tx.list(userPath(bridge.ownerId, 'devices'), { peek: true })).filter(isBehindBridge(bridge));

/** The bridge reports for each device with that device's own secret, which the server can work out again. */
export const secretOf = ({ bridgeId, nonce }) => keyedHash('bridgedDevice', bridgeId, nonce);

export function viaAndSecret(bridge, { id: foundId, through, pinLength }) {
    const via = { bridgeId: bridge.id, foundId, through, pinLength, nonce: newId() };
    return { via, secretHash: hashSecret(secretOf(via)) };
}
