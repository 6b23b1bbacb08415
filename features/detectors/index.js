import { selectDevices } from '../devices/slice.js';
import { concernsAbout } from '../devices/utils/concerns.js';
import { selectAlarms } from '../incidents/selectors.js';
import { adviceFor, detectorStatus } from './utils/detectorStatus.js';

function checkDetector(device, now) {
    const { tone, words } = detectorStatus(device, now);
    const concern = tone === 'caution' && { type: 'unmonitored', words, detail: adviceFor(device) };
    return concernsAbout(device, { [device.online ? 'status' : 'silence']: concern });
}

/** A detector that is in alarm is listed with the incidents instead. */
function detectorConcerns(state, now) {
    const alarms = selectAlarms(state);
    return selectDevices(state)
        .filter(({ id, detector }) => detector && !alarms.some(({ deviceId }) => deviceId === id))
        .flatMap((device) => checkDetector(device, now));
}

export const detectorsFeature = { concerns: detectorConcerns };
