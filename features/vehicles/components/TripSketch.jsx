import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { RADIUS } from '../../../constants/theme.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { fitSketch } from '../utils/mapShapes.js';

const SKETCH_PX = 48;
const MARGIN_PX = 9;

/** A thumbnail of a trip's route, with a dot where it ended. */
export default memo(function TripSketch({ sketch }) {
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
});

const styles = StyleSheet.create({ sketch: { borderRadius: RADIUS.sm } });
