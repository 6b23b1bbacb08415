import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '../../../services/log.js';

/**
 * Asks the camera for its live `view` at each `attempt`, and gives its answer or the `{ problem }`. `onEvent` hears of a
 * failure, and is told to "renew" for a new token, or when a relayed camera turns out to be in direct reach.
 */
export function useLiveSource({ camera, view }, attempt, onEvent) {
    const [answer, setAnswer] = useState({});
    const report = useEffectEvent(onEvent);

    useEffect(() => {
        let renewal;
        let wanted = true;
        // The old picture plays on until the new token is in hand.
        const renew = () => Promise.allSettled([camera.connect()]).then(() => wanted && report('renew'));
        camera.live(view).then(
            ({ renewInMs, direct, ...found }) => {
                if (!wanted) return;
                setAnswer({ ...found, attempt });
                if (renewInMs) renewal = setTimeout(renew, renewInMs);
                direct?.then((link) => link && wanted && report('renew'));
            },
            (problem) => {
                logError(problem, 'starting live video');
                if (!wanted) return;
                setAnswer({ problem, attempt });
                report(problem.reason === 'offline' ? 'cutOff' : 'error');
            },
        );
        return () => {
            wanted = false;
            clearTimeout(renewal);
        };
    }, [camera, view, attempt]);

    return answer.attempt === attempt ? answer : {};
}
