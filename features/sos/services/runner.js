import { createClockWatcher } from './clockWatcher.js';
import { createEvidenceUploader } from './evidenceUploader.js';
import { createLocator } from './locator.js';
import { createReporter } from './reporter.js';
import { COUNTDOWN_MS } from '../../../functions/shared/sos.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { selectWaiting } from '../evidenceSlice.js';
import { countdownFinished, selectQueuedSessions, selectSession } from '../slice.js';
import { hasPassed } from '../utils/clock.js';

const TICK_MS = SECOND_MS;

/**
 * Carries out whatever the stored SOS calls for, with no screen. All of it happens in `tick`, by comparing times, and a
 * timer, a position or a change of state may each set that off: a hidden app's timers can stop.
 */
export function startSosRunner({ store, call, clock, location, battery, files, mediaStore, timers = globalThis }) {
    const locator = createLocator({ store, location, battery, clock, onFix: tick });
    const clockWatcher = createClockWatcher({ store, clock, onSet: locator.followClock });
    const reporter = createReporter({ store, call, clock, locator });
    const uploader = createEvidenceUploader({ store, call, clock, files, mediaStore, mayUpload: reporter.isUpToDate });
    let timer;
    let paused = false;

    function wakeLater() {
        const state = store.getState();
        const session = selectSession(state);
        timers.clearTimeout(timer);
        if (selectQueuedSessions(state).length + selectWaiting(state).length === 0) return;
        const untilStartMs = session?.status === 'countdown' ? session.startedAt - clock.now() : Infinity;
        timer = timers.setTimeout(tick, Math.min(TICK_MS, untilStartMs));
    }

    function tick() {
        if (paused) return;
        // Its own dispatches would otherwise set it off again halfway through.
        paused = true;
        try {
            clockWatcher.tick();
            const session = selectSession(store.getState());
            const now = clock.now();
            if (session?.status === 'countdown' && hasPassed(COUNTDOWN_MS, session.startedAt - COUNTDOWN_MS, now)) {
                store.dispatch(countdownFinished(now));
            }
            locator.tick();
            reporter.tick();
            uploader.tick();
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
            locator.stop();
        },
    };
}
