import { sendNotice } from './notify.js';
import { applyOutage, expectsMore, outageNotice } from './outageRules.js';
import { vaultPath } from '../../services/privatePaths.js';
import { userPath } from '../../shared/paths.js';
import { SECOND_MS } from '../../shared/time.js';
import { updatePart } from '../devices/records.js';

const GATHER_MS = 15 * SECOND_MS;

const gather = (tx, ownerId) =>
    tx.schedule({ type: 'notifications.outageDue', key: ownerId, ownerId, at: tx.now + GATHER_MS });

const markUntold = (tx, device, silenceUntold) => updatePart(tx, device, 'notices', { silenceUntold });

/** Reads nothing that devices share, so a hundred that fall silent together do not contend. */
export function noteSilence(tx, device) {
    markUntold(tx, device, true);
    gather(tx, device.ownerId);
}

export async function outageDue(tx, { ownerId }) {
    const path = vaultPath(ownerId, 'outages', 'last');
    const [devices, last] = await Promise.all([tx.list(userPath(ownerId, 'devices')), tx.get(path)]);
    const quiet = devices.filter((device) => !device.online && device.notices.silenceUntold);
    if (quiet.length === 0) return;
    if (expectsMore(devices, quiet, tx.now)) return gather(tx, ownerId);

    const { state, effects } = applyOutage(last, quiet);
    tx.set(path, state);
    for (const device of quiet) markUntold(tx, device, false);
    for (const { channel, devices: named } of effects) {
        const deviceId = named.length === 1 ? named[0].id : null;
        sendNotice(tx, { ownerId, deviceId, channels: { [channel]: true } }, outageNotice(named, tx.now));
    }
}
