import { alarmTitle } from '../../../functions/shared/detectors.js';
import { lagosMoment } from '../../../functions/shared/time.js';

export function detectorStatus(device, now) {
    const { status } = device.detector;
    if (status === 'alarm') return { tone: 'alarm', words: alarmTitle(device) };
    if (!device.lastSeenAt) return { tone: 'caution', words: 'Not monitored yet' };
    if (!device.online) return { tone: 'caution', words: `Not monitored since ${lagosMoment(device.lastSeenAt, now)}` };
    return status === 'fault' ? { tone: 'caution', words: 'Fault' } : { tone: 'safe', words: 'Normal' };
}
