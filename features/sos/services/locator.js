import { FRESH_FIX_MS, REPORT_EVERY_MS, sosFixSchema } from '../../../functions/shared/sos.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { fixTaken, selectSession } from '../slice.js';
import { hasPassed, redate } from '../utils/clock.js';

const ignore = () => {};

/** Runs the location service from the tap to the end, and at no other time. Nothing ever waits for it. */
export function createLocator({ store, location, battery, clock, onFix }) {
    // Undefined until the first tick, which stops a service that outlived an earlier run of the app.
    let watch;

    function offer(current, reading, { live }) {
        const { data: fix } = sosFixSchema.safeParse(reading);
        if (current !== watch || !fix || (!live && current.newest)) return;
        // The first may come from the phone's cache. Later ones are new, though dated by the satellites' clock.
        const at = current.streaming ? clock.now() : Math.min(fix.at, clock.now());
        Object.assign(current, { newest: { ...fix, at }, untaken: true, streaming: live });
        onFix();
    }

    function start(current) {
        current.failed = false;
        location
            .start((reading) => offer(current, reading, { live: true }))
            // A Cancel may have come while the service was still starting.
            .then(() => watch || location.stop())
            .catch(() => (current.failed = true));
    }

    /** Android does not deliver to a service that was started with Location off, even once it is on. */
    async function restartOnChange(current) {
        const access = JSON.stringify(await location.access());
        const changed = current.access && current.access !== access;
        current.access = access;
        if (changed && current === watch) start(current);
    }

    function checkUp(current) {
        current.checkedAt = clock.now();
        if (current.failed) start(current);
        restartOnChange(current).catch(ignore);
        battery.percent().then((percent) => (current.batteryPct = percent), ignore);
    }

    function begin(sessionId) {
        const current = (watch = { sessionId, newest: null, batteryPct: null });
        start(current);
        checkUp(current);
        location.lastKnown().then((reading) => offer(current, reading, { live: false }), ignore);
    }

    function stop() {
        watch = null;
        location.stop().catch(ignore);
    }

    return {
        stop,
        batteryPct: () => watch?.batteryPct ?? null,

        tick() {
            const session = selectSession(store.getState());
            if (!session && watch !== null) stop();
            if (!session) return;
            if (session.id !== watch?.sessionId) begin(session.id);
            else if (hasPassed(REPORT_EVERY_MS, watch.checkedAt, clock.now())) checkUp(watch);
        },

        /** The first position, or the first in a long while, is worth a report of its own. */
        hasNews: ({ lastFix }) => Boolean(watch?.untaken) && watch.newest.at - (lastFix?.at ?? 0) > FRESH_FIX_MS,

        followClock(change) {
            // The position that has just woken the app is already dated by the new clock.
            if (!watch?.newest || !hasPassed(SECOND_MS, watch.newest.at, change.to)) return;
            watch.newest = { ...watch.newest, at: redate(watch.newest.at, change) };
        },

        /** Until this is called a position stays in memory, so a countdown stores and shares none. */
        takeFix() {
            if (!watch?.untaken) return;
            watch.untaken = false;
            store.dispatch(fixTaken(watch.newest));
        },
    };
}
