import { z } from 'zod';

import { idSchema, nameSchema, optionalNameSchema } from './fields.js';
import { phoneSchema } from './phone.js';
import { HOUR_MS } from './time.js';

export const SIGN_IN_CODE_DIGITS = 6;
export const SAFETY_PIN_DIGITS = 4;
export const PIN_RESET_WAIT_MS = 48 * HOUR_MS;

export const requestCodeSchema = z.object({ phone: phoneSchema() });

export const verifyCodeSchema = requestCodeSchema.extend({
    code: z
        .string('The code has 6 digits.')
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/, 'The code has 6 digits.'),
    // A secret that the app makes, and sends with each try. With it, a try can be repeated when its reply is lost.
    attemptId: idSchema.min(16).optional(),
    phoneName: optionalNameSchema.catch(''),
});

export const ownNameSchema = z.object({ displayName: nameSchema });

export const safetyPinSchema = z.string().regex(/^\d{4}$/, 'The safety PIN has 4 digits.');

// Three or four of one digit, a pair typed twice, or two doubled digits, as in 2000, 1212 and 1122.
const REPEATS = /(\d).*\1.*\1|(\d\d)\2|(\d)\3(\d)\4/;
const RUNS = '01234567890 09876543210';

/** For a PIN that is being chosen. One that is already stored is checked with `safetyPinSchema`, however weak it is. */
export const newSafetyPinSchema = safetyPinSchema.refine(
    (pin) => !REPEATS.test(pin) && !RUNS.includes(pin),
    'That PIN is too easy to guess. Avoid repeated digits, and runs like 1234.',
);
