import { router, usePathname } from 'expo-router';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../../../constants/metrics.js';
import { TONES } from '../../../constants/tones.js';
import { usePalette } from '../../../hooks/usePalette.js';

/** The way to `route` from every other screen. */
export default function Banner({ route, tone, icon, words }) {
    const palette = usePalette();
    if (usePathname() === route) return null;
    const { ink, tint } = TONES[tone];
    const look = { backgroundColor: palette[tint], borderColor: palette[tone === 'alarm' ? 'alarmRing' : ink] };
    return (
        <Tappable label={words} onPress={() => router.navigate(route)} style={[styles.banner, look]}>
            <Icon name={icon} ink={ink} />
            <Text variant="strong" ink={ink} style={styles.words}>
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
        gap: SPACE.md,
        minHeight: TOUCH_PX,
        marginTop: SPACE.sm,
        padding: SPACE.md,
        borderWidth: 1,
        borderRadius: RADIUS.md,
    },
    words: { flex: 1 },
});
