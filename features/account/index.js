import { createSlice } from '@reduxjs/toolkit';

import { saveChosenTheme, themeSlice } from './theme.js';
import { selectProfile } from '../../services/session.js';

/** `pinDeclined` records that Home asked for a safety PIN on this phone, and was told "Not now". */
const accountSlice = createSlice({
    name: 'account',
    initialState: { pinDeclined: false },
    reducers: { pinDeclined: () => ({ pinDeclined: true }) },
    selectors: { selectPinDeclined: (state) => state.pinDeclined },
});

export const { pinDeclined } = accountSlice.actions;
export const { selectPinDeclined } = accountSlice.selectors;

const NO_SAFETY_PIN = {
    type: 'noSafetyPin',
    key: 'noSafetyPin',
    icon: 'shield-key-outline',
    title: 'You have no safety PIN',
    detail: 'Whoever gets your SIM could open your home, or call an SOS off.',
    remedy: 'Set a safety PIN',
    route: '/settings',
};

function accountConcerns(state) {
    const profile = selectProfile(state);
    if (!profile) return null;
    return profile.hasSafetyPin ? [] : [NO_SAFETY_PIN];
}

export const accountFeature = {
    slices: [
        { slice: accountSlice, version: 1 },
        { slice: themeSlice, version: 1 },
    ],
    whileSignedIn: saveChosenTheme,
    concerns: accountConcerns,
};
