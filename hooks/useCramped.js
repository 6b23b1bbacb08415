import { useWindowDimensions } from 'react-native';

// Below this, a long word no longer fits beside a badge.
const ROOMY_PX = 260;

/** True when text is so large for the screen that decoration should give way to it. */
export function useCramped() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < ROOMY_PX;
}
