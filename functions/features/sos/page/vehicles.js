import { isMoving } from '../../../shared/fixes.js';
import { compassPoint, coordinatesOf } from '../../../shared/geo.js';
import { ageInWords, lagosMoment } from '../../../shared/time.js';
import { SILENT_AFTER_MS } from '../session/silenceRules.js';

function describeMotion(fix, live) {
    if (fix.speedKmh === null) return null;
    const label = live ? 'Speed' : 'Speed then';
    if (!isMoving(fix)) return { label, value: 'Not moving' };
    const note = fix.heading !== null && `going ${compassPoint(fix.heading)}`;
    return { label, value: `${Math.round(fix.speedKmh)} km/h`, note };
}

function describeTracker({ removedAt, powerLost }, now) {
    const trouble = { label: 'Tracker', worrying: true };
    if (removedAt) return { ...trouble, value: 'Removed in the app', note: `at ${lagosMoment(removedAt, now)}` };
    return powerLost && { ...trouble, value: 'Power cut off' };
}

/** A vehicle's card on the link page. */
export function describeVehicle(beacon, now) {
    const { name, position: fix } = beacon;
    const fixIsLive = Boolean(fix) && !beacon.removedAt && now - fix.at < SILENT_AFTER_MS;
    const facts = fix && [
        {
            label: 'Last position',
            value: lagosMoment(fix.at, now),
            note: ageInWords(fix.at, now),
            worrying: !fixIsLive,
        },
        { label: 'Coordinates', value: coordinatesOf(fix) },
        describeMotion(fix, fixIsLive),
    ];
    return { name, fix, fixIsLive, trail: [], facts: [...(facts ?? []), describeTracker(beacon, now)].filter(Boolean) };
}
