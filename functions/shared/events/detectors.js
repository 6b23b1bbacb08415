import { HAZARDS } from '../detectors.js';
import { nameAndPlace } from '../devices.js';
import { INCIDENT_KINDS } from '../incidents.js';
import { WAVERING_QUIET_MS } from '../notices.js';
import { lagosMoment, MINUTE_MS } from '../time.js';

// A test rings like an alarm, so it must not arrive long after the person who pressed the button has gone.
const TEST_HOLDS_MS = MINUTE_MS;

const alarmTitle = ({ kind }) => INCIDENT_KINDS[HAZARDS[kind]].title;
const hazardOf = ({ kind }) => INCIDENT_KINDS[HAZARDS[kind]].label.toLowerCase();

export const detectorEvents = {
    detectorAlarm: {
        level: 'alarm',
        words: ({ device }) => ({
            title: alarmTitle(device),
            body: `${nameAndPlace(device)} sensed ${hazardOf(device)}.`,
        }),
    },
    lateAlarm: {
        level: 'alarm',
        words: ({ device }) => ({
            title: alarmTitle(device),
            body: `${nameAndPlace(device)} sensed ${hazardOf(device)} earlier, but its report reached Maigadi late.`,
        }),
    },
    detectorNormal: {
        level: 'allClear',
        words: ({ device }) => ({
            title: 'Back to normal',
            body: `${nameAndPlace(device)} stopped sensing ${hazardOf(device)}.`,
        }),
    },
    silentInAlarm: {
        level: 'security',
        toStaff: true,
        quietMs: WAVERING_QUIET_MS,
        holds: (device) => !device.online && device.detector.status === 'alarm',
        words: ({ device, data }, now) => ({
            title: 'Contact lost during an alarm',
            body: `${nameAndPlace(device)} went silent at ${lagosMoment(data.since, now)}, while it was still in alarm.`,
            advice: ['Treat the danger as real.'],
        }),
    },
    detectorFault: {
        level: 'upkeep',
        quietMs: WAVERING_QUIET_MS,
        holds: (device) => device.detector.status === 'fault',
        words: ({ device }) => ({
            title: 'Detector fault',
            body: `${nameAndPlace(device)} reports a fault and may not sense ${hazardOf(device)}. Check or replace it.`,
        }),
    },
    detectorTest: {
        level: 'test',
        toStaff: true,
        holds: (device, { at }, now) => device.detector.status !== 'alarm' && now - at < TEST_HOLDS_MS,
        words: ({ device }) => ({
            title: `TEST: ${alarmTitle(device)}`,
            body: `TEST of ${nameAndPlace(device)}. A real alarm reaches you like this.`,
        }),
    },
};
