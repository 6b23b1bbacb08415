import { useState } from 'react';

import DayPicker from './DayPicker.jsx';
import DayTrack from './DayTrack.jsx';
import Filmstrip from './Filmstrip.jsx';
import Recording from './Recording.jsx';
import SaveClip from './SaveClip.jsx';
import Card from '../../../../components/Card.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import { lagosClock, lagosDayStart } from '../../../../functions/shared/time.js';
import { timeNow } from '../../../../services/clock.js';
import { useRecordings } from '../../hooks/useRecordings.js';
import { holds, nearestTo } from '../../utils/recordings.js';

function coverFor({ recordings, problem, retry }) {
    if (problem) return { icon: 'alert-outline', title: 'Cannot load recordings', text: problem, onRetry: retry };
    if (!recordings) return { title: 'Loading recordings' };
    return { icon: 'filmstrip-off', title: 'Nothing recorded', text: 'There is no video from this day.' };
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
