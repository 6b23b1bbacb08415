import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TONES } from '../../../constants/theme.js';
import { usePalette } from '../../../hooks/usePalette.js';

/** Small tinted labels, each `{ tone, icon, words }`, which wrap. */
export default function Tags({ tags }) {
    const palette = usePalette();
    if (tags.length === 0) return null;
    return (
        <View style={styles.tags}>
            {tags.map(({ tone, icon, words }) => (
                <View key={words} style={[styles.tag, { backgroundColor: palette[TONES[tone].tint] }]}>
                    <Icon name={icon} size={16} ink={TONES[tone].ink} />
                    <Text
                        variant={tone === 'neutral' ? 'small' : 'smallStrong'}
                        ink={TONES[tone].ink}
                        style={styles.words}
                    >
                        {words}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        maxWidth: '100%',
        paddingHorizontal: SPACE.sm,
        paddingVertical: 3,
        borderRadius: RADIUS.sm,
    },
    words: { flexShrink: 1 },
});
