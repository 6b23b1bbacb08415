/** What the texts about an SOS, a check-in and a drill have in common. */
import anyAscii from 'any-ascii';

import { vaultPath } from '../../services/privatePaths.js';
import { newId } from '../../services/secrets.js';
import { foldName } from '../../shared/gsm.js';

export const nameForText = (name) => foldName(name, anyAscii);

/** The facts that a text is written from, given what `issueLink` gave. */
export const factsOf = ({ name, phone, url }) => ({ name: nameForText(name), phone, link: url });

export const recipientOf = ({ id, phone }) => ({ channel: 'sms', phone, contactId: id });

/**
 * Notes that these contacts are being told of a new emergency, as `lastAlert: { id, phones }` in the vault. From now on
 * no older text that says "it is over" or "this is a test" may reach them.
 */
export function noteAlert(tx, userId, contacts) {
    tx.update(vaultPath(userId), { lastAlert: { id: newId(), phones: contacts.map(({ phone }) => phone) } });
}

/**
 * The latest alert and duress warning. A text that says "it is over" or "this is a test" stores them, so that each try
 * can tell whether a newer one has come since.
 */
export const latestNews = ({ lastAlert, threat }) => ({
    alert: lastAlert?.id ?? null,
    warning: threat?.linkPaths.at(-1) ?? null,
});

export const alertedSince = (news, vault, phone) =>
    Boolean(vault?.lastAlert?.phones.includes(phone)) && latestNews(vault).alert !== news.alert;

export const warnedSince = (news, vault, phone) =>
    Boolean(vault?.threat?.phones.includes(phone)) && latestNews(vault).warning !== news.warning;

/** Notes how each text went, in a `field` of its contact in the session or check-in at `path`. */
export async function noteOutcomes(tx, path, outcomes, field = 'state') {
    function noted(contact) {
        const { outcome } = outcomes.find(({ recipient }) => recipient.contactId === contact.id) ?? {};
        const stands = contact[field] === 'sent' || (contact[field] === 'unknown' && outcome === 'dropped');
        return outcome && !stands ? { ...contact, [field]: outcome } : contact;
    }
    const subject = outcomes.length > 0 && (await tx.get(path));
    if (subject) tx.update(path, { contacts: subject.contacts.map(noted) });
}
