import { createMediaMtx } from './mediaMtx.js';
import { onvifAt } from './recorderCamera.js';
import { Problem } from '../../../../utils/problemWords.js';
import { usualPlaybackUrl } from '../../utils/recorderForms.js';

const NO_STREAM = 'The recorder has no video under that name. Check the name, and that the camera is on.';

/** Puts a failure beside the form's `field`, unless it names its own. */
const blame = (field) => (error) => Promise.reject(Object.assign(error, { details: { field, ...error.details } }));

/** Proves that the recorder has the stream, and gives its part of a device's `recorder`, and `unguarded`. */
export async function surveyRecorder({ liveUrl, stream, playbackUrl: typedUrl }, login) {
    const playbackUrl = typedUrl || usualPlaybackUrl(liveUrl);
    const mediaMtx = createMediaMtx({ liveUrl, stream, playbackUrl }, async () => login);
    const { source } = await mediaMtx.live().catch((error) => {
        if (error.reason === 'noStream') throw new Problem('noStream', { message: NO_STREAM, field: 'stream' });
        return blame('liveUrl')(error);
    });
    const records = await mediaMtx.isRecording().catch(typedUrl ? blame('playbackUrl') : () => false);
    return {
        liveUrl,
        stream,
        playbackUrl: records ? playbackUrl : null,
        recorderLogin: Boolean(login),
        unguarded: !source.headers,
    };
}

export const NO_ONVIF = { onvifUrl: null, snapshots: false, moves: false, cameraLogin: false };

/** Proves that the camera takes the login, and gives its part of a device's `recorder`. */
export async function surveyCamera(onvifUrl, login) {
    const offered = await onvifAt(onvifUrl, async () => login)
        .survey()
        .catch(blame('onvifUrl'));
    return { onvifUrl, ...offered, cameraLogin: Boolean(login) };
}

/** Only a refusal counts, so that a camera which is switched off does not keep its recordings from a new phone. */
export async function proveLogins(recorder, logins) {
    const outcomes = await Promise.allSettled([
        createMediaMtx(recorder, async () => logins.recorder).live(),
        recorder.cameraLogin && surveyCamera(recorder.onvifUrl, logins.camera),
    ]);
    const refused = outcomes.find(({ reason: error }) => error?.reason === 'wrongLogin');
    if (refused) throw refused.reason;
}
