import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import Row from '../../../components/rows/Row.jsx';
import Status from '../../../components/states/Status.jsx';
import { RADIUS } from '../../../constants/metrics.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { fitSketch } from '../utils/mapShapes.js';
import { distanceWords, durationWords } from '../utils/measures.js';
import { tripTimes } from '../utils/tripDays.js';

const SKETCH_PX = 56;
const MARGIN_PX = 10;

function Sketch({ sketch }) {
    const { accent, accentTint, live } = usePalette();
    const points = fitSketch(sketch).map((point) =>
        point.map((unit) => MARGIN_PX + unit * (SKETCH_PX - 2 * MARGIN_PX)),
    );
    const [endX, endY] = points.at(-1);
    return (
        <View aria-hidden style={[styles.sketch, { backgroundColor: accentTint }]}>
            <Svg width={SKETCH_PX} height={SKETCH_PX}>
                <Polyline
                    points={points.join(' ')}
                    fill="none"
                    stroke={accent}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle cx={endX} cy={endY} r={4} fill={live} stroke={accentTint} strokeWidth={1.5} />
            </Svg>
        </View>
    );
}

export default memo(function TripRow({ trip, onOpen }) {
    return (
        <Row
            title={tripTimes(trip)}
            detail={`${distanceWords(trip.distanceKm)} · ${durationWords(trip.endAt - trip.startAt)}`}
            end={<Sketch sketch={trip.sketch} />}
            onPress={() => onOpen(trip.id)}
        >
            {trip.underway && <Status tone="accent" words="In progress" />}
        </Row>
    );
});

const styles = StyleSheet.create({ sketch: { borderRadius: RADIUS.md } });
