import { useWindowDimensions } from 'react-native';

import { GRID_WIDTH_PX, SPACE } from '../constants/theme.js';

// Below this, a long word no longer fits beside a badge.
const ROOMY_PX = 260;

/** True when text is so large for the screen that decoration should give way to it. */
export function useCramped() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < ROOMY_PX;
}

const TILE_WIDTH_PX = 220;
const LARGE_TEXT_SCALE = 1.5;

/** Two columns on a phone and up to four on a tablet; half as many with large text. */
export function useColumns() {
    const { width, fontScale } = useWindowDimensions();
    const fitting = Math.max(2, Math.floor((Math.min(width, GRID_WIDTH_PX) - 2 * SPACE.gutter) / TILE_WIDTH_PX));
    return useCramped() || fontScale >= LARGE_TEXT_SCALE ? Math.floor(fitting / 2) : fitting;
}
