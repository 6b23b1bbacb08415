import { z } from 'zod';

export const NAME_MAX_CHARS = 60;

/** Ids become parts of document paths, so they can hold no slash or dot. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{7,63}$/, 'An id is 8 to 64 letters, digits or dashes.');

// U+2800 is the blank Braille cell, which Unicode counts as a symbol.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Evens out the spacing. Text that would show nothing on a screen becomes empty. */
export function tidy(text) {
    if (!VISIBLE_CHARACTER.test(text)) return '';
    return text
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

/** Also drops the invisible marks that come with text copied from a chat. */
export const withoutBlanks = (text) => text.replace(/[\s\p{Cf}]/gu, '');

export const withoutSeparators = (text) => withoutBlanks(text).replace(/\p{Pd}/gu, '');

/** "A", "A and B" or "A, B and C". */
export const listInWords = (items) => [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

export const optionalNameSchema = z
    .string()
    .overwrite(tidy)
    .max(NAME_MAX_CHARS, `Use at most ${NAME_MAX_CHARS} characters.`);

export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');

export const LATEST_TIME = Date.UTC(2200, 0);

/** Every stored or sent time is milliseconds since 1970. */
export const timeSchema = z.int().min(0).max(LATEST_TIME);

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
