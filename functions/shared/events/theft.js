import { WAVERING_QUIET_MS } from '../notices.js';
import { signWords, THEFT_SIGNS } from '../theft.js';
import { lagosMoment } from '../time.js';

/** How a person ended a vehicle's alarm. */
const ALARM_OUTCOMES = {
    itsMe: { title: 'False alarm', words: 'said that it was them' },
    recovered: { title: 'Vehicle recovered', words: 'said that the vehicle is back' },
    safe: { title: 'Everybody is safe', words: 'said that everybody in the vehicle is safe' },
};

const silence = (title, advice) => ({
    level: 'security',
    icon: 'signal-off',
    quietMs: WAVERING_QUIET_MS,
    holds: (device, { data }) => device.lastSeenAt <= data.since,
    words: ({ device, data }, now) => ({
        title,
        body: `The tracker in ${device.name} has been silent since ${lagosMoment(data.since, now)}.`,
        advice,
    }),
});

export const theftEvents = {
    // These two are lines of an incident's timeline.
    theftSign: {
        level: 'alarm',
        words: ({ device, data }, now) => ({
            title: THEFT_SIGNS[data.trigger].title,
            body: signWords(device, data, now),
        }),
    },
    vehicleAlarmEnded: {
        level: 'record',
        words({ by, data }) {
            const { title, words } = ALARM_OUTCOMES[data.outcome];
            return { title, body: `${by.name} ${words}.` };
        },
    },
    silentInTheft: silence('Tracker went silent during a theft', ['Give the police its last position.']),
    armedVehicleSilent: silence('An armed vehicle has stopped reporting', [
        'Check the vehicle.',
        'It may only be out of coverage.',
    ]),
    vehicleArmed: {
        level: 'record',
        icon: 'shield-car',
        words: ({ by, device, data: { armed } }) => ({
            title: armed ? 'Vehicle armed' : 'Vehicle disarmed',
            body: `${by.name} ${armed ? 'armed' : 'disarmed'} ${device.name}.`,
        }),
    },
    reportedStolen: {
        level: 'security',
        icon: 'car-search-outline',
        holds: (device) => Boolean(device.vehicle.theft),
        words: ({ by, device }) => ({
            title: 'Reported stolen',
            body: `${by.name} reported ${device.name} stolen.`,
            advice: ['Anybody who has its link can see where it is.'],
        }),
    },
};
