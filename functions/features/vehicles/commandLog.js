import { isUnderway } from '../../shared/engine.js';
import { devicePath } from '../../shared/paths.js';
import { HISTORY_KEPT_MS } from '../../shared/retention.js';

function save(tx, device, { id, action, status, reason, at }) {
    const entry = { id, deviceId: device.id, action, status, reason, at, expiresAt: at + HISTORY_KEPT_MS };
    tx.set(devicePath(device, 'engineCommands', id), entry);
}

/** Keeps the log in step as `command` takes the place of the one on `device`. */
export function recordCommand(tx, device, command) {
    const previous = device.vehicle.engine.command;
    if (command === previous) return;
    if (isUnderway(previous) && previous.id !== command.id) {
        save(tx, device, { ...previous, status: 'failed', reason: 'cancelled' });
    }
    save(tx, device, command);
}
