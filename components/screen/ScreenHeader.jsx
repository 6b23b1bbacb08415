import { StyleSheet, useWindowDimensions, View } from 'react-native';

import IconButton from '../IconButton.jsx';
import SosButton from './SosButton.jsx';
import { FIXED_TEXT_SCALE, READING_WIDTH_PX, SMALL_SOS_PX, SPACE, TOUCH_PX } from '../../constants/theme.js';
import { goBack } from '../../services/navigation.js';
import { titleFit } from '../../utils/titleFit.js';
import Text from '../Text.jsx';

const BESIDE_TITLE_PX = 2 * (SPACE.gutter + SPACE.md) + TOUCH_PX + SMALL_SOS_PX;

/** The text variant of the header's title, or null when the title is too long for it and belongs in the body. */
export function useHeaderVariant({ title, subtitle, docked, actions }) {
    const { width, fontScale } = useWindowDimensions();
    if (docked || !title) return 'display';
    const roomPx = Math.min(width, READING_WIDTH_PX) - BESIDE_TITLE_PX - (actions ? TOUCH_PX : 0);
    return titleFit({ title, subtitle }, roomPx / Math.min(fontScale, FIXED_TEXT_SCALE));
}

export function ScreenTitle({ title, subtitle, variant, ...text }) {
    return (
        <View>
            <Text variant={variant} level={1} {...text}>
                {title}
            </Text>
            {Boolean(subtitle) && (
                <Text variant="small" ink="inkSoft" {...text}>
                    {subtitle}
                </Text>
            )}
        </View>
    );
}

/** A docked screen has its SOS button in the dock. Any other has Back and SOS here. */
export default function ScreenHeader({ title, subtitle, variant, titleScrolledAway, docked, actions }) {
    return (
        <View style={styles.header}>
            {!docked && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
            <View aria-hidden={!variant} style={styles.words}>
                {variant && <ScreenTitle {...{ title, subtitle, variant }} maxFontSizeMultiplier={FIXED_TEXT_SCALE} />}
                {!variant && titleScrolledAway && (
                    <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                        {title}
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
    words: { flex: 1 },
});
