import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { noteSchema } from '../../functions/shared/sos.js';
import {
    ageInWords,
    DAY_MS,
    lagosClock,
    lagosDayStart,
    MINUTE_MS,
    readClock,
    spanInWords,
} from '../../functions/shared/time.js';
import { timeNow } from '../../services/clock.js';

export const checkInSlice = createSlice({
    name: 'checkIn',
    initialState: { current: null, updatedAt: null },
    reducers: { checkInReceived: (_state, { payload: { current = null, at } }) => ({ current, updatedAt: at }) },
    selectors: { selectCheckIn: (state) => state.current },
});

export const { checkInReceived } = checkInSlice.actions;
export const { selectCheckIn } = checkInSlice.selectors;

const NO_AM_OR_PM = /^([1-9]|1[0-2])(\D?\d\d)?$/;

/** When a Lagos clock next shows the time typed, or null. A bare "9:30" is the sooner of morning and evening. */
export function nextTimeOf(typed, now) {
    const clockMs = readClock(typed);
    if (clockMs === null) return null;
    const everyMs = NO_AM_OR_PM.test(typed.replace(/\s/g, '')) ? DAY_MS / 2 : DAY_MS;
    const today = lagosDayStart(now) + clockMs;
    return today + (Math.floor((now - today) / everyMs) + 1) * everyMs;
}

export const checkInFormSchema = z.object({
    dueAt: z
        .string()
        .transform((typed) => nextTimeOf(typed, timeNow()))
        .pipe(z.int('Enter a time like 21:00.')),
    note: noteSchema,
});

const minutesUntil = (at, now) => spanInWords(Math.ceil((at - now) / MINUTE_MS) * MINUTE_MS);

export const howSoon = (at, now) =>
    `${lagosDayStart(at) === lagosDayStart(now) ? 'today' : 'tomorrow'}, in ${minutesUntil(at, now)}`;

/** Where a check-in stands. It goes by the clock too, since the server's timer runs on while this phone hears nothing. */
export function checkInStatus({ status, dueAt, alertAt }, now) {
    const [due, alert] = [lagosClock(dueAt), lagosClock(alertAt)];
    if (status === 'missed') {
        return { tone: 'caution', title: `You missed your ${due} check-in`, words: `Missed ${ageInWords(dueAt, now)}` };
    }
    if (now >= alertAt) {
        return {
            tone: 'caution',
            title: `Your ${due} check-in is overdue`,
            words: 'Your contacts may have been texted',
        };
    }
    if (status === 'reminded' || now >= dueAt) {
        return { tone: 'caution', title: 'Time to check in', words: `Your contacts will be texted at ${alert}` };
    }
    return { tone: 'accent', title: `Check in by ${due}`, words: `Due in ${minutesUntil(dueAt, now)}` };
}
