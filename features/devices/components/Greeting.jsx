import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectProfile } from '../../../services/session.js';

const SHORT_NAME_CHARS = 8;

function partOfDay(hour) {
    if (hour < 12) return 'morning';
    return hour < 17 ? 'afternoon' : 'evening';
}

export default function Greeting({ children }) {
    const hour = new Date(useNow()).getHours();
    const name = useSelector((state) => selectProfile(state)?.displayName.split(' ')[0]) || 'Welcome';
    return (
        <View style={styles.greeting}>
            <View style={styles.words}>
                <Text ink="inkSoft">Good {partOfDay(hour)}</Text>
                <Text
                    variant={name.length > SHORT_NAME_CHARS ? 'name' : 'bigName'}
                    level={1}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                >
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
