import { alarmNotice, alarmOf, alarmTitle, HAZARDS, nameAndPlace } from '../../shared/detectors.js';
import { lagosClock } from '../../shared/time.js';

const hazardOf = (device) => HAZARDS[device.kind].toLowerCase();

/** The notice for each effect of `alarmRules.js` except the alarm itself. */
export const NOTICES = {
    allClear: (device) => ({
        level: 'allClear',
        title: 'Back to normal',
        body: `${nameAndPlace(device)} no longer senses ${hazardOf(device)}.`,
    }),
    fault: (device) => ({
        level: 'upkeep',
        title: 'Detector fault',
        body: `${nameAndPlace(device)} reports a fault and may not sense ${hazardOf(device)}. Check or replace it.`,
    }),
    test: (device) => ({
        level: 'test',
        title: `TEST: ${alarmTitle(device)}`,
        body: `TEST of ${nameAndPlace(device)}. A real alarm reaches you like this.`,
    }),
    lateAlarm: (device) => ({
        level: 'security',
        title: `Earlier ${hazardOf(device)} alarm`,
        body: `${nameAndPlace(device)} raised an alarm that reached Maigadi late. Check the place.`,
    }),
};

/** What to text about the latest episode, which may have ended while nobody was looking. */
export function unseenAlarmNotice(device) {
    if (device.detector.status === 'alarm') return alarmNotice(alarmOf(device));
    const [from, to] = [device.detector.lastAlarm.since, device.detector.lastAlarm.endedAt].map(lagosClock);
    const title = alarmTitle(device);
    return { title, body: `${title}: ${nameAndPlace(device)} at ${from}. Back to normal at ${to}. Check the place.` };
}
