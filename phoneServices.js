import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import PhoneMap from './components/PhoneMap.jsx';
import { files } from './services/phone/files.js';
import { location } from './services/phone/location.js';
import { secureStore } from './services/phone/secureStore.js';
import { tray } from './services/phone/tray.js';

/** The phone's real libraries, each behind a thin wrapper. */
export const phoneServices = {
    authPersistence: getReactNativePersistence(AsyncStorage),
    files,
    location,
    MapCanvas: PhoneMap,
    secureStore,
    tray,
};
