import { mediaSlice, selectLooseMedia } from '../../services/media.js';
import { removeFiles } from '../../services/mediaFiles.js';

export const mediaFeature = {
    slices: [{ slice: mediaSlice, version: 1, outlastsDistrust: true }],
    // Clears up after a save or a delete that the app's last run did not finish.
    whileSignedIn({ store }) {
        store.dispatch(removeFiles(selectLooseMedia(store.getState())));
        return () => {};
    },
};
