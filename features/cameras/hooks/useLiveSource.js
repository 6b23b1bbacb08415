import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Asks the camera for its live `view` at each `attempt`, and gives `{ source, playlist }` or `{ problem }` once it has
 * answered. `onEvent` hears of a failure, and of a token to "renew".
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
            ({ renewInMs, ...found }) => {
                if (!wanted) return;
                setAnswer({ ...found, attempt });
                if (renewInMs) renewal = setTimeout(renew, renewInMs);
            },
            (problem) => {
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
