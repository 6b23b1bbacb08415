import { createSlice } from '@reduxjs/toolkit';

import { createDeviceCache } from '../devices/createDeviceCache.js';

// A full lock takes about 75 KB, so this keeps the stored slice well under a megabyte.
export const MAX_CACHED_LOCKS = 8;

/** Each lock's `passwords`, the newest page of its log as `events`, and for somebody else's lock, its key `holders`. */
export const locksSlice = createDeviceCache('locks', MAX_CACHED_LOCKS);

export const { received: lockReceived } = locksSlice.actions;
export const { selectKept: selectKeptLock } = locksSlice.selectors;

/** The people whom the owner has named, as `functions/features/locks/keyHolders.js` describes them. */
export const keyHoldersSlice = createSlice({
    name: 'keyHolders',
    initialState: { list: [] },
    reducers: { keyHoldersReceived: (_state, { payload: list }) => ({ list }) },
    selectors: { selectKeyHolders: (state) => state.list },
});

export const { keyHoldersReceived } = keyHoldersSlice.actions;
export const { selectKeyHolders } = keyHoldersSlice.selectors;

/**
 * The last freeze or revoke that this phone tried on each password, as `{ verb, follows, taken, problem }`. `follows`
 * is the time of the request that it replaces. It is not stored, since a call does not outlive the app.
 */
export const pendingRevocationsSlice = createSlice({
    name: 'pendingRevocations',
    initialState: {},
    reducers: {
        revocationNoted(state, { payload: { passwords, ...outcome } }) {
            for (const { id, asked } of passwords) state[id] = { ...outcome, follows: asked.at };
        },
    },
});

export const { revocationNoted } = pendingRevocationsSlice.actions;

/**
 * A copy of what `services/unseenPins.js` keeps in the secure store. It must never be given a `version`, which would
 * write the digits to ordinary storage.
 */
export const unseenPinsSlice = createSlice({
    name: 'unseenPins',
    initialState: {},
    reducers: { unseenPinsChanged: (_state, { payload }) => payload },
});

export const { unseenPinsChanged } = unseenPinsSlice.actions;
export const selectUnseenPins = unseenPinsSlice.selectSlice;
