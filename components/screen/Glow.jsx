import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette.js';

export default function Glow() {
    const { glow, glowOpacity } = usePalette();
    const id = useId();
    return (
        <Svg aria-hidden width="100%" height={340} viewBox="0 0 100 100" preserveAspectRatio="none" style={styles.glow}>
            <Defs>
                <RadialGradient id={id} cx="50" cy="-8" r="92" gradientUnits="userSpaceOnUse">
                    <Stop offset="0" stopColor={glow} stopOpacity={glowOpacity} />
                    <Stop offset="1" stopColor={glow} stopOpacity="0" />
                </RadialGradient>
            </Defs>
            <Rect width="100" height="100" fill={`url(#${id})`} />
        </Svg>
    );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
