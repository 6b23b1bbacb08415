import { vaultPath } from '../../../services/privatePaths.js';
import { Refusal } from '../../../services/refusal.js';
import { userPath } from '../../../shared/paths.js';
import { LINK_OUTLIVES_MS, linkPath, vehiclesFor } from '../../contacts/links.js';

export const sessionPath = ({ userId, id }, ...rest) => userPath(userId, 'sosSessions', id, ...rest);

export const trailPath = (session) => sessionPath(session, 'trail', 'route');

export const senderPath = ({ userId, id }) => vaultPath(userId, 'sosSenders', id);

export async function ownSession(tx, uid, id) {
    const session = await tx.get(sessionPath({ userId: uid, id }));
    if (!session) throw new Refusal('noSuchSos', 'That SOS is not on this account.', { status: 'not-found' });
    return session;
}

/** Names a job about a session or a check-in. Phones choose their ids, so two accounts can have the same one. */
export const jobKey = ({ userId, id }, ...rest) => [userId, id, ...rest].join(':');

export function scheduleForSession(tx, session, type, at) {
    tx.schedule({ type, key: jobKey(session), at, ownerId: session.userId, payload: { id: session.id } });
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
    // An end may be heard late, or dated by a wrong clock, and no contact should be sent a link that is already dead.
    const allTold = session.contacts.every(({ state }) => state === 'sent');
    const expiresAt = endedAt === null ? null : (allTold ? endedAt : tx.now) + LINK_OUTLIVES_MS;
    tx.set(linkPath(shareToken), { kind: 'sos', ownerId, sessionId, expiresAt, vehicles: vehiclesFor(tx, session) });
}

// An SOS from an untrusted phone is kept apart, so that it blocks nothing.
const markOf = ({ id, untrusted }) => ({ [untrusted ? 'untrustedSosId' : 'activeSosId']: id });

/** The vault's copy guards changes, and the profile's tells the owner's other phones. */
async function saveMarks(tx, uid, marks) {
    await Promise.all([tx.get(vaultPath(uid)), tx.get(userPath(uid))]);
    tx.update(userPath(uid), marks);
    tx.update(vaultPath(uid), marks);
    tx.serialiseOn(vaultPath(uid));
}

export const markUnderway = (tx, session) => saveMarks(tx, session.userId, markOf(session));

/** For when a session has closed, or its trust has changed. Gives those that are still active. */
export async function recountUnderway(tx, uid) {
    // The vault is read first, so that a session raised after the query below makes this run again.
    await tx.get(vaultPath(uid));
    const stored = await tx.list(userPath(uid, 'sosSessions'), { where: [['status', '==', 'active']] });
    const active = stored.filter(({ status }) => status === 'active');
    await saveMarks(tx, uid, Object.assign({ activeSosId: null, untrustedSosId: null }, ...active.map(markOf)));
    return active;
}
