import { createSelector } from '@reduxjs/toolkit';

import { MAX_CACHED_LOCKS, pendingRevocationsSlice, selectKeptLock, selectUnseenPins } from './slice.js';
import { may } from '../../functions/shared/homes.js';
import { roleFor, selectMemberships } from '../../services/memberships.js';
import { selectDevices } from '../devices/slice.js';

const AS_ASKED = {
    freeze: { status: 'pendingSync', state: 'frozen' },
    revoke: { status: 'revoked', state: 'revoked' },
};

function withRevocation(password, revocation) {
    if (!revocation || revocation.follows !== password.asked.at) return password;
    const unsent = revocation.taken ? null : revocation;
    if (revocation.problem) return { ...password, unsent };
    const { status, state } = AS_ASKED[revocation.verb];
    return { ...password, unsent, status, asked: { ...password.asked, state, rev: null }, failed: false };
}

/**
 * A lock's passwords, with this phone's freezes and revokes shown until the server's copy has them. One that the server
 * has not taken is on its password as `unsent`.
 */
export const selectPasswords = createSelector(
    [(state, id) => selectKeptLock(state, id).passwords, pendingRevocationsSlice.selectSlice],
    (passwords, revocations) => passwords?.map((password) => withRevocation(password, revocations[password.id])),
);

/**
 * The locks that are always kept up to date. One place in the cache is left free, for any other lock that the user
 * opens.
 */
export const selectFollowedLocks = createSelector([selectDevices, selectMemberships], (devices, memberships) =>
    devices
        .filter((device) => device.lock && may(roleFor(memberships, device), 'history'))
        .slice(0, MAX_CACHED_LOCKS - 1),
);

const NO_PINS = {};

/** The digits of new PINs, by `digitsId`. None is shown during an SOS, since a robber may be holding the phone. */
export const selectPinsToShow = (state) => (state.sos?.session ? NO_PINS : selectUnseenPins(state));

/** Whether the lock has a working PIN whose digits this phone has yet to show. */
export const selectHasPinToShow = (state, id, now) =>
    (selectKeptLock(state, id).passwords ?? []).some(
        ({ digitsId, status, validTo }) => selectPinsToShow(state)[digitsId] && status === 'active' && validTo > now,
    );
