import { useSelector } from 'react-redux';

import { areLinked } from '../../../functions/shared/cameras.js';
import { selectDevice, selectDevices } from '../../devices/slice.js';

/** The other half of a vehicle: a tracker's dash cam, or a dash cam's tracker. */
export function useVehicleLink(deviceId) {
    return useSelector((state) => {
        const device = selectDevice(state, deviceId);
        return device && selectDevices(state).find((other) => areLinked(device, other) || areLinked(other, device));
    });
}
