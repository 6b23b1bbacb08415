import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Text from '../../../../components/Text.jsx';
import { COUNTDOWN_MS } from '../../../../functions/shared/sos.js';
import { usePalette } from '../../../../hooks/usePalette.js';

const RING = { cx: 50, cy: 50, r: 47, strokeWidth: 4.5, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

export default function CountdownRing({ leftMs, seconds, size }) {
    const { onFill } = usePalette();
    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <Svg aria-hidden viewBox="0 0 100 100" width={size} height={size} style={styles.drawing}>
                <Circle {...RING} stroke={onFill} strokeOpacity={0.22} />
                <Circle
                    {...RING}
                    stroke={onFill}
                    strokeLinecap="round"
                    strokeDasharray={[AROUND, AROUND]}
                    strokeDashoffset={AROUND * (1 - leftMs / COUNTDOWN_MS)}
                />
            </Svg>
            <Text
                role="timer"
                aria-live="assertive"
                variant="display"
                ink="onFill"
                allowFontScaling={false}
                style={{ fontSize: size * 0.54, lineHeight: size * 0.66 }}
            >
                {seconds}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
