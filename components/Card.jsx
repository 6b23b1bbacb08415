import { StyleSheet, View } from 'react-native';

import Tappable from './Tappable.jsx';
import { RADIUS, SPACE } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

/** `flush` drops the padding, for a picture or rows that run to the edge. */
export default function Card({ flush, style, ...rest }) {
    const palette = usePalette();
    const Surface = rest.onPress ? Tappable : View;
    const look = { backgroundColor: palette.card, borderColor: palette.hairline };
    return <Surface style={[styles.card, !flush && styles.padded, look, style]} {...rest} />;
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.lg, borderWidth: 1, overflow: 'hidden' },
    padded: { padding: SPACE.lg, gap: SPACE.md },
});
