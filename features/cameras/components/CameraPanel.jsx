import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import BridgeFault from './BridgeFault.jsx';
import LiveView from './live/LiveView.jsx';
import Playback from './playback/Playback.jsx';
import UnsavedNotices from './UnsavedNotices.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import PictureSwitch from '../../../components/video/PictureSwitch.jsx';
import { FrameCornerContext } from '../../../components/video/VideoFrame.jsx';
import { lastHeardAt } from '../../../functions/shared/bridges.js';
import { DASH_CAM_VIEWS } from '../../../functions/shared/cameras.js';
import { isBatteryLow } from '../../../functions/shared/devices.js';
import { ageInWords, SECOND_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { goTo } from '../../../services/navigation.js';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { selectDevice } from '../../devices/slice.js';
import { useCamera } from '../hooks/useCamera.js';
import { useDataUsed } from '../services/dataMeter.js';

export const playbackTitle = ({ kind }) => (kind === 'dashCam' ? 'Clips' : 'Playback');

/** What the server last heard tells a camera that is off from one that only this phone cannot reach. */
function CameraFacts({ device, bytesUsed }) {
    const status = useDeviceStatus(device);
    const bridge = useSelector((state) => device.via && selectDevice(state, device.via.bridgeId));
    const now = useNow(5 * SECOND_MS);
    return (
        <View style={styles.facts}>
            {bytesUsed > 0 && (
                <Text variant="small" ink="inkSoft" centred>
                    About {(bytesUsed / 1e6).toFixed(1)} MB of data used
                </Text>
            )}
            {device.online ? (
                <Text variant="small" ink="inkSoft" centred>
                    Last heard from the camera {ageInWords(lastHeardAt(device, bridge), now)}
                </Text>
            ) : (
                <Status {...status} />
            )}
            {isBatteryLow(device) && <Status tone="caution" words={`Low battery ${device.batteryPct}%`} />}
        </View>
    );
}

/**
 * A camera's picture for the `tab` "live" or "playback", and what lies under it. It stays mounted on any other tab, so
 * that it keeps the chosen view and its count of data. `children` are rows to put above the one that opens Media.
 */
export default function CameraPanel({ device, tab, eventAt, children }) {
    const camera = useCamera(device);
    const bytesUsed = useDataUsed(device.id);
    const [view, setView] = useState(camera.views[0]);
    const feed = { device, camera, view };
    const viewSwitch = camera.views.length > 1 && (
        <PictureSwitch label="View" options={DASH_CAM_VIEWS} value={view} onChange={setView} />
    );

    const unsaved = <UnsavedNotices deviceId={device.id} />;
    if (tab === 'settings') return unsaved;
    return (
        <FrameCornerContext value={viewSwitch}>
            {tab === 'live' ? <LiveView key={view} feed={feed} /> : <Playback feed={feed} eventAt={eventAt} />}
            <BridgeFault device={device} />
            {unsaved}
            <CameraFacts device={device} bytesUsed={bytesUsed} />
            <RowGroup>
                {children}
                <Row
                    icon="play-box-multiple-outline"
                    title="Media"
                    detail="See what you kept on this phone"
                    onPress={goTo(`/media?deviceId=${device.id}`)}
                />
            </RowGroup>
        </FrameCornerContext>
    );
}

/** The live picture on a lock's or a vehicle's screen. That has tabs already, so a row leads to the recordings. */
export function EmbeddedCamera({ device }) {
    const camera = useCamera(device);
    return (
        <CameraPanel device={device} tab="live">
            {camera.can.replay && (
                <Row
                    icon="filmstrip"
                    title={playbackTitle(device)}
                    detail="Watch what it recorded earlier"
                    onPress={goTo(`/camera/${device.id}?tab=playback`)}
                />
            )}
        </CameraPanel>
    );
}

const styles = StyleSheet.create({ facts: { alignItems: 'center', gap: 2 } });
