import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { upToFirstName } from '../../../functions/shared/titles.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectProfile } from '../../../services/session.js';

export const nameToGreet = (fullName) => upToFirstName(fullName.split(' ')).join(' ');

function partOfDay(hour) {
    if (hour < 12) return 'morning';
    return hour < 17 ? 'afternoon' : 'evening';
}

/**
 * Home's top line. `children` are the buttons beside the greeting. With very large text the name is left out, to make
 * room for them.
 */
export default function Greeting({ children }) {
    const greeting = `Good ${partOfDay(new Date(useNow()).getHours())}`;
    const name = useSelector((state) => nameToGreet(selectProfile(state)?.displayName ?? ''));
    const cramped = useCramped();
    return (
        <View style={styles.greeting}>
            <Text variant="strong" level={1} style={styles.words}>
                {name && !cramped ? `${greeting}, ${name}` : greeting}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    // The buttons have empty space round their icons, so negative margins take back the screen's usual spacing there.
    greeting: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACE.lg, marginRight: -SPACE.sm },
    words: { flex: 1, paddingLeft: 2 },
});
