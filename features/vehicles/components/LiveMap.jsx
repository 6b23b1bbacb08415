import Speedometer from './Speedometer.jsx';
import MapFrame from '../../../components/map/MapFrame.jsx';
import { useTrail, useVehiclePin } from '../hooks/useLiveVehicle.js';

export default function LiveMap({ device }) {
    const geofences = device.vehicle.geofences ?? [];
    const pin = useVehiclePin(device);
    const trail = useTrail(device.vehicle);
    const panel = <Speedometer device={device} />;
    return (
        <MapFrame
            label={`Map of ${device.name}`}
            height={170}
            leavePx={580}
            focus={[pin]}
            pins={[pin]}
            lines={trail.length > 1 ? [{ id: 'trail', points: trail, ink: pin.ink }] : []}
            circles={geofences.map((fence) => ({ ...fence, ink: 'accent' }))}
            fullscreen={{ panel }}
        >
            {panel}
        </MapFrame>
    );
}
