import { useEffect, useState } from 'react';

import { clamp } from '../functions/shared/clamp.js';
import { SECOND_MS } from '../functions/shared/time.js';
import { onReturnToApp } from '../services/appState.js';
import { timeNow, watchClock } from '../services/clock.js';

/**
 * The true time, whatever the phone's clock says. It is renewed every `everyMs`, so that an age on screen keeps growing
 * while nothing arrives. To count from a time that `phoneNow` gave, pass that function as the `clock`.
 */
export function useNow(everyMs = 30000, clock = timeNow) {
    const [now, setNow] = useState(clock);
    useEffect(() => {
        const renew = () => setNow(clock());
        const timer = setInterval(renew, everyMs);
        // Timers stop while the app is hidden.
        const stops = [onReturnToApp(renew), watchClock(renew), () => clearInterval(timer)];
        return () => stops.forEach((stop) => stop());
    }, [everyMs, clock]);
    return now;
}

/** The whole seconds until the server's time `dueAt`. A wrong clock on the phone cannot make it more than `mostMs`. */
export function useSecondsLeft(dueAt, mostMs) {
    return Math.ceil(clamp(dueAt - useNow(SECOND_MS), 0, mostMs) / SECOND_MS);
}
