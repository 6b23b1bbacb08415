import { useEffect, useState } from 'react';

import { useCameraProblem } from './useCameraProblem.js';
import { useNetworkHop } from './useNetworkHop.js';
import { download } from '../../../services/download.js';
import { newId } from '../../../services/ids.js';
import { platform } from '../../../services/platform.js';

const FOLDER = 'playing';

/** The `uri` from which to play `span`. A clip that had to be downloaded is deleted when `signal` aborts. */
async function openClip({ camera, view }, span, signal) {
    const { source, streams, route } = await camera.clip(view, span);
    if (streams) return { uri: source.uri, route };

    const path = `${FOLDER}/${newId()}.mp4`;
    signal.addEventListener('abort', () => platform.files.remove(path));
    await download(path, source, signal);
    return { uri: await platform.files.uri(path) };
}

/** Removes a clip that was playing when the app was last closed. */
export const dropPlayedClips = () => platform.files.clearFolder(FOLDER);

/** Fetches a recording once `play` is called. `clip` is null before, then `{}`, and then `{ uri }` or `{ problem }`. */
export function useClip({ camera, view }, { from, to }, { playsAtOnce }) {
    const explain = useCameraProblem(camera);
    const [tries, setTries] = useState(playsAtOnce ? 1 : 0);
    const [clip, setClip] = useState(null);

    useEffect(() => {
        if (tries === 0) return;
        const leaving = new AbortController();
        openClip({ camera, view }, { from, to }, leaving.signal).then(
            (opened) => leaving.signal.aborted || setClip(opened),
            (error) => leaving.signal.aborted || setClip({ problem: explain(error) }),
        );
        return () => leaving.abort();
    }, [camera, view, from, to, tries, explain]);

    // Only a clip that streams has a route. One that was downloaded plays on.
    useNetworkHop(camera, clip?.route, () => clip?.route && setClip(null));

    function play() {
        setClip({});
        setTries(tries + 1);
    }

    return { clip, play };
}
