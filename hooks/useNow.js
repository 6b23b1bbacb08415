import { useEffect, useState } from 'react';

import { onReturnToApp } from '../services/appState.js';

/** The time, renewed every `everyMs`, so that an age on screen keeps growing while nothing arrives. */
export function useNow(everyMs = 30000) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const renew = () => setNow(Date.now());
        const timer = setInterval(renew, everyMs);
        // Timers stop while the app is hidden.
        const stopWatching = onReturnToApp(renew);
        return () => {
            clearInterval(timer);
            stopWatching();
        };
    }, [everyMs]);
    return now;
}
