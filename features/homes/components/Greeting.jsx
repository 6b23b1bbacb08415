import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useCramped } from '../../../hooks/useWindowSize.js';
import { selectProfile } from '../../../services/session.js';

const TITLES = new Set(
    `alhaja alhaji alh amb apostle arc barr barrister bishop capt chief col comrade dame deacon deaconess doctor dr
    elder engineer engr evang fr gen hajia hajiya high hon imam lady lolo madam malam mallam miss mr mrs ms oba otunba
    pastor pharm prof professor pst rev sen senator sheikh sir surv`.split(/\s+/),
);

const isTitle = (word) => TITLES.has(word.toLowerCase().replace(/[.(),]/g, ''));

/** The first name, after any titles that come before it: "Dr. Emeka" for Dr. Emeka Okafor. */
export function nameToGreet(fullName) {
    const words = fullName.split(' ');
    const nameAt = words.findIndex((word) => !isTitle(word));
    return nameAt < 0 ? fullName : words.slice(0, nameAt + 1).join(' ');
}

function partOfDay(hour) {
    if (hour < 12) return 'morning';
    return hour < 17 ? 'afternoon' : 'evening';
}

/** Home's top line. `children` are the buttons beside the greeting. With very large text the name gives way to them. */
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
    // The buttons are mostly margin, so they take the place of the screen's usual gap and of some of its gutter.
    greeting: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACE.lg, marginRight: -SPACE.sm },
    words: { flex: 1, paddingLeft: 2 },
});
