import { useState } from 'react';
import { useSelector } from 'react-redux';

import DayPicker from './DayPicker.jsx';
import DayTrack from './DayTrack.jsx';
import Filmstrip from './Filmstrip.jsx';
import Recording from './Recording.jsx';
import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import { lagosClock, lagosDayStart } from '../../../../functions/shared/time.js';
import { timeNow } from '../../../../services/clock.js';
import { goTo } from '../../../../services/navigation.js';
import { useRecordings } from '../../hooks/useRecordings.js';
import { useSaving } from '../../hooks/useSaving.js';
import { selectCopyOf } from '../../services/saving.js';
import { holds, nearestTo } from '../../utils/recordings.js';

function coverFor({ recordings, problem, retry }) {
    if (problem) return { icon: 'alert-outline', title: 'Cannot load recordings', text: problem, onRetry: retry };
    if (!recordings) return { title: 'Loading recordings' };
    return { icon: 'filmstrip-off', title: 'Nothing recorded', text: 'The camera has no video from this day.' };
}

/** A recording that is already on the phone is not fetched twice, unless it has grown since. */
function SaveClip({ feed, recording }) {
    const saving = useSaving(feed);
    const copy = useSelector((state) =>
        selectCopyOf(state, { deviceId: feed.device.id, view: feed.view, ...recording }),
    );

    if (copy) return <Button kind="plain" icon="check" title="Open in Media" onPress={goTo(`/saved/${copy.id}`)} />;
    return (
        <Button
            icon="tray-arrow-down"
            title="Save clip"
            busy={saving.underway.some(({ from }) => from === recording.from)}
            onPress={() => saving.save(recording)}
        />
    );
}

/** What the camera has recorded, a day at a time. It begins by playing the recording of `eventAt`, if that is given. */
export default function Playback({ feed, eventAt = null }) {
    const [day, setDay] = useState(() => lagosDayStart(eventAt ?? timeNow()));
    const [wantedAt, setWantedAt] = useState(eventAt);
    const answer = useRecordings(feed, day);
    const { recordings, oldestAt } = answer;
    const chosen = recordings?.length > 0 && (wantedAt ? nearestTo(recordings, wantedAt) : recordings[0]);
    const seeksEvent = Boolean(chosen && eventAt) && wantedAt === eventAt;
    const choice = { recordings, chosen, onChoose: setWantedAt };

    function showDay(next) {
        setDay(next);
        setWantedAt(null);
    }

    return (
        <>
            {chosen ? (
                <Recording
                    key={`${feed.view}:${chosen.from}`}
                    feed={feed}
                    recording={chosen}
                    playsAtOnce={seeksEvent && holds(chosen, eventAt)}
                />
            ) : (
                <VideoFrame cover={<FrameCover {...coverFor(answer)} />} />
            )}
            {seeksEvent && !holds(chosen, eventAt) && (
                <Notice text={`The camera has no recording from ${lagosClock(eventAt)}. This is the nearest one.`} />
            )}
            {oldestAt !== undefined && (
                <Card flush>
                    <DayPicker day={day} oldestAt={oldestAt} count={recordings?.length} onChange={showDay} />
                    {chosen && <DayTrack day={day} {...choice} />}
                    {chosen && <Filmstrip key={feed.view} feed={feed} {...choice} />}
                </Card>
            )}
            {chosen && <SaveClip key={`save:${feed.view}:${chosen.from}`} feed={feed} recording={chosen} />}
        </>
    );
}
