import { ScrollView, StyleSheet, View } from 'react-native';

import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';
import { RADIUS, SPACE, TONES, TOUCH_PX } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

/**
 * One choice among `options`, a `{ value: title }` map, in a line that scrolls sideways. With `wraps` it takes more
 * lines instead, so that every option is in view. `marks` gives any option a `{ tone, words }` to show after its title.
 */
export default function Chips({ label, options, marks = {}, value, onChange, wraps }) {
    const palette = usePalette();

    function drawChip([option, title]) {
        const [chosen, mark] = [option === value, marks[option]];
        const { ink, tint, icon } = TONES[mark?.tone] ?? {};
        const look = {
            backgroundColor: palette[chosen ? 'accentFill' : (tint ?? 'card')],
            borderColor: palette[ink ?? 'hairline'],
        };
        const wordsInk = chosen ? 'onFill' : (ink ?? 'inkSoft');
        return (
            <Tappable
                key={option}
                role="radio"
                aria-checked={chosen}
                onPress={() => onChange(option)}
                style={[styles.chip, look]}
            >
                {mark && <Icon name={icon} size={18} ink={wordsInk} />}
                <Text variant="smallStrong" ink={wordsInk} style={styles.title}>
                    {mark ? `${title} · ${mark.words}` : title}
                </Text>
            </Tappable>
        );
    }

    const group = { role: 'radiogroup', 'aria-label': label, children: Object.entries(options).map(drawChip) };
    if (wraps) return <View {...group} style={styles.wrapped} />;
    return (
        <ScrollView
            {...group}
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.line}
            contentContainerStyle={styles.chips}
        />
    );
}

const styles = StyleSheet.create({
    line: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
    chips: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
    wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    title: { flexShrink: 1 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        maxWidth: '100%',
        minHeight: TOUCH_PX,
        paddingHorizontal: SPACE.gutter,
        borderWidth: 1,
        borderRadius: RADIUS.capsule,
    },
});
