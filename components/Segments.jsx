import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

// On a narrower screen, four options go in pairs and icons are left out.
const ROOMY_PX = 360;

// A tab only says where you are, so it is quieter than a choice or the screen's main button.
const CHOSEN_TAB = { ink: 'accent', fill: 'accentTint', border: 'accent' };
const CHOSEN_OPTION = { ink: 'onFill', fill: 'accentFill', border: 'accentFill' };

/**
 * One choice among `options`, a `{ value: title }` map, each with its icon if there are `icons`. With `tabs`, it
 * switches what the screen shows. Set `onCard` when it lies on a card, so that its background differs from the card's.
 */
export default function Segments({ label, options, value, onChange, icons, tabs, onCard }) {
    const palette = usePalette();
    const { width, fontScale } = useWindowDimensions();
    const isNarrow = width / fontScale < ROOMY_PX;
    const inPairs = Object.keys(options).length === 4 && isNarrow;
    const track = onCard
        ? { backgroundColor: palette[palette.scheme === 'dark' ? 'page' : 'raised'] }
        : [styles.raised, { backgroundColor: palette.card, borderColor: palette.hairline }];
    const { ink, fill, border } = tabs ? CHOSEN_TAB : CHOSEN_OPTION;
    return (
        <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, track]}>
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
                        {icons && !isNarrow && <Icon name={icons[option]} size={18} ink={chosen ? ink : 'inkSoft'} />}
                        <Text variant="smallStrong" ink={chosen ? ink : 'inkSoft'} centred style={styles.title}>
                            {title}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.xl },
    raised: { padding: 3, borderWidth: 1 },
    title: { flexShrink: 1 },
    half: { flexBasis: '50%' },
    segment: {
        flexGrow: 1,
        minWidth: TOUCH_PX,
        maxWidth: '100%',
        minHeight: TOUCH_PX,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
        paddingHorizontal: SPACE.sm - 1,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: TOUCH_PX / 2,
    },
});
