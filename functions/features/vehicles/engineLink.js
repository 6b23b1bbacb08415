/** Carries engine commands over the device protocol. `rules/engine.js` decides them. */
import { answerCommand, deliverableCommand } from './rules/engine.js';
import { COMMAND_LIFE_MS } from '../../shared/engine.js';
import { askDevice, nextRevision } from '../devices/requests.js';

/** Asks for a report while the speed is unknown, and gives a newly sent command its revision. */
export function dispatchCommand(tx, device, engine) {
    const { command } = engine;
    if (command?.status === 'checking' && command.id !== device.vehicle.engine.command?.id) {
        askDevice(tx, device, { item: 'report', value: true, lapses: true });
    }
    if (command?.status !== 'sent' || command.rev) return engine;
    return { ...engine, command: { ...command, rev: nextRevision(tx, device) } };
}

export function desiredCommands(tx, { vehicle }) {
    const command = deliverableCommand(vehicle, tx.now);
    if (!command) return [];
    const { action, rev, at } = command;
    return [{ item: 'engine', rev, value: { action, ...(action === 'cut' && { expiresAt: at + COMMAND_LIFE_MS }) } }];
}

export function withAnswer(engine, acks) {
    const answer = acks.find(({ item, rev }) => item === 'engine' && rev === engine.command?.rev);
    return answer ? answerCommand(engine, answer.ok) : engine;
}
