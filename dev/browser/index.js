import { browserLocalPersistence } from 'firebase/auth';

import { addressBook } from './addressBook.js';
import { audioRecorder } from './audioRecorder.js';
import { battery } from './battery.js';
import { composer } from './composer.js';
import { files } from './files.js';
import Fullscreen from './Fullscreen.jsx';
import { homeScreen } from './homeScreen.js';
import LeafletMap from './LeafletMap.jsx';
import { localNotifications } from './localNotifications.js';
import { location } from './location.js';
import { microphone } from './microphone.js';
import { phoneLock } from './phoneLock.js';
import { phoneWorld } from './phoneWorld.js';
import { bluetooth, provisioning } from './radios.js';
import { secureStore } from './secureStore.js';
import { shareText } from './shareText.js';

/** Stand-ins for what a browser lacks, one for each member of `phoneServices`. */
export const browserServices = {
    addressBook,
    audioRecorder,
    authPersistence: browserLocalPersistence,
    battery,
    bluetooth,
    composer,
    files,
    // A browser's timers keep running by themselves.
    foregroundService: { hold() {}, release() {} },
    Fullscreen,
    homeScreen,
    location,
    MapCanvas: phoneWorld().drawsMaps ? LeafletMap : null,
    microphone,
    phoneLock,
    provisioning,
    secureStore,
    shareText,
    localNotifications,
};
