/** Carries engine commands through Traccar. `vehicles/rules/engine.js` decides them. */
import { callTraccar, COMMANDS } from './api.js';
import { logFailure } from '../../../services/log.js';
import { deviceVaultPath } from '../../../services/privatePaths.js';
import { transact } from '../../../services/transact.js';
import { COMMAND_LIFE_MS } from '../../../shared/engine.js';
import { devicePath } from '../../../shared/paths.js';
import { updateDevice } from '../../devices/records.js';
import { advance } from '../../vehicles/advance.js';
import { abandonCommand, commandDueAt, deliverableCommand } from '../../vehicles/rules/engine.js';

// Any other answer, or none, may have come after the tracker got the command, so it proves nothing.
const FAILURES = {
    cut: { 202: 'queued', 400: 'notConnected', 401: 'badToken', 403: 'badToken' },
    restore: { 401: 'badToken', 403: 'badToken' },
};
const TAKEN = [200, 202];
const MAX_UNANSWERED = 5;

const note = (tx, device, fields) => updateDevice(tx, device, { traccar: { ...device.traccar, ...fields } });

/** Gives Traccar's status, or undefined if it gave none. */
function send(server, link, name) {
    const sending = callTraccar(server, link, 'commands/send', { deviceId: link.deviceId, ...COMMANDS[name] });
    return sending.then(({ status }) => status, logFailure('Traccar command'));
}

/** Gives true when a restore must follow a cut: Traccar queued the cut, or the owner's restore may have overtaken it. */
async function recordStatus(tx, path, { action, rev }, status) {
    const stored = await tx.get(path);
    if (!stored) return action === 'cut';
    const { engine } = stored.vehicle;
    const failure = FAILURES[action][status];
    if (failure === 'queued') updateDevice(tx, stored, { capabilities: [] });
    if (engine.command.rev === rev) {
        const [taken, { unanswered }] = [TAKEN.includes(status), stored.traccar];
        const device = note(tx, stored, {
            taken,
            unanswered: failure && !taken ? unanswered.slice(0, -1) : unanswered,
        });
        if (failure) await advance(tx, device, { changes: { engine: abandonCommand(engine, failure) } });
    }
    return failure === 'queued' || (action === 'cut' && engine.command.action === 'restore');
}

async function deliver(server, path, link, command) {
    // A slow commit can outlast a cut that was in time when it was chosen.
    if (command.action === 'cut' && server.clock.now() >= commandDueAt({ command })) return;
    const status = await send(server, link, command.action);
    if (await transact(server, (tx) => recordStatus(tx, path, command, status))) await send(server, link, 'restore');
}

/** A cut goes once. A restore goes again, with a later report, until Traccar has taken it. */
function isDue(command, { handedRev, handedAt, taken }, now) {
    if (command.rev !== handedRev) return true;
    return command.action === 'restore' && !taken && now - handedAt >= COMMAND_LIFE_MS;
}

/** Notes in `tx` what is to be sent, and sends it once that is committed. */
export async function carryCommands(tx, device) {
    const { traccar, vehicle, requests } = device;
    if (!traccar?.host) return;
    const command = deliverableCommand(vehicle, tx.now);
    const sendsCommand = command && isDue(command, traccar, tx.now);
    const asksReport = vehicle.engine.command?.status === 'checking' && requests.report.rev !== traccar.askedRev;
    if (!sendsCommand && !asksReport) return;

    const { traccar: link } = await tx.get(deviceVaultPath(device));
    if (asksReport) {
        note(tx, device, { askedRev: requests.report.rev });
        if (link.reportsOnDemand) tx.afterCommit(() => send(tx.server, link, 'report'));
        return;
    }
    const added = command.rev === traccar.handedRev ? [] : [command.action];
    const unanswered = [...traccar.unanswered, ...added].slice(-MAX_UNANSWERED);
    note(tx, device, { handedRev: command.rev, handedAt: tx.now, taken: false, unanswered });
    tx.afterCommit(() => deliver(tx.server, devicePath(device), link, command));
}
