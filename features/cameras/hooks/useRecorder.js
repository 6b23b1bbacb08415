import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { MAX_CLIP_MS } from '../../../functions/shared/cameras.js';
import { clamp } from '../../../functions/shared/clamp.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { phoneNow } from '../../../services/clock.js';
import { saveChanged } from '../savesSlice.js';

const MARK_EVERY_MS = 2 * SECOND_MS;

/**
 * The Record button. The phone records nothing itself: it notes the camera's time of the picture on screen, `shownAt()`,
 * at the start and at the end, and hands that span to `onSpan` to fetch. Reaching the limit or leaving also ends it. The
 * span is stored as it grows, in case the app is closed.
 */
export function useRecorder({ device, camera, view }, { shownAt, onSpan, onError }) {
    const dispatch = useDispatch();
    const [recording, setRecording] = useState(null);

    const spanOf = ({ from }, to) => ({ from, to: clamp(to, from + SECOND_MS, from + MAX_CLIP_MS) });
    const finish = useEffectEvent((begun) => onSpan(spanOf(begun, shownAt())));
    const mark = useEffectEvent((begun) => {
        // It reaches to the next mark, so that nothing which was on screen is lost.
        const span = spanOf(begun, shownAt() + MARK_EVERY_MS);
        dispatch(saveChanged({ deviceId: device.id, view, ...span, status: 'marking' }));
    });

    useEffect(() => {
        if (!recording) return;
        mark(recording);
        const marking = setInterval(() => mark(recording), MARK_EVERY_MS);
        const limit = setTimeout(() => setRecording(null), MAX_CLIP_MS);
        return () => {
            clearInterval(marking);
            clearTimeout(limit);
            finish(recording);
        };
    }, [recording]);

    function start() {
        const begun = { from: shownAt(), startedAt: phoneNow() };
        return camera.now().then(() => setRecording((current) => current ?? begun), onError);
    }

    return { startedAt: recording?.startedAt, toggle: () => (recording ? setRecording(null) : start()) };
}
