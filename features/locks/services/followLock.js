import { followPasswords } from './followPasswords.js';
import { openLog } from './logPages.js';
import { forgetDeadPins } from './unseenPins.js';
import { KEY_HOLDERS_DOCUMENT, keyNamesPath } from '../../../functions/shared/keyHolders.js';
import { userPath } from '../../../functions/shared/paths.js';
import { watchDocument, watchList } from '../../../services/liveData.js';
import { observe } from '../../../services/observe.js';
import { selectUid } from '../../../services/session.js';
import { selectFollowedLocks } from '../selectors.js';
import { keyHoldersReceived, lockReceived, selectKeptLock } from '../slice.js';

/** Keeps a lock's cache up to date until the function that it gives is called. */
export function followLock(device, store) {
    const receive = (part) => store.dispatch(lockReceived({ id: device.id, ...part }));
    const kept = selectKeptLock(store.getState(), device.id);
    const stopPasswords = followPasswords({ device, kept, watchList }, (answer) => {
        receive(answer);
        forgetDeadPins(store, device.id, answer.passwords);
    });
    const log = openLog({ device, watchList }, ({ events }) => receive({ events }));
    // Only a member needs this lock's own list of names. The owner's phone has the account's whole list of key holders.
    const isShared = device.ownerId !== selectUid(store.getState());
    const stopNames = isShared
        ? watchDocument(keyNamesPath(device), (names) => receive({ holders: names?.holders ?? [] }))
        : null;
    return () => {
        stopNames?.();
        stopPasswords();
        log.close();
    };
}

/**
 * Follows the oldest few locks all the time, so that their screens work offline even if they were never opened before.
 */
export function followLocks({ store }) {
    const stops = new Map();

    function follow(locks) {
        for (const [id, stop] of stops) {
            if (locks.some((lock) => lock.id === id)) continue;
            stop();
            stops.delete(id);
        }
        for (const lock of locks) if (!stops.has(lock.id)) stops.set(lock.id, followLock(lock, store));
    }

    const stopObserving = observe(store, selectFollowedLocks, follow);
    return () => {
        stopObserving();
        follow([]);
    };
}

/** Follows the account's key holders for as long as it has a lock. */
export function followKeyHolders({ uid, store }) {
    const receive = (list) => store.dispatch(keyHoldersReceived(list));
    const [collection] = KEY_HOLDERS_DOCUMENT;
    let stopWatching;
    const stopObserving = observe(
        store,
        (state) => selectFollowedLocks(state).length > 0,
        (hasLock) => {
            stopWatching?.();
            stopWatching = hasLock
                ? watchList(userPath(uid, collection), [], ([all]) => receive(all?.holders ?? []))
                : null;
            if (!hasLock) receive([]);
        },
    );
    return () => {
        stopObserving();
        stopWatching?.();
    };
}
