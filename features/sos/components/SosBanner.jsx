import { router, usePathname } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../../../constants/metrics.js';
import { TONES } from '../../../constants/tones.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { selectCheckIn } from '../checkInSlice.js';
import { selectLastEnded, selectSession, selectSosElsewhere, selectUntoldEnd } from '../slice.js';
import { checkInStanding } from '../utils/checkIn.js';
import { UNSENT_ENDS } from '../utils/words.js';

/** The way to `route` from every other screen. */
function Banner({ route, tone, icon, words }) {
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

function selectWords(state) {
    const [session, untold, ended] = [selectSession(state), selectUntoldEnd(state), selectLastEnded(state)];
    if (session?.discreet) return null;
    if (session) return session.unsent ? 'Your SOS is unsent' : 'Your SOS is on';
    if (selectSosElsewhere(state)) return 'SOS is on, from another phone';
    if (untold?.unsent) return UNSENT_ENDS[untold.status].title;
    return ended?.cancel === 'tooLate' && !ended.seen ? 'Your SOS went out before your Cancel arrived' : null;
}

function CheckInBanner({ checkIn }) {
    const { tone, title } = checkInStanding(checkIn, useNow());
    return <Banner route="/check-in" tone={tone} icon="timer-outline" words={title} />;
}

/** The way back to an SOS, or else to a check-in. */
export default function SosBanner() {
    const words = useSelector(selectWords);
    const checkIn = useSelector(selectCheckIn);
    if (words) return <Banner route="/sos" tone="alarm" icon="access-point" words={words} />;
    return checkIn && <CheckInBanner checkIn={checkIn} />;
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
