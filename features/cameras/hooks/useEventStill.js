import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { STILL_KEPT_MS } from '../../../functions/shared/retention.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { timeNow } from '../../../services/clock.js';
import { selectOffline } from '../../../services/connection.js';
import { logError } from '../../../services/log.js';
import { problemWords } from '../../../utils/problemWords.js';
import { accessTo, distrustAccess } from '../services/access.js';

// An event never waits for its picture, which on a slow link may follow much later.
const RETRY_WAITS_MS = [0.5, 1, 2, 4, 8].map((seconds) => seconds * SECOND_MS);

const EXPIRED = 'The picture was deleted after 7 days.';
const NOT_SET_UP = 'Pictures are not set up on this server.';
const NOT_SENT = 'The camera has not sent its picture.';

/**
 * The picture of a camera's event. It gives the props of an `image` to draw, whether that `isShown` yet, and once there
 * is no hope of it, the `problem` in words and perhaps a way to `retry`.
 */
export function useEventStill(deviceId, { stillId, at }) {
    const offline = useSelector(selectOffline);
    const [isExpired] = useState(() => timeNow() - at > STILL_KEPT_MS);
    const [tries, setTries] = useState({ failures: 0 });
    const [found, setFound] = useState({});
    const { uri, isShown = false, problem } = found;
    const isWanted = !isExpired && !offline && !isShown;

    useEffect(() => {
        if (!isWanted) return;
        let current = true;
        const settle = (fields) => current && setFound(fields);
        function find() {
            accessTo(deviceId).then(
                ({ watchBase, noRelay }) =>
                    settle(
                        noRelay?.reason === 'relayNotSetUp'
                            ? { problem: NOT_SET_UP }
                            : { uri: `${watchBase}/stills/${stillId}.jpg` },
                    ),
                (error) => {
                    logError(error, 'finding an event’s picture');
                    settle({ problem: problemWords(error) });
                },
            );
        }
        const timer = setTimeout(find, RETRY_WAITS_MS[tries.failures - 1] ?? 0);
        return () => {
            current = false;
            clearTimeout(timer);
        };
    }, [deviceId, stillId, tries, isWanted]);

    function onError() {
        if (tries.failures === RETRY_WAITS_MS.length) return setFound({ problem: NOT_SENT });
        // An image does not say why it failed, and the cause may be a token that has been voided.
        if (tries.failures === 1) distrustAccess(deviceId);
        setFound({});
        setTries({ failures: tries.failures + 1 });
    }

    function retry() {
        setFound({});
        setTries({ failures: 0 });
    }

    if (isExpired) return { problem: EXPIRED };
    if (offline && !isShown) return { problem: 'The picture will load when this phone is back online.' };
    const onLoad = () => setFound({ uri, isShown: true });
    // It is cached in memory only, so no copy outlasts its seven days or its camera's removal.
    const image = uri && { source: { uri, cacheKey: stillId }, cachePolicy: 'memory', onLoad, onError };
    return { image, isShown, problem, retry: problem === NOT_SET_UP ? undefined : retry };
}
