import { PALETTES } from '../../constants/palettes.js';
import { PaletteContext } from '../../hooks/usePalette.js';

export const PICTURE_GROUND = PALETTES.dark.page;

/** Dark enough that text keeps its contrast over the brightest picture. */
export const PICTURE_SHADE = `${PICTURE_GROUND}E0`;

/** Whatever lies on a picture keeps the dark palette in both themes. */
export default function OnPicture({ children }) {
    return <PaletteContext value={PALETTES.dark}>{children}</PaletteContext>;
}
