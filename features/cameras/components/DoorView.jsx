import { router } from 'expo-router';

import { DataUsed } from './CameraFacts.jsx';
import LiveView from './live/LiveView.jsx';
import UnsavedNotices from './UnsavedNotices.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import { supports } from '../../../functions/shared/devices.js';
import { useMay } from '../../../hooks/useMay.js';
import { useCamera } from '../hooks/useCamera.js';

/** A video lock's camera, on the lock's own screen. */
export default function DoorView({ device }) {
    const camera = useCamera(device);
    const hasSettings = useMay(device)('control') && supports(device, 'battery');
    const more = [camera.can.replay && 'playback', hasSettings && 'settings'].filter(Boolean);
    return (
        <>
            <LiveView feed={{ device, camera, view: camera.views[0] }} />
            <UnsavedNotices deviceId={device.id} />
            <DataUsed device={device} />
            {more.length > 0 && (
                <RowGroup>
                    <Row
                        icon="cctv"
                        title={`Camera ${more.join(' and ')}`}
                        onPress={() => router.navigate(`/camera/${device.id}`)}
                    />
                </RowGroup>
            )}
        </>
    );
}
