import { memo } from 'react';

import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { detectorStatus } from '../utils/detectorStatus.js';

export default memo(function DetectorTile({ device }) {
    return <DeviceTile device={device} describe={detectorStatus} />;
});
