import { useState } from 'react';

import LiveControls from './LiveControls.jsx';
import PanTiltSheet from './PanTiltSheet.jsx';
import ProblemNotice from '../ProblemNotice.jsx';
import RecordingTag from './RecordingTag.jsx';
import StreamCover from './StreamCover.jsx';
import StreamTag from './StreamTag.jsx';
import FilePicture from '../../../../components/video/FilePicture.jsx';
import PictureButton from '../../../../components/video/PictureButton.jsx';
import PictureTag from '../../../../components/video/PictureTag.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import VideoPicture from '../../../../components/video/VideoPicture.jsx';
import { useOnScreen } from '../../../../hooks/useOnScreen.js';
import { useLiveStream } from '../../hooks/useLiveStream.js';
import { useSaving } from '../../hooks/useSaving.js';
import { useStill } from '../../hooks/useStill.js';
import { useTake } from '../../hooks/useTake.js';
import { useTalk } from '../../hooks/useTalk.js';

function Watching({ feed, saving }) {
    const { device, camera } = feed;
    const [fullscreen, setFullscreen] = useState(false);
    const [steering, setSteering] = useState(false);
    // Silent at first: someone who is checking on a noise outside may not want to be heard.
    const [sound, setSound] = useState(false);

    const talk = useTalk(camera, (error) => saving.fail('You were not heard', error));
    const take = useTake(camera, {
        onSpan: saving.clip,
        onError: (error) => saving.fail('Not recording', error),
    });
    const stream = useLiveStream(feed, { muted: !sound || talk.held });
    // Home never calls an IP camera, since the phone may be on a stranger's Wi-Fi. Its still is taken here.
    const still = useStill(device, camera, Boolean(device.recorder) && stream.phase === 'live');

    function onTalk() {
        saving.clearProblem();
        setSound(true);
        talk.hold();
    }

    // The talk button is replaced, so a press on it would never be released.
    function onFullscreen(wanted) {
        talk.release();
        setFullscreen(wanted);
    }

    const notice = <ProblemNotice problem={saving.problem} />;
    const controls = (
        <LiveControls
            can={camera.can}
            compact={fullscreen}
            talk={{ ...talk, hold: onTalk }}
            take={take}
            saving={saving}
            onSteer={() => setSteering(true)}
        />
    );
    const tags = (
        <>
            <StreamTag stream={stream} />
            {take.startedAt && <RecordingTag startedAt={take.startedAt} stream={stream} />}
            {talk.state === 'heard' && <PictureTag icon="microphone" words="Talking" />}
            {fullscreen && saving.saved && <PictureTag icon="check" ink="safe" words="Saved" />}
        </>
    );
    const soundButton = stream.picture && (
        <PictureButton
            icon={sound ? 'volume-high' : 'volume-off'}
            label={sound ? 'Turn sound off' : 'Turn sound on'}
            onPress={() => setSound(!sound)}
        />
    );

    return (
        <>
            <VideoFrame
                fullscreen={fullscreen}
                onFullscreen={(fullscreen || stream.picture) && onFullscreen}
                cover={<StreamCover stream={stream} />}
                tags={tags}
                notice={notice}
                controls={
                    <>
                        {fullscreen && controls}
                        {soundButton}
                    </>
                }
            >
                {stream.phase === 'connecting' && feed.view === camera.views[0] && <FilePicture path={still?.path} />}
                {stream.picture && <VideoPicture {...stream.picture} />}
            </VideoFrame>
            {!fullscreen && notice}
            {!fullscreen && controls}
            {steering && <PanTiltSheet camera={camera} onClose={() => setSteering(false)} />}
        </>
    );
}

/** The live picture of `feed` and its controls. Out of sight, the stream, talk, turning and recording all end. */
export default function LiveView({ feed }) {
    const saving = useSaving(feed);
    return useOnScreen() ? <Watching feed={feed} saving={saving} /> : <VideoFrame />;
}
