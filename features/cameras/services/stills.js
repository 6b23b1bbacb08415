import { timeNow } from '../../../services/clock.js';
import { download } from '../../../services/download.js';
import { newId } from '../../../services/ids.js';
import { platform } from '../../../services/platform.js';
import { selectDevice } from '../../devices/slice.js';
import { selectStill, selectStills, stillDropped, stillTaken } from '../slice.js';

/** A camera that has left the account leaves no picture of the home behind. */
export function dropOrphanedStills(dispatch, getState) {
    for (const [deviceId, { path }] of Object.entries(selectStills(getState()))) {
        if (selectDevice(getState(), deviceId)) continue;
        dispatch(stillDropped(deviceId));
        platform.files.remove(path);
    }
}

export const takeStill = (deviceId, camera) => async (dispatch, getState) => {
    // A new name each time, because pictures are cached by name.
    const path = `stills/${newId()}.jpg`;
    await download(path, await camera.snapshot(camera.views[0]));
    const previous = selectStill(getState(), deviceId);
    dispatch(stillTaken({ deviceId, path, at: timeNow() }));
    dispatch(dropOrphanedStills);
    if (previous) await platform.files.remove(previous.path);
};
