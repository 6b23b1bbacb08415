import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastProvider } from 'react-native-toast-notifications';

import { DIALOG_WIDTH_PX, SLIDE_MS, SOS_CIRCLE_PX, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Notice from '../states/Notice.jsx';

const SHOWN_MS = 4000;
const ABOVE_DOCK_PX = 2 * SOS_CIRCLE_PX;

function Toast({ tone, words }) {
    const { outline } = usePalette();
    useEffect(() => void AccessibilityInfo.announceForAccessibility(words), [words]);
    return <Notice tone={tone} text={words} style={[styles.toast, { borderColor: outline }]} />;
}

/** Draws what `showToast` says, over the screens. Taps pass through it. */
export default function Toasts() {
    return (
        <View style={[StyleSheet.absoluteFill, styles.layer]}>
            <ToastProvider
                duration={SHOWN_MS}
                animationDuration={useReducedMotion() ? 0 : SLIDE_MS}
                offsetBottom={ABOVE_DOCK_PX}
                swipeEnabled={false}
                renderToast={({ type, message }) => Boolean(message) && <Toast tone={type} words={message} />}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // The library pads its containers by the safe area even when they are empty, and the padding would take taps. In a
    // browser it turns pointer events back on for them, so there they are made invisible as well.
    layer: { pointerEvents: 'none', visibility: 'hidden' },
    toast: {
        width: '90%',
        maxWidth: DIALOG_WIDTH_PX,
        marginTop: SPACE.sm,
        borderWidth: 1,
        pointerEvents: 'none',
        visibility: 'visible',
    },
});
