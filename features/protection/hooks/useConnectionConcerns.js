import { useSelector } from 'react-redux';

import { selectLive, selectOffline } from '../../../services/connection.js';
import { openNetworkSettings } from '../../../services/phoneSettings.js';
import { selectDevicesUpdatedAt } from '../../devices/slice.js';
import { connectionConcerns } from '../utils/concerns.js';

export function useConnectionConcerns() {
    const live = useSelector((state) => selectLive(state) && selectDevicesUpdatedAt(state) !== null);
    return connectionConcerns({ live, offline: useSelector(selectOffline) }, openNetworkSettings);
}
