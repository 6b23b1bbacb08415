import { syncBuiltinESMExports } from 'node:module';
import timers from 'node:timers/promises';

const START = Date.UTC(2027, 0, 8, 9);
const TIMED_OUT = new DOMException('No answer in time.', 'TimeoutError');

/** Takes over the process's clock and timers. Time moves only in `runUntil`, from one timeout to the next. */
export function takeOverTime() {
    const latestFirst = [];
    let now = START;

    function after(delayMs, fire) {
        const timer = { at: now + Math.max(0, Math.ceil(delayMs)), fire, unref: () => timer };
        latestFirst.splice(latestFirst.findLastIndex(({ at }) => at > timer.at) + 1, 0, timer);
        return timer;
    }

    const sleep = (delayMs) => new Promise((wake) => after(delayMs, wake));

    function every(fire, gapMs) {
        const interval = { fire };
        const tick = () => interval.fire && after(gapMs, tick) && interval.fire();
        after(gapMs, tick);
        return interval;
    }

    function abortAfter(limitMs) {
        const limit = new AbortController();
        after(limitMs, () => limit.abort(TIMED_OUT));
        return limit.signal;
    }

    Date.now = () => now;
    performance.now = () => now - START;
    // Work takes no time here, so all the time that passes is idle.
    performance.eventLoopUtilization = () => ({ idle: now - START });
    AbortSignal.timeout = abortAfter;
    globalThis.setInterval = every;
    globalThis.setTimeout = (fire, delayMs = 0, ...values) => after(delayMs, () => fire(...values));
    globalThis.clearTimeout = globalThis.clearInterval = (timer) => timer && (timer.fire = null);
    timers.setTimeout = sleep;
    syncBuiltinESMExports();

    return {
        after,
        sleep,
        now: Date.now,
        elapsedMs: () => now - START,

        async runUntil(work) {
            let running = true;
            Promise.allSettled([work]).then(() => (running = false));
            await timers.setImmediate();
            while (running) {
                const { at, fire } = latestFirst.pop();
                if (!fire) continue;
                now = at;
                fire();
                // Lets every promise that this settled run on to its next wait.
                await timers.setImmediate();
            }
            return work;
        },
    };
}
