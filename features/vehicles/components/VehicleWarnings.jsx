import Notice from '../../../components/states/Notice.jsx';
import { useDeviceStatus } from '../../devices/hooks/useDeviceStatus.js';

export default function VehicleWarnings({ device }) {
    const connection = useDeviceStatus(device);
    return (
        <>
            {!device.online && (
                <Notice
                    icon="signal-off"
                    title={connection.words}
                    text="The vehicle may have moved. No alert can come until the tracker is back."
                />
            )}
            {device.vehicle.powerLost && (
                <Notice
                    icon="power-plug-off-outline"
                    title="Tracker lost power"
                    text="It may have been unplugged, or the vehicle’s battery taken out."
                />
            )}
        </>
    );
}
