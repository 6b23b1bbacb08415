import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP_PX = 10;

/** Pinch or double-tap to zoom, and drag to look around. At normal size a drag scrolls the screen. */
export default function PinchZoom({ onTap, children }) {
    const [zoomed, setZoomed] = useState(false);
    const size = useSharedValue({ width: 0, height: 0 });
    const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

    function settle({ scale, x, y }) {
        'worklet';
        const slack = (scale - 1) / 2;
        const { width, height } = size.get();
        zoom.set({ scale, x: clamp(x, -slack * width, slack * width), y: clamp(y, -slack * height, slack * height) });
    }

    // Keeps the point under the fingers where it is.
    function scaleAbout(pointX, pointY, wanted) {
        'worklet';
        const { scale, x, y } = zoom.get();
        const next = clamp(wanted, 1, MAX_SCALE);
        const pull = 1 - next / scale;
        const { width, height } = size.get();
        settle({ scale: next, x: x + (pointX - width / 2 - x) * pull, y: y + (pointY - height / 2 - y) * pull });
        if (next > 1 !== scale > 1) scheduleOnRN(setZoomed, next > 1);
    }

    function onLayout({ nativeEvent: { layout } }) {
        size.set({ width: layout.width, height: layout.height });
        zoom.set({ scale: 1, x: 0, y: 0 });
        setZoomed(false);
    }

    const gestures = Gesture.Simultaneous(
        Gesture.Pinch().onChange((pinch) =>
            scaleAbout(pinch.focalX, pinch.focalY, zoom.get().scale * pinch.scaleChange),
        ),
        Gesture.Exclusive(
            Gesture.Tap()
                .numberOfTaps(2)
                .onEnd(({ x, y }) => scaleAbout(x, y, zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE)),
            Gesture.Tap()
                .runOnJS(true)
                .maxDistance(TAP_SLOP_PX)
                .onEnd(() => onTap()),
        ),
        Gesture.Pan()
            .enabled(zoomed)
            .onChange(({ changeX, changeY }) => {
                const { scale, x, y } = zoom.get();
                settle({ scale, x: x + changeX, y: y + changeY });
            }),
    );
    const magnified = useAnimatedStyle(() => {
        const { scale, x, y } = zoom.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={gestures} touchAction={zoomed ? 'none' : 'pan-y'}>
            <View collapsable={false} onLayout={onLayout} style={StyleSheet.absoluteFill}>
                <Animated.View style={[StyleSheet.absoluteFill, magnified]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
