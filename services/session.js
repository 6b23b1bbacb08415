import { createSlice } from '@reduxjs/toolkit';

/** Who is signed in. It sits below the features because all of them read it. `signedOut` resets every slice. */
export const sessionSlice = createSlice({
    name: 'session',
    initialState: { uid: null, profile: null },
    reducers: {
        signedIn: (state, { payload: uid }) => ({ ...state, uid }),
        signedOut: () => {},
        profileReceived: (state, { payload: profile }) => ({ ...state, profile }),
    },
    selectors: {
        selectUid: (state) => state.uid,
        selectProfile: (state) => state.profile,
    },
});

export const { signedIn, signedOut, profileReceived } = sessionSlice.actions;
export const { selectUid, selectProfile } = sessionSlice.selectors;
