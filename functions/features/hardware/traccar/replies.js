import { wasTaken } from './handover.js';
import { readText } from '../values.js';

// SinoTrack's S20 does not say which action it answers.
const REPLIES = [
    ['result', /^DYD=Success/i, { action: 'cut', ok: true }],
    ['result', /^DYD=(Unvalued Fix|Speed Limit|Fail)/i, { action: 'cut', ok: false }],
    ['result', /^HFYD=Success/i, { action: 'restore', ok: true }],
    ['result', /^HFYD=Fail/i, { action: 'restore', ok: false }],
    ['result', /^S20,DONE/i, { ok: true }],
    ['result', /^S20,ERROR/i, { ok: false }],
    ['event', /^jt$/, { action: 'cut', ok: true }],
    ['event', /^kt$/, { action: 'restore', ok: true }],
];

/** `{ action, ok }` for a reply to an engine command. Wording that we do not know is no reply. */
export function readReply(attributes) {
    const says = ([name, pattern]) => pattern.test(readText(attributes[name]).replaceAll('\0', ''));
    return REPLIES.find(says)?.[2];
}

/**
 * Turns a `reply` that Traccar heard `at` some time, or else the relay's being `blocked`, into `acks` and `engineCut`.
 * Replies carry no id, so one that names no action answers the oldest command that is still unanswered.
 */
export function matchReply({ traccar, vehicle }, reply, at, blocked) {
    const { command, cut } = vehicle.engine;
    const blockedAt = blocked === undefined ? traccar.blockedAt : (at ?? 0);
    const wasHanded = command?.rev && command.rev === traccar.handedRev;
    const acksOf = (action, ok) =>
        wasHanded && action === command.action ? [{ item: 'engine', rev: command.rev, ok }] : [];

    // Traccar repeats a post that it thinks was lost, and an old reply must not answer a new command.
    if (!reply || !(at > traccar.repliedAt)) {
        // A relay that has not moved says nothing of a command that may never have left Traccar.
        const answers = blocked !== undefined && (blocked !== cut || wasTaken(traccar.status));
        const acks = answers ? acksOf(blocked ? 'cut' : 'restore', true) : [];
        return { traccar: { ...traccar, blockedAt }, acks, engineCut: blocked };
    }
    const [oldest, ...later] = traccar.unanswered;
    const acks = acksOf(reply.action ?? oldest, reply.ok);
    return {
        traccar: { ...traccar, unanswered: acks.length > 0 ? [] : later, repliedAt: at, blockedAt },
        acks,
        engineCut: reply.ok && reply.action && at >= blockedAt ? reply.action === 'cut' : blocked,
    };
}
