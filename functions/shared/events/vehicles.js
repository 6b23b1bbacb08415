import { WAVERING_QUIET_MS } from '../notices.js';
import { lagosMoment, SECOND_MS } from '../time.js';

const lastSeen = ({ seenAt }, now) => (seenAt ? ` Last seen ${lagosMoment(seenAt, now)}.` : '');

/** A crossing `isRough` if the tracker had long been silent when it was first seen on the other side. */
const whenCrossed = ({ at, isRough }, now) => `${isRough ? 'before' : 'at'} ${lagosMoment(at, now)}`;

function crossingsWords(crossings, now) {
    const [first, last] = [crossings[0], crossings.at(-1)];
    const opening = `It ${first.inside ? 'entered' : 'left'} ${whenCrossed(first, now)}`;
    const ending = `${last.inside ? 'was back' : 'left'} ${whenCrossed(last, now)}`;
    if (crossings.length === 2) return `${opening} and ${ending}.`;
    if (crossings.length === 3)
        return `${opening}, ${last.inside ? 'left' : 'was back'} ${whenCrossed(crossings[1], now)} and ${ending}.`;
    return `${opening}, crossed the edge ${crossings.length - 2} more times and ${ending}.`;
}

/** A fix may have waited out a dead zone, so each of these gives the time at which it really happened. */
const vehicleAlert = (title, bodyOf) => ({
    level: 'security',
    words: ({ device, data }, now) => ({ title, body: bodyOf(device.name, data, now) }),
});

const crossing = (verb) => ({
    level: 'security',
    words({ device, data: { fenceName, seenAt: at, isRough } }, now) {
        const title = `${device.name} ${verb} ${fenceName}`;
        return { title, body: `${title} ${whenCrossed({ at, isRough }, now)}.` };
    },
});

export const vehicleEvents = {
    geofenceEntry: crossing('entered'),
    geofenceExit: crossing('left'),
    geofenceCrossings: {
        level: 'security',
        words: ({ device: { name }, data: { fenceName, crossings } }, now) => ({
            title: crossings.at(-1).inside
                ? `${name} left ${fenceName} and came back`
                : `${name} entered ${fenceName} and left`,
            body: crossingsWords(crossings, now),
        }),
    },
    speeding: vehicleAlert(
        'Speeding',
        (name, { speedKmh, speedLimitKmh, seenAt }, now) =>
            `${name} reached ${speedKmh} km/h at ${lagosMoment(seenAt, now)}. Its limit is set to ${speedLimitKmh} km/h.`,
    ),
    outsideHours: vehicleAlert(
        'Driven outside its allowed hours',
        (name, { from, to, seenAt }, now) =>
            `${name} was driven at ${lagosMoment(seenAt, now)}. Its allowed hours are ${from} to ${to}.`,
    ),
    trackerSilent: vehicleAlert(
        'Tracker went silent on the road',
        (name, data, now) =>
            `${name} was moving, and then its tracker was silent for 10 minutes or more.${lastSeen(data, now)}`,
    ),
    trackerPowerLost: {
        ...vehicleAlert(
            'Tracker lost power',
            (name, data, now) =>
                `The tracker in ${name} lost the vehicle's power. It may have been unplugged.${lastSeen(data, now)}`,
        ),
        textIfUnseenMs: 30 * SECOND_MS,
        quietMs: WAVERING_QUIET_MS,
        holds: (device) => device.vehicle.powerLost,
    },
    engineCutCalledOff: vehicleAlert(
        'Engine cut called off',
        (name) =>
            `${name} sped up before its tracker confirmed the cut, so Maigadi has asked it to restore the engine.`,
    ),
};
