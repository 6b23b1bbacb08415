import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { addressesAt, BASE_PORTS } from '../addresses.js';

// The port that served the app gives the shift, so that one bundle suits every copy.
const appPort = Platform.OS === 'web' ? window.location.port : Constants.expoConfig.hostUri.split(':')[1];
// The workbench gives this name to the frame of its second phone.
const servedAs = Platform.OS === 'web' && window.name === 'secondApp' ? 'secondApp' : 'app';

export const { ports: PORTS, urls: URLS } = addressesAt(Number(appPort) - BASE_PORTS[servedAs]);
