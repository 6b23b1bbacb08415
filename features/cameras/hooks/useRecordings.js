import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useCameraProblem } from './useCameraProblem.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { selectOffline } from '../../../services/connection.js';

/** One day's `recordings`, newest first, or the `problem`; neither while the camera is being asked. */
export function useRecordings({ camera, view }, day) {
    const explain = useCameraProblem(camera);
    const offline = useSelector(selectOffline);
    const [tries, setTries] = useState(0);
    const [answer, setAnswer] = useState({});
    const question = `${view}:${day}:${tries}`;

    useEffect(() => {
        let wanted = true;
        const settle = (fields) => wanted && setAnswer(({ oldestAt }) => ({ question, oldestAt, ...fields }));
        camera.recordings(view, { from: day, to: day + DAY_MS }).then(
            ({ oldestAt, recordings }) => settle({ oldestAt, recordings: recordings.sort((a, b) => b.from - a.from) }),
            (error) => settle({ problem: explain(error) }),
        );
        return () => void (wanted = false);
    }, [camera, view, day, question, explain]);

    const retry = () => setTries(tries + 1);
    const [wasOffline, setWasOffline] = useState(offline);
    if (offline !== wasOffline) {
        setWasOffline(offline);
        if (!offline && answer.problem) retry();
    }

    return { ...(answer.question === question ? answer : { oldestAt: answer.oldestAt }), retry };
}
