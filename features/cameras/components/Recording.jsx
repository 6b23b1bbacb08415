import { useState } from 'react';
import { useSelector } from 'react-redux';

import RecordingPicture from './RecordingPicture.jsx';
import ClipPlayer from '../../../components/video/ClipPlayer.jsx';
import FrameCover from '../../../components/video/FrameCover.jsx';
import PictureTag from '../../../components/video/PictureTag.jsx';
import PosterFrame from '../../../components/video/PosterFrame.jsx';
import VideoFrame from '../../../components/video/VideoFrame.jsx';
import { selectOffline } from '../../../services/connection.js';
import { secondsIn } from '../services/saving.js';
import { recordingTitle, TRIGGERS } from '../utils/recordings.js';

/** One recording, fetched from the camera only once the user presses Play. */
export default function Recording({ feed, recording }) {
    const { camera, view } = feed;
    const offline = useSelector(selectOffline);
    const [clip, setClip] = useState(null);

    function play() {
        setClip({});
        camera.clipUrl(view, recording).then(
            (uri) => setClip({ uri }),
            () => setClip({ failed: true }),
        );
    }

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
    if (clip.failed) return <VideoFrame cover={<FrameCover icon="alert-outline" {...failure} />} />;
    if (!clip.uri) return <VideoFrame cover={<FrameCover title="Connecting" />} />;
    return <ClipPlayer uri={clip.uri} durationSec={secondsIn(recording)} tags={tags} failure={failure} />;
}
