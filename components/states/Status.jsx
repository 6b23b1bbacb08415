import { StyleSheet, View } from 'react-native';

import Icon from '../Icon.jsx';
import LineMark from './LineMark.jsx';
import { isTrouble, RADIUS, TONES } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

/**
 * A dot and its words. Trouble gets an icon instead, so that colour is never the only sign. Set `quiet` where many
 * statuses show together: only the dot is then coloured, unless there is trouble.
 */
export default function Status({ tone, words, quiet }) {
    const palette = usePalette();
    const { ink, icon, dot = ink } = TONES[tone];
    const look = quiet && !isTrouble(tone) ? { variant: 'small', ink: 'ink' } : { variant: 'smallStrong', ink };
    return (
        <View style={styles.status}>
            <LineMark>
                {isTrouble(tone) ? (
                    <Icon name={icon} size={16} ink={ink} />
                ) : (
                    <View style={[styles.dot, { backgroundColor: palette[dot] }]} />
                )}
            </LineMark>
            <Text {...look} style={styles.words}>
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
