import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import BatteryLevel from './BatteryLevel.jsx';
import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Status from '../../../components/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { KIND_LOOKS } from '../constants.js';
import { useDeviceStatus } from '../hooks/useDeviceStatus.js';
import { deviceRoute, placeOrKind } from '../utils/describe.js';

/** A device's card on Home. `describe(device, now)` gives its status, and `children` any warning under it. */
export default function DeviceTile({ device, describe, children }) {
    const palette = usePalette();
    const status = useDeviceStatus(device, describe);
    const inAlarm = status.tone === 'alarm';
    return (
        <Card
            onPress={() => router.navigate(deviceRoute(device))}
            style={[styles.tile, inAlarm && { borderColor: palette.alarmRing }]}
        >
            <View style={styles.top}>
                <IconBadge icon={KIND_LOOKS[device.kind].icon} tone={inAlarm ? 'alarm' : 'accent'} />
            </View>
            <View style={styles.words}>
                <Text variant="strong" numberOfLines={3}>
                    {device.name}
                </Text>
                <Text variant="small" ink="inkSoft" numberOfLines={2}>
                    {placeOrKind(device)}
                </Text>
            </View>
            <Status {...status} />
            {children}
            <View style={styles.battery}>
                <BatteryLevel device={device} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, gap: SPACE.sm, padding: 14 },
    top: { marginBottom: SPACE.xs },
    words: { flexGrow: 1 },
    // Last in the tree, so that a screen reader starts with the name.
    battery: { position: 'absolute', top: 14, right: SPACE.md },
});
