/** The kinds of incident and their words. `features/incidents/lifecycle.js` describes the stored document. */
import { z } from 'zod';

import { TRIGGERS, triggerWords } from './arming.js';
import { DEVICE_KINDS, nameAndPlace } from './devices.js';
import { idSchema, nameSchema, optionalNameSchema, timeSchema } from './fields.js';
import { reportsAlarmsOnly } from './hardware.js';
import { userPath } from './paths.js';
import { THEFT_SIGNS, theftAlarmWords } from './theft.js';
import { lagosMoment, MINUTE_MS } from './time.js';
import { TRANSLATIONS } from './translations.js';

/** An incident ends once its alarm has stayed clear for this long. An alarm that returns sooner belongs to it. */
export const CLEAR_FOR_MS = 5 * MINUTE_MS;

/**
 * Each kind has a `label` for its danger, a `title`, and the `steps` to take with the most important first. A text to
 * somebody without the app begins with its `keyWord` in any language, and gives its `neighbourAdvice`. A vehicle's
 * kinds have neither, since no neighbour is told of them.
 * `canEndWhileActive(device)` says whether a person may end it before it has cleared. One that `soundsSirens` sounds
 * those of its home. One that is about the `wholeHome` has a home for its subject, and rings everybody there.
 *
 * When several are active, the alert screen gives their steps in this order. Gas comes before smoke, because whoever
 * runs from smoke reaches for a light switch.
 */
export const INCIDENT_KINDS = {
    gas: {
        label: 'Gas',
        title: 'Gas alarm',
        keyWord: 'GAS',
        steps: {
            leave: 'Get everyone out.',
            switches: 'Do not touch any switch.',
            flames: 'Do not light a flame.',
            generator: 'Do not start the generator.',
            cylinder: 'Close the cylinder if safe.',
        },
        neighbourAdvice: 'Warn them or call 112. No doorbell or flame.',
        // A person may end it for hardware with no heartbeat, whose one message that the alarm has stopped can be lost.
        canEndWhileActive: reportsAlarmsOnly,
        soundsSirens: true,
    },
    smoke: {
        label: 'Smoke',
        title: 'Smoke alarm',
        keyWord: 'FIRE',
        steps: {
            leave: 'Get everyone out.',
            smoke: 'Stay low, under the smoke.',
            hotDoor: 'Do not open a hot door.',
            doors: 'Close doors behind you.',
            stayOut: 'Do not go back inside.',
        },
        neighbourAdvice: 'Warn them or call 112. Do not go in.',
        canEndWhileActive: reportsAlarmsOnly,
        soundsSirens: true,
    },
    carbonMonoxide: {
        label: 'Carbon monoxide',
        title: 'Carbon monoxide alarm',
        keyWord: 'FUMES',
        steps: {
            freshAir: 'Get everyone into fresh air.',
            wake: 'Wake anybody who is asleep.',
            generatorOff: 'Turn the generator off if it is outdoors.',
            hospital: 'Take anybody dizzy or sick to hospital.',
            stayOut: 'Do not go back inside.',
        },
        neighbourAdvice: 'Wake them or call 112. Do not go in.',
        canEndWhileActive: reportsAlarmsOnly,
        soundsSirens: true,
    },
    breakIn: {
        label: 'Break-in',
        title: 'Break-in alarm',
        keyWord: 'BURGLAR',
        steps: {
            keepAway: 'Do not confront anybody.',
            lockIn: 'If you are inside, lock yourself in a room.',
            waitOutside: 'If you are out, do not go in alone.',
            callHelp: 'Call 112, your guard or a neighbour.',
        },
        neighbourAdvice: 'Call them or 112. Do not go in.',
        // Ending it takes the safety PIN, so it has an action of its own.
        canEndWhileActive: () => false,
        soundsSirens: true,
        wholeHome: true,
    },
    theft: {
        label: 'Theft',
        title: 'Theft alarm',
        steps: {
            keepAway: 'Do not chase it or confront anybody.',
            askFamily: 'Ask whether one of the family has it.',
            callHelp: 'If not, report it stolen and call 112.',
        },
        stepsOnceReported: {
            keepAway: 'Do not chase it or confront anybody.',
            callHelp: 'Call 112, and tell the police where it is.',
        },
        canEndWhileActive: () => false,
    },
    panic: {
        label: 'SOS button',
        title: 'Vehicle SOS',
        steps: {
            locate: 'See where the vehicle is.',
            callHelp: 'Call 112 and give them the place.',
            spareCall: 'Think before you call the driver. It could put them in danger.',
        },
        canEndWhileActive: () => false,
    },
};

export const incidentPath = ({ ownerId, id }) => userPath(ownerId, 'incidents', id);

export const personIn = (incident, id) => incident.people.find((person) => person.id === id);

/** An alarm that rings again after it was seen has to be seen again. */
export const hasSeen = (incident, person) => person.seenRound >= incident.round;

// No device can say that one of these is over.
export const ENDED_BY_A_PERSON = ['breakIn', 'theft', 'panic'];

/** One sentence on how an incident stands, or how it ended. */
export function outcomeOf({ kind, clearedAt, ending, endedAt }, now) {
    if (clearedAt) return `Back to normal at ${lagosMoment(clearedAt, now)}.`;
    if (ending === 'checked') {
        const deed = ENDED_BY_A_PERSON.includes(kind) ? 'Ended in the app' : 'Marked as checked';
        return `${deed} at ${lagosMoment(endedAt, now)}.`;
    }
    if (ending === 'falseAlarm') return `Ended as a false alarm at ${lagosMoment(endedAt, now)}.`;
    if (ending === 'keyUsed') return 'A PIN, card or fingerprint had opened the lock.';
    if (ENDED_BY_A_PERSON.includes(kind) && ending !== 'removed')
        return ending ? 'A new alarm followed.' : 'Nobody has ended it.';
    if (ending === 'removed') return `It was removed at ${lagosMoment(endedAt, now)}, while still in alarm.`;
    return ending ? 'It never said that it had stopped.' : 'It has not stopped.';
}

/** What can set off a break-in or a vehicle's alarm, each with its `title`. */
export const CAUSES = { ...TRIGGERS, ...THEFT_SIGNS };

const countSchema = z.coerce.number().int().min(0);

/**
 * All that the alert screen needs of an active incident. A push carries it as strings, so that the screen opens with no
 * other connection. `ring` counts the times that this person has been rung.
 */
export const alarmSchema = z.object({
    incidentId: idSchema,
    kind: z.enum(Object.keys(INCIDENT_KINDS)),
    round: countSchema,
    ring: countSchema,
    since: z.coerce.number().pipe(timeSchema),
    deviceId: idSchema,
    deviceKind: z.enum(Object.keys(DEVICE_KINDS)),
    name: nameSchema,
    place: optionalNameSchema.default(''),
    homeName: z.string().default(''),
    // For a break-in or a vehicle: what set it off, and when that truly was. The time is 0 if the device could not tell.
    trigger: z.enum(Object.keys(CAUSES)).optional().catch(undefined),
    happenedAt: countSchema.optional(),
});

export function alarmOf(incident, personId) {
    const { id: incidentId, kind, round, activeSince: since, deviceId, device } = incident;
    const { kind: deviceKind, name, place } = device;
    const ring = personIn(incident, personId)?.rings ?? 0;
    return {
        incidentId,
        kind,
        round,
        ring,
        since,
        deviceId,
        deviceKind,
        name,
        place,
        homeName: incident.home?.name ?? '',
        ...incident.cause,
    };
}

const CAUSE_FIELDS = ['trigger', 'happenedAt'];

function whatHappened(alarm, now) {
    if (alarm.trigger in THEFT_SIGNS) return theftAlarmWords(alarm, now);
    if (alarm.trigger) return `${triggerWords(alarm, alarm, now)}.`;
    const when = `${alarm.round > 1 ? 'again ' : ''}at ${lagosMoment(alarm.since, now)}`;
    return `${nameAndPlace(alarm)} ${when}.`;
}

/** The same notice whether the server pushes it or the phone raises it, under one tag so that it shows once. */
export function alarmNotice(alarm, now) {
    const { title, steps } = INCIDENT_KINDS[alarm.kind];
    const fields = Object.keys(alarmSchema.shape).filter((field) => alarm.trigger || !CAUSE_FIELDS.includes(field));
    return {
        level: 'alarm',
        tag: alarm.incidentId,
        homeName: alarm.homeName,
        title,
        body: `${title}: ${whatHappened(alarm, now)}`,
        advice: Object.values(steps),
        data: Object.fromEntries(fields.map((field) => [field, String(alarm[field] ?? '')])),
    };
}

const SAFE_ENDINGS = ['checked', 'falseAlarm', 'keyUsed'];

const isAllClear = ({ status, clearedAt, ending }) =>
    status === 'ended' && Boolean(clearedAt || SAFE_ENDINGS.includes(ending));

function quietWords(incident, now) {
    const { title } = INCIDENT_KINDS[incident.kind];
    const [source, startedAt] = [nameAndPlace(incident.device), lagosMoment(incident.startedAt, now)];
    // It may be in alarm again by the time that this is read, so "back to normal" would mislead.
    if (incident.status === 'cleared' && incident.alarmCount > 1) {
        const body = `${title}: ${source} has been on and off since ${startedAt}.`;
        return { title, body, advice: ['Treat it as real until you have checked.'] };
    }
    const earlier = `Earlier ${title[0].toLowerCase()}${title.slice(1)}`;
    const body =
        incident.events[0].type === 'lateAlarm' && incident.alarmCount === 1
            ? `${earlier}: ${source}. It was over when it reached Maigadi at ${startedAt}.`
            : `${earlier}: ${source} at ${startedAt}. ${outcomeOf(incident, now)}`;
    return isAllClear(incident)
        ? { title: 'All clear', body, advice: [] }
        : { title: earlier, body, advice: ['Check the place.'] };
}

/** What is true of an incident at `now`. It is loud only while the alarm is active, and each replaces the last. */
export function incidentNotice(incident, personId, now) {
    if (incident.status === 'active') return alarmNotice(alarmOf(incident, personId), now);
    const data = { incidentId: incident.id, round: String(incident.round) };
    return { level: 'news', tag: incident.id, homeName: incident.home?.name, data, ...quietWords(incident, now) };
}

function phaseOf(incident) {
    if (incident.status === 'active') return 'active';
    return isAllClear(incident) ? 'over' : 'earlier';
}

/** The text for somebody without the app, in their `language`. `owner` is `{ name, phone }`. */
export function neighbourNotice({ incident, homeName, owner, language }, now) {
    const [kind, words, phase] = [INCIDENT_KINDS[incident.kind], TRANSLATIONS[language], phaseOf(incident)];
    const at = {
        active: incident.activeSince,
        earlier: incident.startedAt,
        over: incident.clearedAt ?? incident.endedAt,
    };
    const where = `${homeName}, ${incident.device.place || incident.device.name}, ${lagosMoment(at[phase], now)}`;
    const advice = phase === 'active' ? ` ${words.advice?.[incident.kind] ?? kind.neighbourAdvice}` : '';
    return {
        body: `${kind.keyWord}${words[phase](where)}${advice}`,
        advice: [`${words.owner}: ${owner.phone}`, `${owner.name} (Maigadi)`],
    };
}
