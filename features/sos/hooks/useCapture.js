import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

import { newId } from '../../../services/ids.js';
import { platform } from '../../../services/platform.js';
import { joinQueue } from '../services/evidenceQueue.js';
import { captureLimited, captureSet, selectSession } from '../slice.js';

/** Null unless the owner has switched `type` on. `keep` queues a capture. `fail` warns, and switches it off. */
export function useCapture(type) {
    const store = useStore();
    const sessionId = useSelector((state) => selectSession(state)?.capture[type] && selectSession(state).id);
    return useMemo(() => {
        if (!sessionId) return null;
        return {
            keep: (item) => joinQueue({ store, files: platform.files }, { ...item, id: newId(), sessionId, type }),
            warn: (problem) => store.dispatch(captureLimited({ type, problem })),
            fail: (problem) => store.dispatch(captureSet({ type, on: false, problem })),
        };
    }, [store, sessionId, type]);
}
