import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { FIXED_TEXT_SCALE, RADIUS, SPACE } from '../../../constants/theme.js';
import { INCIDENT_KINDS } from '../../../functions/shared/incidents.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { selectAlarms } from '../selectors.js';
import { alarmTitle, alertTimes, sourceName } from '../utils/alarms.js';

// The banner is pinned above every screen, so a longer one would leave too little of the screen to use.
const MOST_LINES = 3;

const labelOf = ({ kind }) => INCIDENT_KINDS[kind].label.toLowerCase();

function bannerLines(alarms, now) {
    const [newest] = alarms;
    if (alarms.length === 1) return [`${alarmTitle(newest)}: ${sourceName(newest)}`, alertTimes(newest, now)];
    // The two lines keep one order, so that no kind of alarm reads as if it were another device's.
    const sorted = [...alarms].sort((one, other) => labelOf(one).localeCompare(labelOf(other)));
    const kinds = [...new Set(sorted.map(labelOf))].join(', ');
    return [`${alarms.length} alarms: ${kinds}`, sorted.map(sourceName).join(', ')];
}

function Banner({ alarms }) {
    const { alarmFill } = usePalette();
    const [headline, detail] = bannerLines(alarms, useNow());
    return (
        <Tappable onPress={() => router.navigate('/alarm')} style={[styles.banner, { backgroundColor: alarmFill }]}>
            {!useCramped() && <Icon name="alarm-light-outline" ink="onFill" />}
            <View style={styles.words}>
                <Text variant="strong" ink="onFill" numberOfLines={MOST_LINES} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                    {headline}
                </Text>
                <Text variant="small" ink="onFill" numberOfLines={MOST_LINES} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                    {detail}
                </Text>
            </View>
            <Icon name="chevron-right" ink="onFill" />
        </Tappable>
    );
}

export default function AlarmBanner() {
    const alarms = useSelector(selectAlarms);
    return alarms.length > 0 ? <Banner alarms={alarms} /> : null;
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        marginTop: SPACE.sm,
        paddingVertical: SPACE.sm,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.sm,
        borderRadius: RADIUS.md,
    },
    words: { flex: 1 },
});
