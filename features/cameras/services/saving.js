import { SECOND_MS } from '../../../functions/shared/time.js';
import { saveMedia } from '../../../services/mediaFiles.js';

export const secondsIn = ({ from, to }) => Math.ceil((to - from) / SECOND_MS);

export const saveSnapshot =
    ({ device, camera, view }) =>
    async (dispatch) => {
        const [pictureUrl, takenAt] = await Promise.all([camera.snapshotUrl(view), camera.now()]);
        await dispatch(saveMedia({ device, view, takenAt, pictureUrl }));
    };

export const saveClip =
    ({ device, camera, view }, span) =>
    async (dispatch) => {
        const [pictureUrl, clipUrl] = await Promise.all([
            camera.snapshotUrl(view, span.from),
            camera.clipUrl(view, span),
        ]);
        await dispatch(
            saveMedia({ device, view, takenAt: span.from, pictureUrl, clipUrl, durationSec: secondsIn(span) }),
        );
    };
