import { where } from 'firebase/firestore';

import { MAX_GUEST_PINS } from '../../../functions/shared/locks.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { timeNow } from '../../../services/clock.js';

// This is room for as many PINs as a lock can hold, and the last few that were revoked.
const MAX_PASSWORDS = MAX_GUEST_PINS + 10;
// A listener that has gathered more changes than this is started again after them, which keeps its query small.
const MAX_WATCHED = 10;
// The listener never hears of a deletion, so a list that is older than this is loaded whole again.
const TRUSTED_MS = DAY_MS;

// Live PINs come first, so that revoked ones can never crowd out those that may be on the lock.
const liveThenLatest = (one, other) => other.live - one.live || other.change - one.change;

const withChanges = (passwords, changed) =>
    [...changed, ...passwords.filter(({ id }) => !changed.some((password) => password.id === id))]
        .sort(liveThenLatest)
        .slice(0, MAX_PASSWORDS);

/**
 * Follows a lock's passwords, and downloads only those that have changed since the list that the phone has `kept`.
 * `kept` and what `onChange` gets are `{ passwords, loadedAt }`. Gives the function that stops it.
 */
export function followPasswords({ device, kept, watchList }, onChange) {
    const trusted = Math.abs(timeNow() - kept.loadedAt) < TRUSTED_MS;
    const loadedAt = trusted ? kept.loadedAt : timeNow();
    let stop;

    function listenAfter(known) {
        const newer = where('change', '>', Math.max(0, ...known.map(({ change }) => change)));
        stop?.();
        stop = watchList(devicePath(device, 'passwords'), [newer], (changed) => {
            const passwords = withChanges(known, changed);
            if (changed.length > MAX_WATCHED) listenAfter(passwords);
            onChange({ passwords, loadedAt });
        });
    }

    listenAfter(trusted ? kept.passwords : []);
    return () => stop();
}
