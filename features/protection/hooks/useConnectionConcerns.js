import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { selectLive, selectOffline } from '../../../services/connection.js';
import { selectDevicesUpdatedAt } from '../../devices/slice.js';
import { connectionConcerns } from '../utils/concerns.js';

const openNetworkSettings = () =>
    Platform.OS === 'android' ? sendIntent('android.settings.WIRELESS_SETTINGS') : openSettings();

export function useConnectionConcerns() {
    const live = useSelector((state) => selectLive(state) && selectDevicesUpdatedAt(state) !== null);
    return connectionConcerns({ live, offline: useSelector(selectOffline) }, openNetworkSettings);
}
