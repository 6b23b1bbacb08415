import { StyleSheet, View } from 'react-native';

import Icon from '../Icon.jsx';
import LineMark from './LineMark.jsx';
import { RADIUS, TONES } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

/** A dot and its word. Trouble gets an icon instead, so that colour is never the only sign. */
export default function Status({ tone, words }) {
    const palette = usePalette();
    const { ink, icon } = TONES[tone];
    return (
        <View style={styles.status}>
            <LineMark>
                {tone === 'caution' || tone === 'alarm' ? (
                    <Icon name={icon} size={16} ink={ink} />
                ) : (
                    <View style={[styles.dot, { backgroundColor: palette[ink] }]} />
                )}
            </LineMark>
            <Text variant="smallStrong" ink={ink} style={styles.words}>
                {words}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', gap: 6, flexShrink: 1 },
    dot: { width: 9, height: 9, borderRadius: RADIUS.capsule },
    words: { flexShrink: 1 },
});
