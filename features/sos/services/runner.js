import { createEvidenceUploader } from './evidenceQueue.js';
import { createLocator } from './locator.js';
import { createClipRecorder, createPhotoRecorder } from './recorders.js';
import { COUNTDOWN_MS, REPORT_EVERY_MS } from '../../../functions/shared/sos.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { logError } from '../../../services/log.js';
import { selectRecording, selectWaiting } from '../evidenceSlice.js';
import {
    phoneClockChanged,
    countdownFinished,
    hasPassed,
    reportAnswered,
    reportFailed,
    selectLastEnded,
    selectQueuedSessions,
    selectSosSession,
    selectUnsentEnd,
    sosRefused,
    wasClockSet,
} from '../slice.js';

// Ticks come about a second apart, and without this a report would slip to the one after it is due.
const SLACK_MS = 500;

/** No position is stored after the end, so none is dated after it, even by a clock that a flat battery has reset. */
const endOf = ({ endedAt, fixes }) => endedAt && Math.max(endedAt, ...fixes.map((fix) => fix.at));

/** Tells the server of each session every 10 s, until it has heard the end. No session waits for another. */
function createReporter({ store, call, clock, locator }) {
    const latestTries = new Map();
    const sessions = () => selectQueuedSessions(store.getState());

    async function send(session) {
        const { id, shareToken, senderKey, status, startedAt, clockSetMs, seal, opened, discreet, fixes } = session;
        const attempt = { status, at: clock.now(), outcome: 'waiting' };
        latestTries.set(id, attempt);
        const batteryPct = status === 'active' ? locator.batteryPct() : null;
        const told = { id, shareToken, senderKey, status, startedAt, clockSetMs, seal, opened, discreet, fixes };
        const report = { ...told, endedAt: endOf(session), batteryPct, sentAt: attempt.at };
        try {
            const answer = await call('sos.report', report);
            attempt.outcome = 'answered';
            // The answer that raises an SOS is written before its texts go, so a second report asks how they went.
            attempt.followUp = status === 'active' && !opened;
            store.dispatch(reportAnswered({ report, answer, at: clock.now() }));
        } catch (error) {
            logError(error, 'sending an SOS report');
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
        return send(selectSosSession(store.getState()));
    }

    return {
        tick: () => sessions().forEach(advance),

        hurry() {
            for (const [id, { outcome }] of latestTries) if (outcome === 'failed') latestTries.delete(id);
        },

        isUpToDate: () => sessions().every(({ id, opened }) => opened && latestTries.get(id)?.outcome === 'answered'),
    };
}

const TICK_MS = SECOND_MS;
// A haptic tap lasts 60 ms at a quarter of the motor's strength, which nobody feels through a pocket.
const BUZZ_MS = 400;
// Staying awake drains the battery. After these spans, what is left goes when the app is next opened.
const AWAKE_FOR_AN_END_MS = DAY_MS;
const AWAKE_FOR_UPLOADS_MS = 30 * MINUTE_MS;

const timesOf = ({ startedAt, endedAt, lastFix }) => [startedAt, endedAt ?? 0, lastFix?.at ?? 0];

/**
 * Re-dates the SOS when the phone's clock is set. A phone that has been flat often gets the right time from the same
 * network that then carries its first report.
 */
function createClockWatcher({ store, clock, onSet }) {
    let last = null;
    return {
        tick() {
            const sessions = selectQueuedSessions(store.getState());
            const next = { at: clock.now(), onScreen: clock.isAppActive() };
            // After a restart, the stored times are all that is known of the clock.
            const previous = last ?? { at: Math.min(next.at, Math.max(...sessions.flatMap(timesOf))), onScreen: false };
            last = sessions.length > 0 ? next : null;
            if (!last || !wasClockSet(previous, next, clock.knownPast())) return;

            const change = { from: previous.at, to: next.at, sessionIds: sessions.map(({ id }) => id) };
            store.dispatch(phoneClockChanged(change));
            onSet(change);
        },
    };
}

/** Finishes the countdown. Until then it buzzes once a second, so that an SOS pressed in a pocket is noticed. */
function createCountdown({ store, clock, vibrate }) {
    let lastBuzz = null;
    return {
        tick() {
            const [session, now] = [selectSosSession(store.getState()), clock.now()];
            if (session?.status !== 'countdown') return;
            if (hasPassed(COUNTDOWN_MS, session.startedAt - COUNTDOWN_MS, now)) {
                store.dispatch(countdownFinished(now));
                return;
            }
            const buzz = `${session.id} ${Math.ceil((session.startedAt - now) / SECOND_MS)}`;
            if (buzz !== lastBuzz) vibrate(BUZZ_MS);
            lastBuzz = buzz;
        },
    };
}

/** Holds the foreground service from the tap until the server has heard the end and has the evidence. */
function createServiceHolder({ store, clock, mediaStore, foregroundService }) {
    // Undefined until the first tick, which releases a service that outlived an earlier run of the app.
    let held;

    function hasWorkLeft(state) {
        const endedWithin = (spanMs, ended) => Boolean(ended) && !hasPassed(spanMs, ended.endedAt, clock.now());
        const hasUploads = Boolean(mediaStore) && selectWaiting(state).length + selectRecording(state).length > 0;
        return (
            endedWithin(AWAKE_FOR_AN_END_MS, selectUnsentEnd(state)) ||
            (hasUploads && endedWithin(AWAKE_FOR_UPLOADS_MS, selectLastEnded(state)))
        );
    }

    function notificationNeeded(state) {
        const session = selectSosSession(state);
        if (session && !session.discreet) return 'usual';
        return session || hasWorkLeft(state) ? 'plain' : null;
    }

    return {
        tick() {
            const needed = notificationNeeded(store.getState());
            if (needed === held) return;
            held = needed;
            if (needed) foregroundService.hold({ plain: needed === 'plain' });
            else foregroundService.release();
        },
        stop: () => foregroundService.release(),
    };
}

/**
 * Carries out whatever the stored SOS calls for, and needs no screen. Each part does its work in `tick`, by comparing
 * times. A timer, a new position or a change of state may each cause a tick, so an SOS goes on even where Android has
 * refused the foreground service and stopped the timers.
 */
export function startSosRunner({ timers = globalThis, ...given }) {
    const { store, clock } = given;
    const locator = createLocator({ ...given, onFix: tick });
    const reporter = createReporter({ ...given, locator });
    const uploader = createEvidenceUploader({ ...given, mayUpload: reporter.isUpToDate });
    const parts = [
        createClockWatcher({ ...given, onSet: locator.followClock }),
        createServiceHolder(given),
        createCountdown(given),
        locator,
        reporter,
        createClipRecorder(given),
        createPhotoRecorder(given),
        uploader,
    ];
    let timer;
    let paused = false;

    function wakeLater() {
        const state = store.getState();
        const session = selectSosSession(state);
        timers.clearTimeout(timer);
        if (selectQueuedSessions(state).length + selectWaiting(state).length === 0) return;
        // In the countdown it wakes on each whole second before the start, which keeps the buzzes even.
        const untilStartMs = session?.status === 'countdown' ? session.startedAt - clock.now() : 0;
        timer = timers.setTimeout(tick, untilStartMs % TICK_MS || TICK_MS);
    }

    function tick() {
        if (paused) return;
        // The parts dispatch actions, which would otherwise start another tick in the middle of this one.
        paused = true;
        try {
            for (const part of parts) part.tick();
        } finally {
            paused = false;
            wakeLater();
        }
    }

    const unsubscribe = store.subscribe(tick);
    tick();

    return {
        tick,
        retryNow() {
            reporter.hurry();
            uploader.hurry();
            tick();
        },
        stop() {
            paused = true;
            unsubscribe();
            timers.clearTimeout(timer);
            for (const part of parts) part.stop?.();
        },
    };
}
