import { ScrollView, StyleSheet } from 'react-native';

import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import { SPACE } from '../constants/metrics.js';
import { usePalette } from '../hooks/usePalette.js';
import { callEmergency } from '../services/emergencyCall.js';

/** Shown in place of everything, so it leans on no store or provider. */
export default function CrashScreen({ retry }) {
    return (
        <ScrollView role="main" style={{ backgroundColor: usePalette().page }} contentContainerStyle={styles.content}>
            <EmptyState
                icon="alert-outline"
                tone="caution"
                title="Maigadi hit a problem"
                text="It cannot show your devices or start an SOS until you retry. If you are in danger, call now."
            />
            <Button title="Retry" icon="refresh" onPress={retry} />
            <Button kind="alarm" title="Call 112" icon="phone" onPress={callEmergency} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md, padding: SPACE.gutter },
});
