import { REPORT_EVERY_MS } from '../../../functions/shared/sos.js';
import { reportAnswered, reportFailed, selectQueuedSessions, selectSession, sosRefused } from '../slice.js';
import { hasPassed } from '../utils/clock.js';

// Ticks come about a second apart, and without this a report would slip to the one after it is due.
const SLACK_MS = 500;

/** No position is stored after the end, so none is dated after it, even by a clock that a flat battery has reset. */
const endOf = ({ endedAt, fixes }) => endedAt && Math.max(endedAt, ...fixes.map((fix) => fix.at));

/** Tells the server of each session every 10 s, until it has heard the end. No session waits for another. */
export function createReporter({ store, call, clock, locator }) {
    const latestTries = new Map();
    const sessions = () => selectQueuedSessions(store.getState());

    async function send(session) {
        const { id, shareToken, senderKey, status, startedAt, clockSetMs, seal, opened, fixes } = session;
        const attempt = { status, at: clock.now(), outcome: 'waiting' };
        latestTries.set(id, attempt);
        const batteryPct = status === 'active' ? locator.batteryPct() : null;
        const told = { id, shareToken, senderKey, status, startedAt, clockSetMs, seal, opened, fixes };
        const report = { ...told, endedAt: endOf(session), batteryPct, sentAt: attempt.at };
        try {
            const answer = await call('sos.report', report);
            attempt.outcome = 'answered';
            // The answer that raises an SOS is written before its texts go, so a second report asks how they went.
            attempt.followUp = status === 'active' && !opened;
            store.dispatch(reportAnswered({ report, answer, at: clock.now() }));
        } catch (error) {
            attempt.outcome = 'failed';
            if (error.reason === 'noContacts') store.dispatch(sosRefused(id));
            else if (latestTries.get(id) === attempt) store.dispatch(reportFailed(id));
        }
    }

    function isDue(session, last) {
        if (session.status === 'countdown') return session.handedOver && !last;
        if (last?.status !== session.status || last.followUp) return true;
        if (session.status === 'active' && last.outcome === 'answered' && locator.hasNews(session)) return true;
        return hasPassed(REPORT_EVERY_MS - SLACK_MS, last.at, clock.now());
    }

    function advance(session) {
        const last = latestTries.get(session.id);
        if (!isDue(session, last)) return;
        // A slow request is left to finish beside the next one, but until one does the screen must say "Unsent".
        if (last?.outcome === 'waiting' && last.status === session.status) store.dispatch(reportFailed(session.id));
        if (session.status !== 'active') return send(session);
        locator.takeFix();
        return send(selectSession(store.getState()));
    }

    return {
        tick: () => sessions().forEach(advance),

        hurry() {
            for (const [id, { outcome }] of latestTries) if (outcome === 'failed') latestTries.delete(id);
        },

        isUpToDate: () => sessions().every(({ id, opened }) => opened && latestTries.get(id)?.outcome === 'answered'),
    };
}
