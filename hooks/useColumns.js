import { useWindowDimensions } from 'react-native';

import { GRID_WIDTH_PX, SPACE } from '../constants/metrics.js';

const TILE_WIDTH_PX = 220;
const LARGE_TEXT_SCALE = 1.5;

/** Two columns on a phone and up to four on a tablet; half as many with large text. */
export function useColumns() {
    const { width, fontScale } = useWindowDimensions();
    const fitting = Math.max(2, Math.floor((Math.min(width, GRID_WIDTH_PX) - 2 * SPACE.gutter) / TILE_WIDTH_PX));
    return fontScale >= LARGE_TEXT_SCALE ? Math.floor(fitting / 2) : fitting;
}
