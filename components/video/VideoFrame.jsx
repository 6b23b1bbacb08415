import { useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OnPicture, { PICTURE_GROUND, PictureButton } from './OnPicture.jsx';
import PinchZoom from './PinchZoom.jsx';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import { platform } from '../../services/platform.js';
import SosButton, { EmergencyContext } from '../screen/SosButton.jsx';

// On a screen held sideways, this leaves room for what lies under the picture.
const MOST_SHARE_OF_HEIGHT = 0.6;

/**
 * The 16:9 frame round a picture, which is `children`. `cover` lies over it, with `tags` at the top and `controls` at
 * the foot. With `onFullscreen` it can fill the screen, where it keeps the alarm banner and SOS and shows `notice`.
 * A tap on a `clearable` picture hides its controls, or brings them back.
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
    const insets = useSafeAreaInsets();
    const maxHeight = useWindowDimensions().height * MOST_SHARE_OF_HEIGHT;
    const [cleared, setCleared] = useState(false);
    const { Fullscreen } = platform;

    return (
        <View style={[styles.frame, { maxHeight, borderColor: hairline }]}>
            <OnPicture>
                <Fullscreen open={fullscreen} label="Fullscreen picture" onClose={() => onFullscreen(false)}>
                    <View style={styles.stage}>
                        <PinchZoom onTap={() => setCleared(clearable && !cleared)}>{children}</PinchZoom>
                        {cover}
                        <View style={[styles.chrome, fullscreen && insets]}>
                            <View style={styles.top}>
                                <View style={styles.tags}>{tags}</View>
                                {fullscreen && <SosButton />}
                            </View>
                            {fullscreen && (
                                <View style={styles.notices}>
                                    {banner}
                                    {notice}
                                </View>
                            )}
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
                    </View>
                </Fullscreen>
            </OnPicture>
        </View>
    );
}

const row = { flexDirection: 'row', gap: SPACE.sm, pointerEvents: 'box-none' };

const styles = StyleSheet.create({
    frame: {
        width: '100%',
        aspectRatio: 16 / 9,
        alignSelf: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.lg,
        overflow: 'hidden',
        backgroundColor: PICTURE_GROUND,
    },
    stage: { flex: 1, overflow: 'hidden', backgroundColor: PICTURE_GROUND },
    chrome: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        justifyContent: 'space-between',
        padding: SPACE.sm,
        pointerEvents: 'box-none',
    },
    hidden: { display: 'none' },
    top: row,
    tags: { ...row, flex: 1, flexWrap: 'wrap', padding: SPACE.xs },
    notices: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 480, pointerEvents: 'box-none' },
    foot: { ...row, flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});
