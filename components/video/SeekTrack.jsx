import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACE, TOUCH_PX } from '../../constants/theme.js';
import { clamp } from '../../functions/shared/clamp.js';

const STEPS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

/** A strip to tap or drag along. `value` and `onSeek` are in fractions of it; a screen reader calls `onStep(±1)`. */
export default function SeekTrack({ label, value, valueText, onSeek, onStep, style, children }) {
    const [width, setWidth] = useState(1);
    const seek = ({ x }) => onSeek(clamp(x / width, 0, 1));
    const gestures = Gesture.Race(
        Gesture.Pan().runOnJS(true).activeOffsetX([-SPACE.xs, SPACE.xs]).onUpdate(seek),
        Gesture.Tap().runOnJS(true).onEnd(seek),
    );
    return (
        <GestureDetector gesture={gestures} touchAction="pan-y">
            <View
                accessible
                role="slider"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(value * 100)}
                aria-valuetext={valueText}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName])}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={[styles.track, style]}
            >
                {children}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ track: { minHeight: TOUCH_PX, justifyContent: 'center' } });
