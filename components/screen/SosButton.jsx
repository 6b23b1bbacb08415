import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SMALL_SOS_PX } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Tappable from '../Tappable.jsx';
import Text from '../Text.jsx';

/**
 * What every signed-in screen carries: `{ banner, onSos }`. The signed-in layout provides it, because a shared
 * component may not import a feature.
 */
export const EmergencyContext = createContext({ banner: null, onSos: null });

export default function SosButton({ size = SMALL_SOS_PX, ring = 'alarmRing', style }) {
    const palette = usePalette();
    const { onSos } = useContext(EmergencyContext);
    if (!onSos) return null;
    const look = { width: size, height: size, backgroundColor: palette.alarmFill, borderColor: palette[ring] };
    return (
        <Tappable label="SOS" onPress={onSos} style={[styles.circle, look, style]}>
            <Text variant="heading" ink="onFill" allowFontScaling={false} style={{ fontSize: Math.round(size * 0.29) }}>
                SOS
            </Text>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    circle: { borderRadius: RADIUS.capsule, borderWidth: 3, alignItems: 'center', justifyContent: 'center' },
});
