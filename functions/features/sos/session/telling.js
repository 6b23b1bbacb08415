import { sessionPath } from './records.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { userPath } from '../../../shared/paths.js';
import { lastFixOf } from '../../../shared/sos.js';
import { alertText, contactLostText, endedText, pastText, silenceText } from '../../../shared/sosTexts.js';
import { linkUrl } from '../links.js';
import { nameForText, textEach, textOutcomeTask } from '../texts.js';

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

/** Fixes who the session is about and who hears of it, so that no later edit changes its page or its texts. */
export async function withPeople(tx, session) {
    const [vault, profile] = await Promise.all([tx.get(vaultPath(session.userId)), tx.get(userPath(session.userId))]);
    const contacts = (vault.contacts ?? []).map(({ id, name, phone }) => ({ id, name, phone, state: 'sending' }));
    return { ...session, name: profile.displayName, phone: vault.phone, contacts };
}

export function tellContacts(tx, session, kind, { contacts = session.contacts, warning } = {}) {
    const { write, tracked } = TEXTS[kind];
    const name = nameForText(session.name);
    const body = write({ ...session, name, fix: lastFixOf(session), link: linkUrl(session.shareToken) }, tx.now);
    textEach(tx, session, contacts, { kind, body, receiptType: tracked && 'sos.textOutcome', warning });
}

export const textOutcome = textOutcomeTask(sessionPath);
