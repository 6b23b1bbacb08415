import Speedometer from './Speedometer.jsx';
import MapFrame from '../../../components/map/MapFrame.jsx';
import { useTrail } from '../hooks/useTrail.js';
import { useVehiclePin } from '../hooks/useVehiclePin.js';

export default function LiveMap({ device }) {
    const { position, geofences } = device.vehicle;
    const pin = useVehiclePin(device);
    const trail = useTrail(position);
    return (
        <MapFrame
            label={`Map of ${device.name}`}
            height={170}
            leavePx={580}
            focus={[pin]}
            pins={[pin]}
            lines={trail.length > 1 ? [{ id: 'trail', points: trail, ink: pin.ink }] : []}
            circles={geofences.map((fence) => ({ ...fence, ink: 'accent' }))}
        >
            <Speedometer device={device} />
        </MapFrame>
    );
}
