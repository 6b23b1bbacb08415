import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped: it shrinks a little and ticks under the thumb. */
export default function Tappable({ onPress, role = 'button', label, style, ...rest }) {
    function press() {
        selectionAsync();
        onPress?.();
    }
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
