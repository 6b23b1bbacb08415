import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

// iOS lets an app open no page but its own.
const openPage = (page) => (Platform.OS === 'android' ? sendIntent(`android.settings.${page}`) : openSettings());

export const openLocationSettings = () => openPage('LOCATION_SOURCE_SETTINGS');

export const openNetworkSettings = () => openPage('WIRELESS_SETTINGS');
