import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '../../../components/Text.jsx';
import { SPACE, TOUCH_PX } from '../../../constants/metrics.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectProfile } from '../../../services/session.js';
import { wordsFit } from '../../../utils/titleFit.js';

const BESIDE_NAME_PX = 2 * (SPACE.gutter + SPACE.sm + TOUCH_PX);
// Allows for large text, or for wide letters as in Mohammed.
const MOST_STRETCH = 1.2;

function partOfDay(hour) {
    if (hour < 12) return 'morning';
    return hour < 17 ? 'afternoon' : 'evening';
}

export default function Greeting({ children }) {
    const hour = new Date(useNow()).getHours();
    const name = useSelector((state) => selectProfile(state)?.displayName.split(' ')[0]) || 'Welcome';
    const roomPx = (useWindowDimensions().width - BESIDE_NAME_PX) / MOST_STRETCH;
    const variant = wordsFit(name, 'bigName', roomPx) ? 'bigName' : 'name';
    return (
        <View style={styles.greeting}>
            <View style={styles.words}>
                <Text ink="inkSoft">Good {partOfDay(hour)}</Text>
                <Text variant={variant} level={1} maxFontSizeMultiplier={MOST_STRETCH}>
                    {name}
                </Text>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    greeting: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
    words: { flex: 1 },
});
