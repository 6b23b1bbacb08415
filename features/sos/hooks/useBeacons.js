import { useSelector } from 'react-redux';

import { selectProfile } from '../../../services/session.js';
import { selectDevices } from '../../devices/slice.js';

/** The owner's trackers, each with whether it is `shown` to contacts in an emergency. */
export function useBeacons() {
    const beaconIds = useSelector(selectProfile)?.beaconIds ?? [];
    return useSelector(selectDevices)
        .filter(({ kind }) => kind === 'tracker')
        .map(({ id, name }) => ({ id, name, shown: beaconIds.includes(id) }));
}
