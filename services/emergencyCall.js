import { openURL } from 'expo-linking';

export const callEmergency = () => openURL('tel:112');
