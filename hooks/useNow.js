import { useEffect, useState } from 'react';

/** The time, renewed every `everyMs`, so that an age on screen keeps growing while nothing arrives. */
export function useNow(everyMs = 30000) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), everyMs);
        return () => clearInterval(timer);
    }, [everyMs]);
    return now;
}
