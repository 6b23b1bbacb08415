import { followLocks } from './services/followLock.js';
import { shutOutsSlice } from './shutOutsSlice.js';
import { locksSlice } from './slice.js';
import { lockConcerns } from './utils/concerns.js';

export const locksFeature = {
    slices: [{ slice: locksSlice, version: 1 }, { slice: shutOutsSlice }],
    whileSignedIn: followLocks,
    concerns: lockConcerns,
};
