/** A home's mode, and what each device does in it. */
import { z } from 'zod';

import { DEVICE_KINDS, isClaimedElsewhere, nameAndPlace } from './devices.js';
import { isOwnHardware } from './hardware.js';
import { LOCK_KINDS } from './locks.js';
import { lagosMoment, MINUTE_MS, SECOND_MS } from './time.js';
import { nextShift, weeklyHoursSchema } from './weeklyHours.js';

/** From the lowest to the highest. */
export const MODES = { off: 'Off', night: 'Night', away: 'Away' };

// The defaults of the SIA CP-01 standard.
export const EXIT_MS = 60 * SECOND_MS;
export const ENTRY_MS = 30 * SECOND_MS;

export const SIREN_MS = 4 * MINUTE_MS;
export const MAX_SCHEDULE_ENTRIES = 14;

/** How long somebody whose key was accepted may open doors and move about, while the mode stays on. */
export const KEY_GRACE_MS = { night: MINUTE_MS, away: 5 * MINUTE_MS };

/** A trigger is something that may mean a break-in. Its `words` follow the name of the device that sensed it. */
export const TRIGGERS = {
    opened: { title: 'Door opened', words: 'was opened' },
    motion: { title: 'Movement', words: 'sensed movement' },
    tampered: { title: 'Tampering', words: 'was tampered with' },
    forced: { title: 'Lock forced', words: 'was forced' },
    wrongEntries: { title: 'Repeated wrong entries', words: 'had repeated wrong entries' },
};

export const whenWords = (happenedAt, now) =>
    happenedAt ? `at ${lagosMoment(happenedAt, now)}` : 'while it was offline';

/** "Front door was opened at 02:10". `happenedAt` is null if the device could not tell when. */
export const triggerWords = (device, { trigger, happenedAt }, now) =>
    `${nameAndPlace(device)} ${TRIGGERS[trigger].words} ${whenWords(happenedAt, now)}`;

/** The trigger that each kind of sensor gives whenever anybody passes, burglar or not. */
export const PASSAGES = { doorSensor: 'opened', motionSensor: 'motion' };

export const isPassage = (type) => Object.values(PASSAGES).includes(type);

/** A home's `arming` field, which is absent until its mode or schedule is first set. */
const NEVER_ARMED = {
    mode: 'off',
    since: 0,
    // What set the mode: a "person" in the app, a "key" at a lock, or the "schedule".
    cause: null,
    // See `scheduleSchema`, and when it next asks for another mode.
    schedule: [],
    nextChangeAt: null,
    // While somebody who has come in has yet to lower the mode: when the alarm will ring.
    entryDueAt: null,
    // The incident of a break-in that nobody has ended.
    breakInId: null,
};

export const armingOf = (home) => home?.arming ?? NEVER_ARMED;

const rankOf = (mode) => Object.keys(MODES).indexOf(mode);

export const isLower = (mode, than) => rankOf(mode) < rankOf(than);

export const exitEndsAt = ({ mode, since }) => (mode === 'away' ? since + EXIT_MS : since);

export const modeSchema = z.enum(Object.keys(MODES), 'Choose off, night or away.');

/**
 * A device alarms in `armedFrom` and every higher mode. A sensor on the `wayIn` allows time to lower Away, and ignores
 * somebody whose key a lock has just accepted. Any other rings at once.
 */
export const alarmChoiceSchema = z.object({ armedFrom: z.enum(['night', 'away', 'never']), wayIn: z.boolean() });

export const alarmChoiceOf = ({ kind, alarmChoice }) =>
    alarmChoice ?? { armedFrom: kind === 'motionSensor' ? 'away' : 'night', wayIn: true };

/** Whether a trigger rings in `mode`: "none", "delayed" by `ENTRY_MS`, or "now". */
export function responseTo(type, mode, { armedFrom, wayIn }) {
    if (mode === 'off' || armedFrom === 'never') return 'none';
    if (!isPassage(type)) return 'now';
    if (isLower(mode, armedFrom)) return 'none';
    return mode === 'away' && wayIn ? 'delayed' : 'now';
}

/** As `responseTo`, at the time `at` in a period `{ mode, since }`, so that it allows for the time to leave. */
export const responseAt = (type, period, choice, at) =>
    isPassage(type) && at < exitEndsAt(period) ? 'none' : responseTo(type, period.mode, choice);

/** The devices of the house that a mode is for. Night also arms the home's vehicles. */
export const guardsHouse = ({ kind }) => DEVICE_KINDS[kind].group === 'sensors' || LOCK_KINDS.includes(kind);

export const canBeArmed = (device) => guardsHouse(device) || device.kind === 'tracker';

/**
 * Whether this device could ever set off a break-in alarm. Any device but a sensor or a lock does so only by reporting
 * that it was tampered with. A bridge never reports that of itself, and passes it on only for a Zigbee device.
 */
export function canRingForBreakIn(device) {
    if (guardsHouse(device)) return true;
    if (['vehicles', 'bridges'].includes(DEVICE_KINDS[device.kind].group) || isOwnHardware(device)) return false;
    return !device.via || device.via.through === 'zigbee';
}

/** Whether `mode` relies on this device to notice a break-in. */
export const watchesIn = (device, mode) =>
    guardsHouse(device) &&
    device.kind !== 'siren' &&
    responseTo(PASSAGES[device.kind] ?? 'forced', mode, alarmChoiceOf(device)) !== 'none';

export const GAPS = {
    offline: 'is offline',
    open: 'is open',
    unlocked: 'is unlocked',
    jammed: 'is jammed',
    tampered: 'has been tampered with',
};

function gapOf({ online, sensor, lock, tampered }) {
    if (!online) return 'offline';
    if (sensor?.open) return 'open';
    if (lock && lock.bolt in GAPS) return lock.bolt;
    return tampered ? 'tampered' : null;
}

const ALSO_RELIED_ON = { off: [], night: ['siren', 'tracker'], away: ['siren'] };

/** The `{ device, gap }` of each of a home's `devices` that would leave a hole in `mode`. `gap` is a key of `GAPS`. */
export const gapsIn = (devices, mode) =>
    devices
        .filter((device) => watchesIn(device, mode) || ALSO_RELIED_ON[mode].includes(device.kind))
        .filter((device) => gapOf(device) && !isClaimedElsewhere(device))
        .map((device) => ({ device, gap: gapOf(device) }));

export const scheduleEntrySchema = weeklyHoursSchema.extend({ mode: z.enum(['night', 'away']) });

export const scheduleSchema = z
    .array(scheduleEntrySchema)
    .max(MAX_SCHEDULE_ENTRIES, `A schedule holds at most ${MAX_SCHEDULE_ENTRIES} times.`);

/** The highest mode that `schedule` asks for at the time `at`. */
const scheduledMode = (schedule, at) =>
    Object.keys(MODES).findLast(
        (mode) => mode === 'off' || schedule.some((entry) => entry.mode === mode && nextShift(entry, at).from <= at),
    );

/**
 * Whether the schedule asks for Night at that time. Somebody who comes home late and ends Away must not leave the home
 * unarmed for the rest of it.
 */
export const isScheduledNight = ({ schedule }, at) => scheduledMode(schedule, at) === 'night';

/** The first time after `at` when one of the schedule's entries starts or ends, or null if it has none. */
export function nextBoundary(schedule, at) {
    const times = schedule.map((entry) => nextShift(entry, at)).map(({ from, to }) => (from > at ? from : to));
    return times.length > 0 ? Math.min(...times) : null;
}

/**
 * The mode once the schedule has passed its boundary `at`. The end of a night also ends a Night that somebody set early.
 * An Away that somebody set is never lowered, because they may have travelled.
 */
export function modeAfterBoundary({ mode, cause, schedule }, at) {
    const [was, wanted] = [scheduledMode(schedule, at - 1), scheduledMode(schedule, at)];
    if (wanted === was) return mode;
    if (isLower(mode, wanted)) return wanted;
    return mode === was && (mode === 'night' || cause === 'schedule') ? wanted : mode;
}

/** The `{ mode, at }` of the next change that the schedule will make if nobody steps in, or null. */
export function nextScheduledChange(arming) {
    let at = arming.nextChangeAt;
    // Each entry starts and ends at most seven times in a week.
    for (let left = 14 * arming.schedule.length; at && left > 0; left--) {
        const mode = modeAfterBoundary(arming, at);
        if (mode !== arming.mode) return { mode, at };
        at = nextBoundary(arming.schedule, at);
    }
    return null;
}
