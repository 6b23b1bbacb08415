import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import Button from '../../../../components/Button.jsx';
import { selectMedia } from '../../../../services/media.js';
import { useSaving } from '../../hooks/useSaving.js';
import { secondsIn } from '../../utils/recordings.js';
import ProblemNotice from '../ProblemNotice.jsx';

/** A recording that is already on the phone is not fetched twice, unless it has grown since. */
export default function SaveClip({ feed, recording }) {
    const saving = useSaving(feed);
    const isCopy = ({ deviceId, view, takenAt, durationSec }) =>
        deviceId === feed.device.id &&
        view === feed.view &&
        takenAt === recording.from &&
        durationSec >= secondsIn(recording);
    const copy = useSelector(selectMedia).find(isCopy);
    const openCopy = () => router.navigate(`/saved/${copy.id}`);

    if (copy) return <Button kind="plain" icon="check" title="Open in Media" onPress={openCopy} />;
    if (saving.problem) return <ProblemNotice problem={saving.problem} />;
    return (
        <Button
            icon="tray-arrow-down"
            title="Save clip"
            busy={saving.savingClip}
            onPress={() => saving.clip(recording)}
        />
    );
}
