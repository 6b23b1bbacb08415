import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import MapFrame from '../../../components/map/MapFrame.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { coordinatesOf, lengthInWords } from '../../../functions/shared/geo.js';
import { FRESH_FIX_MS, isApproximate } from '../../../functions/shared/sos.js';
import { ageInWords, lagosMoment, SECOND_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';

// On a tall screen the map grows, but leaves this much room for what is below it.
const LIVE_SIZE = { height: 190, leavePx: 660 };
const PAST_SIZE = { height: 240, leavePx: 700 };

function FixAge({ fix, live, clock }) {
    const now = useNow(SECOND_MS, clock);
    if (!live) return <Status tone="neutral" words={`Last position, ${lagosMoment(fix.at, now)}`} />;
    const fresh = now - fix.at < FRESH_FIX_MS;
    const words = `${fresh ? 'Located' : 'Last known place,'} ${ageInWords(fix.at, now)}`;
    return <Status tone={fresh ? 'live' : 'caution'} words={words} />;
}

function shapesOf(fix, trail, live) {
    const points = [...trail, fix];
    return {
        focus: live || trail.length < 2 ? [fix] : points,
        pins: [{ ...fix, id: 'last', ink: 'alarmRing', label: 'Last position' }],
        lines: trail.length > 0 ? [{ id: 'trail', points, ink: 'accent' }] : [],
        circles: fix.accuracyM ? [{ ...fix, id: 'accuracy', radiusM: fix.accuracyM, ink: 'alarmRing' }] : [],
    };
}

/** A `live` map follows the last position. Any other shows the whole trail. `clock` is the one that dated `fix`. */
export default function SosMap({ fix, trail, live, clock }) {
    const shapes = useMemo(() => fix && shapesOf(fix, trail, live), [fix, trail, live]);
    if (!fix) {
        const words = live
            ? { title: 'No location yet', detail: 'Your contacts will see it as soon as the phone finds it.' }
            : { title: 'No location', detail: 'The phone never sent its location.' };
        return (
            <RowGroup>
                <Row icon="crosshairs-question" tone="neutral" {...words} />
            </RowGroup>
        );
    }
    return (
        <MapFrame label="SOS map" {...(live ? LIVE_SIZE : PAST_SIZE)} {...shapes}>
            <View style={styles.caption}>
                <FixAge fix={fix} live={live} clock={clock} />
                <Text variant="small" ink="inkSoft" selectable>
                    {isApproximate(fix) ? 'About ' : ''}
                    {coordinatesOf(fix)}
                    {fix.accuracyM ? ` ±${lengthInWords(fix.accuracyM)}` : ''}
                </Text>
            </View>
        </MapFrame>
    );
}

const styles = StyleSheet.create({
    caption: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACE.md,
        padding: SPACE.md,
    },
});
