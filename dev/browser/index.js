import { browserLocalPersistence } from 'firebase/auth';

import { files } from './files.js';
import Fullscreen from './Fullscreen.jsx';
import LeafletMap from './LeafletMap.jsx';
import { location } from './location.js';
import { microphone } from './microphone.js';
import { bluetooth, provisioning } from './radios.js';
import { secureStore } from './secureStore.js';
import { shareText } from './shareText.js';
import { tray } from './tray.js';

/** Stand-ins for what a browser lacks, one for each member of `phoneServices`. */
export const browserServices = {
    authPersistence: browserLocalPersistence,
    bluetooth,
    files,
    Fullscreen,
    location,
    MapCanvas: LeafletMap,
    microphone,
    provisioning,
    secureStore,
    shareText,
    tray,
};
