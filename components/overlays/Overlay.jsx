import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { InsideModal, useKeyboardInModal, useModalTurn } from './nativeModal.js';
import { usePalette } from '../../hooks/usePalette.js';
import DoubleTapShield, { useShieldedPress } from '../DoubleTapShield.jsx';

// The `setCovered` of each window that is open, oldest first.
const openWindows = [];

/** Whether a newer sheet or dialog lies over this one, which a screen reader must then pass over. */
function useIsCovered() {
    const [covered, setCovered] = useState(false);
    useLayoutEffect(() => {
        openWindows.at(-1)?.(true);
        openWindows.push(setCovered);
        return () => {
            openWindows.splice(openWindows.indexOf(setCovered), 1);
            openWindows.at(-1)?.(false);
        };
    }, []);
    return covered;
}

function ModalWindow({ label, undimmed, onClose, style, children }) {
    const { scrim } = usePalette();
    const covered = useIsCovered();
    const onShow = useKeyboardInModal();
    const tapOutside = useShieldedPress(onClose);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={label}
            aria-hidden={covered}
            onShow={onShow}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={[styles.fill, !undimmed && { backgroundColor: scrim }]}>
                <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
                    <Pressable aria-hidden tabIndex={-1} onPress={tapOutside} style={StyleSheet.absoluteFill} />
                    <InsideModal value>{children}</InsideModal>
                </KeyboardAvoidingView>
                {/* A new title means new content, so the key makes the shield treat it as a new window. */}
                <DoubleTapShield key={label} />
            </GestureHandlerRootView>
        </Modal>
    );
}

/**
 * The dimmed layer under a sheet or dialog. It hides, with all that is on it, while an alarm or SOS covers its screen.
 */
export default function Overlay(props) {
    return useModalTurn(useIsFocused()) ? <ModalWindow {...props} /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
