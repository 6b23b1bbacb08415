import { createSlice } from '@reduxjs/toolkit';

/**
 * Who is signed in. It sits below the features because all of them read it.
 *
 * `signedOut` resets every slice, and `clearing` then holds until the phone keeps nothing more of the account. A sign-in
 * that is merely lost erases nothing: the data is `keptFor` that account, out of sight, in case it signs in again.
 */
export const sessionSlice = createSlice({
    name: 'session',
    initialState: { uid: null, profile: null, keptFor: null, clearing: false },
    reducers: {
        signedIn: (state, { payload: uid }) => ({ ...state, uid, keptFor: null, clearing: false }),
        signInLost: (state) => ({ ...state, uid: null, keptFor: state.uid }),
        signedOut: (state) => ({ ...state, clearing: true }),
        phoneCleared: (state) => ({ ...state, clearing: false }),
        profileReceived: (state, { payload: profile }) => ({ ...state, profile }),
    },
    selectors: {
        selectUid: (state) => state.uid,
        selectProfile: (state) => state.profile,
        selectKeptFor: (state) => state.keptFor,
        selectClearing: (state) => state.clearing,
    },
});

export const { signedIn, signInLost, signedOut, phoneCleared, profileReceived } = sessionSlice.actions;
export const { selectUid, selectProfile, selectKeptFor, selectClearing } = sessionSlice.selectors;
