import { followLocks } from './services/followLock.js';
import { locksSlice } from './slice.js';
import { lockConcerns } from './utils/concerns.js';

export const locksFeature = {
    slices: [{ slice: locksSlice, version: 1 }],
    whileSignedIn: followLocks,
    concerns: lockConcerns,
};
