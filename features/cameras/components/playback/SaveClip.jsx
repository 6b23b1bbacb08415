import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import Button from '../../../../components/Button.jsx';
import { useSaving } from '../../hooks/useSaving.js';
import { selectCopyOf } from '../../services/saving.js';

/** A recording that is already on the phone is not fetched twice, unless it has grown since. */
export default function SaveClip({ feed, recording }) {
    const saving = useSaving(feed);
    const copy = useSelector((state) =>
        selectCopyOf(state, { deviceId: feed.device.id, view: feed.view, ...recording }),
    );
    const openCopy = () => router.navigate(`/saved/${copy.id}`);

    if (copy) return <Button kind="plain" icon="check" title="Open in Media" onPress={openCopy} />;
    return (
        <Button
            icon="tray-arrow-down"
            title="Save clip"
            busy={saving.underway.some(({ from }) => from === recording.from)}
            onPress={() => saving.save(recording)}
        />
    );
}
