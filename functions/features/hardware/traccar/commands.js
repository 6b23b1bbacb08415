/** Carries engine commands through Traccar. `sendingRules.js` decides what is sent. */
import { callTraccar, COMMANDS } from './api.js';
import { needsRestoreBehindCut, nextToSend, wasTaken, weighStatus } from './sendingRules.js';
import { updateDevice, updatePart } from '../../../records/devices.js';
import { deviceVaultPath } from '../../../services/privatePaths.js';
import { newId } from '../../../services/secrets.js';
import { transact } from '../../../services/transact.js';
import { devicePath } from '../../../shared/paths.js';
import { emit } from '../../notifications/emit.js';
import { advance } from '../../vehicles/advance.js';
import { abandonCommand, commandDueAt, startCommand } from '../../vehicles/rules/engine.js';
import { loadTracker } from '../trackerReport.js';

const note = (tx, device, notes) => updatePart(tx, device, 'traccar', notes);

const send = (server, link, name) =>
    callTraccar(server, link, 'commands/send', { deviceId: link.deviceId, ...COMMANDS[name] });

/** Runs `change(tx, stored)` on the device as it now stands, and gives false if it has been removed. */
const revisit = (server, device, change) =>
    transact(server, async (tx) => {
        const stored = await tx.get(devicePath(device));
        if (stored) await change(tx, stored);
        return Boolean(stored);
    });

async function recordAnswer(tx, device, command, answer) {
    const tracker = await loadTracker(tx, device);
    const { notes, queuesCuts, failure } = weighStatus(tracker, command, answer, tx.now);
    if (queuesCuts) updateDevice(tx, device, { capabilities: [] });
    const changes = failure ? { engine: abandonCommand(tracker.vehicle.engine, failure) } : {};
    await advance(tx, note(tx, device, notes), { changes });
}

const SENDERS = {
    async command(server, link, device) {
        const { command } = device.vehicle.engine;
        const isCut = command.action === 'cut';
        // A slow commit can outlast a cut that was in time when it was chosen.
        if (isCut && server.clock.now() >= commandDueAt({ command })) return;
        const answer = await send(server, link, command.action);
        const kept = await revisit(server, device, (tx, stored) => recordAnswer(tx, stored, command, answer));
        // The owner of a removed tracker has no way left to restore it.
        if (isCut && !kept) await send(server, link, 'restore');
    },

    async owedRestore(server, link, device) {
        if (!wasTaken((await send(server, link, 'restore')).status)) return;
        await revisit(server, device, (tx, stored) => note(tx, stored, { restoreOwedAt: null }));
    },

    report: async (server, link) => link.reportsOnDemand && send(server, link, 'report'),
};

async function restoreBehindCut(tx, device, vehicle) {
    const engine = startCommand(vehicle, { id: newId(), action: 'restore', isAutomatic: true }, tx.now);
    await advance(tx, device, { changes: { engine } });
    await emit(tx, device, 'engineCutCalledOff');
}

/** Notes in `tx` what is to be sent, and sends it once that is committed. */
export async function carryCommands(tx, device, vehicle) {
    if (!device.traccar?.host) return;
    if (needsRestoreBehindCut({ ...device, vehicle })) return restoreBehindCut(tx, device, vehicle);
    const next = nextToSend({ ...device, vehicle }, tx.now);
    if (!next) return;
    const { traccar: link } = await tx.get(deviceVaultPath(device));
    note(tx, device, next.notes);
    tx.afterCommit(() => SENDERS[next.sends](tx.server, link, device));
}
