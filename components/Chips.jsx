import { ScrollView, StyleSheet } from 'react-native';

import Tappable from './Tappable.jsx';
import Text from './Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../constants/metrics.js';
import { usePalette } from '../hooks/usePalette.js';

/** One choice among `options`, a `{ value: title }` map, in a line that scrolls sideways. */
export default function Chips({ label, options, value, onChange }) {
    const palette = usePalette();
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={label}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.line}
            contentContainerStyle={styles.chips}
        >
            {Object.entries(options).map(([option, title]) => {
                const chosen = option === value;
                const look = {
                    backgroundColor: palette[chosen ? 'accentFill' : 'card'],
                    borderColor: palette.hairline,
                };
                return (
                    <Tappable
                        key={option}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option)}
                        style={[styles.chip, look]}
                    >
                        <Text variant="smallStrong" ink={chosen ? 'onFill' : 'inkSoft'}>
                            {title}
                        </Text>
                    </Tappable>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    line: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
    chips: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
    chip: {
        justifyContent: 'center',
        minHeight: TOUCH_PX,
        paddingHorizontal: SPACE.gutter,
        borderWidth: 1,
        borderRadius: RADIUS.capsule,
    },
});
