import anyAscii from 'any-ascii';

import { linkUrl } from './links.js';
import { jobKey, sessionPath } from './session/records.js';
import { MESSAGE_TASK } from '../../services/Transaction.js';
import { lastFixOf } from '../../shared/sos.js';
import { alertText, contactLostText, endedText, foldName, pastText, silenceText } from '../../shared/sosTexts.js';

const anotherActiveText = (sos, now) => endedText(sos, now, { anotherActive: true });

// A contact's `state` follows the text that first tells them of the SOS.
const TEXTS = {
    alert: { write: alertText, tracked: true },
    past: { write: pastText, tracked: true },
    ended: { write: endedText },
    endedButAnother: { write: anotherActiveText },
    pastButAnother: { write: anotherActiveText, tracked: true },
    silence: { write: silenceText },
    contactLost: { write: contactLostText },
};

export const nameForText = (name) => foldName(name, anyAscii);

/** What a text is written from, given what `issueLink` gave. */
export const wordsOf = (link) => ({ ...link, name: nameForText(link.name), link: link.url });

/**
 * Texts contacts about `subject`: a session, a check-in or a drill. Each text is a job of its own, so one contact's
 * failure holds up no other. A duress `warning` goes in the text's place, so its state and timing are the text's own.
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

export function textContacts(tx, session, kind, contacts = session.contacts, warning = null) {
    const { write, tracked } = TEXTS[kind];
    const name = nameForText(session.name);
    const body = write({ ...session, name, fix: lastFixOf(session), link: linkUrl(session.shareToken) }, tx.now);
    textEach(tx, session, contacts, { kind, body, receiptType: tracked && 'sos.textOutcome', warning });
}

/** Stops the retries of a text that is no longer true. */
export function withdrawTexts(tx, session, kind) {
    for (const { id } of session.contacts) tx.unschedule(MESSAGE_TASK, jobKey(session, id, kind));
}

export const withOutcome = (contacts, { contactId, outcome }) =>
    contacts.map((contact) => (contact.id === contactId ? { ...contact, state: outcome } : contact));

export async function textOutcome(tx, receipt) {
    const session = await tx.get(sessionPath(receipt));
    if (session) tx.update(sessionPath(session), { contacts: withOutcome(session.contacts, receipt) });
}
