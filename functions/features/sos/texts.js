import anyAscii from 'any-ascii';

import { linkUrl } from './links.js';
import { jobKey, sessionPath, sessionTask } from './records.js';
import { MESSAGE_TASK } from '../../services/Transaction.js';
import { lastFixOf } from '../../shared/sos.js';
import { alertText, contactLostText, endedText, foldName, pastText, silenceText } from '../../shared/sosTexts.js';

// A contact's `state` follows the text that first tells them of the SOS.
const TEXTS = {
    alert: { write: alertText, tracked: true },
    past: { write: pastText, tracked: true },
    ended: { write: endedText },
    endedButAnother: { write: (sos, now) => endedText(sos, now, { anotherActive: true }) },
    silence: { write: silenceText },
    contactLost: { write: contactLostText },
};

/** Each text is a job of its own, so one contact's failure holds up no other. */
export function textContacts(tx, session, kind, contacts = session.contacts) {
    const { write, tracked } = TEXTS[kind];
    const name = foldName(session.name, anyAscii);
    const body = write({ ...session, name, fix: lastFixOf(session), link: linkUrl(session.shareToken) }, tx.now);
    for (const { id: contactId, phone } of contacts) {
        tx.send({
            ownerId: session.userId,
            key: jobKey(session, contactId, kind),
            channel: 'sms',
            to: phone,
            body,
            receipt: tracked ? { type: 'sos.textOutcome', payload: { id: session.id, contactId } } : null,
        });
    }
}

/** Stops the retries of a text that is no longer true. */
export function withdrawTexts(tx, session, kind) {
    for (const { id } of session.contacts) tx.unschedule(MESSAGE_TASK, jobKey(session, id, kind));
}

export const textOutcome = sessionTask((tx, session, { contactId, outcome }) => {
    const contacts = session.contacts.map((contact) =>
        contact.id === contactId ? { ...contact, state: outcome } : contact,
    );
    tx.update(sessionPath(session), { contacts });
});
