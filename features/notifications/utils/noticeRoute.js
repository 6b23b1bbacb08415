import { selectDevice } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';

/** The screen that a push's data or an entry of Activity is about, or null. */
export function selectNoticeRoute(state, { deviceId, about, level }) {
    const device = selectDevice(state, deviceId);
    if (device) return deviceRoute(device);
    if (about === 'phones') return '/phones';
    return level === 'checkIn' ? '/check-in' : null;
}
