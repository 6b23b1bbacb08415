import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CameraFacts, { DataUsed } from './CameraFacts.jsx';
import CameraSettings from './CameraSettings.jsx';
import LiveView from './live/LiveView.jsx';
import Playback from './playback/Playback.jsx';
import UnsavedNotices from './UnsavedNotices.jsx';
import Segments from '../../../components/Segments.jsx';
import { SPACE } from '../../../constants/theme.js';
import { DASH_CAM_VIEWS } from '../../../functions/shared/cameras.js';
import { supports } from '../../../functions/shared/devices.js';
import { useMay } from '../../../hooks/useMay.js';
import { useCamera } from '../hooks/useCamera.js';

/** A camera's tabs, on its own screen or in its vehicle's. With `eventAt` it opens on the recording of that moment. */
export default function CameraPanel({ device, eventAt }) {
    const camera = useCamera(device);
    const may = useMay(device);
    const [chosen, setTab] = useState(eventAt ? 'playback' : 'live');
    const [view, setView] = useState(camera.views[0]);
    const feed = { device, camera, view };

    const tabs = {
        live: 'Live',
        ...(camera.can.replay && { playback: device.kind === 'dashCam' ? 'Clips' : 'Playback' }),
        ...(supports(device, 'battery') && may('control') && { settings: 'Settings' }),
    };
    const tab = chosen in tabs ? chosen : 'live';
    const switches = [
        Object.keys(tabs).length > 1 && { label: 'Camera', tabs: true, options: tabs, value: tab, onChange: setTab },
        camera.views.length > 1 && { label: 'View', options: DASH_CAM_VIEWS, value: view, onChange: setView },
    ].filter(Boolean);

    return (
        <>
            {switches.length > 0 && (
                <View style={styles.switches}>
                    {switches.map((segments) => (
                        <View key={segments.label} style={styles.switch}>
                            <Segments {...segments} />
                        </View>
                    ))}
                </View>
            )}
            {tab === 'live' && <LiveView key={view} feed={feed} />}
            {tab === 'playback' && <Playback feed={feed} eventAt={eventAt} />}
            {tab === 'settings' && <CameraSettings device={device} />}
            <UnsavedNotices deviceId={device.id} />
            <DataUsed device={device} />
            {tab === 'live' && <CameraFacts device={device} />}
        </>
    );
}

const styles = StyleSheet.create({
    switches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    switch: { flexGrow: 1, maxWidth: '100%' },
});
