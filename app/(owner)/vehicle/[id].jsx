import { useDashCamTab } from '../../../features/cameras/hooks/useDashCamTab.jsx';
import { useRouteDevice } from '../../../features/devices/hooks/useDevice.js';
import VehicleScreen from '../../../features/vehicles/components/VehicleScreen.jsx';

export default function Vehicle() {
    const dashCam = useDashCamTab(useRouteDevice().device);
    return <VehicleScreen dashCam={dashCam} />;
}
