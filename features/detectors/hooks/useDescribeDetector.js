import { useSelector } from 'react-redux';

import { selectAlarms } from '../selectors.js';
import { detectorStatus } from '../utils/detectorStatus.js';

/** `detectorStatus`, also counting an alarm that only a push has told of, so that a cached card never denies it. */
export function useDescribeDetector(id) {
    const alarm = useSelector((state) => selectAlarms(state).find(({ deviceId }) => deviceId === id));
    return (device, now) => detectorStatus(device, now, alarm);
}
