import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import PhoneMap from './components/PhoneMap.jsx';
import { location } from './services/phone/location.js';
import { secureStore } from './services/phone/secureStore.js';

/** The phone's real libraries, each behind a thin wrapper. */
export const phoneServices = {
    authPersistence: getReactNativePersistence(AsyncStorage),
    location,
    MapCanvas: PhoneMap,
    secureStore,
};
