import { saveMedia } from '../../../services/mediaFiles.js';
import { secondsIn } from '../utils/recordings.js';

export const saveSnapshot =
    ({ device, camera, view }) =>
    async (dispatch) => {
        const [picture, takenAt] = await Promise.all([camera.snapshot(view), camera.now()]);
        await dispatch(saveMedia({ device, view, takenAt, picture }));
    };

export const saveClip =
    ({ device, camera, view }, wanted) =>
    async (dispatch) => {
        const { source: clip, span } = await camera.clip(view, wanted);
        const picture = camera.can.thumbnail && (await camera.thumbnail(view, span.from));
        await dispatch(saveMedia({ device, view, takenAt: span.from, picture, clip, durationSec: secondsIn(span) }));
    };
