import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import DeleteDialog from './DeleteDialog.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import ClipPlayer from '../../../components/video/ClipPlayer.jsx';
import FilePicture from '../../../components/video/FilePicture.jsx';
import FrameCover from '../../../components/video/FrameCover.jsx';
import VideoFrame from '../../../components/video/VideoFrame.jsx';
import { SPACE } from '../../../constants/theme.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { useFileUri } from '../../../hooks/useFileUri.js';
import { useOnScreen } from '../../../hooks/useOnScreen.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { pictureOf } from '../../../services/mediaFiles.js';
import { selectMediaItem } from '../../../services/mediaSlice.js';
import { goBack } from '../../../services/navigation.js';
import { platform } from '../../../services/platform.js';
import { useDeviceNames } from '../hooks/useDeviceNames.js';
import { lengthOf, sizeInWords, TYPES, withView } from '../utils/describe.js';

const UNREADABLE = { title: 'This item cannot be opened', text: 'Its file is missing or damaged.' };

function Picture({ item, label }) {
    const uri = useFileUri(item.uri);
    const onScreen = useOnScreen();
    const [fullscreen, setFullscreen] = useState(false);
    const [damaged, setDamaged] = useState(false);

    if (uri === null || damaged) return <VideoFrame cover={<FrameCover icon="alert-outline" {...UNREADABLE} />} />;
    if (item.type === 'clip') {
        const poster = <FilePicture path={pictureOf(item)} contentFit="contain" />;
        return <ClipPlayer uri={uri} durationSec={item.durationSec} poster={poster} failure={UNREADABLE} />;
    }
    return (
        <VideoFrame fullscreen={fullscreen && onScreen} onFullscreen={setFullscreen}>
            <FilePicture path={item.uri} label={label} contentFit="contain" onError={() => setDamaged(true)} />
        </VideoFrame>
    );
}

function SavedItem({ item }) {
    const deviceName = useDeviceNames()[item.deviceId];
    const [deleting, setDeleting] = useState(false);
    const { title, mimeType } = TYPES[item.type];
    const share = useWrite(() => platform.files.share(item.uri, mimeType), undefined, { local: true });

    return (
        <Screen wide title={deviceName} subtitle={withView(item, title)}>
            <Picture item={item} label={`${title} from ${deviceName}`} />
            <RowGroup>
                <Row
                    icon="calendar-clock-outline"
                    title={formatLagos(item.takenAt, 'd MMM y, HH:mm:ss')}
                    detail="When it was taken, in Lagos time"
                />
                <Row
                    icon="cellphone"
                    title={[lengthOf(item), sizeInWords(item.bytes)].filter(Boolean).join(' · ')}
                    detail="Kept on this phone until you sign out"
                />
            </RowGroup>
            <View style={styles.buttons}>
                <Button
                    icon="share-variant-outline"
                    title="Share"
                    busy={share.busy}
                    onPress={share.run}
                    style={styles.button}
                />
                <Button
                    kind="caution"
                    icon="trash-can-outline"
                    title="Delete"
                    onPress={() => setDeleting(true)}
                    style={styles.button}
                />
            </View>
            <DeleteDialog open={deleting} items={[item]} onDelete={goBack} onClose={() => setDeleting(false)} />
        </Screen>
    );
}

export default function SavedItemScreen() {
    const { id } = useLocalSearchParams();
    // Held, so that the screen stays whole while it slides away after a delete.
    const [item] = useState(useSelector((state) => selectMediaItem(state, id)));
    if (item) return <SavedItem item={item} />;
    return (
        <Screen title="Media">
            <EmptyState
                icon="magnify"
                tone="neutral"
                title="Not on this phone"
                text="This clip or snapshot may have been deleted."
            >
                <Button title="Go to Media" onPress={() => router.dismissTo('/media')} />
            </EmptyState>
        </Screen>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
    button: { flexGrow: 1 },
});
