import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useCameraProblem } from './useCameraProblem.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { selectSaves } from '../savesSlice.js';
import { saveToMedia } from '../services/saving.js';

const SAVED_SHOWN_MS = 3 * SECOND_MS;

/**
 * Saves a `{ from, to }` of `feed`, which is a `{ device, camera, view }`, to Media. A save outlives the screen.
 * `underway` lists this view's saves that are being fetched, and `saved` is true for a moment after one.
 */
export function useSaving(feed) {
    const dispatch = useDispatch();
    const explain = useCameraProblem(feed.camera);
    const [saved, setSaved] = useState(false);
    const place = { deviceId: feed.device.id, view: feed.view };
    const underway = useSelector(selectSaves).filter(
        ({ deviceId, view, status }) => status === 'saving' && deviceId === place.deviceId && view === place.view,
    );

    useEffect(() => {
        if (!saved) return;
        const timer = setTimeout(() => setSaved(false), SAVED_SHOWN_MS);
        return () => clearTimeout(timer);
    }, [saved]);

    const save = async ({ from, to, problem }) =>
        setSaved(await dispatch(saveToMedia(feed, { ...place, from, to, problem }, explain)));
    return { underway, saved, save };
}
