import { useSelector } from 'react-redux';

import RecordingPicture from './RecordingPicture.jsx';
import ClipPlayer from '../../../../components/video/ClipPlayer.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import PictureTag from '../../../../components/video/PictureTag.jsx';
import PosterFrame from '../../../../components/video/PosterFrame.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import { selectOffline } from '../../../../services/connection.js';
import { useClip } from '../../hooks/useClip.js';
import { recordingTitle, secondsIn, TRIGGERS } from '../../utils/recordings.js';

/** One recording, fetched from the camera only once the user presses Play. */
export default function Recording({ feed, recording }) {
    const { camera } = feed;
    const offline = useSelector(selectOffline);
    const { clip, play } = useClip(feed, recording);

    const { icon, ink } = TRIGGERS[recording.trigger];
    const tags = <PictureTag icon={icon} ink={ink} words={recordingTitle(recording)} />;
    const poster = <RecordingPicture feed={feed} at={recording.from} />;
    const failure = {
        title: offline ? 'No connection' : 'Cannot play this',
        text: 'The recording did not arrive from the camera.',
        onRetry() {
            camera.reconnect();
            play();
        },
    };

    if (!clip)
        return (
            <PosterFrame title="Play" tags={tags} onPlay={play}>
                {poster}
            </PosterFrame>
        );
    if (clip.problem) {
        const cover = <FrameCover icon="alert-outline" {...failure} title="Cannot play this" text={clip.problem} />;
        return <VideoFrame cover={cover} />;
    }
    if (!clip.uri)
        return (
            <VideoFrame
                cover={<FrameCover title={camera.can.streamClips ? 'Connecting' : 'Fetching the recording'} />}
            />
        );
    return <ClipPlayer uri={clip.uri} durationSec={secondsIn(recording)} tags={tags} failure={failure} />;
}
