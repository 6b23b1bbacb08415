import { saveMedia } from '../../../services/mediaFiles.js';
import { selectMedia } from '../../../services/mediaSlice.js';
import { showToast } from '../../../services/toast.js';
import { isSameSave, saveChanged, saveEnded, saveTitle, selectSaves } from '../savesSlice.js';
import { secondsIn } from '../utils/recordings.js';

/** The item in Media that already holds all of a save, if there is one. */
export const selectCopyOf = (state, save) =>
    selectMedia(state).find(
        ({ deviceId, view, takenAt, type, durationSec }) =>
            deviceId === save.deviceId &&
            view === save.view &&
            takenAt === save.from &&
            (save.to ? durationSec >= secondsIn(save) : type === 'photo'),
    );

async function partsOf(camera, { view, from, to }) {
    if (!to) return { takenAt: from, picture: await camera.snapshot(view, from) };
    const { source: clip, span } = await camera.clip(view, { from, to });
    const picture = await camera.thumbnail(view, span.from);
    return { takenAt: span.from, picture, clip, durationSec: secondsIn(span) };
}

/** Fetches a save (see `savesSlice.js`) into Media, at most once. `explain` gives the words for a failure. */
export const saveToMedia =
    ({ device, camera }, save, explain) =>
    async (dispatch, getState) => {
        if (selectSaves(getState()).some((other) => other.status === 'saving' && isSameSave(other, save))) return false;
        dispatch(saveChanged({ ...save, status: 'saving' }));
        try {
            if (!selectCopyOf(getState(), save)) {
                await dispatch(saveMedia({ device, view: save.view, ...(await partsOf(camera, save)) }));
            }
        } catch (error) {
            // A sign-out has emptied the list, and nothing may come back into it.
            if (!selectSaves(getState()).some((other) => isSameSave(other, save))) return false;
            const problem = explain(error);
            dispatch(saveChanged({ ...save, status: 'unsaved', problem }));
            showToast(`${saveTitle(save)} not saved. ${problem}`, 'caution');
            return false;
        }
        dispatch(saveEnded(save));
        showToast(`${saveTitle(save)} saved to Media`);
        return true;
    };
