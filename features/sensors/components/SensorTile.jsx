import { memo } from 'react';

import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { sensorStatus } from '../utils/sensorStatus.js';

export default memo(function SensorTile({ device }) {
    return <DeviceTile device={device} describe={sensorStatus} />;
});
