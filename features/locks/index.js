import { followKeyHolders, followLocks } from './services/followLock.js';
import { loadUnseenPins } from './services/unseenPins.js';
import { keyHoldersSlice, locksSlice, pendingRevocationsSlice, unseenPinsSlice } from './slice.js';
import { lockConcerns } from './utils/concerns.js';

export const locksFeature = {
    slices: [
        { slice: locksSlice, version: 1 },
        { slice: keyHoldersSlice, version: 1 },
        { slice: pendingRevocationsSlice },
        { slice: unseenPinsSlice },
    ],
    whileSignedIn(session) {
        loadUnseenPins(session.store);
        const stops = [followLocks(session), followKeyHolders(session)];
        return () => stops.forEach((stop) => stop());
    },
    concerns: lockConcerns,
};
