/**
 * A session is the document `users/<uid>/sosSessions/<id>`, which its owner can read. It holds:
 * - `id`, `userId` and `shareToken`, and the `phoneId` of the phone that runs it, which may be `untrusted`;
 * - `discreet`, which silences most alerts on that phone (see `services/sosSilence.js`);
 * - `status`: "countdown", "active", "ended", "cancelled" or "contactLost". `endedElsewhere` means by another phone;
 * - `startedAt` and `endedAt`, by the server's clock, and `phoneClock`, which says how wrong the phone's is;
 * - `lastHeardAt`, `batteryPct`, `lastLat`, `lastLng`, `lastAccuracyM` and `lastFixAt`, from the newest report;
 * - the owner's `name` and `phone`, the `contacts` (see `contactAlerts.js`) and their `answers` (see `page/answers.js`);
 * - `silenceToldAt`, and `waitsForTurn` (see `textLimits.js`);
 * - `deleteAt`, `linkStopped`, and `deletion`, which is "underway" or "stalled" while its evidence is being deleted.
 */
import { vaultPath } from '../../../services/privatePaths.js';
import { Refusal } from '../../../services/refusal.js';
import { userPath } from '../../../shared/paths.js';
import { LINK_OUTLIVES_MS, linkPath, vehiclesFor } from '../../contacts/links.js';

export const sessionPath = ({ userId, id }, ...rest) => userPath(userId, 'sosSessions', id, ...rest);

export const trailPath = (session) => sessionPath(session, 'trail', 'route');

export const senderPath = ({ userId, id }) => vaultPath(userId, 'sosSenders', id);

export async function ownSession(tx, uid, id) {
    const session = await tx.get(sessionPath({ userId: uid, id }));
    if (!session || session.deletion)
        throw new Refusal('noSuchSos', 'That SOS is not on this account.', { status: 'not-found' });
    return session;
}

/** Names a job about a session or a check-in. Phones choose their ids, so two accounts can have the same one. */
export const jobKey = ({ userId, id }, ...rest) => [userId, id, ...rest].join(':');

export function scheduleForSession(tx, session, type, at, payload) {
    tx.schedule({ type, key: jobKey(session), at, ownerId: session.userId, payload: { ...payload, id: session.id } });
}

/** Makes a task of `run(tx, session, payload)`, which does nothing once the session or account is deleted. */
export const sessionTask = (run) => async (tx, payload) => {
    const { ownerId: userId, id } = payload;
    const [session, profile] = await Promise.all([tx.get(sessionPath({ userId, id })), tx.get(userPath(userId))]);
    if (session && profile) await run(tx, session, payload);
};

/** A session's own link, whose token the phone made. */
export function saveLink(tx, session) {
    const { id: sessionId, userId: ownerId, shareToken, endedAt } = session;
    // If a contact has yet to be texted, the link's life is counted from now. An end may be heard late, or dated by a
    // wrong clock, and nobody should be sent a link that has already expired.
    const allTold = session.contacts.every(({ state }) => state === 'sent');
    const expiresAt = endedAt === null ? null : (allTold ? endedAt : tx.now) + LINK_OUTLIVES_MS;
    tx.set(linkPath(shareToken), { kind: 'sos', ownerId, sessionId, expiresAt, vehicles: vehiclesFor(tx, session) });
}

// An SOS from an untrusted phone is stored under another name, because `activeSosId` blocks some of the owner's
// changes.
const markOf = ({ id, untrusted }) => ({ [untrusted ? 'untrustedSosId' : 'activeSosId']: id });

/** Stores which SOS is on in the vault, which actions check, and in the profile, which the owner's phones read. */
async function saveMarks(tx, uid, marks) {
    await Promise.all([tx.get(vaultPath(uid)), tx.get(userPath(uid))]);
    tx.update(userPath(uid), marks);
    tx.update(vaultPath(uid), marks);
    tx.serialiseOn(vaultPath(uid));
}

// A format 1 session has no `phoneId` until its next report.
const phoneIdsOf = (sessions) => sessions.flatMap(({ phoneId }) => phoneId ?? []);

/** `tx` must have read the vault. */
export function markUnderway(tx, session) {
    const { sosPhoneIds = [] } = tx.current(vaultPath(session.userId));
    const marks = { ...markOf(session), sosPhoneIds: [...new Set([...sosPhoneIds, ...phoneIdsOf([session])])] };
    return saveMarks(tx, session.userId, marks);
}

/** For when a session has closed, or its phone or trust has changed. */
export async function recountUnderway(tx, uid) {
    // The vault is read first, so that a session raised after the query below makes this run again.
    await tx.get(vaultPath(uid));
    const stored = await tx.list(userPath(uid, 'sosSessions'), { where: [['status', '==', 'active']] });
    const active = stored.filter(({ status }) => status === 'active');
    const marks = { activeSosId: null, untrustedSosId: null, sosPhoneIds: [...new Set(phoneIdsOf(active))] };
    await saveMarks(tx, uid, Object.assign(marks, ...active.map(markOf)));
}
