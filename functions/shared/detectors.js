import { z } from 'zod';

import { idSchema, nameSchema, optionalNameSchema, timeSchema } from './fields.js';
import { lagosClock } from './time.js';

export const HAZARDS = { gasDetector: 'Gas', smokeDetector: 'Smoke' };

export const DETECTOR_KINDS = Object.keys(HAZARDS);

export const SAFETY_STEPS = {
    gasDetector: {
        switches: 'Touch no switch.',
        flames: 'Light no flame.',
        generator: 'Do not start the generator.',
        cylinder: 'Close the cylinder if safe.',
        leave: 'Get everyone out.',
    },
    smokeDetector: {
        leave: 'Get everyone out.',
        smoke: 'Stay low, under the smoke.',
        hotDoor: 'Do not open a hot door.',
        doors: 'Close doors behind you.',
        stayOut: 'Do not go back inside.',
    },
};

export const alarmTitle = ({ kind }) => `${HAZARDS[kind]} alarm`;

export const nameAndPlace = ({ name, place }) => (place ? `${name} (${place})` : name);

/** One episode of one detector. A push carries it as strings, so that the alert screen needs no other connection. */
export const alarmSchema = z.object({
    deviceId: idSchema,
    kind: z.enum(DETECTOR_KINDS),
    name: nameSchema,
    place: optionalNameSchema.default(''),
    episode: z.coerce.number().int().min(1),
    since: z.coerce.number().pipe(timeSchema),
});

export function alarmOf({ id, kind, name, place, detector }) {
    return { deviceId: id, kind, name, place, episode: detector.episode, since: detector.alarmSince };
}

export const isEpisodeOver = ({ detector }, episode) =>
    detector.episode > episode || (detector.episode === episode && detector.status !== 'alarm');

/** The same notice whether the server pushes it or the phone raises it, under one tag so that it shows once. */
export function alarmNotice(alarm) {
    const { deviceId, kind, name, place, episode, since } = alarm;
    return {
        level: 'alarm',
        tag: `${deviceId}-${episode}`,
        title: alarmTitle(alarm),
        body: `${alarmTitle(alarm)}: ${nameAndPlace(alarm)} at ${lagosClock(since)}.`,
        advice: Object.values(SAFETY_STEPS[kind]).join(' '),
        data: { deviceId, kind, name, place, episode: String(episode), since: String(since) },
    };
}
