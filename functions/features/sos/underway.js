import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { userPath } from '../../shared/paths.js';

/**
 * Records `id` as the SOS underway among those like `session`. The vault's copy guards changes, and the profile's tells
 * the owner's other phones. One from an untrusted phone is kept apart, so that it blocks nothing.
 */
export async function markUnderway(tx, { userId: uid, untrusted }, id) {
    await Promise.all([tx.get(vaultPath(uid)), tx.get(userPath(uid))]);
    const mark = { [untrusted ? 'untrustedSosId' : 'activeSosId']: id };
    tx.update(userPath(uid), mark);
    tx.update(vaultPath(uid), mark);
    tx.serialiseOn(vaultPath(uid));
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
