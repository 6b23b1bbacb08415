import { memo } from 'react';

import Status from '../../../components/states/Status.jsx';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';
import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { armingTag } from '../utils/armingWords.js';
import { engineStatus } from '../utils/engineWords.js';
import { vehicleStatus } from '../utils/vehicleStatus.js';

const ArmingTag = ({ device }) => <Status {...useDeviceStatus(device, armingTag)} />;

export default memo(function VehicleTile({ device }) {
    return (
        <DeviceTile device={device} describe={vehicleStatus}>
            {armingTag(device) && <ArmingTag device={device} />}
            {mayEngineBeCut(device) && <Status {...engineStatus(device)} />}
            {device.vehicle.powerLost && <Status tone="caution" words="Tracker lost power" />}
        </DeviceTile>
    );
});
