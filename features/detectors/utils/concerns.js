import { adviceFor, alertTimes, detectorStatus } from './detectorStatus.js';
import { alarmTitle } from '../../../functions/shared/detectors.js';
import { selectDevices } from '../../devices/slice.js';
import { concernsAbout } from '../../devices/utils/concerns.js';
import { selectAlarms } from '../selectors.js';

const alarmConcern = (alarm, now) => ({
    type: 'emergency',
    key: `${alarm.deviceId}:alarm`,
    icon: 'alarm-light-outline',
    title: `${alarm.name}: ${alarmTitle(alarm)}`,
    brief: 'Not safe right now',
    detail: `${alertTimes(alarm, now)}. Get everyone out.`,
    remedy: 'See what to do',
    route: '/alarm',
});

function checkDetector(device, now) {
    const { tone, words } = detectorStatus(device, now);
    return concernsAbout(device, {
        status: tone === 'caution' && { type: 'unmonitored', words, detail: adviceFor(device) },
    });
}

/** An alarm that only a push has told of counts too, though its detector may not be among the devices. */
export function detectorConcerns(state, now) {
    const alarms = selectAlarms(state);
    const isCalm = ({ id, detector }) => detector && !alarms.some(({ deviceId }) => deviceId === id);
    const calm = selectDevices(state).filter(isCalm);
    return [...alarms.map((alarm) => alarmConcern(alarm, now)), ...calm.flatMap((one) => checkDetector(one, now))];
}
