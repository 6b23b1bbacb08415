import { setUpRadioOf } from '../../../functions/shared/devices.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { logIfBug } from '../../../services/log.js';
import { platform } from '../../../services/platform.js';
import { Problem } from '../../../utils/problemWords.js';
import { withReading } from '../utils/signal.js';

const SCAN_LIMIT_MS = 12 * SECOND_MS;
// A lock advertises many times a second.
const REDRAW_MS = 400;

/** Tells `onChange` of `{ locks, scanning, error }` until the time limit. Gives the function that stops it sooner. */
export function scanForLocks(onChange) {
    let locks = [];
    let stopped = false;
    let redraw, limit, stopRadio;

    function stop() {
        if (stopped) return;
        stopped = true;
        clearInterval(redraw);
        clearTimeout(limit);
        stopRadio?.();
    }

    function finish(error) {
        logIfBug(error, 'scanning for locks');
        if (!stopped) onChange({ locks, scanning: false, error });
        stop();
    }

    function hear(reading) {
        if (reading.name.startsWith(setUpRadioOf('lock').name)) locks = withReading(locks, reading);
    }

    function start() {
        if (stopped) return;
        redraw = setInterval(() => onChange({ locks, scanning: true }), REDRAW_MS);
        limit = setTimeout(() => finish(locks.length > 0 ? null : new Problem('nothingFound')), SCAN_LIMIT_MS);
        stopRadio = platform.bluetooth.scan(hear, finish);
    }

    platform.bluetooth.prepare().then(start, finish);
    return stop;
}
