import { followLock } from './services/followLock.js';
import { locksSlice, MAX_CACHED_LOCKS } from './slice.js';
import { LOCK_KINDS } from '../../functions/shared/locks.js';
import { observe } from '../../services/observe.js';
import { selectDevices } from '../devices/slice.js';

// One place in the cache is left for whichever other lock is on screen.
const MAX_FOLLOWED = MAX_CACHED_LOCKS - 1;

/** Follows the first locks all the time, so that they open offline even if they were never opened before. */
function followLocks({ store }) {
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

export const locksFeature = { slices: [{ slice: locksSlice, version: 1 }], whileSignedIn: followLocks };
