import { createSelector } from '@reduxjs/toolkit';

import { homeIdOf, ownHomes } from '../../functions/shared/homes.js';
import { selectMemberships } from '../../services/memberships.js';
import { selectProfile, selectUid } from '../../services/session.js';
import { selectDevices } from '../devices/slice.js';

/** The homes that this person can put a device in, oldest first. There are none until the profile has come. */
export const selectOwnHomes = createSelector([(state) => state.homes.own, selectProfile], (stored, profile) =>
    profile ? ownHomes(stored, profile) : [],
);

export const selectJoinedHomes = createSelector([(state) => state.homes.joined], (joined) => Object.values(joined));

const selectFirstHomeIsEmpty = createSelector(
    [selectDevices, selectUid],
    (devices, uid) => !devices.some((device) => homeIdOf(device) === uid),
);

const isUntouched = ({ name, people, neighbours }) => !name && people.length === 1 && neighbours.length === 0;

/** The homes to show. Everybody has a first home, but somebody who only joined another's does not need to see theirs. */
export const selectHomes = createSelector(
    [selectOwnHomes, selectJoinedHomes, selectFirstHomeIsEmpty],
    (own, joined, firstIsEmpty) => {
        const isUnused = (home) => home.id === home.ownerId && joined.length > 0 && firstIsEmpty && isUntouched(home);
        return [...own.filter((home) => !isUnused(home)), ...joined];
    },
);

export const selectHome = (state, homeId) =>
    [...selectOwnHomes(state), ...selectJoinedHomes(state)].find(({ id }) => id === homeId);

export const selectHomeOfDevice = (state, device) => selectHome(state, homeIdOf(device));

/** The home that Home shows. It is undefined until the profile has come. */
export function selectChosenHome(state) {
    const homes = selectHomes(state);
    return homes.find(({ id }) => id === state.homes.chosenId) ?? homes[0];
}

export const selectHasSeveralHomes = (state) => selectHomes(state).length > 1;

/** A person adds devices only to a home that they own: the one that Home shows, or else their first. */
export function selectHomeForNewDevice(state) {
    const own = selectOwnHomes(state);
    return own.find(({ id }) => id === state.homes.chosenId) ?? own[0];
}

export const selectDevicesIn = createSelector([selectDevices, (_state, homeId) => homeId], (devices, homeId) =>
    devices.filter((device) => homeIdOf(device) === homeId),
);

/** Whether every home that this person owns or has joined has come from the server, now or earlier. */
export const selectHomesKnown = (state) =>
    Boolean(selectProfile(state) && state.homes.updatedAt) &&
    Object.keys(selectMemberships(state)).every((homeId) => state.homes.joined[homeId]);

/** When this person joined somebody else's home. It is 0 for a home that they own or have not joined. */
export const selectJoinedAt = (state, homeId) =>
    state.homes.joined[homeId]?.people.find(({ id }) => id === selectUid(state))?.joinedAt ?? 0;
