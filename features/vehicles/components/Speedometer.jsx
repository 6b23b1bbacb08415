import { StyleSheet, View } from 'react-native';

import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE, TONES } from '../../../constants/theme.js';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';
import { isMoving } from '../../../functions/shared/fixes.js';
import { compassPoint, coordinatesOf } from '../../../functions/shared/geo.js';
import { ageInWords, SECOND_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import BatteryLevel from '../../devices/components/BatteryLevel.jsx';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { engineStatus } from '../utils/engineWords.js';
import { motionStatus } from '../utils/vehicleStatus.js';

/** What the vehicle is doing, and how old that is. It leads with the speed, or with the place once the vehicle is at rest. */
export default function Speedometer({ device }) {
    const now = useNow(SECOND_MS);
    const { position } = device.vehicle;
    const { tone, words, stale, atRest } = useDeviceStatus(device, () => motionStatus(device, now));
    // A parked vehicle's last position may have been taken while it was still moving, and that speed would mislead.
    const showsSpeed = position.speedKmh !== null && !(atRest && isMoving(position));
    const isHeading = !stale && isMoving(position) && position.heading !== null;
    return (
        <View style={styles.panel}>
            <View style={styles.line}>
                {atRest && (
                    <Text variant="strong" ink={TONES[tone].ink} style={styles.place}>
                        {words}
                    </Text>
                )}
                {showsSpeed && (
                    <Text variant="smallStrong" ink="inkSoft">
                        {stale && 'was '}
                        {position.derived && 'about '}
                        <Text variant={atRest ? 'smallStrong' : 'display'} ink={stale || atRest ? 'inkSoft' : 'ink'}>
                            {Math.round(position.speedKmh)}
                        </Text>{' '}
                        km/h
                    </Text>
                )}
                {!atRest && (
                    <Status tone={tone} words={isHeading ? `${words} ${compassPoint(position.heading)}` : words} />
                )}
            </View>
            <View style={styles.line}>
                <Text variant="small" ink="inkSoft" selectable>
                    {coordinatesOf(position)}
                </Text>
                <Text variant="small" ink={stale ? 'caution' : 'inkSoft'}>
                    {atRest ? 'Located' : 'Seen'} {ageInWords(position.at, now)}
                </Text>
            </View>
            <View style={styles.line}>
                {mayEngineBeCut(device) && <Status {...engineStatus(device)} />}
                <BatteryLevel device={device} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    place: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACE.sm,
    },
});
