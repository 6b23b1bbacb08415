import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import RecordingPicture from './RecordingPicture.jsx';
import ClipPlayer from '../../../../components/video/ClipPlayer.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import { PictureButton } from '../../../../components/video/OnPicture.jsx';
import PictureTag from '../../../../components/video/PictureTag.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import { PALETTES } from '../../../../constants/theme.js';
import { selectOffline } from '../../../../services/connection.js';
import { useClip } from '../../hooks/useClip.js';
import { recordingTitle, secondsIn, TRIGGERS } from '../../utils/recordings.js';

/** One recording, fetched from the camera only once the user presses Play, unless it `playsAtOnce`. */
export default function Recording({ feed, recording, playsAtOnce }) {
    const offline = useSelector(selectOffline);
    const { clip, play } = useClip(feed, recording, { playsAtOnce });
    const { icon, ink } = TRIGGERS[recording.trigger];
    const tags = <PictureTag icon={icon} ink={ink} words={recordingTitle(recording)} />;
    const poster = <RecordingPicture feed={feed} at={recording.from} />;

    if (!clip) {
        const playButton = (
            <View style={[StyleSheet.absoluteFill, styles.centre]}>
                <PictureButton icon="play" ink="onFill" label="Play" onPress={play} style={styles.play} />
            </View>
        );
        return (
            <VideoFrame cover={playButton} tags={tags}>
                {poster}
            </VideoFrame>
        );
    }

    const failure = {
        title: 'Cannot play this recording',
        text:
            clip.problem ??
            (offline ? 'No connection' : 'The camera did not send it. Check its power and its network.'),
        onRetry() {
            feed.camera.reconnect();
            play();
        },
    };
    if (clip.uri) {
        return <ClipPlayer uri={clip.uri} durationSec={secondsIn(recording)} {...{ poster, tags, failure }} />;
    }
    const cover = clip.problem ? { icon: 'alert-outline', ...failure } : { title: 'Loading the recording' };
    return <VideoFrame cover={<FrameCover {...cover} />} />;
}

const styles = StyleSheet.create({
    centre: { alignItems: 'center', justifyContent: 'center' },
    play: { width: 60, height: 60, borderWidth: 0, backgroundColor: PALETTES.dark.accentFill },
});
