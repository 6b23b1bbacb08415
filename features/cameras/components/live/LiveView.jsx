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
import { useSaving } from '../../hooks/useSaving.js';
import { useStill } from '../../hooks/useStill.js';
import { useTake } from '../../hooks/useTake.js';
import { useTalk } from '../../hooks/useTalk.js';
import { isTrying } from '../../utils/streamRules.js';
import UnsavedNotices from '../UnsavedNotices.jsx';
import LiveControls from './LiveControls.jsx';
import PanTiltSheet from './PanTiltSheet.jsx';
import StreamCover from './StreamCover.jsx';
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

/** The camera does the recording, so only a live picture shows that it is. A failed stream's cover says enough. */
function RecordingTag({ startedAt, stream }) {
    const wholeSec = Math.round((useNow(SECOND_MS, phoneNow) - startedAt) / SECOND_MS);
    if (!isTrying(stream)) return null;
    if (stream.phase !== 'live') return <PictureTag icon="alert-outline" ink="caution" words="May not be recording" />;
    return <PictureTag icon="record-circle" words={`Recording ${stopwatch(wholeSec * SECOND_MS)}`} />;
}

const IDLE_MINUTES = 3;

/** Calls `onIdle` once `activity` has stayed the same for a few minutes, as soon as it `mayStop`. */
function useIdleStop(activity, mayStop, onIdle) {
    const [idleSince, setIdleSince] = useState(null);
    useEffect(() => {
        const timer = setTimeout(() => setIdleSince(activity), IDLE_MINUTES * MINUTE_MS);
        return () => clearTimeout(timer);
    }, [activity]);
    useEffect(() => void (mayStop && idleSince === activity && onIdle()), [mayStop, idleSince, activity, onIdle]);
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
    const take = useTake(feed, { shownAt, onSpan: saving.save, onError: failure('Not recording') });
    const still = useStill(device, camera, { inReach: stream.phase === 'live', isWatched: true });
    useIdleStop(taps, Boolean(route) && route !== 'local' && !take.startedAt && !talk.held, onIdle);

    // Their controls go with the picture, so a press on one would never be released.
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

    // The talk button is replaced, so a press on it would never be released.
    function onFullscreen(wanted) {
        talk.release();
        setFullscreen(wanted);
    }

    const notice = <ProblemNotice problem={problem} />;
    const controls = (
        <LiveControls
            can={hasPicture ? camera.can : { snapshot: camera.can.snapshot, replay: Boolean(take.startedAt) }}
            compact={fullscreen}
            talk={{ ...talk, hold: onTap(onTalk) }}
            take={{ ...take, toggle: onTap(take.toggle) }}
            underway={saving.underway}
            onSnapshot={onTap(snapshot)}
            onSteer={onTap(() => setSteering(true))}
        />
    );
    const tags = (
        <>
            <StreamTag stream={stream} withDelay={fullscreen} />
            {take.startedAt && <RecordingTag startedAt={take.startedAt} stream={stream} />}
            {talk.state === 'heard' && <PictureTag icon="microphone" words="Talking" />}
            {fullscreen && saving.saved && <PictureTag icon="check" ink="safe" words="Saved" />}
        </>
    );
    const soundButton = stream.picture && (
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
                onFullscreen={(fullscreen || stream.picture) && onTap(onFullscreen)}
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
