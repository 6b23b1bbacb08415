/**
 * Decides what goes to Traccar and when. `vehicles/rules/engine.js` allows it first. Its notes are in the device's
 * `traccar` field:
 *
 * - `handedRev`, `handedAt`, `status` and `writes`: the last command that was handed over, when, what Traccar said, and
 *   how many times Traccar has written it to the tracker.
 * - `unanswered`: the actions that the tracker has yet to reply to, oldest first. `repliedAt` is its last reply.
 * - `restoreOwedAt`: when to send a restore behind a cut that may have overtaken the owner's own, or been queued.
 * - `askedRev`: the last request for a report that was passed on.
 */
import { COMMAND_LIFE_MS, CUT_LIMIT_KMH } from '../../../shared/engine.js';
import { HOUR_MS } from '../../../shared/time.js';
import { deliverableCommand, hasUnansweredCut } from '../../vehicles/rules/engine.js';

const WRITTEN = 200;
const QUEUED = 202;
const FAILED = 400;
const MAX_WRITES = 3;
const MAX_UNANSWERED = 5;
// A connection that has carried no reply for this long has been dropped, with whatever it held.
const LATEST_REPLY_MS = HOUR_MS;

// Traccar answers 400 whatever went wrong, and only its words tell the causes apart.
const CAUSES = { restricted: /Operation restricted/i, noAccess: /access denied/i, unsupported: /is not supported/i };

/** Why Traccar's answer shows that a command did not go. Any other answer, or none, proves nothing. */
function failureOf(action, { status, text }) {
    const cause = status >= FAILED && Object.keys(CAUSES).find((name) => CAUSES[name].test(text));
    if (cause) return cause;
    if (status === 401 || status === 403) return 'badToken';
    return action === 'cut' ? { [QUEUED]: 'queued', [FAILED]: 'notConnected' }[status] : undefined;
}

export const wasTaken = (status) => status === WRITTEN || status === QUEUED;

const awaiting = (unanswered, action) => [...unanswered, action].slice(-MAX_UNANSWERED);

/** A cut that Traccar has written to the tracker cannot be recalled, so a restore must follow it if the vehicle speeds up. */
export function needsRestoreBehindCut({ traccar, vehicle: { engine, position, listedFastAt } }) {
    const { action, reason } = engine.command ?? {};
    if (action !== 'cut' || reason === 'queued' || (engine.cut && !engine.inDoubt)) return false;
    // A relay that reads "not cut" does not prove that no cut is on its way to it.
    const mayYetCut = hasUnansweredCut(engine.command) || (engine.inDoubt && !engine.cut);
    const fastAt = Math.max(listedFastAt ?? 0, position?.speedKmh > CUT_LIMIT_KMH ? position.at : 0);
    const hasSpedUp = reason === 'spedUp' || reason === 'tooFast' || fastAt > traccar.handedAt;
    return mayYetCut && hasSpedUp;
}

function isRestoreDueAgain({ traccar: { handedAt, status, writes }, lastSeenAt }, now) {
    // The socket that it was written to may have been dead. A tracker that has reported since has a live one.
    if (status === WRITTEN) return writes < MAX_WRITES && lastSeenAt - handedAt >= COMMAND_LIFE_MS;
    return status !== QUEUED && now - handedAt >= COMMAND_LIFE_MS;
}

/** What to send now, if anything: "command", "owedRestore" or "report", with the `notes` that stop it going twice. */
export function nextToSend(device, now) {
    const { traccar, vehicle, requests } = device;
    const command = deliverableCommand(vehicle, now);
    const handing = { handedAt: now, status: null, restoreOwedAt: null };
    if (command && command.rev !== traccar.handedRev) {
        const unanswered = awaiting(now - traccar.handedAt < LATEST_REPLY_MS ? traccar.unanswered : [], command.action);
        return { sends: 'command', notes: { ...handing, handedRev: command.rev, writes: 0, unanswered } };
    }
    if (command?.action === 'restore' && isRestoreDueAgain(device, now)) return { sends: 'command', notes: handing };
    if (now >= (traccar.restoreOwedAt ?? Infinity)) {
        return { sends: 'owedRestore', notes: { restoreOwedAt: now + COMMAND_LIFE_MS } };
    }
    const asksReport = vehicle.engine.command?.status === 'checking' && requests.report.rev !== traccar.askedRev;
    return asksReport ? { sends: 'report', notes: { askedRev: requests.report.rev } } : null;
}

/** What Traccar's `answer` to a command means: `notes`, the latest command's `failure`, and whether it `queuesCuts`. */
export function weighStatus({ traccar, vehicle: { engine } }, { action, rev }, answer, now) {
    const { status } = answer;
    const failure = failureOf(action, answer);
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
