import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon.jsx';
import Text from '../../../components/Text.jsx';
import { isBatteryLow } from '../../../functions/shared/devices.js';

const HIGH_PCT = 70;

export default function BatteryLevel({ device }) {
    const { batteryPct } = device;
    if (batteryPct === null) return null;
    const low = isBatteryLow(device);
    const ink = low ? 'caution' : 'inkSoft';
    const icon = batteryPct >= HIGH_PCT ? 'battery-high' : 'battery-medium';
    return (
        <View
            accessible
            role="img"
            aria-label={`${low ? 'Low battery' : 'Battery'} ${batteryPct}%`}
            style={styles.level}
        >
            <Icon name={low ? 'battery-alert-variant-outline' : icon} size={16} ink={ink} />
            <Text variant={low ? 'smallStrong' : 'small'} ink={ink}>
                {batteryPct}%
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ level: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
