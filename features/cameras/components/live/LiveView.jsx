import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';

import Button from '../../../../components/Button.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import FilePicture from '../../../../components/video/FilePicture.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import { PictureButton } from '../../../../components/video/OnPicture.jsx';
import PictureTag from '../../../../components/video/PictureTag.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import VideoPicture from '../../../../components/video/VideoPicture.jsx';
import { MINUTE_MS, SECOND_MS, stopwatch } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { useOnScreen } from '../../../../hooks/useOnScreen.js';
import { useWrite } from '../../../../hooks/useWrite.js';
import { phoneNow } from '../../../../services/clock.js';
import { useCameraProblem } from '../../hooks/useCameraProblem.js';
import { useLiveStream } from '../../hooks/useLiveStream.js';
import { useRecorder } from '../../hooks/useRecorder.js';
import { useSaving } from '../../hooks/useSaving.js';
import { useStill } from '../../hooks/useStill.js';
import { useTalk } from '../../hooks/useTalk.js';
import { isTrying } from '../../utils/streamRules.js';
import UnsavedNotices from '../UnsavedNotices.jsx';
import LiveControls from './LiveControls.jsx';
import PanTiltSheet from './PanTiltSheet.jsx';
import StreamCover, { isRelayClosed } from './StreamCover.jsx';
import StreamTag, { RouteLine } from './StreamTag.jsx';

/** Why a control on the live picture did not work, with the way out where there is one. */
function ProblemNotice({ problem }) {
    const settings = useWrite(openSettings, undefined, { local: true });
    if (!problem) return null;
    const { title, text, reason } = problem;
    return (
        <Notice title={title} text={text}>
            {reason === 'noMicrophone' && (
                <Button kind="caution" size="small" title="Open settings" onPress={settings.run} />
            )}
        </Notice>
    );
}

/** Only a live picture proves that the camera is still recording. Once the stream has failed, its cover says so. */
function RecordingTag({ startedAt, stream }) {
    const wholeSec = Math.round((useNow(SECOND_MS, phoneNow) - startedAt) / SECOND_MS);
    if (!isTrying(stream)) return null;
    if (stream.phase !== 'live') return <PictureTag icon="alert-outline" ink="caution" words="May not be recording" />;
    return <PictureTag icon="record-circle" words={`Recording ${stopwatch(wholeSec * SECOND_MS)}`} />;
}

const IDLE_MINUTES = 3;

/** Calls `onIdle` once the count of `taps` has stayed the same for a few minutes, as soon as it `mayStop`. */
function useIdleStop(taps, mayStop, onIdle) {
    const [idleAtTaps, setIdleAtTaps] = useState(null);
    useEffect(() => {
        const timer = setTimeout(() => setIdleAtTaps(taps), IDLE_MINUTES * MINUTE_MS);
        return () => clearTimeout(timer);
    }, [taps]);
    useEffect(() => void (mayStop && idleAtTaps === taps && onIdle()), [mayStop, idleAtTaps, taps, onIdle]);
}

function Watching({ feed, onIdle }) {
    const { device, camera } = feed;
    const [fullscreen, setFullscreen] = useState(false);
    const [steering, setSteering] = useState(false);
    // Silent at first: someone who is checking on a noise outside may not want to be heard.
    const [sound, setSound] = useState(false);
    const [problem, setProblem] = useState(null);
    const [taps, setTaps] = useState(0);

    const explain = useCameraProblem(camera);
    const failure = (title) => (error) => setProblem({ title, text: explain(error), reason: error.reason });
    const saving = useSaving(feed);
    const talk = useTalk(camera, failure('You were not heard'));
    const stream = useLiveStream(feed, { muted: !sound || talk.held });
    const { hasPicture, shownAt, route } = stream;
    const recorder = useRecorder(feed, {
        shownAt,
        onSpan: saving.save,
        onError: failure('The recording did not start'),
    });
    const still = useStill(device, camera, { inReach: stream.phase === 'live', isWatched: true });
    useIdleStop(taps, Boolean(route) && route !== 'local' && !recorder.startedAt && !talk.held, onIdle);

    // The talk button and the arrows disappear with the picture, so a press on one would never be released.
    if (!hasPicture && talk.held) talk.release();
    if (!hasPicture && steering) setSteering(false);

    const onTap =
        (act) =>
        (...values) => {
            setTaps((count) => count + 1);
            setProblem(null);
            act?.(...values);
        };

    function snapshot() {
        if (hasPicture) return saving.save({ from: shownAt() });
        return camera.now().then((from) => saving.save({ from }), failure('Snapshot not saved'));
    }

    function onTalk() {
        setSound(true);
        talk.hold();
    }

    // Fullscreen has a talk button of its own, so a press on the other one would never be released.
    function onFullscreen(wanted) {
        talk.release();
        setFullscreen(wanted);
    }

    const canWithoutPicture = {
        // A link that has proved too slow for video may still bring one picture. Snapshot is not offered during the
        // first try, because the other controls would then arrive and move it from under the finger.
        snapshot: camera.can.snapshot && stream.failures > 0 && !isRelayClosed(stream.problem),
        // A recording that has begun can always be stopped.
        replay: Boolean(recorder.startedAt),
    };
    const notice = <ProblemNotice problem={problem} />;
    const controls = (
        <LiveControls
            can={hasPicture ? camera.can : canWithoutPicture}
            compact={fullscreen}
            talk={{ ...talk, hold: onTap(onTalk) }}
            recorder={{ ...recorder, toggle: onTap(recorder.toggle) }}
            underway={saving.underway}
            onSnapshot={onTap(snapshot)}
            onSteer={onTap(() => setSteering(true))}
        />
    );
    const tags = (
        <>
            <StreamTag stream={stream} withDelay={fullscreen} />
            {recorder.startedAt && <RecordingTag startedAt={recorder.startedAt} stream={stream} />}
            {talk.state === 'heard' && <PictureTag icon="microphone" words="Talking" />}
            {fullscreen && saving.saved && <PictureTag icon="check" ink="safe" words="Saved" />}
        </>
    );
    const soundButton = hasPicture && (
        <PictureButton
            icon={sound ? 'volume-high' : 'volume-off'}
            label={sound ? 'Turn sound off' : 'Turn sound on'}
            onPress={onTap(() => setSound(!sound))}
        />
    );

    return (
        <>
            <VideoFrame
                fullscreen={fullscreen}
                onFullscreen={(fullscreen || hasPicture) && onTap(onFullscreen)}
                cover={<StreamCover stream={stream} device={device} />}
                tags={tags}
                notice={problem ? notice : <UnsavedNotices deviceId={device.id} onlyLatest />}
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
            {!fullscreen && hasPicture && <RouteLine stream={stream} />}
            {!fullscreen && notice}
            {!fullscreen && controls}
            {steering && <PanTiltSheet camera={camera} onTurn={onTap()} onClose={() => setSteering(false)} />}
        </>
    );
}

/** The live picture of `feed` and its controls. Out of sight, the stream, talk, turning and recording all end. */
export default function LiveView({ feed }) {
    const onScreen = useOnScreen();
    const [paused, setPaused] = useState(false);
    if (paused && !onScreen) setPaused(false);

    if (!paused) return onScreen ? <Watching feed={feed} onIdle={() => setPaused(true)} /> : <VideoFrame />;
    const cover = (
        <FrameCover
            icon="pause-circle-outline"
            title="Paused to save data"
            text={`Live video stops when no control has been used for ${IDLE_MINUTES} minutes.`}
            retryButton={{ icon: 'play', title: 'Keep watching' }}
            onRetry={() => setPaused(false)}
        />
    );
    return <VideoFrame cover={cover} />;
}
