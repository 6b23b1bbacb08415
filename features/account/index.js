import { saveChosenTheme } from './services/saveChosenTheme.js';
import { accountSlice, themeSlice } from './slice.js';
import { selectProfile } from '../../services/session.js';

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
