import { Redirect, useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import CameraPanel from '../../../features/cameras/components/CameraPanel.jsx';
import { useVehicleLink } from '../../../features/cameras/hooks/useVehicleLink.js';
import { selectDevice } from '../../../features/devices/slice.js';
import VehicleScreen from '../../../features/vehicles/components/VehicleScreen.jsx';

export default function Vehicle() {
    const { id } = useLocalSearchParams();
    const kind = useSelector((state) => selectDevice(state, id)?.kind);
    const dashCam = useVehicleLink(id);
    if (kind === 'dashCam') return <Redirect href={`/camera/${id}`} />;
    return <VehicleScreen dashCam={dashCam && <CameraPanel key={dashCam.id} device={dashCam} />} />;
}
