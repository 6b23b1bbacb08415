import { noteServerTime, phoneNow } from './clock.js';
import { logIfBug } from './log.js';
import { platform } from './platform.js';
import { CALL_LIMIT_MS, withTimeLimit } from '../functions/shared/timeLimit.js';

const awaitingAnswer = new Set();

async function askTime(signal) {
    const askedAt = phoneNow();
    // This function is kept warm, so a slow answer means a slow link.
    const response = await fetch(`${platform.backend.functionsUrl}/sos?time`, { signal });
    // A fault of the server's still shows that it can be reached. A Wi-Fi sign-in page is not JSON, and throws.
    const { time } = response.ok ? await response.json() : {};
    if (time) noteServerTime(time, askedAt);
}

/**
 * Asks the server for the time, which sets the app's clock. It needs no sign-in, and does not queue behind what the
 * listeners are downloading. Gives how long the answer took in milliseconds, or null if none came.
 */
export async function probe() {
    const abort = new AbortController();
    const startedMs = performance.now();
    try {
        await withTimeLimit(askTime(abort.signal), CALL_LIMIT_MS);
    } catch (error) {
        logIfBug(error, 'asking the server for the time');
        abort.abort();
        return null;
    }
    for (const resolve of awaitingAnswer) resolve(true);
    return performance.now() - startedMs;
}

/** Whether the server answers a new probe, or one that is already on its way, within `limitMs`. */
export function answersWithin(limitMs) {
    let settle;
    const answered = new Promise((resolve) => awaitingAnswer.add((settle = resolve)));
    probe().then((tripMs) => settle(tripMs !== null));
    return withTimeLimit(answered, limitMs)
        .catch(() => false)
        .finally(() => awaitingAnswer.delete(settle));
}
