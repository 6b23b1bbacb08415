import { z } from 'zod';

import { nameSchema } from './fields.js';
import { phoneSchema } from './phone.js';

export const MAX_CONTACTS = 5;
export const DRILLS_PER_DAY = 3;

export const contactSchema = z.object({ name: nameSchema, phone: phoneSchema({ abroad: true }) });
