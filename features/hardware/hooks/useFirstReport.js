import { useSelector } from 'react-redux';

import { selectDevice } from '../../devices/slice.js';

/** The `device` to which an address was `issued`, and whether it has been `heard` there yet. */
export function useFirstReport(issued) {
    const device = useSelector((state) => selectDevice(state, issued.deviceId));
    return { device, heard: device?.lastSeenAt > issued.madeAt };
}
