import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { isBatteryLow, SENSITIVITIES } from '../../../functions/shared/devices.js';
import { ageInWords, SECOND_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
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

/** Each control shows what the camera has reported. What was asked of it shows underneath until it confirms. */
export default function CameraSettings({ device }) {
    const { motionSensitivity, powerSave } = device.requests;
    const configure = (item) => (value) => callOwner('cameras.configure', { deviceId: device.id, [item]: value });
    const setSensitivity = useWrite(configure('motionSensitivity'));
    const setPowerSave = useWrite(configure('powerSave'));

    return (
        <>
            <Battery device={device} />
            <Section title="Motion sensitivity">
                <Segments
                    label="Motion sensitivity"
                    options={SENSITIVITIES}
                    value={device.camera.motionSensitivity}
                    onChange={setSensitivity.run}
                />
                <RequestStatus
                    device={device}
                    item="motionSensitivity"
                    what={`${SENSITIVITIES[motionSensitivity?.value]?.toLowerCase()} sensitivity`}
                    sending={setSensitivity.busy}
                    onRetry={setSensitivity.run}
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
                        value={Boolean(device.camera.powerSave)}
                        onChange={setPowerSave.run}
                    />
                </RowGroup>
                <RequestStatus
                    device={device}
                    item="powerSave"
                    what={`power-save ${powerSave?.value ? 'on' : 'off'}`}
                    sending={setPowerSave.busy}
                    onRetry={setPowerSave.run}
                />
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    battery: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
    words: { flex: 1 },
});
