import { useContext, useId, useState } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import Fade from './Fade.jsx';
import ScreenHeader, { ScreenTitle, useHeaderVariant } from './ScreenHeader.jsx';
import { EmergencyContext } from './SosButton.jsx';
import { GRID_WIDTH_PX, READING_WIDTH_PX, SOS_CIRCLE_PX, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';

function Glow() {
    const { glow, glowOpacity } = usePalette();
    const id = useId();
    return (
        <Svg aria-hidden width="100%" height={340} viewBox="0 0 100 100" preserveAspectRatio="none" style={styles.glow}>
            <Defs>
                <RadialGradient id={id} cx="50" cy="-8" r="92" gradientUnits="userSpaceOnUse">
                    <Stop offset="0" stopColor={glow} stopOpacity={glowOpacity} />
                    <Stop offset="1" stopColor={glow} stopOpacity="0" />
                </RadialGradient>
            </Defs>
            <Rect width="100" height="100" fill={`url(#${id})`} />
        </Svg>
    );
}

/**
 * The frame of every screen: background, alarm banner, header, and a body that scrolls clear of the keyboard and the
 * dock. With `list`, the props of a FlatList, `children` go above its rows. `footer` stays in view below the body.
 */
export default function Screen({ wide, list, footer, children, ...header }) {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const { banner } = useContext(EmergencyContext);
    const variant = useHeaderVariant(header);
    const [scrolled, setScrolled] = useState(false);
    const [titleScrolledAway, setTitleScrolledAway] = useState(false);

    function followScroll({ nativeEvent: { contentOffset } }) {
        setScrolled(contentOffset.y > 0);
        setTitleScrolledAway(!variant && contentOffset.y > SPACE.xl);
    }

    const column = [styles.column, { maxWidth: wide ? GRID_WIDTH_PX : READING_WIDTH_PX }];
    const clearance = {
        paddingBottom: insets.bottom + SPACE.gutter + (header.docked ? SOS_CIRCLE_PX + SPACE.gutter : 0),
    };
    const body = { keyboardShouldPersistTaps: 'handled', tabIndex: 0, scrollEventThrottle: 16, onScroll: followScroll };
    const content = [column, styles.content, !footer && clearance];
    const ground = {
        backgroundColor: palette.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };
    const top = (
        <>
            {!variant && <ScreenTitle variant="name" title={header.title} subtitle={header.subtitle} />}
            {children}
        </>
    );

    return (
        <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, ground]}>
            <Glow />
            <View style={column}>
                {banner}
                {Boolean(header.title) && <ScreenHeader {...header} {...{ variant, titleScrolledAway }} />}
            </View>
            <View style={[styles.edge, scrolled && { backgroundColor: palette.hairline }]} />
            {list ? (
                <FlatList
                    {...body}
                    contentContainerStyle={[content, styles.rows]}
                    ListHeaderComponent={<View style={styles.stack}>{top}</View>}
                    {...list}
                />
            ) : (
                <ScrollView {...body} contentContainerStyle={[content, styles.stack]}>
                    {top}
                </ScrollView>
            )}
            {footer && (
                <View style={[column, styles.footer, clearance]}>
                    <Fade style={styles.fade} />
                    {footer}
                </View>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.gutter },
    content: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
    edge: { height: 1 },
    stack: { gap: SPACE.lg },
    rows: { gap: SPACE.md },
    footer: { gap: SPACE.md, paddingTop: SPACE.sm },
    fade: { top: -SPACE.lg, height: SPACE.lg },
});
