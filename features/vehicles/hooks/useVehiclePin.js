import { useDeviceStatus } from '../../devices/hooks/useDeviceStatus.js';
import { motionStatus } from '../utils/vehicleStatus.js';

/** The vehicle's pin, or null before its first fix. It `isCurrent` while the fix is fresh and the server answers. */
export function useVehiclePin(device) {
    const { position } = device.vehicle;
    const { stale, tone } = useDeviceStatus(device, motionStatus);
    const isCurrent = !stale && tone !== 'neutral';
    return (
        position && { ...position, id: device.id, label: device.name, isCurrent, ink: isCurrent ? 'live' : 'inkSoft' }
    );
}
