import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from './EmptyState.jsx';
import { SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import { selectOffline, selectSlow } from '../../services/connection.js';
import Text from '../Text.jsx';

/** Stands in for `what` until the server first answers. It never spins while offline. */
export default function Loading({ what }) {
    const { accent } = usePalette();
    const slow = useSelector(selectSlow);
    if (useSelector(selectOffline)) {
        const text = `Connect to the internet to load ${what}.`;
        return <EmptyState icon="cloud-off-outline" tone="neutral" title="Nothing saved on this phone" text={text} />;
    }
    return (
        <View accessible role="progressbar" aria-label={`Loading ${what}`} style={styles.loading}>
            <ActivityIndicator size="large" color={accent} aria-hidden />
            <Text variant="small" ink="inkSoft" centred>
                Loading {what}…
            </Text>
            {slow && (
                <Text variant="small" ink="inkSoft" centred>
                    Slow connection. This may take a few minutes.
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ loading: { gap: SPACE.md, paddingVertical: SPACE.xl } });
