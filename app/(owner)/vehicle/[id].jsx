import CameraPanel from '../../../features/cameras/components/CameraPanel.jsx';
import { useVehicleLink } from '../../../features/cameras/hooks/useVehicleLink.js';
import { useRouteDevice } from '../../../features/devices/hooks/useRouteDevice.js';
import VehicleScreen from '../../../features/vehicles/components/VehicleScreen.jsx';

export default function Vehicle() {
    const dashCam = useVehicleLink(useRouteDevice().id);
    return <VehicleScreen dashCam={dashCam && <CameraPanel key={dashCam.id} device={dashCam} />} />;
}
