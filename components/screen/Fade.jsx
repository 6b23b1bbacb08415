import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette.js';

/**
 * Fades scrolling content out behind the dock or a footer. It is opaque from the fraction `solidFrom` of its height.
 */
export default function Fade({ solidFrom = 1, style }) {
    const { page } = usePalette();
    return <LinearGradient colors={[`${page}00`, page]} locations={[0, solidFrom]} style={[styles.fade, style]} />;
}

const styles = StyleSheet.create({ fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } });
