import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { z } from 'zod';

import { DAY_MS, formatLagos, LAGOS_OFFSET_MS, lagosClock, lagosDayStart } from '../../../functions/shared/time.js';
import { typedTimeSchema } from '../../../utils/weeklyWords.js';

/** A time as the form holds it: the start of a Lagos day, and a typed time of day. */
export const toMoment = (at) => ({ day: lagosDayStart(at), time: lagosClock(at) });

export const momentSchema = z.object({ day: z.int(), time: typedTimeSchema }).transform(({ day, time }) => day + time);

/** The start of the Lagos month that is `offset` months on from the one that holds `at`. */
export const monthStart = (at, offset = 0) =>
    addMonths(startOfMonth(new UTCDate(at + LAGOS_OFFSET_MS)), offset).getTime() - LAGOS_OFFSET_MS;

// Six weeks whatever the month, so that the arrows stay under the thumb.
const GRID_PLACES = 42;

/** The days of a month in weeks from Monday, with null for the places of other months' days. */
export function monthGrid(start) {
    const lead = Number(formatLagos(start, 'i')) - 1;
    const days = (monthStart(start, 1) - start) / DAY_MS;
    return Array.from({ length: GRID_PLACES }, (_, place) =>
        place >= lead && place < lead + days ? start + (place - lead) * DAY_MS : null,
    );
}
