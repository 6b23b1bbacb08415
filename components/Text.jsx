import { StyleSheet, Text as NativeText } from 'react-native';

import { TYPE_SCALE } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

// The phone's text size enlarges nothing past this, or a heading would fill the screen with one word a line.
const LARGEST_PX = 44;

/** `ink` names a palette colour. `level` makes it a heading for screen readers. */
export default function Text({ variant = 'body', ink = 'ink', centred, level, style, ...rest }) {
    const palette = usePalette();
    return (
        <NativeText
            style={[styles[variant], { color: palette[ink] }, centred && styles.centred, style]}
            maxFontSizeMultiplier={LARGEST_PX / TYPE_SCALE[variant].fontSize}
            {...(level && { role: 'heading', 'aria-level': level })}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({ ...TYPE_SCALE, centred: { textAlign: 'center' } });
