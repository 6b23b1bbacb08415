import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from './EmptyState.jsx';
import { SPACE } from '../constants/metrics.js';
import { usePalette } from '../hooks/usePalette.js';
import { selectOffline } from '../services/connection.js';

/** Stands in for `what` until the server first answers. It never spins while offline. */
export default function Loading({ what }) {
    const { accent } = usePalette();
    if (useSelector(selectOffline)) {
        const text = `Connect to the internet to load ${what}.`;
        return <EmptyState icon="cloud-off-outline" tone="neutral" title="Nothing saved on this phone" text={text} />;
    }
    return <ActivityIndicator size="large" color={accent} aria-label={`Loading ${what}`} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xl } });
