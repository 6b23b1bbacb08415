import { Redirect, useLocalSearchParams } from 'expo-router';

import CameraPanel from './CameraPanel.jsx';
import NeedsBridge from './NeedsBridge.jsx';
import TrackerLink from './TrackerLink.jsx';
import { hasCamera } from '../../../functions/shared/cameras.js';
import { timeSchema } from '../../../functions/shared/fields.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { deviceRoute } from '../../devices/utils/describe.js';
import { WhoCanSee } from '../../homes/components/DeviceSharing.jsx';

function drawCamera(device, eventAt) {
    if (!hasCamera(device)) return <Redirect href={deviceRoute(device)} />;
    if (device.recorder) return <NeedsBridge device={device} />;
    return (
        <>
            <CameraPanel key={`${device.id}:${eventAt}`} device={device} eventAt={eventAt} />
            {device.kind === 'dashCam' && <WhoCanSee device={device} />}
            {device.kind === 'dashCam' && <TrackerLink dashCam={device} />}
        </>
    );
}

export default function CameraScreen() {
    const eventAt = timeSchema.safeParse(Number(useLocalSearchParams().at)).data;
    return <DeviceScreen wide>{(device) => drawCamera(device, eventAt)}</DeviceScreen>;
}
