import { adviceFor, detectorStatus } from './detectorStatus.js';
import { selectDevices } from '../../devices/slice.js';
import { concernsAbout } from '../../devices/utils/concerns.js';
import { selectAlarms } from '../../incidents/selectors.js';

function checkDetector(device, now) {
    const { tone, words } = detectorStatus(device, now);
    const concern = tone === 'caution' && { type: 'unmonitored', words, detail: adviceFor(device) };
    return concernsAbout(device, { [device.online ? 'status' : 'silence']: concern });
}

/** A detector that is in alarm is listed with the incidents instead. */
export function detectorConcerns(state, now) {
    const alarms = selectAlarms(state);
    return selectDevices(state)
        .filter(({ id, detector }) => detector && !alarms.some(({ deviceId }) => deviceId === id))
        .flatMap((device) => checkDetector(device, now));
}
