import { StyleSheet, useWindowDimensions, View } from 'react-native';

import IconButton from './IconButton.jsx';
import SosButton from './SosButton.jsx';
import Text from './Text.jsx';
import { SPACE } from '../constants/metrics.js';
import { goBack } from '../services/navigation.js';

const NARROW_PX = 360;
const SHORT_TITLE_CHARS = 20;

/** A docked screen has its SOS button in the dock. Any other has Back and SOS here. */
export default function ScreenHeader({ title, subtitle, docked, actions }) {
    const crowded = useWindowDimensions().width < NARROW_PX && Boolean(actions);
    const nameVariant = crowded || title.length > SHORT_TITLE_CHARS ? 'strong' : 'name';
    return (
        <View style={[styles.header, crowded && styles.crowded]}>
            {!docked && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
            <View style={styles.words}>
                <Text
                    variant={docked ? 'display' : nameVariant}
                    level={1}
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.4}
                >
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="small" ink="inkSoft" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {actions}
            {!docked && <SosButton />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
    crowded: { gap: SPACE.sm },
    words: { flex: 1 },
});
