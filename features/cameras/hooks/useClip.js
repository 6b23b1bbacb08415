import { useEffect, useState } from 'react';

import { useCameraProblem } from './useCameraProblem.js';
import { openClip } from '../services/playing.js';

/** Fetches a recording once `play` is called. `clip` is null before, then `{}`, and then `{ uri }` or `{ problem }`. */
export function useClip({ camera, view }, { from, to }) {
    const explain = useCameraProblem(camera);
    const [tries, setTries] = useState(0);
    const [clip, setClip] = useState(null);

    useEffect(() => {
        if (tries === 0) return;
        const leaving = new AbortController();
        openClip({ camera, view }, { from, to }, leaving.signal).then(
            (uri) => leaving.signal.aborted || setClip({ uri }),
            (error) => leaving.signal.aborted || setClip({ problem: explain(error) }),
        );
        return () => leaving.abort();
    }, [camera, view, from, to, tries, explain]);

    function play() {
        setClip({});
        setTries(tries + 1);
    }

    return { clip, play };
}
