import { StyleSheet, View } from 'react-native';

import IconBadge from './IconBadge.jsx';
import Text from './Text.jsx';
import { SPACE } from '../constants/metrics.js';

/** `children` are the buttons that say what to do next. */
export default function EmptyState({ icon, tone, title, text, children }) {
    return (
        <View style={styles.empty}>
            <IconBadge icon={icon} tone={tone} size={76} />
            <View style={styles.words}>
                <Text variant="heading" level={2} centred>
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
    words: { gap: SPACE.sm, maxWidth: 340 },
});
