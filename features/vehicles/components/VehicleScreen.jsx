import MapFrame from '../../../components/MapFrame.jsx';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import { vehicleStatus } from '../utils/vehicleStatus.js';

function Vehicle({ device }) {
    const { position } = device.vehicle;
    return (
        <>
            {position && (
                <MapFrame
                    label={`Map of ${device.name}`}
                    focus={[position]}
                    pins={[{ ...position, id: device.id, ink: 'live', label: device.name }]}
                />
            )}
            <DeviceSummary device={device} describe={vehicleStatus} />
        </>
    );
}

export default function VehicleScreen() {
    return <DeviceScreen>{(device) => <Vehicle device={device} />}</DeviceScreen>;
}
