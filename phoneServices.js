import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { usablePhoneMap } from './components/map/PhoneMap.jsx';
import PhoneFullscreen from './components/video/PhoneFullscreen.jsx';
import { audioRecorder } from './services/phone/audioRecorder.js';
import { battery } from './services/phone/battery.js';
import { bluetooth } from './services/phone/bluetooth.js';
import { files } from './services/phone/files.js';
import { foregroundService } from './services/phone/foregroundService.js';
import { homeScreen } from './services/phone/homeScreen.jsx';
import { localNotifications } from './services/phone/localNotifications.js';
import { location } from './services/phone/location.js';
import { addressBook, composer, shareText } from './services/phone/messaging.js';
import { microphone } from './services/phone/microphone.js';
import { phoneLock } from './services/phone/phoneLock.js';
import { provisioning } from './services/phone/provisioning.js';
import { secureStore } from './services/phone/secureStore.js';

/** The phone's real libraries, each behind a thin wrapper. */
export const phoneServices = {
    addressBook,
    audioRecorder,
    authPersistence: getReactNativePersistence(AsyncStorage),
    battery,
    bluetooth,
    composer,
    files,
    foregroundService,
    Fullscreen: PhoneFullscreen,
    homeScreen,
    location,
    MapCanvas: usablePhoneMap(),
    microphone,
    phoneLock,
    provisioning,
    secureStore,
    shareText,
    localNotifications,
};
