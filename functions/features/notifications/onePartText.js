/** A text is one GSM-7 part, because a longer one costs more, and may arrive in halves or not at all. */
import anyAscii from 'any-ascii';

import { NAME_MAX_CHARS, tidy } from '../../shared/fields.js';
import { foldName, PART_CHARS } from '../../shared/gsm.js';

const TYPED_BY_A_USER = /name$|^place$/i;
const READABLE_NAME_CHARS = [NAME_MAX_CHARS, 40, 30, 20];
const LAST_RESORT_NAME_CHARS = [14, 10];

/** Keeps as many whole words as fit, or as much of the first as fits. */
function shorten(text, mostChars) {
    if (text.length <= mostChars) return text;
    const lastSpace = text.lastIndexOf(' ', mostChars);
    return text.slice(0, lastSpace > mostChars / 2 ? lastSpace : mostChars).trimEnd();
}

const toGsm = (text) => tidy(foldName(text, anyAscii));

function withShortNames(value, mostChars, key = '') {
    if (typeof value === 'string') return TYPED_BY_A_USER.test(key) ? shorten(toGsm(value), mostChars) : value;
    if (Array.isArray(value)) return value.map((member) => withShortNames(member, mostChars));
    if (value === null || typeof value !== 'object') return value;
    const fields = Object.entries(value).map(([name, member]) => [name, withShortNames(member, mostChars, name)]);
    return Object.fromEntries(fields);
}

/** A notice with no title has its own opening, as a neighbour's text does. */
function write({ title, homeName, body, advice = [] }, adviceCount) {
    const opening = title ? [homeName ? `Maigadi, ${homeName}:` : 'Maigadi:'] : [];
    if (title && !body.startsWith(title)) opening.push(`${title}.`);
    return toGsm([...opening, body, ...advice.slice(0, adviceCount)].join(' '));
}

/** From the fullest to the shortest: long names give way first, then the later advice, and the first advice last. */
function* wordings(facts, wordsOf) {
    const noticeWith = (mostChars) => wordsOf(withShortNames(facts, mostChars));
    const adviceCount = wordsOf(facts).advice?.length ?? 0;
    for (let kept = Math.max(adviceCount, 1); kept >= 1; kept--) {
        for (const mostChars of READABLE_NAME_CHARS) yield write(noticeWith(mostChars), kept);
    }
    for (const mostChars of LAST_RESORT_NAME_CHARS) yield write(noticeWith(mostChars), 1);
    yield shorten(write(noticeWith(LAST_RESORT_NAME_CHARS.at(-1)), 0), PART_CHARS);
}

/** Words `facts` with `wordsOf(facts)`, which gives `{ title, body, advice }`, shortening the names in them to fit. */
export function onePartText(facts, wordsOf) {
    for (const text of wordings(facts, wordsOf)) if (text.length <= PART_CHARS) return text;
}
