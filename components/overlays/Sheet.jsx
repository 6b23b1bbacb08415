import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import IconButton from '../IconButton.jsx';
import Overlay from './Overlay.jsx';
import { FIXED_TEXT_SCALE, RADIUS, READING_WIDTH_PX, SLIDE_MS, SPACE } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

const CLOSE_DRAG_PX = 90;
const CLOSE_SPEED_PX_PER_SEC = 800;
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

function OpenSheet({ title, undimmed, footer, onClose, children }) {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const titleVariant = useCramped() ? 'strong' : 'name';
    const drop = useSharedValue(height);
    const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

    useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

    function close() {
        drop.set(withTiming(height, SLIDE, (finished) => finished && scheduleOnRN(onClose)));
    }

    const drag = Gesture.Pan()
        .activeOffsetY(SPACE.sm)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
            if (translationY > CLOSE_DRAG_PX || velocityY > CLOSE_SPEED_PX_PER_SEC) scheduleOnRN(close);
            else drop.set(withTiming(0, SLIDE));
        });

    const look = { backgroundColor: palette.sheet, borderColor: palette.hairline, marginTop: insets.top + SPACE.xl };
    const clearance = { paddingBottom: insets.bottom + (footer ? SPACE.md : SPACE.gutter) };
    return (
        <Overlay label={title} undimmed={undimmed} onClose={close} style={styles.overlay}>
            <Animated.View style={[styles.sheet, look, slide]}>
                <GestureDetector gesture={drag}>
                    <View collapsable={false} style={styles.grip}>
                        <View style={[styles.handle, { backgroundColor: palette.outline }]} />
                        <Text
                            variant={titleVariant}
                            level={2}
                            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
                            style={styles.title}
                        >
                            {title}
                        </Text>
                    </View>
                </GestureDetector>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, !footer && clearance]}
                >
                    {children}
                </ScrollView>
                {footer && <View style={[styles.footer, clearance, { borderColor: palette.hairline }]}>{footer}</View>}
                <IconButton icon="close" label="Close" onPress={close} style={styles.close} />
            </Animated.View>
        </Overlay>
    );
}

/** A panel that rises from the foot of the screen. Its `footer` never scrolls away. For a form, use `FormSheet`. */
export default function Sheet({ open, ...sheet }) {
    return open ? <OpenSheet {...sheet} /> : null;
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'flex-end', alignItems: 'center' },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: READING_WIDTH_PX,
        borderTopLeftRadius: RADIUS.xl,
        borderTopRightRadius: RADIUS.xl,
        borderWidth: 1,
        borderBottomWidth: 0,
    },
    grip: { gap: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.gutter, paddingHorizontal: SPACE.gutter },
    handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.capsule },
    title: { marginRight: 56 },
    close: { position: 'absolute', top: 22, right: SPACE.gutter },
    content: { gap: SPACE.lg, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
    footer: { gap: SPACE.md, paddingTop: SPACE.md, paddingHorizontal: SPACE.gutter, borderTopWidth: 1 },
});
