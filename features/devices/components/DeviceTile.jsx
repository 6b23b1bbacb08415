import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import BatteryLevel from './BatteryLevel.jsx';
import { AloneInRow } from './TileRow.jsx';
import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../constants.js';
import { useDeviceStatus } from '../hooks/useDeviceStatus.js';
import { deviceRoute, placeOrKind } from '../utils/describe.js';
import { TILE_PADDING_PX } from '../utils/homeRows.js';

const TROUBLE_TONES = ['alarm', 'caution'];

/** A device's card on Home. `describe(device, now)` gives its status, and `children` any warning under it. */
export default function DeviceTile({ device, describe, children }) {
    const { alarmRing } = usePalette();
    const alone = useContext(AloneInRow);
    const status = useDeviceStatus(device, describe);
    const { tone } = status;
    const battery = <BatteryLevel device={device} />;
    return (
        <Card
            onPress={goTo(deviceRoute(device))}
            style={[styles.tile, alone && styles.abreast, tone === 'alarm' && { borderColor: alarmRing }]}
        >
            <IconBadge icon={KIND_LOOKS[device.kind].icon} tone={TROUBLE_TONES.includes(tone) ? tone : 'accent'} />
            <View style={[styles.body, alone && styles.fill]}>
                <View>
                    <Text variant="strong">{device.name}</Text>
                    <Text variant="small" ink="inkSoft">
                        {placeOrKind(device)}
                    </Text>
                </View>
                <View style={styles.facts}>
                    <Status {...status} />
                    {alone && battery}
                </View>
                {children}
            </View>
            {!alone && <View style={styles.corner}>{battery}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, padding: TILE_PADDING_PX },
    abreast: { flexDirection: 'row' },
    body: { flexGrow: 1, gap: SPACE.sm },
    fill: { flexBasis: 0 },
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: SPACE.sm,
        marginTop: 'auto',
    },
    // Last in the tree, so that a screen reader starts with the name.
    corner: { position: 'absolute', top: TILE_PADDING_PX, right: SPACE.md },
});
