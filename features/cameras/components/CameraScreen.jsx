import { Redirect } from 'expo-router';

import CameraPanel from './CameraPanel.jsx';
import RecorderPanel from './recorder/RecorderPanel.jsx';
import TrackerLink from './TrackerLink.jsx';
import { hasCamera } from '../../../functions/shared/cameras.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { deviceRoute } from '../../devices/utils/describe.js';
import { WhoCanSee } from '../../homes/components/DeviceSharing.jsx';

function drawCamera(device) {
    if (!hasCamera(device)) return <Redirect href={deviceRoute(device)} />;
    if (device.recorder) return <RecorderPanel key={device.id} device={device} />;
    return (
        <>
            <CameraPanel key={device.id} device={device} />
            {device.kind === 'dashCam' && <WhoCanSee device={device} />}
            {device.kind === 'dashCam' && <TrackerLink dashCam={device} />}
        </>
    );
}

export default function CameraScreen() {
    return <DeviceScreen wide>{drawCamera}</DeviceScreen>;
}
