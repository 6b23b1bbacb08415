import { createSelector } from '@reduxjs/toolkit';

import { shutOutsSlice } from './shutOutsSlice.js';
import { MAX_CACHED_LOCKS, selectKeptLock } from './slice.js';
import { selectDevices } from '../devices/slice.js';

const AS_ASKED = {
    freeze: { status: 'pendingSync', state: 'frozen' },
    revoke: { status: 'revoked', state: 'revoked' },
};

function withShutOut(password, shutOut) {
    if (!shutOut || shutOut.follows !== password.asked.at) return password;
    const unsent = shutOut.taken ? null : shutOut;
    if (shutOut.problem) return { ...password, unsent };
    const { status, state } = AS_ASKED[shutOut.verb];
    return { ...password, unsent, status, asked: { ...password.asked, state, rev: null }, failed: false };
}

/**
 * A lock's passwords, with this phone's freezes and revokes shown until the server's copy has them. One that the server
 * has not taken is on its password as `unsent`.
 */
export const selectPasswords = createSelector(
    [(state, id) => selectKeptLock(state, id).passwords, shutOutsSlice.selectSlice],
    (passwords, shutOuts) => passwords?.map((password) => withShutOut(password, shutOuts[password.id])),
);

/** The locks that are always kept up to date. One place in the cache is left for whichever other is on screen. */
export const selectFollowedLocks = createSelector([selectDevices], (devices) =>
    devices.filter((device) => device.lock).slice(0, MAX_CACHED_LOCKS - 1),
);
