import { adviceFor, alertTimes, detectorStatus } from './detectorStatus.js';
import { alarmTitle } from '../../../functions/shared/detectors.js';
import { concernsAbout } from '../../devices/utils/concerns.js';

/** Whether the contact chosen to hear of unseen alarms has been deleted. `contacts` is null until they are known. */
export const hasLostNeighbour = ({ detector: { neighbourId } }, contacts) =>
    Boolean(neighbourId && contacts?.every(({ id }) => id !== neighbourId));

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

function checkDetector(device, { alarms, contacts }, now) {
    const alarm = alarms.find(({ deviceId }) => deviceId === device.id);
    const { tone, words } = detectorStatus(device, now, alarm);
    return concernsAbout(device, {
        status: tone === 'caution' && { type: 'unmonitored', words, detail: adviceFor(device) },
        neighbour: hasLostNeighbour(device, contacts) && {
            type: 'upkeep',
            icon: 'account-remove-outline',
            words: 'Its contact was deleted',
            detail: 'Nobody else is texted if you miss its alarm.',
            remedy: 'Choose someone else',
        },
    });
}

/** `alarms` include those that only a push has told of, whose detectors may not be among `devices`. */
export const detectorConcerns = (devices, known, now) => [
    ...known.alarms.map((alarm) => alarmConcern(alarm, now)),
    ...devices.filter((device) => device.detector).flatMap((device) => checkDetector(device, known, now)),
];
