import { Redirect } from 'expo-router';

import CameraPanel from '../../../features/cameras/components/CameraPanel.jsx';
import { useVehicleLink } from '../../../features/cameras/hooks/useVehicleLink.js';
import { useRouteDevice } from '../../../features/devices/hooks/useRouteDevice.js';
import VehicleScreen from '../../../features/vehicles/components/VehicleScreen.jsx';

export default function Vehicle() {
    const { id, device } = useRouteDevice();
    const dashCam = useVehicleLink(id);
    if (device?.kind === 'dashCam') return <Redirect href={`/camera/${id}`} />;
    return <VehicleScreen dashCam={dashCam && <CameraPanel key={dashCam.id} device={dashCam} />} />;
}
