import { createDeviceCache } from '../devices/createDeviceCache.js';

// A full lock takes about 60 KB, so this keeps the stored slice under half a megabyte.
export const MAX_CACHED_LOCKS = 8;

/** Each lock's `passwords`, and the newest page of its log as `events`. */
export const locksSlice = createDeviceCache('locks', MAX_CACHED_LOCKS);

export const { received: lockReceived } = locksSlice.actions;
export const { selectKept: selectKeptLock } = locksSlice.selectors;
