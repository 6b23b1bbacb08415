import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { userPath } from '../../shared/paths.js';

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

/** Whoever has taken the phone must not be able to cut the contacts off. */
export function refuseDuringSos(vault, deed) {
    if (vault.activeSosId) throw new Refusal('sosActive', `You cannot ${deed} during an SOS. End it first.`);
}

/** As `refuseDuringSos`, for a change that would also leave a check-in with nobody or nothing to show. */
export function refuseWhileWatched(vault, deed) {
    refuseDuringSos(vault, deed);
    if (vault.checkIn) throw new Refusal('checkInActive', `You cannot ${deed} during a check-in. Confirm it first.`);
}
