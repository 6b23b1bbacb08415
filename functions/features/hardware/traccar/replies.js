import { wasTaken } from './sendingRules.js';
import { tidy } from '../../../shared/fields.js';
import { readText } from '../values.js';

const QUOTED_CHARS = 120;

const [CUT, NOT_CUT] = [true, false].map((ok) => ({ action: 'cut', ok }));
const [RESTORED, NOT_RESTORED] = [true, false].map((ok) => ({ action: 'restore', ok }));

const RESULTS = [
    [/^(DYD ?=|Cut[ -]off (the )?fuel supply ?:) ?Success/i, CUT],
    [/^(DYD ?=|Cut[ -]off (the )?fuel supply ?:) ?(Unvalued Fix|Speed Limit|Fail)/i, NOT_CUT],
    [/^(HFYD ?=|Restore (the )?fuel supply ?:) ?Success/i, RESTORED],
    [/^(HFYD ?=|Restore (the )?fuel supply ?:) ?Fail/i, NOT_RESTORED],
    [/^Already in the state of fuel supply cut[ -]?off/i, CUT],
    [/^Already in the state of fuel supply to resume/i, RESTORED],
    // SinoTrack does not say which action it answers.
    [/^S20, ?(DONE|OK)\b/i, { ok: true }],
    [/^S20, ?ERROR/i, { ok: false }],
];

const COBAN_EVENTS = new Map(Object.entries({ jt: CUT, kt: RESTORED }));

/** `{ action, ok }` for a reply to an engine command, `{ text }` for one in words that we do not know, or nothing. */
export function readReply({ result, event }) {
    const text = tidy(readText(result).slice(0, QUOTED_CHARS).toWellFormed());
    const known = RESULTS.find(([pattern]) => pattern.test(text))?.[1] ?? COBAN_EVENTS.get(readText(event));
    return known ?? (text ? { text } : undefined);
}

/**
 * Turns a `reply` that Traccar heard `at` some time, or the relay's being `blocked`, into `acks` and `engineCut`.
 * Replies carry no id, so one that names no action answers the oldest command that is still unanswered.
 */
export function matchReply({ traccar, vehicle: { engine, adapterNotes } }, { reply, blocked }, at) {
    const { command } = engine;
    const blockedAt = (blocked === undefined ? adapterNotes.blockedAt : at) ?? 0;
    const wasHanded = command?.rev && command.rev === traccar.handedRev;
    const acksOf = (action, answer) =>
        wasHanded && action === command.action ? [{ item: 'engine', rev: command.rev, ...answer }] : [];

    // A relay that has not moved says nothing of a command that may never have left Traccar.
    const relayAnswers = blocked !== undefined && (blocked !== engine.cut || wasTaken(traccar.status));
    const relayAcks = relayAnswers ? acksOf(blocked ? 'cut' : 'restore', { ok: true }) : [];
    // Traccar repeats a post that it thinks was lost, and an old reply must not answer a new command.
    if (!reply || !(at > traccar.repliedAt)) return { traccar, acks: relayAcks, engineCut: blocked, blockedAt };

    const { unanswered } = traccar;
    const later = unanswered.slice(reply.action ? unanswered.indexOf(reply.action) + 1 : 1);
    if (reply.text) {
        const quoted = unanswered.length > 0 ? acksOf(command?.action, { reply: reply.text }) : [];
        const acks = relayAcks.length > 0 ? relayAcks : quoted;
        return { traccar: { ...traccar, unanswered: later, repliedAt: at }, acks, engineCut: blocked, blockedAt };
    }
    const acks = acksOf(reply.action ?? unanswered[0], { ok: reply.ok });
    return {
        traccar: { ...traccar, unanswered: acks.length > 0 ? [] : later, repliedAt: at },
        acks,
        engineCut: reply.ok && reply.action && at >= blockedAt ? reply.action === 'cut' : blocked,
        blockedAt,
    };
}
