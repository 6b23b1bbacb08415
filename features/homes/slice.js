import { createSlice } from '@reduxjs/toolkit';

import { profileReceived } from '../../services/session.js';

function dropLeftHomes(state, { payload: { memberships = {} } }) {
    for (const homeId of Object.keys(state.joined)) {
        if (memberships[homeId]) continue;
        delete state.joined[homeId];
        if (state.chosenId === homeId) state.chosenId = null;
    }
}

/**
 * This person's `own` stored homes, the homes that they have `joined` by id, the `invitations` sent to their number,
 * other people's `joinRequests` to their homes, and the home last chosen on this phone.
 */
export const homesSlice = createSlice({
    name: 'homes',
    initialState: { own: [], joined: {}, invitations: [], joinRequests: [], chosenId: null, updatedAt: null },
    reducers: {
        ownHomesReceived(state, { payload: { list, at } }) {
            state.own = list;
            state.updatedAt = at;
        },
        joinedHomeReceived(state, { payload: home }) {
            state.joined[home.id] = home;
        },
        invitationsReceived(state, { payload: list }) {
            state.invitations = list;
        },
        joinRequestsReceived(state, { payload: list }) {
            state.joinRequests = list;
        },
        homeChosen(state, { payload: homeId }) {
            state.chosenId = homeId;
        },
    },
    extraReducers: (builder) => builder.addCase(profileReceived, dropLeftHomes),
    selectors: {
        selectInvitations: (state) => state.invitations,
        selectJoinRequests: (state) => state.joinRequests,
        selectHomesUpdatedAt: (state) => state.updatedAt,
    },
});

export const { ownHomesReceived, joinedHomeReceived, invitationsReceived, joinRequestsReceived, homeChosen } =
    homesSlice.actions;
export const { selectInvitations, selectJoinRequests, selectHomesUpdatedAt } = homesSlice.selectors;
