import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import BatteryLevel from './BatteryLevel.jsx';
import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE, TONES } from '../../../constants/theme.js';
import { lastHeardAt } from '../../../functions/shared/bridges.js';
import { ageInWords, SECOND_MS } from '../../../functions/shared/time.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { KIND_LOOKS } from '../constants.js';
import { useDeviceStatus } from '../hooks/useDevice.js';
import { selectDevice } from '../slice.js';

/** The card that heads a device's screen: its status with that status's age, its connection and its battery. */
export default function DeviceSummary({ device, describe, icon = KIND_LOOKS[device.kind].icon }) {
    const { hairline } = usePalette();
    const now = useNow(5 * SECOND_MS);
    const status = useDeviceStatus(device, describe);
    const bridge = useSelector((state) => device.via && selectDevice(state, device.via.bridgeId));
    const connection = useDeviceStatus(device);
    return (
        <Card>
            <View style={styles.headline}>
                {!useCramped() && <IconBadge icon={icon} tone={status.tone} size={64} />}
                <View style={styles.words}>
                    <Text variant="title" ink={TONES[status.tone].ink} aria-live="polite">
                        {status.headline ?? status.words}
                    </Text>
                    {Boolean(device.lastSeenAt) && (
                        <Text variant="small" ink="inkSoft">
                            Reported {ageInWords(lastHeardAt(device, bridge), now)}
                        </Text>
                    )}
                </View>
            </View>
            <View style={[styles.facts, { borderColor: hairline }]}>
                <Status {...connection} />
                <BatteryLevel device={device} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
    words: { flex: 1 },
    facts: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: SPACE.md,
        paddingTop: SPACE.md,
        borderTopWidth: 1,
    },
});
