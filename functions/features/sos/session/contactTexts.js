/**
 * The texts that contacts get about a session. A contact's `state` follows the text that first tells them of it, and
 * their `endState` follows the text that tells them it has closed.
 */
import { scheduleForSession, sessionPath } from './records.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { isAbroad } from '../../../shared/contacts.js';
import { userPath } from '../../../shared/paths.js';
import { lastFixOf } from '../../../shared/sos.js';
import { alertText, contactLostText, endedText, pastText, silenceText } from '../../../shared/sosTexts.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../shared/time.js';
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
import { linkPath, linkUrl } from '../../contacts/links.js';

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

/**
 * Bounds what one account's SOS texts can cost, without ever refusing an SOS. After many in a day, a new one works as
 * usual but its texts wait for their turn, and meanwhile the link that the contacts already have shows it.
 *
 * The vault's `sosTexts` has one tally for trusted phones and one for untrusted ones, so that whoever holds the SIM
 * cannot make the owner wait. A tally holds:
 * - `alertTimes` and `silenceTimes`: when contacts were lately told of an SOS, and of a silence;
 * - `lastTextedId` and `newestId`: the last session that they were told of, and the last that began.
 */

// How many SOS in 24 hours are texted at once. Texts abroad cost many times more, and are what fraudsters profit from.
const AT_ONCE = { inNigeria: 20, abroad: 5 };
const FIRST_WAIT_MS = MINUTE_MS;
const LONGEST_WAIT_MS = HOUR_MS;
// This is as many as two phones with patchy data can cause.
const SILENCES_PER_HOUR = 8;

const NO_TEXTS = { alertTimes: [], silenceTimes: [], lastTextedId: null, newestId: null };

const tallyName = ({ untrusted }) => (untrusted ? 'untrusted' : 'trusted');

const tallyOf = (tx, session) => tx.current(vaultPath(session.userId)).sosTexts?.[tallyName(session)] ?? NO_TEXTS;

function saveTally(tx, session, fields) {
    const { sosTexts } = tx.current(vaultPath(session.userId));
    const tally = { ...tallyOf(tx, session), ...fields };
    tx.update(vaultPath(session.userId), { sosTexts: { ...sosTexts, [tallyName(session)]: tally } });
}

/** The wait is counted from the last SOS that was texted, and doubles with each one. */
function nextTurnAt(alertTimes, { contacts }) {
    const beyond = alertTimes.length - (contacts.some(isAbroad) ? AT_ONCE.abroad : AT_ONCE.inNigeria);
    return beyond < 0 ? 0 : alertTimes.at(-1) + Math.min(FIRST_WAIT_MS * 2 ** beyond, LONGEST_WAIT_MS);
}

function markTexts(tx, session, state) {
    const marked = (contact) => ({ ...contact, state, ...(contact.endState && { endState: state }) });
    tx.update(sessionPath(session), { waitsForTurn: state === 'retrying', contacts: session.contacts.map(marked) });
}

/**
 * True if the contacts may be told of this session now. Otherwise it `waitsForTurn`, and its phone shows the texts as not
 * yet sent, which also offers the owner's own SIM. `tx` must have read the vault.
 */
export function takeTextingTurn(tx, session) {
    if (!session.waitsForTurn) saveTally(tx, session, { newestId: session.id });
    const alertTimes = tallyOf(tx, session).alertTimes.filter((at) => at > tx.now - DAY_MS);
    const turnAt = nextTurnAt(alertTimes, session);
    if (turnAt > tx.now) {
        markTexts(tx, session, 'retrying');
        scheduleForSession(tx, session, 'sos.turnDue', turnAt);
        return false;
    }
    saveTally(tx, session, { alertTimes: [...alertTimes, tx.now], lastTextedId: session.id });
    if (session.waitsForTurn) markTexts(tx, session, 'sending');
    return true;
}

/** Drops the texts of a waiting session that is over and has been followed by another. Gives true if it did. */
export function dropIfOvertaken(tx, session) {
    const isOvertaken = session.status !== 'active' && tallyOf(tx, session).newestId !== session.id;
    if (isOvertaken) markTexts(tx, session, 'dropped');
    return isOvertaken;
}

/** Makes the last link that was texted show this session, unless somebody who should not see it has that link. */
export async function continueLastLink(tx, session) {
    if (session.untrusted) return;
    const last = await tx.get(sessionPath({ ...session, id: tallyOf(tx, session).lastTextedId }));
    const isStillContact = ({ phone }) => session.contacts.some((contact) => contact.phone === phone);
    if (last?.status !== 'ended' || !last.contacts.every(isStillContact)) return;
    const path = linkPath(last.shareToken);
    if (await tx.get(path)) tx.update(path, { continuedBy: linkPath(session.shareToken) });
}

/** True, and counted, if the contacts may be told that this session's phone has gone silent. */
export async function takeSilenceTurn(tx, session) {
    await tx.get(vaultPath(session.userId));
    const silenceTimes = tallyOf(tx, session).silenceTimes.filter((at) => at > tx.now - HOUR_MS);
    if (session.waitsForTurn || silenceTimes.length >= SILENCES_PER_HOUR) return false;
    saveTally(tx, session, { silenceTimes: [...silenceTimes, tx.now] });
    return true;
}
