import { StyleSheet } from 'react-native';

import { FIXED_TEXT_SCALE, RADIUS, SPACE, TONES, TOUCH_PX } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import { usePalette } from '../../hooks/usePalette.js';
import Icon from '../Icon.jsx';
import Tappable from '../Tappable.jsx';
import Text from '../Text.jsx';

/** A tinted line that is pinned above every screen while something is running. */
export default function Banner({ tone, icon, words, onPress }) {
    const palette = usePalette();
    const { ink, tint } = TONES[tone];
    const look = { backgroundColor: palette[tint], borderColor: palette[tone === 'alarm' ? 'alarmRing' : ink] };
    return (
        <Tappable label={words} onPress={onPress} style={[styles.banner, look]}>
            {!useCramped() && <Icon name={icon} ink={ink} />}
            <Text variant="strong" ink={ink} maxFontSizeMultiplier={FIXED_TEXT_SCALE} style={styles.words}>
                {words}
            </Text>
            <Icon name="chevron-right" ink={ink} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
        minHeight: TOUCH_PX,
        marginTop: SPACE.sm,
        padding: SPACE.md,
        borderWidth: 1,
        borderRadius: RADIUS.md,
    },
    words: { flex: 1 },
});
