import { memo } from 'react';
import { useSelector } from 'react-redux';

import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { selectAlarmOfDevice } from '../../incidents/selectors.js';
import { detectorStatus } from '../utils/detectorStatus.js';

/** `detectorStatus`, also counting an alarm that only a push has told of, so that a cached card never denies it. */
export function useDescribeDetector(id) {
    const alarm = useSelector((state) => selectAlarmOfDevice(state, id));
    return (device, now) => detectorStatus(device, now, alarm);
}

export default memo(function DetectorTile({ device }) {
    return <DeviceTile device={device} describe={useDescribeDetector(device.id)} />;
});
