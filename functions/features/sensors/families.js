/**
 * Any device may have `tampered`, which is true while its cover is off, and `heardTriggers`, the `{ id, at }` of each
 * trigger that it may yet repeat. A door sensor, motion sensor or siren also has a `sensor` field.
 */
import { z } from 'zod';

import { readTriggers, triggersSchema } from './triggerReports.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { updateDevice, updatePart } from '../../records/devices.js';
import { isPassage, TRIGGERS } from '../../shared/arming.js';
import { DEVICE_KINDS } from '../../shared/devices.js';
import { MINUTE_MS } from '../../shared/time.js';
import { triggerData } from '../arming/breakIn.js';
import { happenedAtOf } from '../arming/triggerRules.js';
import { applyTriggers, breakInPaths } from '../arming/triggers.js';
import { noteSiren } from '../incidents/sirens.js';
import { emit } from '../notifications/emit.js';

const RECENT_KEPT = 8;

const UNHEARD_SENSOR = {
    // Whether a door is open, and whether a siren is sounding. Each is null until it reports, and for the other kinds.
    open: null,
    sounding: null,
    // When it was last opened or sensed movement, newest first, and at least a minute apart.
    recent: [],
};

const withTime = (recent, at) =>
    [at, ...recent.filter((other) => Math.abs(at - other) >= MINUTE_MS)]
        .sort((one, other) => other - one)
        .slice(0, RECENT_KEPT);

async function onReport(tx, device, report) {
    const { sensed, heardTriggers } = readTriggers(device, report, tx.now);
    const { tampered = false } = report.state;
    if (heardTriggers.length > 0 || device.heardTriggers) updateDevice(tx, device, { heardTriggers });
    if (report.fresh && tampered !== Boolean(device.tampered)) updateDevice(tx, device, { tampered });

    const times = sensed.filter(({ type }) => isPassage(type)).flatMap((passage) => happenedAtOf(passage) ?? []);
    if (times.length > 0) updatePart(tx, device, 'sensor', { recent: times.reduce(withTime, device.sensor.recent) });

    if (sensed.length > 0) await callFamilies(tx, device, 'onSensed', sensed);
    const ignored = await applyTriggers(tx, device, sensed);
    for (const trigger of ignored.filter(({ type }) => type in TRIGGERS && !isPassage(type))) {
        await emit(tx, device, trigger.type, triggerData(trigger));
    }
}

const hasTriggers = ({ triggers = [] }) => triggers.length > 0;

// If a bridge is wrong about the mode, the break-in still rings, after one more read.
const mayBeBreakIn = (report) => !report.homeIsOff && (hasTriggers(report) || report.events?.length > 0);

const anyDevice = {
    kinds: Object.keys(DEVICE_KINDS),
    stateFields: { tampered: z.boolean().optional() },
    reportFields: { triggers: triggersSchema },
    peeks: ({ ownerId }, report) => (mayBeBreakIn(report) ? breakInPaths(ownerId) : []),
    onReport,
};

const sensors = {
    kinds: ['doorSensor', 'motionSensor', 'siren'],
    isAlarm: hasTriggers,
    onClaim: (tx, device) => updateDevice(tx, device, { sensor: UNHEARD_SENSOR }),
};

const withState = (kind, field) => ({
    kinds: [kind],
    stateFields: { [field]: z.boolean() },
    onReport: (tx, device, { fresh, state }) => fresh && updatePart(tx, device, 'sensor', { [field]: state[field] }),
});

// A trigger counts whatever the report's counters are. This is for firmware that sends only its state.
const unshownAlarm = ({ sensor }, report) => report.state.open && !sensor.open && { mayBeRepeat: hasTriggers(report) };

/** `anyDevice` comes first, because it compares a door's new state with its last. */
export const sensorFamilies = [
    anyDevice,
    sensors,
    { ...withState('doorSensor', 'open'), unshownAlarm },
    { ...withState('siren', 'sounding'), onClaim: noteSiren },
];
