import { memo } from 'react';

import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { useDescribeDetector } from '../hooks/useDescribeDetector.js';

export default memo(function DetectorTile({ device }) {
    return <DeviceTile device={device} describe={useDescribeDetector(device.id)} />;
});
