import { alarmNotice, alarmOf, alarmTitle, HAZARDS, nameAndPlace } from '../../shared/detectors.js';
import { lagosClock } from '../../shared/time.js';

const NEIGHBOUR_ADVICE = {
    gasDetector: 'Warn them or call 112. No doorbell or flame.',
    smokeDetector: 'Warn them or call 112. Do not go in.',
};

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

export function neighbourText(device, owner) {
    const who = `${owner.name} ${owner.phone}`.trim();
    const advice = device.detector.status === 'alarm' ? ` ${NEIGHBOUR_ADVICE[device.kind]}` : '';
    return `Maigadi: ${unseenAlarmNotice(device).body} ${who} has not answered.${advice}`;
}

/** Tells the owner what became of the text to the contact `name`: an outcome of `outbox.js`, or "deleted". */
export function neighbourNotice(device, outcome, name) {
    const unseen = `Nobody saw the alarm from ${nameAndPlace(device)}`;
    if (outcome === 'sent') {
        return { level: 'security', title: 'Neighbour texted', body: `${unseen}, so ${name} was texted.` };
    }
    const cause =
        outcome === 'deleted' ? 'the contact chosen for it was deleted' : `the text to ${name} could not be sent`;
    return { level: 'security', title: 'Neighbour not texted', body: `${unseen}, and ${cause}.` };
}
