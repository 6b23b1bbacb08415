import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Text from '../../../components/Text.jsx';
import { hasCamera, MOTION_ALERTS, motionAlertsOf } from '../../../functions/shared/cameras.js';
import { useMay } from '../../../hooks/useMay.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { callOwner } from '../../../services/server.js';

const MOTION_WORDS = {
    armed: 'The family is told of motion while the home is in Night or Away, at most once in 3 minutes.',
    always: 'The family is told of motion in every mode, at most once in 3 minutes.',
    never: 'Nobody is told of motion. It is still listed in Activity, with its picture.',
};

function MotionAlerts({ device }) {
    const { value, choose } = useSetting(motionAlertsOf(device), (motionAlerts) =>
        callOwner('cameras.setMotionAlerts', { deviceId: device.id, motionAlerts }),
    );
    return (
        <Section title="Motion alerts">
            <Segments label="Motion alerts" options={MOTION_ALERTS} value={value} onChange={choose} />
            <Text variant="small" ink="inkSoft">
                {MOTION_WORDS[value]}
            </Text>
        </Section>
    );
}

function RelayChoice({ device }) {
    const { value, choose } = useSetting(!device.camera.relayOff, (on) =>
        callOwner('cameras.setRelay', { deviceId: device.id, on }),
    );
    return (
        <Section title="Watching from away">
            <RowGroup>
                <ToggleRow
                    icon="cloud-outline"
                    title="Use the relay"
                    detail={
                        value
                            ? 'You can watch from anywhere.'
                            : 'Video goes only to a phone that can reach the camera itself.'
                    }
                    value={value}
                    onChange={choose}
                />
            </RowGroup>
            <Text variant="small" ink="inkSoft">
                The relay passes video through Maigadi only while somebody watches, and deletes it within minutes. The
                picture that comes with an alert is kept for 7 days, with or without the relay.
            </Text>
        </Section>
    );
}

/** A camera's part of Device settings: when it tells of motion, and whether its video may pass through the server. */
export default function CameraPrivacy({ device }) {
    const may = useMay(device);
    if (!hasCamera(device) || !device.camera.relays) return null;
    return (
        <>
            {may('control') && device.kind !== 'dashCam' && <MotionAlerts device={device} />}
            {may('manage') && <RelayChoice device={device} />}
        </>
    );
}
