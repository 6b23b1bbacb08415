import { FRESH_FIX_MS, REPORT_EVERY_MS, sosFixSchema } from '../../../functions/shared/sos.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { logFailure, logIfBug } from '../../../services/log.js';
import { fixTaken, hasPassed, redate, selectSosSession } from '../slice.js';

const QUIET_STREAM_MS = 7 * SECOND_MS;
const ASK_EVERY_MS = 5 * SECOND_MS;
const ASK_LIMIT_MS = 40 * SECOND_MS;

// A phone with no permission or no signal refuses all the time. That is no fault, and the screen already warns of it.
function noPosition(error) {
    logIfBug(error, 'reading the location');
    return null;
}

/** Reads the phone's location from the tap to the end, and at no other time. Nothing else ever waits for it. */
export function createLocator({ store, location, battery, clock, onFix }) {
    // Undefined until the first tick, which stops any updates that outlived an earlier run of the app.
    let watch;

    /** `source` is "stream", "asked" or "lastKnown". */
    function offer(current, reading, source) {
        const { data: fix } = sosFixSchema.safeParse(reading);
        if (current !== watch || !fix) return;
        const isRepeat = source === 'asked' && fix.at === current.newestReadingAt;
        // A source's first position may come from the phone's cache, so it keeps its own date. Later ones are new, and
        // are dated here because their own date is by the satellites' clock.
        const mayBeCached = !current.sourcesHeard.has(source);
        const at = mayBeCached ? Math.min(fix.at, clock.now()) : clock.now();
        current.sourcesHeard.add(source);
        if (source === 'stream') current.streamedAt = clock.now();
        if (isRepeat || (mayBeCached && at < current.newest?.at)) return;
        Object.assign(current, { newest: { ...fix, at }, newestReadingAt: fix.at, untaken: true });
        onFix();
    }

    function startStream(current) {
        current.failed = false;
        location
            .start((reading) => offer(current, reading, 'stream'), { discreet: current.discreet })
            // A Cancel may have come while the updates were still starting.
            .then(() => watch || location.stop())
            .catch((error) => {
                logIfBug(error, 'starting location');
                current.failed = true;
            });
    }

    /** Android streams nothing with only "While using", or once the app has used up its quota of background jobs. */
    async function askIfStreamIsQuiet(current) {
        const now = clock.now();
        const waitMs = current.asking ? ASK_LIMIT_MS : ASK_EVERY_MS;
        if (!hasPassed(QUIET_STREAM_MS, current.streamedAt, now) || !hasPassed(waitMs, current.askedAt, now)) return;
        Object.assign(current, { asking: true, askedAt: now });
        const reading = await location.current().catch(noPosition);
        current.asking = false;
        offer(current, reading, 'asked');
    }

    /** Updates that were started with Android's Location switch off stay silent after it is switched on. */
    async function restartIfAccessChanged(current) {
        const access = JSON.stringify(await location.access());
        const changed = current.access && current.access !== access;
        current.access = access;
        if (changed && current === watch) startStream(current);
    }

    function checkUp(current) {
        current.checkedAt = clock.now();
        if (current.failed) startStream(current);
        restartIfAccessChanged(current).catch(logFailure('reading the location permission'));
        battery.percent().then((percent) => (current.batteryPct = percent), logFailure('reading the battery'));
    }

    async function begin({ id: sessionId, discreet }) {
        const current = { sessionId, discreet, sourcesHeard: new Set(), streamedAt: -Infinity, askedAt: -Infinity };
        watch = current;
        startStream(current);
        checkUp(current);
        const reading = await location.lastKnown().catch(noPosition);
        if (!current.newest) offer(current, reading, 'lastKnown');
    }

    function stop() {
        watch = null;
        location.stop().catch(logFailure('stopping location'));
    }

    return {
        stop,
        batteryPct: () => watch?.batteryPct ?? null,

        tick() {
            const session = selectSosSession(store.getState());
            if (!session && watch !== null) stop();
            if (!session) return;
            if (session.id !== watch?.sessionId) begin(session);
            else if (hasPassed(REPORT_EVERY_MS, watch.checkedAt, clock.now())) checkUp(watch);
            askIfStreamIsQuiet(watch);
        },

        /** The first position since the app started, or the first in a long while, is worth a report of its own. */
        hasNews: ({ lastFix }) =>
            Boolean(watch?.untaken) && (!watch.hasShared || watch.newest.at - lastFix?.at > FRESH_FIX_MS),

        followClock(change) {
            // The position that has just woken the app is already dated by the new clock.
            if (!watch?.newest || !hasPassed(SECOND_MS, watch.newest.at, change.to)) return;
            watch.newest = { ...watch.newest, at: redate(watch.newest.at, change) };
        },

        /** Until this is called a position stays in memory, so a countdown stores and shares none. */
        takeFix() {
            if (!watch?.untaken) return;
            Object.assign(watch, { untaken: false, hasShared: true });
            store.dispatch(fixTaken(watch.newest));
        },
    };
}
