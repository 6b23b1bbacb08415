import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastProvider } from 'react-native-toast-notifications';

import { DIALOG_WIDTH_PX, SLIDE_MS, SOS_CIRCLE_PX, SPACE } from '../../constants/metrics.js';
import { usePalette } from '../../hooks/usePalette.js';
import Notice from '../states/Notice.jsx';

const SHOWN_MS = 4000;
const ABOVE_DOCK_PX = 2 * SOS_CIRCLE_PX;

function Toast({ tone, words }) {
    const { outline } = usePalette();
    useEffect(() => void AccessibilityInfo.announceForAccessibility(words), [words]);
    return <Notice tone={tone} text={words} style={[styles.toast, { borderColor: outline }]} />;
}

export default function Toasts({ children }) {
    return (
        <ToastProvider
            duration={SHOWN_MS}
            animationDuration={useReducedMotion() ? 0 : SLIDE_MS}
            offsetBottom={ABOVE_DOCK_PX}
            renderToast={({ type, message }) => Boolean(message) && <Toast tone={type} words={message} />}
        >
            {children}
        </ToastProvider>
    );
}

const styles = StyleSheet.create({
    toast: { width: '90%', maxWidth: DIALOG_WIDTH_PX, marginTop: SPACE.sm, borderWidth: 1 },
});
