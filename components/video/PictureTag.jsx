import { StyleSheet, View } from 'react-native';

import OnPicture, { PICTURE_SHADE } from './OnPicture.jsx';
import { RADIUS, SPACE } from '../../constants/theme.js';
import Icon from '../Icon.jsx';
import Text from '../Text.jsx';

/** A few words on a picture. */
export default function PictureTag({ icon, ink, words, style }) {
    return (
        <OnPicture>
            <View style={[styles.tag, style]}>
                <Icon name={icon} size={15} ink={ink} />
                <Text variant="smallStrong" ink={ink} maxFontSizeMultiplier={1.4} style={styles.words}>
                    {words}
                </Text>
            </View>
        </OnPicture>
    );
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: SPACE.xs,
        maxWidth: '100%',
        paddingHorizontal: SPACE.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.sm,
        backgroundColor: PICTURE_SHADE,
    },
    words: { flexShrink: 1 },
});
