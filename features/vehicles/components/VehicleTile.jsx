import { memo } from 'react';

import Status from '../../../components/states/Status.jsx';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';
import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { engineStatus } from '../utils/engineWords.js';
import { vehicleStatus } from '../utils/vehicleStatus.js';

export default memo(function VehicleTile({ device }) {
    return (
        <DeviceTile device={device} describe={vehicleStatus}>
            {mayEngineBeCut(device) && <Status {...engineStatus(device)} />}
            {device.vehicle.powerLost && <Status tone="caution" words="Lost power" />}
        </DeviceTile>
    );
});
