import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

import { useShieldedPress } from './DoubleTapShield.jsx';

/**
 * The base of everything that can be tapped. It shrinks a little and gives a haptic tick. When its `meaning` changes,
 * as when Save turns into Cancel, the second half of a double tap does not reach it.
 */
export default function Tappable({ onPress, role = 'button', label, meaning, style, ...rest }) {
    const press = useShieldedPress(() => {
        selectionAsync();
        onPress?.();
    }, meaning);
    return (
        <Pressable
            role={role}
            aria-label={label}
            onPress={press}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] } });
