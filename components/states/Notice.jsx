import { StyleSheet, View } from 'react-native';

import Icon from '../Icon.jsx';
import LineMark from './LineMark.jsx';
import { RADIUS, SPACE, TONES } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

/** A tinted note. It shows nothing without a title or text, so a form can pass its `problem` as it is. */
export default function Notice({ tone = 'caution', icon = TONES[tone].icon, title, text, children, style }) {
    const palette = usePalette();
    if (!title && !text) return null;
    const { ink, tint } = TONES[tone];
    return (
        <View
            role={tone === 'caution' ? 'alert' : undefined}
            style={[styles.notice, { backgroundColor: palette[tint] }, style]}
        >
            <View style={styles.line}>
                <LineMark>
                    <Icon name={icon} size={20} ink={ink} />
                </LineMark>
                <View style={styles.words}>
                    {Boolean(title) && (
                        <Text variant="smallStrong" ink={ink}>
                            {title}
                        </Text>
                    )}
                    {Boolean(text) && <Text variant="small">{text}</Text>}
                </View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.md },
    line: { flexDirection: 'row', gap: SPACE.sm },
    words: { flex: 1, gap: 2 },
});
