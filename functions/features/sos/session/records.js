import { vaultPath } from '../../../services/privatePaths.js';
import { Refusal } from '../../../services/refusal.js';
import { userPath } from '../../../shared/paths.js';
import { jobKey } from '../jobKey.js';

export const sessionPath = ({ userId, id }, ...rest) => userPath(userId, 'sosSessions', id, ...rest);

export const trailPath = (session) => sessionPath(session, 'trail', 'route');

export const senderPath = ({ userId, id }) => vaultPath(userId, 'sosSenders', id);

export async function ownSession(tx, uid, id) {
    const session = await tx.get(sessionPath({ userId: uid, id }));
    if (!session) throw new Refusal('noSuchSos', 'That SOS is not on this account.', { status: 'not-found' });
    return session;
}

export function scheduleForSession(tx, session, type, at) {
    tx.schedule({ type, key: jobKey(session), at, ownerId: session.userId, payload: { id: session.id } });
}

/** Makes a task of `run(tx, session, payload)`, which does nothing once the session or account is deleted. */
export const sessionTask = (run) => async (tx, payload) => {
    const { ownerId: userId, id } = payload;
    const [session, profile] = await Promise.all([tx.get(sessionPath({ userId, id })), tx.get(userPath(userId))]);
    if (session && profile) await run(tx, session, payload);
};
