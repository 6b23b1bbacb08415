import { useWindowDimensions } from 'react-native';

import Speedometer from './Speedometer.jsx';
import MapFrame from '../../../components/MapFrame.jsx';
import { useDeviceStatus } from '../../devices/hooks/useDeviceStatus.js';
import { useTrail } from '../hooks/useTrail.js';
import { motionStatus } from '../utils/vehicleStatus.js';

const SHARE_OF_HEIGHT = 0.3;

export default function LiveMap({ device }) {
    const { position, geofences } = device.vehicle;
    const { height } = useWindowDimensions();
    const { stale, tone } = useDeviceStatus(device, motionStatus);
    const trail = useTrail(position);
    const ink = stale || tone === 'neutral' ? 'inkSoft' : 'live';
    return (
        <MapFrame
            label={`Map of ${device.name}`}
            height={Math.round(height * SHARE_OF_HEIGHT)}
            focus={[position]}
            pins={[{ ...position, id: device.id, ink, label: device.name }]}
            lines={trail.length > 1 ? [{ id: 'trail', points: trail, ink }] : []}
            circles={geofences.map((fence) => ({ ...fence, ink: 'accent' }))}
        >
            <Speedometer device={device} />
        </MapFrame>
    );
}
