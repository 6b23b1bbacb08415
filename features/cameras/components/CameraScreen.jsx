import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import CameraPanel, { playbackTitle } from './CameraPanel.jsx';
import CameraSettings from './CameraSettings.jsx';
import NeedsBridge from './NeedsBridge.jsx';
import { DashCamVehicle } from './VehicleLink.jsx';
import Segments from '../../../components/Segments.jsx';
import { hasCamera } from '../../../functions/shared/cameras.js';
import { supports } from '../../../functions/shared/devices.js';
import { timeSchema } from '../../../functions/shared/fields.js';
import { useMay } from '../../../hooks/useMay.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { useRouteDevice } from '../../devices/hooks/useDevice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { useCamera } from '../hooks/useCamera.js';

function CameraTabs({ device, firstTab, eventAt, settings }) {
    const camera = useCamera(device);
    const [chosen, setChosen] = useState(firstTab);
    const tabs = {
        live: 'Live',
        ...(camera.can.replay && { playback: playbackTitle(device) }),
        ...(settings && { settings: 'Settings' }),
    };
    const tab = Object.hasOwn(tabs, chosen) ? chosen : 'live';
    return (
        <>
            {Object.keys(tabs).length > 1 && (
                <Segments tabs label="Camera" options={tabs} value={tab} onChange={setChosen} />
            )}
            <CameraPanel device={device} tab={tab} eventAt={eventAt} />
            {tab === 'live' && device.kind === 'dashCam' && <DashCamVehicle dashCam={device} />}
            {tab === 'settings' && settings}
        </>
    );
}

/**
 * A camera's settings are all in one place. A battery camera has them in its Settings tab, with those that
 * `renderDeviceSettings(device)` draws, and so has no gear. Any other has them behind the gear, like every device.
 *
 * The route's `tab` is the one to open first, and its `at` is a moment whose recording plays at once.
 */
export default function CameraScreen({ renderDeviceSettings }) {
    const { tab, at } = useLocalSearchParams();
    const { device } = useRouteDevice();
    const may = useMay(device);
    const eventAt = timeSchema.safeParse(Number(at)).data;
    const firstTab = eventAt ? 'playback' : tab;
    const hasSettingsTab = device?.kind === 'camera' && supports(device, 'battery') && may('control');

    function drawCamera() {
        if (!hasCamera(device)) return <Redirect href={deviceRoute(device)} />;
        if (device.recorder) return <NeedsBridge device={device} />;
        const settings = hasSettingsTab && (
            <>
                <CameraSettings device={device} />
                {renderDeviceSettings(device)}
            </>
        );
        return <CameraTabs key={`${device.id}:${firstTab}:${eventAt}`} {...{ device, firstTab, eventAt, settings }} />;
    }

    return (
        <DeviceScreen wide {...(hasSettingsTab && { actions: null })}>
            {drawCamera}
        </DeviceScreen>
    );
}
