import { isMoving } from '../../../functions/shared/fixes.js';
import { placeAt } from '../../../functions/shared/geofences.js';
import { lagosClock, lagosDay, lagosMoment, MINUTE_MS } from '../../../functions/shared/time.js';
import { connectionStatus } from '../../devices/utils/describe.js';

const MOVING_FRESH_MS = 2 * MINUTE_MS;

/** Why the server has no new position from a tracker. One that `isNormalIndoors` is no worry while the vehicle is parked. */
export const FAULTS = {
    noSignal: {
        title: 'No GPS signal',
        text: 'The tracker is in contact, but it cannot see the satellites. It needs a view of the sky.',
        isNormalIndoors: true,
    },
    inaccurate: {
        title: 'Weak GPS signal',
        text: 'The tracker’s positions may be over 100 m out, so they are not used. It needs a view of the sky. If it is a phone, set its accuracy to high.',
        isNormalIndoors: true,
    },
    roughlyElsewhere: {
        title: 'The vehicle may have moved',
        text: 'Its tracker gives only rough positions, and they are far from where it was last seen. Check the vehicle.',
    },
    runsUnseen: {
        title: 'The vehicle may have moved',
        text: 'Its ignition has been on for over ten minutes, but its tracker has sent no position. Check the vehicle.',
    },
    inFuture: {
        title: 'Positions are dated in the future',
        text: 'The tracker’s clock is ahead. Maigadi will correct for it if the next report is ahead by the same amount. If this stays, ask its installer to set its time zone to UTC.',
    },
    tooOld: {
        title: 'Positions are dated over a year ago',
        text: 'The tracker’s clock is wrong, so its positions are not used. Restart it under open sky, or ask its installer to set the date.',
    },
    unreadableTime: {
        title: 'The tracker’s times cannot be read',
        text: 'Maigadi cannot follow the vehicle until this is fixed. Ask its installer to have it send dates with the year first.',
    },
    unreadablePlace: {
        title: 'The tracker’s positions cannot be read',
        text: 'Maigadi cannot follow the vehicle until this is fixed. Ask its installer to have it send positions like 6.4541, 3.3947.',
    },
};

/** What the server says that the vehicle is doing. One of format 1 that has not reported since has only its last fix. */
export function whereaboutsOf({ whereabouts, position, geofences }) {
    if (whereabouts) return whereabouts;
    if (!position) return { state: 'unheard' };
    return {
        state: isMoving(position) ? 'lost' : 'parked',
        since: position.at,
        place: placeAt(geofences ?? [], position),
    };
}

/**
 * `{ tone, words }` for Home's card. The server decides what the vehicle is doing, and `now` is used only to word the
 * time.
 */
export function vehicleStatus(device, now) {
    if (!device.online) return connectionStatus(device, now);
    const { state, since, place, fault } = whereaboutsOf(device.vehicle);
    if (state === 'unheard') return { tone: 'caution', words: 'No position yet' };
    const moment = lagosDay(since, now) === 'Yesterday' ? `${lagosClock(since)} yesterday` : lagosMoment(since, now);
    if (state === 'lost' || fault) return { tone: 'caution', words: `Last seen ${moment}` };
    if (state === 'driving') return { tone: 'live', words: `On a trip since ${moment}` };
    const where = place ? ` ${place.isArea ? 'in' : 'at'} ${place.name}` : '';
    const [tone, doing] = state === 'parked' ? ['safe', 'Parked'] : ['live', 'Stopped'];
    // A stolen vehicle that has parked is not shown as safe.
    return { tone: device.vehicle.theft ? 'live' : tone, words: `${doing}${where} since ${moment}` };
}

/**
 * As `vehicleStatus`, for the vehicle's own screen, which has every fix. The position is `stale` if the vehicle may
 * have left it.
 */
export function motionStatus(device, now) {
    const { position, reportGapMs = 0 } = device.vehicle;
    const { state, fault } = whereaboutsOf(device.vehicle);
    if (!position) return { tone: 'caution', words: 'No position yet' };
    const isOverdue = state === 'driving' && isMoving(position) && now - position.at > MOVING_FRESH_MS + reportGapMs;
    if (!device.online || state === 'lost' || fault || isOverdue)
        return { tone: 'caution', words: 'Last known position', stale: true };
    if (state !== 'driving') return { ...vehicleStatus(device, now), atRest: true };
    return { tone: 'live', words: isMoving(position) ? 'Moving' : 'Stopped' };
}
