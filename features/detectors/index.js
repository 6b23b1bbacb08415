import { selectDevices } from '../devices/slice.js';
import { concernsAbout, silenceWords } from '../devices/utils/concerns.js';
import { selectAlarms } from '../incidents/selectors.js';
import { adviceFor, detectorStatus } from './utils/detectorStatus.js';

function troubleWords(device, now) {
    if (!device.online) return silenceWords(device, now);
    return device.detector.status === 'fault' ? 'has a fault' : 'has not sent a new reading yet';
}

function checkDetector(device, now) {
    if (detectorStatus(device, now).tone !== 'caution') return [];
    const concern = { type: 'unmonitored', words: troubleWords(device, now), detail: adviceFor(device) };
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
