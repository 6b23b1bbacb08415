import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';
import { SPACE, TOUCH_PX } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

const KINDS = {
    main: { ink: 'onFill', fill: 'accentFill' },
    plain: { ink: 'ink', fill: 'raised', border: 'outline' },
    quiet: { ink: 'accent' },
    caution: { ink: 'caution', fill: 'cautionTint', border: 'caution' },
    alarm: { ink: 'onFill', fill: 'alarmFill', border: 'alarmRing' },
    onAlarm: { ink: 'alarmFill', fill: 'onFill' },
    onAlarmPlain: { ink: 'onFill', border: 'onFill' },
};

const HEIGHTS_PX = { small: TOUCH_PX, regular: 54, large: 60 };

export default function Button({ title, label = title, icon, kind = 'main', size = 'regular', busy, style, ...rest }) {
    const palette = usePalette();
    const { ink, fill, border } = KINDS[kind];
    const look = {
        minHeight: HEIGHTS_PX[size],
        backgroundColor: palette[fill],
        borderColor: palette[border],
        borderWidth: border ? 1 : 0,
    };
    return (
        <Tappable
            label={label}
            meaning={title}
            aria-busy={busy}
            disabled={busy}
            style={[styles.button, look, style]}
            {...rest}
        >
            {kind === 'main' && (
                <LinearGradient
                    colors={[palette.accentFill, palette.accentFillEnd]}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : icon && <Icon name={icon} ink={ink} />}
            <Text variant="strong" ink={ink} centred style={styles.title}>
                {title}
            </Text>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingHorizontal: SPACE.gutter,
        paddingVertical: SPACE.sm,
        // This makes a capsule of a one-line button. A larger radius would cut the corners of a title that wraps.
        borderRadius: HEIGHTS_PX.large / 2,
        overflow: 'hidden',
    },
    title: { flexShrink: 1 },
});
