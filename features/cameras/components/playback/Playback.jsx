import { useState } from 'react';
import { useSelector } from 'react-redux';

import DayPicker from './DayPicker.jsx';
import DayTrack from './DayTrack.jsx';
import Filmstrip from './Filmstrip.jsx';
import Recording from './Recording.jsx';
import SaveClip from './SaveClip.jsx';
import Card from '../../../../components/Card.jsx';
import FrameCover from '../../../../components/video/FrameCover.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import { lagosDayStart } from '../../../../functions/shared/time.js';
import { selectNetworkType } from '../../../../services/connection.js';
import { useRecordings } from '../../hooks/useRecordings.js';
import { nearestTo } from '../../utils/recordings.js';

function coverFor({ recordings, problem, retry }) {
    if (problem) return { icon: 'alert-outline', title: 'Cannot load recordings', text: problem, onRetry: retry };
    if (!recordings) return { title: 'Loading recordings' };
    return { icon: 'filmstrip-off', title: 'Nothing recorded', text: 'There is no video from this day.' };
}

/** What the camera has recorded, a day at a time. */
export default function Playback({ feed }) {
    const [day, setDay] = useState(() => lagosDayStart(Date.now()));
    const [wantedAt, setWantedAt] = useState(null);
    // A recording stops when the network changes, since its address holds the token.
    const networkType = useSelector(selectNetworkType);
    const answer = useRecordings(feed, day);
    const { recordings, oldestAt } = answer;
    const chosen = recordings?.length > 0 && (wantedAt ? nearestTo(recordings, wantedAt) : recordings[0]);
    const choice = { recordings, chosen, onChoose: setWantedAt };

    function showDay(next) {
        setDay(next);
        setWantedAt(null);
    }

    return (
        <>
            {chosen ? (
                <Recording key={`${networkType}:${feed.view}:${chosen.from}`} feed={feed} recording={chosen} />
            ) : (
                <VideoFrame cover={<FrameCover {...coverFor(answer)} />} />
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
