import { DAY_MS, MINUTE_MS } from '../../../shared/time.js';

export const SILENT_AFTER_MS = 2 * MINUTE_MS;
const LOST_AFTER_MS = 7 * DAY_MS;
// Patchy data makes many short silences, and a text for each would teach contacts to ignore them.
const BETWEEN_TEXTS_MS = 15 * MINUTE_MS;

/** What an active session's silence calls for now: `effect` is "tell", "lose" or null. `nextAt` is the next look. */
export function judgeSilence({ lastHeardAt, silenceToldAt = 0 }, now) {
    const lostAt = lastHeardAt + LOST_AFTER_MS;
    if (now >= lostAt) return { effect: 'lose', nextAt: null };
    if (silenceToldAt > lastHeardAt) return { effect: null, nextAt: lostAt };

    const tellAt = Math.max(lastHeardAt + SILENT_AFTER_MS, silenceToldAt + BETWEEN_TEXTS_MS);
    return now >= tellAt ? { effect: 'tell', nextAt: lostAt } : { effect: null, nextAt: tellAt };
}
