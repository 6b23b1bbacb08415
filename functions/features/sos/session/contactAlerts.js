/**
 * The texts and rings that contacts get about a session. A contact's `state` is the outcome of the text that first tells
 * them of it, and their `endState` is the outcome of the text that tells them it has closed.
 */
import { scheduleForSession, sessionPath, sessionTask } from './records.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { userPath } from '../../../shared/paths.js';
import { displayPhone } from '../../../shared/phone.js';
import { lastFixOf } from '../../../shared/sos.js';
import { alertText, contactLostText, endedText, pastText, silenceText } from '../../../shared/sosTexts.js';
import { MINUTE_MS } from '../../../shared/time.js';
import {
    alertedSince,
    latestNews,
    nameForText,
    noteAlert,
    noteOutcomes,
    recipientOf,
    warnedSince,
} from '../../contacts/contactTexts.js';
import { threatReminder, warningWords } from '../../contacts/duressWarnings.js';
import { linkUrl } from '../../contacts/links.js';
import { findUid } from '../../phones/records.js';

const RINGS = 3;
const BETWEEN_RINGS_MS = MINUTE_MS;

/** Copies the owner's details and contacts into the session, so that no later edit changes its page or its texts. */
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

/**
 * A contact who uses Maigadi is rung as for an alarm, besides being texted. Finding them takes queries, so it is a job
 * that follows the texts. The owner is shown nothing of it, since that would tell anybody which numbers have an account.
 */
function ringContacts(tx, session, { at = tx.now, round = 1 } = {}) {
    scheduleForSession(tx, session, 'sos.ringDue', at, { round });
}

export function alertContacts(tx, session) {
    noteAlert(tx, session.userId, session.contacts);
    textContacts(tx, 'sos.alert', session);
    ringContacts(tx, session);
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

export const ringDue = sessionTask(async (tx, session, { round }) => {
    if (session.status !== 'active') return;
    const { userId, id, contacts } = session;
    const uids = await Promise.all(contacts.map(({ phone }) => findUid(tx.server.store, phone)));
    const to = uids.flatMap((uid, index) => (uid ? { channel: 'push', uid, who: String(index) } : []));
    tx.send('sos.ring', { ownerId: userId, about: { userId, id }, to });
    if (to.length > 0 && round < RINGS) ringContacts(tx, session, { at: tx.now + BETWEEN_RINGS_MS, round: round + 1 });
});

/**
 * Somebody who has answered on the link's page is not rung again. Nor is anybody rung whose own SOS is on, since they may
 * be hiding from the same robber.
 */
export const ringMessage = {
    giveUpMs: BETWEEN_RINGS_MS,
    async compose(tx, { about }, { uid, who }) {
        const [session, theirVault] = await Promise.all([tx.get(sessionPath(about)), tx.get(vaultPath(uid))]);
        if (session?.status !== 'active' || theirVault?.activeSosId) return null;
        if (session.answers?.some((answer) => answer.who === who)) return null;
        const [name, number] = [session.name.trim(), displayPhone(session.phone)];
        return {
            tag: `sos-${session.id}`,
            title: `SOS from ${name || number}`,
            body: `${name ? `${name} (${number})` : number} needs help. Tap to see where they are.`,
            data: { level: 'sos', sosLink: `${linkUrl(session.shareToken)}?as=${who}` },
            urgent: true,
        };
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
 * session next. A duress `warning` is sent in place of the usual words, so that the phone shows the same progress for
 * either PIN.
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
    const reminder = await threatReminder(tx, userId, { phone, deed: 'ended an SOS' });
    // The owner sees how a first text goes, so dropping that one would show that a duress PIN has been typed.
    if (warnedSince(news, vault, phone)) return isFirstText ? reminder : null;
    if (vault.activeSosId || vault.untrustedSosId) return { body: endedText(facts, tx.now, { anotherActive: true }) };
    const link = session && !session.linkStopped ? facts.link : '';
    if (isFirstText) return { body: pastText({ ...facts, link }, tx.now) };
    return reminder ?? { body: endedText(facts, tx.now) };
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
        // `endState` stops changing once any PIN is typed again. A duress PIN drops a waiting text, and a robber who
        // saw that would know which PIN it was.
        if (vault?.closingSosId === about.id) await noteOutcomes(tx, sessionPath(about), shown, 'endState');
    },
};
