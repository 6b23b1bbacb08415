/**
 * Bounds what one account's SOS texts can cost, without ever refusing an SOS. After many in a day, a new one works as
 * usual but its texts wait for their turn, and meanwhile the link that the contacts already have shows it.
 *
 * The vault's `sosTexts` has one tally for trusted phones and one for untrusted ones, so that whoever holds the SIM
 * cannot make the owner wait. A tally holds:
 * - `alertTimes` and `silenceTimes`: when contacts were lately told of an SOS, and of a silence;
 * - `lastTextedId` and `newestId`: the last session that they were told of, and the last that began.
 */
import { scheduleForSession, sessionPath } from './records.js';
import { vaultPath } from '../../../services/privatePaths.js';
import { isAbroad } from '../../../shared/contacts.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../shared/time.js';
import { linkPath } from '../../contacts/links.js';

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
