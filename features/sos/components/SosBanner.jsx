import { router, usePathname } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../../../constants/metrics.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { selectSession, selectSosElsewhere, selectUntoldEnd } from '../slice.js';

function selectWords(state) {
    const session = selectSession(state);
    if (session) return session.unsent ? 'Your SOS is unsent' : 'Your SOS is on';
    if (selectSosElsewhere(state)) return 'SOS is on, from another phone';
    return selectUntoldEnd(state)?.unsent ? 'The end of your SOS is unsent' : null;
}

/** The way back to an SOS from every other screen. */
export default function SosBanner() {
    const palette = usePalette();
    const words = useSelector(selectWords);
    if (usePathname() === '/sos' || !words) return null;
    return (
        <Tappable
            label={words}
            onPress={() => router.navigate('/sos')}
            style={[styles.banner, { backgroundColor: palette.alarmTint, borderColor: palette.alarmRing }]}
        >
            <Icon name="access-point" ink="alarmInk" />
            <Text variant="strong" ink="alarmInk" style={styles.words}>
                {words}
            </Text>
            <Icon name="chevron-right" ink="alarmInk" />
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
