import { openURL } from 'expo-linking';

export const callNumber = (phone) => openURL(`tel:${phone}`);

export const callEmergency = () => callNumber('112');
