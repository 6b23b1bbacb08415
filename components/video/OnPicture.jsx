import { StyleSheet } from 'react-native';

import { PALETTES } from '../../constants/theme.js';
import { PaletteContext } from '../../hooks/usePalette.js';
import IconButton from '../IconButton.jsx';

export const PICTURE_GROUND = PALETTES.dark.page;

/** Dark enough that text keeps its contrast over the brightest picture. */
export const PICTURE_SHADE = `${PICTURE_GROUND}E0`;

/** Whatever lies on a picture keeps the dark palette in both themes. */
export default function OnPicture({ children }) {
    return <PaletteContext value={PALETTES.dark}>{children}</PaletteContext>;
}

export function PictureButton({ style, ...button }) {
    return <IconButton style={[styles.button, style]} {...button} />;
}

const styles = StyleSheet.create({
    button: { backgroundColor: PICTURE_SHADE },
});
