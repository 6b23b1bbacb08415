/**
 * What follows a duress PIN. It writes nothing that the owner can read. Its link and texts carry no `ownerId` and all
 * that they need, so deleting the session or the account does not cut the contacts off.
 */
import { issueLink } from './links.js';
import { nameForText, wordsOf } from './texts.js';
import { vaultPath } from '../../services/privatePaths.js';
import { newId } from '../../services/secrets.js';
import { userPath } from '../../shared/paths.js';
import { threatStandsText, threatText } from '../../shared/sosTexts.js';
import { DAY_MS, HOUR_MS } from '../../shared/time.js';

const THREAT_LASTS_MS = DAY_MS;
// A robber may have the PIN typed several times over, and one text says it all.
const BETWEEN_TEXTS_MS = HOUR_MS;
const MAX_LINKS = 20;

/**
 * Makes the contacts' new link, and gives the warning to text: `{ body, phones }`. `about` may hold the `session` and
 * its `trail`, or a check-in's `note`. `tx` must have read the vault and the profile.
 */
export function openThreat(tx, userId, about) {
    const { threat, contacts = [] } = tx.current(vaultPath(userId));
    // Whoever has held the phone since the first warning may have swapped the contacts for a number of their own.
    const phones = threat?.phones ?? contacts.map(({ phone }) => phone);
    const expiresAt = tx.now + THREAT_LASTS_MS;
    const link = issueLink(tx, { ...about, kind: 'threat', userId, ownerId: null, expiresAt });

    const linkPaths = [...(threat?.linkPaths ?? []), link.path].slice(-MAX_LINKS);
    tx.update(vaultPath(userId), { threat: { at: tx.now, phones, linkPaths } });
    tx.schedule({ type: 'sos.threatOver', key: userId, at: expiresAt, ownerId: userId });
    return { phones, body: threatText(wordsOf(link), { endedSos: Boolean(link.session) }) };
}

/** To go in place of a text that would make the warned think it over, and ring. Null while there is no threat. */
export function standingWarning(tx, userId, deed) {
    const { threat, phone } = tx.current(vaultPath(userId));
    if (!threat) return null;
    const name = nameForText(tx.current(userPath(userId)).displayName);
    return { phones: threat.phones, body: threatStandsText({ name, phone, deed, warnedAt: threat.at }, tx.now) };
}

/** Texts a warning after the reply, to all `besides` those contacts. The job is made for none too, so both take as long. */
export function warnLater(tx, warning, { besides = [] } = {}) {
    const phones = warning?.phones.filter((phone) => !besides.some((contact) => contact.phone === phone)) ?? [];
    tx.schedule({ type: 'sos.warningDue', key: newId(), at: tx.now, ownerId: null, payload: { ...warning, phones } });
}

/** For a PIN that was accepted where the contacts would otherwise hear nothing. */
export async function warnIfUnderThreat(tx, userId, underThreat, about) {
    const [{ threat }] = await Promise.all([tx.get(vaultPath(userId)), tx.get(userPath(userId))]);
    const justTold = threat && tx.now - threat.at < BETWEEN_TEXTS_MS;
    warnLater(tx, underThreat && !justTold ? openThreat(tx, userId, about) : null);
}

export function warningDue(tx, { phones, body }) {
    for (const to of phones) tx.send({ ownerId: null, channel: 'sms', to, body });
}

export async function threatOver(tx, { ownerId }) {
    if ((await tx.get(vaultPath(ownerId)))?.threat) tx.update(vaultPath(ownerId), { threat: null });
}
