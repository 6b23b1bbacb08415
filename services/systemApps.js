/** Sends the user to the phone's own dialler or settings. */
import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

export const callNumber = (phone) => openURL(`tel:${phone}`);

export const callEmergency = () => callNumber('112');

// iOS lets an app open only its own page of the settings.
const openPage = (page) => (Platform.OS === 'android' ? sendIntent(`android.settings.${page}`) : openSettings());

export const openLocationSettings = () => openPage('LOCATION_SOURCE_SETTINGS');

export const openNetworkSettings = () => openPage('WIRELESS_SETTINGS');
