/**
 * Stops the second tap of a double tap from hitting a control that the first tap brought under the finger. When the
 * tapped control disappears, changes its meaning or is covered, an invisible patch takes the taps on that spot for a
 * moment. The rest of the screen works as usual, and so does a control that is still in its place.
 */
import { usePathname } from 'expo-router';
import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;
const FINGER_RADIUS_PX = 32;
// A frightened person taps SOS several times, and must not hit Cancel. Somebody who keeps on tapping does get through.
const MAX_EXTRA_TAPS = 4;

// The latest tap, as `{ control, x, y, extraTaps }`. It is forgotten once it is too old to begin a double tap.
let lastTap = null;
let shielded = null;
let timer;
const listeners = new Set();

function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function shield(tap) {
    shielded = tap;
    listeners.forEach((listener) => listener());
}

function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => shield((lastTap = null)), DOUBLE_TAP_MS);
}

function absorbTap() {
    if (lastTap && ++lastTap.extraTaps < MAX_EXTRA_TAPS) restartTimer();
    return true;
}

const isShielded = (x, y) =>
    Boolean(shielded) && Math.max(Math.abs(x - shielded.x), Math.abs(y - shielded.y)) < FINGER_RADIUS_PX;

/** Gives the press handler for a control. `meaning` is what the control says, such as a button's title. */
export function useShieldedPress(onPress, meaning) {
    const control = useId();
    useLayoutEffect(() => () => void (lastTap?.control === control && shield(lastTap)), [control, meaning]);

    return function press(event) {
        const { pageX: x, pageY: y, detail: clicks } = event?.nativeEvent ?? {};
        // A press by a screen reader or a keyboard has no position and cannot hit the wrong control, so it is not
        // checked.
        if (x > 0 && clicks !== 0) {
            // A slow phone can queue the second tap before it has drawn the patch.
            if (isShielded(x, y)) return void absorbTap();
            lastTap = { control, x, y, extraTaps: 0 };
            shield(null);
            restartTimer();
        }
        onPress();
    };
}

// In a browser, a click on the patch would otherwise take the focus from a field that has just appeared.
const keepFocus = (event) => event.preventDefault();

/** Draws the patch. It is the last child of each window: the app's own, and that of every sheet and dialog. */
export default function DoubleTapShield() {
    const tap = useSyncExternalStore(subscribe, () => shielded);
    const pathname = usePathname();
    // When a window opens or the route changes, the control that was just tapped is covered, so its spot is shielded.
    useLayoutEffect(() => shield(lastTap), [pathname]);

    if (!tap) return null;
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            <View
                collapsable={false}
                onStartShouldSetResponder={absorbTap}
                onMouseDown={keepFocus}
                style={[styles.patch, { left: tap.x - FINGER_RADIUS_PX, top: tap.y - FINGER_RADIUS_PX }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { overflow: 'hidden', pointerEvents: 'box-none' },
    patch: { position: 'absolute', width: 2 * FINGER_RADIUS_PX, height: 2 * FINGER_RADIUS_PX },
});
