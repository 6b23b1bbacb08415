import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useCameraProblem } from './useCameraProblem.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { showToast } from '../../../services/toast.js';
import { saveClip, saveSnapshot } from '../services/saving.js';

const SAVED_SHOWN_MS = 3 * SECOND_MS;

/**
 * Saves from `feed`, a `{ device, camera, view }`, to Media. `saved` is true for a moment after a save, and `problem`
 * holds the last failure, or one given to `fail`. A save outlives the screen, and then reports by toast.
 */
export function useSaving(feed) {
    const dispatch = useDispatch();
    const explain = useCameraProblem(feed.camera);
    const [busy, setBusy] = useState({});
    const [saved, setSaved] = useState(false);
    const [problem, setProblem] = useState(null);
    const shown = useRef(false);

    useEffect(() => {
        shown.current = true;
        return () => void (shown.current = false);
    }, []);
    useEffect(() => {
        if (!saved) return;
        const timer = setTimeout(() => setSaved(false), SAVED_SHOWN_MS);
        return () => clearTimeout(timer);
    }, [saved]);

    function fail(title, error, onRetry) {
        const text = explain(error);
        if (shown.current) setProblem({ title, text, reason: error.reason, onRetry });
        else showToast(`${title}. ${text}`, 'caution');
    }

    async function save(what, work) {
        setProblem(null);
        setBusy((current) => ({ ...current, [what]: true }));
        try {
            await dispatch(work);
            setSaved(true);
            showToast(`${what} saved to Media`);
        } catch (error) {
            fail(`${what} not saved`, error, () => save(what, work));
        }
        setBusy((current) => ({ ...current, [what]: false }));
    }

    return {
        savingSnapshot: busy.Snapshot,
        savingClip: busy.Clip,
        saved,
        problem,
        fail,
        clearProblem: () => setProblem(null),
        snapshot: () => save('Snapshot', saveSnapshot(feed)),
        clip: (span) => save('Clip', saveClip(feed, span)),
    };
}
