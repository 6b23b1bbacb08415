/**
 * The texts that contacts get about a session. A contact's `state` follows the text that first tells them of it, and
 * their `endState` follows the text that tells them it has closed.
 */
import { sessionPath } from './records.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { userPath } from '../../../shared/paths.js';
import { lastFixOf } from '../../../shared/sos.js';
import { alertText, contactLostText, endedText, pastText, silenceText } from '../../../shared/sosTexts.js';
import {
    alertedSince,
    latestNews,
    nameForText,
    noteAlert,
    noteOutcomes,
    recipientOf,
    warnedSince,
} from '../../contacts/contactTexts.js';
import { standingWarning, warningWords } from '../../contacts/duressWarnings.js';
import { linkUrl } from '../../contacts/links.js';

/** Fixes who the session is about and who hears of it, so that no later edit changes its page or its texts. */
export async function withPeople(tx, session) {
    const [vault, profile] = await Promise.all([tx.get(vaultPath(session.userId)), tx.get(userPath(session.userId))]);
    const contacts = (vault.contacts ?? []).map(({ id, name, phone }) => ({ id, name, phone, state: 'sending' }));
    return { ...session, name: profile.displayName, phone: vault.phone, contacts };
}

function factsOfSession(session) {
    const { phone, startedAt, endedAt, lastHeardAt } = session;
    const [name, link] = [nameForText(session.name), linkUrl(session.shareToken)];
    return { name, phone, link, startedAt, endedAt, lastHeardAt, fix: lastFixOf(session) };
}

function textContacts(tx, type, { userId, id, contacts }, about) {
    tx.send(type, { ownerId: userId, about: { userId, id, ...about }, to: contacts.map(recipientOf) });
}

export function textAlert(tx, session) {
    noteAlert(tx, session.userId, session.contacts);
    textContacts(tx, 'sos.alert', session);
}

/** A retry carries the newest position. Once the session has closed, its closing text takes over. */
export const alertMessage = {
    async compose(tx, { about }) {
        const session = await tx.get(sessionPath(about));
        return session?.status === 'active' ? { body: alertText(factsOfSession(session), tx.now) } : null;
    },
    async onOutcomes(tx, { about }, outcomes) {
        const isActive = (await tx.get(sessionPath(about)))?.status === 'active';
        const current = outcomes.filter(({ outcome }) => isActive || outcome === 'sent');
        await noteOutcomes(tx, sessionPath(about), current);
    },
};

export const textSilence = (tx, session) =>
    textContacts(tx, 'sos.silence', session, { lastHeardAt: session.lastHeardAt });

export const silenceMessage = {
    async compose(tx, { about }) {
        const session = await tx.get(sessionPath(about));
        const isStillSilent = session?.status === 'active' && session.lastHeardAt === about.lastHeardAt;
        return isStillSilent ? { body: silenceText(factsOfSession(session), tx.now) } : null;
    },
};

/**
 * Tells the contacts that a session has closed. The message keeps its own facts, because the owner may delete the
 * session next. A duress `warning` goes in the text's place, so that its state and timing are the text's own.
 */
export function textClosing(tx, session, warning) {
    const { userId, id, status, contacts } = session;
    const news = latestNews(tx.current(vaultPath(userId)));
    const isFirstText = ({ state }) => status === 'ended' && state !== 'sent';
    tx.send('sos.closing', {
        ownerId: warning ? null : userId,
        about: { userId, id, status, news, warning, facts: factsOfSession(session) },
        to: contacts.map((contact) => ({ ...recipientOf(contact), isFirstText: isFirstText(contact) })),
    });
}

async function endedWords(tx, { userId, news, facts }, { phone, isFirstText }, { session, vault }) {
    const standing = await standingWarning(tx, userId, { phone, deed: 'ended an SOS' });
    // The owner sees how a first text goes, so dropping that one would show that a duress PIN has been typed.
    if (warnedSince(news, vault, phone)) return isFirstText ? standing : null;
    if (vault.activeSosId || vault.untrustedSosId) return { body: endedText(facts, tx.now, { anotherActive: true }) };
    const link = session && !session.linkStopped ? facts.link : '';
    if (isFirstText) return { body: pastText({ ...facts, link }, tx.now) };
    return standing ?? { body: endedText(facts, tx.now) };
}

export const closingMessage = {
    async compose(tx, { about }, recipient) {
        const paths = [sessionPath(about), vaultPath(about.userId), userPath(about.userId)];
        const [session, vault, profile] = await Promise.all(paths.map((path) => tx.get(path)));
        const isOvertaken = alertedSince(about.news, vault, recipient.phone);
        const warning = warningWords(about.warning, recipient.phone);
        // A warning always goes, but the owner is shown what would have become of the ordinary text.
        if (warning) return { ...warning, shownAs: isOvertaken ? 'dropped' : null };
        if (!profile || isOvertaken) return null;
        if (about.status === 'ended') return endedWords(tx, about, recipient, { session, vault });
        return session?.status === 'contactLost' ? { body: contactLostText(about.facts, tx.now) } : null;
    },
    async onOutcomes(tx, { about }, outcomes) {
        const shown = outcomes.map(({ recipient, outcome, words }) => ({
            recipient,
            outcome: words?.shownAs ?? outcome,
        }));
        const firstTexts = shown.filter(({ recipient }) => recipient.isFirstText);
        const [vault] = await Promise.all([tx.get(vaultPath(about.userId)), tx.get(sessionPath(about))]);
        await noteOutcomes(tx, sessionPath(about), firstTexts);
        // A later duress PIN drops a waiting text. So that this cannot be seen, any later PIN freezes `endState`.
        if (vault?.closingSosId === about.id) await noteOutcomes(tx, sessionPath(about), shown, 'endState');
    },
};
