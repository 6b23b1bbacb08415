import { useEffect, useState } from 'react';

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
