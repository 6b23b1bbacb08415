/**
 * What follows a duress PIN. It writes nothing that the owner can read. Its link and texts carry no `ownerId` and all
 * that they need, so deleting the session or the account does not cut the contacts off.
 */
import { factsOf, nameForText } from './contactTexts.js';
import { issueLink } from './links.js';
import { vaultPath } from '../../services/privatePaths.js';
import { newId } from '../../services/secrets.js';
import { userPath } from '../../shared/paths.js';
import { threatStandsText, threatText } from '../../shared/sosTexts.js';
import { DAY_MS, HOUR_MS } from '../../shared/time.js';

const THREAT_LASTS_MS = DAY_MS;
// A robber may have the PIN typed several times in a row, and the contacts need to be warned only once.
const BETWEEN_TEXTS_MS = HOUR_MS;
const MAX_LINKS = 20;
const NEW_NUMBER_MS = DAY_MS;

/** The contacts whose numbers are over a day old. One that was added or changed since then may be the robber's own. */
const settledContacts = (contacts, now) =>
    contacts.filter(({ addedAt, phoneSetAt = addedAt }) => now - phoneSetAt >= NEW_NUMBER_MS);

function numbersToWarn(contacts, now) {
    const settled = settledContacts(contacts, now);
    return (settled.length > 0 ? settled : contacts).map(({ phone }) => phone);
}

/** True if removing the contact `id`, or giving them this `phone`, would leave only new numbers to be warned. */
export function dropsLastSettledNumber({ contacts = [] }, { id, phone }, now) {
    const [first, ...others] = settledContacts(contacts, now);
    return others.length === 0 && first?.id === id && first.phone !== phone;
}

/**
 * Makes the contacts' new link, and gives the warning to text: `{ phones, facts, endedSos }`. `about` may hold the
 * `session` and its `trail`, or a check-in's `note`. `tx` must have read the vault and the profile.
 */
export function openThreat(tx, userId, about) {
    const { threat, contacts = [] } = tx.current(vaultPath(userId));
    // Whoever has held the phone since the first warning may have swapped the contacts for a number of their own.
    const phones = threat?.phones ?? numbersToWarn(contacts, tx.now);
    const warned = contacts.filter(({ phone }) => phones.includes(phone));
    const expiresAt = tx.now + THREAT_LASTS_MS;
    const link = issueLink(tx, { ...about, kind: 'threat', contacts: warned, userId, ownerId: null, expiresAt });

    const linkPaths = [...(threat?.linkPaths ?? []), link.path].slice(-MAX_LINKS);
    tx.update(vaultPath(userId), { threat: { at: tx.now, phones, linkPaths } });
    tx.schedule({ type: 'sos.threatOver', key: userId, at: expiresAt, ownerId: userId });
    return { phones, facts: factsOf(link), endedSos: Boolean(link.session) };
}

/** The words of `warning` for this number, or null if there is no warning or it is not for them. */
export const warningWords = (warning, phone) =>
    warning?.phones.includes(phone) ? { body: threatText(warning.facts, warning) } : null;

/**
 * A text which reminds a warned contact that the threat may not be over. It is sent in place of any text that would
 * make them think that all is well, and call. Null if this number has not been warned.
 */
export async function threatReminder(tx, userId, { phone: to, deed }) {
    const [vault, profile] = await Promise.all([tx.get(vaultPath(userId)), tx.get(userPath(userId))]);
    if (!profile || !vault?.threat?.phones.includes(to)) return null;
    const facts = { name: nameForText(profile.displayName), phone: vault.phone, deed, warnedAt: vault.threat.at };
    return { body: threatStandsText(facts, tx.now) };
}

/**
 * Texts a warning after the reply, to all `besides` those contacts. It does the same when there is no warning, so that
 * neither the time taken nor the fate of a waiting TEST or closing text shows which PIN was typed.
 */
export function warnLater(tx, userId, warning, { besides = [] } = {}) {
    const phones = warning?.phones.filter((phone) => !besides.some((contact) => contact.phone === phone)) ?? [];
    tx.schedule({ type: 'sos.warningDue', key: newId(), at: tx.now, ownerId: null, payload: { ...warning, phones } });
    tx.update(vaultPath(userId), { drillId: null, closingSosId: null });
}

/** For a PIN that was accepted where the contacts would otherwise hear nothing. */
export async function warnIfUnderThreat(tx, userId, underThreat, about) {
    const [{ threat }] = await Promise.all([tx.get(vaultPath(userId)), tx.get(userPath(userId))]);
    const justTold = threat && tx.now - threat.at < BETWEEN_TEXTS_MS;
    warnLater(tx, userId, underThreat && !justTold ? openThreat(tx, userId, about) : null);
}

export function warningDue(tx, { ownerId, ...warning }) {
    tx.send('sos.warning', { ownerId, about: warning, to: warning.phones.map((phone) => ({ channel: 'sms', phone })) });
}

/** Nothing that is done on the phone afterwards can take a warning back. A format 1 job holds its finished `body`. */
export const warningMessage = {
    compose: (_tx, { about }, { phone }) => (about.body ? { body: about.body } : warningWords(about, phone)),
};

export async function threatOver(tx, { ownerId }) {
    if ((await tx.get(vaultPath(ownerId)))?.threat) tx.update(vaultPath(ownerId), { threat: null });
}
