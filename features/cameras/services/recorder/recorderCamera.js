import { digest, getRandomValues } from 'expo-crypto';

import { createMediaMtx } from './mediaMtx.js';
import { createOnvif } from './onvif.js';
import { SECOND_MS } from '../../../../functions/shared/time.js';
import { platform } from '../../../../services/platform.js';
import { Problem } from '../../../../utils/problemWords.js';

export const onvifAt = (url, getLogin) => createOnvif(url, getLogin, { digest, getRandomValues });

/** The camera interface (see `camera.js`) for an IP camera: video from its MediaMTX recorder, the rest by ONVIF. */
export function recorderCamera(recorder, getLogins) {
    const mediaMtx = createMediaMtx(recorder, async () => (await getLogins())?.recorder);
    const onvif = onvifAt(recorder.onvifUrl, async () => (await getLogins())?.camera);
    return {
        can: { snapshot: recorder.snapshots, replay: Boolean(recorder.playbackUrl), move: recorder.moves },
        views: ['main'],
        // Three segments, each as long as the camera's gap between key frames.
        lagMs: 12 * SECOND_MS,
        reconnect: onvif.reconnect,
        now: async () => mediaMtx.now(),
        async live() {
            const { source, playlist } = await mediaMtx.live();
            return { source: await platform.videoSource(source), playlist, aheadMs: mediaMtx.now() - Date.now() };
        },
        async recordingNow() {
            if (await mediaMtx.isRecording()) return mediaMtx.now();
            throw new Problem('notRecorded', { message: 'The recorder is not recording this camera now.' });
        },
        recordings: (_view, span) => mediaMtx.recordings(span),
        clip: (_view, span) => mediaMtx.clip(span),
        snapshot: onvif.snapshot,
        move: onvif.move,
        stop: onvif.stop,
    };
}
