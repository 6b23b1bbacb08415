import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../../components/IconButton.jsx';
import Text from '../../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../../constants/metrics.js';
import { SECOND_MS, stopwatch } from '../../../../functions/shared/time.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { logFailure } from '../../../../services/log.js';
import { platform } from '../../../../services/platform.js';

export default function AudioPlayer({ uri, durationSec, onFinish }) {
    const palette = usePalette();
    // Otherwise a pause would close the audio session on iOS, and stop the recording of an SOS that is on.
    const player = useAudioPlayer(uri, { keepAudioSessionActive: true });
    const { playing, currentTime, didJustFinish } = useAudioPlayerStatus(player);
    const playedSec = Math.min(currentTime, durationSec);

    const finish = useEffectEvent(() => {
        if (onFinish) return onFinish();
        player.pause();
        player.seekTo(0);
    });
    useEffect(() => {
        let isShown = true;
        platform.audioRecorder
            .allowPlayback()
            .catch(logFailure('letting evidence play on silent'))
            .then(() => isShown && player.play());
        return () => void (isShown = false);
    }, [player]);
    useEffect(() => void (didJustFinish && finish()), [didJustFinish]);

    return (
        <View style={styles.player}>
            <IconButton
                icon={playing ? 'pause' : 'play'}
                label={playing ? 'Pause' : 'Play'}
                ink="accent"
                onPress={() => (playing ? player.pause() : player.play())}
                style={{ backgroundColor: palette.accentTint }}
            />
            <View style={[styles.track, { backgroundColor: palette.hairline }]}>
                <View style={{ flex: playedSec / durationSec, backgroundColor: palette.accent }} />
            </View>
            <Text variant="small" ink="inkSoft" style={styles.time}>
                {stopwatch(Math.floor(playedSec) * SECOND_MS)} / {stopwatch(durationSec * SECOND_MS)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    player: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
    track: { flex: 1, flexDirection: 'row', height: 6, borderRadius: RADIUS.capsule, overflow: 'hidden' },
    time: { fontVariant: ['tabular-nums'] },
});
