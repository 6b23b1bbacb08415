import { logFailure } from '../../services/log.js';
import { deleteMedia, removeFiles } from '../../services/mediaFiles.js';
import { mediaSlice, selectLooseMedia, selectMedia } from '../../services/mediaSlice.js';
import { whenDevicesSettle } from '../devices/services/followDevices.js';

/** What was saved from somebody else's camera goes when it is no longer shown. One's own clips outlast their camera. */
const eraseUnsharedMedia = ({ uid, store }) =>
    whenDevicesSettle(store, (devices) => {
        const isUnshared = ({ ownerId = uid, deviceId }) =>
            ownerId !== uid && !devices.some(({ id }) => id === deviceId);
        // One that is still being saved is among the loose items, and its save then fails.
        const unshared = [...selectMedia(store.getState()), ...selectLooseMedia(store.getState())].filter(isUnshared);
        if (unshared.length > 0) store.dispatch(deleteMedia(unshared)).catch(logFailure('erasing a home’s clips'));
    });

export const mediaFeature = {
    slices: [{ slice: mediaSlice, version: 1, outlastsDistrust: true }],
    whileSignedIn({ uid, store }) {
        // Clears up after a save or a delete that the app's last run did not finish.
        store.dispatch(removeFiles(selectLooseMedia(store.getState())));
        return eraseUnsharedMedia({ uid, store });
    },
};
