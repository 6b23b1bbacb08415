import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VehicleChoice } from './VehicleLink.jsx';
import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { hasCamera, MOTION_ALERTS, motionAlertsOf } from '../../../functions/shared/cameras.js';
import { isBatteryLow, SENSITIVITIES, supports } from '../../../functions/shared/devices.js';
import { ageInWords, SECOND_MS } from '../../../functions/shared/time.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { logFailure } from '../../../services/log.js';
import { callOwner } from '../../../services/server.js';
import RequestStatus from '../../devices/components/RequestStatus.jsx';
import { accessTo } from '../services/access.js';

const BATTERY_BADGES = {
    good: { icon: 'battery-high', tone: 'accent' },
    low: { icon: 'battery-alert-variant-outline', tone: 'caution' },
    unknown: { icon: 'battery-unknown', tone: 'neutral' },
};

function Battery({ device }) {
    const now = useNow(5 * SECOND_MS);
    const cramped = useCramped();
    const low = isBatteryLow(device);
    const level = low ? 'low' : 'good';
    const known = device.batteryPct !== null;
    return (
        <Card style={styles.battery}>
            {!cramped && <IconBadge {...BATTERY_BADGES[known ? level : 'unknown']} size={52} />}
            <View style={styles.words}>
                <Text variant="heading" ink={low ? 'caution' : 'ink'}>
                    {known ? `${low ? 'Low battery' : 'Battery'} ${device.batteryPct}%` : 'Battery unknown'}
                </Text>
                <Text variant="small" ink="inkSoft">
                    {known ? `Reported ${ageInWords(device.lastSeenAt, now)}` : 'The camera has not reported it yet.'}
                </Text>
            </View>
        </Card>
    );
}

const configure = (device, item) => (value) => callOwner('cameras.configure', { deviceId: device.id, [item]: value });

/** It shows what the camera last reported, and under that any choice which the camera has yet to confirm. */
function MotionSensitivity({ device }) {
    const { motionSensitivity } = device.camera;
    const { busy, choose } = useSetting(motionSensitivity, configure(device, 'motionSensitivity'));
    return (
        <Section title="Motion sensitivity">
            <Segments label="Motion sensitivity" options={SENSITIVITIES} value={motionSensitivity} onChange={choose} />
            <RequestStatus
                device={device}
                item="motionSensitivity"
                what={`${SENSITIVITIES[device.requests.motionSensitivity?.value]?.toLowerCase()} sensitivity`}
                sending={busy}
                onRetry={choose}
            />
            <Text variant="small" ink="inkSoft">
                A higher setting notices smaller movements, but uses more battery.
            </Text>
        </Section>
    );
}

const MOTION_WORDS = {
    armed: 'The family is told of motion while the home is in Night or Away, at most once in 3 minutes.',
    always: 'The family is told of motion in every mode, at most once in 3 minutes.',
    never: 'Nobody is told of motion. Activity still lists it with a picture, at most once in 10 minutes.',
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

/** The switch moves before the camera confirms, so that a second tap can undo the first. */
function PowerSave({ device }) {
    const request = device.requests.powerSave;
    const isAwaited = ['pending', 'unconfirmed'].includes(request?.status);
    const wanted = isAwaited ? request.value : Boolean(device.camera.powerSave);
    const { value, busy, choose } = useSetting(wanted, configure(device, 'powerSave'));
    return (
        <Section title="Power">
            <RowGroup>
                <ToggleRow
                    title="Power-save mode"
                    detail="The battery lasts longer, but the camera may miss some movement."
                    value={value}
                    onChange={choose}
                />
            </RowGroup>
            <RequestStatus
                device={device}
                item="powerSave"
                what={`power-save ${request?.value ? 'on' : 'off'}`}
                sending={busy}
                onRetry={choose}
            />
        </Section>
    );
}

function RelayChoice({ device }) {
    const { value, choose } = useSetting(!device.camera.relayOff, (on) =>
        callOwner('cameras.setRelay', { deviceId: device.id, on }),
    );
    const [refusal, setRefusal] = useState(null);
    useEffect(() => {
        accessTo(device.id).then(({ noRelay }) => setRefusal(noRelay), logFailure('asking about the relay'));
    }, [device.id]);

    const withRelay =
        refusal?.reason === 'relayNotSetUp' ? refusal.message : 'You can watch wherever you have internet.';
    const withoutRelay = device.camera.remoteUrl
        ? 'You can watch on the camera’s Wi-Fi, or at its own internet address.'
        : 'You can watch only on the same Wi-Fi as the camera.';
    return (
        <Section title="Watching when you are out">
            <RowGroup>
                <ToggleRow
                    title="Watch through Maigadi"
                    detail={value ? withRelay : withoutRelay}
                    value={value}
                    onChange={choose}
                />
            </RowGroup>
            <Text variant="small" ink="inkSoft">
                Video passes through Maigadi only while somebody watches, and is deleted within minutes. The picture
                that comes with an alert is kept for 7 days, whether this is on or off.
            </Text>
        </Section>
    );
}

/** Those of a camera's own settings that this person may change. It draws nothing for a device with no camera. */
export default function CameraSettings({ device }) {
    const may = useMay(device);
    if (!hasCamera(device) || device.recorder || !may('control')) return null;
    const hasBattery = supports(device, 'battery');
    // Firmware from before the relay reports no motion either.
    const { relays } = device.camera;
    return (
        <>
            {device.kind === 'dashCam' && <VehicleChoice dashCam={device} />}
            {hasBattery && !device.lock && <Battery device={device} />}
            {hasBattery && <MotionSensitivity device={device} />}
            {hasBattery && <PowerSave device={device} />}
            {relays && device.kind !== 'dashCam' && <MotionAlerts device={device} />}
            {relays && may('manage') && <RelayChoice device={device} />}
        </>
    );
}

const styles = StyleSheet.create({
    battery: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
    words: { flex: 1 },
});
