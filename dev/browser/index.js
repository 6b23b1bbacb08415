import { browserLocalPersistence } from 'firebase/auth';

import { files } from './files.js';
import LeafletMap from './LeafletMap.jsx';
import { location } from './location.js';
import { secureStore } from './secureStore.js';
import { tray } from './tray.js';

/** Stand-ins for what a browser lacks, one for each member of `phoneServices`. */
export const browserServices = {
    authPersistence: browserLocalPersistence,
    files,
    location,
    MapCanvas: LeafletMap,
    secureStore,
    tray,
};
