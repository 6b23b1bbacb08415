import { MODES } from '../arming.js';
import { isBatteryLow, isClaimedElsewhere } from '../devices.js';
import { listInWords } from '../fields.js';
import { HOUR_MS, lagosMoment, MINUTE_MS, spanInWords } from '../time.js';

const NAMED_DEVICES = 3;

const OUTAGE_WORDS = {
    home: { cause: 'The power or network may be down.', back: 'The power or network returned' },
    vehicles: { cause: 'There may be no power or signal.', back: 'Contact returned' },
};

const nameOf = ({ name, lostCount }) =>
    lostCount > 0 ? `${name} with its ${lostCount === 1 ? 'device' : `${lostCount} devices`}` : name;

function namesOf(devices) {
    if (devices.length <= NAMED_DEVICES) return listInWords(devices.map(nameOf));
    const named = devices.slice(0, NAMED_DEVICES - 1);
    return listInWords([...named.map(nameOf), `${devices.length - named.length} more`]);
}

const areAllBack = ({ devices }) => devices.every(({ backAt }) => backAt);

function outageTitle(data) {
    const { length: count } = data.devices;
    if (areAllBack(data)) return count === 1 ? 'A device was offline' : `${count} devices were offline`;
    return count === 1 ? 'Device offline' : `${count} devices offline`;
}

function outageBody({ area, since, devices }, now) {
    const { cause, back } = OUTAGE_WORDS[area];
    const offline = devices.filter(({ backAt }) => !backAt);
    if (offline.length === devices.length) {
        return `${namesOf(devices)} ${devices.length === 1 ? 'has' : 'have'} been offline since ${lagosMoment(since, now)}. ${cause}`;
    }
    const backAt = Math.min(...devices.map((device) => device.backAt ?? Infinity));
    return [
        `${namesOf(devices)} went offline at ${lagosMoment(since, now)}.`,
        `${back} at ${lagosMoment(backAt, now)}, after ${spanInWords(backAt - since)}.`,
        ...(offline.length > 0 ? [`${namesOf(offline)} ${offline.length === 1 ? 'is' : 'are'} still offline.`] : []),
    ].join(' ');
}

function unwatchedAdvice({ mode, unwatched = [] }) {
    const places = [...new Set(unwatched.map(({ place }) => place))].map((name) => ({ name }));
    return places.length > 0 ? [`${MODES[mode]} is on, but it is no longer watching ${namesOf(places)}.`] : [];
}

export const deviceEvents = {
    claimedElsewhere: {
        level: 'security',
        icon: 'account-alert-outline',
        holds: isClaimedElsewhere,
        words: ({ device, at }, now) => ({
            title: 'Device added to another account',
            body: `${device.name} was reset and added to another account at ${lagosMoment(at, now)}. It no longer reports to you.`,
            advice: ['If you did not give it away, check on it.'],
        }),
    },
    lowBattery: {
        level: 'upkeep',
        icon: 'battery-alert-variant-outline',
        quietMs: [1, 6, 24].map((hours) => hours * HOUR_MS),
        holds: isBatteryLow,
        words: ({ device, subject, data }) => ({
            title: 'Low battery',
            body: `Low battery: ${device.name} is at ${(subject ?? data).batteryPct}%. Charge or replace it soon.`,
        }),
    },
    /**
     * `data` is `{ area, since, devices }`, and each of those devices is `{ id, name, backAt }`. An armed home adds its
     * `mode`, and the `{ place }` of each part that is `unwatched`.
     */
    outage: {
        level: 'upkeep',
        icon: 'power-plug-off-outline',
        isOver: areAllBack,
        // The power often fails again soon after it has returned, and that second cut is still news.
        quietMs: [0, 20, 40, 80].map((minutes) => minutes * MINUTE_MS),
        words: ({ data }, now) => ({
            title: outageTitle(data),
            body: outageBody(data, now),
            advice: unwatchedAdvice(data),
        }),
    },
};
