import { useEvent } from 'expo';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PICTURE_SHADE, PictureButton } from './OnPicture.jsx';
import SeekTrack from './SeekTrack.jsx';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { SECOND_MS, stopwatch } from '../../functions/shared/time.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

const REDRAW_MS = 250;
const STEP_SEC = 5;
const END_SEC = 0.3;

export default function ClipControls({ player, durationSec }) {
    const palette = usePalette();
    const cramped = useCramped();
    const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
    const [atSec, setAtSec] = useState(player.currentTime);
    useEffect(() => {
        const timer = setInterval(() => setAtSec(player.currentTime), REDRAW_MS);
        return () => clearInterval(timer);
    }, [player]);

    function playOrPause() {
        if (isPlaying) return player.pause();
        if (player.duration - player.currentTime < END_SEC) player.replay();
        player.play();
    }

    const fraction = Math.min(1, atSec / durationSec);
    const clock = stopwatch(Math.round(atSec) * SECOND_MS);
    return (
        <>
            <PictureButton
                icon={isPlaying ? 'pause' : 'play'}
                label={isPlaying ? 'Pause' : 'Play'}
                onPress={playOrPause}
            />
            <View style={styles.bar}>
                <SeekTrack
                    label="Position"
                    value={fraction}
                    valueText={`${clock} of ${stopwatch(durationSec * SECOND_MS)}`}
                    onSeek={(wanted) => player.seekBy(wanted * durationSec - player.currentTime)}
                    onStep={(step) => player.seekBy(step * STEP_SEC)}
                    style={styles.track}
                >
                    <View style={[styles.line, { backgroundColor: palette.outline }]}>
                        <View style={[styles.line, { width: `${fraction * 100}%`, backgroundColor: palette.ink }]} />
                    </View>
                </SeekTrack>
                {!cramped && (
                    <Text variant="smallStrong" maxFontSizeMultiplier={1.3} style={styles.clock}>
                        {clock}
                    </Text>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.capsule,
        backgroundColor: PICTURE_SHADE,
    },
    track: { flex: 1 },
    line: { height: 5, borderRadius: RADIUS.capsule },
    clock: { fontVariant: ['tabular-nums'] },
});
