const NO_SAFETY_PIN = {
    type: 'noSafetyPin',
    key: 'noSafetyPin',
    icon: 'shield-key-outline',
    title: 'No safety PIN',
    detail: 'Whoever gets your SIM could open your home, or call an SOS off.',
    remedy: 'Set a safety PIN',
    route: '/settings',
};

export const accountConcerns = (profile) => profile && (profile.hasSafetyPin ? [] : [NO_SAFETY_PIN]);
