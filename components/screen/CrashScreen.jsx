import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { DIALOG_WIDTH_PX, PALETTES, SPACE } from '../../constants/theme.js';
import { PaletteContext } from '../../hooks/usePalette.js';
import { logError } from '../../services/log.js';
import { callEmergency } from '../../services/systemApps.js';
import Button from '../Button.jsx';
import EmptyState from '../states/EmptyState.jsx';

/** Replaces the whole app after a crash, so it cannot use the Redux store, and takes its theme from the phone. */
export default function CrashScreen({ error, retry }) {
    useEffect(() => logError(error, 'drawing a screen'), [error]);
    const palette = PALETTES[useColorScheme()] ?? PALETTES.dark;
    return (
        <PaletteContext value={palette}>
            <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
            <SafeAreaView role="main" style={[styles.screen, { backgroundColor: palette.page }]}>
                <ScrollView tabIndex={0} style={styles.words}>
                    <EmptyState
                        icon="alert-outline"
                        tone="caution"
                        title="Maigadi hit a problem"
                        text="It cannot show your devices or start an SOS until you retry. If you are in danger, call now."
                    />
                </ScrollView>
                <Button title="Retry" icon="refresh" onPress={retry} style={styles.button} />
                <Button kind="alarm" title="Call 112" icon="phone" onPress={callEmergency} style={styles.button} />
            </SafeAreaView>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.gutter },
    // Only the words scroll, so that large text never pushes the buttons out of view.
    words: { flexGrow: 0 },
    button: { width: '100%', maxWidth: DIALOG_WIDTH_PX },
});
