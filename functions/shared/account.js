import { z } from 'zod';

import { phoneSchema } from './phone.js';

export const SIGN_IN_CODE_DIGITS = 6;
export const SAFETY_PIN_DIGITS = 4;

export const requestCodeSchema = z.object({ phone: phoneSchema() });

export const verifyCodeSchema = requestCodeSchema.extend({
    code: z
        .string('The code has 6 digits.')
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/, 'The code has 6 digits.'),
});

export const safetyPinSchema = z.string().regex(/^\d{4}$/, 'The safety PIN has 4 digits.');
