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
import { RADIUS, SPACE, TONES } from '../../../constants/theme.js';
import { isBatteryLow } from '../../../functions/shared/devices.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../constants.js';
import { useDeviceStatus } from '../hooks/useDevice.js';
import { deviceRoute } from '../utils/describe.js';
import { TILE_ICON_PX, TILE_PADDING_PX } from '../utils/homeRows.js';

const TROUBLE_TONES = ['alarm', 'caution'];

/**
 * A device's card on Home. `describe(device, now)` gives its status, and `children` any warning under it. A `picture`
 * lies beside the words, or above them in a narrow card.
 */
export default function DeviceTile({ device, describe, picture, children }) {
    const { alarmRing } = usePalette();
    const alone = useContext(AloneInRow);
    const status = useDeviceStatus(device, describe);
    const tone = TROUBLE_TONES.includes(status.tone) ? status.tone : 'accent';
    const { icon } = KIND_LOOKS[device.kind];
    return (
        <Card
            flush
            onPress={goTo(deviceRoute(device))}
            style={[styles.tile, alone && styles.abreast, tone === 'alarm' && { borderColor: alarmRing }]}
        >
            <View style={styles.body}>
                {alone && !picture && <IconBadge icon={icon} tone={tone} size={40} />}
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
            </View>
            {picture && <View style={[styles.picture, alone && styles.pictureBeside]}>{picture}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    // Reversed, so that the picture is last in the tree and a screen reader starts with the name.
    tile: { flexGrow: 1, flexDirection: 'column-reverse', borderRadius: RADIUS.md },
    abreast: { flexDirection: 'row-reverse' },
    body: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        gap: SPACE.md,
        paddingHorizontal: TILE_PADDING_PX,
        paddingVertical: SPACE.sm,
    },
    picture: { minHeight: 72 },
    pictureBeside: { width: 128 },
    fill: { flex: 1 },
    heading: { flexDirection: 'row', gap: SPACE.xs },
    place: { maxWidth: '40%', textAlign: 'right' },
    facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
