import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Tappable from './Tappable.jsx';
import Text from './Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

const FOUR_ABREAST_PX = 360;

// A tab only says where you are, so it is quieter than a choice or the screen's main button.
const CHOSEN_TAB = { ink: 'accent', fill: 'accentTint', border: 'accent' };
const CHOSEN_OPTION = { ink: 'onFill', fill: 'accentFill', border: 'accentFill' };

/** One choice among `options`, a `{ value: title }` map. With `tabs`, it switches what the screen shows. */
export default function Segments({ label, options, value, onChange, tabs }) {
    const palette = usePalette();
    const { width, fontScale } = useWindowDimensions();
    const inPairs = Object.keys(options).length === 4 && width / fontScale < FOUR_ABREAST_PX;
    const { ink, fill, border } = tabs ? CHOSEN_TAB : CHOSEN_OPTION;
    return (
        <View
            role={tabs ? 'tablist' : 'radiogroup'}
            aria-label={label}
            style={[styles.track, { backgroundColor: palette.card, borderColor: palette.hairline }]}
        >
            {Object.entries(options).map(([option, title]) => {
                const chosen = option === value;
                return (
                    <Tappable
                        key={option}
                        {...(tabs
                            ? { role: 'tab', 'aria-selected': chosen }
                            : { role: 'radio', 'aria-checked': chosen })}
                        onPress={() => onChange(option)}
                        style={[
                            styles.segment,
                            inPairs && styles.half,
                            chosen && { backgroundColor: palette[fill], borderColor: palette[border] },
                        ]}
                    >
                        <Text variant="smallStrong" ink={chosen ? ink : 'inkSoft'} centred>
                            {title}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderWidth: 1, borderRadius: RADIUS.xl },
    half: { flexBasis: '50%' },
    segment: {
        flexGrow: 1,
        minWidth: TOUCH_PX,
        maxWidth: '100%',
        minHeight: TOUCH_PX,
        justifyContent: 'center',
        paddingHorizontal: SPACE.sm - 1,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: TOUCH_PX / 2,
    },
});
