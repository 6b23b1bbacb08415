import { useEffect, useEffectEvent, useState } from 'react';

import ClipControls from './ClipControls.jsx';
import FrameCover from './FrameCover.jsx';
import PictureTag from './PictureTag.jsx';
import VideoFrame from './VideoFrame.jsx';
import VideoPicture from './VideoPicture.jsx';
import { SECOND_MS } from '../../functions/shared/time.js';
import { useOnScreen } from '../../hooks/useOnScreen.js';
import { usePlayer } from '../../hooks/usePlayer.js';

const WAIT_LIMIT_MS = 15 * SECOND_MS;

function PlayingClip({ uri, durationSec, poster, tags, onError }) {
    const [fullscreen, setFullscreen] = useState(false);
    const [waiting, setWaiting] = useState(true);
    const player = usePlayer(uri, {
        onStatus: (status) => (status === 'error' ? onError() : setWaiting(status === 'loading')),
    });
    const giveUp = useEffectEvent(onError);
    useEffect(() => {
        if (!waiting) return;
        const timer = setTimeout(() => giveUp(), WAIT_LIMIT_MS);
        return () => clearTimeout(timer);
    }, [waiting]);

    return (
        <VideoFrame
            clearable
            fullscreen={fullscreen}
            onFullscreen={setFullscreen}
            tags={
                <>
                    {tags}
                    {waiting && <PictureTag icon="timer-sand" words="Loading" />}
                </>
            }
            controls={<ClipControls player={player} durationSec={durationSec} />}
        >
            {poster}
            <VideoPicture player={player} />
        </VideoFrame>
    );
}

/** Plays a recording while it is on screen. `failure` is the `{ title, text, onRetry }` to show if it will not play. */
export default function ClipPlayer({ failure, ...clip }) {
    const [failed, setFailed] = useState(false);
    const onScreen = useOnScreen();

    function retry() {
        setFailed(false);
        failure.onRetry?.();
    }

    if (failed) return <VideoFrame cover={<FrameCover icon="alert-outline" {...failure} onRetry={retry} />} />;
    if (!onScreen || !clip.uri) return <VideoFrame>{clip.poster}</VideoFrame>;
    return <PlayingClip key={clip.uri} {...clip} onError={() => setFailed(true)} />;
}
