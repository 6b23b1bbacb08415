import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import RecordingPicture from './RecordingPicture.jsx';
import Tappable from '../../../../components/Tappable.jsx';
import PictureTag from '../../../../components/video/PictureTag.jsx';
import { RADIUS, SPACE } from '../../../../constants/theme.js';
import { lagosClock } from '../../../../functions/shared/time.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { recordingTitle, secondsIn, TRIGGERS } from '../../utils/recordings.js';

const FRAME_PX = 144;
const PITCH_PX = FRAME_PX + SPACE.sm;

const getItemLayout = (_recordings, index) => ({ length: PITCH_PX, offset: index * PITCH_PX, index });

/** The day's recordings, running the same way as the timeline. It scrolls sideways, so the player stays in view. */
export default function Filmstrip({ feed, recordings, chosen, onChoose }) {
    const palette = usePalette();
    const list = useRef(null);
    const index = recordings.indexOf(chosen);
    useEffect(() => void list.current.scrollToOffset({ offset: Math.max(0, index - 0.5) * PITCH_PX }), [index]);

    function renderItem({ item }) {
        const { icon, ink } = TRIGGERS[item.trigger];
        const look = { backgroundColor: palette.raised, borderColor: item === chosen ? palette.accent : palette.card };
        return (
            <Tappable
                role="radio"
                aria-checked={item === chosen}
                label={`${recordingTitle(item)}, ${secondsIn(item)} seconds`}
                onPress={() => onChoose(item.from)}
                style={[styles.frame, look]}
            >
                <RecordingPicture feed={feed} at={item.from} />
                <PictureTag icon={icon} ink={ink} words={`${lagosClock(item.from)} · ${secondsIn(item)} s`} />
            </Tappable>
        );
    }

    return (
        <FlatList
            ref={list}
            horizontal
            inverted
            role="radiogroup"
            aria-label="Recordings"
            data={recordings}
            keyExtractor={({ from }) => String(from)}
            renderItem={renderItem}
            getItemLayout={getItemLayout}
            initialNumToRender={3}
            windowSize={2}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
        />
    );
}

const styles = StyleSheet.create({
    strip: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
    frame: {
        justifyContent: 'flex-end',
        width: FRAME_PX,
        height: 88,
        marginHorizontal: SPACE.xs,
        padding: SPACE.xs,
        borderWidth: 3,
        borderRadius: RADIUS.md,
        overflow: 'hidden',
    },
});
