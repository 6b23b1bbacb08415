import { followLocks } from './services/followLock.js';
import { loadUnseenPins } from './services/unseenPins.js';
import { locksSlice, pendingRevocationsSlice, unseenPinsSlice } from './slice.js';
import { lockConcerns } from './utils/concerns.js';

export const locksFeature = {
    slices: [{ slice: locksSlice, version: 1 }, { slice: pendingRevocationsSlice }, { slice: unseenPinsSlice }],
    whileSignedIn({ store }) {
        loadUnseenPins(store);
        return followLocks({ store });
    },
    concerns: lockConcerns,
};
