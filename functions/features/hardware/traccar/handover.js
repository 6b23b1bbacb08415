/** Decides what goes to Traccar and when, from a device's `traccar` field. `vehicles/rules/engine.js` allows it first. */
import { COMMAND_LIFE_MS } from '../../../shared/engine.js';
import { deliverableCommand } from '../../vehicles/rules/engine.js';

const WRITTEN = 200;
const QUEUED = 202;
const MAX_WRITES = 3;
const MAX_UNANSWERED = 5;

// Any other answer, or none, may have come after the tracker got the command, so it proves nothing.
const FAILURES = {
    cut: { [QUEUED]: 'queued', 400: 'notConnected', 401: 'badToken', 403: 'badToken' },
    restore: { 401: 'badToken', 403: 'badToken' },
};

export const wasTaken = (status) => status === WRITTEN || status === QUEUED;

const awaiting = (unanswered, action) => [...unanswered, action].slice(-MAX_UNANSWERED);

function isRestoreDueAgain({ traccar: { handedAt, status, writes }, lastSeenAt }, now) {
    // The socket that it was written to may have been dead. A tracker that has reported since has a live one.
    if (status === WRITTEN) return writes < MAX_WRITES && lastSeenAt - handedAt >= COMMAND_LIFE_MS;
    return status !== QUEUED && now - handedAt >= COMMAND_LIFE_MS;
}

/** What to send now, if anything: "command", "owedRestore" or "report", with the `notes` that stop it going twice. */
export function nextHandover(device, now) {
    const { traccar, vehicle, requests } = device;
    const command = deliverableCommand(vehicle, now);
    const handing = { handedAt: now, status: null, restoreOwedAt: null };
    if (command && command.rev !== traccar.handedRev) {
        const unanswered = awaiting(traccar.unanswered, command.action);
        return { sends: 'command', notes: { ...handing, handedRev: command.rev, writes: 0, unanswered } };
    }
    if (command?.action === 'restore' && isRestoreDueAgain(device, now)) return { sends: 'command', notes: handing };
    if (now >= (traccar.restoreOwedAt ?? Infinity)) {
        return { sends: 'owedRestore', notes: { restoreOwedAt: now + COMMAND_LIFE_MS } };
    }
    const asksReport = vehicle.engine.command?.status === 'checking' && requests.report.rev !== traccar.askedRev;
    return asksReport ? { sends: 'report', notes: { askedRev: requests.report.rev } } : null;
}

/** What Traccar's `status` for a command means: `notes`, the latest command's `failure`, and whether it `queuesCuts`. */
export function weighStatus({ traccar, vehicle: { engine } }, { action, rev }, status, now) {
    const failure = FAILURES[action][status];
    const isLatest = engine.command.rev === rev;
    const queuesCuts = failure === 'queued';
    const unanswered = isLatest && failure && !queuesCuts ? traccar.unanswered.slice(0, -1) : traccar.unanswered;
    const mayBeOvertaken = action === 'cut' && !failure && engine.command.action === 'restore';
    const notes = {
        ...(isLatest && { status, unanswered, writes: traccar.writes + Number(status === WRITTEN) }),
        ...((queuesCuts || mayBeOvertaken) && { restoreOwedAt: now, unanswered: awaiting(unanswered, 'restore') }),
    };
    return { notes, queuesCuts, failure: isLatest && failure };
}
