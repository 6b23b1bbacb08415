/**
 * An account's key holders are one document, so that an entry at any door costs one read: `{ id, holders, reviewAt }`,
 * where `reviewAt` is the time that its timer is set for. A holder has these fields:
 *
 * - `id`, and the `name`, `tellsArrival`, `endsAway` and `expected` of `shared/keyHolders.js`
 * - `keys`: each also has `lastAt`, when it last opened the door, and `undatedAt`, when the server last heard that it
 *   had done so from a lock that did not know the time. Each is 0 for never.
 * - `formerKeyAt`: the latest `lastAt` of any key of theirs that has gone, such as a one-time PIN
 * - `toldAt`: the time of the last arrival that the owner was told of
 * - `dueAt`: the next time by which they are expected, or null
 * - `overdue`: null, or `{ since, deadline, told }` while no entry is known from `since` on although `deadline` has
 *   passed. `told` is what the owner last heard of that: null, "lockSilent", "logBroken", "clockWrong" or
 *   "absent".
 */
import { isDeepStrictEqual } from 'node:util';

import { reviewTimeOf } from './arrivalRules.js';
import { KEY_HOLDERS_DOCUMENT, keyNamesPath } from '../../shared/keyHolders.js';
import { userPath } from '../../shared/paths.js';

export const ARRIVALS_DUE_TASK = 'locks.arrivalsDue';

export const keyHoldersPath = (ownerId) => userPath(ownerId, ...KEY_HOLDERS_DOCUMENT);

export const readKeyHolders = async (tx, ownerId) => (await tx.get(keyHoldersPath(ownerId)))?.holders ?? [];

function namesOnLock(holders, deviceId) {
    const keysOnLock = (keys) =>
        keys
            .filter((key) => key.deviceId === deviceId)
            .map(({ method, credentialId }) => ({ deviceId, method, credentialId }));
    return holders.map(({ name, keys }) => ({ name, keys: keysOnLock(keys) })).filter(({ keys }) => keys.length > 0);
}

/**
 * Family may not read the account's list, which spans every home. So each lock also has `{ id, holders }`, with only the
 * `name` and `keys` that its own log needs. An entry at the door changes no name, and so writes none of these.
 */
function copyNamesToLocks(tx, ownerId, before, after) {
    for (const id of new Set([...before, ...after].flatMap(({ keys }) => keys.map(({ deviceId }) => deviceId)))) {
        const [path, holders] = [keyNamesPath({ ownerId, id }), namesOnLock(after, id)];
        if (holders.length === 0) tx.delete(path);
        else if (!isDeepStrictEqual(holders, namesOnLock(before, id))) tx.set(path, { id: 'all', holders });
    }
}

/** Replaces the list that `readKeyHolders` gave. Somebody who has no key left is forgotten. */
export function saveKeyHolders(tx, ownerId, all) {
    const path = keyHoldersPath(ownerId);
    const holders = all.filter(({ keys }) => keys.length > 0);
    copyNamesToLocks(tx, ownerId, tx.current(path)?.holders ?? [], holders);
    if (holders.length === 0) return tx.delete(path);

    const soonest = Math.min(...holders.map(reviewTimeOf));
    const reviewAt = Number.isFinite(soonest) ? soonest : null;
    if (reviewAt && reviewAt !== tx.current(path)?.reviewAt) {
        tx.schedule({ type: ARRIVALS_DUE_TASK, key: ownerId, at: reviewAt, ownerId });
    }
    tx.set(path, { id: KEY_HOLDERS_DOCUMENT.at(-1), holders, reviewAt });
}

export const withoutKeys = (holders, isGone) =>
    holders.map((holder) => ({ ...holder, keys: holder.keys.filter((key) => !isGone(key)) }));

/** Takes keys that are no longer on any lock off their holders. */
export async function forgetKeys(tx, ownerId, isGone) {
    const path = keyHoldersPath(ownerId);
    await tx.get(path);
    // Taken after the wait, since deleting an account removes all of its locks side by side.
    const holders = (tx.current(path)?.holders ?? []).map((holder) => ({
        ...holder,
        formerKeyAt: Math.max(holder.formerKeyAt, ...holder.keys.filter(isGone).map(({ lastAt }) => lastAt)),
    }));
    saveKeyHolders(tx, ownerId, withoutKeys(holders, isGone));
}
