import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_CLIP_MS } from '../../../functions/shared/cameras.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

// The live picture runs about this far behind, and the clip must hold what was on screen at the tap.
const LEAD_IN_MS = 4 * SECOND_MS;

/** Marks a span of the camera's own recording. Stopping, reaching the limit or leaving hands it to `onSpan`. */
export function useRecorder(camera, { onSpan, onError }) {
    const [take, setTake] = useState(null);
    const finish = useEffectEvent(onSpan);

    useEffect(() => {
        if (!take) return;
        const limit = setTimeout(() => setTake(null), MAX_CLIP_MS - LEAD_IN_MS);
        return () => {
            clearTimeout(limit);
            const spanMs = LEAD_IN_MS + Math.max(0, Date.now() - take.startedAt);
            finish({ from: take.from, to: take.from + Math.min(MAX_CLIP_MS, spanMs) });
        };
    }, [take]);

    function start(cameraTime) {
        const begun = { from: cameraTime - LEAD_IN_MS, startedAt: Date.now() };
        setTake((current) => current ?? begun);
    }

    return { startedAt: take?.startedAt, toggle: () => (take ? setTake(null) : camera.now().then(start, onError)) };
}
