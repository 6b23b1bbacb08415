/** Reads what a report says was sensed, and works out when each thing happened. */
import { z } from 'zod';

import { PASSAGES } from '../../shared/arming.js';
import { timeSchema } from '../../shared/fields.js';
import { LOCK_KINDS } from '../../shared/locks.js';
import { TRACKER_ALARMS } from '../../shared/theft.js';
import { MINUTE_MS } from '../../shared/time.js';

const MAX_TRIGGERS = 100;
const SLOWEST_REPORT_MS = MINUTE_MS;
// A copy of a report can arrive after later ones, though never this long after.
const IDS_KEPT_MS = 5 * MINUTE_MS;

const triggerSchema = z.object({
    id: z.union([z.string().min(1).max(32), z.int().min(0).transform(String)]),
    // Any text, so that a type which this server does not know cannot make it refuse a report of a break-in.
    type: z.string().max(40),
    ageMs: z.number().min(0).nullish(),
    at: timeSchema.nullish(),
});

export const triggersSchema = z.array(triggerSchema).max(MAX_TRIGGERS).default([]);

const senses = ({ kind }, type) =>
    type === 'tampered' ||
    type === PASSAGES[kind] ||
    (type === 'forced' && LOCK_KINDS.includes(kind)) ||
    (kind === 'tracker' && TRACKER_ALARMS.includes(type));

/**
 * The `{ from, to }` within which a trigger happened. Its age needs no clock, but leaves out the time that the report
 * took to arrive. Its clock covers that, and is believed only where it could be right.
 */
function spanOf({ ageMs, at }, unheardSince, now) {
    if (typeof ageMs === 'number') {
        const to = Math.max(0, now - Math.round(ageMs));
        return { from: at < to && at >= to - SLOWEST_REPORT_MS ? at : to, to };
    }
    const isPossible = at >= unheardSince - SLOWEST_REPORT_MS && at <= now + SLOWEST_REPORT_MS;
    return isPossible ? { from: Math.min(at, now), to: Math.min(at, now) } : { from: unheardSince, to: now };
}

/** A door that is now open, or a cover that is now off, counts even if the firmware sent no trigger for it. */
function changesOfState({ sensor, tampered }, { fresh, state, triggers = [] }) {
    const changes = { opened: state.open && sensor?.open === false, tampered: state.tampered && !tampered };
    return Object.keys(changes).filter((type) => fresh && changes[type] && !triggers.some((one) => one.type === type));
}

/**
 * Gives what is new in a report as `sensed`, each a `{ type, from, to }`, and the `heardTriggers` to keep on the device.
 * Every report carries all the triggers that have not been answered, so an id is forgotten once it has stopped coming.
 */
export function readTriggers(device, report, now) {
    const { triggers = [], fresh, unheardSince, wasInTouch } = report;
    const { heardTriggers = [] } = device;
    const unseen = triggers.filter(({ id }) => !heardTriggers.some((heard) => heard.id === id));
    const sensed = [
        ...unseen.map((trigger) => ({ type: trigger.type, ...spanOf(trigger, unheardSince, now) })),
        ...changesOfState(device, report).map((type) => ({ type, from: wasInTouch ? now : unheardSince, to: now })),
    ];
    const kept = heardTriggers
        .filter(({ id }) => !triggers.some((trigger) => trigger.id === id))
        .filter(({ at }) => !fresh || now - at < IDS_KEPT_MS);
    return {
        sensed: sensed.filter(({ type }) => senses(device, type)),
        heardTriggers: [...kept.slice(-MAX_TRIGGERS), ...triggers.map(({ id }) => ({ id, at: now }))],
    };
}
