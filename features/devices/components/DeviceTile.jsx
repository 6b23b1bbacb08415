import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import BatteryLevel from './BatteryLevel.jsx';
import { AloneInRow } from './TileRow.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import LineMark from '../../../components/states/LineMark.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/metrics.js';
import { TONES } from '../../../constants/tones.js';
import { isBatteryLow } from '../../../functions/shared/devices.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../constants.js';
import { useDeviceStatus } from '../hooks/useDeviceStatus.js';
import { deviceRoute } from '../utils/describe.js';
import { TILE_ICON_PX, TILE_PADDING_PX } from '../utils/homeRows.js';

const TROUBLE_TONES = ['alarm', 'caution'];

/** A device's card on Home. `describe(device, now)` gives its status, and `children` any warning under it. */
export default function DeviceTile({ device, describe, children }) {
    const { alarmRing } = usePalette();
    const alone = useContext(AloneInRow);
    const status = useDeviceStatus(device, describe);
    const tone = TROUBLE_TONES.includes(status.tone) ? status.tone : 'accent';
    const { icon } = KIND_LOOKS[device.kind];
    return (
        <Card onPress={goTo(deviceRoute(device))} style={[styles.tile, tone === 'alarm' && { borderColor: alarmRing }]}>
            {alone && <IconBadge icon={icon} tone={tone} size={40} />}
            <View style={styles.fill}>
                <View style={styles.heading}>
                    <Text variant="smallStrong" style={styles.fill}>
                        {device.name}
                    </Text>
                    {alone ? (
                        <Text variant="small" ink="inkSoft" style={styles.place}>
                            {device.place}
                        </Text>
                    ) : (
                        <LineMark>
                            <Icon name={icon} size={TILE_ICON_PX} ink={TONES[tone].ink} />
                        </LineMark>
                    )}
                </View>
                <View style={styles.facts}>
                    <Status {...status} />
                    {isBatteryLow(device) && <BatteryLevel device={device} />}
                    {children}
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexDirection: 'row',
        paddingHorizontal: TILE_PADDING_PX,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.md,
    },
    fill: { flex: 1 },
    heading: { flexDirection: 'row', gap: SPACE.xs },
    place: { maxWidth: '40%', textAlign: 'right' },
    facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
