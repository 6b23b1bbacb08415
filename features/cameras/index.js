import { forgetLinks } from './services/cameraLink.js';
import { dropOrphanedStills } from './services/stills.js';
import { stillsSlice } from './slice.js';
import { observe } from '../../services/observe.js';
import { selectDevices } from '../devices/slice.js';

export const camerasFeature = {
    slices: [{ slice: stillsSlice, version: 1 }],
    whileSignedIn({ store }) {
        const stop = observe(store, selectDevices, () => store.dispatch(dropOrphanedStills));
        return () => {
            stop();
            forgetLinks();
        };
    },
};
