import { browserLocalPersistence } from 'firebase/auth';

import { addressBook } from './addressBook.js';
import { battery } from './battery.js';
import { composer } from './composer.js';
import { files } from './files.js';
import Fullscreen from './Fullscreen.jsx';
import LeafletMap from './LeafletMap.jsx';
import { localNotifications } from './localNotifications.js';
import { location } from './location.js';
import { microphone } from './microphone.js';
import { phoneLock } from './phoneLock.js';
import { phoneWorld } from './phoneWorld.js';
import { bluetooth, provisioning } from './radios.js';
import { secureStore } from './secureStore.js';
import { shareText } from './shareText.js';
import { videoSource } from './videoSource.js';

/** Stand-ins for what a browser lacks, one for each member of `phoneServices`. */
export const browserServices = {
    addressBook,
    authPersistence: browserLocalPersistence,
    battery,
    bluetooth,
    composer,
    files,
    Fullscreen,
    location,
    MapCanvas: phoneWorld().drawsMaps ? LeafletMap : null,
    microphone,
    phoneLock,
    provisioning,
    secureStore,
    shareText,
    localNotifications,
    videoSource,
};
