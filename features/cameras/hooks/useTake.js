import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { MAX_CLIP_MS } from '../../../functions/shared/cameras.js';
import { clamp } from '../../../functions/shared/clamp.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { phoneNow } from '../../../services/clock.js';
import { saveChanged } from '../savesSlice.js';

const MARK_EVERY_MS = 2 * SECOND_MS;

/**
 * Record. It marks a span of the camera's own recording, between the moments that were on screen by `shownAt()`.
 * Stopping, reaching the limit or leaving hands the span to `onSpan`. It is stored as it grows, in case the app is closed.
 */
export function useTake({ device, camera, view }, { shownAt, onSpan, onError }) {
    const dispatch = useDispatch();
    const [take, setTake] = useState(null);

    const spanOf = ({ from }, to) => ({ from, to: clamp(to, from + SECOND_MS, from + MAX_CLIP_MS) });
    const finish = useEffectEvent((begun) => onSpan(spanOf(begun, shownAt())));
    const mark = useEffectEvent((begun) => {
        // It reaches to the next mark, so that nothing which was on screen is lost.
        const span = spanOf(begun, shownAt() + MARK_EVERY_MS);
        dispatch(saveChanged({ deviceId: device.id, view, ...span, status: 'marking' }));
    });

    useEffect(() => {
        if (!take) return;
        mark(take);
        const marking = setInterval(() => mark(take), MARK_EVERY_MS);
        const limit = setTimeout(() => setTake(null), MAX_CLIP_MS);
        return () => {
            clearInterval(marking);
            clearTimeout(limit);
            finish(take);
        };
    }, [take]);

    function start() {
        const begun = { from: shownAt(), startedAt: phoneNow() };
        return camera.now().then(() => setTake((current) => current ?? begun), onError);
    }

    return { startedAt: take?.startedAt, toggle: () => (take ? setTake(null) : start()) };
}
