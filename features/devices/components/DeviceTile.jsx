import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import BatteryLevel from './BatteryLevel.jsx';
import { TileShape } from './TileRow.jsx';
import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { isTrouble, RADIUS, SPACE } from '../../../constants/theme.js';
import { isBatteryLow } from '../../../functions/shared/devices.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../constants.js';
import { useDeviceStatus } from '../hooks/useDevice.js';
import { deviceRoute } from '../utils/describe.js';
import { TILE_BADGE_PX, TILE_PADDING_PX } from '../utils/homeRows.js';

const PICTURE_RATIO = 16 / 9;

/** A device's card on Home. `describe(device, now)` gives its status, and `children` are any warnings that follow it. */
export default function DeviceTile({ device, describe, picture, children }) {
    const { alarmRing } = usePalette();
    const { alone, pictureAbove, cardPx, picturePx } = useContext(TileShape);
    const cramped = useCramped();
    const status = useDeviceStatus(device, describe);
    const tone = isTrouble(status.tone) ? status.tone : 'accent';
    const isBeside = !pictureAbove && !cramped;
    return (
        <Card
            flush
            onPress={goTo(deviceRoute(device))}
            style={[styles.tile, isBeside && styles.abreast, tone === 'alarm' && { borderColor: alarmRing }]}
        >
            <View style={[styles.body, { minHeight: cardPx - 2 }]}>
                {!picture && !cramped && (
                    <IconBadge icon={KIND_LOOKS[device.kind].icon} tone={tone} size={TILE_BADGE_PX} />
                )}
                <View style={styles.words}>
                    <Text variant="smallStrong">{device.name}</Text>
                    <View style={styles.facts}>
                        <Status quiet {...status} />
                        {isBatteryLow(device) && <BatteryLevel device={device} />}
                        {children}
                        {alone && Boolean(device.place) && (
                            <Text variant="small" ink="inkSoft" style={styles.place}>
                                {device.place}
                            </Text>
                        )}
                    </View>
                </View>
            </View>
            {picture && (
                <View
                    style={[
                        { minHeight: picturePx },
                        isBeside && [styles.beside, { width: picturePx * PICTURE_RATIO }],
                    ]}
                >
                    {picture}
                </View>
            )}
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
        alignItems: 'center',
        gap: SPACE.sm,
        paddingHorizontal: TILE_PADDING_PX,
        paddingVertical: 5,
    },
    beside: { maxWidth: '48%' },
    // With `flex: 1` the words would count for nothing in the width of a card that is sized by its content.
    words: { flexGrow: 1, flexShrink: 1 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
    place: { flexShrink: 1 },
});
