import { StyleSheet, View } from 'react-native';

import Icon from './Icon.jsx';
import { TONES } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

const SMALLEST_ICON_PX = 20;

export default function IconBadge({ icon, tone = 'accent', size = 42 }) {
    const { ink, tint } = TONES[tone];
    const shape = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: usePalette()[tint] };
    return (
        <View style={[styles.badge, shape]}>
            <Icon name={icon} size={Math.max(SMALLEST_ICON_PX, Math.round(size * 0.54))} ink={ink} />
        </View>
    );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
