import { StyleSheet, View } from 'react-native';

import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { ageInWords, SECOND_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import BatteryLevel from '../../devices/components/BatteryLevel.jsx';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { useDataUsed } from '../services/dataMeter.js';

/** The data that this camera has used since its screen opened. On the home's own Wi-Fi there is none to show. */
export function DataUsed({ device }) {
    const bytes = useDataUsed(device.id);
    if (bytes === 0) return null;
    return (
        <Text variant="small" ink="inkSoft" centred>
            About {(bytes / 1e6).toFixed(1)} MB of data used
        </Text>
    );
}

/** What the server last heard, which tells a camera that is off from one that only this phone cannot reach. */
export default function CameraFacts({ device }) {
    const status = useDeviceStatus(device);
    const now = useNow(5 * SECOND_MS);
    return (
        <View style={styles.facts}>
            {device.online ? (
                <Text variant="small" ink="inkSoft">
                    Reported {ageInWords(device.lastSeenAt, now)}
                </Text>
            ) : (
                <Status {...status} />
            )}
            <BatteryLevel device={device} />
        </View>
    );
}

const styles = StyleSheet.create({
    facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg },
});
