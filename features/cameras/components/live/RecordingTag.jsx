import PictureTag from '../../../../components/video/PictureTag.jsx';
import { SECOND_MS, stopwatch } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { phoneNow } from '../../../../services/clock.js';
import { isTrying } from '../../utils/streamRules.js';

/** The camera does the recording, so only a live picture shows that it is. A failed stream's cover says enough. */
export default function RecordingTag({ startedAt, stream }) {
    const wholeSec = Math.round((useNow(SECOND_MS, phoneNow) - startedAt) / SECOND_MS);
    if (!isTrying(stream)) return null;
    if (stream.phase !== 'live') return <PictureTag icon="alert-outline" ink="caution" words="May not be recording" />;
    return <PictureTag icon="record-circle" words={`Recording ${stopwatch(wholeSec * SECOND_MS)}`} />;
}
