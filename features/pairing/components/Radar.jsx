import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import Icon from '../../../components/Icon.jsx';
import { SPACE } from '../../../constants/theme.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { remoteness } from '../utils/signal.js';

const MAX_SIZE_PX = 400;
const TURN_MS = 2600;
const VIEW_BOX = '-100 -100 200 200';
const RINGS = [98, 72, 46];
const NEAREST_BLIP = 32;
const FARTHEST_BLIP = 88;
const TAIL_SLICES = 24;
const SLICE_RAD = 0.06;
const GOLDEN_ANGLE_RAD = 2.39996;

const pointAt = (angleRad, radius) => [radius * Math.sin(angleRad), -radius * Math.cos(angleRad)];

/** Bluetooth gives no direction, so a lock's name picks one that stays put. */
const bearingOf = (name) =>
    [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 997, 0) * GOLDEN_ANGLE_RAD;

function Sweep({ colour }) {
    const turns = useSharedValue(0);
    const spin = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }));
    useEffect(() => turns.set(withRepeat(withTiming(1, { duration: TURN_MS, easing: Easing.linear }), -1)), [turns]);
    const [rim] = RINGS;
    return (
        <Animated.View style={[StyleSheet.absoluteFill, spin]}>
            <Svg viewBox={VIEW_BOX} width="100%" height="100%">
                {Array.from({ length: TAIL_SLICES }, (_, slice) => (
                    <Path
                        key={slice}
                        d={`M0,0 L${pointAt(-(slice + 1) * SLICE_RAD, rim)} A${rim},${rim} 0 0 1 0,${-rim} Z`}
                        fill={colour}
                        opacity={0.018}
                    />
                ))}
                <Path d={`M0,0 V${-rim}`} stroke={colour} strokeWidth={1.2} />
            </Svg>
        </Animated.View>
    );
}

/** A picture of the scan: the stronger a lock's signal, the nearer its dot is to the phone in the middle. */
export default function Radar({ locks = [], scanning, heightShare }) {
    const palette = usePalette();
    const { width, height } = useWindowDimensions();
    const size = Math.min(MAX_SIZE_PX, width - 2 * SPACE.gutter, height * heightShare);
    const layer = { viewBox: VIEW_BOX, width: size, height: size, style: StyleSheet.absoluteFill };
    return (
        <View aria-hidden style={[styles.radar, { width: size, height: size }]}>
            <Svg {...layer}>
                {RINGS.map((radius) => (
                    <Circle key={radius} r={radius} fill={palette.card} stroke={palette.outline} strokeWidth={0.4} />
                ))}
                <Path d="M-98,0 H98 M0,-98 V98" stroke={palette.hairline} strokeWidth={0.6} />
            </Svg>
            {scanning && <Sweep colour={palette.accent} />}
            <Svg {...layer}>
                <Circle r={17} fill={palette.accentFill} />
                {locks.map(({ name, rssi }) => {
                    const [cx, cy] = pointAt(
                        bearingOf(name),
                        NEAREST_BLIP + remoteness(rssi) * (FARTHEST_BLIP - NEAREST_BLIP),
                    );
                    return (
                        <G key={name} fill={palette.live}>
                            <Circle cx={cx} cy={cy} r={9} opacity={0.25} />
                            <Circle cx={cx} cy={cy} r={4.5} />
                        </G>
                    );
                })}
            </Svg>
            <View>
                <Icon name="cellphone" ink="onFill" size={size * 0.09} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({ radar: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' } });
