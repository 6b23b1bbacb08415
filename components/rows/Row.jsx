import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import Icon from '../Icon.jsx';
import IconBadge from '../IconBadge.jsx';
import Tappable from '../Tappable.jsx';
import Text from '../Text.jsx';

/** One line of a list. `children` go under the title; `start` stands in for an icon, and `end` replaces the chevron. */
export default function Row({ icon, tone, title, detail, start, end, children, ...rest }) {
    const Surface = rest.onPress ? Tappable : View;
    const cramped = useCramped();
    const badge = icon ? <IconBadge icon={icon} tone={tone} /> : start;
    return (
        <Surface style={styles.row} {...(rest.onPress && { meaning: title })} {...rest}>
            {!cramped && badge}
            <View style={styles.words}>
                {cramped && start}
                <Text variant="strong">{title}</Text>
                {Boolean(detail) && (
                    <Text variant="small" ink="inkSoft">
                        {detail}
                    </Text>
                )}
                {children}
            </View>
            {end ?? (rest.onPress && <Icon name="chevron-right" ink="inkSoft" style={styles.chevron} />)}
        </Surface>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        minHeight: 60,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
    },
    words: { flex: 1, gap: 2 },
    // The chevron icon has wide empty sides, and a small phone needs that room for words.
    chevron: { marginHorizontal: -6 },
});
