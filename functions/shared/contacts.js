import { z } from 'zod';

import { nameSchema } from './fields.js';
import { phoneSchema } from './phone.js';

export const MAX_CONTACTS = 5;
export const DRILLS_PER_DAY = 3;

export const contactSchema = z.object({ name: nameSchema, phone: phoneSchema({ abroad: true }) });

export const isAbroad = ({ phone }) => !phone.startsWith('+234');

/** What a contact can answer on the link's page, and how that is said of one person and of several. */
const ANSWER_WORDS = {
    going: ['is on the way', 'are on the way'],
    called112: ['has called 112', 'have called 112'],
};

export const ANSWER_DEEDS = Object.keys(ANSWER_WORDS);

/** "Chidi is on the way." or "Chidi, Ada and Tunde have called 112." */
export function answerInWords(deed, names) {
    const [ofOne, ofSeveral] = ANSWER_WORDS[deed];
    if (names.length === 1) return `${names[0]} ${ofOne}.`;
    return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} ${ofSeveral}.`;
}

/** A session's `answers` in the short form that a phone is sent every 10 s: the names, by what they answered. */
export function namesByDeed(answers = []) {
    const namesFor = (deed) => answers.filter((answer) => answer.deed === deed).map(({ name }) => name);
    return Object.fromEntries(answers.map(({ deed }) => [deed, namesFor(deed)]));
}
