/**
 * "I'm on my way" and "I've called 112". Every contact has the same link, so the page asks who is answering.
 *
 * An answer is `{ who, name, deed, at }`, where `who` is a contact's place in the list or "other". An SOS keeps its
 * `answers` in its session, where the owner sees them. Any other link keeps its own, so that the answers to a duress
 * warning are nowhere that the owner's phone can read.
 */
import { checkRateLimit } from '../../../services/rateLimit.js';
import { isAbroad } from '../../../shared/contacts.js';
import { HOUR_MS } from '../../../shared/time.js';

const SOMEBODY_ELSE = { who: 'other', name: 'Somebody else' };

// Each change contends with the phone's own reports, so there is a limit, far above what six people can need.
const HOURLY = { name: 'answers', max: 60, windowMs: HOUR_MS, message: 'This link has had too many answers.' };

/** Who may answer. Whoever holds the SIM can open the link of an untrusted phone's SOS, so that one names nobody. */
export function helpersOf({ contacts = [], untrusted }) {
    const helperOf = ({ name, phone }, index) => ({
        who: String(index),
        name: untrusted ? `The number ending ${phone.slice(-3)}` : name,
        isAbroad: isAbroad({ phone }),
    });
    return [...contacts.map(helperOf), SOMEBODY_ELSE];
}

/** The helper whom the address names as `who`. An only contact need not say. Undefined if it is not known. */
export const readerAmong = (helpers, who) =>
    helpers.find((helper) => helper.who === who) ?? (helpers.length <= 2 ? helpers[0] : undefined);

/** Stores or withdraws one answer in the session or link at `path`. The same answer twice changes nothing. */
export async function recordAnswer(tx, path, { who, name }, { deed, withdrawn }) {
    const [holder, spend] = await Promise.all([tx.get(path), checkRateLimit(tx, HOURLY, path)]);
    const answers = holder?.answers ?? [];
    const others = answers.filter((answer) => answer.who !== who || answer.deed !== deed);
    const isStored = others.length < answers.length;
    if (!holder || isStored !== withdrawn) return;
    spend();
    tx.update(path, { answers: withdrawn ? others : [...others, { who, name, deed, at: tx.now }] });
}
