import { timeNow } from './clock.js';
import { download } from './download.js';
import { newId } from './ids.js';
import { logFailure } from './log.js';
import {
    deletingBegan,
    filesRemoved,
    MAX_MEDIA_ITEMS,
    mediaSaved,
    savingBegan,
    selectLooseMedia,
    selectMedia,
} from './mediaSlice.js';
import { platform } from './platform.js';
import { Problem } from '../utils/problemWords.js';

/** A snapshot itself, or the picture that stands for a clip. */
export const pictureOf = ({ id }) => `media/${id}.jpg`;

export const removeFiles = (items) => async (dispatch) => {
    const paths = new Set(items.flatMap((item) => [item.uri, pictureOf(item)]));
    await Promise.all([...paths].map((path) => platform.files.remove(path)));
    dispatch(filesRemoved(items.map(({ id }) => id)));
};

/** Saves a `picture`, or a `clip` with any picture of it. The item appears only once its files are whole. */
export const saveMedia =
    ({ device, view, takenAt, picture, clip, durationSec = null }) =>
    async (dispatch, getState) => {
        if (selectMedia(getState()).length >= MAX_MEDIA_ITEMS) {
            const message = `Media holds at most ${MAX_MEDIA_ITEMS} items. Delete some, then try again.`;
            throw new Problem('mediaFull', { message });
        }
        const id = newId();
        const kind = clip ? { type: 'clip', uri: `media/${id}.mp4` } : { type: 'photo', uri: pictureOf({ id }) };
        const item = { id, deviceId: device.id, ownerId: device.ownerId, ...kind, view, durationSec, takenAt };

        dispatch(savingBegan(item));
        try {
            let bytes = 0;
            // A clip is worth keeping without the picture that stands for it.
            if (clip && picture)
                bytes = await download(pictureOf(item), picture).catch(logFailure('a clip’s picture', 0));
            bytes += await download(item.uri, clip ?? picture);
            // Signing out or leaving its home takes it off the list, and it must not come back.
            if (!selectLooseMedia(getState()).some((loose) => loose.id === id)) {
                throw new Problem('signedOut', { message: 'This camera is no longer on this phone.' });
            }
            dispatch(mediaSaved({ item: { ...item, bytes, createdAt: timeNow() }, deviceName: device.name }));
        } catch (error) {
            await dispatch(removeFiles([item]));
            throw error;
        }
    };

export const deleteMedia = (items) => (dispatch) => {
    dispatch(deletingBegan(items.map(({ id }) => id)));
    return dispatch(removeFiles(items));
};
