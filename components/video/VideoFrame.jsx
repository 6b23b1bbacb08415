import { createContext, useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OnPicture, { PICTURE_GROUND, PictureButton } from './OnPicture.jsx';
import PinchZoom from './PinchZoom.jsx';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import { platform } from '../../services/platform.js';
import SosButton, { EmergencyContext } from '../screen/SosButton.jsx';

const PICTURE_RATIO = 16 / 9;
// On a screen held sideways, this leaves room for what lies under the picture.
const MOST_SHARE_OF_HEIGHT = 0.6;
// In a shorter frame, the tags and controls would hide most of the picture.
const LEAST_HEIGHT_PX = 150;

/** A control for the top right corner of every frame within it, such as the switch between a dash cam's views. */
export const FrameCornerContext = createContext(null);

const paddingClearOf = ({ top, right, bottom, left }) => ({
    paddingTop: top + SPACE.sm,
    paddingRight: right + SPACE.sm,
    paddingBottom: bottom + SPACE.sm,
    paddingLeft: left + SPACE.sm,
});

/**
 * The frame round a picture, which is `children`. `cover` lies over it, with `tags` at the top and `controls` at the
 * foot. It is 16:9, and taller where those need more room. With `onFullscreen` it can fill the screen, where it keeps
 * the alarm banner and SOS and shows `notice`. A tap on a `clearable` picture hides its controls, or brings them back.
 */
export default function VideoFrame({
    fullscreen = false,
    onFullscreen,
    clearable,
    cover,
    tags,
    controls,
    notice,
    children,
}) {
    const { hairline } = usePalette();
    const { banner } = useContext(EmergencyContext);
    const corner = useContext(FrameCornerContext);
    const insets = useSafeAreaInsets();
    const maxHeight = useWindowDimensions().height * MOST_SHARE_OF_HEIGHT;
    const [width, setWidth] = useState(0);
    const [cleared, setCleared] = useState(false);
    const { Fullscreen } = platform;

    // A view that has an aspect ratio cannot grow, so the ratio serves only until the width is known.
    const size = width
        ? { minHeight: Math.max(LEAST_HEIGHT_PX, Math.min(width / PICTURE_RATIO, maxHeight)) }
        : { aspectRatio: PICTURE_RATIO, maxHeight };

    return (
        <View
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={[styles.frame, size, { borderColor: hairline }]}
        >
            <OnPicture>
                <Fullscreen open={fullscreen} label="Fullscreen picture" onClose={() => onFullscreen(false)}>
                    <View style={[styles.stage, fullscreen && [styles.filling, paddingClearOf(insets)]]}>
                        <PinchZoom onTap={() => setCleared(clearable && !cleared)}>{children}</PinchZoom>
                        <View style={styles.top}>
                            {fullscreen ? <SosButton /> : corner}
                            <View style={styles.tags}>{tags}</View>
                        </View>
                        {fullscreen && (
                            <View style={styles.notices}>
                                {banner}
                                {notice}
                            </View>
                        )}
                        {cover}
                        <View style={[styles.foot, cleared && styles.hidden]}>
                            {controls}
                            {onFullscreen && (
                                <PictureButton
                                    icon={fullscreen ? 'fullscreen-exit' : 'fullscreen'}
                                    label={fullscreen ? 'Exit fullscreen' : 'Fullscreen'}
                                    onPress={() => onFullscreen(!fullscreen)}
                                />
                            )}
                        </View>
                    </View>
                </Fullscreen>
            </OnPicture>
        </View>
    );
}

// These lie above a cover's backdrop, and let a touch between their children reach the picture.
const floating = { zIndex: 1, pointerEvents: 'box-none' };
const row = { ...floating, flexDirection: 'row', gap: SPACE.sm };

const styles = StyleSheet.create({
    frame: {
        width: '100%',
        alignSelf: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.lg,
        overflow: 'hidden',
        backgroundColor: PICTURE_GROUND,
    },
    stage: { flexGrow: 1, padding: SPACE.sm, overflow: 'hidden', backgroundColor: PICTURE_GROUND },
    filling: { flexBasis: 0 },
    hidden: { display: 'none' },
    // It fills from the right, so that the corner stays put and tags that do not fit beside it go underneath.
    top: { ...floating, flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'flex-start' },
    tags: { ...row, flexGrow: 1, maxWidth: '100%', flexWrap: 'wrap', padding: SPACE.xs },
    notices: { ...floating, flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 480 },
    foot: { ...row, flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', marginTop: 'auto' },
});
