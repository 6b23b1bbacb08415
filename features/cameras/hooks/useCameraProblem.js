import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { selectOffline } from '../../../services/connection.js';
import { logError } from '../../../services/log.js';
import { Problem, problemWords } from '../../../utils/problemWords.js';

const OUT_OF_REACH = ['cameraUnreachable', 'brokenDownload', 'noAnswer'];

/**
 * Gives the function that takes in a failed call to `camera` and gives its words. Calls are tried even when the phone
 * is offline, since a camera on the same Wi-Fi may still answer.
 */
export function useCameraProblem(camera) {
    const store = useStore();
    return useCallback(
        (error) => {
            logError(error, 'a call to a camera');
            if (!OUT_OF_REACH.includes(error.reason)) return problemWords(error);
            camera.reconnect();
            return problemWords(selectOffline(store.getState()) ? new Problem('offline') : error);
        },
        [camera, store],
    );
}
