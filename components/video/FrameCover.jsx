import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PICTURE_GROUND, PICTURE_SHADE } from './OnPicture.jsx';
import { SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Button from '../Button.jsx';
import Icon from '../Icon.jsx';
import Text from '../Text.jsx';

/** Covers a picture that is not moving. With an `icon` it reports a failure, and without one it shows a spinner. */
export default function FrameCover({ icon, title, text, onRetry, retryButton }) {
    const { accent } = usePalette();
    return (
        <>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: icon ? PICTURE_GROUND : PICTURE_SHADE }]} />
            <View style={styles.cover}>
                <View role={icon ? 'alert' : 'status'} style={styles.title}>
                    {icon ? <Icon name={icon} ink="caution" /> : <ActivityIndicator aria-hidden color={accent} />}
                    <Text variant={icon ? 'heading' : 'strong'} maxFontSizeMultiplier={1.3} style={styles.words}>
                        {title}
                    </Text>
                </View>
                {Boolean(text) && (
                    <Text variant="small" ink="inkSoft" centred maxFontSizeMultiplier={1.3} style={styles.text}>
                        {text}
                    </Text>
                )}
                {onRetry && (
                    <Button kind="plain" size="small" icon="refresh" title="Retry" {...retryButton} onPress={onRetry} />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    cover: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingHorizontal: SPACE.xs,
        paddingBottom: SPACE.sm,
    },
    title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    words: { flexShrink: 1 },
    text: { maxWidth: 280 },
});
