import { z } from 'zod';

import { nameSchema, optionalNameSchema } from './fields.js';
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
    phoneName: optionalNameSchema.catch(''),
});

export const ownNameSchema = z.object({ displayName: nameSchema });

export const safetyPinSchema = z.string().regex(/^\d{4}$/, 'The safety PIN has 4 digits.');
