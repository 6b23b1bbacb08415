import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes the app when it is mounted without a key. */
export const canDrawMaps = () => Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);
