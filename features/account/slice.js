import { createSlice } from '@reduxjs/toolkit';

import { selectProfile } from '../../services/session.js';

/** `pinDeclined` records that Home asked for a safety PIN on this phone, and was told "Not now". */
export const accountSlice = createSlice({
    name: 'account',
    initialState: { pinDeclined: false },
    reducers: { pinDeclined: () => ({ pinDeclined: true }) },
    selectors: { selectPinDeclined: (state) => state.pinDeclined },
});

export const { pinDeclined } = accountSlice.actions;
export const { selectPinDeclined } = accountSlice.selectors;

/** `chosen` is the theme that was last tapped here, until the account has it. `isSaved` says that the server took it. */
export const themeSlice = createSlice({
    name: 'theme',
    initialState: { chosen: null, isSaved: false },
    reducers: {
        themeChosen: (_state, { payload: chosen }) => ({ chosen, isSaved: false }),
        themeSaved: (state, { payload: saved }) => ({ ...state, isSaved: saved === state.chosen }),
    },
});

export const { themeChosen, themeSaved } = themeSlice.actions;

export const selectTheme = (state) => state.theme.chosen ?? selectProfile(state)?.theme;
