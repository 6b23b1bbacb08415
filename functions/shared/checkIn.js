import { z } from 'zod';

import { tidy } from './fields.js';
import { DAY_MS, MINUTE_MS } from './time.js';

export const CHECK_IN_GRACE_MS = 10 * MINUTE_MS;
export const CHECK_IN_MORE_MS = 30 * MINUTE_MS;
export const CHECK_IN_LONGEST_MS = DAY_MS;
export const NOTE_MAX_CHARS = 300;

export const noteSchema = z.string().overwrite(tidy).max(NOTE_MAX_CHARS, `Use at most ${NOTE_MAX_CHARS} characters.`);
