import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePalette } from '../../hooks/usePalette.js';

/** The dimmed layer under a sheet or dialog. It steps aside when an alarm or SOS opens over its screen. */
export default function Overlay({ label, undimmed, onClose, style, children }) {
    const { scrim } = usePalette();
    if (!useIsFocused()) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={label}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={[styles.fill, !undimmed && { backgroundColor: scrim }]}>
                <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
                    <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                    {children}
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
