/**
 * A new guest PIN as its form holds it. `kind` is "once", "weekly" or "dates", `validFrom` and `validTo` are moments,
 * and `weekly` is `{ days, start, end }` with typed times. `span` is the chosen length. Changing the end by hand makes it
 * null, and only then does `validTo` count. `endDayPicked` says whether that change was made on the calendar.
 */
import { z } from 'zod';

import { momentSchema, toMoment } from './moments.js';
import { supports } from '../../../functions/shared/devices.js';
import { DAY_MS, HOUR_MS, lagosDayStart } from '../../../functions/shared/time.js';
import { daysSchema, MONDAY_TO_FRIDAY, shiftOn } from '../../../functions/shared/weeklyHours.js';
import { timeNow } from '../../../services/clock.js';
import { clearHoursSchema, minuteSchema } from '../../../utils/weeklyWords.js';

export const SPANS_MS = {
    '3 hours': 3 * HOUR_MS,
    '1 day': DAY_MS,
    '1 week': 7 * DAY_MS,
    '30 days': 30 * DAY_MS,
    '90 days': 90 * DAY_MS,
    // This is 364 days, which leaves room within the limit of 365 for a last shift that runs overnight.
    '1 year': 52 * 7 * DAY_MS,
};

export const KINDS = {
    once: { title: 'Once', needs: 'oneTimePins', spans: ['3 hours', '1 day', '1 week'], usualSpan: '1 day' },
    weekly: {
        title: 'Weekly',
        needs: 'weeklyPins',
        spans: ['1 week', '30 days', '90 days', '1 year'],
        usualSpan: '30 days',
    },
    dates: { title: 'Dates', spans: ['3 hours', '1 day', '1 week', '30 days'], usualSpan: '1 day' },
};

export const kindsFor = (device) =>
    Object.keys(KINDS).filter((kind) => !KINDS[kind].needs || supports(device, KINDS[kind].needs));

/** The draft's end, which is worked out from its start for as long as a length is chosen. */
export function endOf({ kind, span, validFrom, validTo }) {
    if (!span) return validTo;
    // A weekly PIN counts whole days, and its last day is one of them.
    if (kind === 'weekly') return { ...validFrom, day: validFrom.day + SPANS_MS[span] - DAY_MS };
    return toMoment((momentSchema.safeParse(validFrom).data ?? validFrom.day) + SPANS_MS[span]);
}

export const newDraft = (pin, now) => ({
    name: '',
    pin,
    kind: 'dates',
    weekly: { days: MONDAY_TO_FRIDAY, start: '07:00', end: '17:00' },
    validFrom: toMoment(now),
    span: KINDS.dates.usualSpan,
    validTo: toMoment(now),
    endDayPicked: false,
});

/** What else changes with each field. */
const CONSEQUENCES = {
    kind: ({ span }, kind) => span && !KINDS[kind].spans.includes(span) && { span: KINDS[kind].usualSpan },
    span: () => ({ endDayPicked: false }),
    validTo: (draft, { day }) => ({ span: null, endDayPicked: draft.endDayPicked || day !== endOf(draft).day }),
    // The end follows the start. Only a day that was picked for the end stays, unless the start passes it.
    validFrom({ span, endDayPicked, validFrom, validTo }, { day }) {
        if (span || (endDayPicked && day <= validTo.day)) return null;
        return { validTo: { ...validTo, day: validTo.day + day - validFrom.day } };
    },
};

/** The fields to set when the owner changes one. */
export const draftChanges = (draft, name, value) => ({ [name]: value, ...CONSEQUENCES[name]?.(draft, value) });

const daySchema = z.object({ day: z.int() }).transform(({ day }) => day);

const datedSchema = z
    .looseObject({ kind: z.enum(['once', 'dates']), validFrom: momentSchema, validTo: momentSchema })
    .transform(({ kind, ...draft }) => ({ ...draft, once: kind === 'once', weekly: null }));

const hoursSchema = clearHoursSchema('start', 'end').pipe(
    z.object({ days: daysSchema, start: minuteSchema, end: minuteSchema }),
);

const weeklySchema = z
    .looseObject({
        kind: z.literal('weekly'),
        validFrom: daySchema,
        validTo: daySchema,
        weekly: hoursSchema,
    })
    .transform(({ validFrom: firstDay, validTo: lastDay, weekly: { days, start, end }, ...draft }) => {
        const weekly = { days, startMin: start, endMin: end };
        // Starting today includes what is left of last night's shift, for a guard who is already at the door.
        const validFrom = firstDay > lagosDayStart(timeNow()) ? shiftOn(weekly, firstDay).from : firstDay;
        return { ...draft, validFrom, validTo: shiftOn(weekly, lastDay).to, once: false, weekly };
    });

/** Reads a draft as the fields that the server takes. */
export const draftSchema = z.preprocess(
    (draft) => ({ ...draft, validTo: endOf(draft) }),
    z.discriminatedUnion('kind', [datedSchema, weeklySchema]),
);
