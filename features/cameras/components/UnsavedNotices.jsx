import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { SPACE } from '../../../constants/theme.js';
import { DASH_CAM_VIEWS } from '../../../functions/shared/cameras.js';
import { lagosMoment, SECOND_MS, stopwatch } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectDevice } from '../../devices/slice.js';
import { useCamera } from '../hooks/useCamera.js';
import { useSaving } from '../hooks/useSaving.js';
import { saveEnded, saveKey, saveTitle, selectSaves } from '../savesSlice.js';
import { secondsIn } from '../utils/recordings.js';

function Unsaved({ save, device }) {
    const dispatch = useDispatch();
    const saving = useSaving({ device, camera: useCamera(device), view: save.view });
    const length = save.to && `${stopwatch(secondsIn(save) * SECOND_MS)} long`;
    const facts = [device.name, DASH_CAM_VIEWS[save.view], lagosMoment(save.from, useNow()), length];
    const busy = save.status === 'saving';
    return (
        <Notice
            title={`${saveTitle(save)} not saved yet`}
            text={`${facts.filter(Boolean).join(' · ')}\n${save.problem}`}
        >
            <View style={styles.buttons}>
                <Button
                    kind="caution"
                    size="small"
                    title="Save again"
                    busy={busy}
                    onPress={() => saving.save(save)}
                    style={styles.button}
                />
                {!busy && (
                    <Button
                        kind="plain"
                        size="small"
                        title="Discard"
                        onPress={() => dispatch(saveEnded(save))}
                        style={styles.button}
                    />
                )}
            </View>
        </Notice>
    );
}

function UnsavedOfDevice({ save }) {
    const device = useSelector((state) => selectDevice(state, save.deviceId));
    return device ? <Unsaved save={save} device={device} /> : null;
}

/** Each save that failed or was cut short, of one camera or of all, until it is saved or discarded. */
export default function UnsavedNotices({ deviceId, onlyLatest }) {
    const saves = useSelector(selectSaves).filter((save) => save.problem && (!deviceId || save.deviceId === deviceId));
    return saves.slice(onlyLatest ? -1 : 0).map((save) => <UnsavedOfDevice key={saveKey(save)} save={save} />);
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    button: { flexGrow: 1 },
});
