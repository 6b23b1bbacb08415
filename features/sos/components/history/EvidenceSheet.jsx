import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import IconButton from '../../../../components/IconButton.jsx';
import Sheet from '../../../../components/overlays/Sheet.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../../constants/theme.js';
import { formatLagos, SECOND_MS, stopwatch } from '../../../../functions/shared/time.js';
import { useCramped } from '../../../../hooks/responsiveLayout.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { useWrite } from '../../../../hooks/useWrite.js';
import { logFailure } from '../../../../services/log.js';
import { platform } from '../../../../services/platform.js';
import { evidenceUri, shareEvidence } from '../../services/evidenceFiles.js';

export function AudioPlayer({ uri, durationSec, onFinish }) {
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

export const evidenceTitle = ({ type, createdAt }) =>
    `${type === 'photo' ? 'Photo' : 'Audio'} at ${formatLagos(createdAt, 'HH:mm:ss')}`;

function EvidenceViewer({ item, onPrevious, onNext, isLast }) {
    const { accent } = usePalette();
    const cramped = useCramped();
    const [uri, setUri] = useState(null);
    const [problem, setProblem] = useState(null);
    const sharing = useWrite(() => shareEvidence(item), setProblem, { local: true });
    const fetching = useWrite(
        async () => {
            setProblem(null);
            setUri(await evidenceUri(item));
        },
        setProblem,
        { local: true },
    );
    const fetchOnce = useEffectEvent(() => void fetching.run());
    useEffect(() => fetchOnce(), []);

    const isPhoto = item.type === 'photo';
    return (
        <>
            <Card flush style={[styles.stage, isPhoto && styles.photo]}>
                {fetching.busy && <ActivityIndicator size="large" color={accent} aria-label="Loading" />}
                {!uri && problem && (
                    <View style={styles.failure}>
                        <Text ink="inkSoft" role="alert" centred>
                            {problem}
                        </Text>
                        <Button kind="plain" size="small" icon="refresh" title="Retry" onPress={fetching.run} />
                    </View>
                )}
                {uri && isPhoto && (
                    <Image
                        source={uri}
                        cachePolicy="none"
                        contentFit="contain"
                        accessibilityLabel={evidenceTitle(item)}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                {uri && !isPhoto && (
                    <AudioPlayer uri={uri} durationSec={item.durationSec} onFinish={!isLast && onNext} />
                )}
            </Card>
            <Notice text={uri && problem} />
            <View style={styles.actions}>
                {onPrevious && <IconButton icon="chevron-left" label="Previous" onPress={onPrevious} />}
                <Button
                    icon={cramped ? null : 'share-variant-outline'}
                    title="Share"
                    busy={sharing.busy}
                    onPress={sharing.run}
                    style={styles.share}
                />
                {onNext && <IconButton icon="chevron-right" label="Next" onPress={onNext} />}
            </View>
        </>
    );
}

/** Shows one photo or clip, and steps through the others of its kind. Clips play on, one after another. */
export default function EvidenceSheet({ evidence, shownId, onShow }) {
    const item = evidence.find(({ id }) => id === shownId);
    if (!item) return null;
    const alike = evidence.filter(({ type }) => type === item.type);
    const index = alike.indexOf(item);
    // The arrows go round, so that Share never slides under a finger that is stepping through.
    const step = (by) => alike.length > 1 && (() => onShow(alike.at((index + by) % alike.length).id));

    return (
        <Sheet open title={evidenceTitle(item)} onClose={() => onShow(null)}>
            <EvidenceViewer
                key={item.id}
                item={item}
                onPrevious={step(-1)}
                onNext={step(1)}
                isLast={item === alike.at(-1)}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    player: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
    track: { flex: 1, flexDirection: 'row', height: 6, borderRadius: RADIUS.capsule, overflow: 'hidden' },
    time: { fontVariant: ['tabular-nums'] },
    stage: { minHeight: 84, justifyContent: 'center' },
    photo: { aspectRatio: 1 },
    failure: { alignItems: 'center', gap: SPACE.md, padding: SPACE.gutter },
    actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    share: { flex: 1 },
});
