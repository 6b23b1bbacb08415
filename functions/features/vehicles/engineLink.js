/** Logs engine commands, and carries them over the device protocol. `rules/engine.js` decides them. */
import { isDeepStrictEqual } from 'node:util';

import { loadVehicle } from './records.js';
import { answerCommand, deliverableCommand } from './rules/engine.js';
import { awaitsRestore, COMMAND_LIFE_MS, isUnderway } from '../../shared/engine.js';
import { devicePath } from '../../shared/paths.js';
import { HISTORY_KEPT_MS } from '../../shared/retention.js';
import { askDevice, nextRevision } from '../devices/requests.js';

function log(tx, device, { id, action, status, reason, at, isAutomatic = false }) {
    const entry = { id, deviceId: device.id, action, status, reason, at, isAutomatic, expiresAt: at + HISTORY_KEPT_MS };
    tx.set(devicePath(device, 'engineCommands', id), entry);
}

/**
 * Acts on what has happened to the command since the engine was as `before`, and gives the engine. It asks for a report
 * while the speed is unknown, gives a newly sent command its revision, and keeps the log in step.
 */
export function dispatchCommand(tx, device, before, engine) {
    if (isDeepStrictEqual(engine.command, before.command)) return engine;
    const isNew = engine.command.id !== before.command?.id;
    const { status, rev } = engine.command;
    if (isNew && isUnderway(before.command))
        log(tx, device, { ...before.command, status: 'failed', reason: 'cancelled' });
    if (isNew && status === 'checking') askDevice(tx, device, { item: 'report', value: true, lapses: true });

    const command = status === 'sent' && !rev ? { ...engine.command, rev: nextRevision(tx, device) } : engine.command;
    log(tx, device, command);
    return { ...engine, command };
}

export async function desiredCommands(tx, device) {
    // The device's copy of the command is looked at first, so that a held sync reads the vehicle only when it must.
    const copy = device.vehicle.engine.command;
    const command =
        (isUnderway(copy) || awaitsRestore(copy)) && deliverableCommand(await loadVehicle(tx, device), tx.now);
    if (!command) return [];
    const { action, rev, at } = command;
    return [{ item: 'engine', rev, value: { action, ...(action === 'cut' && { expiresAt: at + COMMAND_LIFE_MS }) } }];
}

/** An adapter's answer may be a `reply` in words that it does not know, which is kept to show to the owner. */
export function withAnswer(engine, acks) {
    const answer = acks.find(({ item, rev }) => item === 'engine' && rev === engine.command?.rev);
    if (!answer) return engine;
    return answer.reply
        ? { ...engine, command: { ...engine.command, reply: answer.reply } }
        : answerCommand(engine, answer.ok);
}
