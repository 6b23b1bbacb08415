import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { isBatteryLow, SENSITIVITIES } from '../../../functions/shared/devices.js';
import { ageInWords, SECOND_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { callOwner } from '../../../services/server.js';
import RequestStatus from '../../devices/components/RequestStatus.jsx';

const BATTERY_BADGES = {
    good: { icon: 'battery-high', tone: 'accent' },
    low: { icon: 'battery-alert-variant-outline', tone: 'caution' },
    unknown: { icon: 'battery-unknown', tone: 'neutral' },
};

function Battery({ device }) {
    const now = useNow(5 * SECOND_MS);
    const low = isBatteryLow(device);
    const level = low ? 'low' : 'good';
    const known = device.batteryPct !== null;
    return (
        <Card style={styles.battery}>
            <IconBadge {...BATTERY_BADGES[known ? level : 'unknown']} size={64} />
            <View style={styles.words}>
                <Text variant="title" ink={low ? 'caution' : 'ink'}>
                    {known ? `${low ? 'Low battery' : 'Battery'} ${device.batteryPct}%` : 'Battery unknown'}
                </Text>
                <Text variant="small" ink="inkSoft">
                    {known ? `Reported ${ageInWords(device.lastSeenAt, now)}` : 'The camera has not reported it yet.'}
                </Text>
            </View>
        </Card>
    );
}

const isAwaited = (request) => ['pending', 'unconfirmed'].includes(request?.status);

/**
 * What was asked of the camera shows under each control until it confirms. Meanwhile the sensitivity stays as the camera
 * reported it, but the switch moves at once, so that a second tap can undo the first.
 */
export default function CameraSettings({ device }) {
    const { motionSensitivity, powerSave } = device.requests;
    const configure = (item) => (value) => callOwner('cameras.configure', { deviceId: device.id, [item]: value });
    const sensitivity = useSetting(device.camera.motionSensitivity, configure('motionSensitivity'));
    const wantsPowerSave = isAwaited(powerSave) ? powerSave.value : Boolean(device.camera.powerSave);
    const powerSaving = useSetting(wantsPowerSave, configure('powerSave'));

    return (
        <>
            <Battery device={device} />
            <Section title="Motion sensitivity">
                <Segments
                    label="Motion sensitivity"
                    options={SENSITIVITIES}
                    value={device.camera.motionSensitivity}
                    onChange={sensitivity.choose}
                />
                <RequestStatus
                    device={device}
                    item="motionSensitivity"
                    what={`${SENSITIVITIES[motionSensitivity?.value]?.toLowerCase()} sensitivity`}
                    sending={sensitivity.busy}
                    onRetry={sensitivity.choose}
                />
                <Text variant="small" ink="inkSoft">
                    Higher catches smaller movements, and uses more battery.
                </Text>
            </Section>
            <Section title="Power">
                <RowGroup>
                    <ToggleRow
                        icon="leaf"
                        title="Power-save mode"
                        detail="Lasts longer, but may miss some movement."
                        value={powerSaving.value}
                        onChange={powerSaving.choose}
                    />
                </RowGroup>
                <RequestStatus
                    device={device}
                    item="powerSave"
                    what={`power-save ${powerSave?.value ? 'on' : 'off'}`}
                    sending={powerSaving.busy}
                    onRetry={powerSaving.choose}
                />
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    battery: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
    words: { flex: 1 },
});
