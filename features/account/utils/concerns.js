import { selectProfile } from '../../../services/session.js';

const NO_SAFETY_PIN = {
    type: 'noSafetyPin',
    key: 'noSafetyPin',
    icon: 'shield-key-outline',
    title: 'No safety PIN',
    detail: 'Whoever gets your SIM could open your home, or call an SOS off.',
    remedy: 'Set a safety PIN',
    route: '/settings',
};

export function accountConcerns(state) {
    const profile = selectProfile(state);
    if (!profile) return null;
    return profile.hasSafetyPin ? [] : [NO_SAFETY_PIN];
}
