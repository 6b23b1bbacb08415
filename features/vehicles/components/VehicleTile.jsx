import { memo } from 'react';

import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { vehicleStatus } from '../utils/vehicleStatus.js';

export default memo(function VehicleTile({ device }) {
    return <DeviceTile device={device} describe={vehicleStatus} />;
});
