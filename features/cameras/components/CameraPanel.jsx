import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CameraFacts from './CameraFacts.jsx';
import CameraSettings from './CameraSettings.jsx';
import LiveView from './live/LiveView.jsx';
import Playback from './playback/Playback.jsx';
import UnmonitoredNotice from './recorder/UnmonitoredNotice.jsx';
import Segments from '../../../components/Segments.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { DASH_CAM_VIEWS } from '../../../functions/shared/cameras.js';
import { supports } from '../../../functions/shared/devices.js';
import { useMay } from '../../../hooks/useMay.js';
import { useCamera } from '../hooks/useCamera.js';

/** A camera's tabs, on its own screen or in its vehicle's. */
export default function CameraPanel({ device }) {
    const camera = useCamera(device);
    const may = useMay(device);
    const [chosenTab, setTab] = useState('live');
    const [view, setView] = useState(camera.views[0]);
    const feed = { device, camera, view };

    const tabs = {
        live: 'Live',
        ...(camera.can.replay && { playback: device.kind === 'dashCam' ? 'Clips' : 'Playback' }),
        ...(supports(device, 'battery') && may('control') && { settings: 'Settings' }),
    };
    const tab = chosenTab in tabs ? chosenTab : 'live';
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
            {tab === 'live' && (device.recorder ? <UnmonitoredNotice /> : <CameraFacts device={device} />)}
            {tab === 'playback' && <Playback feed={feed} />}
            {tab === 'settings' && <CameraSettings device={device} />}
        </>
    );
}

const styles = StyleSheet.create({
    switches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    switch: { flexGrow: 1, maxWidth: '100%' },
});
