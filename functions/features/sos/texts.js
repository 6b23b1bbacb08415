/** Texts to contacts about a `subject`: a session, a check-in or a drill. */
import anyAscii from 'any-ascii';

import { jobKey } from './jobKey.js';
import { Refusal } from '../../services/refusal.js';
import { MESSAGE_TASK } from '../../services/Transaction.js';
import { foldName } from '../../shared/sosTexts.js';

export function refuseWithoutContacts(vault, what) {
    if (!vault.contacts?.length) throw new Refusal('noContacts', `${what} needs a trusted contact. Add one first.`);
}

export const nameForText = (name) => foldName(name, anyAscii);

/** What a text is written from, given what `issueLink` gave. */
export const wordsOf = (link) => ({ ...link, name: nameForText(link.name), link: link.url });

/**
 * Each text is a job of its own, so one contact's failure holds up no other. A duress `warning` goes in the text's
 * place, so its state and timing are the text's own.
 */
export function textEach(tx, subject, contacts, { kind, receiptType, warning, ...message }) {
    const { id, userId } = subject;
    for (const { id: contactId, phone } of contacts) {
        tx.send({
            ownerId: userId,
            key: jobKey(subject, contactId, kind),
            channel: 'sms',
            to: phone,
            receipt: receiptType ? { type: receiptType, payload: { userId, id, contactId } } : null,
            ...message,
            ...(warning?.phones.includes(phone) && { ownerId: null, body: warning.body }),
        });
    }
}

/** Stops the retries of a text that is no longer true. */
export function withdrawTexts(tx, subject, kind) {
    for (const { id } of subject.contacts) tx.unschedule(MESSAGE_TASK, jobKey(subject, id, kind));
}

/** Makes the task that notes how a text went, among the `contacts` of the subject at `pathOf`. */
export const textOutcomeTask = (pathOf) => async (tx, receipt) => {
    const subject = await tx.get(pathOf(receipt));
    const noted = (contact) => (contact.id === receipt.contactId ? { ...contact, state: receipt.outcome } : contact);
    if (subject) tx.update(pathOf(subject), { contacts: subject.contacts.map(noted) });
};
