import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_CLIP_MS } from '../../../functions/shared/cameras.js';

/** Marks a span of the camera's own recording. Stopping, reaching the limit or leaving hands it to `onSpan`. */
export function useTake(camera, { onSpan, onError }) {
    const [take, setTake] = useState(null);
    // The clip must hold what was on screen at the tap.
    const leadInMs = camera.lagMs;
    const finish = useEffectEvent(onSpan);

    useEffect(() => {
        if (!take) return;
        const limit = setTimeout(() => setTake(null), MAX_CLIP_MS - leadInMs);
        return () => {
            clearTimeout(limit);
            const spanMs = leadInMs + Math.max(0, Date.now() - take.startedAt);
            finish({ from: take.from, to: take.from + Math.min(MAX_CLIP_MS, spanMs) });
        };
    }, [take, leadInMs]);

    function start(cameraTime) {
        const begun = { from: cameraTime - leadInMs, startedAt: Date.now() };
        setTake((current) => current ?? begun);
    }

    return {
        startedAt: take?.startedAt,
        toggle: () => (take ? setTake(null) : camera.recordingNow().then(start, onError)),
    };
}
