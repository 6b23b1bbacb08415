import { createSlice } from '@reduxjs/toolkit';

/**
 * The last freeze or revoke that this phone tried on each password, as `{ verb, follows, taken, problem }`. `follows`
 * is the time of the wish that it replaces. It is not stored, since a call does not outlive the app.
 */
export const shutOutsSlice = createSlice({
    name: 'shutOuts',
    initialState: {},
    reducers: {
        shutOutNoted(state, { payload: { passwordId, ...shutOut } }) {
            state[passwordId] = shutOut;
        },
    },
});

export const { shutOutNoted } = shutOutsSlice.actions;
