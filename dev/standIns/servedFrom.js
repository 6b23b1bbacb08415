import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { addressesAt, BASE_PORTS } from '../addresses.js';

// The port that served the app gives the shift, so that one bundle suits every copy.
const appPort = Platform.OS === 'web' ? window.location.port : Constants.expoConfig.hostUri.split(':')[1];

export const { ports: PORTS, urls: URLS } = addressesAt(Number(appPort) - BASE_PORTS.app);
