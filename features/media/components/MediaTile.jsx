import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import Text from '../../../components/Text.jsx';
import FilePicture from '../../../components/video/FilePicture.jsx';
import PictureTag from '../../../components/video/PictureTag.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { pictureOf } from '../../../services/mediaFiles.js';
import { lengthOf, TYPES, withView } from '../utils/describe.js';

/** `ticked` is true or false while items are being selected, and undefined otherwise. */
export default function MediaTile({ item, deviceName, ticked, ...press }) {
    const palette = usePalette();
    const selecting = ticked !== undefined;
    // The grid's heading gives the day of saving, so the date shows only when it was taken on another.
    const when = withView(item, lagosMoment(item.takenAt, item.createdAt));
    const length = lengthOf(item);
    return (
        <Card
            flush
            label={[TYPES[item.type].title, length, deviceName, when].filter(Boolean).join(', ')}
            {...(selecting && { role: 'checkbox', 'aria-checked': ticked })}
            {...press}
            style={[styles.tile, ticked && { borderColor: palette.accent }]}
        >
            <View style={[styles.picture, { backgroundColor: palette.raised }]}>
                {/* A clip may have come with no picture. */}
                <View style={[StyleSheet.absoluteFill, styles.blank]}>
                    <Icon name="filmstrip" size={28} ink="inkSoft" />
                </View>
                <FilePicture path={pictureOf(item)} />
                {length && <PictureTag icon="play" words={length} />}
            </View>
            <View style={styles.words}>
                <Text variant="smallStrong">{deviceName}</Text>
                <Text variant="small" ink="inkSoft">
                    {when}
                </Text>
            </View>
            {selecting && (
                <View style={[styles.tick, { backgroundColor: palette.card }]}>
                    <Icon name={ticked ? 'check-circle' : 'circle-outline'} size={26} ink="accent" />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1 },
    picture: { width: '100%', aspectRatio: 16 / 10, justifyContent: 'flex-end', padding: SPACE.sm },
    blank: { alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE.xl },
    words: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
    tick: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, borderRadius: RADIUS.capsule },
});
