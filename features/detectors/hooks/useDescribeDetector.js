import { useSelector } from 'react-redux';

import { selectAlarmOfDevice } from '../../incidents/selectors.js';
import { detectorStatus } from '../utils/detectorStatus.js';

/** `detectorStatus`, also counting an alarm that only a push has told of, so that a cached card never denies it. */
export function useDescribeDetector(id) {
    const alarm = useSelector((state) => selectAlarmOfDevice(state, id));
    return (device, now) => detectorStatus(device, now, alarm);
}
