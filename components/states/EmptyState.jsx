import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import IconBadge from '../IconBadge.jsx';
import Text from '../Text.jsx';

/**
 * `children` are the buttons that say what to do next. Set `named` when the title holds a name that somebody typed,
 * because the heading's typeface lacks the Yoruba, Igbo and Hausa letters.
 */
export default function EmptyState({ icon, tone, title, named, text, children }) {
    const cramped = useCramped();
    return (
        <View style={styles.empty}>
            {!cramped && <IconBadge icon={icon} tone={tone} size={76} />}
            <View style={styles.words}>
                <Text variant={named ? 'name' : 'heading'} level={2} centred>
                    {title}
                </Text>
                <Text ink="inkSoft" centred>
                    {text}
                </Text>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { alignItems: 'center', gap: SPACE.gutter, paddingVertical: SPACE.xl },
    words: { gap: SPACE.sm, width: '100%', maxWidth: 340 },
});
