import { followPasswords } from './followPasswords.js';
import { openLog } from './logPages.js';
import { LOCK_KINDS } from '../../../functions/shared/locks.js';
import { watchList } from '../../../services/liveData.js';
import { observe } from '../../../services/observe.js';
import { selectDevices } from '../../devices/slice.js';
import { lockReceived, MAX_CACHED_LOCKS, selectLock } from '../slice.js';

// One place in the cache is left for whichever other lock is on screen.
const MAX_FOLLOWED = MAX_CACHED_LOCKS - 1;

/** Keeps a lock's cache up to date until the function that it gives is called. */
export function followLock(device, store) {
    const receive = (part) => store.dispatch(lockReceived({ id: device.id, ...part }));
    const stopPasswords = followPasswords(
        { device, watchList, kept: selectLock(store.getState(), device.id) },
        receive,
    );
    const log = openLog({ device, watchList }, ({ events }) => receive({ events }));
    return () => {
        stopPasswords();
        log.close();
    };
}

/** Follows the first locks all the time, so that they open offline even if they were never opened before. */
export function followLocks({ store }) {
    const stops = new Map();

    function follow(devices) {
        const locks = devices.filter(({ kind }) => LOCK_KINDS.includes(kind)).slice(0, MAX_FOLLOWED);
        for (const [id, stop] of stops) {
            if (locks.some((lock) => lock.id === id)) continue;
            stop();
            stops.delete(id);
        }
        for (const lock of locks) if (!stops.has(lock.id)) stops.set(lock.id, followLock(lock, store));
    }

    const stopObserving = observe(store, selectDevices, follow);
    return () => {
        stopObserving();
        follow([]);
    };
}
