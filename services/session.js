import { createSlice } from '@reduxjs/toolkit';

/**
 * Who is signed in. It sits below the features because all of them read it.
 *
 * `thisPhone` is the server's record of this sign-in. Until that is trusted the phone holds no profile.
 *
 * `signedOut` resets every slice, and `clearing` then holds until the phone keeps nothing more of the account. A sign-in
 * that is merely lost erases nothing: the data is `keptFor` that account, out of sight, in case it signs in again.
 * The server is then asked what became of `lostPhoneId`.
 *
 * `endedBecause` says why a sign-in ended from outside: "signedOut" by another phone, or "accountDeleted".
 */
export const sessionSlice = createSlice({
    name: 'session',
    initialState: {
        uid: null,
        thisPhone: null,
        profile: null,
        keptFor: null,
        lostPhoneId: null,
        endedBecause: null,
        clearing: false,
    },
    reducers: {
        signedIn: {
            prepare: (uid, thisPhone = null) => ({ payload: { uid, thisPhone } }),
            reducer: (state, { payload }) => ({
                ...state,
                ...payload,
                keptFor: null,
                lostPhoneId: null,
                endedBecause: null,
                clearing: false,
            }),
        },
        signInLost: (state) => ({
            ...state,
            uid: null,
            thisPhone: null,
            keptFor: state.uid,
            lostPhoneId: state.thisPhone?.id ?? null,
        }),
        signedOut: (state, { payload: endedBecause = null }) => ({ ...state, endedBecause, clearing: true }),
        accountFoundDeleted(state) {
            state.endedBecause &&= 'accountDeleted';
        },
        phoneCleared: (state) => ({ ...state, clearing: false }),
        thisPhoneReceived(state, { payload: thisPhone }) {
            state.thisPhone = thisPhone;
            if (!thisPhone.trusted) state.profile = null;
        },
        profileReceived: (state, { payload: profile }) => ({ ...state, profile }),
    },
    selectors: {
        selectUid: (state) => state.uid,
        selectThisPhone: (state) => state.thisPhone,
        selectNeedsPin: (state) => state.thisPhone?.trusted === false,
        selectProfile: (state) => state.profile,
        selectKeptFor: (state) => state.keptFor,
        selectLostPhoneId: (state) => state.lostPhoneId,
        selectEndedBecause: (state) => state.endedBecause,
        selectClearing: (state) => state.clearing,
    },
});

export const {
    signedIn,
    signInLost,
    signedOut,
    accountFoundDeleted,
    phoneCleared,
    thisPhoneReceived,
    profileReceived,
} = sessionSlice.actions;
export const { selectUid, selectThisPhone, selectNeedsPin, selectProfile, selectKeptFor, selectClearing } =
    sessionSlice.selectors;
export const { selectLostPhoneId, selectEndedBecause } = sessionSlice.selectors;

let leaving = false;

/**
 * Runs the `call` by which this phone signs itself out. `isLeaving` is true meanwhile, because a listener may hear of
 * the sign-out before the reply comes, and must not blame another phone.
 */
export function whileLeaving(call) {
    leaving = true;
    return call().finally(() => (leaving = false));
}

export const isLeaving = () => leaving;
