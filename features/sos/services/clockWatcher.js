import { clockSet, selectQueuedSessions } from '../slice.js';
import { wasClockSet } from '../utils/clock.js';

const timesOf = ({ startedAt, endedAt, lastFix }) => [startedAt, endedAt ?? 0, lastFix?.at ?? 0];

/**
 * Re-dates the SOS when the phone's clock is set. A phone that has been flat often gets the right time from the same
 * network that then carries its first report.
 */
export function createClockWatcher({ store, clock, onSet }) {
    let last = null;

    return {
        tick() {
            const sessions = selectQueuedSessions(store.getState());
            const next = { at: clock.now(), onScreen: clock.isOnScreen() };
            // After a restart, the stored times are all that is known of the clock.
            const previous = last ?? { at: Math.min(next.at, Math.max(...sessions.flatMap(timesOf))), onScreen: false };
            last = sessions.length > 0 ? next : null;
            if (!last || !wasClockSet(previous, next, clock.knownPast())) return;

            const change = { from: previous.at, to: next.at, sessionIds: sessions.map(({ id }) => id) };
            store.dispatch(clockSet(change));
            onSet(change);
        },
    };
}
