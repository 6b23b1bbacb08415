import { useEffect, useMemo, useState } from 'react';

import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Status from '../../../../components/states/Status.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import VideoPicture from '../../../../components/video/VideoPicture.jsx';
import { useOnScreen } from '../../../../hooks/useOnScreen.js';
import DetailsFields from '../../../devices/components/DetailsFields.jsx';
import HomeForNewDevice from '../../../homes/components/HomeForNewDevice.jsx';
import { useLiveStream } from '../../hooks/useLiveStream.js';
import { recorderCamera } from '../../services/recorder/recorderCamera.js';
import StreamCover from '../live/StreamCover.jsx';
import StreamTag from '../live/StreamTag.jsx';

const UNPLAYABLE = { icon: 'alert-outline', title: 'Cannot play its video', text: 'Set the camera to H.264.' };

function Preview({ draft, onSeen }) {
    const camera = useMemo(() => recorderCamera(draft.recorder, async () => draft.logins), [draft]);
    const stream = useLiveStream({ camera, view: 'main' }, { muted: true });
    const live = stream.phase === 'live';
    useEffect(() => void (live && onSeen(true)), [live, onSeen]);
    // The recorder has video and the player keeps failing, which most often means H.265.
    const unplayable = stream.phase === 'cameraOffline' && !stream.problem;
    const cover = unplayable ? <FrameCover {...UNPLAYABLE} onRetry={stream.retry} /> : <StreamCover stream={stream} />;
    return (
        <VideoFrame cover={cover} tags={<StreamTag stream={stream} />}>
            {stream.picture && <VideoPicture {...stream.picture} />}
        </VideoFrame>
    );
}

const Finding = ({ found, yes, no }) => <Status tone={found ? 'safe' : 'neutral'} words={found ? yes : no} />;

/** Waits for the first frame. Nothing can be saved that has not been seen to work. */
export default function PictureStep({ header, setUp: { draft, unguarded, detailsForm: form }, isNew }) {
    const [seen, setSeen] = useState(false);
    const { playbackUrl, snapshots, moves } = draft.recorder;
    const footer = seen && (
        <>
            <Notice text={form.problem} />
            <Button title="Save" busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Screen {...header} footer={footer}>
            {useOnScreen() ? <Preview draft={draft} onSeen={setSeen} /> : <VideoFrame />}
            <Card aria-live="polite">
                <Finding found={seen} yes="Live view works" no="Waiting for the first picture" />
                <Finding found={playbackUrl} yes="It is being recorded" no="No recording found, so no Playback" />
                <Finding found={snapshots} yes="Snapshots work" no="No snapshots" />
                <Finding found={moves} yes="It offers pan and tilt" no="No pan and tilt" />
                <Status tone="neutral" words="No alert if it stops working" />
            </Card>
            {unguarded && <Notice text="The recorder asks for no password, so anyone who can reach it can watch." />}
            {seen && isNew && <DetailsFields form={form} kind="camera" alerts={false} />}
            {seen && isNew && <HomeForNewDevice />}
        </Screen>
    );
}
