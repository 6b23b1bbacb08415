import { StyleSheet, View } from 'react-native';

import { PICTURE_SHADE } from './OnPicture.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Tappable from '../Tappable.jsx';
import Text from '../Text.jsx';

/**
 * One choice among `options`, a `{ value: title }` map, that lies on a picture. It is drawn slimmer than the area that
 * takes a tap, so that it hides less of the picture.
 */
export default function PictureSwitch({ label, options, value, onChange }) {
    const { accentFill } = usePalette();
    return (
        <View role="radiogroup" aria-label={label} style={styles.switch}>
            <View style={styles.track} />
            {Object.entries(options).map(([option, title]) => {
                const chosen = option === value;
                return (
                    <Tappable
                        key={option}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option)}
                        style={styles.option}
                    >
                        <View style={[styles.pill, chosen && { backgroundColor: accentFill }]}>
                            <Text variant="smallStrong" ink={chosen ? 'onFill' : 'ink'} maxFontSizeMultiplier={1.2}>
                                {title}
                            </Text>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    switch: { flexDirection: 'row', marginVertical: -6, paddingHorizontal: 3 },
    track: {
        position: 'absolute',
        top: 6,
        right: 0,
        bottom: 6,
        left: 0,
        borderRadius: RADIUS.capsule,
        backgroundColor: PICTURE_SHADE,
    },
    option: { height: TOUCH_PX, justifyContent: 'center' },
    pill: { height: 30, justifyContent: 'center', paddingHorizontal: SPACE.sm, borderRadius: 15 },
});
